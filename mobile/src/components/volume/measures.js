// What the chart can plot. The chart, its toggle, tooltip, totals, picture and CSV all read these tables.
import { formatCompact, formatNumber, formatSigned, formatTotal } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

const withPlus = (format) => (value) => (value > 0 ? '+' : '') + format(value)
const inDollars = (format) => (value) => format(value).replace(/\d/, '$$$&')
const counts = { exact: formatNumber, total: formatTotal, short: formatCompact }

/**
 * - `field` follows "call" and "put" in a row of figures by strike. Where one series' rows lack it,
 *   `sidesOf(analysis)` gives `{ calls, puts }`.
 * - `name` heads its column, `noun` follows "Call" or "Put", and `title(view)` heads its pane.
 * - `exact`, `total` and `short` write a value in the tooltip, in the totals and on a marker.
 * - A `signed` measure has bars either side of zero, and a net in place of a put/call ratio. An `opposed` one's calls
 *   and puts never share a side. `flipOf(analysis)` gives the price at which its total changes sign.
 */
export const MEASURES = {
  volume: {
    field: 'Volume',
    name: 'Volume',
    noun: 'volume',
    title: () => 'Volume',
    unknown: 'No volume on record',
    ...counts,
  },
  oi: {
    field: 'OI',
    name: 'OI',
    noun: 'OI',
    title: () => 'Open interest',
    unknown: 'No OI on record',
    ...counts,
  },
  change: {
    field: 'OIChange',
    name: 'Change',
    noun: 'OI change',
    title: ({ reply: { previousOiDate } }) =>
      previousOiDate ? `OI change since ${formatDate(previousOiDate, 'MMM d')}` : 'OI change',
    unknown: 'No earlier day’s OI to compare with',
    signed: true,
    exact: (value) => formatSigned(value, 0),
    total: withPlus(formatTotal),
    short: withPlus(formatCompact),
  },
  gamma: {
    field: 'Gamma',
    sidesOf: ({ gamma }) => gamma,
    flipOf: ({ gammaFlip }) => gammaFlip,
    name: 'Gamma',
    noun: 'gamma',
    title: () => 'Gamma, $ per 1% move',
    unknown: 'No gamma without quotes that give an IV',
    signed: true,
    opposed: true,
    exact: inDollars(formatTotal),
    total: inDollars(formatTotal),
    short: inDollars(formatCompact),
  },
}

/** The toggle's choices, each with a pane for every one of its `measures`. */
export const METRICS = [
  { value: 'volume', label: 'Volume', measures: ['volume'] },
  { value: 'oi', label: 'OI', measures: ['oi'] },
  { value: 'both', label: 'Both', measures: ['volume', 'oi'] },
  { value: 'change', label: 'Change', measures: ['change'] },
  { value: 'gamma', label: 'Gamma', measures: ['gamma'] },
]

export const measuresOf = (metric) => METRICS.find(({ value }) => value === metric).measures

/** The three measures that the tooltip and the totals list: volume, OI, and the one on show or else the change. */
export const listedMeasures = (metric) =>
  [...new Set(['volume', 'oi', ...measuresOf(metric), 'change'])].slice(0, 3)
