import { memo } from 'react'

import { CallPutBars } from '@/src/components/charts/CallPutBars'
import { Line } from '@/src/components/charts/Line'
import { px, verticalPath } from '@/src/components/charts/paths'
import { GroupedLabel, LabelGroup, Path, testProps } from '@/src/components/charts/shapes'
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

/** `flags` is `[{ kind, label, left, top?, width }]`. */
export function Flags({ flags }) {
  const { colors } = useTheme()
  return (
    <>
      {flags.map(({ kind, left, top = 0, width }, place) => (
        <Path key={place} d={pillPath(left, top, width)} fill={colors[LOOKS[kind].fill]} />
      ))}
      <LabelGroup textAnchor="middle" fontFamily={FONTS.medium} fontSize={11}>
        {flags.map(({ kind, label, left, top = 0, width }, place) => (
          <GroupedLabel key={place} x={px(left + width / 2)} y={px(top + 13)} fill={colors[LOOKS[kind].text]}>
            {label}
          </GroupedLabel>
        ))}
      </LabelGroup>
    </>
  )
}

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
      {zone && <Path d={zone} fill={colors.painZone} {...testProps('pain-zone')} />}
      {move && <Line d={move} color={colors.primary} testID="expected-move-range" />}
      <ZeroLines d={zeroLines} />
      {marks.map(({ kind, x }) => (
        <MarkLine key={kind} kind={kind} x={x} bottom={frame.height} />
      ))}
      {panes.map(({ key, paths }) => (
        <CallPutBars key={key} paths={paths} mixed={style === 'mixed'} testID={`${key}-bars`} />
      ))}
      {curve && <Line d={curve} color={colors.text} width={1.5} testID="pain-curve" />}
      <Flags flags={marks.filter(({ side }) => !side)} />
    </>
  )
}
