import { groupBy } from '@ovc/shared'
import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy'

export const HEADING_HEIGHT = 18
const SMALLEST_HEIGHT = HEADING_HEIGHT + 20
// The least share that a sector is drawn with rises from here until every name fits.
const LOWEST_FLOOR = 0.005
const FLOOR_STEP = 1.1

const SHORT_NAMES = {
  'Information Technology': 'Tech',
  Technology: 'Tech',
  'Communication Services': 'Comms',
  'Consumer Discretionary': 'Discret.',
  'Consumer Staples': 'Staples',
  Financials: 'Finance',
  'Health Care': 'Health',
  Industrials: 'Industry',
  'Real Estate': 'Property',
}
// A longer name that has no short one ends in an ellipsis.
const MOST_LETTERS = 11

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
 * `[{ name, share, members: [{ symbol, share, quote }] }]`, largest first; shares add up to 1.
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
    quote: quoteOf.get(symbol),
  }))
  return [...groupBy(members, ({ quote }) => sectorOf(quote))]
    .map(([name, members]) => ({
      name,
      share: sum(members.map(({ share }) => share)),
      members: members.sort(largestFirst),
    }))
    .sort(largestFirst)
}

const boxOf = ({ x0, x1, y0, y1 }) => ({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 })

const shortNameOf = (name) => SHORT_NAMES[name] ?? name
const widthFor = (letters) => 6.8 * letters + 6

function isCramped(node) {
  const { width, height } = boxOf(node)
  const letters = Math.min(shortNameOf(node.data.name).length, MOST_LETTERS)
  return width < widthFor(letters) || height < SMALLEST_HEIGHT
}

// Sectors under the `floor` are all drawn at it, so that none outgrows a larger one.
function layOut(sectors, floor, { width, height }) {
  const scaled = sectors.map((sector) => {
    const scale = Math.max(1, floor / sector.share)
    return {
      ...sector,
      members: sector.members.map((member) => ({ ...member, weight: member.share * scale })),
    }
  })
  const root = hierarchy({ members: scaled }, ({ members }) => members).sum(({ weight }) => weight ?? 0)
  return treemap()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(({ depth }) => (depth === 0 ? 6 : 2))
    .paddingTop(({ depth }) => (depth === 1 ? HEADING_HEIGHT : 0))
    .round(true)(root)
}

/**
 * The treemap's `tiles` and sector `headings`, each with its `box`. Every sector has room for its `label`, for which
 * a small one is drawn larger than its share. A tile that has no room is left out.
 */
export function layOutSectors(sectors, size) {
  const crampedIn = ({ children }) => children.filter(isCramped).length
  let root = layOut(sectors, 0, size)
  for (let floor = LOWEST_FLOOR; floor < 1 && crampedIn(root) > 0; floor *= FLOOR_STEP) {
    const tried = layOut(sectors, floor, size)
    if (crampedIn(tried) < crampedIn(root)) root = tried
  }

  const placed = (node) => ({ ...node.data, box: boxOf(node) })
  const labelOf = ({ name, box }) => (box.width >= widthFor(name.length) ? name : shortNameOf(name))
  return {
    headings: root.children.map(placed).map((sector) => ({ ...sector, label: labelOf(sector) })),
    tiles: root
      .leaves()
      .map(placed)
      .filter(({ box }) => box.width > 0 && box.height > 0),
  }
}
