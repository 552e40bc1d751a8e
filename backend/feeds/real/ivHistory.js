// Current IV by the minute. Each snapshot leaves marks: the at-the-money IV of its series nearest 30 days. A point is
// read off the marks of its own volumeDate, so old series stay out, and files of one expiry each add up in any order.
import {
  analyzeChain,
  currentIv,
  currentIvDays,
  DAY,
  groupBy,
  isExpired,
  IV_TYPES,
  MINUTE,
  newYorkDate,
  pricedAtOf,
  seriesKey,
  settlementTime,
} from '../../../shared/index.js'
import { DAYS_WITH_MINUTES } from '../../config/market.js'
import { startOfTradingDays, toIso } from '../../times.js'
import { mapInSlices } from '../../timeSlices.js'
import { later, PREFIXES, under } from './layout.js'

const SIDES = ['call', 'put']
// A snapshot whose strikes all lie further than this to one side of the forward says nothing of the money.
const NEAR_THE_MONEY = 0.01

const minuteOf = (ms) => toIso(ms).slice(0, 16)
const periodOf = (ms) => toIso(ms).slice(0, 15)
const keptFrom = ({ dates }) => startOfTradingDays(dates.at(-1), DAYS_WITH_MINUTES)

/**
 * `[{ series, years, iv }]` for the series that current IV rests on, working outwards from 30 days until each side has
 * a call's IV and a put's. `seriesList` is in order of settlement. `chainOf` may give null, to pass one over.
 */
export async function aroundThirtyDays(seriesList, pricedAt, chainOf) {
  const live = seriesList.filter((series) => !isExpired(series, pricedAt))
  const isFar = (series) => settlementTime(series) - pricedAt >= 30 * DAY
  const points = []
  for (const outwards of [live.filter((series) => !isFar(series)).reverse(), live.filter(isFar)]) {
    for (const series of outwards) {
      const chain = await chainOf(series)
      const money = chain && !chain.isOld && analyzeChain(chain).atTheMoney
      if (!money) continue
      points.push({ series: seriesKey(series), years: money.years, iv: money.iv })
      if (SIDES.every((side) => money.iv[side] !== null)) break
    }
  }
  return points
}

/** A point of the history, or null without any series to read it off. */
export function ivPoint(time, termStructure) {
  if (termStructure.length === 0) return null
  const ivs = IV_TYPES.map((type) => [type, currentIv(termStructure, type)])
  return { time, ...Object.fromEntries(ivs), days: currentIvDays(termStructure) }
}

/** The chain itself, unless it holds only strikes away from the money. */
export function ifNearTheMoney(chain) {
  const { rows, forward } = analyzeChain(chain)
  const isNear =
    rows[0].strike <= forward * (1 + NEAR_THE_MONEY) && rows.at(-1).strike >= forward * (1 - NEAR_THE_MONEY)
  return isNear ? chain : null
}

/** Keeps each side of each series' last IV in the minute of `time`. */
export async function recordIv(draft, head, { time, volumeDate }, termStructure) {
  const ms = Date.parse(time)
  if (ms < keptFrom(head) || termStructure.length === 0) return
  const key = PREFIXES.iv + periodOf(ms)
  const marks = { ...(await draft.get([key]))[0] }
  for (const { series, years, iv } of termStructure) {
    for (const side of SIDES.filter((name) => iv[name] !== null)) {
      const name = `${minuteOf(ms).at(-1)} ${series} ${side}`
      marks[name] = later(marks[name], { time: ms, volumeDate, series, side, years, iv: iv[side] })
    }
  }
  draft.set(key, marks)
}

export const dropOldIv = (draft, head) => draft.remove(under(PREFIXES.iv, { to: periodOf(keptFrom(head)) }))

export async function forgetIv(draft, date) {
  for (const { key, value } of await draft.list(under(PREFIXES.iv))) {
    const kept = Object.entries(value).filter(([, mark]) => mark.volumeDate !== date)
    if (kept.length > 0) draft.set(key, Object.fromEntries(kept))
    else draft.delete(key)
  }
}

function termStructureOf(marks) {
  return [...groupBy(marks, ({ series }) => series).values()].map((sides) => {
    const [call, put] = SIDES.map((name) => sides.find(({ side }) => side === name)?.iv ?? null)
    return { years: sides.reduce(later).years, iv: { call, put, both: ((call ?? put) + (put ?? call)) / 2 } }
  })
}

/** Each minute's last point. */
export async function readIvPoints(records) {
  const periods = await records.list(under(PREFIXES.iv))
  const marks = periods.flatMap(({ value }) => Object.values(value)).sort((a, b) => a.time - b.time)
  let standing = []
  return mapInSlices(groupBy(marks, ({ time }) => Math.floor(time / MINUTE)).values(), (minute) => {
    for (const mark of minute.filter(({ series }) => series)) {
      const stays = ({ volumeDate, series, side }) =>
        volumeDate === mark.volumeDate && (series !== mark.series || side !== mark.side)
      standing = [...standing.filter(stays), mark]
    }
    return minute.at(-1).point ?? ivPoint(toIso(minute.at(-1).time), termStructureOf(standing))
  })
}

/** Replaces the marks with whole points, whose series are no longer known. */
export function restoreIvPoints(draft, points) {
  const marks = points.map((point) => {
    const time = Date.parse(point.time)
    return { time, volumeDate: newYorkDate(pricedAtOf(time)), point: { ...point, days: null } }
  })
  draft.remove(under(PREFIXES.iv))
  for (const [period, own] of groupBy(marks, ({ time }) => periodOf(time)))
    draft.set(PREFIXES.iv + period, { ...own })
}
