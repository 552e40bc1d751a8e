import { expect, test } from 'vitest'
import { describeSeries } from '../../../shared/index.js'
import { feedOf, JULY, JUNE, wholeChain } from '../../testing/realFeed.js'

// Thursday the 19th is a holiday, and June expires on the Friday.
const [TUESDAY, WEDNESDAY, FRIDAY, MONDAY] = ['17', '18', '20', '23'].map((day) => `2025-06-${day}`)
const at = (date, clock) => `${date}T${clock}:00-04:00`
const july = (extra) =>
  wholeChain(({ openInterest }) => ({ expiry: JULY.expiry, openInterest: openInterest + extra }))
const heavyPuts = wholeChain(({ strike, type }) => strike + type === '105put' && { openInterest: 9000 })

const dailyCandle = (date, close) => ({
  symbol: 'ACME',
  time: at(date, '19:00'),
  interval: '1D',
  candles: [{ time: at(date, '00:00'), open: close, high: close, low: close, close, volume: 1 }],
})

test('a past day has its own figures and the series that expired on it, across a holiday', async () => {
  const { feed } = await feedOf(
    [at(MONDAY, '11:00'), july(3), { underlyingPrice: 104 }],
    [at(FRIDAY, '18:00'), [...heavyPuts, ...july(2)], { underlyingPrice: 103 }],
    [at(WEDNESDAY, '15:59'), [...wholeChain(), ...july(1)]],
  )
  expect(await feed.days('ACME')).toEqual([WEDNESDAY, FRIDAY, MONDAY])
  expect([(await feed.listing('ACME')).series, await feed.listing('ACME', TUESDAY)]).toEqual([[JULY], null])
  expect(await feed.listing('ACME', FRIDAY)).toMatchObject({ series: [JUNE, JULY], underlyingPrice: 103 })
  expect(describeSeries(await feed.chain('ACME', JUNE, FRIDAY))).toMatchObject({
    maxPain: 105,
    previousMaxPain: 100,
    previousOiDate: WEDNESDAY,
    putOIChange: 8500,
  })
  expect(await feed.expired('ACME')).toEqual([
    { ...JUNE, lastDate: FRIDAY, maxPain: 105, close: 103, previousClose: 100 },
  ])
})

test('a series without OI of its last day has no max pain to judge, and an implied price is no close', async () => {
  const { feed } = await feedOf(
    [at(WEDNESDAY, '11:00'), wholeChain()],
    [at(FRIDAY, '18:00'), july(0), { underlyingPrice: undefined }],
  )
  expect(await feed.dailyStats('ACME')).toMatchObject([{ priceIsImplied: false }, { priceIsImplied: true }])
  expect(await feed.expired('ACME')).toMatchObject([{ lastDate: WEDNESDAY, maxPain: null, close: null }])
})

test("the last day's close can be judged as soon as its candle comes, and not from a price before the bell", async () => {
  const { feed } = await feedOf([at(FRIDAY, '15:57'), heavyPuts])
  expect(await feed.expired('ACME', { orClosed: true })).toEqual([])
  await feed.push(dailyCandle(FRIDAY, 102))
  expect(await feed.expired('ACME', { orClosed: true })).toMatchObject([{ maxPain: 105, close: 102 }])
  expect([await feed.expired('ACME'), (await feed.listing('ACME')).series]).toEqual([[], [JUNE]])
})

test.each([
  ['15:55', 101],
  ['15:54', null],
])('a price from %s gives the close %s', async (clock, close) => {
  const { feed } = await feedOf(
    [at(FRIDAY, clock), wholeChain(), { underlyingPrice: 101 }],
    [at(MONDAY, '11:00'), july(0)],
  )
  expect(await feed.expired('ACME')).toMatchObject([{ maxPain: 100, close }])
})

test("a candle's close outranks the next day's previous close, which may be adjusted for a dividend", async () => {
  const { feed } = await feedOf(
    [at(FRIDAY, '15:59'), wholeChain(), { underlyingPrice: 102.1 }],
    [at(MONDAY, '11:00'), july(0), { quote: { last: 100, previousClose: 101.5 } }],
  )
  expect(await feed.expired('ACME')).toMatchObject([{ close: 101.5 }])
  await feed.push(dailyCandle(FRIDAY, 102))
  expect(await feed.expired('ACME')).toMatchObject([{ close: 102 }])
})

test("the next morning's download still has the series that expired on its volume's day", async () => {
  const { feed } = await feedOf(
    [at(FRIDAY, '15:59'), [...wholeChain(), ...july(0)]],
    [at(MONDAY, '08:00'), july(1)],
  )
  expect(await feed.listing('ACME')).toMatchObject({
    volumeDate: FRIDAY,
    series: [JULY],
    expiredToday: [JUNE],
  })
})

test('an estimate is scored against the next trading day, and not across a missing one', async () => {
  const busyPuts = wholeChain(({ strike, type }) => strike + type === '105put' && { volume: 34_000 })
  const { feed: nextDay } = await feedOf([at(WEDNESDAY, '15:59'), busyPuts], [at(FRIDAY, '11:00'), heavyPuts])
  expect(await nextDay.dailyStats('ACME', JUNE)).toMatchObject([
    { maxPain: 100, nextMaxPain: { strike: 105 } },
    { maxPain: 105 },
  ])
  expect((await nextDay.estimateRecord('ACME')).count).toBe(1)
  const { feed: afterGap } = await feedOf([at(TUESDAY, '15:59'), busyPuts], [at(FRIDAY, '11:00'), heavyPuts])
  expect((await afterGap.estimateRecord('ACME')).count).toBe(0)
})
