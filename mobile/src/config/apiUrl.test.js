import { expect, test } from 'vitest'
import { resolveApiUrl } from './apiUrl'

const release = (configured) => resolveApiUrl({ configured, platform: 'ios', development: false })

test('a release build takes HTTPS or loopback', () => {
  for (const url of ['https://options.example', 'http://localhost:4747', 'http://127.0.0.1:4747/api'])
    expect(release(url)).toBe(url)
})

test.each(['http://192.168.1.20:4747', 'http://localhost.example', 'http://127.0.0.1@options.example'])(
  'a release build refuses %s, and a development build takes it',
  (url) => {
    expect(() => release(url)).toThrow('HTTPS')
    expect(resolveApiUrl({ configured: url, platform: 'ios', development: true })).toBe(url)
  },
)

test('without an address, only the web build knows where to go', () => {
  expect(resolveApiUrl({ platform: 'web' })).toBe('')
  expect(() => release(undefined)).toThrow('EXPO_PUBLIC_API_URL')
})
