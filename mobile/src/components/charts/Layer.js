import { useLayoutEffect } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import { SELF_CONTAINED } from '@/src/components/common/containment'
import { X_AXIS_HEIGHT } from './frame'
import { layerTransform } from './viewport'

/** A layer's SVG `children`, and the `window` that they are drawn for. New ones render nothing around them. */
export function Drawing({ window, drawnFor, children }) {
  useLayoutEffect(() => drawnFor.set(window), [drawnFor, window])
  return children
}

/** Moves and stretches the `Drawing` that `children(drawnFor)` gives, to follow the `live` window of a gesture. */
export function Layer({ firstWindow, width, height, margin, live, children }) {
  const drawnFor = useSharedValue(firstWindow)
  const following = useAnimatedStyle(() => ({
    transform: layerTransform(drawnFor.get(), live.get() ?? drawnFor.get(), width),
  }))
  const size = { width: width + 2 * margin, height: height + X_AXIS_HEIGHT }
  return (
    <Animated.View style={[styles.layer, size, { left: -margin }, following]} aria-hidden>
      <Svg {...size} viewBox={`${-margin} 0 ${size.width} ${size.height}`} style={styles.drawing}>
        {children(drawnFor)}
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  drawing: { ...SELF_CONTAINED, top: 0, left: 0 },
})
