// Stand-ins for the native modules, for every screen test.
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:4747'

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
// Reanimated's own mock makes a new shared value at each render, which would reset a chart's crosshair,
// and it has no `css`.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock')
  const { useState } = require('react')
  const { useSharedValue: makeShared } = mock
  return {
    ...mock,
    css: { keyframes: (frames) => frames },
    useSharedValue: (initial) => useState(() => makeShared(initial))[0],
  }
})
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => require('./sqlite').openTestConnection() }))
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }))

jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID, webcrypto } = require('node:crypto')
  return {
    randomUUID,
    getRandomBytes: randomBytes,
    getRandomValues: (array) => webcrypto.getRandomValues(array),
  }
})

jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  }
})

// Nothing is laid out under Jest, so the list is told of a phone-sized window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(700),
    measureFirstChildLayout: size(700),
    measureItemLayout: size(44),
  }
})

require('./planMocks')
require('./lockMocks')
