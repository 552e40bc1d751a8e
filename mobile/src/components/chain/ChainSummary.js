import {
  analyzeChain,
  atTheMoney,
  isAdjustedRoot,
  moneyPrice,
  priceBreakdown,
  PRICING_MODELS,
} from '@ovc/shared'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'
import { formatIv, formatNumber, formatPrice, formatStrike, MISSING } from '@/src/utils/format'
import { modelInputs } from './chainModel'
import { formatCents, formatDeltaName, formatShare } from './figures'

const Figure = memo(function Figure({ label, value, testID }) {
  return (
    <Text variant="caption" tone="muted" {...TIGHT}>
      {`${label} `}
      <Text variant="cellStrong" testID={testID} {...TIGHT}>
        {value}
      </Text>
    </Text>
  )
})

/** ±4.20 (3.9%) */
function formatExpectedMove(move, spot) {
  if (!move) return MISSING
  return `±${formatCents(move)}${spot > 0 ? ` (${formatIv(move / spot)})` : ''}`
}

/** A series' at-the-money IV, under the model of `inputs`, and its expected move. */
export function AtTheMoneyLine({ chain, inputs = analyzeChain(chain).inputs }) {
  if (isAdjustedRoot(chain.root)) {
    return (
      <Text variant="cellStrong" tone="warning" {...TIGHT}>
        Adjusted series: no IV or Greeks
      </Text>
    )
  }
  const analysis = analyzeChain(chain)
  const move = formatExpectedMove(analysis.atTheMoney?.expectedMove, moneyPrice(inputs))
  return (
    <View style={styles.figures}>
      <Figure label="ATM IV" value={formatIv(atTheMoney(analysis.rows, inputs)?.iv.both)} testID="atm-iv" />
      <Figure label="Exp. move" value={move} testID="expected-move" />
    </View>
  )
}

function FollowedDelta({ chain, following: { found, ...wanted } }) {
  const name = formatDeltaName(wanted)
  if (!found) return <Figure label={name} value="None has a delta" />
  const { contract } = found
  const { sellerYield } = priceBreakdown(contract, analyzeChain(chain).inputs)
  return (
    <View style={styles.figures}>
      <Figure label={name} value={formatStrike(contract.strike)} testID="delta-strike" />
      <Figure label="Bid" value={formatPrice(contract.bid)} />
      <Figure label="Yield" value={formatShare(sellerYield)} />
    </View>
  )
}

/** The series at the money or, while the trader is `following` a delta, what that pays. Then the model in use. */
export const ChainSummary = memo(function ChainSummary({ chain, earlyExercise, following, style }) {
  if (!chain) return <View style={style} />
  const inputs = modelInputs(chain, earlyExercise)
  const subject = following?.found
    ? `Delta ${formatNumber(following.found.values.delta, 2)}`
    : 'IV and Greeks'
  return (
    <View style={style} testID="chain-summary">
      {following ? (
        <FollowedDelta chain={chain} following={following} />
      ) : (
        <AtTheMoneyLine chain={chain} inputs={inputs} />
      )}
      {inputs.forward !== null && (
        <Text variant="caption" tone="muted" {...TIGHT}>
          {`${subject}: ${PRICING_MODELS.get(inputs.model).name} model`}
        </Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 } })
