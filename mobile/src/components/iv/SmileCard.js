import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { chainModel } from '@/src/components/chain/chainModel'
import { AtTheMoneyLine } from '@/src/components/chain/ChainSummary'
import { formatIvAxis } from '@/src/components/chain/figures'
import { LineChart } from '@/src/components/charts/LineChart'
import { Card } from '@/src/components/common/Card'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { ExpiryControl } from '@/src/components/expiry/ExpiryControl'
import { SelectedChain, useSelectedChain } from '@/src/components/expiry/SelectedChain'
import { useTheme } from '@/src/context/ThemeContext'
import { formatIv, formatPrice, formatStrike } from '@/src/utils/format'
import { smileOf } from './smile'

const CHART_HEIGHT = 200

function Smile({ model }) {
  const { colors } = useTheme()
  const { strikes, calls, puts } = useMemo(() => smileOf(model), [model])
  const { forward } = model.inputs
  if (strikes.length === 0) {
    return (
      <Text tone="muted" style={styles.none}>
        No IV near the money in this expiry. It needs a standard contract with both a bid and an ask.
      </Text>
    )
  }
  const mark = { label: `Forward ${formatPrice(forward)}`, x: forward, color: colors.primary }
  return (
    <LineChart
      testID="iv-smile"
      label="IV by strike"
      height={CHART_HEIGHT}
      xs={strikes}
      lines={[
        { label: 'Calls', values: calls, color: colors.call },
        { label: 'Puts', values: puts, color: colors.put, dashed: true },
      ]}
      marks={forward >= strikes[0] && forward <= strikes.at(-1) ? [mark] : []}
      formatY={formatIv}
      formatAxis={formatIvAxis}
      formatX={formatStrike}
      titleAt={(index) => `Strike ${formatStrike(strikes[index])}`}
    />
  )
}

function SelectedSmile() {
  const query = useSelectedChain()
  return (
    <>
      <View style={styles.body}>
        {query.data ? <Smile model={chainModel(query.data)} /> : <PendingState query={query} />}
      </View>
      <View style={styles.summary}>{query.data && <AtTheMoneyLine chain={query.data} />}</View>
    </>
  )
}

export function SmileCard() {
  const aside = (
    <Text variant="caption" tone="muted">
      IV by strike, 2 to 75 delta
    </Text>
  )
  return (
    <SelectedChain prepare={chainModel}>
      <Card title="Smile" aside={aside}>
        <View style={styles.control}>
          <ExpiryControl />
        </View>
        <SelectedSmile />
      </Card>
    </SelectedChain>
  )
}

// The heights hold while a series loads, so that a step moves nothing.
const styles = StyleSheet.create({
  control: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -8 },
  body: { minHeight: CHART_HEIGHT + 24, gap: 8, justifyContent: 'center' },
  summary: { minHeight: 18 },
  none: { textAlign: 'center' },
})
