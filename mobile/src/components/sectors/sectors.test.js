import { expect, test } from 'vitest'
import { groupBySector, HEADING_HEIGHT, layOutSectors, tintOf } from './sectors'

const quote = (symbol, sector, marketValue, changePct = 1) => ({ symbol, sector, marketValue, changePct })
const group = (quotes) =>
  groupBySector(
    quotes.map(({ symbol }) => symbol),
    quotes,
  )
const sharesOf = (sectors) =>
  Object.fromEntries(sectors.flatMap(({ members }) => members.map(({ symbol, share }) => [symbol, share])))

test('sectors and their symbols are weighed by market value, largest first', () => {
  const sectors = group([quote('OIL', 'Energy', 200), quote('BIT', 'Tech', 200), quote('CHIP', 'Tech', 400)])
  expect(sectors.map(({ name, share }) => [name, share])).toEqual([
    ['Tech', 0.75],
    ['Energy', 0.25],
  ])
  expect(Object.entries(sharesOf(sectors))).toEqual([
    ['CHIP', 0.5],
    ['BIT', 0.25],
    ['OIL', 0.25],
  ])
})

test('without market values, symbols weigh the same', () => {
  expect(sharesOf(group([quote('A', 'Tech', null), quote('B', null, 0)]))).toEqual({ A: 0.5, B: 0.5 })
})

test('an index, and a symbol without data, each get an equal share', () => {
  const quotes = [quote('A', 'Tech', 300), quote('B', 'Tech', 100), { symbol: 'SPX', type: 'index' }]
  const sectors = groupBySector(['A', 'B', 'SPX', 'GONE'], [...quotes, quote('UNLISTED', 'Tech', 900)])
  expect(sharesOf(sectors)).toEqual({ A: 0.375, B: 0.125, SPX: 0.25, GONE: 0.25 })
  expect(sectors.map(({ name }) => name)).toEqual(['Tech', 'Indexes', 'No quote'])
})

test('tiles are in proportion, inside the frame and apart', () => {
  const quotes = Array.from({ length: 100 }, (_, n) => quote(`S${n}`, `Sector ${n % 11}`, 1.1 ** n))
  const boxes = layOutSectors(group(quotes), { width: 340, height: 480 }).tiles.map(({ box }) => box)
  const overlap = (a, b) =>
    Math.min(a.x + a.width, b.x + b.width) > Math.max(a.x, b.x) &&
    Math.min(a.y + a.height, b.y + b.height) > Math.max(a.y, b.y)
  expect(boxes.length).toBeGreaterThan(50)
  expect(boxes.filter((box) => !(box.x + box.width <= 340 && box.y + box.height <= 480))).toEqual([])
  expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([])

  const pair = group([quote('A', 'Tech', 300), quote('B', 'Tech', 100)])
  const [large, small] = layOutSectors(pair, { width: 340, height: 480 }).tiles.map(({ box }) => box)
  expect((large.width * large.height) / (small.width * small.height)).toBeCloseTo(3, 1)
})

test('no tile lies under a heading, at any size', () => {
  const sectors = group(Array.from({ length: 30 }, (_, n) => quote(`S${n}`, `Sector ${n % 9}`, 1.2 ** n)))
  for (let width = 260; width < 400; width++) {
    const { headings, tiles } = layOutSectors(sectors, { width, height: 470 })
    for (const { members, box } of headings) {
      const own = tiles.filter((tile) => members.some(({ symbol }) => symbol === tile.symbol))
      expect(Math.min(...own.map((tile) => tile.box.y))).toBeGreaterThanOrEqual(box.y + HEADING_HEIGHT - 1)
    }
  }
})

test.each([
  [262, 318],
  [334, 473],
  [510, 179],
  [786, 218],
])('at %i by %i, every sector has room for its name, however small it is', (width, height) => {
  const names = ['Information Technology', 'Communication Services', 'Consumer Discretionary', 'Real Estate']
  names.push(
    'Financials',
    'Health Care',
    'Industrials',
    'Energy',
    'Materials',
    'Utilities',
    'Consumer Staples',
  )
  for (const steepness of [1, 1.5, 3, 10]) {
    const sectors = group(names.map((name, n) => quote(`S${n}`, name, steepness ** -n)))
    const { headings, tiles } = layOutSectors(sectors, { width, height })
    expect([headings.length, tiles.length]).toEqual([11, 11])
    expect(headings.filter(({ label, box }) => box.width < 6.8 * label.length || box.height < 38)).toEqual([])
    // With its gutter, and within rounding, none outgrows a larger one.
    const areas = headings.map(({ box }) => (box.width + 6) * (box.height + 6))
    expect(areas.filter((area, place) => area > 1.08 * areas[place - 1])).toEqual([])
  }
})

test.each([
  [0.4, 'call', 0.2],
  [-1, 'put', 0.4],
  [12, 'call', 0.6],
  [0, 'control', 0.2],
  [null, 'control', 0.2],
])('a move of %s%% is tinted %s at %s', (changePct, color, opacity) => {
  expect(tintOf(changePct)).toEqual({ color, opacity })
})
