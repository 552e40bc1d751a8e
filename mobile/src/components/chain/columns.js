import { formatCompact, formatIv, formatNumber, formatPrice, formatSigned, MISSING } from '@/src/utils/format'

// A bar grows in steps, so that a new largest count does not redraw every row by a hair.
const BAR_STEPS = 24

const formatContracts = (count) => (count < 100_000 ? formatNumber(count) : formatCompact(count))

/** Three decimals, and fewer as the figure grows, so that it keeps one width. */
function formatGreek(value) {
  const size = Math.abs(value)
  return formatNumber(value, size < 9.9995 ? 3 : size < 99.995 ? 2 : size < 999.95 ? 1 : 0)
}

const price = (value) => ({ text: formatPrice(value), price: value, faint: !value })
const figure = (text) => ({ text, faint: text === MISSING })
const count = (value, peak) => ({
  text: formatContracts(value),
  faint: value === 0,
  bar: value > 0 ? Math.ceil((value / peak) * BAR_STEPS) / BAR_STEPS : 0,
})
const greek = (key, label, format = formatGreek) => ({
  key,
  label,
  cell: ({ values }) => figure(format(values?.[key])),
})

/**
 * Every column, from the strike outwards. `cell({ contract, values, parity, peaks })` gives its `text`, and may add
 * `faint`, a `price` that flashes, a `bar` from 0 to 1, and a `flag`. `name` is for where `label` is too short.
 */
export const COLUMNS = [
  { key: 'bid', label: 'Bid', cell: ({ contract: { bid } }) => price(bid >= 0 ? bid : null) },
  { key: 'ask', label: 'Ask', cell: ({ contract: { ask } }) => price(ask > 0 ? ask : null) },
  // Files write 0 for a contract that has never traded.
  { key: 'last', label: 'Last', cell: ({ contract: { last } }) => price(last > 0 ? last : null) },
  {
    key: 'volume',
    label: 'Vol',
    name: 'Volume',
    cell: ({ contract: { volume, openInterest }, peaks }) => ({
      ...count(volume, peaks.volume),
      flag: volume > openInterest ? '> OI' : null,
    }),
  },
  {
    key: 'openInterest',
    label: 'OI',
    name: 'Open interest',
    cell: ({ contract, peaks }) => count(contract.openInterest, peaks.openInterest),
  },
  greek('iv', 'IV', formatIv),
  greek('delta', 'Delta'),
  greek('gamma', 'Gamma', (gamma) => formatNumber(gamma, 4)),
  greek('theta', 'Theta'),
  greek('vega', 'Vega'),
  greek('rho', 'Rho'),
  {
    key: 'parityGap',
    label: 'Parity',
    name: 'Parity gap',
    cell: ({ parity }) => ({
      ...figure(formatSigned(parity?.gap)),
      flag: parity?.beyondSpread ? '> spread' : null,
    }),
  },
].map((column) => ({ name: column.label, ...column }))

export const PRESETS = [
  { value: 'prices', label: 'Prices', keys: ['bid', 'ask', 'last'] },
  { value: 'activity', label: 'Activity', keys: ['volume', 'openInterest'] },
  { value: 'greeks', label: 'Greeks', keys: ['iv', 'delta', 'gamma', 'theta', 'vega', 'rho'] },
  { value: 'all', label: 'All', keys: COLUMNS.map(({ key }) => key) },
]

export const presetKeys = (name) => PRESETS.find(({ value }) => value === name).keys
export const columnsOf = (keys) => COLUMNS.filter(({ key }) => keys.includes(key))

/** The preset that has exactly these columns, if any. */
export const presetOf = (keys) =>
  PRESETS.find(
    (preset) => preset.keys.length === keys.length && keys.every((key) => preset.keys.includes(key)),
  )?.value
