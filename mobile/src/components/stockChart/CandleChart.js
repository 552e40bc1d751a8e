import { memo, useId, useMemo, useState } from 'react'
import { ClipPath, Defs, G, Rect } from 'react-native-svg'
import { Line } from '@/src/components/charts/Line'
import { horizontalPath } from '@/src/components/charts/paths'
import { Plot } from '@/src/components/charts/Plot'
import { useTheme } from '@/src/context/ThemeContext'
import { Candles, PlotLabels, PriceTag, StudyMarks } from './CandleMarks'
import { candleScene } from './candleScene'
import { candleTooltip } from './candleTooltip'
import { openingView, refreshedView, viewLimits } from './candleView'

const NO_STUDIES = []

// The view opens again for a new width, as after a rotation, only if the trader has not moved it.
function useCandleView(columns, width) {
  const [held, setHeld] = useState(() => ({ view: openingView(columns, width), width, moved: false }))
  let { view } = held
  if (view.columns !== columns) view = refreshedView(view, columns, width)
  if (held.width !== width && !held.moved) view = openingView(columns, width, view.origin)
  if (view !== held.view || held.width !== width) setHeld({ ...held, view, width })

  const setWindow = (window) =>
    setHeld((now) => ({
      ...now,
      view: window ? { ...now.view, window } : openingView(now.view.columns, width, now.view.origin),
      moved: Boolean(window),
    }))
  return [view, setWindow]
}

/** Draws `candleColumns`, of which there must be at least one. Give it a new `key` for another symbol or interval. */
export const CandleChart = memo(function CandleChart({ columns, studies = NO_STUDIES, size, label, testID }) {
  const { colors } = useTheme()
  const clip = `plot${useId().replace(/\W/g, '')}`
  const [view, setWindow] = useCandleView(columns, size.width)
  const { origin } = view
  const { count } = columns
  const snaps = useMemo(() => Array.from({ length: count }, (_, index) => origin + index), [origin, count])
  const limits = useMemo(() => viewLimits({ columns, origin }), [columns, origin])
  const scene = candleScene({ view, studies, size })
  const { frame, lastPrice } = scene

  return (
    <Plot
      testID={testID}
      label={label}
      frame={frame}
      xTicks={scene.xTicks}
      yTicks={scene.yTicks}
      snaps={snaps}
      limits={limits}
      onWindowChange={setWindow}
      overlay={lastPrice && <PriceTag {...lastPrice} width={frame.axisWidth} />}
      {...candleTooltip(columns, studies, size)}
    >
      <Defs>
        <ClipPath id={clip}>
          <Rect x={-frame.margin} width={frame.width + 2 * frame.margin} height={frame.height} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clip})`}>
        {lastPrice && (
          <Line d={horizontalPath(frame, lastPrice.y)} color={colors.control} width={0.75} dashed />
        )}
        {scene.gaps ? <Line d={scene.gaps} color={colors.warning} width={1.25} dashed /> : null}
        <Candles paths={scene.paths} />
        {scene.marks.map((paths, place) => (
          <StudyMarks key={place} {...paths} color={colors.lines[place]} />
        ))}
        {scene.labels.length > 0 && <PlotLabels labels={scene.labels} />}
      </G>
    </Plot>
  )
})
