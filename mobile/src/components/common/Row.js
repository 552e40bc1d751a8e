import { View } from 'react-native'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

/** A line in a card or sheet: a label with a `detail` under it, then a `value` or children. With `onPress` it leads on. */
export function Row({ label, detail, value, tone, onPress, children, ...props }) {
  const styles = useStyles(rowStyles)
  const Frame = onPress ? Touchable : View
  return (
    <Frame style={styles.row} {...(onPress && { onPress })} {...props}>
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text variant="strong" tone={tone} style={styles.value}>
          {value}
        </Text>
      )}
      {children ?? (onPress && <Icon name="chevron-forward" tone="muted" size={18} />)}
    </Frame>
  )
}

/** The whole row is the switch, so its target is never too small. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles(rowStyles)
  return (
    <Row
      role="switch"
      aria-checked={value}
      aria-label={props.label}
      onPress={() => onChange(!value)}
      {...props}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  )
}

const rowStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: TOUCH_TARGET, paddingVertical: 4 },
  words: { flex: 1 },
  // The label gives way first: a phone would break a squeezed figure between its digits.
  value: { flexShrink: 0, maxWidth: '62%', textAlign: 'right' },
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.control },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
})
