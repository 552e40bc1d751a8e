import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import { SELF_CONTAINED } from '@/src/components/common/containment'
import { X_AXIS_HEIGHT } from './frame'
import { layerTransform } from './viewport'

/** SVG `children` drawn for `window`, moved and stretched to follow the `live` window of a gesture. */
export function Layer({ window, width, height, margin, live, children }) {
  const following = useAnimatedStyle(() => ({
    transform: layerTransform(window, live.get() ?? window, width),
  }))
  const size = { width: width + 2 * margin, height: height + X_AXIS_HEIGHT }
  return (
    <Animated.View style={[styles.layer, size, { left: -margin }, following]} aria-hidden>
      <Svg {...size} viewBox={`${-margin} 0 ${size.width} ${size.height}`} style={styles.drawing}>
        {children}
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none' },
  drawing: { ...SELF_CONTAINED, top: 0, left: 0 },
})
