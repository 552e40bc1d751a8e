import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useLatest } from '@/src/hooks/useLatest'
import { usePreference } from '@/src/hooks/usePreference'
import { METRICS } from './measures'

export const CHART_STYLES = [
  { value: 'grouped', label: 'Grouped' },
  { value: 'mixed', label: 'Mixed' },
  { value: 'stacked', label: 'Stacked' },
]

export const useChartStyle = () => usePreference('chartStyle', 'grouped')

const valueAmong = (options, wanted) => options.find(({ value }) => value === wanted)?.value

/** A link's choice stands over the saved one, which changes only when the trader chooses. */
function useLinkedChoice(name, linked, [saved, save], write = (value) => value) {
  const navigation = useNavigation()
  const choose = useLatest((next) => {
    save(next)
    navigation.setParams({ [name]: write(next) })
  })
  return [linked ?? saved, choose]
}

export function useChartChoices() {
  const params = useLocalSearchParams()
  const savedMetric = usePreference('chartMetric', 'both')
  const savedCurve = usePreference('painCurve', false)
  const [metric, setMetric] = useLinkedChoice('metric', valueAmong(METRICS, params.metric), savedMetric)
  const [style, setStyle] = useLinkedChoice('style', valueAmong(CHART_STYLES, params.style), useChartStyle())
  const linkedCurve = ['on', 'off'].includes(params.curve) ? params.curve === 'on' : undefined
  const [painCurve, setPainCurve] = useLinkedChoice('curve', linkedCurve, savedCurve, (on) =>
    on ? 'on' : 'off',
  )
  return { metric, setMetric, style, setStyle, painCurve, setPainCurve }
}
