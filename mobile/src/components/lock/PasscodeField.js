import { StyleSheet } from 'react-native'
import { TextField } from '@/src/components/common/TextField'
import { PASSCODE_DIGITS } from '@/src/services/lock/createLock'

export function PasscodeField({ onChangeText, ...props }) {
  return (
    <TextField
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      maxLength={PASSCODE_DIGITS.max}
      submitBehavior="submit"
      blurOnSubmit={false}
      inputStyle={styles.input}
      onChangeText={(text) => onChangeText(text.replace(/\D/g, ''))}
      {...props}
    />
  )
}

const styles = StyleSheet.create({ input: { fontSize: 20, letterSpacing: 6 } })
