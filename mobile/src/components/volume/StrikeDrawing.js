import { memo } from 'react'

import { CallPutBars } from '@/src/components/charts/CallPutBars'
import { Line } from '@/src/components/charts/Line'
import { px, verticalPath } from '@/src/components/charts/paths'
import { Path, SvgText } from '@/src/components/charts/shapes'
import { FONTS } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { FLAG_HEIGHT } from './strikeScene'

// The lines are broken, so that none passes for a bar.
export const LOOKS = {
  pain: { line: 'warning', fill: 'warningSoft', text: 'warningText', dashes: [7, 3] },
  spot: { line: 'primary', fill: 'primarySoft', text: 'primary', dashes: [2, 3] },
  flip: { line: 'flip', fill: 'flipSoft', text: 'flip', dashes: [8, 2, 2, 2] },
  call: { fill: 'callSoft', text: 'callText' },
  put: { fill: 'putSoft', text: 'putText' },
}
export const PILL_RADIUS = 5

export const pointing = (label, side) => ({ left: `← ${label}`, right: `${label} →` })[side] ?? label

function pillPath(left, top, width) {
  const corner = PILL_RADIUS
  const across = width - 2 * corner
  const down = FLAG_HEIGHT - 2 * corner
  const turn = (x, y) => `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`
  return `M${px(left + corner)} ${px(top)}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}`
}

export const Flag = memo(function Flag({ kind, label, left, top = 0, width }) {
  const { colors } = useTheme()
  const look = LOOKS[kind]
  return (
    <>
      <Path d={pillPath(left, top, width)} fill={colors[look.fill]} />
      <SvgText
        x={px(left + width / 2)}
        y={px(top + 13)}
        textAnchor="middle"
        fontFamily={FONTS.medium}
        fontSize={11}
        fill={colors[look.text]}
      >
        {label}
      </SvgText>
    </>
  )
})

const MarkLine = memo(function MarkLine({ kind, x, bottom }) {
  const { line, dashes } = LOOKS[kind]
  return (
    <Line
      d={verticalPath(x, FLAG_HEIGHT + 1, bottom)}
      color={useTheme().colors[line]}
      width={1.25}
      dashed={dashes}
      testID={`${kind}-line`}
    />
  )
})

const PainZone = memo(function PainZone({ d }) {
  return <Path d={d} fill={useTheme().colors.painZone} testID="pain-zone" />
})

const ExpectedMove = memo(function ExpectedMove({ d }) {
  return <Line d={d} color={useTheme().colors.primary} testID="expected-move-range" />
})

const ZeroLines = memo(function ZeroLines({ d }) {
  return <Path d={d} stroke={useTheme().colors.control} strokeWidth={0.75} />
})

/** The part of a `strikeScene` that moves with the strikes, as SVG elements. */
export function StrikeDrawing({ scene, style }) {
  const { frame, panes, zone, move, curve, zeroLines } = scene
  // Not left to right, or two lines changing places would move their elements.
  const marks = [...scene.marks].sort((a, b) => (a.kind < b.kind ? -1 : 1))
  const { colors } = useTheme()
  return (
    <>
      {zone && <PainZone d={zone} />}
      {move && <ExpectedMove d={move} />}
      <ZeroLines d={zeroLines} />
      {marks.map(({ kind, x }) => (
        <MarkLine key={kind} kind={kind} x={x} bottom={frame.height} />
      ))}
      {panes.map(({ key, paths }) => (
        <CallPutBars key={key} paths={paths} mixed={style === 'mixed'} testID={`${key}-bars`} />
      ))}
      {curve && <Line d={curve} color={colors.text} width={1.5} testID="pain-curve" />}
      {marks.map(
        ({ kind, label, left, width, side }) =>
          !side && <Flag key={kind} kind={kind} label={label} left={left} width={width} />,
      )}
    </>
  )
}
