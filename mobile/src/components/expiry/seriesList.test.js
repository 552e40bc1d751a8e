import { seriesKey, settlementOf } from '@ovc/shared'
import { expect, test } from 'vitest'
import { maxPainByDay } from './maxPainByDay'
import { seriesDetail, seriesTitle } from './seriesLabel'
import { filterSeries, neighbours, resolveSeries, standardSeries } from './seriesList'

const TIME = Date.parse('2026-03-10T15:00Z')
const listOf = (...keys) =>
  keys
    .map((key) => key.split(' '))
    .map(([root, expiry]) => ({ root, expiry, settlement: settlementOf(root) }))
const SPX = listOf(
  'SPXW 2026-03-10',
  'SPXW 2026-03-11',
  'SPX 2026-03-20',
  'SPXW 2026-03-20',
  'SPXW 2026-03-31',
  'SPX 2027-12-17',
)
const AMD = listOf('AMD 2026-03-20', 'AMD1 2026-03-20', 'AMD 2026-04-17')

test.each([
  ['nothing', null, 'SPXW 2026-03-10', false],
  ['a bare date', { expiry: '2026-03-20' }, 'SPXW 2026-03-20', false],
  ['a root', { expiry: '2026-03-20', root: 'SPX' }, 'SPX 2026-03-20', false],
  ['an expired date', { expiry: '2026-03-09' }, 'SPXW 2026-03-10', true],
  ['an unlisted date', { expiry: '2026-03-12' }, 'SPX 2026-03-20', true],
  ['a date past the last', { expiry: '2040-01-20' }, 'SPX 2027-12-17', true],
])('asking for %s', (_, wanted, key, missing) => {
  const resolved = resolveSeries(SPX, wanted)
  expect([seriesKey(resolved.series), resolved.missing]).toEqual([key, missing])
})

test('the arrows skip adjusted roots, and lead off one that was chosen', () => {
  const stops = standardSeries(AMD)
  expect(neighbours(stops, AMD[0], 1)).toEqual([AMD[2]])
  expect([-1, 1].flatMap((direction) => neighbours(stops, AMD[1], direction))).toEqual([AMD[0], AMD[2]])
  expect(standardSeries([AMD[1]])).toEqual([AMD[1]])
})

test('the three filters share the series out between them', () => {
  expect(['weekly', 'monthly', 'leaps'].map((filter) => filterSeries(SPX, filter, TIME))).toEqual([
    SPX.slice(0, 2),
    SPX.slice(2, 5),
    SPX.slice(5),
  ])
})

test.each([
  [SPX, 0, 'Tue, Mar 10, 2026', '0 days · 0DTE · 1 of 6'],
  [SPX, 1, 'Wed, Mar 11, 2026', '1 day · weekly · 2 of 6'],
  [SPX, 2, 'Fri, Mar 20, 2026 · SPX AM', '10 days · monthly · 3 of 6'],
  [AMD, 1, 'Fri, Mar 20, 2026 · AMD1 PM', '10 days · monthly · adjusted'],
  [AMD, 2, 'Fri, Apr 17, 2026', '38 days · monthly · 2 of 2'],
])('label %#', (list, index, title, detail) => {
  const selection = { series: list[index], list, stops: standardSeries(list), time: TIME }
  expect([seriesTitle(selection), seriesDetail(selection)]).toEqual([title, detail])
})

test("max pain's change is within one series, and says when days are missing", () => {
  const stat = (series, date, maxPain) => ({ ...series, date, maxPain })
  const stats = [
    stat(SPX[2], '2026-03-06', 5000),
    stat(SPX[3], '2026-03-05', 4000),
    stat(SPX[2], '2026-03-09', 4975),
    stat(SPX[3], '2026-03-09', 4100),
  ]
  expect(maxPainByDay(stats, SPX[2]).change).toEqual({ amount: -25, since: '2026-03-06', consecutive: true })
  expect(maxPainByDay(stats, SPX[3]).change).toEqual({ amount: 100, since: '2026-03-05', consecutive: false })
  expect(maxPainByDay(stats.slice(0, 1), SPX[2]).change).toBeNull()
})
