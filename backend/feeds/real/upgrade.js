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
  pairByStrike,
  pricedAtOf,
  yearsToExpiry,
} from '../../../shared/index.js'
import { compareContracts } from '../../snapshots/snapshot.js'
import { toIso } from '../../times.js'
import { transact } from './draft.js'
import { mergeSymbol } from './ingest.js'
import { restoreIvPoints } from './ivHistory.js'
import { CATALOG, keyOf, later, under } from './layout.js'
import { quoteChange } from './prices.js'

const PROGRESS_MS = 2000

const tradingDateOf = (time) => newYorkDate(pricedAtOf(time))

// A source that gave only a date was filed at that day's last second. It moves to the earliest that it could be, so
// that the same file wins when it is read again by today's rules.
function timesOf(time) {
  const hasClockTime = time !== newYorkInstant(newYorkDate(time), 24 * 60) - 1000
  const volumeDate = tradingDateOf(time)
  return {
    time: toIso(hasClockTime ? time : marketOpen(volumeDate)),
    pricedAt: toIso(pricedAtOf(time)),
    volumeDate,
    hasClockTime,
  }
}

const contractsOf = ({ entries }) =>
  Object.entries(entries).map(([name, [time, bid, ask, last, volume, openInterest, iv]]) => {
    const [strike, type] = [name.slice(1) / 1000, name[0] === 'C' ? 'call' : 'put']
    return { time, strike, type, bid, ask, last, volume, openInterest, iv }
  })

// Implied prices had no mark. One has fractions of a cent, and is what parity gives at some strike.
function impliesItsPrice({ underlyingPrice: price, contracts, ...series }) {
  if (!price || price === Number(price.toFixed(2))) return false
  const discount = Math.exp(-series.rate * yearsToExpiry(series, Date.parse(series.pricedAt)))
  return pairByStrike(contracts).some(
    ({ strike, call, put }) =>
      Math.abs(strike * discount + midPrice(call) - midPrice(put) - price) <= 0.00005,
  )
}

function toSnapshots(symbol, records) {
  const seriesList = records
    .map((record) => ({ ...record, contracts: contractsOf(record).sort(compareContracts) }))
    .sort(compareSeries)
  const impliedPrices = new Set(
    seriesList.filter(impliesItsPrice).map(({ underlyingPrice }) => underlyingPrice),
  )
  const chains = seriesList.flatMap((series) =>
    [...groupBy(series.contracts, ({ time }) => time)].map(([time, contracts]) => {
      const prices = time === Date.parse(series.time) ? {} : { underlyingPrice: null, previousClose: null }
      return { ...series, ...timesOf(time), ...prices, symbol, contracts }
    }),
  )
  const together = groupBy(chains, ({ time, underlyingPrice, rate }) => [time, underlyingPrice, rate].join())
  return [...together.values()].map((own) => {
    const [{ time, pricedAt, oiDate, volumeDate, hasClockTime, underlyingPrice, previousClose }] = own
    const priceIsImplied = impliedPrices.has(underlyingPrice)
    return {
      ...{ symbol, time, pricedAt, oiDate, volumeDate, hasClockTime, underlyingPrice, priceIsImplied },
      changesOnly: false,
      // No day of history is taken away for looking like the day before.
      isOiUpdated: true,
      quote: underlyingPrice && {
        time,
        last: underlyingPrice,
        priceIsImplied,
        previousClose: priceIsImplied ? null : previousClose,
      },
      chains: own,
    }
  })
}

async function upgradeHead(draft, { quote, closes }) {
  const dates = [...Object.keys(closes), ...(quote ? [quote.date] : [])]
  const days = await draft.get(dates.map(keyOf.day))
  const isImplied = (value) => days.some((day) => day?.price?.isImplied && day.price.value === value)

  const prices = Object.entries(closes).flatMap(([date, close]) => {
    if (isImplied(close.value)) return []
    return tradingDateOf(close.time) > date
      ? { date: nextTradingDay(date), apply: ({ previous }) => ({ previous: later(previous, close) }) }
      : { date, apply: ({ bell }) => ({ bell: later(bell, close) }) }
  })
  if (quote) {
    const { time, pricedAt } = timesOf(Date.parse(quote.time))
    prices.push(quoteChange({ ...quote, time, priceIsImplied: isImplied(quote.last) }, pricedAt))
  }
  await mergeSymbol(draft, { prices })
}

/** A symbol's steps, each as the `keys` that it uses up and `run(draft, values)`. */
async function stepsOf(market, symbol) {
  const keysUnder = (prefix) => market.format2.keys(symbol, under(prefix))
  const [candles, days, ivs, stats] = await Promise.all(['candles/', 'day/', 'iv/', 'stats/'].map(keysUnder))
  const byDate = groupBy(days, (key) => key.slice(-10))
  return [
    ...candles.map((key) => ({
      keys: [key],
      run: (draft, [own]) =>
        mergeSymbol(draft, { candleSets: [{ interval: key.split('/')[1], candles: own }] }),
    })),
    ...[...byDate.keys()].sort().map((date) => ({
      keys: byDate.get(date),
      run: (draft, records) => mergeSymbol(draft, { snapshots: toSnapshots(symbol, records) }),
    })),
    { keys: ivs, run: restoreIvPoints },
    // The stats have been worked out again from the days.
    { keys: ['head', ...stats], run: (draft, [head]) => upgradeHead(draft, head) },
  ]
}

function runStep(market, scope, { keys, run }) {
  return transact(market, [scope], async (drafts) => {
    const values = await market.format2.get(scope, keys)
    if (values.length === 0 || values.includes(null)) return
    await run(drafts.get(scope), values)
    for (const key of keys) drafts.get(scope).removeFormat2({ from: key, to: `${key} ` })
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
  await runStep(market, CATALOG, { keys, run })
}
