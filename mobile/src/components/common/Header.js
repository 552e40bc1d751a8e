import { router } from 'expo-router'
import { View } from 'react-native'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { IconButton } from './Button'
import { Text, TIGHT } from './Text'

/** A screen opened from a link has nothing behind it, so it goes to `fallback`. */
export const goBackOr = (fallback) => (router.canGoBack() ? router.back() : router.replace(fallback))
export const goBack = () => goBackOr('/')

/** `actions` is a list of IconButton props. `back` is true, or a handler of the screen's own. */
export function Header({ title, subtitle, back, actions = [] }) {
  const styles = useStyles(headerStyles)
  const side = { width: TOUCH_TARGET * Math.max(1, actions.length) }
  return (
    <View style={styles.header}>
      <View style={[styles.start, side]}>
        {back && (
          <IconButton
            icon="chevron-back"
            label="Back"
            tone="onHeader"
            size={24}
            onPress={back === true ? goBack : back}
          />
        )}
      </View>
      <View style={styles.title}>
        <Text variant="title" tone="onHeader" role="heading" aria-level={1} style={styles.words} {...TIGHT}>
          {title}
        </Text>
        {subtitle && (
          <Text variant="caption" tone="onHeader" style={styles.words} {...TIGHT}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.actions, side]}>
        {actions.map((action) => (
          <IconButton key={action.label} tone="onHeader" {...action} />
        ))}
      </View>
    </View>
  )
}

const headerStyles = ({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: 4,
    backgroundColor: colors.header,
  },
  // The start is as wide as the actions, which centres the title, until the title would run out of room.
  start: { flexShrink: 100, minWidth: TOUCH_TARGET },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 136, minWidth: 0 },
  words: { textAlign: 'center' },
  actions: { flexDirection: 'row' },
})
