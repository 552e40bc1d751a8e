import { isAdjustedRoot, isSameSeries } from '@ovc/shared'
import { memo, useEffect } from 'react'
import { Card } from '@/src/components/common/Card'
import { SwitchRow } from '@/src/components/common/Row'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { ByDayChart, TooFewDays } from '@/src/components/days/ByDayChart'
import { useExpiryStore } from '@/src/context/ExpiryContext'
import { useTheme } from '@/src/context/ThemeContext'
import { useOiStats } from '@/src/hooks/market'
import { usePreference } from '@/src/hooks/usePreference'
import { useSettled } from '@/src/hooks/useSettled'
import { formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { useReplyStores } from './SelectedChain'

const formatLevel = (value) => formatStrike(Number(value.toFixed(2)))

function priceLabel(days) {
  const priced = days.filter(({ underlyingPrice }) => underlyingPrice)
  if (!priced.some(({ priceIsImplied }) => priceIsImplied)) return 'Price'
  return priced.every(({ priceIsImplied }) => priceIsImplied) ? 'Implied price' : 'Price, some implied'
}

function History({ stats, series, date, onOpenDay }) {
  const { colors } = useTheme()
  const [showsWalls, setShowsWalls] = usePreference('wallsByDay', true)
  const days = stats.filter((stat) => isSameSeries(stat, series) && stat.maxPain !== null)
  if (days.length < 2) return <TooFewDays days={days} whenNone="No max pain on record for this expiry." />

  const line = (label, field, color, dashed) => ({
    label,
    color,
    dashed,
    values: days.map((day) => day[field] ?? null),
  })
  const walls = [
    line('Call wall', 'callWall', colors.call, true),
    line('Put wall', 'putWall', colors.put, true),
  ]
  const lines = [
    ...(showsWalls ? walls : []),
    // An adjusted root's strikes are not in the share price's terms.
    ...(isAdjustedRoot(series.root) ? [] : [line(priceLabel(days), 'underlyingPrice', colors.primary)]),
    line('Max pain', 'maxPain', colors.warning),
  ]
  return (
    <>
      <Text variant="caption" tone="muted">
        Tap a day to open it.
      </Text>
      <ByDayChart
        testID="max-pain-by-day"
        label="Max pain, price and walls by day"
        height={200}
        lines={lines}
        days={days}
        date={date}
        formatY={formatLevel}
        onOpenDay={onOpenDay}
      />
      <SwitchRow label="Walls" value={showsWalls} onChange={setShowsWalls} />
    </>
  )
}

const Contents = memo(function Contents({ symbol, series, date, liveChain, onOpenDay }) {
  const query = useOiStats(symbol, series)
  // Today's figures move with the chain, so they follow it instead of a poll of their own.
  const { refetch } = query
  useEffect(() => void (liveChain && refetch({ cancelRefetch: false })), [liveChain, refetch])

  const aside = (
    <Text variant="caption" tone="muted">
      {`${series.root} ${formatDate(series.expiry)}`}
    </Text>
  )
  return (
    <Card title="Max pain by day" aside={aside}>
      {query.data ? (
        <History stats={query.data.stats} series={series} date={date} onOpenDay={onOpenDay} />
      ) : (
        <PendingState query={query} />
      )}
    </Card>
  )
})

/** Use it under `SelectedChain`. */
export function MaxPainByDayCard() {
  const { symbol, series, date, openDay } = useSettled(useExpiryStore())
  const { data: chain } = useSettled(useReplyStores().byStrike)
  return <Contents {...{ symbol, series, date }} liveChain={date ? null : chain} onOpenDay={openDay} />
}
