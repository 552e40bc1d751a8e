// A moment is `{ date, time, zoned, isMidnight }`: the date as written, and the instant in ms (null for a bare date).
import { createRequire } from 'node:module'
import { isTradingDay } from '../../shared/market/calendar.js'
import { dateToUtc, DAY, isDate, MINUTE, utcToDate } from '../../shared/market/dates.js'
import { newYorkInstant } from '../../shared/market/newYork.js'
import { quoted, refuse } from '../errors.js'
import { isEmptyCell } from './table/numbers.js'
import { cellText, eachRow } from './table/table.js'

const require = createRequire(import.meta.url)

const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)(?:[T\s,]+(.+))?$/i
const COMPACT = /^(\d{4})()(\d\d)(\d\d)(?:[T\s]+(.+))?$/i
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?:[\s,]+(.+))?$/
const CLOCK = /^([01]?\d|2[0-3]):?([0-5]\d)(?::?([0-5]\d(?:\.\d+)?))? ?(Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i
const SPREADSHEET_EPOCH = dateToUtc('1899-12-30')
const MAX_LENGTH = 200

const pad = (number) => String(number).padStart(2, '0')

function dateOf(year, month, day) {
  const date = `${String(year).length === 2 ? `${year < 70 ? 20 : 19}${year}` : year}-${pad(month)}-${pad(day)}`
  return isDate(date) && date > '1900' && date < '2100' ? date : null
}

/** `offset` is in minutes east of UTC; without one the clock is New York's. */
export function atClock(date, minutes, offset) {
  const zoned = offset !== null
  const time = zoned ? dateToUtc(date) + (minutes - offset) * MINUTE : newYorkInstant(date, minutes)
  return { date, time: Math.round(time), zoned, isMidnight: minutes === 0 }
}

const bare = (date) => date && { date, time: null, zoned: false }

/** The first date with a year in English text. */
export function findWordedMoment(text) {
  // chrono drops the zone after a true minus sign, and the time after an @.
  const tidy = text.slice(0, MAX_LENGTH).normalize('NFKC').replaceAll('−', '-').replace(' @ ', ' at ')
  const matches = require('chrono-node/en').strict.parse(tidy)
  const start = matches.find((match) => ['year', 'day'].every((part) => match.start.isCertain(part)))?.start
  const date = start && dateOf(start.get('year'), start.get('month'), start.get('day'))
  if (!date) return null
  if (!start.isCertain('hour')) return bare(date)
  const minutes = start.get('hour') * 60 + start.get('minute') + start.get('second') / 60
  return atClock(date, minutes, start.isCertain('timezoneOffset') ? start.get('timezoneOffset') : null)
}

function withClock(date, text) {
  if (!date || !text) return bare(date)
  const clock = CLOCK.exec(text)
  if (!clock) {
    const moment = findWordedMoment(`${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)} ${text}`)
    return moment?.time == null ? null : moment
  }
  const [, hour, minute, second = 0, zone, sign, zoneHours = 0, zoneMinutes = 0] = clock
  const offset = zone ? (sign === '-' ? -1 : 1) * (zoneHours * 60 + Number(zoneMinutes)) : null
  return atClock(date, hour * 60 + Number(minute) + second / 60, offset)
}

function fromNumber(text) {
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) {
    const wall = SPREADSHEET_EPOCH + Math.round((text.replace(',', '.') * DAY) / 1000) * 1000
    return wall % DAY === 0 ? bare(utcToDate(wall)) : atClock(utcToDate(wall), (wall % DAY) / MINUTE, null)
  }
  if (!/^([1-3]\d{9}(\d{3})?|\d{9})(\.0+)?$/.test(text)) return null
  const time = text < 1e11 ? text * 1000 : Number(text)
  return { date: utcToDate(time), time, zoned: true, isMidnight: time % DAY === 0 }
}

/** The moment in text that starts with its year, or null. Programs write no other kind, so none is guessed at. */
export const parseIsoMoment = (text) =>
  typeof text === 'string' && /^(19[89]|20\d)\d-/.test(text) ? parseMoment(text) : null

/** The moment that a whole cell spells, or null. */
export function parseMoment(cell, dayFirst = false) {
  if (cell.length > MAX_LENGTH) return null
  // Barchart marks an expiry "(w)" or "(m)".
  const text = cell.endsWith(')') ? cell.replace(/ ?\([^(]*\)$/, '') : cell
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text)
  if (yearFirst) return withClock(dateOf(yearFirst[1], yearFirst[3], yearFirst[4]), yearFirst[5])
  const yearLast = YEAR_LAST.exec(text)
  if (!yearLast) return /[a-z]{3}/i.test(text) ? findWordedMoment(text) : fromNumber(text)
  const [, first, , second, year, clock] = yearLast
  return withClock(dayFirst ? dateOf(year, second, first) : dateOf(year, first, second), clock)
}

/** A bare date means the end of that day in New York. Programs write a bare date as its midnight. */
export const isWholeDay = ({ time, isMidnight }) => time === null || isMidnight
export const instantOf = (moment) =>
  isWholeDay(moment) ? newYorkInstant(moment.date, 24 * 60) - 1000 : moment.time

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

/** Readers of a table's dates. `optional` gives null where `required` refuses; both give null for an empty cell. */
export function momentReaders(table, columns, decimalMark) {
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
  return { optional, required }
}
