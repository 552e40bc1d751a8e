// How a contract's figures are written and typed, alike in the chain and in Contract detail.
import { formatCompact, formatIv, formatNumber } from '@/src/utils/format'
import { formatMarketClock, formatMarketDate } from '@/src/utils/formatDates'

/** A bid of 0 is a quote, but files write 0 for no ask, and for a contract that has never traded. */
export const quotedPrices = ({ bid, ask, last }) => ({
  bid: bid >= 0 ? bid : null,
  ask: ask > 0 ? ask : null,
  last: last > 0 ? last : null,
})

/** When an old quote was made: its time, or its date if that is another day's or the source gave no time. */
export function oldQuoteLabel({ oldQuoteTime }, { pricedAt, hasClockTime }) {
  if (!oldQuoteTime) return null
  const day = formatMarketDate(oldQuoteTime, 'MMM d')
  const isSameDay = day === formatMarketDate(pricedAt, 'MMM d')
  return isSameDay && hasClockTime !== false ? formatMarketClock(oldQuoteTime) : day
}

export const isVolumeAboveOi = ({ volume, openInterest }) => openInterest !== null && volume > openInterest

/** For a figure that is worked out, whose further digits no quote has. */
export const formatCents = (price) => formatNumber(price, 2)

/** 12%, 12.5% */
export const formatIvAxis = (fraction) => `${Number((fraction * 100).toFixed(2))}%`

/** Three decimals, and fewer as the figure grows, so that it keeps one width. */
export function formatGreek(value) {
  const size = Math.abs(value)
  return formatNumber(value, size < 9.9995 ? 3 : size < 99.995 ? 2 : size < 999.95 ? 1 : 0)
}

/** Four decimals, or as many as show two digits: NDX's gamma is a few hundred-thousandths. */
export function formatGamma(gamma) {
  const digits = gamma ? 1 - Math.floor(Math.log10(Math.abs(gamma))) : 0
  return formatNumber(gamma, Math.max(4, Math.min(digits, 8)))
}

/** A fraction as 4.5%, 450% or 45K%: a yield a year is huge on the last day. */
export const formatShare = (fraction) =>
  fraction >= 100 ? `${formatCompact(fraction * 100)}%` : formatIv(fraction, fraction < 0.9995 ? 1 : 0)

/** 30-delta put */
export const formatDeltaName = ({ delta, type }) => `${Number((delta * 100).toFixed(1))}-delta ${type}`

/** A typed strike, or null. A comma groups thousands in 4,450, and is the point of a European keypad in 102,5. */
export function parseStrike(text) {
  const typed = text.trim().replace(/^\$/, '')
  const plain = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(typed)
    ? typed.replace(/,/g, '')
    : typed.replace(',', '.')
  return (/^(\d+\.?\d*|\.\d+)$/.test(plain) && Number(plain)) || null
}

/** The size of a typed delta, or null. Traders write the same put's as 30, 30%, 0.3 or −0.30. */
export function parseDelta(text) {
  const [, digits, percent] = /^[-−+]?([^%]*)(%?)$/.exec(text.trim()) ?? []
  const size = digits && parseStrike(digits)
  if (!size || size >= 100) return null
  return size >= 1 || percent ? size / 100 : size
}
