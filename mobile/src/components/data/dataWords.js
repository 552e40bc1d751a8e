import { counted } from '@ovc/shared'
import { formatDate } from '@/src/utils/formatDates'

/** The server words a cause so that it can follow a file's name. Here it stands alone. */
export const asSentence = (cause) =>
  cause[0].toUpperCase() + cause.slice(1) + (/[.?!]$/.test(cause) ? '' : '.')

export const formatSize = ({ series, contracts }) =>
  `${counted(series, 'expiry', 'expiries')} · ${counted(contracts, 'contract')}`

/** Mar 2, 2026; or 21 days, to Mar 2, 2026. `dates` are in order. */
export const formatDays = (dates) =>
  (dates.length > 1 ? `${counted(dates.length, 'day')}, to ` : '') + formatDate(dates.at(-1))

/** What one file held. */
export function formatImported(imported) {
  if (imported.length === 0) return 'Added. It holds prices or names, and no options chain.'
  const symbols = [...new Set(imported.map(({ symbol }) => symbol))]
  return [
    symbols.length === 1 ? symbols[0] : counted(symbols.length, 'symbol'),
    formatDays([...new Set(imported.map(({ oiDate }) => oiDate))].sort()),
    imported.length === 1 && formatSize(imported[0]),
    imported.every(({ changed }) => !changed) && 'already here',
  ]
    .filter(Boolean)
    .join(' · ')
}
