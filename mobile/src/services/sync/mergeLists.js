import { compareVersions, LIMITS } from '@ovc/shared'

export const isOnlyReordered = (base, list) =>
  !list.deleted &&
  list.name === base.name &&
  list.symbols.length === base.symbols.length &&
  base.symbols.every((symbol) => list.symbols.includes(symbol))

const longest = (runs) => runs.reduce((best, run) => (run.length > best.length ? run : best), [])

/** The most `symbols` that are still in the order of `base`. The others were moved or added. */
function unmoved(base, symbols) {
  const runs = []
  for (const place of symbols.map((symbol) => base.indexOf(symbol))) {
    if (place >= 0) runs.push([...longest(runs.filter((run) => run.at(-1) < place)), place])
  }
  return longest(runs).map((place) => base[place])
}

/** `theirs`, with the symbols that `mine` added to, removed from or moved in `base`. */
function replaySymbols(base, mine, theirs) {
  const wanted = mine.filter((symbol) => theirs.includes(symbol) || !base.includes(symbol))
  const addedByBoth = mine.filter((symbol) => theirs.includes(symbol) && !base.includes(symbol))
  const still = [...unmoved(base, mine), ...addedByBoth]
  const merged = theirs.filter(
    (symbol) => still.includes(symbol) || !(base.includes(symbol) || mine.includes(symbol)),
  )
  const lastStill = wanted.findLastIndex((symbol) => still.includes(symbol))
  wanted.forEach((symbol, index) => {
    if (still.includes(symbol)) return
    merged.splice(index > lastStill ? merged.length : merged.indexOf(wanted[index - 1]) + 1, 0, symbol)
  })
  return merged
}

/**
 * Replays what this device changed since `base` onto another device's version. Gives the list's `fields`, and
 * a `spinOff` list of the symbols that no longer fit. Without a `base`, every symbol counts as added.
 */
export function mergeLists({ base = { symbols: [] }, mine, theirs }) {
  const later = compareVersions(mine, theirs) > 0 ? mine : theirs
  if (mine.deleted || theirs.deleted) {
    const [tombstone, other] = theirs.deleted ? [theirs, mine] : [mine, theirs]
    return { fields: isOnlyReordered(base, other) ? tombstone : later }
  }

  const { name } = mine.name === base.name ? theirs : theirs.name === base.name ? mine : later
  // Not the later one: a move renumbers several lists, and their places must all come from one device.
  const { order } = mine.order === base.order ? theirs : mine
  const all = replaySymbols(base.symbols, mine.symbols, theirs.symbols)
  const excess = all.length - LIMITS.watchlistSymbols
  const spilled = excess > 0 ? all.filter((symbol) => !theirs.symbols.includes(symbol)).slice(-excess) : []
  return {
    fields: { name, order, symbols: all.filter((symbol) => !spilled.includes(symbol)) },
    spinOff: excess > 0 ? { name, order, symbols: spilled } : null,
  }
}
