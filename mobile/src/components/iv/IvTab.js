import { counted, currentIv, currentIvDays } from '@ovc/shared'
import { memo } from 'react'
import { Page } from '@/src/components/common/Screen'
import { StatGrid, StatTile } from '@/src/components/common/StatTile'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { DayStrip } from '@/src/components/days/DayStrip'
import { IntradayIvCard } from '@/src/components/history/IntradayIvCard'
import { useExpiry } from '@/src/context/ExpiryContext'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useQuote } from '@/src/hooks/market'
import { formatIv, formatPrice, formatSigned, formatSignedPercent } from '@/src/utils/format'
import { formatMarketDate } from '@/src/utils/formatDates'
import { SmileCard } from './SmileCard'
import { TermStructureCard } from './TermStructureCard'

const VOLATILITY_INDEX = 'VIX'
const USUAL_DAYS = 30

function VolatilityIndexTile({ time }) {
  const { data, error } = useQuote(VOLATILITY_INDEX)
  const quote = data?.quotes[0]
  const label = 'Volatility index'
  if (!quote) {
    return (
      <StatTile label={label} value={formatPrice()} detail={data || error ? 'No VIX quote' : 'Loading'} />
    )
  }
  const change =
    quote.change == null ? '' : ` ${formatSigned(quote.change)} (${formatSignedPercent(quote.changePct, 1)})`
  // Files can be months apart, and then the two figures are not to be compared.
  const day = formatMarketDate(quote.time)
  const when = day === formatMarketDate(time) ? '' : `\nAs of ${day}`
  return (
    <StatTile
      label={label}
      value={formatPrice(quote.last)}
      detail={`VIX${change}${when}`}
      testID="volatility-index"
    />
  )
}

function IvTiles() {
  const { list, listing, time, date } = useExpiry()
  if (!listing.data) return <PendingState query={listing} />
  const termStructure = list.map(({ atTheMoney }) => atTheMoney)
  const iv = (type) => formatIv(currentIv(termStructure, type))
  const days = currentIvDays(termStructure) ?? USUAL_DAYS
  const term = days === 0 ? 'under a day' : counted(days, 'day')
  return (
    <>
      <StatGrid>
        <StatTile
          label={days === USUAL_DAYS ? 'Current IV' : `Current IV, ${term}`}
          value={iv('both')}
          detail={`Calls ${iv('call')}\nPuts ${iv('put')}`}
          testID="current-iv"
        />
        {!date && <VolatilityIndexTile time={time} />}
      </StatGrid>
      <Text variant="caption" tone="muted">
        {`Current IV is at the money and ${term} out${days === USUAL_DAYS ? '' : ', the nearest to 30 on record'}.`}{' '}
        {!date && 'The VIX looks 30 days ahead for the S&P 500.'}
      </Text>
    </>
  )
}

/** The VIX and intraday IV are today's, so a past day leaves them out. */
export const IvTab = memo(function IvTab({ symbol }) {
  const { date, listing } = useExpiry()
  return (
    <>
      <DayStrip />
      <Page onRefresh={refreshMarket}>
        <IvTiles />
        <SmileCard />
        {listing.data && <TermStructureCard />}
        {!date && <IntradayIvCard symbol={symbol} />}
      </Page>
    </>
  )
})
