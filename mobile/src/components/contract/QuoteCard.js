import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { formatIv, formatNumber } from '@/src/utils/format'
import { formatExactPrice } from '@/src/utils/formatContract'

function Figure({ label, value, variant = 'strong', style }) {
  return (
    <View style={style} accessible testID={`contract-${label.toLowerCase()}`}>
      <Text variant="label" tone="muted" {...TIGHT}>
        {label}
      </Text>
      <Text variant={variant} {...TIGHT}>
        {value}
      </Text>
    </View>
  )
}

export function QuoteCard({ chain, facts }) {
  const styles = useStyles(quoteStyles)
  const { contract, mid, spread, values, intrinsic } = facts
  const figures = [
    ['Bid', formatExactPrice(contract.bid)],
    ['Ask', formatExactPrice(contract.ask)],
    ['Spread', formatExactPrice(spread)],
    ['Last', formatExactPrice(contract.last || null)],
    ['Volume', formatNumber(contract.volume)],
    ['OI', formatNumber(contract.openInterest)],
  ]
  return (
    <Card>
      <View style={styles.figures}>
        <Figure label="Mid" value={formatExactPrice(mid)} variant="display" style={styles.lead} />
        <Figure label="IV" value={formatIv(values?.iv, 2)} variant="display" style={styles.leadEnd} />
      </View>
      <View style={styles.badges}>
        {intrinsic !== null && <Badge label={intrinsic > 0 ? 'In the money' : 'Out of the money'} />}
        {contract.volume > contract.openInterest && <Badge label="Volume above OI" tone="warning" />}
      </View>
      <View style={[styles.figures, styles.ruled]}>
        {figures.map(([label, value]) => (
          <Figure key={label} label={label} value={value} style={styles.third} />
        ))}
      </View>
      <FeedLine source={chain.source} time={chain.time} />
    </Card>
  )
}

const quoteStyles = ({ colors }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  lead: { flexGrow: 1 },
  leadEnd: { alignItems: 'flex-end' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  ruled: { paddingVertical: 10, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  third: { minWidth: '33.3%' },
})
