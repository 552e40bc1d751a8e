import { describe, expect, test } from 'vitest'
import {
  isHalfDay,
  isTradingDay,
  marketClose,
  marketSession,
  oiDateOf,
  pricedAtOf,
  volumeDateOf,
} from './calendar.js'
import { addDays, isDate, weekdayOf } from './dates.js'
import { newYorkDate, newYorkInstant, newYorkMinutes } from './newYork.js'

const at = Date.parse
const daysOf = (year) =>
  Array.from({ length: 366 }, (_, day) => addDays(`${year}-01-01`, day)).filter((date) =>
    date.startsWith(year),
  )
const closedWeekdays = (year) =>
  daysOf(year)
    .filter((date) => weekdayOf(date) % 6 !== 0 && !isTradingDay(date))
    .map((date) => date.slice(5))

describe("New York's clock", () => {
  test('agrees with Intl around every midnight and clock change from 1987 to 2040', () => {
    const intl = new Intl.DateTimeFormat('sv-SE', {
      timeZone: 'America/New_York',
      dateStyle: 'short',
      timeStyle: 'short',
    })
    const wrong = []
    for (let day = at('1987-01-01'); day < at('2041-01-01'); day += 86_400_000) {
      for (const hour of [3, 4, 5, 6, 7]) {
        const ms = day + hour * 3_600_000
        const ours = `${newYorkDate(ms)} ${String(newYorkMinutes(ms) / 60).padStart(2, '0')}:00`
        if (ours !== intl.format(ms)) wrong.push(ours)
      }
    }
    expect(wrong).toEqual([])
  })

  test.each([
    ['2026-03-08', 0, '2026-03-08T05:00Z'],
    ['2026-03-08', 180, '2026-03-08T07:00Z'],
    ['2026-11-01', 0, '2026-11-01T04:00Z'],
    ['2026-11-01', 120, '2026-11-01T07:00Z'],
  ])('finds %s plus %i minutes across a clock change', (date, minutes, instant) => {
    expect(newYorkInstant(date, minutes)).toBe(at(instant))
  })
})

describe('the trading calendar', () => {
  test('closes on holidays, moved off weekends, and on special closures', () => {
    expect(closedWeekdays('2025').join(' ')).toBe(
      '01-01 01-09 01-20 02-17 04-18 05-26 06-19 07-04 09-01 11-27 12-25',
    )
    expect(closedWeekdays('2027').join(' ')).toBe(
      '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24',
    )
  })

  test('stays open before a Saturday New Year, and on Juneteenth before 2022', () => {
    expect(['2021-12-31', '2021-06-18'].map(isTradingDay)).toEqual([true, true])
  })

  test('closes at 13:00 on half-days', () => {
    expect(daysOf('2024').filter(isHalfDay)).toEqual(['2024-07-03', '2024-11-29', '2024-12-24'])
    expect(daysOf('2021').filter(isHalfDay)).toEqual(['2021-11-26'])
    expect(marketClose('2023-07-03')).toBe(at('2023-07-03T17:00Z'))
  })
})

test.each([
  ['during the session', '2023-08-18T15:00Z', 'regular', '2023-08-18T15:00Z', '2023-08-18'],
  ['at the close', '2023-08-18T20:00Z', 'post', '2023-08-18T20:00Z', '2023-08-18'],
  ['on Sunday night', '2023-08-21T02:42Z', 'post', '2023-08-18T20:00Z', '2023-08-18'],
  ["before Monday's open", '2023-08-21T12:00Z', 'pre', '2023-08-18T20:00Z', '2023-08-21'],
  ["before Monday's OI is out", '2023-08-21T10:29Z', 'pre', '2023-08-18T20:00Z', '2023-08-18'],
  ['on a holiday', '2023-07-04T15:00Z', 'post', '2023-07-03T17:00Z', '2023-07-03'],
])('a snapshot %s has its session, pricing time and OI date', (_, time, session, pricedAt, oiDate) => {
  expect([marketSession, pricedAtOf, oiDateOf].map((rule) => rule(at(time)))).toEqual([
    session,
    at(pricedAt),
    oiDate,
  ])
})

test.each([
  ['the close', '2023-08-17T20:00Z', '2023-08-17'],
  ['20:14', '2023-08-18T00:14Z', '2023-08-17'],
  ['20:15', '2023-08-18T00:15Z', '2023-08-18'],
  ['04:58', '2023-08-18T08:58Z', '2023-08-18'],
  ['Sunday night', '2023-08-21T02:42Z', '2023-08-21'],
  ["a holiday's morning", '2023-07-04T13:00Z', '2023-07-05'],
])('a trade at %s belongs to its trading day', (_, time, date) => {
  expect(volumeDateOf(at(time))).toBe(date)
})

test.each([
  ['this night', '2023-08-18T09:00Z', '2023-08-18T01:00Z', '2023-08-18T09:00Z'],
  ['the afternoon before', '2023-08-18T09:00Z', '2023-08-17T20:14Z', '2023-08-17T20:00Z'],
  ['the night before', '2023-08-18T23:00Z', '2023-08-18T08:58Z', '2023-08-18T20:00Z'],
])(
  'with a trade from %s, a snapshot outside regular hours has its pricing time',
  (_, time, trade, pricedAt) => {
    expect(pricedAtOf(at(time), at(trade))).toBe(at(pricedAt))
  },
)

test('only days that exist are dates', () => {
  expect(['2024-02-29', '2023-02-29', '2023-13-01', '2023-1-1', null].map(isDate)).toEqual([
    true,
    false,
    false,
    false,
    false,
  ])
})
