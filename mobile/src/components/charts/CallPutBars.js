import { Path } from 'react-native-svg'
import { useTheme } from '@/src/context/ThemeContext'

/** Draws the result of `pairedBarPaths`. */
export function CallPutBars({ paths: { calls, puts, frontCalls }, testID }) {
  const { colors } = useTheme()
  return (
    <>
      <Path d={calls} fill={colors.call} testID={`${testID}-calls`} />
      <Path d={puts} fill={colors.put} testID={`${testID}-puts`} />
      {frontCalls ? <Path d={frontCalls} fill={colors.call} testID={`${testID}-front-calls`} /> : null}
    </>
  )
}

export const callPutLegend = (colors) => [
  { label: 'Calls', color: colors.call, mark: 'bar' },
  { label: 'Puts', color: colors.put, mark: 'bar' },
]
