import { useLocalSearchParams } from 'expo-router'
import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { QuoteChange } from '@/src/components/common/Change'
import { goBack } from '@/src/components/common/Header'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useQuote } from '@/src/hooks/market'
import { formatPrice } from '@/src/utils/format'
import { extendedPriceOf } from '@/src/utils/formatQuote'

// Any narrower, the price would cut the expiry's label short.
const WIDTH_FOR_PRICE = 640
const WIDTH_FOR_EXTENDED_PRICE = 800

/** The way back, the symbol and its price, for a bar that stands in for the header on a sideways phone. */
export const CompactTitle = memo(function CompactTitle({ symbol }) {
  const { data } = useQuote(symbol)
  // Beside a past day's figures, today's price would pass for that day's.
  const quote = useLocalSearchParams().date ? null : data?.quotes[0]
  const { width } = useWindowDimensions()
  const extended = width >= WIDTH_FOR_EXTENDED_PRICE && extendedPriceOf(quote)
  return (
    <View style={styles.title}>
      <IconButton icon="arrow-back" label="Back" onPress={goBack} />
      <View>
        <Text variant="strong" role="heading" aria-level={1} {...TIGHT}>
          {quote && width >= WIDTH_FOR_PRICE ? `${symbol} ${formatPrice(quote.last)}` : symbol}
        </Text>
        {quote && <QuoteChange quote={quote} variant="caption" {...TIGHT} />}
        {extended && (
          <Text variant="caption" tone="muted" {...TIGHT}>
            {extended}
          </Text>
        )}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({ title: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 } })
