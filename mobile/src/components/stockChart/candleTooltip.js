import { isIntraday } from '@ovc/shared'
import { formatCompact, MISSING } from '@/src/utils/format'
import { formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'
import { priceFormat } from './studies'

const ROW_HEIGHT = 18
const FIXED_ROWS = 7

export function candleTime(time, interval) {
  if (isIntraday(interval)) return formatMarketTime(time)
  return (interval === '1W' ? 'Week of ' : '') + formatMarketDate(time)
}

function studyRows({ label, lines }, index, format, folded) {
  const figures = lines.map(({ values }) => format(values[index]))
  if (folded || lines.length === 1) return [{ label, value: figures.join(' / ') }]
  return lines.map(({ name }, line) => ({ label: `${label} ${name}`, value: figures[line] }))
}

/** A Plot's `tooltipAt` and `tooltipWidth`. Levels are labelled where they lie, and bands fold when height is short. */
export function candleTooltip(columns, studies, height) {
  const format = priceFormat(columns)
  const listed = studies.filter(({ shape, lack }) => shape !== 'levels' && !lack)
  const lineCount = listed.flatMap(({ lines }) => lines).length
  const folded = lineCount > listed.length && (FIXED_ROWS + lineCount) * ROW_HEIGHT > height

  function tooltipAt(index) {
    const [open, close, volume] = [columns.open[index], columns.close[index], columns.volume[index]]
    return {
      title: candleTime(columns.times[index], columns.interval),
      rows: [
        { label: 'Open', value: format(open) },
        { label: 'High', value: format(columns.high[index]) },
        { label: 'Low', value: format(columns.low[index]) },
        { label: 'Close', value: format(close), tone: close >= open ? 'call' : 'put' },
        { label: 'Volume', value: volume > 0 ? formatCompact(volume) : MISSING },
        ...listed.flatMap((study) => studyRows(study, index, format, folded)),
      ],
    }
  }
  return { tooltipAt, tooltipWidth: folded ? 270 : 176 }
}
