import { counted } from '@ovc/shared'
import { countedExpiries } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

const NO_BREAK = '\u00a0'

/** The server words a cause so that it can follow a file's name. Here it stands alone. */
export const asSentence = (cause) =>
  cause[0].toUpperCase() + cause.slice(1) + (/[.?!]$/.test(cause) ? '' : '.')

export const formatSize = ({ series, contracts }) =>
  [countedExpiries(series), counted(contracts, 'contract')]
    .map((part) => part.replace(' ', NO_BREAK))
    .join(' · ')

/** Mar 2, 2026; or 21 days, to Mar 2, 2026. `dates` are in order. */
export const formatDays = (dates) =>
  (dates.length > 1 ? `${counted(dates.length, 'day')}, to ` : '') + formatDate(dates.at(-1))

/** What one file held. */
export function formatImported(imported) {
  if (imported.length === 0) return 'Names and sectors of symbols'
  const chains = imported.filter(({ contracts }) => contracts > 0)
  const candles = imported.reduce((sum, { candles = 0 }) => sum + candles, 0)
  const symbols = [...new Set(imported.map(({ symbol }) => symbol))]
  return [
    symbols.length === 1 ? symbols[0] : counted(symbols.length, 'symbol'),
    chains.length > 0 && formatDays([...new Set(chains.map(({ oiDate }) => oiDate))].sort()),
    chains.length === 1 && formatSize(chains[0]),
    candles > 0 && counted(candles, 'candle'),
    imported.every(({ changed }) => !changed) && 'already here',
  ]
    .filter(Boolean)
    .join(' · ')
}
