import { usePreference } from '@/src/hooks/usePreference'

export const METRICS = [
  { value: 'volume', label: 'Volume' },
  { value: 'oi', label: 'OI' },
  { value: 'both', label: 'Both' },
]

export const CHART_STYLES = [
  { value: 'grouped', label: 'Grouped' },
  { value: 'mixed', label: 'Mixed' },
  { value: 'stacked', label: 'Stacked' },
]

export const useMetric = () => usePreference('chartMetric', 'both')
export const useChartStyle = () => usePreference('chartStyle', 'grouped')
export const usePainCurve = () => usePreference('painCurve', false)
