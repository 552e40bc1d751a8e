import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast from 'react-native-toast-message'
import { SPACE } from '@/src/config/theme'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useLatest } from '@/src/hooks/useLatest'
import { useStore } from '@/src/hooks/useStore'
import { useStyles } from '@/src/hooks/useStyles'
import { banners, closeSheets, hideToasts, openSheets, startCountdown } from '@/src/services/toast'
import { IconButton } from './Button'
import { cardSurface } from './Card'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

const ICONS = { info: 'information-circle', success: 'checkmark-circle', error: 'alert-circle' }
const ABOVE_TAB_BAR = 72

function Banner({ banner }) {
  const styles = useStyles(bannerStyles)
  const { tone, title, message, onPress } = banner
  useAnnouncement([title, message].filter(Boolean).join('. '))
  useEffect(() => startCountdown(banner), [banner])

  function press() {
    hideToasts(banner)
    if (!onPress) return
    closeSheets()
    onPress()
  }
  return (
    <View role="alert" style={styles.banner}>
      <Touchable onPress={press} style={styles.body}>
        <Icon name={ICONS[tone]} tone="onHeader" />
        <View style={styles.words}>
          <Text variant="strong" tone="onHeader">
            {title}
          </Text>
          {message && (
            <Text variant="cell" tone="onHeader">
              {message}
            </Text>
          )}
        </View>
      </Touchable>
      {onPress && (
        <IconButton icon="close" label="Dismiss" tone="onHeader" onPress={() => hideToasts(banner)} />
      )}
    </View>
  )
}

// The library shows one toast at a time, so that toast is the whole stack.
function Stack({ shown }) {
  return (
    <View style={useStyles(bannerStyles).stack}>
      {shown.map((banner) => (
        <Banner key={banner.id} banner={banner} />
      ))}
    </View>
  )
}

const TYPES = { stack: ({ isVisible, props }) => isVisible && <Stack {...props} /> }

function Banners(place) {
  const all = useStore(banners)
  const room = useLandscape() ? 2 : 3
  useEffect(() => {
    const shown = all.slice(0, room)
    if (shown.length > 0) Toast.show({ props: { shown }, onHide: () => hideToasts(...shown) })
  }, [all, room])
  return all.length > 0 && <Toast config={TYPES} type="stack" autoHide={false} {...place} />
}

/** Shows the banners while no sheet is open. They end with it, when the app locks. */
export function ToastHost() {
  const isCovered = useStore(openSheets, (sheets) => sheets.length > 0)
  const { bottom } = useSafeAreaInsets()
  useEffect(() => () => banners.set([]), [])
  return !isCovered && <Banners position="bottom" bottomOffset={bottom + ABOVE_TAB_BAR} />
}

/** Shows the banners over the topmost sheet, clear of its buttons and the keyboard. */
export function SheetToastHost({ onClose }) {
  const close = useLatest(onClose)
  const isOnTop = useStore(openSheets, (sheets) => sheets.at(-1) === close)
  const { top } = useSafeAreaInsets()
  useEffect(() => {
    openSheets.set([...openSheets.get(), close])
    return () => openSheets.set(openSheets.get().filter((other) => other !== close))
  }, [close])
  return isOnTop && <Banners position="top" topOffset={top + SPACE.gap} />
}

const bannerStyles = ({ colors }) => ({
  stack: { width: '92%', maxWidth: 480, gap: 6 },
  banner: {
    ...cardSurface(colors),
    padding: 0,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.header,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACE.card },
  words: { flex: 1 },
})
