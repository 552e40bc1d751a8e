// A view is `{ columns, origin, window }`. The candle at `index` stands at x = origin + index, so nights and weekends
// take no room. `origin` absorbs the candles that a refresh drops or adds at the start, so a candle keeps its x.
import { lowerBound } from '@ovc/shared'

const OPENING_PIXELS_PER_CANDLE = 6
const FEWEST_IN_VIEW = 12
const ROOM_AFTER_NEWEST = 2

const newestOf = ({ columns, origin }) => origin + columns.count - 1

export function viewLimits(view) {
  const to = newestOf(view) + ROOM_AFTER_NEWEST
  return { from: Math.min(view.origin - 1, to - FEWEST_IN_VIEW), to, minSpan: FEWEST_IN_VIEW }
}

/** The newest candles that fit in `width` pixels. */
export function openingView(columns, width, origin = 0) {
  const { from, to } = viewLimits({ columns, origin })
  const span = Math.max(FEWEST_IN_VIEW, Math.round(width / OPENING_PIXELS_PER_CANDLE))
  return { columns, origin, window: { from: Math.max(from, to - span), to } }
}

/** The same candles in view after a refresh, unless the newest was among them: then the view follows it. */
export function refreshedView(view, columns, width) {
  const { times, count } = view.columns
  const anchor = Math.min(Math.max(Math.floor(view.window.to) - view.origin, 0), count - 1)
  const anchorNow = lowerBound(columns.times, times[anchor])
  if (columns.times[anchorNow] !== times[anchor]) return openingView(columns, width)

  const next = { ...view, columns, origin: view.origin + anchor - anchorNow }
  const added = newestOf(next) - newestOf(view)
  if (anchor < count - 1 || added === 0) return next
  return { ...next, window: { from: view.window.from + added, to: view.window.to + added } }
}

/** The indexes `[first, end)` of the candles that show, even partly, between two x values. */
export function candlesIn({ columns, origin }, { from, to }) {
  const inRange = (index) => Math.min(Math.max(index, 0), columns.count)
  return [inRange(Math.round(from - origin)), inRange(Math.round(to - origin) + 1)]
}
