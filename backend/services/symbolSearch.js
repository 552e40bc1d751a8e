import { memoizeByObject, normalizeSymbol } from '../../shared/index.js'

const MAX_MATCHES = 20
// Market value ranks companies, but says nothing of the indexes and funds that options traders watch most.
// prettier-ignore
const BEST_KNOWN = ['SPY', 'SPX', 'QQQ', 'AAPL', 'NVDA', 'TSLA', 'AMZN', 'MSFT', 'META', 'AMD', 'IWM', 'VIX', 'NDX', 'RUT']
const FAME = new Map(BEST_KNOWN.map((symbol, place) => [symbol, BEST_KNOWN.length - place]))

const bestKnownFirst = (a, b) =>
  (FAME.get(b.symbol) ?? 0) - (FAME.get(a.symbol) ?? 0) ||
  (b.marketValue ?? 0) - (a.marketValue ?? 0) ||
  a.symbol.length - b.symbol.length ||
  (a.symbol < b.symbol ? -1 : 1)

const toWords = (text) =>
  text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[^A-Z0-9&]+/g, ' ')
    .trim()

// Texts by their first letter, so that a search reads only those that can match.
function createPrefixTable() {
  const shelves = new Map()
  return {
    add(text, entry) {
      if (!shelves.has(text[0])) shelves.set(text[0], [])
      shelves.get(text[0]).push({ text, entry })
    },
    collect(prefix, matches) {
      for (const { text, entry } of shelves.get(prefix[0]) ?? []) {
        if (matches.size === MAX_MATCHES) return
        if (text.startsWith(prefix)) matches.add(entry)
      }
    },
  }
}

function buildIndex(directory) {
  const entries = [...directory].sort(bestKnownFirst)
  const [symbols, names, laterWords] = Array.from({ length: 3 }, createPrefixTable)
  for (const entry of entries) {
    const name = toWords(entry.name ?? '')
    symbols.add(entry.symbol, entry)
    names.add(name, entry)
    for (let space = name.indexOf(' '); space >= 0; space = name.indexOf(' ', space + 1)) {
      laterWords.add(name.slice(space + 1), entry)
    }
  }
  return {
    entries,
    bySymbol: new Map(entries.map((entry) => [entry.symbol, entry])),
    symbols,
    names,
    laterWords,
  }
}

const indexOf = memoizeByObject(buildIndex)

const toMatch = ({ symbol, name, type, sector }) => ({ symbol, name, type, sector })

/** The exact symbol, then the symbols, the names and the later words of names that start with the query. */
export function searchSymbols(directory, query) {
  const { bySymbol, symbols, names, laterWords } = indexOf(directory)
  const [symbol, words] = [normalizeSymbol(query), toWords(query)]
  if (!words) return []
  const matches = new Set(bySymbol.has(symbol) ? [bySymbol.get(symbol)] : [])
  symbols.collect(symbol, matches)
  names.collect(words, matches)
  laterWords.collect(words, matches)
  return [...matches].map(toMatch)
}

/** What to offer before anything is typed. */
export function suggestSymbols(directory, optionSymbols) {
  const withChains = new Set(optionSymbols)
  return indexOf(directory)
    .entries.filter(({ symbol }) => withChains.has(symbol))
    .slice(0, MAX_MATCHES)
    .map(toMatch)
}
