import { expect, test } from 'vitest'
import { baselinesOf, contract, feedOf, JULY, JUNE, wholeChain } from '../../testing/realFeed.js'

const [FRIDAY, MONDAY, TUESDAY] = ['06', '09', '10'].map((day) => `2025-06-${day}`)
const at = (date, clock) => new Date(`${date}T${clock}-04:00`).toISOString()
const grown = ({ openInterest }) => ({ openInterest: openInterest + 50 })

const before = [at(MONDAY, '15:59'), [...wholeChain(), contract({ expiry: JULY.expiry })]]
const halved = wholeChain(({ strike, openInterest }) => ({
  strike: strike / 2,
  openInterest: openInterest * 2,
}))
const afterSplit = [at(TUESDAY, '14:00'), halved, { underlyingPrice: 50 }]

test.each([
  ['alone', []],
  ['after a morning download with the old strikes', [[at(TUESDAY, '07:00'), wholeChain(grown)]]],
])('a split ends the carrying and every comparison, %s', async (_, between) => {
  const { feed, june, row } = await feedOf(afterSplit, before, ...between)
  expect(await row()).toMatchObject({ maxPain: 50, totalCallOI: 4800, callOIChange: null, strikeCount: 5 })
  expect(await june()).toMatchObject({ previousClose: null, previousMaxPain: null, previousOiDate: null })
  expect(await feed.quotes(['ACME'])).toMatchObject([{ last: 50, change: null }])
  expect((await feed.listing('ACME')).series).toEqual([JUNE])
  expect((await feed.ivHistory('ACME')).previousClose).toBeNull()
  expect((await feed.estimateRecord('ACME')).count).toBe(0)
  expect([...(await baselinesOf(feed, 'ACME', JUNE)).values()]).toEqual(
    Array(10).fill({ days: 0, totalVolume: 0, previousOpenInterest: null }),
  )
  expect(await row(MONDAY)).toMatchObject({ maxPain: 100, strikeCount: 5 })
})

test('a close that the source adjusted for the split is used', async () => {
  const { feed } = await feedOf(before, afterSplit, [
    at(TUESDAY, '14:01'),
    [],
    { quote: { last: 51, previousClose: 50 } },
  ])
  expect(await feed.quotes(['ACME'])).toMatchObject([{ change: 1 }])
})

test('the day before a split keeps its previous close, which breaks its tie', async () => {
  const tied = [contract({ strike: 95, bid: 0 }), contract({ strike: 100, type: 'put', bid: 0 })]
  const { feed, row } = await feedOf(
    [at(MONDAY, '14:00'), tied, { underlyingPrice: undefined }],
    [at(TUESDAY, '14:00'), halved, { underlyingPrice: 50 }],
    [at(FRIDAY, '15:59'), tied],
  )
  expect((await feed.dailyStats('ACME', JUNE))[1]).toMatchObject({ date: MONDAY, maxPain: 100 })
  expect([(await row(MONDAY)).maxPain, (await row()).strikeCount]).toEqual([100, 5])
})

test('a crash that leaves the strikes is no split', async () => {
  const { feed, row } = await feedOf(before, [
    at(TUESDAY, '14:00'),
    wholeChain(grown),
    { underlyingPrice: 50 },
  ])
  expect([(await feed.quotes(['ACME']))[0].changePct, (await row()).callOIChange]).toEqual([-50, 250])
})

test('a special dividend replaces the strikes of a series, and one new strike does not', async () => {
  const shifted = await feedOf(before, [
    at(TUESDAY, '14:00'),
    wholeChain(({ strike }) => ({ strike: strike - 2 })),
  ])
  expect(await shifted.row()).toMatchObject({
    maxPain: 98,
    totalCallOI: 2400,
    callOIChange: null,
    previousMaxPain: null,
  })
  const listed = await feedOf(before, [at(TUESDAY, '14:00'), [contract({ strike: 102.5 })]])
  expect(await listed.row()).toMatchObject({ maxPain: 100, totalCallOI: 2450, callOIChange: 50 })
})
