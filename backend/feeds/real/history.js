// The feed's past: daily figures, minutes, IV and the baselines that scans compare against.
import {
  compareSeries,
  formatContractSymbol,
  oiDateOf,
  parseContractSymbol,
  previousTradingDay,
  seriesKey,
  standardRoot,
  underlyingOfRoot,
} from '../../../shared/index.js'
import { createCache } from '../../cache.js'
import { toIso } from '../../times.js'
import { intradayStart } from './intraday.js'
import {
  closeBefore,
  contractStem,
  entryName,
  fromEntry,
  minuteOf,
  prefixes,
  pricedDateOf,
  under,
} from './records.js'

const BASELINE_DAYS = 20
// A contract missing from partial files finds its twenty days further back, as far as this.
const BASELINE_REACH = 60
const BASELINES_IN_MEMORY = 500_000

function toBaselines(series, oiDate, days) {
  const yesterday = previousTradingDay(oiDate)
  const byName = new Map()
  for (const { value: day } of days.toReversed()) {
    for (const [name, entry] of Object.entries(day.entries)) {
      const { volume, openInterest } = fromEntry(entry)
      if (!byName.has(name)) {
        byName.set(name, {
          days: 0,
          totalVolume: 0,
          previousOpenInterest: day.oiDate === yesterday ? openInterest : null,
        })
      }
      const baseline = byName.get(name)
      if (baseline.days === BASELINE_DAYS) continue
      baseline.days++
      baseline.totalVolume += volume
    }
  }
  const stem = contractStem(series)
  return new Map([...byName].map(([name, baseline]) => [stem + name, baseline]))
}

export function createHistoryReader(market, { headOf, optionSymbols }) {
  const recallBaselines = createCache(BASELINES_IN_MEMORY, (baselines) => baselines.size)

  async function dailyStats(symbol) {
    const days = await market.list(symbol, under(prefixes.stats))
    return days.flatMap(({ key, value }) =>
      Object.values(value)
        .sort(compareSeries)
        .map((stat) => ({ underlying: symbol, date: key.slice(prefixes.stats.length), ...stat })),
    )
  }

  // A share class that the table of roots does not know is found among the symbols on record.
  async function ownerOf({ root }) {
    const symbols = await optionSymbols()
    const usual = underlyingOfRoot(root)
    return symbols.includes(usual) ? usual : symbols.find((symbol) => standardRoot(symbol) === usual)
  }

  // With `since`, the caller is looking for a crossing, and gets each minute's extremes as well as its last.
  async function contractHistory(contractSymbol, since = 0) {
    const contract = parseContractSymbol(contractSymbol)
    const symbol = contract && (await ownerOf(contract))
    if (!symbol) return []
    const name = entryName(formatContractSymbol(contract))
    const start = intradayStart((await headOf(symbol)).newest)
    const dayRange = under(prefixes.day(contract), { from: since > 0 ? oiDateOf(since) : '' })
    const minuteRange = under(prefixes.minute(contract), { from: minuteOf(Math.max(since, start)) })
    const days = since < start ? await market.pluck(symbol, dayRange, ['entries', name]) : []
    const minutes = await market.pluck(symbol, minuteRange, [name])
    return [
      ...days.map(fromEntry).filter(({ time }) => time < start),
      ...minutes.flatMap((entries) => (since > 0 ? entries : entries.slice(-1))).map(fromEntry),
    ]
      .filter(({ time }) => time >= since)
      .map(({ time, bid, ask, last, volume }) => ({ time: toIso(time), bid, ask, last, volume }))
  }

  async function ivHistory(symbol) {
    const { newest, ivCloses } = await headOf(symbol)
    if (!newest) return { points: [], previousClose: null }
    const points = await market.list(symbol, under(prefixes.iv))
    return {
      points: points.map(({ value }) => value),
      previousClose: closeBefore(ivCloses, pricedDateOf(newest)),
    }
  }

  async function baselines(symbol, series) {
    const head = await headOf(symbol)
    const oiDate = head.series[seriesKey(series)]?.oiDate
    if (!oiDate) return new Map()
    return recallBaselines(`${symbol} ${seriesKey(series)}`, `${oiDate} ${head.pastRevision}`, async () =>
      toBaselines(
        series,
        oiDate,
        await market.list(symbol, under(prefixes.day(series), { to: oiDate }), BASELINE_REACH),
      ),
    )
  }

  return { dailyStats, contractHistory, ivHistory, baselines }
}
