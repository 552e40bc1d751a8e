import { useMemo, useRef } from 'react'
import { CallPutBars } from '@/src/components/charts/CallPutBars'
import { Line } from '@/src/components/charts/Line'
import { PaneTitle } from '@/src/components/charts/PaneTitle'
import { Plot } from '@/src/components/charts/Plot'
import { useTheme } from '@/src/context/ThemeContext'
import { useChartStyle, useMetric, usePainCurve } from './chartOptions'
import { EdgeMarker, PainZone, StrikeMark } from './StrikeMarks'
import { strikeScene, tallestInView } from './strikeScene'
import { strikeTooltip } from './strikeTooltip'
import { strikeLimits } from './strikeWindow'
import { useStrikeWindow } from './useStrikeWindow'

// A lock is a Map that remembers where the value axes first stood, for stacked bars and for the others.
function lockedHeights(lock, style, columns, window) {
  if (!lock) return null
  const shape = style === 'stacked' ? 'stacked' : 'apart'
  if (!lock.has(shape)) lock.set(shape, tallestInView(columns, window, style))
  return lock.get(shape)
}

export function StrikeChart({ columns, seriesKey, size, strikeWindow, lock, onOpenChain }) {
  const { colors } = useTheme()
  const [metric] = useMetric()
  const [style] = useChartStyle()
  const [painCurve] = usePainCurve()
  const plot = useRef(null)
  const [window, setWindow] = useStrikeWindow({ columns, seriesKey, width: size.width, kept: strikeWindow })
  const limits = useMemo(() => strikeLimits(columns), [columns])

  const locked = lockedHeights(lock, style, columns, window)
  const { frame, panes, top, xTicks, yTicks, marks, zone, curve } = strikeScene({
    columns,
    size,
    window,
    metric,
    style,
    locked,
    painCurve,
  })

  const overlay = (
    <>
      {panes.map(({ measure, ceiling, title }) => (
        <PaneTitle key={measure} top={ceiling} title={title} />
      ))}
      {marks.map(
        (mark) =>
          mark.side && (
            <EdgeMarker key={mark.kind} mark={mark} onPress={(value) => plot.current.scrollTo(value)} />
          ),
      )}
    </>
  )

  return (
    <Plot
      ref={plot}
      testID="strike-chart"
      label="Calls and puts by strike"
      frame={frame}
      xTicks={xTicks}
      yTicks={yTicks}
      snaps={columns.strikes}
      limits={limits}
      onWindowChange={setWindow}
      tooltipAt={strikeTooltip(columns, onOpenChain)}
      tooltipWidth={156}
      overlay={overlay}
    >
      {zone && <PainZone zone={zone} top={top} bottom={frame.height} />}
      {marks.map((mark) => (
        <StrikeMark key={mark.kind} {...mark} bottom={frame.height} />
      ))}
      {panes.map(({ measure, paths }) => (
        <CallPutBars key={measure} paths={paths} testID={`${measure}-bars`} />
      ))}
      {curve && <Line d={curve} color={colors.text} width={1.5} testID="pain-curve" />}
    </Plot>
  )
}
