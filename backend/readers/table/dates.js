// A table's dates. What one cell leaves open, the rest of its column may settle.
import { isTradingDay } from '../../../shared/market/calendar.js'
import { newYorkDate, newYorkInstant, newYorkMinutes, newYorkOffset } from '../../../shared/market/newYork.js'
import { quoted, refuse } from '../../errors.js'
import { asTrade, parseMoment, tradeTime, YEAR_LAST } from '../moments.js'
import { isEmptyCell } from './numbers.js'
import { cellText, eachRow, remembered } from './table.js'

const NEW_YORK_CLOCK = /^(\d\d?):(\d\d)(?::\d\d)? E[SD]?T$/
// In minutes of New York's day.
const DAY_TRADING = { from: 9 * 60 + 30, to: 16 * 60 + 15 }
const NO_TRADING = { from: 17 * 60 + 1, to: 20 * 60 + 14 }

// 03/04/25 is March in a US file, unless the file's other dates, or the exchange's calendar, show otherwise.
function isDayFirst(table, columns, looksForeign) {
  const found = new Set()
  eachRow(table, (cells) => {
    for (const text of columns.map((column) => cellText(cells, column))) {
      if (YEAR_LAST.test(text)) found.add(text.split(/[\s,]/)[0])
    }
  })
  const dates = [...found]
  const reading = (dayFirst) => dates.map((text) => parseMoment(text, dayFirst)?.date)
  const [asUs, asForeign] = [reading(false), reading(true)]
  const differing = dates.find((_, index) => asUs[index] !== asForeign[index])
  if (!differing) return false
  for (const isPlausible of [Boolean, (date) => date && isTradingDay(date)]) {
    const [us, foreign] = [asUs, asForeign].map((list) => list.every(isPlausible))
    if (us !== foreign) return foreign
  }
  if (differing.includes('.')) return true
  if (looksForeign)
    refuse(`the date ${quoted(differing)} could be day or month first; write dates as YYYY-MM-DD`)
  return false
}

const hasClock = (trade) => trade !== null && newYorkMinutes(trade) > 0

function isBetween(trade, { from, to }) {
  const minutes = trade && newYorkMinutes(trade)
  return minutes >= from && minutes <= to
}

// yfinance's times are UTC, and lose their zone on the way to a workbook. The hours that they fall in show it.
function inTrueZone(trades) {
  if (!trades.some((trade) => isBetween(trade, NO_TRADING))) return trades
  const fromUtc = trades.map((trade) => (hasClock(trade) ? trade + newYorkOffset(trade) : trade))
  const byDay = (list) => list.filter((trade) => isBetween(trade, DAY_TRADING)).length
  return byDay(fromUtc) > byDay(trades) ? fromUtc : trades
}

function clockOnStampedDay(text, stamp) {
  const [, hour, minute] = NEW_YORK_CLOCK.exec(text) ?? []
  const time = hour && stamp?.time && newYorkInstant(newYorkDate(stamp.time), hour * 60 + Number(minute))
  return time && time <= stamp.time ? time : null
}

/** Readers of a table's dates. `optional` gives null where `required` refuses; both give null for an empty cell. */
export function dateReaders(table, columns, decimalMark) {
  const seen = new Map()
  let dayFirst

  function optional(text) {
    if (!seen.has(text)) {
      if (YEAR_LAST.test(text)) dayFirst ??= isDayFirst(table, columns, decimalMark === ',')
      seen.set(text, isEmptyCell(text) ? null : parseMoment(text, dayFirst))
    }
    return seen.get(text)
  }
  function required(text, title) {
    return (
      optional(text) ??
      (isEmptyCell(text) ? null : refuse(`${title} is ${quoted(text)}, which is not a date`))
    )
  }

  let hasBareClocks = false
  let isZoneless

  // Barchart gives today's trades as a clock alone, and the day may be in a footer.
  function clockOrTime(text) {
    if (!/^\d\d?:\d\d/.test(text)) return asTrade(optional(text))
    hasBareClocks = true
    return text
  }
  const readOther = remembered(clockOrTime)

  /** A contract's last trade, as far as its own cell tells. `settleTrades` must follow. */
  function trade(cell = '') {
    const written = typeof cell === 'number' ? cell : cell.trim()
    const time = tradeTime(written, readOther)
    if (isZoneless === undefined && typeof time === 'number' && hasClock(time))
      isZoneless = optional(String(written))?.zoned === false
    return time
  }

  /** Corrects each contract's `trade` by the whole column and the file's `stamp`. Says whether any has no date. */
  function settleTrades(contracts, stamp) {
    let hasUndated = false
    for (const contract of hasBareClocks ? contracts : []) {
      if (typeof contract.trade !== 'string') continue
      contract.trade = clockOnStampedDay(contract.trade, stamp)
      hasUndated ||= contract.trade === null
    }
    if (isZoneless)
      inTrueZone(contracts.map((contract) => contract.trade)).forEach(
        (time, index) => (contracts[index].trade = time),
      )
    return hasUndated
  }

  return { optional, required, trade, settleTrades }
}
