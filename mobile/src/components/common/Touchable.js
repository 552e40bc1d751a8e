import { Pressable } from 'react-native'
import { DISABLED, PRESSED } from '@/src/config/theme'

/** A Pressable that is a button unless told otherwise, and shows when it is pressed or disabled. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
    />
  )
}
