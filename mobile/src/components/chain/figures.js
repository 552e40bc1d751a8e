// How a contract's figures are written, alike in the chain and in Contract detail.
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
