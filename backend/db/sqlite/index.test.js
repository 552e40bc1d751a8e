import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { temporaryFolder } from '../../testing/folders.js'
import { openTestStore } from '../../testing/stores.js'
import { createUserApp, note } from '../../testing/users.js'

const filesIn = (folder) => readdirSync(folder).map((name) => join(folder, name))

test.skipIf(process.platform === 'win32')("only the owner can read the database's files", async () => {
  const dataDir = temporaryFolder()
  const store = await openTestStore({ dataDir })
  await store.accounts.add({ id: 'u1', email: null, passwordHash: null })
  expect(filesIn(dataDir).map((file) => statSync(file).mode & 0o777)).toEqual([0o600, 0o600, 0o600])
})

test('nothing of a deleted account is left in the file, or comes back with its email', async () => {
  const dataDir = temporaryFolder()
  const { store, signUp } = await createUserApp({ store: await openTestStore({ dataDir }) })
  const first = await signUp('ann@example.com')
  await first.push({ notes: [note('n1', { body: 'A private thought. '.repeat(250) })] })
  await first.verify('purchase')
  await first.call('delete', '/auth/account').expect(200)

  const second = await signUp('ann@example.com')
  expect((await second.pull()).notes).toEqual([])
  expect(await second.plan()).toMatchObject({ plan: 'free', planExpiresAt: null })
  await store.close()
  expect(filesIn(dataDir).map((file) => readFileSync(file).includes('private thought'))).toEqual([false])
})
