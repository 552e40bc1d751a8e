import { expect, test } from 'vitest'
import { searchSymbols, suggestSymbols } from './symbolSearch.js'

const entry = (symbol, name, marketValue = null) => ({
  symbol,
  name,
  type: 'stock',
  sector: null,
  marketValue,
})
const directory = [
  entry('PINE', 'Pineapple Farms'),
  entry('GAPP', 'Golden Apple Trust'),
  entry('AAPL', 'Apple Inc.', 3000),
  entry('APPN', 'Appian', 2),
  entry('APPF', 'AppFolio', 9),
  entry('APP', 'AppLovin', 1),
  entry('BRK.B', 'Berkshire Hathaway'),
  entry('SPXL', 'Triple Bull'),
  entry('SPX', 'S&P 500 Index'),
  entry('KO', 'The Coca-Cola Company'),
  entry('MCD', 'McDonald’s'),
  entry('EL', 'Estée Lauder'),
  entry('BARE', null),
  entry('JPM', 'JPMorgan Chase & Co.'),
  entry('MS', 'Morgan Stanley'),
  entry('AOS', 'A. O. Smith'),
  entry('ORLY', "O'Reilly Automotive"),
  entry('TTD', 'Trade Desk (The)'),
  entry('SWK', 'Stanley Black & Decker'),
  entry('ANDE', 'The Andersons'),
  entry('T', 'AT&T'),
  entry('BRK.A', 'Berkshire Hathaway Class A', 1),
  entry('PCG', 'PG&E', 1),
  entry('PG', 'Procter & Gamble'),
  entry('GOOGL', 'Alphabet Inc. (Class A)'),
  entry('META', null),
  entry('NVDA', 'NVDA'),
]
const find = (query) => searchSymbols(directory, query).map(({ symbol }) => symbol)

test('the exact symbol leads, then symbols by size, then names, then later words', () => {
  expect(find('app')).toEqual(['APP', 'APPF', 'APPN', 'AAPL', 'GAPP'])
})

test.each([
  ['^SPX', 'SPX'],
  ['$spx', 'SPX'],
  ['_SPX', 'SPX'],
  ['SPXW', 'SPX'],
  ['s&p', 'SPX'],
  ['BRK/B', 'BRK.B'],
  ['BRK-B', 'BRK.B'],
  ['brk.b', 'BRK.B'],
  ['coca cola', 'KO'],
  ['cola', 'KO'],
  ["mcdonald's", 'MCD'],
  ['estee', 'EL'],
  ['bare', 'BARE'],
  ['jp morgan', 'JPM'],
  ['J.P. Morgan', 'JPM'],
  ['chase jp morgan', 'JPM'],
  ['cocacola', 'KO'],
  ['mc donalds', 'MCD'],
  ['ao smith', 'AOS'],
  ['o reilly', 'ORLY'],
  ['the trade desk', 'TTD'],
  ['trade desk, inc.', 'TTD'],
  ['black and decker', 'SWK'],
  ['black an', 'SWK'],
  ['and', 'ANDE'],
  ['at and t', 'T'],
  ['att', 'T'],
  ['p&g', 'PG'],
  ['berkshire b', 'BRK.B'],
  ['sp500', 'SPX'],
  ['S & P 500', 'SPX'],
  ['appian corp', 'APPN'],
  ['google', 'GOOGL'],
  ['face book', 'META'],
  ['nvidia', 'NVDA'],
])('%s finds %s first', (query, symbol) => {
  expect(find(query)[0]).toBe(symbol)
})

test('a word inside a run-together name matches, after the names that start with it', () => {
  expect(find('morgan')).toEqual(['MS', 'JPM'])
})

test.each(['zzz', '^', '.*', '苹果', 'morgan zzz', 'taco bell'])('%s finds nothing', (query) => {
  expect(find(query)).toEqual([])
})

test('an obscure exact symbol still leads 10,000 others, cut to 20', () => {
  const many = [
    ...Array.from({ length: 10_000 }, (_, index) => entry(`Q${index}`, 'Q Corp', 5)),
    entry('Q', 'Tiny', 1),
  ]
  const matches = searchSymbols(many, 'q')
  expect([matches.length, matches[0]]).toEqual([
    20,
    { symbol: 'Q', name: 'Tiny', type: 'stock', sector: null },
  ])
})

test('suggestions have chains, the best known first', () => {
  expect(suggestSymbols(directory, ['APP', 'APPF', 'AAPL', 'SPX']).map(({ symbol }) => symbol)).toEqual([
    'SPX',
    'AAPL',
    'APPF',
    'APP',
  ])
})
