import { nearestIndex } from '@ovc/shared'
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { Path } from 'react-native-svg'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { barPath, px } from '@/src/components/charts/paths'
import { Plot } from '@/src/components/charts/Plot'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { useReplyStores } from '@/src/components/expiry/SelectedChain'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useTheme } from '@/src/context/ThemeContext'
import { useLatest } from '@/src/hooks/useLatest'
import { useStore } from '@/src/hooks/useStore'
import { useChart, useRehearsal, useShownView } from './ChartContext'
import { StrikeDrawing } from './StrikeDrawing'
import { StrikeOverlay } from './StrikeOverlay'
import { spokenReadout, strikeReadout } from './strikeReadout'
import { AXIS_INSET, FLAG_HEIGHT, strikeScene } from './strikeScene'
import { StrikeTooltip } from './StrikeTooltip'
import { lastForView } from './strikeView'
import { createAxisMemory, createWindowMemory, strikeLimits } from './strikeWindow'

const fittedScene = lastForView((view, inputs) => strikeScene({ view, ...inputs }))
const heldScene = lastForView((view, { extents, ...inputs }) =>
  strikeScene({ view, ...inputs, extentFor: (axis) => extents[axis] }),
)

/** The strike that is marked in the chain beside the chart. */
function ChosenMark({ strikes, scene: { frame, slotWidth } }) {
  const { colors } = useTheme()
  const strike = useStore(useChart().place.chosen, (chosen) => chosen?.strike)
  if (!strikes.includes(strike)) return null
  const x = frame.x(strike)
  const top = FLAG_HEIGHT + 4
  return (
    <>
      <Path
        testID="chart-mark"
        d={barPath(x - slotWidth / 2, slotWidth, frame.height, top)}
        fill={colors.accent}
        fillOpacity={0.2}
      />
      <Path d={`M${px(x - 5)} ${top}h10l-5 7z`} fill={colors.primary} />
    </>
  )
}

/** Opens the strike that a link, a tile or the chain asked for, or the nearest that is listed. */
function useShowChosen(plot, strikes, onOpen) {
  const { chosen } = useChart().place
  const showAsked = useLatest(() => {
    const asked = chosen.get()
    if (!asked?.show) return
    const strike = strikes[nearestIndex(strikes, asked.strike)]
    chosen.set({ strike })
    plot.current.show(strike, { glides: asked.show === 'glide' })
    onOpen?.()
  })
  useEffect(() => {
    // A turn later, so that a link's own range is in place first.
    const timer = setTimeout(showAsked)
    const stop = chosen.subscribe(showAsked)
    return () => {
      clearTimeout(timer)
      stop()
    }
  }, [chosen, showAsked])
}

function Drawn({ scene, docksTooltip, marksChosen, onWindowChange, onFit, onOpen }) {
  const { metric, style, place, live, showStrike, scene: published } = useChart()
  const { view } = scene
  const plot = useRef(null)
  useShowChosen(plot, view.strikes, onOpen)
  useLayoutEffect(() => published.set(scene), [published, scene])
  useLayoutEffect(() => () => published.set(null), [published])

  const scrollTo = useLatest((value) => plot.current.scrollTo(value))
  function choose(strike) {
    place.chosen.set(strike === null ? null : { strike })
    if (strike !== null) onOpen?.()
  }
  const readoutAt = (index) => strikeReadout(view, metric, index)

  return (
    <Plot
      ref={plot}
      testID="strike-chart"
      label="Calls and puts by strike"
      frame={scene.frame}
      xTicks={scene.xTicks}
      yTicks={scene.yTicks}
      axisInset={AXIS_INSET}
      snaps={view.strikes}
      bars={scene.bars}
      band={scene.slotWidth}
      limits={strikeLimits(view)}
      live={live}
      onWindowChange={onWindowChange}
      onChoose={choose}
      tooltipAt={(index) => spokenReadout(readoutAt(index))}
      renderTooltip={(index) => (
        <StrikeTooltip
          readout={readoutAt(index)}
          scene={scene}
          mayDock={docksTooltip}
          opensChain={!marksChosen && !view.isSum}
          onClose={() => plot.current.hide()}
        />
      )}
      overlay={<StrikeOverlay scene={scene} onScrollTo={scrollTo} onShow={showStrike} onFit={onFit} />}
    >
      {marksChosen && <ChosenMark strikes={view.strikes} scene={scene} />}
      <StrikeDrawing scene={scene} style={style} />
    </Plot>
  )
}

const Pending = () => <PendingState query={useStore(useReplyStores().byStrike)} />

// It stays mounted while a series or a day loads, and so remembers the window and the value axes.
function Sized({ size, ...props }) {
  const view = useShownView()
  const { metric, style, painCurve, isLocked, place } = useChart()
  const holdsDays = useExpiry(({ isBrowsingDays }) => isBrowsingDays)
  const chosen = useStore(place.window)
  const [windowFor, setWindowMemory] = useState(() => createWindowMemory())
  const [fits, setFits] = useState(0)
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new lock and a fit both start from the bars in view
  const extentFor = useMemo(() => createAxisMemory(), [isLocked, fits])
  const fit = useLatest(() => setFits(fits + 1))
  function changeWindow(window) {
    place.window.set(window && { window, key: view.key })
    if (!window) setWindowMemory(() => createWindowMemory())
  }

  function sceneOf(shown, memory) {
    const window = memory.windowFor(shown, size.width, chosen)
    const inputs = { size, metric, style, painCurve, window }
    const fitted = fittedScene(shown, inputs)
    const date = shown.reply.date ?? null
    const holding = { isLocked, holdsDays, date, place: `${shown.key} ${window.from} ${window.to}` }
    const extents = {}
    for (const { axis, extent } of fitted.panes) extents[axis] = memory.extentFor(axis, extent, holding)
    const isFitted = fitted.panes.every(({ axis, extent }) => extents[axis] === extent)
    return isFitted ? fitted : heldScene(shown, { ...inputs, extents })
  }
  useRehearsal((next) => sceneOf(next, { windowFor: windowFor.copy(), extentFor: extentFor.copy() }))

  if (!view) return <Pending />
  if (view.strikes.length === 0) return <EmptyState icon="bar-chart-outline" title="No strikes on record" />
  const scene = sceneOf(view, { windowFor, extentFor })
  return <Drawn scene={scene} onWindowChange={changeWindow} onFit={fit} {...props} />
}

/**
 * The selected series or sum, by strike. Where it `docksTooltip`, a narrow chart puts that over what is above it, and
 * `onOpen` should bring that into view. It `marksChosen` beside a chain.
 */
export function StrikeChart({ style, ...props }) {
  return (
    <ChartBox style={style} testID="strike-chart-box">
      {(size) => <Sized size={size} {...props} />}
    </ChartBox>
  )
}
