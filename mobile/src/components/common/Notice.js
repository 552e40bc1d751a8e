import { View } from 'react-native'
import { SPACE } from '@/src/config/theme'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { useStyles } from '@/src/hooks/useStyles'
import { Icon } from './Icon'
import { PINNED, Text } from './Text'

/** A strip that stays for as long as something is amiss. */
export function Notice({ icon = 'alert-circle-outline', message, style, children }) {
  const styles = useStyles(noticeStyles)
  useAnnouncement(message)
  return (
    <View role="alert" style={[styles.notice, style]}>
      <Icon name={icon} tone="warning" size={16} />
      <Text variant="caption" tone="warning" style={styles.message} {...PINNED}>
        {message}
      </Text>
      {children}
    </View>
  )
}

const noticeStyles = ({ colors }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SPACE.page,
    paddingVertical: 6,
    backgroundColor: colors.warningSoft,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
})
