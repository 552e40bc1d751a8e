// A study is an indicator worked out over some candles: `{ label, shape, lines, lack }`.
import { computeIndicator, indicatorLabel, INDICATORS } from '@ovc/shared'
import { formatNumber } from '@/src/utils/format'

/** Cents, or hundredths of one for a stock under a dollar. */
export function priceFormat({ close, count }) {
  const digits = close[count - 1] < 1 ? 4 : 2
  return (price) => formatNumber(price, digits)
}

function lackOf(lines, needsVolume, { volume }) {
  if (lines[0].values.some(Number.isFinite)) return null
  return needsVolume && !volume.some(Boolean) ? 'no volume' : 'too few candles'
}

export const computeStudies = (indicators, columns) =>
  indicators.map((indicator) => {
    const { shape, needsVolume } = INDICATORS[indicator.name]
    const lines = computeIndicator(indicator, columns)
    const label = indicatorLabel(indicator, columns.interval)
    return { label, shape, lines, lack: lackOf(lines, needsVolume, columns) }
  })

/** Its name with its newest value, or with the reason why it draws nothing. */
export function legendLabel({ label, lines, lack }, format) {
  if (lack) return `${label}: ${lack}`
  return lines.length === 1 ? `${label}: ${format(lines[0].values.at(-1))}` : label
}
