// One figure of one series on one date, such as its volume, as any number of snapshots reported it.
//
// Each contract keeps the value observed last. Whether a report counts at all can depend on what was observed before
// it, which may arrive later. So a report in doubt is kept whole, and is judged each time the figure is settled.
import { aligned, countRows, isSameColumn } from '../../snapshots/columns.js'

/** Fewer contracts than this are no evidence about a vendor. */
export const ENOUGH_CONTRACTS = 5
const BLANKED_SHARE = 0.9
// More updates than this in a day are a live feed, which comes in order, so its older reports are judged for good.
const MOST_UPDATES_IN_ANY_ORDER = 24
const REPORTS_KEPT_OF_A_LIVE_FEED = 2

export const NO_FIGURE = {
  // The reports beyond doubt, merged. `times` is a column, or one time for every row. `since` is the earliest.
  values: null,
  times: null,
  since: null,
  /** `[{ values, note, times }]`. A report that is repeated keeps its first and last time. */
  doubted: [],
  updates: 0,
}

export const timeAt = ({ times }, row) => (typeof times === 'number' ? times : times[row])

/** Whether a report has enough zeros that `isBlanked` might hold. */
export function mayBeBlanked(values) {
  const zeros = countRows(values, (row) => values[row] === 0)
  return zeros >= ENOUGH_CONTRACTS && zeros >= countRows(values, (row) => values[row] > 0)
}

/** Whether nearly all of a report's contracts that had the figure arrive with none. */
export function isBlanked({ values }, hadFigure) {
  const lost = countRows(values, (row) => values[row] === 0 && hadFigure(row))
  if (lost < ENOUGH_CONTRACTS) return false
  return lost / (lost + countRows(values, (row) => values[row] > 0 && hadFigure(row))) >= BLANKED_SHARE
}

/** `figure` itself, when the report changes nothing. */
function merged(figure, values, time) {
  const since = Math.min(time, figure.since ?? time)
  const { values: known, times: knownTimes } = figure
  if (!known) return { ...figure, values, times: time, since }

  const hasOneTime = typeof knownTimes === 'number'
  let result = values
  let times = time
  let isChanged = since !== figure.since
  for (let row = 0; row < values.length; row++) {
    const isGiven = !Number.isNaN(values[row])
    const knownAt = hasOneTime ? knownTimes : knownTimes[row]
    if (Number.isNaN(known[row])) isChanged ||= isGiven
    else if (isGiven && knownAt <= time) isChanged ||= knownAt < time || known[row] !== values[row]
    else {
      if (result === values) [result, times] = [values.slice(), new Float64Array(values.length).fill(time)]
      result[row] = known[row]
      times[row] = knownAt
    }
  }
  return isChanged ? { ...figure, values: result, times, since } : figure
}

function withDoubted(figure, { values, note = null }, time) {
  const twin = figure.doubted.find((other) => other.note === note && isSameColumn(other.values, values))
  const [first, last] = twin ? [twin.times[0], twin.times.at(-1)] : []
  if (first <= time && time <= last) return figure
  const report = twin
    ? { ...twin, times: [Math.min(first, time), Math.max(last, time)] }
    : { values, note, times: [time] }
  return { ...figure, doubted: [...figure.doubted.filter((other) => other !== twin), report] }
}

const blanks = (values, others) => isBlanked({ values }, (row) => others[row] > 0)

// At equal times the later arrival wins, so that a finished download replaces its own first half. Blanks correct
// nothing: a file dated by its last trade has the same time after the vendor has zeroed it overnight.
function withCorrections(figure, values, time) {
  return figure.doubted.reduce((current, report) => {
    if (!report.times.includes(time)) return current
    if (blanks(values, report.values) || blanks(report.values, values)) return current
    const corrected = report.values.map((value, row) =>
      Number.isNaN(value + values[row]) ? value : values[row],
    )
    if (isSameColumn(corrected, report.values)) return current
    const times = report.times.filter((other) => other !== time)
    const doubted = current.doubted.filter((other) => other !== report)
    if (times.length > 0) doubted.push({ ...report, times })
    return withDoubted({ ...current, doubted }, { ...report, values: corrected }, time)
  }, figure)
}

/** The figure with `{ values, isDoubted?, note? }` taken in; `figure` itself, when that changes nothing. */
export function withReport(figure, report, time) {
  if (report.values.every(Number.isNaN)) return figure
  const corrected = withCorrections(figure, report.values, time)
  const result = report.isDoubted
    ? withDoubted(corrected, report, time)
    : merged(corrected, report.values, time)
  return result === figure ? figure : { ...result, updates: figure.updates + 1 }
}

/** The doubted reports as `[{ report, time }]`, in the order observed. */
export const doubtedInOrder = ({ doubted }) =>
  doubted.flatMap((report) => report.times.map((time) => ({ report, time }))).sort((a, b) => a.time - b.time)

/** The `{ values, times }` that stand, without each report for which `isVoid(report, hadFigure)` holds. */
export function settle(figure, isVoid = isBlanked) {
  const accepted = []
  return doubtedInOrder(figure).reduce((standing, { report, time }) => {
    const earlier = figure.since !== null && figure.since <= time ? [figure.values, ...accepted] : accepted
    if (isVoid(report, (row) => earlier.some((values) => values[row] > 0))) return standing
    accepted.push(report.values)
    return merged(standing, report.values, time)
  }, figure)
}

/** Keeps a live feed's figure from growing with each update. */
export function compact(figure, isVoid) {
  const surplus = figure.doubted.length - REPORTS_KEPT_OF_A_LIVE_FEED
  if (figure.updates <= MOST_UPDATES_IN_ANY_ORDER || surplus <= 0) return figure
  const reports = figure.doubted.toSorted((a, b) => a.times.at(-1) - b.times.at(-1))
  return {
    ...settle({ ...figure, doubted: reports.slice(0, surplus) }, isVoid),
    doubted: reports.slice(surplus),
  }
}

/** The same figure over more contracts. */
export function widened(figure, fromIds, toIds) {
  const widen = (column) => (column instanceof Float64Array ? aligned(column, fromIds, toIds) : column)
  const doubted = figure.doubted.map((report) => ({ ...report, values: widen(report.values) }))
  return { ...figure, values: widen(figure.values), times: widen(figure.times), doubted }
}
