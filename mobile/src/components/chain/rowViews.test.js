import { describe, expect, test } from 'vitest'
import { testChain } from '@/testing/market'
import { chainModel, contractAtDelta } from './chainModel'
import { choiceOfStoredKeys, COLUMNS, PRESETS } from './columns'
import { formatGamma, formatShare, parseDelta, parseStrike } from './figures'
import { looksTheSame, priceMoves, rowViews } from './rowViews'
import { shrunkSize, tableLayout } from './tableLayout'

const FIRST_KEYS = 'bid ask last volume openInterest iv delta gamma theta vega rho parityGap'.split(' ')
const LATER_KEYS = 'mid spreadShare oiChange volumeToOi timeValue breakEven chance sellerYield'.split(' ')

const chainWith = (figures, fields) => testChain({ expiry: '2026-04-17', figures, ...fields })
const viewsOf = (chain, earlyExercise) =>
  rowViews(chain, { columns: COLUMNS, types: ['call', 'put'], earlyExercise })
const only = (strike, type, fields) => (contract) =>
  contract.strike === strike && contract.type === type && fields
const cells = (side) => Object.fromEntries(side.cells.map((cell, index) => [COLUMNS[index].key, cell]))
const texts = (side, keys = FIRST_KEYS) => keys.map((key) => cells(side)[key].text).join(' ')

describe('a row', () => {
  test('has prices, counts and Greeks for each side', () => {
    const row = viewsOf(chainWith())(100)
    expect(texts(row.call)).toBe('3.38 3.48 3.43 10 5,000 25.0% 0.537 0.0492 −0.048 0.129 0.053 0.00')
    expect(texts(row.put)).toBe('2.96 3.06 3.01 10 5,000 25.0% −0.463 0.0492 −0.037 0.129 −0.052 0.00')
  })

  test('has what a seller weighs', () => {
    const row = viewsOf(chainWith(only(95, 'put', { bid: 1.1, ask: 1.21, oiChange: 1200 })))(95)
    // 1.10 ÷ 95 over 38.2 days, and N(−d2) at 25.2%.
    expect(texts(row.put, LATER_KEYS)).toBe('1.16 9.5% +1,200 0.10 1.16 93.84 26.0% 11.1%')
  })

  test('gives time value in cents, and never below zero for an index put', () => {
    const timeValue = (chain, strike) => cells(viewsOf(chain)(strike).put).timeValue.text
    expect(timeValue(chainWith(only(90, 'put', { bid: 0.3, ask: 0.35 })), 90)).toMatch(/^0\.3[23]$/)
    // This put's fair price is under the 15.00 that it is in the money against the spot.
    expect(timeValue(chainWith(undefined, { symbol: 'SPX' }), 115)).toMatch(/^0\.1\d$/)
  })

  test('under the American model has other Greeks, and the same parity gap', () => {
    const chain = chainWith(undefined, { expiry: '2027-03-19' })
    const [european, american] = [false, true].map((on) => cells(viewsOf(chain, on)(120).put))
    expect([european.delta.text, american.delta.text]).toEqual(['−0.667', expect.stringMatching(/^−0\.9/)])
    expect(american.parityGap).toEqual(european.parityGap)
  })

  test('shows unknown counts as dashes, without a flag', () => {
    const counts = (fields) => viewsOf(chainWith(() => fields))(100).call
    const keys = ['volume', 'openInterest', 'oiChange', 'volumeToOi']
    expect(texts(counts({ volume: null, oiChange: 0 }), keys)).toBe('— 5,000 0 —')
    expect(texts(counts({ openInterest: null, oiChange: null }), keys)).toBe('10 — — —')
    expect(cells(counts({ openInterest: null })).volume.flag).toBeUndefined()
  })

  test.each([
    ['no bid', { bid: 0, ask: 0.05 }],
    ['a crossed quote', { bid: 3.5, ask: 3.4 }],
    ['no quote', { bid: null, ask: null }],
  ])('with %s has no mid, and nothing that follows from one', (_, quote) => {
    const { call } = viewsOf(chainWith(only(100, 'call', quote)))(100)
    expect(texts(call, ['mid', 'timeValue', 'breakEven', 'iv', 'chance'])).toBe('— — — — —')
  })

  test('with nothing known is a dash in every column', () => {
    const unknown = { bid: null, ask: null, last: null, volume: null, openInterest: null, oiChange: null }
    const { put } = viewsOf(chainWith(only(100, 'put', unknown)))(100)
    expect(new Set(put.cells.map(({ text }) => text))).toEqual(new Set(['—']))
  })

  test('of an adjusted root has no spot among its strikes', () => {
    const adjusted = chainWith(undefined, { root: 'ACME1' })
    expect(chainModel(adjusted)).toMatchObject({ divider: { price: null }, shadedAgainst: null })
  })

  test('shows an old quote muted, with its time, and nothing that follows from it', () => {
    const { call } = viewsOf(chainWith(only(100, 'call', { oldQuoteTime: '2026-03-10T14:42:00Z' })))(100)
    expect(texts(call)).toBe('3.38 3.48 3.43 10 5,000 — — — — — — —')
    expect(texts(call, LATER_KEYS)).toBe('3.43 — — 0.00 — — — —')
    expect(cells(call).mid).toMatchObject({ faint: true, flag: '10:42' })
  })

  test('of VIX is shaded against the forward, where the divider is', () => {
    const vix = { ...chainWith(undefined, { symbol: 'VIX' }), underlyingPrice: 92 }
    expect([viewsOf(vix)(95).call.inTheMoney, viewsOf(vix)(95).put.inTheMoney]).toEqual([true, false])
    expect(chainModel(vix).divider).toEqual({ name: 'Forward', price: expect.closeTo(100.42) })
    expect(chainModel({ ...chainWith(), priceIsImplied: true }).divider.name).toBe('Implied spot')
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
    expect(row.put.spoken).toBe('105 put, not listed')
    expect(cells(row.call).iv.text).toBe('25.0%')
  })

  test('sizes its bars against the largest count, and flags volume above OI', () => {
    const viewOf = viewsOf(chainWith(only(105, 'call', { volume: 123_456, openInterest: 2500 })))
    expect(cells(viewOf(105).call)).toMatchObject({
      volume: { text: '123K', bar: 1, flag: '> OI' },
      openInterest: { text: '2,500', bar: 0.5 },
    })
    expect(cells(viewOf(105).put).volume.flag).toBeUndefined()
    expect(viewOf(105).call.spoken).toContain('Volume 123K above OI, Open interest 2,500')
  })

  test('flags a parity gap that the spreads do not explain', () => {
    const viewOf = viewsOf(chainWith(only(110, 'call', { bid: 1.5, ask: 1.6 })))
    expect([105, 110].map((strike) => cells(viewOf(strike).put).parityGap.flag)).toEqual([
      undefined,
      '> spread',
    ])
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

test('a phone opens on a price, volume and OI', () => {
  const { keys } = PRESETS.find(({ value }) => value === choiceOfStoredKeys().preset)
  const { visible } = tableLayout({ width: 390, textScale: 1, sideCount: 2, columnCount: keys.length })
  expect(keys.slice(0, visible)).toEqual(['mid', 'volume', 'openInterest'])
})

test.each([
  [FIRST_KEYS, { preset: 'all', mine: null }],
  [['volume', 'openInterest'], { preset: 'activity', mine: null }],
  [['last', 'bid', 'ask'], { preset: 'prices', mine: null }],
  [['volume', 'delta', 'bid'], { preset: 'mine', mine: ['bid', 'volume', 'delta'] }],
])('the columns %j that the first release stored open as they were shown', (keys, choice) => {
  expect(choiceOfStoredKeys(keys)).toEqual(choice)
})

test('a delta finds the nearest contract, past missing quotes and short of a stray one', () => {
  const strikes = Array.from({ length: 81 }, (_, index) => 60 + index)
  const found = (wanted, figures) => contractAtDelta(chainWith(figures, { strikes }), wanted)?.contract.strike
  const put = { type: 'put', delta: 0.3 }
  expect(
    [put, { type: 'call', delta: 0.3 }, { type: 'call', delta: 0.8 }].map((wanted) => found(wanted)),
  ).toEqual([97, 105, 94])
  expect(found(put, only(97, 'put', { bid: 0 }))).toBe(96)
  expect(found({ type: 'call', delta: 0.16 }, only(140, 'call', { bid: 0.05, ask: 4.4 }))).toBe(109)
  expect(found({ type: 'call', delta: 0.16 }, only(120, 'call', { bid: 0.05, ask: 2.4 }))).toBe(109)
  expect(found(put, () => ({ bid: 0 }))).toBeUndefined()
})

test('where deltas are uneven, the nearest is found beyond the first that passes the one wanted', () => {
  const strikes = Array.from({ length: 81 }, (_, index) => 60 + index)
  // A low quote lifts the 97 call past 80 delta, though the calls beside it are short of that.
  const chain = chainWith(only(97, 'call', { bid: 3.6, ask: 3.7 }), { strikes })
  const deltaAt = (strike) => cells(viewsOf(chain)(strike).call).delta.text
  expect([97, 96, 94].map(deltaAt)).toEqual(['0.858', '0.725', '0.804'])
  for (const american of [false, true])
    expect(contractAtDelta(chain, { type: 'call', delta: 0.8 }, american).contract.strike).toBe(94)
})

test('small and large figures keep their digits', () => {
  expect([0.0492, 0.00123, 0.000412, 0.0000412, null].map(formatGamma)).toEqual([
    '0.0492',
    '0.0012',
    '0.00041',
    '0.000041',
    '—',
  ])
  expect([0.0449, 0.9996, 24.3, 450, null].map(formatShare)).toEqual(['4.5%', '100%', '2,430%', '45K%', '—'])
})

test('a delta is read as traders type it', () => {
  expect(['30', ' 30% ', '0.3', '.30', '0,3', '-0.30', '−30'].map(parseDelta)).toEqual(Array(7).fill(0.3))
  expect(['', '0', '100', 'thirty', '3%0', '--3'].map(parseDelta)).toEqual(Array(6).fill(null))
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
