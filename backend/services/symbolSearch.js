import { memoizeByObject, normalizeSymbol } from '../../shared/index.js'
import { BRANDS, COMPANY_NAMES } from './symbolSearchNames.js'

const MAX_MATCHES = 20
// Market value ranks companies, but says nothing of the indexes and funds that options traders watch most.
// prettier-ignore
const BEST_KNOWN = ['SPY', 'SPX', 'QQQ', 'AAPL', 'NVDA', 'TSLA', 'AMZN', 'MSFT', 'META', 'AMD', 'IWM', 'VIX', 'NDX', 'RUT']
const FAME = new Map(BEST_KNOWN.map((symbol, place) => [symbol, BEST_KNOWN.length - place]))

// Symbol lists and traders both spell these in many ways, or leave them out.
const JOINING_WORDS = /(?<!\S)(the|and)(?!\S)/gi
const FILLER = 'THE AND INCORPORATED CORPORATION COMPANY LTD LIMITED PLC GROUP HOLDINGS STOCK'.split(' ')

const bestKnownFirst = (a, b) =>
  (FAME.get(b.symbol) ?? 0) - (FAME.get(a.symbol) ?? 0) ||
  (b.marketValue ?? 0) - (a.marketValue ?? 0) ||
  a.symbol.length - b.symbol.length ||
  (a.symbol < b.symbol ? -1 : 1)

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[A-Z0-9]+/g) ?? []

// A name from each of its words on, without spaces, so that "jp morgan" and "jpmorgan" read the same.
function tailsOf(name) {
  // JPMorgan and ExxonMobil are two words each.
  const words = wordsOf(name.replace(JOINING_WORDS, '').replace(/([A-Za-z])(?=[A-Z][a-z])/g, '$1 '))
  return words.map((_, place) => words.slice(place).join(''))
}

// Texts by their first letter, so that a search reads only those that can match.
function createPrefixTable() {
  const shelves = new Map()
  return {
    add(text, entry) {
      if (!shelves.has(text[0])) shelves.set(text[0], [])
      shelves.get(text[0]).push({ text, entry })
    },
    collect(prefix, matches, accepts = () => true) {
      for (const { text, entry } of shelves.get(prefix[0]) ?? []) {
        if (matches.size === MAX_MATCHES) return
        if (text.startsWith(prefix) && accepts(entry)) matches.add(entry)
      }
    },
  }
}

function buildIndex(directory) {
  const entries = [...directory].sort(bestKnownFirst)
  const [symbols, names, brands, words] = Array.from({ length: 4 }, createPrefixTable)
  const tails = new Map()
  for (const entry of entries) {
    const ofEachName = [entry.name, COMPANY_NAMES.get(entry.symbol)].filter(Boolean).map(tailsOf)
    tails.set(entry, ofEachName)
    symbols.add(entry.symbol, entry)
    for (const [whole] of ofEachName) if (whole) names.add(whole, entry)
    for (const brand of BRANDS[entry.symbol] ?? []) brands.add(tailsOf(brand)[0], entry)
    for (const tail of new Set(ofEachName.flat())) words.add(tail, entry)
  }
  const bySymbol = new Map(entries.map((entry) => [entry.symbol, entry]))
  return { entries, bySymbol, symbols, names, brands, words, tails }
}

const indexOf = memoizeByObject(buildIndex)

const toMatch = ({ symbol, name, type, sector }) => ({ symbol, name, type, sector })

// Also a filler word that is cut short or half typed: "inc", "corp", "an".
const isFiller = (word) => word.length > 1 && FILLER.some((filler) => filler.startsWith(word))

// Each needs a word of its own: the "b" of "berkshire b" is the share class.
function hasEachWord(tails, words) {
  const unused = [...tails]
  return words.every((word) => {
    const place = unused.findIndex((tail) => tail.startsWith(word))
    return place >= 0 && unused.splice(place, 1)
  })
}

/**
 * The exact symbol, then the symbols, names, brands and later words of names that start with the query, then names
 * that have all its words in any order. Spaces and punctuation in a name count for nothing.
 */
export function searchSymbols(directory, query) {
  const { bySymbol, symbols, names, brands, words, tails } = indexOf(directory)
  const symbol = normalizeSymbol(query)
  const unjoined = wordsOf(query.replace(JOINING_WORDS, ''))
  const typed = unjoined.length > 0 ? unjoined : wordsOf(query)
  if (typed.length === 0) return []

  const matches = new Set([symbol, typed.join('')].flatMap((exact) => bySymbol.get(exact) ?? []))
  symbols.collect(symbol, matches)
  for (const table of [names, brands, words]) table.collect(typed.join(''), matches)

  const needed = typed.filter((word, place) => place === 0 || !isFiller(word))
  if (matches.size === 0) for (const table of [names, brands]) table.collect(needed.join(''), matches)
  const hasAll = (entry) => tails.get(entry).some((name) => hasEachWord(name, needed))
  if (matches.size === 0 || needed.length > 1) words.collect(needed[0], matches, hasAll)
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
