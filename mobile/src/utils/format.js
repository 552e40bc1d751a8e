import { counted, withThousands } from '@ovc/shared'

export const MISSING = '—'
const MINUS = '−'
const UNITS = ['', 'K', 'M', 'B', 'T']

const orMissing =
  (format) =>
  (value, ...options) =>
    Number.isFinite(value) ? format(value, ...options) : MISSING

/** 1,234.50. A value that rounds to zero carries no sign. */
export const formatNumber = orMissing((value, digits = 0) => {
  const [whole, fraction] = Math.abs(value).toFixed(digits).split('.')
  const text = withThousands(whole) + (fraction ? `.${fraction}` : '')
  return value < 0 && /[1-9]/.test(text) ? MINUS + text : text
})

/** Cents. Under a dollar, where shares trade in hundredths of a cent, up to two more digits: 0.05, 0.4312. */
export const formatPrice = (value) =>
  Math.abs(value) < 1 ? formatNumber(value, 4).replace(/0{1,2}$/, '') : formatNumber(value, 2)

export function formatSigned(value, digits = 2) {
  const text = formatNumber(value, digits)
  return value > 0 && /[1-9]/.test(text) ? `+${text}` : text
}

/** Both take percent, not a fraction. */
export const formatPercent = orMissing((percent, digits = 2) => `${formatNumber(percent, digits)}%`)
export const formatSignedPercent = orMissing((percent, digits = 2) => `${formatSigned(percent, digits)}%`)

export const formatIv = orMissing((fraction, digits = 1) => formatPercent(fraction * 100, digits))

/** As traders write it: 4450, 102.5. */
export const formatStrike = orMissing((strike) => String(Number(strike.toFixed(3))))

/** 950, 1.2K, 34.5K, 345K, 3.4M. */
export const formatCompact = orMissing((value) => {
  let scaled = Math.abs(value)
  let unit = 0
  for (; scaled >= 999.5 && unit < UNITS.length - 1; unit++) scaled /= 1000
  const digits = unit > 0 && scaled < 99.95 ? 1 : 0
  return (value < 0 ? MINUS : '') + Number(scaled.toFixed(digits)) + UNITS[unit]
})

/** Three significant digits: 950, 1.25K, 34.5K, 3.40M. */
export function formatTotal(value) {
  if (!Number.isFinite(value)) return MISSING
  const rounded = Number(value.toPrecision(3))
  const unit = Math.min(UNITS.length - 1, Math.floor(Math.log10(Math.abs(rounded) || 1) / 3))
  if (unit <= 0) return formatNumber(rounded)
  const scaled = rounded / 1000 ** unit
  return formatNumber(scaled, Math.max(0, 2 - Math.floor(Math.log10(Math.abs(scaled))))) + UNITS[unit]
}

/** In full for as long as that fits a narrow phone's column: 99,999, 100K. */
export const formatContracts = (count) =>
  Math.abs(count) < 100_000 ? formatNumber(count) : formatCompact(count)

export const countedExpiries = (count) => counted(count, 'expiry', 'expiries')
