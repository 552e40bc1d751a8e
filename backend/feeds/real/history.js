// The feed's past: daily figures, expired series, IV and what scans compare against.
import {
  compareSeries,
  isAdjustedRoot,
  isRootOf,
  lowerBound,
  newYorkDate,
  NO_ESTIMATES,
  parseContractSymbol,
  previousTradingDay,
  pricedAtOf,
  seriesKey,
  underlyingOfRoot,
} from '../../../shared/index.js'
import { createCache } from '../../cache.js'
import { mapInSlices } from '../../timeSlices.js'
import { idOf, orNull } from '../../snapshots/columns.js'
import { statOf, tieBreakerOf } from './dailyStats.js'
import { settle, timeAt } from './figures.js'
import { aroundThirtyDays, ivPoint, readIvPoints } from './ivHistory.js'
import { keyOf, lastAdjustment, OUTCOMES, PREFIXES, under } from './layout.js'
import { isPriceJump } from './openInterest.js'
import { closeBefore, closeOf, pricesSince } from './prices.js'

const ROWS_IN_MEMORY = 200_000
const RECORDS_PER_READ = 16
const LONGEST_GAP_IN_DAYS = 4

/** Maps each `(value, key)` in a range, a few at a time, so that a year of them keeps no request waiting. */
async function mapRecords(records, range, task) {
  const keys = await records.keys(range)
  const batches = Array.from({ length: Math.ceil(keys.length / RECORDS_PER_READ) }, (_, index) =>
    keys.slice(index * RECORDS_PER_READ, (index + 1) * RECORDS_PER_READ),
  )
  const results = await mapInSlices(batches, async (batch) =>
    (await records.get(batch)).flatMap((value, index) => (value && task(value, batch[index])) ?? []),
  )
  return results.flat()
}

/** Maps `(record, row, date)` over those of a series' dated records that have the contract. */
const mapContractRows = (records, range, contract, task) =>
  mapRecords(records, range, (record, key) => {
    const row = lowerBound(record.ids, idOf(contract))
    return record.ids[row] === idOf(contract) ? task(record, row, key.slice(-10)) : null
  })

// IV can differ far more between two terms than between two days.
const isSameTerm = (a, b) =>
  Math.abs(a.days - b.days) <= Math.max(LONGEST_GAP_IN_DAYS, Math.min(a.days, b.days))

export function createHistoryReader({ openSymbol, chainOf, optionSymbols }) {
  const recall = createCache(ROWS_IN_MEMORY, (rows) => rows.length)

  async function withNewestFigures({ head, records, day: openDay }, stat) {
    const { day } = await openDay(null)
    const entry = day.series[seriesKey(stat)]
    const [interest, given] = await records.get([keyOf.oi(stat, stat.date), keyOf.given(stat, stat.date)])
    if (!entry || !interest) return stat
    const { row } = statOf(entry, interest, given, await tieBreakerOf(records, head, day))
    const { underlyingPrice, priceIsImplied, nextMaxPain } = row
    return { ...stat, underlyingPrice, priceIsImplied, nextMaxPain }
  }

  async function dailyStats(symbol, series) {
    const opened = await openSymbol(symbol)
    const range = under(series ? keyOf.stats(series) : PREFIXES.stats)
    const bySeries = await mapRecords(opened.records, range, (rows, key) => {
      const [root, expiry] = key.slice(PREFIXES.stats.length).split(' ')
      return { root, expiry, rows }
    })
    const byDate = new Map(opened.head.dates.map((date) => [date, []]))
    await mapInSlices(bySeries.sort(compareSeries), async ({ root, expiry, rows }) => {
      for (const { adjustedOn, ...row } of rows) {
        const stat = { underlying: symbol, root, expiry, ...row }
        byDate
          .get(row.date)
          ?.push(row.date === opened.head.dates.at(-1) ? await withNewestFigures(opened, stat) : stat)
      }
    })
    return [...byDate.values()].flat()
  }

  const outcomesOf = ({ symbol, head, records }) =>
    recall(`${symbol} outcomes`, head.pastRevision, async () => {
      const outcomes = Object.values((await records.get([OUTCOMES]))[0] ?? {}).sort(compareSeries)
      const prices = outcomes.length > 0 ? await pricesSince(records, outcomes[0].dayBefore) : {}
      return outcomes.map((outcome) => {
        const { root, expiry, lastDate, maxPain, price, settledAt, estimates } = outcome
        // Candles downloaded after a split are adjusted for it, and the strikes of that day were not.
        const inThatDaysTerms = (close) => (isPriceJump(price, close) ? null : close)
        const { value, isFinal } = closeOf(prices, expiry, outcome.dayAfter)
        const close = inThatDaysTerms(value)
        const previousClose = inThatDaysTerms(closeBefore(prices, head, expiry, close, outcome.dayBefore))
        const row = { root, expiry, lastDate, maxPain, close, previousClose }
        return { row, settledAt, hasClosed: isFinal, estimates }
      })
    })

  /** With `orClosed`, also those that the newest chain shows as live, but whose last day's close has since come. */
  async function expired(symbol, { orClosed = false } = {}) {
    const opened = await openSymbol(symbol)
    const pricedAt = Date.parse((await opened.day(null))?.listing.pricedAt)
    return (await outcomesOf(opened))
      .filter(({ settledAt, hasClosed }) => settledAt <= pricedAt || (orClosed && hasClosed))
      .map(({ row }) => row)
  }

  async function estimateRecord(symbol) {
    const outcomes = await outcomesOf(await openSymbol(symbol))
    const sumOf = (field) => outcomes.reduce((sum, { estimates }) => sum + estimates[field], 0)
    return Object.fromEntries(Object.keys(NO_ESTIMATES).map((field) => [field, sumOf(field)]))
  }

  // A root may not spell its symbol in full, and GOOG1 could be GOOG's or GOOGL's: it is that of the one which has it.
  async function ownerOf({ root }) {
    const symbols = await optionSymbols()
    const usual = underlyingOfRoot(root)
    if (!isAdjustedRoot(root) && symbols.includes(usual)) return usual
    for (const symbol of symbols.filter((other) => other !== usual && isRootOf(root, other))) {
      const { records } = await openSymbol(symbol)
      if ((await records.keys(under(`${PREFIXES.given}${root} `))).length > 0) return symbol
    }
    return usual
  }

  async function contractDays(contractSymbol) {
    const contract = parseContractSymbol(contractSymbol)
    const symbol = contract && (await ownerOf(contract))
    if (!symbol) return []
    const { records, head } = await openSymbol(symbol)
    const interests = await mapContractRows(
      records,
      under(keyOf.oi(contract)),
      contract,
      (record, row, date) => {
        const isCarried = record.dates[record.ages[row]] !== date
        return { date, value: isCarried ? null : record.values[row], adjustedOn: record.adjustedOn }
      },
    )
    const interestOn = new Map(interests.map(({ date, value }) => [date, value]))
    const days = await mapContractRows(
      records,
      under(keyOf.given(contract)),
      contract,
      (given, row, date) => {
        const volume = orNull(settle(given.volume).values?.[row] ?? null)
        return { date, openInterest: interestOn.get(date) ?? null, volume }
      },
    )
    // Before a split, the same name meant another contract.
    const from = lastAdjustment(head, interests.at(-1)?.adjustedOn, interests.at(-1)?.date)
    return days.filter(({ date, openInterest, volume }) => date >= from && (openInterest ?? volume) !== null)
  }

  /** A contract as it last stood on each day: `[{ time, bid, ask, last, volume }]`, with `time` in ms. */
  async function contractCloses(symbol, contract, sinceMs = 0, beforeDate) {
    const { records } = await openSymbol(symbol)
    const from = sinceMs > 0 ? newYorkDate(pricedAtOf(sinceMs)) : ''
    const range = under(keyOf.given(contract), { from, to: beforeDate })
    return mapContractRows(records, range, contract, (given, row) => {
      const point = { time: 0 }
      for (const name of ['bid', 'ask', 'last', 'volume']) {
        const figure = settle(given[name])
        point[name] = figure.values?.[row] >= 0 ? figure.values[row] : null
        if (point[name] !== null) point.time = Math.max(point.time, timeAt(figure, row))
      }
      return point.time > 0 && point.time >= sinceMs ? point : null
    })
  }

  /** A contract's points from the last split among them on. Before it, the same name meant another contract. */
  async function sinceLastSplit(contractSymbol, points) {
    if (points.length === 0) return points
    const { head } = await openSymbol(await ownerOf(parseContractSymbol(contractSymbol)))
    const from = lastAdjustment(head, null, newYorkDate(Date.parse(points.at(-1).time)))
    return from ? points.filter(({ time }) => newYorkDate(Date.parse(time)) >= from) : points
  }

  async function ivOn(opened, date, isWanted = () => true) {
    const { day, listing } = (await opened.day(date)) ?? {}
    if (!day) return null
    const seriesList = Object.values(day.series).filter(isWanted).sort(compareSeries)
    const chainOn = (series) => chainOf(opened, series, date)
    return ivPoint(listing.time, await aroundThirtyDays(seriesList, Date.parse(listing.pricedAt), chainOn))
  }

  // Where today's series do not span 30 days, they are compared with themselves.
  async function ivAtPreviousClose(opened, newest) {
    const { day, listing } = await opened.day(null)
    if (opened.head.splits.includes(listing.volumeDate)) return null
    const date = previousTradingDay(listing.volumeDate)
    const isPricedToday = (series) => day.series[seriesKey(series)]?.volumeDate === listing.volumeDate
    const ofSameSeries = newest && newest.days !== 30 && (await ivOn(opened, date, isPricedToday))
    const close = ofSameSeries || (await ivOn(opened, date))
    return close && (!newest || isSameTerm(newest, close)) ? close : null
  }

  // The newest point and the previous close are read off whole chains, so they agree with the figures on screen.
  async function ivHistory(symbol, sinceMs = 0) {
    const opened = await openSymbol(symbol)
    const listing = (await opened.day(null))?.listing
    if (!listing) return { points: [], previousClose: null }
    const newest = await ivOn(opened, null)
    const isEarlier = ({ time }) => !newest || time.slice(0, 16) < newest.time.slice(0, 16)
    const earlier = newest && sinceMs >= Date.parse(newest.time) ? [] : await readIvPoints(opened.records)
    const points = [...earlier.filter(isEarlier), ...(newest ? [newest] : [])]

    const close = await ivAtPreviousClose(opened, newest)
    return {
      points,
      previousClose: close && { call: close.call, put: close.put, both: close.both, days: close.days },
    }
  }

  return {
    dailyStats,
    expired,
    estimateRecord,
    ownerOf,
    contractDays,
    contractCloses,
    sinceLastSplit,
    ivHistory,
  }
}
