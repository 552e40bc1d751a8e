import { expect, test } from 'vitest'
import { createAccountService, HASHING } from './index.js'

test('sign-ins past the line for hashing are refused, and a failure passes the turn on', async () => {
  const store = { attempts: { add: () => Promise.reject(new Error('reached the database')) } }
  const accounts = createAccountService({ store, clock: Date.now })
  const room = HASHING.atOnce + HASHING.maxWaiting
  const signIn = () =>
    accounts
      .signIn({ email: 'ann@example.com' }, { address: '192.0.2.1' })
      .catch((error) => error.status ?? error.message)
  expect(await Promise.all(Array.from({ length: room + 1 }, signIn))).toEqual([
    ...Array(room).fill('reached the database'),
    429,
  ])
})
