// Which strikes are listed, and where the list is scrolled to. Rows have one height, so every position is exact.
//
// A list is `{ strikes, money, height, count, series, day, request, target }`: all of a series' strikes, how many to
// show, the trader's latest `request`, and the strike that it comes to here, if any.
// A centre is what lies mid-screen: the spot divider (no `strike`), or a point `within` a strike's row, from 0 to 1.
import { lowerBound, nearestIndex } from '@ovc/shared'
import { ROW_HEIGHT } from './tableLayout'

const ROWS_BEYOND_SCREEN = 6
// A strike this near the end of a range gets a range of its own.
const EDGE_ROWS = 2
const EVERY_STRIKE = { low: 0, high: Infinity }

const clamp = (value, least, most) => Math.max(least, Math.min(value, most))

export const rowAt = (offset) => Math.floor(offset / ROW_HEIGHT)
const screenful = (height) => Math.ceil(height / ROW_HEIGHT) + 1
const slotCount = (height) => screenful(height) + 2 * ROWS_BEYOND_SCREEN
const firstMounted = ({ strikes, list: { height } }, top) =>
  clamp(top - ROWS_BEYOND_SCREEN, 0, strikes.length - slotCount(height))

/** `count` strikes around the money, or around `strike` if that is not well among them. */
function rangeAround({ strikes, money, count }, strike) {
  if (count === 'all' || strikes.length <= count) return EVERY_STRIKE
  const firstAround = (index) => clamp(index - count / 2, 0, strikes.length - count)
  const home = firstAround(lowerBound(strikes, money))
  const away = strike ? firstAround(nearestIndex(strikes, strike)) : home
  const first = Math.abs(away - home) < count / 2 - EDGE_ROWS ? home : away
  return { low: strikes[first], high: strikes[first + count - 1] }
}

const holdsMoney = ({ low, high }, { strikes, money }) => {
  const listed = clamp(money, strikes[0], strikes.at(-1))
  return listed >= low && listed <= high
}

// Moving the range would change the rows under the reader, so it only grows.
function rangeAfterRefresh({ range, list: before }, list) {
  const isGone = !list.strikes.some((strike) => strike >= range.low && strike <= range.high)
  if (!isGone && (holdsMoney(range, list) || !holdsMoney(range, before))) return range
  const { low, high } = rangeAround(list)
  return { low: Math.min(low, range.low), high: Math.max(high, range.high) }
}

const showing = (list, range) => ({
  list,
  range,
  strikes: list.strikes.filter((strike) => strike >= range.low && strike <= range.high),
})

function centreAt({ strikes, list }, offset) {
  const position = (offset + list.height / 2) / ROW_HEIGHT
  const index = clamp(Math.floor(position), 0, strikes.length - 1)
  return { strike: strikes[index], within: clamp(position - index, 0, 1) }
}

function isInView({ strikes, list }, offset, strike) {
  const index = strikes.indexOf(strike)
  return index >= 0 && index * ROW_HEIGHT >= offset && (index + 1) * ROW_HEIGHT <= offset + list.height
}

function jumpTo(shown, centre, drift) {
  const { strikes, list } = shown
  const row = centre.strike
    ? nearestIndex(strikes, centre.strike) + centre.within
    : lowerBound(strikes, list.money)
  const offset = Math.round(
    clamp(row * ROW_HEIGHT - list.height / 2, 0, strikes.length * ROW_HEIGHT - list.height),
  )
  return {
    ...shown,
    centre,
    origin: firstMounted(shown, rowAt(offset)),
    drift,
    offset,
    jump: {},
    leastHeight: 0,
  }
}

function holdStill(shown, centre, previous, offset) {
  const { strike } = centreAt(previous, offset)
  const added = nearestIndex(shown.strikes, strike) - nearestIndex(previous.strikes, strike)
  const rows = Math.max(added, -rowAt(Math.max(0, offset)))
  const kept = offset + rows * ROW_HEIGHT
  return {
    ...shown,
    centre,
    origin: previous.origin + added,
    drift: previous.drift + rows,
    offset: kept,
    jump: previous.jump,
    // A list shorter than the screen needs room below it to scroll by as much.
    leastHeight: added === 0 ? previous.leastHeight : kept + shown.list.height,
  }
}

function placeAfter(list, previous, offset) {
  const before = previous.list
  const { request, target } = list
  const isSameSeries = list.series === before.series
  // A delta is asked for again in each series and on each day.
  const isAsked = request.delta
    ? Boolean(target) && (request !== before.request || !isSameSeries || list.day !== before.day)
    : request !== before.request && !(request.mayStay && isInView(previous, offset, target))
  if (isAsked)
    return jumpTo(showing(list, rangeAround(list, target)), { strike: target, within: 0.5 }, previous.drift)

  // Until the trader scrolls, the centre is the one asked for, even where a coarse or short ladder cannot show it.
  const centre = Math.abs(offset - previous.offset) > 1 ? centreAt(previous, offset) : previous.centre
  if (!isSameSeries || list.count !== before.count)
    return jumpTo(showing(list, rangeAround(list, centre.strike)), centre, previous.drift)

  const shown = showing(list, rangeAfterRefresh(previous, list))
  return list.height === before.height
    ? holdStill(shown, centre, previous, offset)
    : jumpTo(shown, centre, previous.drift)
}

/**
 * How a list is placed, given the `previous` placement and the `offset` that it has been scrolled to since.
 * A refresh leaves the rows on screen where they are, and adds the rows that came in above them to `drift`.
 * Anything else is a new `jump`, to the target or else to the same centre. `origin` is the row that has the first slot.
 */
export function placeList(list, previous, offset) {
  // A list that is loading has no place of its own, so it carries the last one's.
  const last = previous?.strikes.length === 0 ? previous.last : previous && { placement: previous, offset }
  if (list.strikes.length === 0)
    return { ...jumpTo(showing(list, EVERY_STRIKE), {}, previous?.drift ?? 0), last }
  if (!last)
    return jumpTo(showing(list, rangeAround(list, list.target)), { strike: list.target, within: 0.5 }, 0)
  const placement = placeAfter(list, last.placement, last.offset)
  return last.placement === previous ? placement : { ...placement, drift: previous.drift, jump: {} }
}

/** The `[first, end)` rows in view, when the one at `top` is the first. */
export const rowsOnScreen = ({ strikes, list }, top) => ({
  first: Math.max(0, top),
  end: Math.min(strikes.length, top + screenful(list.height)),
})

/**
 * The rows to mount, as `[{ index, slot, isAside }]`; those aside are over a row off screen. A row that leaves at one end gives its slot to the one that enters at
 * the other. They come in the order of their slots, since reordering views costs far more than refilling one.
 */
export function mountedRows(placement, top) {
  const slots = slotCount(placement.list.height)
  const first = firstMounted(placement, top)
  const onScreen = rowsOnScreen(placement, top)
  const rows = []
  for (let slot = 0; slot < slots; slot++) {
    const index = first + ((((placement.origin + slot - first) % slots) + slots) % slots)
    const isAside = index < onScreen.first - 1 || index > onScreen.end
    if (index < placement.strikes.length) rows.push({ index, slot, isAside })
  }
  return rows
}
