import { groupBy } from '@ovc/shared'
import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy'

export const HEADING_HEIGHT = 18
const SMALLEST_HEADED = { width: 56, height: 54 }

// A tile's tint deepens at each of these moves, in percent. The deepest keeps its label readable in both themes.
export const TINTS = [
  { from: 0, opacity: 0.2 },
  { from: 1, opacity: 0.4 },
  { from: 2, opacity: 0.6 },
]

/** A theme colour's name, and how strongly to paint it. */
export function tintOf(changePct) {
  if (!changePct) return { color: 'control', opacity: TINTS[0].opacity }
  const { opacity } = TINTS.filter(({ from }) => Math.abs(changePct) >= from).pop()
  return { color: changePct > 0 ? 'call' : 'put', opacity }
}

const sum = (values) => values.reduce((total, value) => total + value, 0)
const largestFirst = (a, b) => b.share - a.share

function sectorOf(quote) {
  if (!quote) return 'No quote'
  return quote.sector ?? (quote.type === 'index' ? 'Indexes' : 'Other')
}

/**
 * `[{ name, share, members: [{ symbol, share, changePct }] }]`, largest first; shares add up to 1.
 * A symbol without a market value weighs the mean of the others, which is an equal share of the list.
 */
export function groupBySector(symbols, quotes) {
  const quoteOf = new Map(quotes.map((quote) => [quote.symbol, quote]))
  const values = symbols.map((symbol) => quoteOf.get(symbol)?.marketValue)
  const known = values.filter((value) => value > 0)
  const mean = known.length > 0 ? sum(known) / known.length : 1

  const members = symbols.map((symbol, index) => ({
    symbol,
    share: (values[index] > 0 ? values[index] : mean) / (mean * symbols.length),
    changePct: quoteOf.get(symbol)?.changePct ?? null,
  }))
  return [...groupBy(members, ({ symbol }) => sectorOf(quoteOf.get(symbol)))]
    .map(([name, members]) => ({
      name,
      share: sum(members.map(({ share }) => share)),
      members: members.sort(largestFirst),
    }))
    .sort(largestFirst)
}

const boxOf = ({ x0, x1, y0, y1 }) => ({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 })

function fitsHeading(node) {
  const { width, height } = boxOf(node)
  return node.depth === 1 && width >= SMALLEST_HEADED.width && height >= SMALLEST_HEADED.height
}

/** The treemap's `tiles` and sector `headings`, each with its `box`. Those that have no room are left out. */
export function layOutSectors(sectors, { width, height }) {
  const root = hierarchy({ members: sectors }, ({ members }) => members).sum((item) =>
    item.symbol ? item.share : 0,
  )
  // Noted during the layout, since rounding afterwards can carry a box over the threshold.
  const headed = new Set()
  function headingRoom(node) {
    if (fitsHeading(node)) headed.add(node)
    return headed.has(node) ? HEADING_HEIGHT : 0
  }
  treemap()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(({ depth }) => (depth === 0 ? 6 : 2))
    .paddingTop(headingRoom)
    .round(true)(root)
  const placed = (node) => ({ ...node.data, box: boxOf(node) })
  const tiles = root.leaves().map(placed)
  return {
    headings: [...headed].map(placed),
    tiles: tiles.filter(({ box }) => box.width > 0 && box.height > 0),
  }
}
