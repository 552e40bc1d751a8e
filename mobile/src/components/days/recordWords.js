import { counted, SHORTEST_RECORD } from '@ovc/shared'
import { countedExpiries, formatNumber, formatPercent } from '@/src/utils/format'

export const formatMiss = (fraction) => formatPercent(fraction === null ? null : fraction * 100)

// A winner must be nearer both more often and in the median.
function winnerWords({ compared, wins, medianMiss, medianStayPutMiss }) {
  if (compared < SHORTEST_RECORD) return 'That is too few to judge by.'
  if (2 * wins > compared && medianMiss < medianStayPutMiss) return 'So far it is the better guess.'
  if (2 * wins < compared && medianMiss > medianStayPutMiss) return 'So far it is the worse guess.'
  return 'Neither is clearly the better guess.'
}

/** What `judgeMaxPain` found, in sentences. */
export function maxPainVerdict(judged) {
  const { count, compared, wins } = judged
  if (count === 0) return 'No expiry to judge by yet. One counts once it has that day’s OI and a known close.'
  const score =
    compared === 0
      ? `${countedExpiries(count)} on record, but no previous close to compare with.`
      : `Max pain beat “the price stays put” on ${wins} of ${countedExpiries(compared)}.`
  return `${score} ${winnerWords(judged)}`
}

/** Which expiries the record lacks, and what would bring them in; null when none. */
export function gapsInRecord({ withoutClose, withoutMaxPain }, { count, compared }) {
  const sentences = [
    withoutClose > 0 && `The close is missing for ${countedExpiries(withoutClose)}.`,
    count > compared && `The previous close is missing for ${countedExpiries(count - compared)}.`,
    (withoutClose > 0 || count > compared) && 'Import daily prices to fill the gaps.',
    withoutMaxPain > 0 && `That day’s OI is missing for ${countedExpiries(withoutMaxPain)}.`,
  ]
  return sentences.filter(Boolean).join(' ') || null
}

export function estimateVerdict({ count, inRange }) {
  if (count === 0) return 'None to judge by yet. It takes a day’s volume and the next trading day’s OI.'
  const score = `Its range held the next day’s max pain in ${formatNumber(inRange)} of ${counted(count, 'estimate')}.`
  return count < SHORTEST_RECORD ? `${score} That is too few to judge by.` : score
}
