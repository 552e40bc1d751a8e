import { StyleSheet } from 'react-native'
import Animated from 'react-native-reanimated'

/** All of one side's columns, moving with the sideways scroll. On the `left` they run from right to left. */
export function Track({ left, frame: { layout, scroll }, ...props }) {
  return (
    <Animated.View
      style={[
        left ? styles.left : styles.right,
        { width: layout.columnCount * layout.columnWidth },
        left ? scroll.leftSide : scroll.rightSide,
      ]}
      {...props}
    />
  )
}

const track = { position: 'absolute', top: 0, bottom: 0, alignItems: 'center' }

const styles = StyleSheet.create({
  left: { ...track, right: 0, flexDirection: 'row-reverse' },
  right: { ...track, left: 0, flexDirection: 'row' },
})
