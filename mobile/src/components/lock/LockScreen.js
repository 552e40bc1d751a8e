import { useEffect, useEffectEvent } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Page, Screen } from '@/src/components/common/Screen'
import { Text } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useLock } from '@/src/context/LockContext'
import { useStyles } from '@/src/hooks/useStyles'
import { PasscodeField } from './PasscodeField'
import { usePasscodeEntry } from './usePasscodeEntry'

// On a shorter screen the emblem would push Unlock under the keypad, which has no Enter key on iOS.
const ROOM_FOR_EMBLEM = 740

export function LockScreen() {
  const styles = useStyles(lockStyles)
  const { height } = useWindowDimensions()
  const { unlock, unlockWithBiometrics, biometricEnabled, waitSeconds } = useLock()
  const { attempt, field, button } = usePasscodeEntry()
  const submit = () => attempt(unlock)

  // Whatever goes wrong with the sensor, the passcode field is already there.
  const askBiometrics = () => unlockWithBiometrics().catch(() => {})
  const onShown = useEffectEvent(askBiometrics)
  useEffect(() => void onShown(), [])

  return (
    <Screen title="Options Volume Chart">
      <Page contentStyle={styles.page}>
        <View style={styles.form}>
          {height >= ROOM_FOR_EMBLEM && (
            <View style={styles.emblem}>
              <Icon name="lock-closed" tone="primary" size={30} />
            </View>
          )}
          <Text variant="display" role="heading" aria-level={2} style={styles.centred}>
            Locked
          </Text>
          <PasscodeField label="Passcode" autoFocus={!biometricEnabled} onSubmitEditing={submit} {...field} />
          <Button label="Unlock" onPress={submit} {...button} />
          {biometricEnabled && (
            <Button
              kind="secondary"
              icon="finger-print"
              label="Use face or fingerprint"
              disabled={button.disabled}
              onPress={askBiometrics}
            />
          )}
          {waitSeconds > 0 && (
            <Text variant="caption" tone="muted" style={styles.centred}>
              A forgotten passcode cannot be recovered. Reinstalling the app removes it, with everything that
              has not synced to an account.
            </Text>
          )}
        </View>
      </Page>
    </Screen>
  )
}

const lockStyles = ({ colors }) => ({
  page: { alignItems: 'center' },
  form: { width: '100%', maxWidth: 320, gap: SPACE.gap },
  emblem: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginTop: 40,
    borderRadius: 36,
    backgroundColor: colors.primarySoft,
  },
  centred: { textAlign: 'center' },
})
