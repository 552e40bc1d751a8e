import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore } from '@/src/utils/createStore'
import { showToast } from '@/src/services/toast'

const PREFIX = 'preference:'

export const preferences = createStore({})

export async function loadPreferences() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX))
  const stored = await AsyncStorage.multiGet(keys)
  preferences.set(
    Object.fromEntries(stored.map(([key, json]) => [key.slice(PREFIX.length), JSON.parse(json)])),
  )
}

export function setPreference(name, value) {
  preferences.set({ ...preferences.get(), [name]: value })
  return AsyncStorage.setItem(PREFIX + name, JSON.stringify(value ?? null)).catch(() =>
    showToast({
      tone: 'error',
      title: 'That choice could not be saved',
      message: 'It holds until the app closes.',
    }),
  )
}
