import { expect, test } from 'vitest'
import { readSettings } from './settings.js'

test('the defaults are closed, and an empty variable is an unset one', () => {
  const empty = { DATABASE_URL: '', FEED_TOKEN: ' ', TRUST_PROXY: '', CORS_ORIGINS: '', RATE_LIMIT: '' }
  const defaults = { sandbox: false, trustProxy: false, corsOrigins: [], requestsPerMinute: 6000 }
  expect(readSettings({}, {})).toEqual(defaults)
  expect(readSettings({}, empty)).toEqual(defaults)
})

test.each([
  ['2', 2],
  ['true', 1],
  ['0', false],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s', (text, trustProxy) => {
  expect(readSettings({}, { TRUST_PROXY: text }).trustProxy).toEqual(trustProxy)
})

test('origins are spelled as browsers send them', () => {
  const env = { CORS_ORIGINS: 'https://App.example.com/, http://localhost:8081' }
  expect(readSettings({}, env).corsOrigins).toEqual(['https://app.example.com', 'http://localhost:8081'])
})

test.each([
  ['TRUST_PROXY', 'maybe'],
  ['CORS_ORIGINS', '*'],
  ['RATE_LIMIT', '0'],
  ['DATABASE_URL', 'postgres://me:hunter2@localhost/db'],
])('a bad %s is named, without a password', (name, value) => {
  expect(() => readSettings({}, { [name]: value })).toThrow(new RegExp(`^${name} (?!.*hunter2)`))
})
