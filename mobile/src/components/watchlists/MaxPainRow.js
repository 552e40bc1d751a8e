import { previousTradingDay } from '@ovc/shared'
import { memo } from 'react'
import { Change } from '@/src/components/common/Change'
import { TIGHT } from '@/src/components/common/Text'
import { rootLabel } from '@/src/components/expiry/seriesLabel'
import { formatPercent, formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { SymbolRow } from './QuoteRow'

function distanceOf({ maxPain, underlyingPrice, priceIsImplied }) {
  if (!maxPain || !underlyingPrice) return null
  const percent = (maxPain / underlyingPrice - 1) * 100
  const price = priceIsImplied ? 'implied spot' : 'spot'
  if (Math.abs(percent) < 0.05) return `At the ${price}`
  return `${formatPercent(Math.abs(percent), 1)} ${percent < 0 ? 'below' : 'above'} ${price}`
}

// A move is only overnight when both of its days are the latest.
function datesOf({ oiDate, previousOiDate, isBehind }, hasMove) {
  const skipsDays = hasMove && previousOiDate !== previousTradingDay(oiDate)
  return [
    isBehind && `OI of ${formatDate(oiDate)}`,
    skipsDays && `Move since ${formatDate(previousOiDate, 'MMM d')}`,
  ]
    .filter(Boolean)
    .join(' · ')
}

/** A symbol's nearest max pain, its distance from the price, and its overnight move. */
export const MaxPainRow = memo(function MaxPainRow({ row, listId }) {
  const { symbol, root, expiry, maxPain, previousMaxPain, missing } = row
  const move = maxPain && previousMaxPain ? maxPain - previousMaxPain : null
  return (
    <SymbolRow
      testID={`max-pain-${symbol}`}
      symbol={symbol}
      listId={listId}
      missing={missing}
      series={expiry && { root, expiry }}
      name={expiry && [formatDate(expiry, 'MMM d'), rootLabel(row, [])].filter(Boolean).join(' · ')}
      figure={formatStrike(maxPain)}
      detail={distanceOf(row)}
      move={move}
      footnote={datesOf(row, move !== null)}
    >
      <Change amount={move} digits={Number.isInteger(move) ? 0 : 2} {...TIGHT} />
    </SymbolRow>
  )
})
