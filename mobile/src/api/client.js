import { Platform } from 'react-native'
import { resolveApiUrl } from '@/src/config/apiUrl'
import { createClient } from './createClient'

export const client = createClient(() =>
  resolveApiUrl({ configured: process.env.EXPO_PUBLIC_API_URL, platform: Platform.OS, development: __DEV__ }),
)
