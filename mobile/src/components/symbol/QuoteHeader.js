import { newYorkDate } from '@ovc/shared'
import { memo, useMemo } from 'react'
import { View } from 'react-native'
import { heldChanges, heldFor } from '@/src/api/prefetch'
import { Change } from '@/src/components/common/Change'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Text, TIGHT } from '@/src/components/common/Text'
import { hashesOf } from '@/src/components/expiry/SelectedChain'
import { SPACE } from '@/src/config/theme'
import { useExpiry, useExpiryStore } from '@/src/context/ExpiryContext'
import { useQuote } from '@/src/hooks/market'
import { useStore } from '@/src/hooks/useStore'
import { useStyles } from '@/src/hooks/useStyles'
import { subscribeToAll } from '@/src/utils/createStore'
import { formatPrice } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { extendedPriceOf } from '@/src/utils/formatQuote'

export function QuoteFeedLine({ symbol, style }) {
  const { data, error } = useQuote(symbol)
  if (data?.quotes[0]) return <FeedLine source={data.source} reply={data.quotes[0]} style={style} />
  return (
    <Text variant="caption" tone="muted" style={style}>
      {data || (error && !error.reading) ? `No quote for ${symbol}` : 'Loading the quote'}
    </Text>
  )
}

// As text, so that a step to a series with the same stamp leaves the line alone. A past day's volume can come with
// the next morning's file, whose time would misdate it.
function stampOf({ source, time, hasClockTime, oiDate, volumeDate } = {}, date) {
  const isOfAnotherDay = date && time && newYorkDate(Date.parse(time)) !== date
  return JSON.stringify({
    source,
    time: isOfAnotherDay ? null : time,
    hasClockTime,
    oiDate,
    volumeDate,
    date,
  })
}

const watchStamp = (selection) => ({
  get() {
    const { view, listing, date } = selection.get()
    return view && stampOf(heldFor(hashesOf(view).byStrike) ?? listing.data, date)
  },
  subscribe: subscribeToAll([selection, heldChanges]),
})

/** The feed and dates of the series or sum on show, which can be older than the quote. It fetches nothing itself. */
export function SelectedFeedLine({ style }) {
  const selection = useExpiryStore()
  const stamp = useStore(useMemo(() => watchStamp(selection), [selection]))
  if (!stamp) return <QuoteFeedLine symbol={selection.get().symbol} style={style} />
  return <FeedLine reply={JSON.parse(stamp)} style={style} />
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
  const extended = extendedPriceOf(quote)
  return (
    <Price price={quote?.last} isImplied={quote?.priceIsImplied}>
      {quote?.change != null && !quote.priceIsImplied && (
        <Change amount={quote.change} percent={quote.changePct} {...TIGHT} />
      )}
      {extended && <Aside>{extended}</Aside>}
    </Price>
  )
})

function SelectedPrice({ symbol }) {
  const date = useExpiry((selection) => selection.date)
  const listing = useExpiry((selection) => date && selection.listing)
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
