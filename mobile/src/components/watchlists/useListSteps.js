import { isDate } from '@ovc/shared'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { useExpiryStore } from '@/src/context/ExpiryContext'
import { useWatchlists } from '@/src/hooks/useWatchlists'

const STEPS = [
  { direction: -1, icon: 'chevron-up', name: 'Previous', testID: 'symbol-prev' },
  { direction: 1, icon: 'chevron-down', name: 'Next', testID: 'symbol-next' },
]
// The rest of the link, such as the tab and the chart's measure, carries over.
const OF_ONE_SYMBOL = Object.fromEntries(
  ['expiry', 'root', 'date', 'from', 'through', 'strike'].map((name) => [name, undefined]),
)

/** For a symbol that was opened from a watchlist, the header's buttons that step along that list; else none. */
export function useListSteps(symbol) {
  const navigation = useNavigation()
  const { list, near } = useLocalSearchParams()
  const selection = useExpiryStore()
  const symbols = useWatchlists().lists?.find(({ id }) => id === list)?.symbols ?? []
  const place = symbols.indexOf(symbol)
  if (place < 0 || symbols.length < 2) return []

  // Until the trader picks another, every symbol opens near the same expiry.
  function expiryToMatch() {
    const { isOwn, series } = selection.get()
    return !isOwn && isDate(near) ? near : series?.expiry
  }

  return STEPS.map(({ direction, name, ...button }) => {
    const next = symbols[place + direction]
    return {
      ...button,
      rapid: true,
      label: next ? `${name} symbol, ${next}` : `${name} symbol`,
      disabled: !next,
      onPress: () => navigation.setParams({ ...OF_ONE_SYMBOL, symbol: next, near: expiryToMatch() }),
    }
  })
}
