import { preferences, setPreference } from '@/src/services/storage/preferences'

const PREFERENCE = 'seriesBySymbol'
const SYMBOLS_KEPT = 200

const remembered = () => preferences.get()[PREFERENCE] ?? {}

export const recallSeries = (symbol) => remembered()[symbol] ?? null

export function rememberSeries(symbol, series) {
  const others = Object.entries(remembered()).filter(([other]) => other !== symbol)
  setPreference(PREFERENCE, Object.fromEntries([...others, [symbol, series]].slice(-SYMBOLS_KEPT)))
}
