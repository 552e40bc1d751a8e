import { memo } from 'react'
import { View } from 'react-native'
import { chainQuery, strikesQuery } from '@/src/api/market'
import { Change } from '@/src/components/common/Change'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Text, TIGHT } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { usePolling, useQuote } from '@/src/hooks/market'
import { useStyles } from '@/src/hooks/useStyles'
import { formatPrice } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

export const SESSION_NAMES = { pre: 'Pre-market', post: 'After hours' }

export function QuoteFeedLine({ symbol, style }) {
  const { data, error } = useQuote(symbol)
  if (data?.quotes[0]) return <FeedLine source={data.source} reply={data.quotes[0]} style={style} />
  return (
    <Text variant="caption" tone="muted" style={style}>
      {data || error ? `No quote for ${symbol}` : 'Loading the quote'}
    </Text>
  )
}

// Neighbouring series nearly always share these, and then a step leaves the line alone.
const ReplyLine = memo(function ReplyLine({ style, ...reply }) {
  return <FeedLine reply={reply} style={style} />
})

/** The feed and dates of the series or sum on show, which can be older than the quote. It fetches nothing itself. */
export function SelectedFeedLine({ style }) {
  const { symbol, series, from, through, date, listing } = useExpiry()
  const query = through
    ? strikesQuery(symbol, { from, through, date })
    : chainQuery(symbol, { ...series, date })
  const reply = usePolling({ ...query, enabled: false }).data ?? listing.data
  if (!series) return <QuoteFeedLine symbol={symbol} style={style} />
  const { source, time, hasClockTime, oiDate, volumeDate } = reply ?? {}
  return <ReplyLine {...{ source, time, hasClockTime, oiDate, volumeDate, date, style }} />
}

function Price({ price, isImplied, children }) {
  return (
    <View style={useStyles(headerStyles).prices}>
      <Text variant="display" testID="quote-price" {...TIGHT}>
        {formatPrice(price)}
      </Text>
      {isImplied && (
        <Text variant="cellStrong" tone="muted" {...TIGHT}>
          Implied
        </Text>
      )}
      {children}
    </View>
  )
}

const Aside = (props) => <Text variant="caption" tone="muted" {...TIGHT} {...props} />

const LivePrice = memo(function LivePrice({ symbol }) {
  const quote = useQuote(symbol).data?.quotes[0]
  const extended = quote?.extPrice != null && SESSION_NAMES[quote.session]
  return (
    <Price price={quote?.last} isImplied={quote?.priceIsImplied}>
      {quote?.change != null && !quote.priceIsImplied && (
        <Change amount={quote.change} percent={quote.changePct} {...TIGHT} />
      )}
      {extended && <Aside>{`${extended} ${formatPrice(quote.extPrice)}`}</Aside>}
    </Price>
  )
})

function SelectedPrice({ symbol }) {
  const { date, listing } = useExpiry()
  if (!date) return <LivePrice symbol={symbol} />
  const { underlyingPrice, priceIsImplied } = listing.data ?? {}
  return (
    <Price price={underlyingPrice} isImplied={priceIsImplied}>
      <Aside>{`on ${formatDate(date, 'EEE, MMM d')}`}</Aside>
    </Price>
  )
}

/** The price and the screen's one feed line. Over a tab of options, both are of the day on show. */
export const QuoteHeader = memo(function QuoteHeader({ symbol, tab }) {
  return (
    <View style={useStyles(headerStyles).header} testID="quote-header">
      {tab.needsOptions ? <SelectedPrice symbol={symbol} /> : <LivePrice symbol={symbol} />}
      {tab.needsOptions ? <SelectedFeedLine /> : <QuoteFeedLine symbol={symbol} />}
    </View>
  )
})

const headerStyles = ({ colors }) => ({
  header: { paddingHorizontal: SPACE.card, paddingTop: 4, minHeight: 51, backgroundColor: colors.card },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
})
