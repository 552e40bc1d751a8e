import Svg, { ClipPath, Defs, G, Rect, Text as SvgText } from 'react-native-svg'
import { MovingAxes, ValueLabels } from '@/src/components/charts/Axes'
import { FONTS } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { seriesFigures } from './seriesFigures'
import { pictureCaptions } from './sharedView'
import { Flags, pointing, StrikeDrawing } from './StrikeDrawing'
import { flagWidth, strikeScene } from './strikeScene'

export const PICTURE = { width: 480, height: 520 }
const MARGIN = 16
const HEADER = 52
const CHART_TOP = 108
const CHART = { width: PICTURE.width - 2 * MARGIN, height: 364 }
const RIGHT = PICTURE.width - MARGIN

function Words({ x = MARGIN, y, size = 11, font = 'regular', color = 'muted', anchor, children }) {
  const { colors } = useTheme()
  return (
    <SvgText x={x} y={y} fontSize={size} fontFamily={FONTS[font]} fill={colors[color]} textAnchor={anchor}>
      {children}
    </SvgText>
  )
}

function PaneLabels({ pane: { ceiling, title, note, cutAt, markers }, width }) {
  const [left, right] = ['left', 'right'].map((side, place) => {
    const marker = markers[place]
    if (!marker) return null
    const size = flagWidth(marker.label, side)
    const start = side === 'left' ? 0 : width - size
    return {
      kind: marker.side,
      label: pointing(marker.label, side),
      width: size,
      left: start,
      top: ceiling + 4,
    }
  })
  return (
    <>
      <Flags flags={[left, right].filter(Boolean)} />
      <Words x={left ? left.width + 8 : 0} y={ceiling + 17} size={10} font="bold">
        {[title, note, cutAt && `up to ${cutAt}`].filter(Boolean).join(' · ').toUpperCase()}
      </Words>
    </>
  )
}

/** The chart on screen as one drawing, with what it shows and where its figures are from. */
export function ChartPicture({ shown, metric, style, painCurve }) {
  const { colors } = useTheme()
  const { view } = shown
  const extentFor = (axis, fitting) => shown.panes.find((pane) => pane.axis === axis)?.extent ?? fitting
  const scene = strikeScene({
    view,
    size: CHART,
    window: shown.frame.window,
    metric,
    style,
    painCurve,
    extentFor,
  })
  const { frame, xTicks, yTicks, panes, marks } = scene
  const captions = pictureCaptions(view)
  const figures = seriesFigures(view)
  const tiles = [
    ['MAX PAIN', `${figures.maxPain} ${figures.shortMove ?? ''}`, 'warningText'],
    ['PUT WALL', figures.putWall, 'putText'],
    ['CALL WALL', figures.callWall, 'callText'],
  ].slice(view.isSum ? 1 : 0)

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}>
      <Defs>
        <ClipPath id="picture-plot">
          <Rect width={frame.width} height={CHART.height} />
        </ClipPath>
      </Defs>
      <Rect {...PICTURE} fill={colors.card} />
      <Rect width={PICTURE.width} height={HEADER} fill={colors.header} />
      <Words y={34} size={22} font="bold" color="onHeader">
        {captions.symbol}
      </Words>
      <Words x={RIGHT} y={32} size={14} font="medium" color="onHeader" anchor="end">
        {captions.expiry}
      </Words>
      {tiles.map(([label, value, color], place) => (
        <G key={label}>
          <Words x={MARGIN + place * 160} y={73} size={10} font="bold">
            {label}
          </Words>
          <Words x={MARGIN + place * 160} y={95} size={20} font="bold" color={color}>
            {value}
          </Words>
        </G>
      ))}
      <G transform={`translate(${MARGIN} ${CHART_TOP})`}>
        <G clipPath="url(#picture-plot)">
          <MovingAxes frame={frame} xTicks={xTicks} yTicks={yTicks} />
          <StrikeDrawing scene={scene} style={style} />
        </G>
        <ValueLabels x={CHART.width} ticks={yTicks} />
        {panes.map((pane) => (
          <PaneLabels key={pane.key} pane={pane} width={frame.width} />
        ))}
        <Flags
          flags={marks
            .filter(({ side }) => side)
            .map((mark) => ({ ...mark, label: pointing(mark.label, mark.side) }))}
        />
      </G>
      <Words y={490} font="medium" color={view.reply.source === 'simulated' ? 'warningText' : 'text'}>
        {captions.feed}
      </Words>
      <Words y={506}>{[captions.dates, figures.carried].filter(Boolean).join(' · ')}</Words>
      <Words x={RIGHT - 34} y={490} font="medium" color="callText" anchor="end">
        Calls
      </Words>
      <Words x={RIGHT} y={490} font="medium" color="putText" anchor="end">
        Puts
      </Words>
    </Svg>
  )
}
