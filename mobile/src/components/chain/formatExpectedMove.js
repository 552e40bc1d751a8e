import { formatPercent, formatPrice, MISSING } from '@/src/utils/format'

/** '±4.20 (3.9%)', from a series' `atTheMoney`. */
export function formatExpectedMove(atTheMoney, spot) {
  const move = atTheMoney?.expectedMove
  if (!move) return MISSING
  return `±${formatPrice(move)}${spot > 0 ? ` (${formatPercent((move / spot) * 100, 1)})` : ''}`
}
