import { isAdjustedRoot } from '@ovc/shared'
import { StyleSheet, View } from 'react-native'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useSelectedChain } from '@/src/components/expiry/SelectedChain'
import { formatIv } from '@/src/utils/format'
import { chainModel } from './chainModel'
import { formatExpectedMove } from './formatExpectedMove'

function Figure({ label, value, testID }) {
  return (
    <Text variant="caption" tone="muted" {...TIGHT}>
      {`${label} `}
      <Text variant="cellStrong" testID={testID} {...TIGHT}>
        {value}
      </Text>
    </Text>
  )
}

/** At-the-money IV and the expected move, with the chain's own feed and time: it can be older than the quote. */
export function ChainSummary({ style }) {
  const { data: chain } = useSelectedChain()
  if (!chain) return <View style={style} />
  const { atTheMoney, spot } = chainModel(chain)
  return (
    <View style={style} testID="chain-summary">
      <View style={styles.figures}>
        {isAdjustedRoot(chain.root) ? (
          <Text variant="cellStrong" tone="warning" {...TIGHT}>
            Adjusted series: no IV or Greeks
          </Text>
        ) : (
          <>
            <Figure label="ATM IV" value={formatIv(atTheMoney?.iv.both)} testID="atm-iv" />
            <Figure label="Exp. move" value={formatExpectedMove(atTheMoney, spot)} testID="expected-move" />
          </>
        )}
      </View>
      <FeedLine source={chain.source} time={chain.time} />
    </View>
  )
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 } })
