import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

// The iOS keychain outlives an uninstall. A marker in ordinary storage, which does not, tells a secret from a leftover.
const markerOf = (name) => `secret:${name}`
// Readable by the background task while the phone is locked, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** The stored JSON value, or null. One that `outlivesInstall` is taken from an earlier install too. */
export async function readSecret(name, { outlivesInstall = false } = {}) {
  if (outlivesInstall || (await AsyncStorage.getItem(markerOf(name))))
    return JSON.parse(await SecureStore.getItemAsync(name, OPTIONS))
  await SecureStore.deleteItemAsync(name, OPTIONS)
  return null
}

export async function writeSecret(name, value) {
  await SecureStore.setItemAsync(name, JSON.stringify(value), OPTIONS)
  await AsyncStorage.setItem(markerOf(name), 'set')
}
