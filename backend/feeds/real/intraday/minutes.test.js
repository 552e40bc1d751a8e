import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { firstCrossing, marketOpen, MINUTE } from '../../../../shared/index.js'
import { contract, JUNE, openTestFeed, snapshot } from '../../../testing/realFeed.js'
import { describeEachStore, openTestStore } from '../../../testing/stores.js'
import { toIso } from '../../../times.js'
import { under } from '../layout.js'
import { blockStart } from './layout.js'

const CALL = 'ACME250620C00100000'
const WEEK = ['2025-06-02', '2025-06-03', '2025-06-04', '2025-06-05', '2025-06-06', '2025-06-09']

// Minutes count from the start of one of the series' half hours.
const at = (minute, date = WEEK[0]) => blockStart(JUNE, marketOpen(date) + 30 * MINUTE) + minute * MINUTE
const range = (from, to, step = 1) => Array.from({ length: (to - from) / step }, (_, n) => from + n * step)
const priced = (price, fields) => contract({ bid: price, ask: price, ...fields })

async function openMinutes(store) {
  const feed = await openTestFeed(store)
  const reads = ['get', 'list'].map((call) => vi.spyOn(store.market, call))
  const keysOf = (kind, date = '') =>
    store.market
      .keys('ACME', under(`minutes/${date}`))
      .then((keys) => keys.filter((key) => key.includes(kind)))

  // Closing a feed waits for its sealing and pruning, and it takes pushes afterwards too.
  async function push(time, ...contracts) {
    const { changed } = await feed.push(snapshot(toIso(time), contracts))
    await feed.close()
    return changed
  }

  /** What a read gives, and the keys of the blocks that it fetched. */
  async function traced(read) {
    for (const spy of reads) spy.mockClear()
    const result = await read()
    const listed = await Promise.all(reads[1].mock.results.map(({ value }) => value))
    const keys = [...reads[0].mock.calls.flatMap(([, own]) => own), ...listed.flat().map(({ key }) => key)]
    return { result, blocks: keys.filter((key) => key.includes('/block/')) }
  }

  const bids = async (...args) => (await feed.contractHistory(CALL, ...args)).map(({ bid }) => bid)
  return { feed, push, keysOf, traced, bids }
}

describeEachStore('minutes', (openStore) => {
  test('a half hour is sealed when the pushes move on, and every digit reads as before', async () => {
    const { feed, push, keysOf } = await openMinutes(await openStore())
    // More contracts than one strip holds, with a listing on the way, gaps, and times off the minute.
    const figuresOf = (strike, minute) => ({
      bid: (strike + minute) % 7 === 0 ? null : (strike * 5 + minute) / 100,
      ask: strike === 101 ? Math.PI + minute : (strike * 5 + minute + 3) / 100,
      last: minute < 10 ? null : 1.0125,
      volume: Math.floor(minute / 10),
    })
    const timeOf = (minute) => at(minute) + minute * 137
    const isListed = (strike, minute) => (strike !== 100 || minute >= 12) && (strike !== 169 || minute !== 21)
    const minutes = range(0, 33, 3)
    for (const minute of minutes) {
      expect(await keysOf('/block/')).toEqual([])
      const strikes = range(100, 170).filter((strike) => isListed(strike, minute))
      await push(
        timeOf(minute),
        ...strikes.map((strike) => contract({ strike, ...figuresOf(strike, minute) })),
      )
    }

    expect([await keysOf('/block/'), await keysOf('/push/')].map(({ length }) => length)).toEqual([1, 1])
    for (const strike of [100, 101, 163, 164, 169]) {
      expect(await feed.contractHistory(`ACME250620C00${strike}000`)).toEqual(
        minutes
          .filter((minute) => isListed(strike, minute))
          .map((minute) => ({ time: toIso(timeOf(minute)), ...figuresOf(strike, minute) })),
      )
    }
  })

  test('a late minute takes its place, a correction replaces, and a repeat changes nothing', async () => {
    const { feed, push, bids } = await openMinutes(await openStore())
    for (const minute of [0, 10, 20, 30, 40]) await push(at(minute), priced(2))
    expect(await feed.backfillMark('ACME')).toBeNull()

    // Into the sealed half hour, after its last point, and into the open one.
    const marks = new Set()
    for (const [minute, price] of [
      [5, 3],
      [10, 4],
      [25, 5],
      [35, 6],
      [30, 7],
    ]) {
      expect(await push(at(minute), priced(price))).toBe(true)
      marks.add(await feed.backfillMark('ACME'))
      expect(await push(at(minute), priced(price))).toBe(false)
      marks.add(await feed.backfillMark('ACME'))
    }
    expect(marks.size).toBe(5)
    expect(await bids()).toEqual([2, 3, 4, 2, 5, 7, 6, 2])
    expect(await bids(at(-1), { above: 4 })).toContain(4)
  })

  test('calls and puts that are pushed apart under one time both keep their minute', async () => {
    const { feed, push, bids } = await openMinutes(await openStore())
    for (const minute of [0, 1, 30]) {
      await push(at(minute), priced(2 + minute))
      await push(at(minute), priced(9, { type: 'put' }))
    }
    expect(await bids()).toEqual([2, 3, 32])
    expect(await feed.contractHistory('ACME250620P00100000')).toHaveLength(3)
  })

  test("pushes within a minute leave its last, and its high and low for alerts, and don't pile up", async () => {
    const { push, keysOf, bids } = await openMinutes(await openStore())
    for (const minute of range(0, 7))
      for (const [step, price] of [5, 9, 6, 1, 4].entries())
        await push(at(minute) + step * 5000, priced(price))
    expect((await keysOf('/push/')).length).toBeLessThan(10)
    expect(await bids()).toEqual(Array(7).fill(4))
    expect((await bids(at(0))).slice(0, 6)).toEqual([9, 1, 4, 9, 1, 4])
  })

  test('a read fetches only the blocks that can hold its answer', async () => {
    const { push, traced, bids } = await openMinutes(await openStore())
    const spikes = { [at(40)]: 2.5, [at(70)]: 2.6, [at(10, WEEK[1])]: 0.4 }
    for (const date of WEEK.slice(0, 2))
      for (const minute of range(0, 100, 10))
        await push(at(minute, date), priced(spikes[at(minute, date)] ?? 1))
    const read = async (...args) => {
      const { result, blocks } = await traced(() => bids(...args))
      return { bids: [...new Set(result)], blocks: blocks.length }
    }

    expect(await read()).toEqual({ bids: [1, 2.5, 2.6, 0.4], blocks: 6 })
    expect(await read(0, { days: 1 })).toEqual({ bids: [1, 0.4], blocks: 3 })
    expect(await read(at(65, WEEK[1]))).toEqual({ bids: [1], blocks: 1 })
    expect(await read(at(0), { above: 2.61 })).toEqual({ bids: [1], blocks: 0 })
    expect(await read(at(0), { above: 2.5 })).toEqual({ bids: [1, 2.5], blocks: 1 })
    expect(await read(at(0), { above: 2.6 })).toEqual({ bids: [1, 2.6], blocks: 1 })
    expect(await read(at(0), { below: 0.4 })).toEqual({ bids: [1, 0.4], blocks: 1 })
    expect(await read(at(0), { below: 0.39 })).toEqual({ bids: [1], blocks: 0 })
  })

  test('the sixth trading day deletes the first, in steps, and leaves its close', async () => {
    const { push, keysOf, bids } = await openMinutes(await openStore())
    const expiries = range(0, 60).map((day) => toIso(Date.parse('2025-07-01') + day * 864e5).slice(0, 10))
    await push(at(0), ...expiries.map((expiry) => contract({ expiry })), priced(1))
    await push(at(1), priced(2))
    for (const date of WEEK.slice(1, 5)) await push(at(0, date), priced(3))
    expect((await keysOf('', WEEK[0])).length).toBeGreaterThan(60)
    expect(await bids()).toEqual([1, 2, 3, 3, 3, 3])

    await push(at(0, WEEK[5]), priced(4))
    expect(await keysOf('', WEEK[0])).toEqual([])
    expect(await bids()).toEqual([2, 3, 3, 3, 3, 4])
    await push(at(-1), priced(9))
    expect(await keysOf('', WEEK[0])).toEqual([])
  })
})

test('in any order of arrival, an alert finds the crossing that reading every point would', async () => {
  const quote = fc.record({
    slot: fc.nat(200),
    bid: fc.constantFrom(null, 0, 1, 2, 3),
    ask: fc.constantFrom(null, 0.5, 3, 4),
    last: fc.constantFrom(null, 0.2, 5),
    volume: fc.nat(1),
  })
  const quotes = fc.array(quote, { minLength: 15, maxLength: 25 })
  const property = fc.asyncProperty(quotes, async (given) => {
    const { feed, push } = await openMinutes(await openTestStore())
    const points = new Map()
    for (const { slot, ...figures } of given) {
      const time = at((slot % 100) * 1.5, WEEK[Math.floor(slot / 100)])
      await push(time, contract(figures))
      points.set(time, { time: toIso(time), ...figures })
    }
    const inOrder = [...points.keys()].sort((a, b) => a - b).map((time) => points.get(time))
    for (const since of [at(-1), at(50), at(20, WEEK[1])])
      for (const condition of ['above', 'below'])
        for (const price of [0.2, 0.5, 2, 3, 5]) {
          const alert = { condition, price, createdAt: toIso(since) }
          const read = await feed.contractHistory(CALL, since, { [condition]: price })
          expect(firstCrossing(alert, read)).toEqual(firstCrossing(alert, inOrder))
          expect(read.at(-1)).toEqual(inOrder.findLast(({ time }) => Date.parse(time) >= since))
        }
  })
  await fc.assert(property, { seed: 12, numRuns: 12, endOnFailure: true })
})
