import { INTERVALS } from '@ovc/shared'
import { usePreference } from '@/src/hooks/usePreference'

export const DEFAULT_INTERVAL = '1D'
export const INTERVAL_OPTIONS = INTERVALS.map((value) => ({ value, label: value }))

const DEFAULTS = { interval: DEFAULT_INTERVAL, indicators: [] }

/** A symbol's `{ symbol, interval, indicators }`, and a function that saves changed fields. */
export function useChartPrefs(symbol) {
  const [prefs, setPrefs] = usePreference(`chartPrefs:${symbol}`, DEFAULTS)
  return [prefs, (changes) => setPrefs({ ...prefs, symbol, ...changes })]
}
