import { ActivityIndicator } from 'react-native'
import { RADIUS, TOUCH_TARGET } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { useStyles } from '@/src/hooks/useStyles'
import { Icon } from './Icon'
import { Text, toneColor } from './Text'
import { Touchable } from './Touchable'

const TONES = { primary: 'onPrimary', secondary: 'primary', danger: 'put', plain: 'primary' }

/** `kind` is 'primary', 'secondary', 'danger' or 'plain'. */
export function Button({ label, icon, kind = 'primary', busy = false, disabled, style, ...props }) {
  const styles = useStyles(buttonStyles)
  const { colors } = useTheme()
  const tone = TONES[kind]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={toneColor(colors, tone)} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  )
}

/** Given `on`, it is a switch. */
export function IconButton({ icon, label, tone = 'primary', on, size, style, ...props }) {
  const styles = useStyles(buttonStyles)
  const toggle = on === undefined ? null : { role: 'switch', 'aria-checked': on }
  return (
    <Touchable aria-label={label} {...toggle} style={[styles.icon, on && styles.on, style]} {...props}>
      <Icon name={icon} tone={on === false ? 'muted' : tone} size={size} />
    </Touchable>
  )
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button }

const buttonStyles = ({ colors }) => ({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primarySoft },
  danger: { backgroundColor: colors.putSoft },
  icon: { ...centred, width: TOUCH_TARGET, height: TOUCH_TARGET },
  on: { backgroundColor: colors.primarySoft },
})
