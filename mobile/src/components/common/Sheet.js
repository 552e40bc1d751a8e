import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { IconButton } from './Button'
import { Text } from './Text'
import { SheetToastHost } from './ToastHost'
import { oncePerTap } from './Touchable'

const ORIENTATIONS = ['portrait', 'landscape']

/** A bottom sheet, open while it is mounted. A `tall` one fills the height and leaves scrolling to its children. */
export function Sheet({ title, onClose, tall = false, children, testID }) {
  const styles = useStyles(sheetStyles)
  const { top, bottom, left, right } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: top + 24, paddingLeft: left, paddingRight: right }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={oncePerTap(onClose)} style={StyleSheet.absoluteFill} />
        <View testID={testID} style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
          <View style={styles.heading}>
            <Text variant="title" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" tone="muted" onPress={onClose} />
          </View>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <SheetToastHost onClose={onClose} />
    </Modal>
  )
}

const sheetStyles = ({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: 640,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  tall: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.page,
    paddingRight: 6,
    paddingTop: 6,
  },
  title: { flex: 1, minWidth: 0 },
  content: { padding: SPACE.page, paddingTop: 4, gap: SPACE.gap },
})
