// The hosts that plugins/withNativeSettings.cjs opens to plain HTTP on Android.
const LOOPBACK = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$)/

/** The backend's address, or throws with what to set. The browser build defaults to the server that served it. */
export function resolveApiUrl({ configured, platform, development }) {
  if (!configured) {
    if (platform === 'web') return ''
    throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL, or run "npm run phone".')
  }
  if (!development && !configured.startsWith('https://') && !LOOPBACK.test(configured)) {
    throw new Error(
      'This build refuses a server without HTTPS. Set EXPO_PUBLIC_API_URL to an https:// address.',
    )
  }
  return configured
}
