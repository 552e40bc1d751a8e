import { View } from 'react-native'

const BELOW_EVERY_ROW = 1_000_000

export const KEEPS_POSITION = { maintainVisibleContentPosition: { minIndexForVisible: 0 } }

/**
 * Scrolls its list by each change in `drift`. iOS and Android hold still the first child that reaches below the top
 * of the screen, which is always this one. They do so in the frame that moves the rows, and a fling carries on.
 */
export function ScrollKeeper({ drift }) {
  return (
    <View
      testID="scroll-keeper"
      collapsable={false}
      style={{ position: 'absolute', top: BELOW_EVERY_ROW + drift }}
    />
  )
}
