import { router } from 'expo-router'
import { memo } from 'react'
import { ChartPanel } from './ChartPanel'

export const ChartTab = memo(function ChartTab({ symbol }) {
  const enlarge = () => router.push({ pathname: '/chart/[symbol]', params: { symbol } })
  return (
    <ChartPanel
      symbol={symbol}
      testID="candle-chart"
      action={{ icon: 'expand-outline', label: 'Full screen', onPress: enlarge }}
    />
  )
})
