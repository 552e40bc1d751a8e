import { counted, memoizeByObject, putCallRatio } from '@ovc/shared'
import { formatCompact, formatNumber, formatPercent, formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { strikeColumns } from './strikeColumns'

function distanceFromSpot(pain, spot) {
  if (!pain) return 'No open interest'
  if (spot == null) return 'No spot price'
  const percent = (pain.strike / spot - 1) * 100
  return percent === 0
    ? 'At the spot'
    : `${formatPercent(Math.abs(percent))} ${percent > 0 ? 'above' : 'below'} spot`
}

const zoneOf = (pain) =>
  pain && pain.zone.low < pain.zone.high
    ? `Zone ${formatStrike(pain.zone.low)}–${formatStrike(pain.zone.high)} · `
    : ''
const contractsAt = (peak) => (peak ? counted(peak.count, 'contract') : 'None open')

/** The words of the stat tiles for a chain. */
export const seriesFigures = memoizeByObject((chain) => {
  const { strikes, spot, pain, totals, largestCallOI, largestPutOI } = strikeColumns(chain)
  return {
    maxPain: formatStrike(pain?.strike),
    painDistance: distanceFromSpot(pain, spot),
    painZone: zoneOf(pain) + counted(strikes.length, 'strike'),
    oiDate: `OI of ${formatDate(chain.oiDate)}`,
    callVolume: formatCompact(totals.callVolume),
    putVolume: formatCompact(totals.putVolume),
    callOI: formatCompact(totals.totalCallOI),
    putOI: formatCompact(totals.totalPutOI),
    volumeRatio: formatNumber(putCallRatio(totals.putVolume, totals.callVolume), 2),
    oiRatio: formatNumber(putCallRatio(totals.totalPutOI, totals.totalCallOI), 2),
    largestCallStrike: formatStrike(largestCallOI?.strike),
    largestCallCount: contractsAt(largestCallOI),
    largestPutStrike: formatStrike(largestPutOI?.strike),
    largestPutCount: contractsAt(largestPutOI),
  }
})
