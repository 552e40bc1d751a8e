import { describe, expect, test } from 'vitest'
import { testChain } from '@/testing/market'
import { chainModel } from './chainModel'
import { COLUMNS, presetOf } from './columns'
import { parseStrike } from './parseStrike'
import { looksTheSame, priceMoves, rowViews, spokenSide } from './rowViews'
import { shrunkSize, tableLayout } from './tableLayout'

const chainWith = (figures, fields) => testChain({ expiry: '2026-04-17', figures, ...fields })
const viewsOf = (chain) => rowViews(chainModel(chain), COLUMNS, ['call', 'put'])
const only = (strike, type, fields) => (contract) =>
  contract.strike === strike && contract.type === type && fields
const cells = (side) => Object.fromEntries(side.cells.map((cell, index) => [COLUMNS[index].key, cell]))
const texts = (side) => side.cells.map(({ text }) => text).join(' ')

describe('a row', () => {
  test('has the twelve columns for each side', () => {
    const row = viewsOf(chainWith())(100)
    expect(texts(row.call)).toBe('3.38 3.48 3.43 10 5,000 25.0% 0.537 0.0492 −0.048 0.129 0.053 0.00')
    expect(texts(row.put)).toBe('2.96 3.06 3.01 10 5,000 25.0% −0.463 0.0492 −0.037 0.129 −0.052 0.00')
  })

  test('knows what is in the money, and max pain', () => {
    const marks = ({ call, put, isMaxPain }) => [call.inTheMoney, put.inTheMoney, isMaxPain]
    expect([95, 100, 105].map(viewsOf(chainWith())).map(marks)).toEqual([
      [true, false, false],
      [false, false, true],
      [false, true, false],
    ])
    expect(viewsOf(chainWith(undefined, { root: 'ACME1' }))(95).call.inTheMoney).toBe(false)
  })

  test.each([
    ['a zero bid', { bid: 0, ask: 0.05, last: 0 }, '0.00 0.05 —'],
    ['a crossed quote', { bid: 1.5, ask: 1.4, last: 1 }, '1.50 1.40 1.00'],
    ['no quote', { bid: null, ask: null, last: null }, '— — —'],
  ])('with %s keeps its counts and its other side', (_, quote, prices) => {
    const row = viewsOf(chainWith(only(105, 'call', quote)))(105)
    expect(texts(row.call)).toBe(`${prices} 10 100 — — — — — — —`)
    expect(cells(row.put).iv.text).toBe('25.0%')
  })

  test('with a side missing is all dashes there', () => {
    const chain = chainWith()
    const contracts = chain.contracts.filter((contract) => !only(105, 'put', true)(contract))
    const row = viewsOf({ ...chain, contracts })(105)
    expect(new Set(texts(row.put).split(' '))).toEqual(new Set('—'))
    expect(spokenSide(row, 'put', COLUMNS)).toBe('105 put, not listed')
    expect(cells(row.call).iv.text).toBe('25.0%')
  })

  test('sizes its bars against the largest count, and flags volume above OI', () => {
    const viewOf = viewsOf(chainWith(only(105, 'call', { volume: 123_456, openInterest: 2500 })))
    expect(cells(viewOf(105).call)).toMatchObject({
      volume: { text: '123K', bar: 1, flag: '> OI' },
      openInterest: { text: '2,500', bar: 0.5 },
    })
    expect(cells(viewOf(105).put).volume.flag).toBeNull()
    expect(spokenSide(viewOf(105), 'call', COLUMNS)).toContain('Volume 123K above OI, Open interest 2,500')
  })

  test('flags a parity gap that the spreads do not explain', () => {
    const viewOf = viewsOf(chainWith(only(110, 'call', { bid: 1.5, ask: 1.6 })))
    expect([105, 110].map((strike) => cells(viewOf(strike).put).parityGap.flag)).toEqual([null, '> spread'])
  })
})

test('a refresh changes and flashes only what moved, and another expiry nothing', () => {
  const before = viewsOf(chainWith(only(110, 'put', { bid: 10, ask: 10.4 })))
  const after = viewsOf(chainWith(only(110, 'put', { bid: 9.9, ask: 10.5 })))
  const strikes = [105, 110]
  const both = { first: 0, end: 2 }
  expect(strikes.map((strike) => looksTheSame(before(strike), after(strike)))).toEqual([true, false])
  expect(priceMoves(before, after, strikes, both)).toEqual([
    { index: 1, type: 'put', column: 0, up: false },
    { index: 1, type: 'put', column: 1, up: true },
  ])
  expect(priceMoves(before, viewsOf(testChain({ expiry: '2026-03-20' })), strikes, both)).toEqual([])
})

test('a preset is recognised in any order', () => {
  expect(presetOf(['last', 'bid', 'ask'])).toBe('prices')
  expect(presetOf(['bid', 'ask'])).toBeUndefined()
})

test.each([
  [320, 1, 2],
  [360, 1, 3],
  [390, 1.3, 2],
  [844, 1, 7],
])('a table %d wide, with text at %d, shows %d whole columns a side', (width, textScale, visible) => {
  const layout = tableLayout({ width, textScale, sideCount: 2, columnCount: 12 })
  expect(layout.visible).toBe(visible)
  expect(2 * visible * layout.columnWidth + layout.strikeWidth).toBeCloseTo(width)
})

test('only a figure that would not fit is set smaller', () => {
  expect(['999.95', '4,210.50'].map((text) => shrunkSize(text, 55, 1))).toEqual([null, 11])
})

test.each([
  [' 102.5 ', 102.5],
  ['102,5', 102.5],
  ['$4,450', 4450],
  ['.5', 0.5],
  ['0', null],
  ['-5', null],
  ['1e3', null],
  ['', null],
])('the typed strike "%s" is %s', (text, strike) => {
  expect(parseStrike(text)).toBe(strike)
})
