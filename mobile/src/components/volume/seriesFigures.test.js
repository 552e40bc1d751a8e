import { describe, expect, test } from 'vitest'
import { formatTotal } from '@/src/utils/format'
import { testChain } from '@/testing/market'
import { movingPain, withMove } from '../../../../e2e/support/examples.js'
import { MEASURES } from './measures'
import { painBasis, painMoveSentence, seriesFigures } from './seriesFigures'
import { strikeView } from './strikeView'

const chainOf = (options) => testChain({ expiry: '2026-03-20', ...options })
const movedChain = () => withMove(chainOf(movingPain.after))
const figuresOf = (chain) => seriesFigures(strikeView(chain))

test('totals have three significant digits', () => {
  const totals = [0, 7, 999, 1000, 1249, 34_560, 99_960, 999_499, 999_500, 3_400_000, -1500, null]
  expect(totals.map(formatTotal).join(' ')).toBe('0 7 999 1.00K 1.25K 34.6K 100K 999K 1.00M 3.40M −1.50K —')
  expect([81.24e9, -123.4e9, null].map(MEASURES.gamma.total)).toEqual(['$81.2B', '−$123B', '—'])
})

test('the walls keep calls and puts apart, and the distance is in expected moves too', () => {
  const open = { 'call 110': 3000, 'put 105': 6250 }
  const chain = chainOf({ figures: ({ type, strike }) => ({ openInterest: open[`${type} ${strike}`] ?? 0 }) })
  // The straddle is 3.33, and max pain is 5 away.
  expect(figuresOf(chain)).toMatchObject({
    maxPain: '105',
    distance: '5.0% above spot · 1.5× exp. move',
    basis: 'OI Mar 10 · 9 strikes',
    callWall: '110',
    callWallSize: '3.00K',
    putWall: '105',
    putWallSize: '6.25K',
  })
})

describe('a move of max pain', () => {
  test('is explained by the contracts that did most', () => {
    expect(figuresOf(movedChain())).toMatchObject({
      maxPain: '210',
      move: '▼ −30',
      moveSince: ' since Mar 9',
    })
    expect(painMoveSentence(strikeView(movedChain()))).toBe(
      'Max pain fell from 240 to 210 since Mon, Mar 9, led by 1,015 new calls at 195 and 1,492 new calls at 220.',
    )
  })

  test('is not invented where it stayed put, or has no earlier day', () => {
    const still = { ...movedChain(), previousMaxPain: 210 }
    expect(figuresOf(still).move).toBe('No change')
    expect(painMoveSentence(strikeView(still))).toBe('Max pain has stayed at 210 since Mon, Mar 9.')
    expect(figuresOf(chainOf()).move).toBeUndefined()
    expect(painMoveSentence(strikeView(chainOf()))).toMatch(/^No earlier day/)
  })
})

test('the next max pain follows the day’s volume, and says why when there is none', () => {
  expect(figuresOf(movedChain())).toMatchObject({ maxPain: '210', next: '≈ 220', nextRange: '195–220' })
  expect(figuresOf({ ...movedChain(), volumeDate: '2026-03-09' })).toMatchObject({
    next: '—',
    nextRange: 'After open',
  })
  expect(figuresOf(chainOf({ expiry: '2026-03-10' }))).toMatchObject({ next: '—', nextRange: 'Last day' })
})

test('OI that is all carried is not said to have left max pain where it was', () => {
  const carried = { ...movedChain(), previousMaxPain: 210, carriedShare: 1, carriedFrom: '2026-03-09' }
  expect(figuresOf(carried).move).toBeUndefined()
  expect(painMoveSentence(strikeView(carried))).toBe('No new OI has come since Mon, Mar 9.')
})

test('an adjusted series is not measured against the spot', () => {
  const adjusted = chainOf({ root: 'ACME1', heapedAt: 110 })
  expect(figuresOf(adjusted)).toMatchObject({ maxPain: '110', distance: 'Adjusted: no spot to compare' })
  expect(strikeView(adjusted)).toMatchObject({ spot: null, expectedMove: null })
})

test('one side alone has no max pain, and the reason is given', () => {
  const calls = { ...chainOf(), contracts: chainOf().contracts.filter(({ type }) => type === 'call') }
  expect(figuresOf(calls)).toMatchObject({
    maxPain: '—',
    distance: 'No puts listed',
    putWall: '—',
    callWall: '100',
  })
})

test('carried OI is named above 5%, with its date, and so is an earlier day’s volume', () => {
  const carrying = (carriedShare) => ({
    ...chainOf(),
    carriedShare,
    carriedFrom: '2026-03-06',
    volumeDate: '2026-03-09',
  })
  expect(figuresOf(carrying(0.05)).carried).toBe('')
  expect(figuresOf(carrying(0.38)).carried).toBe('38% carried from Mar 6')
  expect(painBasis(strikeView(carrying(0.38)))).toBe(
    '9 strikes · OI of Mar 10, 2026, 38% carried from Mar 6 · volume of Mar 9, 2026',
  )
})
