import { Fragment } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'
import { Icon } from '@/src/components/common/Icon'
import { useStyles } from '@/src/hooks/useStyles'

// On iOS an open sheet lies above the app's own views, and above expo-screen-capture's blur.
const Layer = Platform.OS === 'ios' ? FullWindowOverlay : Fragment

/** Hides the app while it is not in front, and until the lock has decided whether to close. */
export function PrivacyCover() {
  return (
    <Layer>
      <View testID="privacy-cover" style={[StyleSheet.absoluteFill, useStyles(coverStyles).cover]}>
        <Icon name="lock-closed" tone="onHeader" size={40} />
      </View>
    </Layer>
  )
}

const coverStyles = ({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header },
})
