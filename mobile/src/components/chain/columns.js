import { chanceInTheMoney, midPrice } from '@ovc/shared'
import {
  formatContracts,
  formatIv,
  formatNumber,
  formatPrice,
  formatSigned,
  MISSING,
} from '@/src/utils/format'
import { formatCents, formatGamma, formatGreek, formatShare, isVolumeAboveOi } from './figures'

// A bar grows in steps, so that a new largest count does not redraw every row by a hair.
const BAR_STEPS = 24

// Half a cent shows where it is much of the price. Elsewhere it rounds up, or 6.775 would read as a count.
const formatMid = (mid) => formatPrice(mid && mid + 1e-9)

const figure = (text) => ({ text, faint: text === MISSING })
const price = (value, quotedAt, format = formatPrice) =>
  quotedAt && value !== null
    ? { text: format(value), faint: true, flag: quotedAt, said: `old quote ${quotedAt}` }
    : { text: format(value), faint: !value, price: value }
const count = (value, peak) => ({
  text: formatContracts(value),
  faint: !value,
  bar: value > 0 ? Math.ceil((value / peak) * BAR_STEPS) / BAR_STEPS : 0,
})
const greek = (key, label, format = formatGreek) => ({
  key,
  label,
  cell: ({ values }) => figure(format(values?.[key])),
})
const part = (key, label, name, format) => ({
  key,
  label,
  name,
  cell: ({ parts }) => figure(format(parts[key])),
})

/**
 * Every column. `cell(figures)`, given those of rowViews.js, returns its `text`, and may add `faint` or `loud`, a `price` that
 * flashes, a `bar` from 0 to 1, and a `flag` with how it is `said`. `name` is for where `label` is too short.
 */
export const COLUMNS = [
  { key: 'bid', label: 'Bid', cell: ({ quote, quotedAt }) => price(quote.bid, quotedAt) },
  { key: 'ask', label: 'Ask', cell: ({ quote, quotedAt }) => price(quote.ask, quotedAt) },
  { key: 'last', label: 'Last', cell: ({ quote, quotedAt }) => price(quote.last, quotedAt) },
  {
    key: 'mid',
    label: 'Mid',
    cell: ({ quote, quotedAt }) => price(midPrice(quote), quotedAt, formatMid),
  },
  part('spreadShare', 'Spread', 'Spread %', formatShare),
  part('timeValue', 'Time', 'Time value', formatCents),
  {
    key: 'volume',
    label: 'Vol',
    name: 'Volume',
    cell: ({ contract, peaks }) => ({
      ...count(contract.volume, peaks.volume),
      ...(isVolumeAboveOi(contract) && { loud: true, flag: '> OI', said: 'above OI' }),
    }),
  },
  {
    key: 'openInterest',
    label: 'OI',
    name: 'Open interest',
    cell: ({ contract, peaks }) => count(contract.openInterest, peaks.openInterest),
  },
  {
    key: 'oiChange',
    label: 'OI chg',
    name: 'OI change',
    cell: ({ contract: { oiChange } }) => ({
      text: (oiChange > 0 ? '+' : '') + formatContracts(oiChange),
      faint: !oiChange,
    }),
  },
  {
    key: 'volumeToOi',
    label: 'Vol/OI',
    name: 'Volume ÷ OI',
    cell({ contract: { volume, openInterest } }) {
      const ratio = volume !== null && openInterest > 0 ? volume / openInterest : null
      return { text: formatNumber(ratio, ratio < 99.995 ? 2 : 0), faint: !ratio }
    },
  },
  greek('iv', 'IV', formatIv),
  greek('delta', 'Delta'),
  greek('gamma', 'Gamma', formatGamma),
  greek('theta', 'Theta'),
  greek('vega', 'Vega'),
  greek('rho', 'Rho'),
  {
    key: 'parityGap',
    label: 'Parity',
    name: 'Parity gap',
    cell: ({ parity }) => ({
      ...figure(formatSigned(parity?.gap)),
      ...(parity?.beyondSpread && { loud: true, flag: '> spread', said: 'above spread' }),
    }),
  },
  part('breakEven', 'B/E', 'Breakeven', formatPrice),
  {
    key: 'chance',
    label: 'ITM %',
    name: 'Chance in the money',
    cell: ({ contract, values, inputs }) =>
      figure(formatShare(values && chanceInTheMoney(contract, values.iv, inputs))),
  },
  part('sellerYield', 'Yield', 'Seller’s yield', formatShare),
].map((column) => ({ name: column.label, ...column }))

const KEYS = COLUMNS.map(({ key }) => key)
const PRICES = ['bid', 'ask', 'last']
const GREEKS = ['iv', 'delta', 'gamma', 'theta', 'vega', 'rho']

/** Keys run from the strike outwards. Three columns a side fit on a phone. */
export const PRESETS = [
  {
    value: 'all',
    label: 'All',
    keys: [...new Set(['mid', 'volume', 'openInterest', ...PRICES, ...GREEKS, ...KEYS])],
  },
  { value: 'prices', label: 'Prices', keys: PRICES },
  { value: 'activity', label: 'Activity', keys: ['volume', 'openInterest', 'oiChange', 'volumeToOi'] },
  { value: 'greeks', label: 'Greeks', keys: GREEKS },
  {
    value: 'sell',
    label: 'Sell',
    keys: [
      'bid',
      'delta',
      'sellerYield',
      'chance',
      'breakEven',
      'spreadShare',
      'openInterest',
      'iv',
      'theta',
    ],
  },
]

export const columnsOf = (keys) => keys.map((key) => COLUMNS[KEYS.indexOf(key)])

const FIRST_PRESETS = {
  'bid,ask,last': 'prices',
  'volume,openInterest': 'activity',
  'iv,delta,gamma,theta,vega,rho': 'greeks',
  'bid,ask,last,volume,openInterest,iv,delta,gamma,theta,vega,rho,parityGap': 'all',
}

/** The first release stored only a set of keys, a preset's or the trader's own. This gives its `{ preset, mine }`. */
export function choiceOfStoredKeys(stored) {
  if (!stored) return { preset: 'all', mine: null }
  const keys = KEYS.filter((key) => stored.includes(key))
  const preset = FIRST_PRESETS[keys.join()]
  return preset ? { preset, mine: null } : { preset: 'mine', mine: keys }
}
