// Where the list of strikes is scrolled to. Rows have one height, so every position is exact arithmetic.
// A list is `{ strikes, money, height, listKey, request }`. A centre is what lies mid-screen: the spot divider
// (`strike` null), or a point `within` a strike's row, from 0 at its top to 1.
import { lowerBound, nearestIndex } from '@ovc/shared'
import { ROW_HEIGHT } from './tableLayout'

const ROWS_BEYOND_SCREEN = 6

const clamp = (value, least, most) => Math.max(least, Math.min(value, most))

export const rowAt = (offset) => Math.floor(offset / ROW_HEIGHT)
const screenful = ({ height }) => Math.ceil(height / ROW_HEIGHT) + 1
const slotCount = (list) => screenful(list) + 2 * ROWS_BEYOND_SCREEN
const firstMounted = (list, top) => clamp(top - ROWS_BEYOND_SCREEN, 0, list.strikes.length - slotCount(list))

function centreAt({ strikes, height }, offset) {
  const position = (offset + height / 2) / ROW_HEIGHT
  const index = clamp(Math.floor(position), 0, strikes.length - 1)
  return { strike: strikes[index], within: clamp(position - index, 0, 1) }
}

function offsetOf({ strikes, money, height }, { strike, within }) {
  const position = strike ? nearestIndex(strikes, strike) + within : lowerBound(strikes, money)
  return Math.round(clamp(position * ROW_HEIGHT - height / 2, 0, strikes.length * ROW_HEIGHT - height))
}

/**
 * How a list is placed, given the `previous` placement and the `offset` that it has been scrolled to since.
 * A refresh leaves the rows on screen where they are, and adds the rows that came in above them to `drift`.
 * Anything else is a `jump`, to the requested strike or else to the same centre.
 * `origin` is the row that has the first slot.
 */
export function placeList(list, previous, offset) {
  // Until the trader scrolls, the centre is the one asked for, even where a coarse or short ladder cannot show it.
  const scrolled = previous?.list.strikes.length > 0 && Math.abs(offset - previous.offset) > 1
  const requested = list.request !== previous?.list.request
  const centre = requested
    ? { strike: list.request.strike, within: 0.5 }
    : scrolled
      ? centreAt(previous.list, offset)
      : previous.centre

  const refreshed =
    !requested && list.listKey === previous.list.listKey && list.height === previous.list.height
  if (!refreshed || previous.list.strikes.length === 0) {
    const to = offsetOf(list, centre)
    const origin = firstMounted(list, rowAt(to))
    return { list, centre, origin, drift: previous?.drift ?? 0, offset: to, jump: {}, leastHeight: 0 }
  }

  const { strike } = centreAt(previous.list, offset)
  const added = nearestIndex(list.strikes, strike) - nearestIndex(previous.list.strikes, strike)
  const rows = Math.max(added, -rowAt(Math.max(0, offset)))
  const kept = offset + rows * ROW_HEIGHT
  return {
    ...previous,
    list,
    centre,
    origin: previous.origin + added,
    drift: previous.drift + rows,
    offset: kept,
    // A list shorter than the screen needs room below it to scroll by as much.
    leastHeight: added === 0 ? previous.leastHeight : kept + list.height,
  }
}

/** The `[first, end)` rows in view, when the one at `top` is the first. */
export const rowsOnScreen = (list, top) => ({
  first: Math.max(0, top),
  end: Math.min(list.strikes.length, top + screenful(list)),
})

/**
 * The rows to mount, as `[{ index, slot }]`. A row that leaves at one end gives its slot to the one that enters at
 * the other. They come in the order of their slots, since reordering views costs far more than refilling one.
 */
export function mountedRows({ list, origin }, top) {
  const slots = slotCount(list)
  const first = firstMounted(list, top)
  const rows = []
  for (let slot = 0; slot < slots; slot++) {
    const index = first + ((((origin + slot - first) % slots) + slots) % slots)
    if (index < list.strikes.length) rows.push({ index, slot })
  }
  return rows
}
