// The tooltip's words.
import { addKnown } from '@ovc/shared'
import { formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { listedMeasures, MEASURES, measuresOf } from './measures'

function seriesName({ root, expiry }, all) {
  const isThisYear = expiry.slice(0, 4) === all[0].expiry.slice(0, 4)
  const hasTwin = all.some((other) => other.expiry === expiry && other.root !== root)
  return formatDate(expiry, isThisYear ? 'MMM d' : 'MMM d ’yy') + (hasTwin ? ` ${root}` : '')
}

const netAt = (view, key, index) => addKnown(view.sides(key).calls[index], view.sides(key).puts[index])

/** "OI in Sep 15 SPX: 120K · Dec 15: 30K · others: 12K" */
function partsOfBar(view, key, index, hasRoomForRest) {
  const { series, strikes } = view.reply
  const { name, noun, signed, short } = MEASURES[key]
  const parts = strikes[index].parts[key].map(([place, call, put]) => ({
    label: seriesName(series[place], series),
    size: addKnown(call, put),
  }))
  if (parts.length === 0) return `No ${noun} in any expiry`
  const rest = parts.reduce((left, { size }) => left - size, netAt(view, key, index))
  const named = rest === 0 || !hasRoomForRest ? parts : [...parts, { label: 'others', size: rest }]
  return `${signed ? `Net ${noun}` : name} in ${named.map(({ label, size }) => `${label}: ${short(size)}`).join(' · ')}`
}

function seriesNote(view, metric, index) {
  const [key] = listedMeasures(metric).slice(-1)
  const { opposed, noun, exact, title } = MEASURES[key]
  const about = opposed
    ? `Net ${noun} ${exact(netAt(view, key, index))}`
    : view.reply.previousOiDate && title(view)
  return [`Max pain ${formatStrike(view.pain?.strike)}`, about].filter(Boolean).join(' · ')
}

/** One strike's own figures: `columns` of `{ key, name, noun, call, put }`, and `notes` to go under them. */
export function strikeReadout(view, metric, index) {
  const columns = listedMeasures(metric).map((key) => {
    const { name, noun, exact } = MEASURES[key]
    const { calls, puts } = view.sides(key)
    return { key, name, noun, call: exact(calls[index]), put: exact(puts[index]) }
  })
  const notes = view.isSum
    ? measuresOf(metric).map((key, _, panes) => partsOfBar(view, key, index, panes.length === 1))
    : [seriesNote(view, metric, index)]
  return { strike: view.strikes[index], columns, notes }
}

/** A readout as `Plot` gives it to a screen reader. */
export const spokenReadout = ({ strike, columns, notes }) => ({
  title: `Strike ${formatStrike(strike)}`,
  rows: [
    ...columns.flatMap(({ noun, call, put }) => [
      { label: `Call ${noun}`, value: call },
      { label: `Put ${noun}`, value: put },
    ]),
    ...notes.map((label) => ({ label, value: '' })),
  ],
})
