import { execFile } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { formatContractSymbol } from '../../../shared/index.js'
import { createTestApp } from '../../testing/app.js'
import { describeEachDatabase } from '../../testing/databases.js'
import { temporaryFolder } from '../../testing/folders.js'
import { CLI, startServerProcess, waitUntil } from '../../testing/processes.js'
import { everythingAbout, JUNE, openTestFeed, snapshot, wholeChain } from '../../testing/realFeed.js'
import { describeEachStore, openTestStore } from '../../testing/stores.js'
import { under } from './layout.js'

const [MONDAY, TUESDAY] = ['2025-06-09', '2025-06-10']
const CALL = 'ACME250620C00100000'
const monday = snapshot(`${MONDAY}T19:59:00Z`, wholeChain(), { quote: { last: 100, name: 'Acme' } })
const lopsided = ({ strike, type }) => ({ openInterest: strike + type === '110put' ? 90_000 : 7, bid: 1 })
const tuesday = snapshot(`${TUESDAY}T18:00:00Z`, wholeChain(lopsided), { underlyingPrice: 104 })
const bar = { time: '2025-06-06T04:00:00Z', open: 98, high: 99, low: 97, close: 98, volume: 5 }
const candles = { symbol: 'ACME', time: `${MONDAY}T12:00:00Z`, interval: '1D', candles: [bar] }

async function feedWith(store, bodies) {
  const feed = await openTestFeed(store)
  for (const body of bodies) await feed.push(body)
  return feed
}

const stateOf = async (feed) => ({
  ...(await everythingAbout(feed)),
  minutes: await feed.contractHistory(CALL),
  candles: await feed.candles('ACME', '1D'),
  directory: await feed.directory(),
})

describeEachStore('forgetting', (openStore) => {
  test('without its newest day, a symbol is as it was the day before, and can take that day again', async () => {
    const feed = await feedWith(await openStore(), [candles, monday])
    const before = await stateOf(feed)
    await feed.push(tuesday)
    const after = await stateOf(feed)
    await feed.forget('ACME', TUESDAY)
    expect(await stateOf(feed)).toEqual(before)
    await feed.push(tuesday)
    expect(await stateOf(feed)).toEqual(after)
  })

  test('a whole symbol goes with its name, candles and minutes, and no other does', async () => {
    const store = await openStore()
    const feed = await feedWith(store, [candles, monday, tuesday, { ...monday, symbol: 'BOLT' }])
    const other = await everythingAbout(feed, 'BOLT')
    await stateOf(feed)
    await feed.forget('ACME')
    expect(await stateOf(feed)).toEqual({
      ...(await stateOf(await openTestFeed(await openTestStore()))),
      directory: [expect.objectContaining({ symbol: 'BOLT' })],
    })
    expect(await everythingAbout(feed, 'BOLT')).toEqual(other)
    expect((await store.market.keys('ACME', under(''))).filter((key) => key.includes('2025'))).toEqual([])
  })
})

test.each([
  ['after a day on record', [monday]],
  ['alone', []],
])('a morning download goes with the volume and prices that only it brought, %s', async (_, earlier) => {
  const feed = await feedWith(await openTestStore(), [candles, ...earlier])
  const before = await stateOf(feed)
  await feed.push({ ...tuesday, time: '2025-06-11T12:00:00Z' })
  expect(await feed.listing('ACME')).toMatchObject({ oiDate: '2025-06-11', volumeDate: TUESDAY })
  await feed.forget('ACME', '2025-06-11')
  expect(await stateOf(feed)).toEqual(before)
})

test('DELETE /feed takes a day or a symbol, and nothing for a date that is empty, wrong or not on record', async () => {
  const store = await openTestStore()
  const feed = await feedWith(store, [monday, tuesday])
  const { api } = await createTestApp({ store, feed, settings: { feedToken: 'secret' } })
  const remove = (query) => api.delete(`/feed?${query}`).auth('secret', { type: 'bearer' })
  await api.delete('/feed?symbol=ACME').expect(401)
  for (const rest of ['date=', 'date=2025-06-31', `day=${TUESDAY}`])
    await remove(`symbol=ACME&${rest}`).expect(400)
  for (const query of ['symbol=ACME&date=2025-06-11', 'symbol=NONE']) await remove(query).expect(404)
  expect(await feed.days('ACME')).toEqual([MONDAY, TUESDAY])

  await remove(`symbol=acme&date=${MONDAY}`).expect(200)
  expect(await feed.chain('ACME', JUNE)).toMatchObject({
    oiDate: TUESDAY,
    previousOiDate: null,
    previousClose: null,
  })
  await remove('symbol=ACME').expect(200)
  expect(await feed.directory()).toEqual([])
})

test('a forgotten file is read again only when it changes or is imported', async () => {
  const csvOf = ({ time, contracts }) =>
    [
      'contractSymbol,volume,openInterest,timestamp',
      ...contracts.map((row) => [
        formatContractSymbol({ ...JUNE, ...row }),
        row.volume,
        row.openInterest,
        time,
      ]),
    ].join('\n')
  const [store, folder] = [await openTestStore(), temporaryFolder()]
  const name = join(folder, 'chain.csv')
  async function restart() {
    const feed = await openTestFeed(store, { files: [folder] })
    await waitUntil(feed.ready, 'the files')
    await feed.close()
    return feed
  }

  writeFileSync(name, csvOf(monday))
  await (await restart()).forget('ACME')
  const feed = await restart()
  expect(await feed.days('ACME')).toEqual([])
  await feed.take({ name, bytes: Buffer.from(csvOf(monday)), origin: 'import' })
  expect(await feed.days('ACME')).toEqual([MONDAY])
  await feed.forget('ACME', MONDAY)
  writeFileSync(name, csvOf(tuesday))
  expect(await (await restart()).days('ACME')).toEqual([TUESDAY])
})

describeEachDatabase('the forget command', (newDatabase) => {
  test('lists what will go and asks, and a running server notices at once', async () => {
    const { options, args, env } = newDatabase()
    const server = await startServerProcess([...args, '--feed', 'real'], env)
    onTestFinished(() => server.stop())
    const run = (words, input = '') =>
      new Promise((resolve) => {
        const finish = (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr })
        const command = [CLI, 'forget', ...words, ...args]
        execFile(process.execPath, command, { env: { ...process.env, ...env } }, finish).stdin.end(input)
      })
    // As an open app polls.
    let etag = ''
    async function poll() {
      const reply = await fetch(`${server.url}/options/expiries?symbol=ACME`, {
        headers: { 'if-none-match': etag, 'cache-control': 'max-age=0' },
      })
      etag = reply.headers.get('etag')
      return reply.status === 304 ? 'same' : (await reply.json()).series.map(({ maxPain }) => maxPain)
    }
    expect(await poll()).toEqual([])
    await feedWith(await openTestStore(options), [candles, monday, tuesday])
    expect(await poll()).toEqual([110])

    const { stdout, stderr } = await run(['acme'], 'n\n')
    expect(stdout).toMatch(
      /2025-06-09: 1 series, 10 contracts\n.*2025-06-10.*\n.*candles\n.*Acme\nNothing was removed/,
    )
    expect(stderr).toMatch('[y/N]')
    expect(await run(['ACME'])).toMatchObject({ code: 1, stderr: expect.stringMatching('--yes') })
    expect(await run(['ACME', '--date', '', '--yes'])).toMatchObject({ code: 1, stdout: '' })
    expect(await poll()).toBe('same')

    expect((await run(['ACME', '--date', TUESDAY], 'y\n')).stdout).not.toMatch(MONDAY)
    expect(await poll()).toEqual([100])
    expect(await run(['ACME', '--yes'])).toMatchObject({ code: 0, stderr: '' })
    expect(await poll()).toEqual([])
  })
})
