import { isSymbol, normalizeSymbol, symbolType } from '@ovc/shared'

/** What to offer for a search. Offline, the typed symbol stands in, so that lists stay editable. */
export function matchesOf({ data, error }, query) {
  if (data) return data.symbols
  const symbol = normalizeSymbol(query)
  return error?.offline && isSymbol(symbol)
    ? [{ symbol, name: 'As typed: not checked while offline', type: symbolType(symbol) }]
    : []
}
