import { createContext, memo, use } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg from 'react-native-svg'
import { X_AXIS_HEIGHT } from './frame'
import { layerTransform } from './viewport'

// The drawing comes by context, so that a new one in the same window leaves the animated view alone.
const DrawingContext = createContext(null)
const Drawing = () => use(DrawingContext)

const Canvas = memo(function Canvas({ window, width, height, margin, live }) {
  const following = useAnimatedStyle(() => ({
    transform: layerTransform(window, live.get() ?? window, width),
  }))
  const size = { width: width + 2 * margin, height: height + X_AXIS_HEIGHT }
  return (
    <Animated.View style={[styles.layer, { left: -margin }, following]} aria-hidden>
      <Svg {...size} viewBox={`${-margin} 0 ${size.width} ${size.height}`}>
        <Drawing />
      </Svg>
    </Animated.View>
  )
})

/** SVG `children` drawn for `frame`, moved and stretched to follow the `live` window of a gesture. */
export function Layer({ frame: { window, width, height, margin }, live, children }) {
  return (
    <DrawingContext value={children}>
      <Canvas window={window} width={width} height={height} margin={margin} live={live} />
    </DrawingContext>
  )
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } })
