import fc from 'fast-check'
import { expect, test } from 'vitest'
import { oiDateOf, optionPrice, yearsToExpiry } from '../../../shared/index.js'
import { openStore } from '../../db/index.js'
import { readPush } from '../../readers/index.js'
import { everythingAbout, JULY, JUNE, snapshot, wholeChain } from '../../testing/realFeed.js'
import { decoding } from './codec.js'
import { transact } from './draft.js'
import { forget } from './forget.js'
import { mergeContent, scopesOf } from './ingest.js'
import { createReader } from './reader.js'

const RUNS = { seed: 11, numRuns: Number(process.env.FUZZ_RUNS ?? 40) }
const WEEKLY = { root: 'ACME', expiry: '2025-06-10' }
const REGULAR_HOURS = [
  '05-19 11:00',
  '06-06 11:00',
  '06-06 15:58',
  '06-09 10:00',
  '06-09 10:00:20',
  '06-09 13:00',
  '06-10 11:00',
  '06-10 15:59',
  '06-11 12:00',
]
const OTHER_HOURS = ['06-08 12:00', '06-09 08:00', '06-09 22:30', '06-10 02:00', '06-10 07:00', '06-11 09:00']
const toTime = (text) => new Date(`2025-${text.replace(' ', 'T')}-04:00`).toISOString()

const PARTS = {
  whole: () => true,
  calls: ({ type }) => type === 'call',
  puts: ({ type }) => type === 'put',
  middle: ({ strike }) => Math.abs(strike - 100) <= 5,
  wing: ({ strike }) => strike > 100,
}
const BLANKS = [
  { openInterest: 0 },
  { volume: 0 },
  { bid: 0, ask: 0 },
  { openInterest: 0, volume: 0, bid: 0, ask: 0 },
]
const seldom = (...values) => fc.constantFrom(...Array(values.length * 2).fill(undefined), ...values)

const plans = (times) =>
  fc.uniqueArray(
    fc.record({
      time: fc.constantFrom(...times).map(toTime),
      seriesList: fc.subarray([WEEKLY, JUNE, JULY], { minLength: 1 }),
      part: fc.constantFrom('whole', 'whole', ...Object.keys(PARTS)),
      // Few values, so that days often repeat each other's OI, and max pain often ties.
      interest: fc.constantFrom(0, 0, 500, 1000),
      volume: fc.integer({ min: 1, max: 900 }),
      iv: fc.constantFrom(0.2, 0.3, 0.4),
      price: fc.constantFrom(undefined, 96, 100, 104),
      blank: seldom(...BLANKS, { bid: null, ask: null, last: null }),
      root: seldom('ACME1'),
      isHalved: fc.nat(9).map((number) => number === 5),
    }),
    { minLength: 2, maxLength: 10, selector: ({ time }) => time },
  )

function bodyOf({ time, seriesList, part, interest, volume, iv, price, blank, root, isHalved }) {
  const scale = isHalved ? 0.5 : 1
  const contractsOf = (series) =>
    wholeChain()
      .filter(PARTS[part])
      .map(({ strike, type, openInterest, ...usual }) => {
        const years = Math.max(0.001, yearsToExpiry(series, Date.parse(time)))
        const bid = Number(
          (scale * optionPrice({ type, forward: 100, strike, years, rate: 0, iv })).toFixed(2),
        )
        const figures = {
          bid,
          ask: bid + 0.05,
          volume,
          openInterest: openInterest + (strike + type === '90call' ? interest : 0),
        }
        return { ...usual, root, expiry: series.expiry, strike: strike * scale, type, ...figures, ...blank }
      })
  return snapshot(time, seriesList.flatMap(contractsOf), { underlyingPrice: price && price * scale })
}

// On this thread, since the writer's would only add waiting.
async function outcomeOf(list, finish = () => {}) {
  const { market, close } = await openStore({ memory: true })
  const push = (plan) => {
    const content = readPush(bodyOf(plan), { rate: 0, now: Date.now() })
    return transact(market, scopesOf(content), (drafts) => mergeContent(drafts, content))
  }
  // One reader throughout, so that whatever it remembers must be right too.
  const reader = createReader(decoding(market))
  for (const [index, plan] of list.entries()) {
    const isChanged = await push(plan)
    if (list.indexOf(plan) < index) expect(isChanged).toBe(false)
    if (index === list.length - 2) await everythingAbout(reader)
  }
  await finish(market)
  return everythingAbout(reader).finally(close)
}

const inTimeOrder = (list) => list.toSorted((a, b) => a.time.localeCompare(b.time))

test('whole, partial, blanked and repeated snapshots give the same chains and history in any order', async () => {
  const withRepeats = (list) => [...list, ...list.slice(0, 3)]
  const shuffled = plans([...REGULAR_HOURS, ...OTHER_HOURS])
    .map(withRepeats)
    .chain((list) => fc.shuffledSubarray(list, { minLength: list.length }))
  const isSameInOrder = async (list) => {
    expect(await outcomeOf(list)).toEqual(await outcomeOf(inTimeOrder([...new Set(list)])))
  }
  await fc.assert(fc.asyncProperty(shuffled, isSameInOrder), RUNS)
}, 600_000)

test('a forgotten day leaves what there would be had it never come', async () => {
  const dateOf = ({ time }) => oiDateOf(Date.parse(time))
  const isAsIfNeverSent = async (list) => {
    const others = list.filter((plan) => dateOf(plan) !== dateOf(list[0]))
    expect(await outcomeOf(list, (market) => forget(market, 'ACME', dateOf(list[0])))).toEqual(
      await outcomeOf(others),
    )
  }
  await fc.assert(fc.asyncProperty(plans(REGULAR_HOURS), isAsIfNeverSent), RUNS)
}, 600_000)
