// Writing the minutes. A snapshot only adds a small record for each series; sealing and deleting follow in short steps.
import { randomUUID } from 'node:crypto'
import { groupBy, newYorkDate } from '../../../../shared/index.js'
import { DAYS_WITH_MINUTES } from '../../../config/market.js'
import { startOfTradingDays } from '../../../times.js'
import { aligned, unionOfIds } from '../../../snapshots/columns.js'
import { transact } from '../draft.js'
import { quotesLookBlank } from '../givenFigures.js'
import { under } from '../layout.js'
import { gatherPoints, minuteOf, pointOfPush, toBlock } from './blocks.js'
import {
  BLOCK_MINUTES,
  blockKey,
  blockStart,
  MINUTES_HEAD,
  NO_MINUTES,
  parsePushKey,
  prefixOf,
  pushKey,
  rangeKey,
  spanKey,
} from './layout.js'
import { withRange } from './ranges.js'

const FIGURES = ['bid', 'ask', 'last', 'volume']
// These keep one step's commit to a few milliseconds.
const BLOCKS_A_STEP = 6
const DELETES_A_STEP = 50

const headOf = async (draft) => (await draft.get([MINUTES_HEAD]))[0] ?? NO_MINUTES

function setDays(draft, head, days) {
  const dropped = [...head.dropped, ...Object.keys(head.days)].filter((date) => !days[date])
  draft.set(MINUTES_HEAD, { ...head, days, dropped })
}

/** Moves the head on for observations that each have a `date` and a `time`, and gives those that are kept. */
export async function admit(draft, observations) {
  const head = await headOf(draft)
  const firstTimes = { ...head.days }
  for (const { date, time } of observations) firstTimes[date] = Math.min(firstTimes[date] ?? time, time)
  const dates = Object.keys(firstTimes).sort()
  const firstDate = newYorkDate(startOfTradingDays(dates.at(-1), DAYS_WITH_MINUTES))
  const days = Object.fromEntries(
    dates.filter((date) => date >= firstDate).map((date) => [date, firstTimes[date]]),
  )

  // What is left of a forgotten day must not come back with it.
  for (const date of head.dropped) if (days[date]) draft.remove(under(prefixOf.day(date)))
  const newestTime = observations.reduce((newest, { time }) => Math.max(newest, time), head.newestTime)
  setDays(draft, { ...head, newestTime }, days)
  return observations.filter(({ date }) => days[date])
}

/** Writes the lane's block around `time` from a Map of each contract's points. */
export async function setBlock(draft, lane, time, pointsById) {
  const start = blockStart(lane, time)
  const { block, range } = toBlock(pointsById, start)
  const [ranges, span] = withRange(await draft.get([rangeKey(lane), spanKey(lane)]), start, range)
  draft.set(blockKey(lane, time), block)
  draft.set(rangeKey(lane), ranges)
  draft.set(spanKey(lane), span)
}

const pushesOf = (snapshot) =>
  snapshot.chains.flatMap((chain) => {
    const { ids, bid, ask, last, volume } = chain.columns
    const [date, time] = [snapshot.volumeDate, Date.parse(snapshot.time)]
    const push = { time, ids, bid, ask, last, volume }
    if (quotesLookBlank(snapshot, chain) || !ids.some((_, row) => pointOfPush(push, row))) return []
    return { date, time, lane: { date, root: chain.root, expiry: chain.expiry }, push }
  })

// Two parts of one snapshot, such as its calls and its puts, share a time. Only a contract in both is corrected.
function corrected(earlier, push) {
  const ids = unionOfIds(earlier.ids, push.ids)
  const [before, now] = [earlier, push].map((one) => ({
    time: push.time,
    ids,
    ...Object.fromEntries(FIGURES.map((name) => [name, aligned(one[name], one.ids, ids)])),
  }))
  const merged = (name) => now[name].map((value, row) => (pointOfPush(now, row) ? value : before[name][row]))
  return { ...now, ...Object.fromEntries(FIGURES.map((name) => [name, merged(name)])) }
}

// Only what is stored can tell whether a push is new, a correction or a repeat.
async function addInAnyOrder(draft, lane, push) {
  const key = pushKey(lane, push.time)
  const [block, earlier] = await draft.get([blockKey(lane, push.time), key])
  if (earlier) draft.set(key, corrected(earlier, push))
  else if (block?.newestTime >= push.time) await setBlock(draft, lane, push.time, gatherPoints(block, [push]))
  else draft.set(key, push)
}

/** Adds one symbol's snapshots to its draft, after every other edit. Gives a time to call `tidyMinutes` with, once a minute, or null. */
export async function recordMinutes(draft, snapshots) {
  const given = snapshots.flatMap(pushesOf)
  if (given.length === 0) return null
  const { newestTime } = await headOf(draft)
  const kept = await admit(draft, given)
  const late = kept.filter(({ time }) => time <= newestTime)
  await draft.get(late.flatMap(({ lane, time }) => [blockKey(lane, time), pushKey(lane, time)]))

  for (const { lane, time, push } of kept) {
    if (time > newestTime && snapshots.length === 1) draft.add(pushKey(lane, time), push)
    else await addInAnyOrder(draft, lane, push)
  }
  if (given.some(({ time }) => time <= newestTime) && (await draft.finish()).length > 0)
    draft.set(MINUTES_HEAD, { ...(await headOf(draft)), backfillMark: randomUUID() })
  return kept.findLast(({ time }) => minuteOf(time) !== minuteOf(newestTime))?.time ?? null
}

/** Takes out the minutes of one date, or all. `tidyMinutes` then frees their space. */
export async function forgetMinutes(draft, date) {
  const [head] = await draft.get([MINUTES_HEAD])
  if (!head) return
  const others = Object.entries(head.days).filter(([other]) => date && other !== date)
  setDays(draft, { ...head, backfillMark: randomUUID() }, Object.fromEntries(others))
}

async function deleteSomeDropped(draft, head) {
  const [date, ...others] = head.dropped
  const keys = await draft.keys(under(prefixOf.day(date)))
  draft.remove({ from: prefixOf.day(date), to: keys[DELETES_A_STEP] ?? under(prefixOf.day(date)).to })
  if (keys.length <= DELETES_A_STEP) draft.set(MINUTES_HEAD, { ...head, dropped: others })
}

// A half hour is sealed when the pushes have moved on from it, and sooner if it has more than one a minute.
// A push that is alone in its half hour is already as small as it can be.
async function sealSomeBlocks(draft, head, pushedTime) {
  const keys = await Promise.all(
    Object.keys(head.days).map((date) => draft.keys(under(prefixOf.dayPushes(date)))),
  )
  const due = [...groupBy(keys.flat().map(parsePushKey), ({ lane, time }) => blockKey(lane, time))].filter(
    ([key, pushes]) => pushes.length > (key === blockKey(pushes[0].lane, pushedTime) ? BLOCK_MINUTES : 1),
  )
  const step = due.slice(0, BLOCKS_A_STEP)
  // One trip to the store for the whole step.
  await draft.get(
    step.flatMap(([key, pushes]) => [
      key,
      rangeKey(pushes[0].lane),
      spanKey(pushes[0].lane),
      ...pushes.map((push) => push.key),
    ]),
  )
  for (const [key, pushes] of step) {
    const pushKeys = pushes.map((push) => push.key)
    const [block, ...records] = await draft.get([key, ...pushKeys])
    await setBlock(draft, pushes[0].lane, pushes[0].time, gatherPoints(block, records))
    pushKeys.forEach(draft.delete)
  }
  return due.length > BLOCKS_A_STEP
}

/** One short step of deleting and sealing, which changes nothing that a reader sees. Says whether more is due. */
export async function tidyMinutes(market, { symbol, pushedTime = 0 }) {
  let hasMore
  await transact(market, [symbol], async (drafts) => {
    const draft = drafts.get(symbol)
    const head = await headOf(draft)
    if (head.dropped.length > 0) await deleteSomeDropped(draft, head)
    hasMore = head.dropped.length > 0 || (await sealSomeBlocks(draft, head, pushedTime))
  })
  return hasMore
}
