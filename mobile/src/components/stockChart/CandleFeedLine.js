import { FeedLine } from '@/src/components/common/FeedLine'
import { useQuote } from '@/src/hooks/market'
import { candlesAsOf } from './candleAge'
import { candleTime } from './candleTooltip'

/** Names the feed and the newest candle, which on a real feed may be much older than the quote. */
export function CandleFeedLine({ symbol, source, columns }) {
  const { data, error } = useQuote(symbol)
  if (!columns) return <FeedLine source={source} />
  return (
    <FeedLine
      source={source}
      time={(data || error) && candlesAsOf(columns, data?.quotes[0])}
      when={`last candle ${candleTime(columns.times.at(-1), columns.interval).replace('Week', 'week')}`}
    />
  )
}
