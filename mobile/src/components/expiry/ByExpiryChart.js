import { memo, useMemo } from 'react'
import { View } from 'react-native'
import { Path } from 'react-native-svg'
import { CallPutBars } from '@/src/components/charts/CallPutBars'
import { extentOf, indexTicks, plotFrame, valueScale } from '@/src/components/charts/frame'
import { Line } from '@/src/components/charts/Line'
import { barSlots, pairedBarPaths, tallestBar } from '@/src/components/charts/pairedBars'
import { barPath, horizontalPath, linePath } from '@/src/components/charts/paths'
import { Plot } from '@/src/components/charts/Plot'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useTheme } from '@/src/context/ThemeContext'
import { useStyles } from '@/src/hooks/useStyles'
import { formatCompact, formatNumber, formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { rootLabel } from './seriesLabel'

const TITLE_STRIP = 24
const PAIN_SHARE = 0.42

const MEASURES = {
  volume: { title: 'Volume', noun: 'volume', calls: 'callVolume', puts: 'putVolume' },
  oi: { title: 'Open interest', noun: 'OI', calls: 'totalCallOI', puts: 'totalPutOI' },
}

// Everything but the mark on the current series, so that a step redraws only that.
function byExpiryScene({ size, stops, spot, measure }) {
  const all = [0, stops.length]
  const places = stops.map((_, index) => index)
  const column = (field) => stops.map((series) => series[field])
  const sides = { calls: column(MEASURES[measure].calls), puts: column(MEASURES[measure].puts) }
  const pains = column('maxPain')

  const frame = plotFrame({ ...size, window: { from: -0.75, to: stops.length - 0.25 }, movable: false })
  const divide = Math.round(frame.height * PAIN_SHARE)
  const priceExtent = extentOf([pains, [spot]])
  const prices = valueScale({
    ...(priceExtent ?? { low: 0, high: 0 }),
    top: TITLE_STRIP,
    bottom: divide - 4,
    format: formatStrike,
  })
  const counts = valueScale({
    low: 0,
    high: Math.max(1, tallestBar(sides, all, 'stacked')),
    top: divide + TITLE_STRIP,
    bottom: frame.height,
    format: formatCompact,
    whole: true,
    nice: false,
  })
  const dateAt = (index) =>
    formatDate(
      stops[index].expiry,
      stops[index].expiry.slice(0, 4) === stops[0].expiry.slice(0, 4) ? 'MMM d' : "MMM ''yy",
    )

  return {
    frame,
    places,
    sides,
    divide,
    pains,
    priceY: prices.y,
    xTicks: indexTicks(frame, stops.length, dateAt, 56),
    yTicks: [...(priceExtent ? prices.ticks : []), ...counts.ticks],
    bars: pairedBarPaths(barSlots(frame, places, all, 1), sides, 'stacked', counts, divide),
    painLine: linePath(all, frame.x, pains, prices.y),
  }
}

const PaneTitle = memo(function PaneTitle({ top, title }) {
  return (
    <View style={[useStyles(titleStyles).title, { top: top + 4 }]}>
      <Text variant="columnHead" tone="muted" {...TIGHT}>
        {title}
      </Text>
    </View>
  )
})

export function ByExpiryChart({ size, stops, currentIndex, spot, measure, onSelect }) {
  const { colors } = useTheme()
  const { frame, places, sides, divide, pains, priceY, xTicks, yTicks, bars, painLine } = useMemo(
    () => byExpiryScene({ size, stops, spot, measure }),
    [size, stops, spot, measure],
  )
  const { title, noun } = MEASURES[measure]
  const markWidth = Math.min(Math.max(frame.pixelsPerUnit, 8), 56)
  const oldBands = places
    .filter((index) => stops[index].isOld)
    .map((index) => barPath(frame.x(index - 0.5), frame.pixelsPerUnit, frame.height, divide + TITLE_STRIP))
    .join('')

  const tooltipAt = (index) => ({
    title: [formatDate(stops[index].expiry), rootLabel(stops[index], stops)].filter(Boolean).join(' '),
    rows: [
      { label: `Call ${noun}`, value: formatNumber(sides.calls[index]), tone: 'call' },
      { label: `Put ${noun}`, value: formatNumber(sides.puts[index]), tone: 'put' },
      { label: 'Max pain', value: formatStrike(pains[index]), tone: 'warning' },
      ...(stops[index].isOld
        ? [{ label: 'As of', value: formatDate(stops[index].volumeDate, 'MMM d') }]
        : []),
    ],
  })
  const overlay = (
    <>
      <PaneTitle top={0} title="Max pain" />
      <PaneTitle top={divide} title={title} />
    </>
  )

  return (
    <Plot
      testID="by-expiry-chart"
      label={`${title} and max pain by expiry`}
      frame={frame}
      xTicks={xTicks}
      yTicks={yTicks}
      snaps={places}
      tooltipAt={tooltipAt}
      tooltipWidth={176}
      overlay={overlay}
      onTap={(index) => onSelect(stops[index])}
    >
      {currentIndex >= 0 && (
        <Path
          testID="current-expiry-mark"
          d={barPath(frame.x(currentIndex) - markWidth / 2, markWidth, frame.height + 3, TITLE_STRIP - 4)}
          fill={colors.accent}
          fillOpacity={0.22}
        />
      )}
      <CallPutBars paths={bars} testID="by-expiry-bars" />
      {oldBands && <Path testID="old-expiry-marks" d={oldBands} fill={colors.card} fillOpacity={0.6} />}
      {spot != null && (
        <Line d={horizontalPath(frame, priceY(spot))} color={colors.primary} width={1.5} dashed />
      )}
      <Line d={painLine} color={colors.warning} />
      {currentIndex >= 0 && (
        <Line
          d={linePath([currentIndex, currentIndex + 1], frame.x, pains, priceY)}
          color={colors.warning}
          width={8}
        />
      )}
    </Plot>
  )
}

// On a View, because Android ignores `pointerEvents` on text.
const titleStyles = ({ colors }) => ({
  title: { position: 'absolute', paddingRight: 3, backgroundColor: colors.card, pointerEvents: 'none' },
})
