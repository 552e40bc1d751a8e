// A study is an indicator worked out over some candles: `{ short, label, shape, lines, lack }`.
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
    const { short, shape, needsVolume } = INDICATORS[indicator.name]
    const lines = computeIndicator(indicator, columns)
    const label = indicatorLabel(indicator, columns.interval)
    return { short, label, shape, lines, lack: lackOf(lines, needsVolume, columns) }
  })

/** Of the levels in force at a candle, the one nearest `price`, as `{ name, value }`. It may lie off the chart. */
export function nearestLevel(lines, index, price) {
  const [nearest] = lines
    .map(({ name, values }) => ({ name, value: values[index] }))
    .filter(({ value }) => Number.isFinite(value))
    .sort((a, b) => Math.abs(a.value - price) - Math.abs(b.value - price))
  return nearest
}

/** Its name with its newest values, or with the reason why it draws nothing. */
export function legendLabel({ label, shape, lines, lack }, columns) {
  if (lack) return `${label}: ${lack}`
  const format = priceFormat(columns)
  if (shape === 'band') return `${label}: ${lines.map(({ values }) => format(values.at(-1))).join(' / ')}`
  const level = nearestLevel(lines, columns.count - 1, columns.close.at(-1))
  return [`${label}:`, level?.name, format(level?.value)].filter(Boolean).join(' ')
}
