import { useEffect, useImperativeHandle, useRef } from 'react'
import { Platform, TextInput, View } from 'react-native'
import { FONTS, LARGEST_TEXT, RADIUS, TOUCH_TARGET } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { useStyles } from '@/src/hooks/useStyles'
import { Text } from './Text'
import { withTextScale } from './textScale'

const ScaledInput = withTextScale(TextInput)

// Android's own autoFocus asks for the keyboard as the field is attached. A sheet's window has no focus yet then,
// so the system ignores the request, and React Native reports no event for the moment when it would not.
const FOCUSES_LATE = Platform.OS === 'android'
const WINDOW_READY_MS = 300

/** A TextInput in the theme's colours. */
export function Input({ style, autoFocus, ref, ...props }) {
  const styles = useStyles(fieldStyles)
  const { colors, dark } = useTheme()
  const input = useRef(null)
  useImperativeHandle(ref, () => input.current, [])
  useEffect(() => {
    if (!autoFocus || !FOCUSES_LATE) return
    const timer = setTimeout(() => input.current.focus(), WINDOW_READY_MS)
    return () => clearTimeout(timer)
  }, [autoFocus])

  return (
    <ScaledInput
      ref={input}
      autoFocus={autoFocus && !FOCUSES_LATE}
      placeholderTextColor={colors.muted}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={LARGEST_TEXT}
      {...props}
      style={[styles.surface, style]}
    />
  )
}

/** A labelled input with its error, or else its hint, under it. Other props go to the TextInput. */
export function TextField({ label, error, hint, style, inputStyle, ...props }) {
  const styles = useStyles(fieldStyles)
  const note = error || hint
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, error && styles.invalid, inputStyle]}
      />
      {note ? (
        <Text variant="caption" tone={error ? 'put' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  )
}

const fieldStyles = ({ colors }) => ({
  surface: {
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    // Below 16, Safari zooms the page on focus.
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.control,
    borderRadius: RADIUS.button,
    outlineColor: colors.primary,
  },
  field: { gap: 4 },
  input: { paddingHorizontal: 12, paddingVertical: 10 },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  invalid: { borderColor: colors.put },
})
