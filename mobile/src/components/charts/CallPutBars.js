import { useTheme } from '@/src/context/ThemeContext'
import { Path, testProps } from './shapes'

// Mixed, the calls are wide and outlined and the puts narrow and solid, so that colour is not the only difference.
const OUTLINED = { fillOpacity: 0.3, strokeWidth: 0.7 }

/** Draws the result of `pairedBarPaths`. */
export function CallPutBars({ paths: { calls, puts }, mixed, testID }) {
  const { colors } = useTheme()
  const outline = mixed && { ...OUTLINED, stroke: colors.call }
  return (
    <>
      <Path d={calls} fill={colors.call} {...outline} {...testProps(`${testID}-calls`)} />
      <Path d={puts} fill={colors.put} {...testProps(`${testID}-puts`)} />
    </>
  )
}

export const callPutLegend = (colors, mixed) => [
  { label: 'Calls', color: colors.call, mark: 'bar' },
  { label: 'Puts', color: colors.put, mark: mixed ? 'thinBar' : 'bar' },
]
