import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication'

export const biometrics = {
  available: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,

  /** The device's own passcode is never accepted: whoever knows it may not know ours. */
  async confirm() {
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock Options Volume Chart',
      cancelLabel: 'Use passcode',
      fallbackLabel: '',
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
    })
    return success
  },
}
