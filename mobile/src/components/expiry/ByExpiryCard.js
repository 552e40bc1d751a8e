import { isSameSeries } from '@ovc/shared'
import { memo, useMemo, useState } from 'react'
import { callPutLegend } from '@/src/components/charts/CallPutBars'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { Legend } from '@/src/components/charts/Legend'
import { Card } from '@/src/components/common/Card'
import { Chips } from '@/src/components/common/Chips'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useExpiryStore } from '@/src/context/ExpiryContext'
import { useTheme } from '@/src/context/ThemeContext'
import { useSettled } from '@/src/hooks/useSettled'
import { countedExpiries } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { ByExpiryChart } from './ByExpiryChart'

const MEASURES = [
  { value: 'volume', label: 'Volume' },
  { value: 'oi', label: 'OI' },
]
const BOX = { height: 260 }

function oldSeriesNote(stops) {
  const old = stops.filter(({ isOld }) => isOld)
  if (old.length === 0) return null
  const dates = old.map(({ volumeDate }) => volumeDate).sort()
  const span = [...new Set([dates[0], dates.at(-1)])].map((date) => formatDate(date, 'MMM d')).join(' to ')
  return `Faded: ${countedExpiries(old.length)} as of ${span}, with nothing newer on record.`
}

const Contents = memo(function Contents({ stops, series, listing, date, onSelect }) {
  const { colors } = useTheme()
  const [measure, setMeasure] = useState('oi')
  const isImplied = listing.data?.priceIsImplied
  const legend = useMemo(
    () => [
      ...callPutLegend(colors),
      { label: 'Max pain', color: colors.warning },
      { label: isImplied ? 'Implied spot' : 'Spot', color: colors.primary, mark: 'dashed' },
    ],
    [colors, isImplied],
  )
  const note = oldSeriesNote(stops)
  return (
    <Card
      title={date ? `By expiry, ${formatDate(date, 'MMM d')}` : 'By expiry'}
      aside={<Chips label="By expiry metric" options={MEASURES} value={measure} onChange={setMeasure} />}
    >
      <ChartBox style={BOX} testID="by-expiry-box">
        {(size) =>
          !listing.data ? (
            <PendingState query={listing} />
          ) : (
            <ByExpiryChart
              size={size}
              stops={stops}
              currentIndex={stops.findIndex((stop) => isSameSeries(stop, series))}
              spot={listing.data.underlyingPrice}
              measure={measure}
              onSelect={onSelect}
            />
          )
        }
      </ChartBox>
      <Legend items={legend} />
      {note && (
        <Text variant="caption" tone="warning">
          {note}
        </Text>
      )}
    </Card>
  )
})

export function ByExpiryCard() {
  // It follows a step a frame late, all of it at once, and its title names its day.
  const { stops, series, listing, date, select } = useSettled(useExpiryStore())
  return <Contents {...{ stops, series, listing, date }} onSelect={select} />
}
