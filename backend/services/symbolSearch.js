import { lowerBound, normalizeSymbol } from '../../shared/index.js'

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

// Each word follows a space, so " COLA" finds the start of a word in "Coca-Cola".
const toWords = (text) =>
  ` ${text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[\u0300-\u036f'’.]/g, '')
    .replace(/[^A-Z0-9&]+/g, ' ')
    .trim()}`

function buildIndex(directory) {
  const entries = [...directory].sort(bestKnownFirst)
  const names = entries.map(({ name }) => toWords(name ?? ''))
  const lines = entries.map(({ symbol }, place) => `${symbol.replace('.', '')}${names[place]}\n`)
  let length = 0
  return {
    entries,
    names,
    bySymbol: new Map(entries.map((entry) => [entry.symbol, entry])),
    text: lines.join(''),
    lineEnds: lines.map((line) => (length += line.length)),
  }
}

const indexes = new WeakMap()

function indexOf(directory) {
  if (!indexes.has(directory)) indexes.set(directory, buildIndex(directory))
  return indexes.get(directory)
}

// One search through the joined text is far quicker than one in each entry.
function* placesHolding({ text, lineEnds }, word) {
  for (let found = text.indexOf(word); found >= 0;) {
    const place = lowerBound(lineEnds, found + 1)
    yield place
    found = text.indexOf(word, lineEnds[place])
  }
}

const toMatch = ({ symbol, name, type, sector }) => ({ symbol, name, type, sector })

/** The exact symbol, then symbols, names and words that start with the query, then any that hold it. */
export function searchSymbols(directory, query) {
  const index = indexOf(directory)
  const { entries, names, bySymbol } = index
  const exact = normalizeSymbol(query)
  const words = toWords(query)
  const letters = words.slice(1)
  if (!letters) return []

  function rankOf(symbol, name) {
    if (symbol === exact) return -1
    if (symbol.startsWith(exact) || symbol.startsWith(letters)) return 1
    const inName = name.indexOf(letters)
    if (inName === 1) return 2
    if (inName > 1 && name.includes(words)) return 3
    return letters.length > 1 && (inName > 1 || symbol.includes(letters)) ? 4 : -1
  }

  const ranks = [bySymbol.has(exact) ? [bySymbol.get(exact)] : [], [], [], [], []]
  for (const place of placesHolding(index, letters.split(' ')[0])) {
    const rank = rankOf(entries[place].symbol, names[place])
    if (rank > 0 && ranks[rank].length < MAX_MATCHES) ranks[rank].push(entries[place])
    // Entries come best first, so once this rank is full nothing later can displace a match.
    if (ranks[1].length === MAX_MATCHES) break
  }
  return ranks.flat().slice(0, MAX_MATCHES).map(toMatch)
}

/** What to offer before anything is typed. */
export function suggestSymbols(directory, optionSymbols) {
  const withChains = new Set(optionSymbols)
  return indexOf(directory)
    .entries.filter(({ symbol }) => withChains.has(symbol))
    .slice(0, MAX_MATCHES)
    .map(toMatch)
}
