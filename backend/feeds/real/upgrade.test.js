// On databases that release 1.0.0 wrote. backend/testing/format2 has them, with what it was given and what it replied.
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import Database from 'better-sqlite3'
import { expect, onTestFinished, test } from 'vitest'
import { openStore } from '../../db/index.js'
import { createTestClock } from '../../testing/app.js'
import { describeEachDatabase } from '../../testing/databases.js'
import { temporaryFolder } from '../../testing/folders.js'
import { ACCOUNT, FILES, NOTE, PUSHES, REQUESTS } from '../../testing/format2/inputs.js'
import { CLI } from '../../testing/processes.js'
import { everythingAbout, openTestFeed } from '../../testing/realFeed.js'
import { openTestStore } from '../../testing/stores.js'
import { createUserApp } from '../../testing/users.js'
import { openRealFeed } from './index.js'

const fixture = (name) => fileURLToPath(new URL(`../../testing/format2/${name}.gz`, import.meta.url))
const unzipped = (name) => gunzipSync(readFileSync(fixture(name)))
const databaseIn = (dataDir) => join(dataDir, 'options-volume-chart.db')

function oldDataDir() {
  const dataDir = temporaryFolder()
  writeFileSync(databaseIn(dataDir), unzipped('sqlite'))
  return dataDir
}
const openOldStore = () => openTestStore({ dataDir: oldDataDir() })

async function importFiles(feed) {
  for (const [name, text] of Object.entries(FILES))
    await feed.take({ name, bytes: Buffer.from(text), origin: 'import' })
}

async function freshFeed() {
  const feed = await openTestFeed(await openTestStore())
  for (const body of PUSHES) await feed.push(body)
  await importFiles(feed)
  return feed
}

// Format 2 kept no term with a point of IV, and only its last few closes.
async function stateOf(feed, symbol = 'ACME') {
  const { iv, ...state } = await everythingAbout(feed, symbol)
  const contract = `${symbol}250620C00100000`
  return {
    ...state,
    iv: { ...iv, points: iv.points.map(({ time }) => time) },
    minutes: await feed.contractHistory(contract),
    extremes: await feed.contractHistory(contract, Date.parse('2025-06-11')),
    candles: await feed.candles(symbol, '1D'),
  }
}

describeEachDatabase('a backup of format 2', (newDatabase) => {
  async function restored() {
    const { options } = newDatabase()
    const store = await openStore(options)
    await store.backups.restore(fixture(options.dataDir ? 'sqlite' : 'mongodb')).finally(store.close)
    return options
  }

  test('gives the replies that it gave then, and keeps its accounts', async () => {
    const store = await openTestStore(await restored())
    const feed = await openTestFeed(store)
    const clock = createTestClock('2025-06-12T12:00:00Z')
    const ann = await (await createUserApp({ store, feed, clock })).signIn(ACCOUNT.email, ACCOUNT.password)
    const replies = JSON.parse(unzipped('replies.json'))
    for (const path of REQUESTS) expect((await ann.call('get', path)).body, path).toMatchObject(replies[path])
    expect((await ann.pull()).notes).toMatchObject([NOTE])
    expect(await store.market.format2.scopes()).toEqual([])
  })

  test('is upgraded by two servers at once, to what the same pushes give today', async () => {
    const options = await restored()
    const feeds = await Promise.all([1, 2].map(async () => openTestFeed(await openTestStore(options))))
    const expected = await stateOf(await freshFeed())
    for (const feed of feeds) expect(await stateOf(feed)).toEqual(expected)
  })
})

test("files' days lose their invented times, and an implied price is no close", async () => {
  const feed = await openTestFeed(await openOldStore())
  expect(await feed.listing('BOLT')).toMatchObject({
    oiDate: '2025-06-10',
    hasClockTime: false,
    priceIsImplied: true,
  })
  expect(await feed.quotes(['BOLT'])).toMatchObject([
    { priceIsImplied: true, change: null, hasClockTime: false },
  ])
  const { days, minutes, iv } = await stateOf(feed, 'BOLT')
  expect([days, minutes.length]).toEqual([['2025-06-09', '2025-06-10'], 2])
  expect(JSON.stringify([minutes, iv])).not.toMatch('03:59:59')
  expect(await feed.days('DAWN')).toEqual(['2025-06-10'])
})

test('a morning file that is read again takes its volume back to the day before', async () => {
  const [feed, fresh] = [await openTestFeed(await openOldStore()), await freshFeed()]
  await importFiles(feed)
  expect(await feed.listing('BOLT')).toMatchObject({ oiDate: '2025-06-10', volumeDate: '2025-06-09' })
  for (const symbol of ['BOLT', 'DAWN'])
    expect(await stateOf(feed, symbol)).toEqual(await stateOf(fresh, symbol))
})

test('an upgrade that is cut off after each of its commits goes on from there', async () => {
  const store = await openOldStore()
  let [starts, feed] = [0, null]
  for (; !feed; starts++) {
    let commits = 0
    const commit = (changes) =>
      commits++ > 0 ? Promise.reject(new Error('cut')) : store.market.commit(changes)
    const cutOff = (error) => void expect(error.message).toBe('cut')
    feed = await openRealFeed({ store: { market: { ...store.market, commit } }, log() {} }).catch(cutOff)
  }
  expect(starts).toBeGreaterThan(20)
  expect(await stateOf(feed)).toEqual(await stateOf(await openTestFeed(await openOldStore())))
})

test('a server says how far its upgrade is, and may be killed in it', async () => {
  const dataDir = oldDataDir()
  const db = new Database(databaseIn(dataDir))
  const copy = db.prepare(
    "INSERT INTO market_records SELECT ?, key, value FROM market_records WHERE scope = 'ACME'",
  )
  const copies = Array.from({ length: 8 }, (_, index) => `AAA${'ABCDEFGH'[index]}`)
  copies.forEach((scope) => copy.run(scope))
  db.close()

  const args = [CLI, 'serve', '--port', '0', '--data-dir', dataDir]
  const child = spawn(process.execPath, args, { env: { ...process.env, DATABASE_URL: '' } })
  onTestFinished(() => child.kill('SIGKILL'))
  const [line] = await once(child.stdout, 'data')
  child.kill('SIGKILL')
  await once(child, 'exit')
  expect(String(line)).toMatch(/^Upgrading .* of AAA.*: \d+%/)

  const feed = await openTestFeed(await openTestStore({ dataDir }))
  const statsOf = async (symbol) => (await feed.dailyStats(symbol)).map(({ underlying, ...stat }) => stat)
  const expected = (await (await freshFeed()).dailyStats('ACME')).map(({ underlying, ...stat }) => stat)
  for (const symbol of [...copies, 'ACME']) expect(await statsOf(symbol)).toEqual(expected)
})
