import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Change } from '@/src/components/common/Change'
import { goBack } from '@/src/components/common/Header'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useQuote } from '@/src/hooks/market'
import { formatPrice } from '@/src/utils/format'

// Any narrower, the price would cut the expiry's label short.
const WIDTH_FOR_PRICE = 640

/** The way back, the symbol and its price, for a bar that stands in for the header on a sideways phone. */
export const CompactTitle = memo(function CompactTitle({ symbol }) {
  const quote = useQuote(symbol).data?.quotes[0]
  const roomy = useWindowDimensions().width >= WIDTH_FOR_PRICE
  return (
    <View style={styles.title}>
      <IconButton icon="arrow-back" label="Back" onPress={goBack} />
      <View>
        <Text variant="strong" role="heading" aria-level={1} {...TIGHT}>
          {quote && roomy ? `${symbol} ${formatPrice(quote.last)}` : symbol}
        </Text>
        {quote && <Change percent={quote.changePct} variant="caption" {...TIGHT} />}
      </View>
    </View>
  )
})

const styles = StyleSheet.create({ title: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 } })
