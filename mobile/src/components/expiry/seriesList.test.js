import { seriesKey } from '@ovc/shared'
import { expect, test } from 'vitest'
import { seriesDetail, seriesTitle } from './seriesLabel'
import { filterSeries, guessSeries, neighbourViews, resolveSeries, resolveView, stopsOf } from './seriesList'

const TIME = Date.parse('2026-03-10T15:00Z')
const listOf = (...keys) => keys.map((key) => key.split(' ')).map(([root, expiry]) => ({ root, expiry }))
const SPX = listOf(
  'SPXW 2026-03-10',
  'SPXW 2026-03-11',
  'SPX 2026-03-20',
  'SPXW 2026-03-20',
  'SPXW 2026-03-31',
  'SPX 2027-12-17',
)
const AMD = listOf('AMD 2026-03-20', 'AMD1 2026-03-20', 'AMD 2026-04-17')
const stopsIn = (list) => stopsOf(list, 'all', TIME).stops
const neighbours = (stops, series, ...reach) =>
  neighbourViews(stops, { series }, ...reach).map((view) => view.series)

test.each([
  ['nothing', null, 'SPXW 2026-03-10', false],
  ['a bare date', { expiry: '2026-03-20' }, 'SPXW 2026-03-20', false],
  ['a root', { expiry: '2026-03-20', root: 'SPX' }, 'SPX 2026-03-20', false],
  ['an expired date', { expiry: '2026-03-09' }, 'SPXW 2026-03-10', true],
  ['an unlisted date', { expiry: '2026-03-12' }, 'SPX 2026-03-20', true],
  ['a root that its date lacks', { expiry: '2026-03-11', root: 'SPX' }, 'SPXW 2026-03-11', true],
  ['a date past the last', { expiry: '2040-01-20' }, 'SPX 2027-12-17', true],
  ['the nearest, which is earlier', { near: '2026-03-13' }, 'SPXW 2026-03-11', false],
  ['the nearest, which is later', { near: '2026-03-18' }, 'SPXW 2026-03-20', false],
])('asking for %s', (_, wanted, key, isMissing) => {
  const resolved = resolveSeries(SPX, wanted)
  expect([seriesKey(resolved.series), resolved.isMissing]).toEqual([key, isMissing])
})

test('each arrow moves one place, and looks ahead nearest first', () => {
  SPX.forEach((series, place) => {
    expect(neighbours(SPX, series, -1)[0]).toBe(SPX[place - 1])
    expect(neighbours(SPX, series, 1)[0]).toBe(SPX[place + 1])
  })
  expect(neighbours(SPX, SPX[4], -1, 3)).toEqual([SPX[3], SPX[2], SPX[1]])
})

test('the arrows skip adjusted roots, and lead off one that was chosen', () => {
  const stops = stopsIn(AMD)
  expect(neighbours(stops, AMD[0], 1)).toEqual([AMD[2]])
  expect([-1, 1].flatMap((direction) => neighbours(stops, AMD[1], direction))).toEqual([AMD[0], AMD[2]])
  expect(stopsIn([AMD[1]])).toEqual([AMD[1]])
})

test("the arrows move a sum's last date, and both roots to the next date that has two", () => {
  const list = [...SPX, ...listOf('SPXW 2027-12-17')]
  const stepped = (view, direction) =>
    neighbourViews(list, resolveView(list, view), direction).flatMap(({ from, through }) => [from, through])
  expect(stepped({ through: '2026-03-20' }, 1)).toEqual([null, '2026-03-31'])
  expect(stepped({ through: '2026-03-20' }, -1)).toEqual([null, '2026-03-11'])
  expect([stepped({ through: 'all' }, -1), stepped({ through: 'all' }, 1)]).toEqual([
    [null, '2026-03-31'],
    [],
  ])
  expect(stepped({ from: '2026-03-20', through: '2026-03-20' }, 1)).toEqual(['2027-12-17', '2027-12-17'])
  expect(stepped({ from: '2026-03-11', through: '2026-03-20' }, -1)).toEqual(['2026-03-11', '2026-03-11'])
  expect(resolveView(list, { through: '2026-03-09' })).toMatchObject({ series: SPX[0], through: null })
})

test('the three filters share the series out, and one without a match leaves the arrows working', () => {
  expect(['weekly', 'monthly', 'leaps'].map((filter) => filterSeries(SPX, filter, TIME))).toEqual([
    SPX.slice(0, 2),
    SPX.slice(2, 5),
    SPX.slice(5),
  ])
  expect(stopsOf([...AMD, ...listOf('AMD1 2028-01-21')], 'leaps', TIME)).toEqual({
    stops: stopsIn(AMD),
    filter: 'all',
  })
})

test("a day that is still loading borrows another's series, but none of their figures", () => {
  const other = [{ root: 'SPX', expiry: '2026-03-20', maxPain: 5000 }]
  expect(guessSeries([SPX[0], ...other], '2026-03-11', SPX[1])).toEqual([
    { ...SPX[1], settlement: 'pm' },
    { ...SPX[2], settlement: 'am' },
  ])
})

test.each([
  [SPX, 0, {}, 'Tue, Mar 10, 2026 · SPXW PM', '0 days · 0DTE · 1 of 6'],
  [SPX, 1, {}, 'Wed, Mar 11, 2026 · SPXW PM', '1 day · weekly · 2 of 6'],
  [SPX, 5, {}, 'Fri, Dec 17, 2027 · SPX AM', '647 days · LEAPS · 6 of 6'],
  [AMD, 1, {}, 'Fri, Mar 20, 2026 · AMD1 PM', '10 days · monthly · adjusted'],
  [AMD, 2, {}, 'Fri, Apr 17, 2026', '38 days · monthly · 2 of 2'],
  [AMD, 2, { through: 'all' }, 'All expiries', '2 series from Mar 20'],
  [SPX, 3, { through: '2026-03-20' }, 'Through Fri, Mar 20, 2026', '4 series from Mar 10'],
  [SPX, 3, { from: '2026-03-20', through: '2026-03-20' }, 'Fri, Mar 20, 2026 · both roots', 'SPX + SPXW'],
])('label %#', (list, index, sum, title, detail) => {
  const selection = { series: list[index], list, stops: stopsIn(list), time: TIME, ...sum }
  expect([seriesTitle(selection), seriesDetail(selection)]).toEqual([title, detail])
})
