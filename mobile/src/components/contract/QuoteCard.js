import { midPrice } from '@ovc/shared'
import { View } from 'react-native'
import { spotName } from '@/src/components/chain/chainModel'
import { useEarlyExercise } from '@/src/components/chain/chainOptions'
import { formatShare, isVolumeAboveOi, oldQuoteLabel, quotedPrices } from '@/src/components/chain/figures'
import { Badge } from '@/src/components/common/Badge'
import { Card } from '@/src/components/common/Card'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { formatIv, formatNumber, formatPrice, formatSigned } from '@/src/utils/format'
import { formatExactPrice } from '@/src/utils/formatContract'
import { formatDate } from '@/src/utils/formatDates'
import { modelName } from './FactCards'

export function Figure({
  label,
  value,
  variant = 'strong',
  tone,
  style,
  testID = `contract-${label.toLowerCase()}`,
}) {
  return (
    <View style={style} accessible testID={testID}>
      <Text variant="label" tone="muted" {...TIGHT}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} {...TIGHT}>
        {value}
      </Text>
    </View>
  )
}

export function QuoteCard({ chain, facts }) {
  const styles = useStyles(quoteStyles)
  const [earlyExercise] = useEarlyExercise()
  const { contract, spread, spreadShare, valuations, inTheMoney } = facts
  const { inputs, values } = valuations.at(earlyExercise ? -1 : 0)
  const quote = quotedPrices(contract)
  const quotedAt = oldQuoteLabel(contract, chain)
  const priceTone = quotedAt ? 'muted' : 'text'
  const figures = [
    ['Bid', formatExactPrice(quote.bid), priceTone],
    ['Ask', formatExactPrice(quote.ask), priceTone],
    ['Last', formatExactPrice(quote.last), priceTone],
    ['Volume', formatNumber(contract.volume)],
    ['OI', formatNumber(contract.openInterest)],
    [
      chain.previousOiDate ? `OI vs ${formatDate(chain.previousOiDate, 'MMM d')}` : 'OI change',
      formatSigned(contract.oiChange, 0),
    ],
    ['Spread', formatExactPrice(spread)],
    ['Spread %', formatShare(spreadShare)],
    [spotName(chain), formatPrice(chain.underlyingPrice)],
  ]
  return (
    <Card>
      <View style={styles.figures}>
        <Figure
          label="Mid"
          value={formatExactPrice(midPrice(quote))}
          tone={priceTone}
          variant="display"
          style={styles.lead}
        />
        <Figure
          label={`IV, ${modelName(inputs)}`}
          testID="contract-iv"
          value={formatIv(values?.iv, 2)}
          variant="display"
          style={styles.leadEnd}
        />
      </View>
      <View style={styles.badges}>
        {quotedAt && <Badge label={`Old quote, from ${quotedAt}`} tone="warning" />}
        {inTheMoney !== null && <Badge label={inTheMoney ? 'In the money' : 'Out of the money'} />}
        {isVolumeAboveOi(contract) && <Badge label="Volume above OI" tone="warning" />}
      </View>
      <View style={[styles.figures, styles.ruled]}>
        {figures.map(([label, value, tone]) => (
          <Figure key={label} label={label} value={value} tone={tone} style={styles.third} />
        ))}
      </View>
      <FeedLine reply={chain} />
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
