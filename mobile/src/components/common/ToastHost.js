import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { useStyles } from '@/src/hooks/useStyles'
import { cardSurface } from './Card'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const ICONS = { info: 'information-circle', success: 'checkmark-circle', error: 'alert-circle' }

function Banner({ text1, text2, hide, props: { tone, onPress } }) {
  const styles = useStyles(bannerStyles)
  useAnnouncement([text1, text2].filter(Boolean).join('. '))
  function press() {
    hide()
    onPress?.()
  }
  return (
    <View role="alert" style={styles.frame}>
      <Touchable onPress={press} style={styles.banner}>
        <Icon name={ICONS[tone]} tone="onHeader" />
        <View style={styles.words}>
          <Text variant="strong" tone="onHeader">
            {text1}
          </Text>
          {text2 && (
            <Text variant="cell" tone="onHeader">
              {text2}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  )
}

const TYPES = { banner: (toast) => toast.isVisible && <Banner key={toast.text1} {...toast} /> }

export function ToastHost() {
  return (
    <Toast config={TYPES} type="banner" position="bottom" bottomOffset={useSafeAreaInsets().bottom + 72} />
  )
}

const bannerStyles = ({ colors }) => ({
  frame: { width: '92%', maxWidth: 480 },
  banner: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    backgroundColor: colors.header,
  },
  words: { flex: 1 },
})
