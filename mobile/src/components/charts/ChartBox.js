import { useState } from 'react'
import { View } from 'react-native'

/** Takes its size from `style`, and calls `children` with `{ width, height }` once that is known. */
export function ChartBox({ children, testID = 'chart-box', ...props }) {
  const [size, setSize] = useState(null)

  function measure({ nativeEvent: { layout } }) {
    const width = Math.round(layout.width)
    const height = Math.round(layout.height)
    // A screen behind another measures as nothing, and must come back as it was.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height))
      setSize({ width, height })
  }

  return (
    <View onLayout={measure} testID={testID} {...props}>
      {size && children(size)}
    </View>
  )
}
