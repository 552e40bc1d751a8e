import { statSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { temporaryFolder } from '../../backend/testing/folders.js'
import { keptToken, phoneAddress } from './phoneAccess.js'

const ipv4 = (address, internal = false) => ({ family: 'IPv4', address, internal })
const LOOPBACK = { lo: [ipv4('127.0.0.1', true)] }
const LAPTOP = {
  ...LOOPBACK,
  docker0: [ipv4('172.17.0.1')],
  utun3: [ipv4('10.8.0.2')],
  en0: [{ family: 'IPv6', address: 'fe80::1', internal: false }, ipv4('192.168.1.20')],
}

test("hands the phone the Wi-Fi address, not a container's or a VPN's", () => {
  expect(phoneAddress(LAPTOP)).toEqual({
    host: '192.168.1.20',
    port: '4747',
    apiUrl: 'http://192.168.1.20:4747',
  })
})

test('follows --host and --port', () => {
  expect(phoneAddress(LAPTOP, { host: '10.8.0.2', port: '5000' }).apiUrl).toBe('http://10.8.0.2:5000')
  expect(phoneAddress(LAPTOP, { host: '0.0.0.0' })).toMatchObject({
    host: '0.0.0.0',
    apiUrl: 'http://192.168.1.20:4747',
  })
})

test('never picks a public address by itself', () => {
  expect(() => phoneAddress({ ...LOOPBACK, eth0: [ipv4('203.0.113.9')] })).toThrow('--host')
})

test('each checkout has its own private token, the same at every start', () => {
  const [file, other] = [1, 2].map(() => join(temporaryFolder(), '.cache', 'token'))
  const token = keptToken(file)
  expect(token).toMatch(/^[0-9a-f]{18}$/)
  expect(keptToken(file)).toBe(token)
  expect(keptToken(other)).not.toBe(token)
  expect(statSync(file).mode & 0o077).toBe(0)
})
