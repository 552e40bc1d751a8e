import { counted, currentIv, currentIvDays } from '@ovc/shared'
import { StatGrid, StatTile } from '@/src/components/common/StatTile'
import { Text } from '@/src/components/common/Text'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useQuote } from '@/src/hooks/market'
import { formatIv, formatPrice, formatSigned, formatSignedPercent } from '@/src/utils/format'
import { formatMarketDate } from '@/src/utils/formatDates'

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

export function IvTiles() {
  const { list, time } = useExpiry()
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
        <VolatilityIndexTile time={time} />
      </StatGrid>
      <Text variant="caption" tone="muted">
        {`Current IV is at the money and ${term} out${days === USUAL_DAYS ? '' : ', the nearest to 30 on record'}.`}{' '}
        The VIX looks 30 days ahead for the S&P 500.
      </Text>
    </>
  )
}
