import { dateToUtc, isSymbol, MINUTE, newYorkInstant, normalizeSymbol } from '../../../shared/index.js'
import { groupBy } from '../real/groupBy.js'
import { quoted, refuse } from './faults.js'
import { isWholeDay, momentReaders } from './moments.js'
import { numberReaders } from './numbers.js'
import { cellText, eachRow } from './table.js'

const DAILY = 24 * 60
const WEEKLY = 7 * DAILY
const PRICES = ['open', 'high', 'low', 'close']
// Adjusted prices are rounded one by one, which can leave a close a hair above the high.
const ROUNDING = 1.001

function smallestGap(times) {
  const sorted = Float64Array.from(new Set(times)).sort()
  return (
    sorted.reduce(
      (gap, time, index) => (index > 0 ? Math.min(gap, time - sorted[index - 1]) : gap),
      Infinity,
    ) / MINUTE
  )
}

function barMinutes(bars) {
  const dates = bars.map(({ moment }) => dateToUtc(moment.date))
  const onePerDay = bars.length > 1 && new Set(dates).size === bars.length
  if (onePerDay || bars.every(({ moment }) => isWholeDay(moment))) {
    const days = smallestGap(dates) / DAILY
    if (days > 7 && days !== Infinity) refuse('its candles are more than a week apart; export daily ones')
    // No two trading days in a row lie more than four days apart.
    return days > 4 && days !== Infinity ? WEEKLY : DAILY
  }
  if (bars.some(({ moment }) => moment.time === null))
    refuse('some candles have a time of day and others have none')
  const gap = smallestGap(bars.map(({ moment }) => moment.time))
  if (!Number.isInteger(gap)) refuse('the times of its candles do not show an interval of whole minutes')
  return gap
}

function toCandleSet(symbol, bars) {
  const minutes = barMinutes(bars)
  const byTime = new Map()
  for (const { moment, figures } of bars) {
    const time = minutes >= DAILY ? newYorkInstant(moment.date, 0) : moment.time
    if (byTime.has(time) && JSON.stringify(byTime.get(time)) !== JSON.stringify({ time, ...figures })) {
      refuse(`a candle of ${moment.date} is given twice with different figures`)
    }
    byTime.set(time, { time, ...figures })
  }
  return { symbol, minutes, candles: [...byTime.values()].sort((a, b) => a.time - b.time) }
}

/** `[{ symbol, minutes, candles }]`, with each candle's start in ms. */
export function readCandleTable(table, fromName, options) {
  const columns = Object.fromEntries(Object.entries(table.fields).map(([field, [first]]) => [field, first]))
  if (table.fields.close.length > 1) refuse('it has several close columns; save one symbol to a file')
  // yfinance heads its date column "Price", or not at all.
  const dateColumn = columns.barDate ?? columns.barTime ?? { index: 0, title: 'the date' }
  const numbers = numberReaders(table, PRICES)
  const moments = momentReaders(table, [dateColumn], numbers.mark)
  const bars = []

  eachRow(table, (cells) => {
    if (!PRICES.some((field) => /\d/.test(cellText(cells, columns[field]))) || /^totals?\b/i.test(cells[0]))
      return
    const [open, high, low, close] = PRICES.map((field) => numbers.price(cells, columns[field]))
    const [bottom, top] = [Math.min(open, close), Math.max(open, close)]
    if (!(bottom > 0 && low > 0 && low <= bottom * ROUNDING && top <= high * ROUNDING)) {
      refuse('its open and close must be above zero, and between its low and its high')
    }
    if (numbers.number(cells, columns.openInterest) > 0)
      refuse('it has open interest, so it is not a stock or an index')
    const date = cellText(cells, dateColumn)
    const clock = columns.barDate && !date.includes(':') ? cellText(cells, columns.barTime) : ''
    const moment = moments.required(`${date} ${clock}`.trim(), dateColumn.title) ?? refuse('it has no date')
    const written = cellText(cells, columns.symbol) || (fromName.firstWord ?? options.symbol)
    if (!written) refuse("the file's name does not start with a symbol; rename it or pass --symbol")
    const symbol = normalizeSymbol(written.replace(/\.US$/i, ''))
    if (!isSymbol(symbol)) refuse(`${quoted(written)} is not a symbol`)
    const volume = Math.round(numbers.number(cells, columns.volume) ?? 0)
    if (volume < 0) refuse('its volume is negative')
    bars.push({ symbol, moment, figures: { open, high, low, close, volume } })
  })
  if (bars.length === 0) refuse('it has no candles')
  return [...groupBy(bars, ({ symbol }) => symbol)].map(([symbol, own]) => toCandleSet(symbol, own))
}
