import { Pressable } from 'react-native'
import { DISABLED, PRESSED } from '@/src/config/theme'
import { admitTap } from './doubleTap'

/** `onPress`, but the second tap of a double tap does nothing, whatever has come to lie under the finger. */
export const oncePerTap =
  (onPress, { rapid = false } = {}) =>
  (event) =>
    admitTap(event, { rapid }) && onPress(event)

/**
 * A Pressable that is a button unless told otherwise, and shows when it is pressed or disabled.
 * A `rapid` one, such as a stepper, takes every tap however fast they come.
 */
export function Touchable({ style, disabled, rapid, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && oncePerTap(onPress, { rapid })}
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
    />
  )
}
