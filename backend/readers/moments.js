// A moment is `{ date, time, zoned, isMidnight }`: the date as written, and the instant in ms (null for a bare date).
import { createRequire } from 'node:module'
import { dateToUtc, DAY, isDate, MINUTE, utcToDate } from '../../shared/market/dates.js'
import { newYorkInstant, newYorkOffset } from '../../shared/market/newYork.js'

const require = createRequire(import.meta.url)

const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)(?:[T\s,]+(.+))?$/i
const COMPACT = /^(\d{4})()(\d\d)(\d\d)(?:[T\s]+(.+))?$/i
export const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)(?:[\s,]+(.+))?$/
const CLOCK = /^([01]?\d|2[0-3]):?([0-5]\d)(?::?([0-5]\d(?:\.\d+)?))? ?(Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i
const ISO_TIME = /^20\d\d-\d\d-\d\d[T ](?!00:00:00)\d\d:[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|[+-][01]\d:[0-5]\d)?$/
const SPREADSHEET_EPOCH = dateToUtc('1899-12-30')
const MAX_LENGTH = 200
const HOURS_REMEMBERED = 10_000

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

// Seconds, milliseconds, microseconds or nanoseconds: only one of them falls between 1973 and 2096.
function epochToMs(epoch) {
  const time = Math.round(
    epoch < 1e11 ? epoch * 1e3 : epoch < 1e14 ? epoch : epoch / (epoch < 1e17 ? 1e3 : 1e6),
  )
  return time >= 1e11 && time < 4e12 ? time : null
}

function fromNumber(text) {
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) {
    const wall = SPREADSHEET_EPOCH + Math.round((text.replace(',', '.') * DAY) / 1000) * 1000
    return wall % DAY === 0 ? bare(utcToDate(wall)) : atClock(utcToDate(wall), (wall % DAY) / MINUTE, null)
  }
  const time = /^\d{9,19}(\.\d+)?$/.test(text) ? epochToMs(Number(text)) : null
  return time && { date: utcToDate(time), time, zoned: true, isMidnight: time % DAY === 0 }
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

/** Programs write a bare date as its midnight. */
export const isWholeDay = ({ time, isMidnight }) => time === null || isMidnight

/** A moment as the time of a trade, in ms. A bare date is its midnight in New York. */
export const asTrade = (moment) =>
  moment && (isWholeDay(moment) ? newYorkInstant(moment.date, 0) : moment.time)

// A chain's trades share a few hundred hours, and parsing each one whole is a quarter of the time that reading takes.
const hourStarts = new Map()
const digitAt = (text, at) => text.charCodeAt(at) - 48
const twoDigits = (text, at) => digitAt(text, at) * 10 + digitAt(text, at + 1)

function hourStart(text) {
  const key =
    ((twoDigits(text, 2) * 100 + twoDigits(text, 5)) * 100 + twoDigits(text, 8)) * 100 + twoDigits(text, 11)
  const known = hourStarts.get(key)
  if (known) return known
  const utc = Date.parse(`${text.slice(0, 13)}:00:00Z`)
  if (hourStarts.size === HOURS_REMEMBERED) hourStarts.clear()
  return hourStarts.set(key, { utc, newYork: utc && utc - newYorkOffset(utc - newYorkOffset(utc)) }).get(key)
}

function fromIso(text) {
  const { length } = text
  const isUtc = text[length - 1] === 'Z'
  const hasOffset = length > 24 && text[length - 3] === ':'
  const zoneAt = isUtc ? length - 1 : hasOffset ? length - 6 : length
  const { utc, newYork } = hourStart(text)
  const offset = hasOffset ? twoDigits(text, zoneAt + 1) * 60 + twoDigits(text, zoneAt + 4) : 0
  const start = zoneAt === length ? newYork : utc + (text[zoneAt] === '-' ? offset : -offset) * MINUTE
  let milliseconds = 0
  for (let at = 20, worth = 100; at < zoneAt; at++, worth /= 10) milliseconds += digitAt(text, at) * worth
  return start + twoDigits(text, 14) * MINUTE + twoDigits(text, 17) * 1000 + Math.round(milliseconds) || null
}

/**
 * The same from text or a number; null if it is no time. Each contract has its own, so epochs and ISO times are
 * read directly, and only the rest go to `readOther`.
 */
export function tradeTime(value, readOther = (text) => asTrade(parseMoment(text))) {
  if (typeof value === 'number') {
    const time = epochToMs(value)
    return time && time % DAY !== 0 ? time : readOther(String(value))
  }
  return ISO_TIME.test(value) ? fromIso(value) : readOther(value)
}
