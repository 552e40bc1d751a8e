import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { callPutLegend } from '@/src/components/charts/CallPutBars'
import { Legend } from '@/src/components/charts/Legend'
import { IconButton } from '@/src/components/common/Button'
import { Chips } from '@/src/components/common/Chips'
import { useTheme } from '@/src/context/ThemeContext'
import { CHART_STYLES, METRICS, useChartStyle, useMetric, usePainCurve } from './chartOptions'

export const MetricChips = memo(function MetricChips() {
  const [metric, setMetric] = useMetric()
  return <Chips label="Metric" options={METRICS} value={metric} onChange={setMetric} />
})

export const StyleChips = memo(function StyleChips() {
  const [style, setStyle] = useChartStyle()
  return <Chips label="Chart style" options={CHART_STYLES} value={style} onChange={setStyle} />
})

export const ChartToggles = memo(function ChartToggles({ locked, onToggleLock }) {
  const [painCurve, setPainCurve] = usePainCurve()
  return (
    <View style={styles.toggles}>
      <IconButton
        icon="analytics-outline"
        label="Pain curve"
        on={painCurve}
        onPress={() => setPainCurve(!painCurve)}
      />
      <IconButton
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        size={19}
        label="Lock the value axis"
        on={locked}
        onPress={onToggleLock}
      />
    </View>
  )
})

export const StrikeLegend = memo(function StrikeLegend({ locked }) {
  const { colors } = useTheme()
  const [painCurve] = usePainCurve()
  const items = [
    ...callPutLegend(colors),
    { label: 'Pain zone', color: colors.painZone, mark: 'bar' },
    painCurve && { label: 'Pain curve', color: colors.text },
    locked && { label: 'Axis locked', color: colors.control },
  ]
  return <Legend items={items.filter(Boolean)} />
})

const styles = StyleSheet.create({ toggles: { flexDirection: 'row' } })
