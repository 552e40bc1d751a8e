import { execFile } from 'node:child_process'
import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { describeEachDatabase } from '../testing/databases.js'
import { temporaryFolder } from '../testing/folders.js'
import { CLI } from '../testing/processes.js'
import { openTestStore } from '../testing/stores.js'
import { actingAs, createUserApp, note, watchlist } from '../testing/users.js'

const ANN = 'ann@example.com'

describeEachDatabase('operator commands', (newDatabase) => {
  /** A running server, and `run(args, input)` for commands on its database. */
  async function start() {
    const { options, args, env } = newDatabase()
    const app = await createUserApp({
      store: await openTestStore(options),
      clock: Date.now,
      settings: { sandbox: false },
    })
    const run = (words, input = '') =>
      new Promise((resolve) => {
        const finish = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr })
        execFile(
          process.execPath,
          [CLI, ...words, ...args],
          { env: { ...process.env, ...env } },
          finish,
        ).stdin.end(input)
      })
    return { ...app, run, file: join(temporaryFolder(), 'backup.gz') }
  }

  test('grant gives the plan on a server without the sandbox', async () => {
    const { signUp, run } = await start()
    const ann = await signUp(ANN)
    const { stdout } = await run(['grant', 'Ann@Example.com', '--months', '12'])
    const { plan, planExpiresAt } = await ann.plan()
    expect([plan, stdout]).toEqual(['advanced', `${ANN} has the Advanced plan until ${planExpiresAt}.\n`])
    expect(new Date(planExpiresAt).getUTCFullYear()).toBe(new Date().getUTCFullYear() + 1)
    expect(await run(['grant', 'bob@example.com'])).toEqual({
      code: 1,
      stdout: '',
      stderr: 'error: There is no account for bob@example.com.\n',
    })
  })

  test('set-password reads a pipe, refuses a short password, and ends the old sessions', async () => {
    const { signUp, signIn, run } = await start()
    const ann = await signUp(ANN)
    expect(await run(['set-password', ANN], 'short\n')).toMatchObject({
      code: 1,
      stderr: expect.stringMatching('8 to 128'),
    })
    await ann.pull()

    expect(await run(['set-password', ANN], ' a new password \n')).toMatchObject({ code: 0, stderr: '' })
    await ann.call('get', '/sync').expect(401)
    await expect(signIn(ANN)).rejects.toThrow('401')
    await signIn(ANN, ' a new password ')
  })

  test('a backup restores into an empty database, under a new epoch', async () => {
    const [source, target] = [await start(), await start()]
    const ann = await source.signUp(ANN)
    await ann.push({ watchlists: [watchlist('Tech')], notes: [note('n', { body: 'a\u2028b\r\n📈' })] })
    const before = await ann.pull()
    expect((await source.run(['backup', source.file])).stdout).toMatch('with 1 account,')
    expect(statSync(source.file).mode & 0o077).toBe(0)

    const stranger = await target.guest()
    expect(await target.run(['restore', source.file])).toMatchObject({ code: 0, stderr: '' })
    const { watchlists, notes } = before
    expect(await actingAs(target.api, ann).pull(before.cursor)).toMatchObject({
      reset: true,
      watchlists,
      notes,
    })
    await stranger.call('get', '/sync').expect(401)
    await expect(target.signUp(ANN)).rejects.toThrow('409')
  })

  test('a bad backup changes nothing, and a backup never replaces a file', async () => {
    const { guest, store, file } = await start()
    const user = await guest()
    await user.push({ notes: Array.from({ length: 300 }, (_, n) => note(`n${n}`)) })
    await store.backups.save(file)
    const good = readFileSync(file)
    await expect(store.backups.save(file)).rejects.toThrow('already exists')
    expect(readFileSync(file).equals(good)).toBe(true)

    await user.push({ watchlists: [watchlist('After')] })
    const { serverTime, ...before } = await user.pull()
    const flipped = Buffer.from(good)
    flipped[good.length >> 1] ^= 0xff
    for (const content of ['', 'text', gzipSync(''), gzipSync('{}\n'), good.subarray(0, -4), flipped]) {
      writeFileSync(file, content)
      await expect(store.backups.restore(file)).rejects.toThrow(/^Cannot restore .* Nothing was changed\.$/)
    }
    await expect(store.backups.restore(`${file}.missing`)).rejects.toThrow('no such file')
    expect(await user.pull()).toMatchObject(before)
  })
})
