import { expect, test } from 'vitest'
import {
  isAdjustedRoot,
  isSymbol,
  normalizeSymbol,
  standardRoot,
  symbolType,
  underlyingOfRoot,
} from './symbols.js'

test.each([
  ['SPX', ['^SPX', '$spx', '_SPX', 'SPXW', ' spx ']],
  ['BRK.B', ['BRK/B', 'BRK-B', 'brk.b', 'BRKB']],
  ['VIX', ['VIXW']],
])('finds %s however it is spelled', (symbol, spellings) => {
  expect(new Set(spellings.map(normalizeSymbol))).toEqual(new Set([symbol]))
})

test('roots lead back to their underlying', () => {
  expect(['AMD1', 'RUTW', 'BRKB', 'BRKB1', 'AAPL'].map(underlyingOfRoot)).toEqual([
    'AMD',
    'RUT',
    'BRK.B',
    'BRK.B',
    'AAPL',
  ])
  expect(standardRoot('BRK.B')).toBe('BRKB')
  expect(['AMC2', 'AMC'].map(isAdjustedRoot)).toEqual([true, false])
})

test('an ETF is a stock, and text is not a symbol', () => {
  expect(['SPY', 'NDX'].map(symbolType)).toEqual(['stock', 'index'])
  expect(['', 'A B', '<B>', 'TOOLONGSYMBOL'].some(isSymbol)).toBe(false)
})
