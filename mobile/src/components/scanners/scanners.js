// What each scanner shows. A column's `cell(hit)` gives its `text`, and may give a `badge`, or the `change` that tints it.
import { ABNORMALITY_LEVELS, MIN_HISTORY_DAYS } from '@ovc/shared'
import {
  formatCompact,
  formatContracts,
  formatIv,
  formatNumber,
  formatPrice,
  formatSigned,
  formatSignedPercent,
} from '@/src/utils/format'

const choices = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }))

export const FILTERS = {
  type: {
    label: 'Option type',
    initial: 'all',
    options: choices({ all: 'All', call: 'Calls', put: 'Puts' }),
  },
  minMultiplier: {
    label: 'Minimum multiplier',
    initial: ABNORMALITY_LEVELS[0],
    options: ABNORMALITY_LEVELS.map((value) => ({ value, label: `${value}×` })),
  },
  ivType: {
    label: 'IV type',
    initial: 'both',
    options: choices({ both: 'Both', call: 'Call IV', put: 'Put IV' }),
  },
  direction: { label: 'Direction', initial: 'all', options: choices({ all: 'All', up: 'Up', down: 'Down' }) },
}

const ABNORMALITY = {
  2: { label: 'Elevated', tone: 'primary' },
  3: { label: 'High', tone: 'primary' },
  5: { label: 'Very high', tone: 'warning' },
  10: { label: 'Extreme', tone: 'warning' },
}

/** Rounded down, so that 4.96× never reads as the 5× that it did not reach. */
export const formatMultiplier = (multiplier) =>
  multiplier < 100
    ? `${formatNumber(Math.floor(multiplier * 10 + 1e-9) / 10, 1)}×`
    : `${formatNumber(Math.floor(multiplier))}×`

const figure = (label, sort, format = formatContracts) => ({
  label,
  sort,
  cell: (hit) => ({ text: format(hit[sort]) }),
})

const average = {
  label: 'Average',
  sort: 'avgVolume',
  cell: ({ exactAvgVolume: mean }) => ({ text: formatNumber(mean, mean < 10 ? 2 : mean < 100 ? 1 : 0) }),
}

const multiplier = {
  label: 'Multiplier',
  sort: 'multiplier',
  cell: (hit) => ({ text: formatMultiplier(hit.multiplier), badge: ABNORMALITY[hit.abnormality] }),
}

export const SCANNERS = {
  unusualVolume: {
    label: 'Unusual Volume',
    figure: 'Volume',
    filters: ['type', 'minMultiplier'],
    columns: [figure('Volume', 'volume'), average, multiplier],
    rule: "The day's volume against the contract's 20-day average, from 500 contracts and 2×.",
    needs: `${MIN_HISTORY_DAYS} earlier trading days`,
  },
  unusualOI: {
    label: 'Unusual OI',
    figure: 'OI',
    filters: ['type', 'minMultiplier'],
    columns: [
      figure('OI', 'openInterest'),
      figure('Change', 'oiChange', (change) => `+${formatContracts(change)}`),
      multiplier,
    ],
    rule: "Open interest against the previous trading day's, from a rise of 500 and 2×.",
    needs: 'the previous trading day',
  },
  bigMoney: {
    label: 'Big Money',
    figure: 'Volume',
    filters: ['type'],
    columns: [
      figure('Volume', 'volume'),
      figure('Last', 'last', formatPrice),
      figure('Est. prem.', 'premium', (premium) => `$${formatCompact(premium)}`),
    ],
    rule: 'Premium is an estimate from the last price: volume × last × 100, from $1M.',
  },
  topIV: {
    label: 'Top IV',
    figure: 'IV',
    bySymbol: true,
    filters: ['ivType', 'direction'],
    columns: [
      {
        label: 'IV',
        sort: 'ivNow',
        cell: ({ ivNow, ivDays }) => ({
          text: formatIv(ivNow),
          badge: ivDays && ivDays !== 30 ? { label: `${ivDays} d`, tone: 'warning' } : undefined,
        }),
      },
      {
        label: 'Change',
        sort: 'ivChange',
        cell: ({ ivChange }) => ({ text: formatSigned(ivChange && ivChange * 100), change: ivChange }),
      },
      {
        label: 'Change %',
        sort: 'move',
        cell: ({ ivChangePct }) => ({ text: formatSignedPercent(ivChangePct, 1), change: ivChangePct }),
      },
    ],
    rule: '30-day at-the-money IV against the previous close, in points and percent. Another term is named beside its IV. Change % sorts by size.',
    needs: 'the previous close',
  },
}

export const SCANNER_TABS = Object.entries(SCANNERS).map(([value, { label }]) => ({ value, label }))
