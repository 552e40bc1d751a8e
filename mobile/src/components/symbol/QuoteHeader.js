import { memo } from 'react'
import { View } from 'react-native'
import { Change } from '@/src/components/common/Change'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Text, TIGHT } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useQuote } from '@/src/hooks/market'
import { useStyles } from '@/src/hooks/useStyles'
import { formatPrice } from '@/src/utils/format'

export const SESSION_NAMES = { pre: 'Pre-market', post: 'After hours' }

export const QuoteHeader = memo(function QuoteHeader({ symbol }) {
  const styles = useStyles(headerStyles)
  const { data, error } = useQuote(symbol)
  const quote = data?.quotes[0]
  const extended = quote?.extPrice != null && SESSION_NAMES[quote.session]

  return (
    <View style={styles.header} testID="quote-header">
      <View style={styles.prices}>
        <Text variant="display" {...TIGHT}>
          {formatPrice(quote?.last)}
        </Text>
        {quote?.change != null && <Change amount={quote.change} percent={quote.changePct} {...TIGHT} />}
        {extended && (
          <Text variant="caption" tone="muted" {...TIGHT}>
            {`${extended} ${formatPrice(quote.extPrice)}`}
          </Text>
        )}
      </View>
      {quote ? (
        <FeedLine source={data.source} time={quote.time} />
      ) : (
        <Text variant="caption" tone="muted">
          {data || error ? `No quote for ${symbol}` : 'Loading the quote'}
        </Text>
      )}
    </View>
  )
})

const headerStyles = ({ colors }) => ({
  header: { paddingHorizontal: SPACE.page, paddingTop: 8, minHeight: 56, backgroundColor: colors.card },
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
})
