// The words for a `strikeView`'s figures.
import { counted, isAdjustedRoot, memoizeByObject } from '@ovc/shared'
import { formatNumber, formatPercent, formatStrike, formatTotal, MISSING } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

// Below this, OI carried from earlier days is not worth a mention.
const CARRIED_WORTH_SAYING = 0.05

const day = (date) => formatDate(date, 'MMM d')
const formatRange = ({ low, high }) =>
  low === high ? formatStrike(low) : `${formatStrike(low)}–${formatStrike(high)}`

/** "38% carried from Jul 22", or null. */
function carriedWords({ carriedShare, carriedFrom }) {
  if (!(carriedShare > CARRIED_WORTH_SAYING)) return null
  return `${formatPercent(carriedShare * 100, 0)} carried${carriedFrom ? ` from ${day(carriedFrom)}` : ''}`
}

function painDistance({ pain, spot, expectedMove, analysis, reply }) {
  if (!pain) return analysis.noMaxPainReason
  if (!(spot > 0)) return isAdjustedRoot(reply.root) ? 'Adjusted: no spot to compare' : 'No spot price'
  const percent = (pain.strike / spot - 1) * 100
  if (percent === 0) return 'At the spot'
  const size = formatPercent(Math.abs(percent), Math.abs(percent) < 1 ? 2 : 1)
  const moves = expectedMove && Math.abs(pain.strike - expectedMove.centre) / expectedMove.size
  const inMoves = expectedMove ? ` · ${moves < 0.1 ? '<0.1' : formatNumber(moves, 1)}× exp. move` : ''
  return `${size} ${percent > 0 ? 'above' : 'below'} ${reply.priceIsImplied ? 'implied' : 'spot'}${inMoves}`
}

// With all of its OI carried, a series has had no chance to move.
const hasNoNewOi = ({ carriedShare }) => carriedShare === 1

function moveWords({ painMove }, reply) {
  if (!painMove || hasNoNewOi(reply)) return {}
  const amount = painMove.to - painMove.from
  const move = amount === 0 ? 'No change' : `${amount > 0 ? '▲ +' : '▼ −'}${formatStrike(Math.abs(amount))}`
  return { move, shortMove: amount === 0 ? '' : move, moveSince: ` since ${day(reply.previousOiDate)}` }
}

/** Why a series has no estimate of its next max pain: in two words, and in full. */
export function noEstimateReason({ reply: { expiry, oiDate, volumeDate }, pain }) {
  if (!pain) return ['No max pain', 'There is no max pain to start from.']
  if (expiry <= oiDate) return ['Last day', 'This series expires before OI is published again.']
  if (volumeDate && volumeDate < oiDate)
    return [
      'After open',
      `OI already has the trades of ${day(volumeDate)}. The estimate comes with those of ${day(oiDate)}.`,
    ]
  return ['No volume', 'It needs the day’s volume, and none is on record.']
}

function painWords(view) {
  const { reply, analysis, pain, strikes } = view
  const next = analysis.nextMaxPain
  const carried = carriedWords(reply)
  return {
    maxPain: formatStrike(pain?.strike),
    ...moveWords(analysis, reply),
    distance: painDistance(view),
    basis: `OI ${reply.oiDate ? day(reply.oiDate) : MISSING} · ${carried ? '' : counted(strikes.length, 'strike')}`,
    carried: carried ?? '',
    next: next ? `≈ ${formatStrike(next.strike)}` : MISSING,
    nextRange: next ? formatRange(next) : noEstimateReason(view)[0],
  }
}

const peakWords = (name, peak) => ({
  [name]: formatStrike(peak?.strike),
  [`${name}Size`]: peak ? formatTotal(peak.count) : '',
})

/** The first screen's figures. A sum has no max pain. */
export const seriesFigures = memoizeByObject((view) => ({
  ...(view.isSum ? { maxPain: MISSING } : painWords(view)),
  ...peakWords('callWall', view.analysis.walls.call),
  ...peakWords('putWall', view.analysis.walls.put),
}))

function causeWords({ contract: { oiChange, type, strike } }) {
  const count = Math.abs(oiChange)
  const contracts = oiChange > 0 ? counted(count, `new ${type}`) : `${counted(count, type)} closed`
  return `${contracts} at ${formatStrike(strike)}`
}

/** One sentence on why max pain moved, or on why that cannot be told. */
export function painMoveSentence({ reply, analysis: { painMove, noMaxPainReason } }) {
  if (noMaxPainReason) return `${noMaxPainReason}, so this series has no max pain.`
  const { previousOiDate, carriedFrom } = reply
  if (hasNoNewOi(reply))
    return `No new OI has come since ${formatDate(previousOiDate ?? carriedFrom, 'EEE, MMM d')}.`
  if (!painMove) return 'No earlier day of this series has a max pain to compare with.'
  const { from, to, causes } = painMove
  const since = `since ${formatDate(previousOiDate, 'EEE, MMM d')}`
  if (from === to) return `Max pain has stayed at ${formatStrike(to)} ${since}.`
  const moved = `Max pain ${to > from ? 'rose' : 'fell'} from ${formatStrike(from)} to ${formatStrike(to)} ${since}`
  return causes.length > 0
    ? `${moved}, led by ${causes.slice(0, 2).map(causeWords).join(' and ')}.`
    : `${moved}, though no contract’s known OI change explains it.`
}

/** What max pain stands on: its zone, the strikes, the dates and any carried OI. */
export function painBasis({ reply, pain, strikes }) {
  const { oiDate, volumeDate } = reply
  const carried = carriedWords(reply)
  return [
    pain && pain.zone.low < pain.zone.high && `Pain zone ${formatRange(pain.zone)}`,
    counted(strikes.length, 'strike'),
    oiDate && `OI of ${formatDate(oiDate)}${carried ? `, ${carried}` : ''}`,
    volumeDate && volumeDate !== oiDate && `volume of ${formatDate(volumeDate)}`,
  ]
    .filter(Boolean)
    .join(' · ')
}
