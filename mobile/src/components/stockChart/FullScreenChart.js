import { isSymbol, normalizeSymbol } from '@ovc/shared'
import { useFocusEffect, useLocalSearchParams } from 'expo-router'
import { goBack } from '@/src/components/common/Header'
import { Screen } from '@/src/components/common/Screen'
import { NotFoundScreen } from '@/src/components/frame/deadEnds'
import { CompactTitle } from '@/src/components/symbol/CompactTitle'
import { holdLandscape } from '@/src/services/orientation'
import { ChartPanel } from './ChartTab'

const EXIT = { icon: 'contract-outline', label: 'Exit full screen', onPress: goBack }

function SidewaysChart({ symbol }) {
  useFocusEffect(holdLandscape)
  return (
    <Screen bare>
      <ChartPanel
        symbol={symbol}
        testID="full-chart"
        title={<CompactTitle symbol={symbol} />}
        action={EXIT}
      />
    </Screen>
  )
}

export function FullScreenChart() {
  const params = useLocalSearchParams()
  const symbol = normalizeSymbol(String(params.symbol))
  if (!isSymbol(symbol)) return <NotFoundScreen message={`"${params.symbol}" is not a symbol.`} />
  return <SidewaysChart symbol={symbol} />
}
