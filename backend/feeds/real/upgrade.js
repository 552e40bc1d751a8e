// Format 2 kept each series as it last stood on each oiDate, with the time of every contract's own observation. Those
// become snapshots again, and go through today's rules. Each step commits with the removal of what it was made from,
// so a killed upgrade goes on where it stopped, and two servers can share one.
import {
  compareSeries,
  groupBy,
  marketOpen,
  midPrice,
  newYorkDate,
  newYorkInstant,
  nextTradingDay,
  oiDateOf,
  pairByStrike,
  pricedAtOf,
  yearsToExpiry,
} from '../../../shared/index.js'
import { DAYS_WITH_MINUTES } from '../../config/market.js'
import { COLUMNS, idOf } from '../../snapshots/columns.js'
import { roundPrice } from '../../snapshots/snapshot.js'
import { toIso } from '../../times.js'
import { transact } from './draft.js'
import { mergeSymbol } from './ingest.js'
import { recordMinutes } from './intraday/index.js'
import { restoreIvPoints } from './ivHistory.js'
import { CATALOG, keyOf, later, under } from './layout.js'
import { quoteChange } from './prices.js'

const PROGRESS_MS = 2000

const tradingDateOf = (time) => newYorkDate(pricedAtOf(time))

/** Format 2 filed a source that gave only a date at that day's last second. */
export const isBareDate = (time) => time === newYorkInstant(newYorkDate(time), 24 * 60) - 1000

// A bare date moves to the open, so that whatever else is said of that day wins.
function timesOf(time) {
  const hasClockTime = !isBareDate(time)
  const volumeDate = tradingDateOf(time)
  const notAhead = (ms) =>
    !hasClockTime && volumeDate === newYorkDate(Date.now()) ? Math.min(ms, Date.now()) : ms
  return {
    time: toIso(notAhead(hasClockTime ? time : marketOpen(volumeDate))),
    pricedAt: toIso(notAhead(pricedAtOf(time))),
    oiDate: oiDateOf(time),
    volumeDate,
    hasClockTime,
  }
}

const contractsOf = ({ entries }) =>
  Object.entries(entries).map(([name, [time, bid, ask, last, volume, openInterest, iv]]) => {
    const [strike, type] = [name.slice(1) / 1000, name[0] === 'C' ? 'call' : 'put']
    return { time, strike, type, bid, ask, last, volume, openInterest, iv }
  })

function toColumns(contracts) {
  const valueOf = (contract, name) => (name === 'ids' ? idOf(contract) : (contract[name] ?? NaN))
  const columnOf = (name) => Float64Array.from(contracts, (contract) => valueOf(contract, name))
  return Object.fromEntries(COLUMNS.map((name) => [name, columnOf(name)]))
}

// Implied prices had no mark. One has fractions of a cent, and is what parity gives where call and put are closest.
function impliesItsPrice({ underlyingPrice: price, contracts, ...series }) {
  if (!price || price === Number(price.toFixed(2))) return false
  const discount = Math.exp(-series.rate * yearsToExpiry(series, Date.parse(series.pricedAt)))
  const pairs = pairByStrike(contracts)
    .filter(({ call, put }) => midPrice(call) && midPrice(put))
    .map(({ strike, call, put }) => ({ strike, gap: midPrice(call) - midPrice(put) }))
  const least = pairs.reduce((lowest, { gap }) => Math.min(lowest, Math.abs(gap)), Infinity)
  return pairs.some(
    ({ strike, gap }) => Math.abs(gap) - least < 1e-9 && roundPrice(strike * discount + gap) === price,
  )
}

function toSnapshots(symbol, records) {
  const seriesList = records
    .map((record) => ({ ...record, contracts: contractsOf(record).sort((a, b) => idOf(a) - idOf(b)) }))
    .sort(compareSeries)
  const impliedPrices = new Set(
    seriesList.filter(impliesItsPrice).map(({ underlyingPrice }) => underlyingPrice),
  )
  const chains = seriesList.flatMap((series) =>
    [...groupBy(series.contracts, ({ time }) => time)].map(([time, contracts]) => {
      const prices = time === Date.parse(series.time) ? {} : { underlyingPrice: null, previousClose: null }
      return { ...series, ...timesOf(time), ...prices, symbol, columns: toColumns(contracts) }
    }),
  )
  const together = groupBy(chains, ({ time, underlyingPrice, rate }) => [time, underlyingPrice, rate].join())
  return [...together.values()].map((own) => {
    const [{ time, pricedAt, oiDate, volumeDate, hasClockTime, underlyingPrice, previousClose, rate }] = own
    const priceIsImplied = impliedPrices.has(underlyingPrice)
    return {
      ...{ symbol, time, pricedAt, oiDate, volumeDate, hasClockTime, underlyingPrice, priceIsImplied },
      rate,
      changesOnly: false,
      // No day of history is taken away for looking like the day before.
      isOiUpdated: true,
      quote: underlyingPrice && {
        time,
        hasClockTime,
        last: underlyingPrice,
        priceIsImplied,
        previousClose: priceIsImplied ? null : previousClose,
      },
      chains: own,
    }
  })
}

async function upgradeHead(draft, { quote, closes }) {
  async function hadImpliedPrice({ time, volumeDate }) {
    const [day] = await draft.get([keyOf.day(volumeDate)])
    return Boolean(day?.price?.isImplied) && day.price.time === Date.parse(time)
  }

  const prices = []
  for (const [date, { time, value }] of Object.entries(closes)) {
    const times = timesOf(Date.parse(time))
    // An implied price is no close, and neither is that price less the file's change.
    if (await hadImpliedPrice(times)) continue
    const close = { time: Date.parse(times.time), value }
    prices.push(
      times.volumeDate > date
        ? { date: nextTradingDay(date), apply: ({ previous }) => ({ previous: later(previous, close) }) }
        : { date, apply: ({ bell }) => ({ bell: later(bell, close) }) },
    )
  }
  if (quote) {
    const times = timesOf(Date.parse(quote.time))
    const priceIsImplied = await hadImpliedPrice(times)
    prices.push(quoteChange({ ...quote, ...times, priceIsImplied }, times.pricedAt))
  }
  await mergeSymbol(draft, { prices })
}

function upgradeIv(draft, points) {
  const moved = points.map((point) => ({ ...point, time: timesOf(Date.parse(point.time)).time }))
  restoreIvPoints(draft, moved)
}

async function upgradeDay(draft, snapshots, hasMinutes) {
  await mergeSymbol(draft, { snapshots })
  // The other snapshots' minutes had records of their own.
  if (hasMinutes)
    await recordMinutes(
      draft,
      snapshots.filter(({ hasClockTime }) => !hasClockTime),
    )
}

/** A symbol's steps, each as the `keys` that it uses up, maybe a whole `range`, and `run(draft, values)`. */
async function stepsOf(market, symbol) {
  const keysUnder = (prefix) => market.format2.keys(symbol, under(prefix))
  const [candles, days, ivs, stats] = await Promise.all(['candles/', 'day/', 'iv/', 'stats/'].map(keysUnder))
  const byDate = groupBy(days, (key) => key.slice(-10))
  const dates = [...byDate.keys()].sort()
  return [
    ...candles.map((key) => ({
      keys: [key],
      run: (draft, [own]) =>
        mergeSymbol(draft, { candleSets: [{ interval: key.split('/')[1], candles: own }] }),
    })),
    ...dates.map((date, index) => ({
      keys: byDate.get(date),
      run: (draft, records) =>
        upgradeDay(draft, toSnapshots(symbol, records), index >= dates.length - DAYS_WITH_MINUTES),
    })),
    { keys: ivs, range: under('iv/'), run: upgradeIv },
    // The stats have been worked out again from the days.
    { keys: ['head', ...stats], run: (draft, [head]) => upgradeHead(draft, head) },
  ]
}

function runStep(market, scope, { keys, range, run }) {
  return transact(market, [scope], async (drafts) => {
    const values = await market.format2.get(scope, keys)
    if (values.length === 0 || values.includes(null)) return
    await run(drafts.get(scope), values)
    const used = range ? [range] : keys.map((key) => ({ from: key, to: `${key} ` }))
    used.forEach(drafts.get(scope).removeFormat2)
  })
}

/** Rewrites what is left of format 2, but for the minutes. */
export async function upgradeFormat2(market, log) {
  const scopes = await market.format2.scopes()
  const symbols = scopes.filter((scope) => scope !== CATALOG)
  let reportedAt = 0
  for (const [index, symbol] of symbols.entries()) {
    const steps = await stepsOf(market, symbol)
    for (const [done, step] of steps.entries()) {
      if (Date.now() - reportedAt >= PROGRESS_MS) {
        reportedAt = Date.now()
        const percent = Math.floor((100 * done) / steps.length)
        log(`Upgrading the days of ${symbol}, symbol ${index + 1} of ${symbols.length}: ${percent}%`)
      }
      await runStep(market, symbol, step)
    }
  }
  if (!scopes.includes(CATALOG)) return
  const keys = await market.format2.keys(CATALOG, under(''))
  const run = (draft, listings) => keys.forEach((key, index) => draft.set(key, listings[index]))
  await runStep(market, CATALOG, { keys, range: under(''), run })
}
