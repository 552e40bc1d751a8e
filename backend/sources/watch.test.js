import { mkdirSync, renameSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { temporaryFolder } from '../testing/folders.js'
import { waitUntil } from '../testing/processes.js'
import { JUNE, openTestFeed } from '../testing/realFeed.js'
import { openTestStore } from '../testing/stores.js'
import { watchFiles } from './watch.js'

const chainOf = (symbol, ...interests) =>
  `Date,Symbol,Expiry,Type,Strike,Volume,OI\n${interests.map((interest, index) => `2025-06-09,${symbol},2025-06-20,C,${100 + index},1,${interest}\n`).join('')}`
const bars = (...rows) => `Date,Open,High,Low,Close,Volume\n${rows.join('\n')}\n`

function folderWith(files) {
  const folder = temporaryFolder()
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true })
    writeFileSync(join(folder, name), text)
  }
  return folder
}

async function watching(paths, { store, ...options } = {}) {
  const feed = await openTestFeed(store ?? (await openTestStore()))
  const { take, optionSymbols } = feed
  const watcher = await watchFiles({
    paths,
    take,
    optionSymbols,
    log: (line) => feed.logs.push(line),
    ...options,
  })
  onTestFinished(watcher.close)
  await waitUntil(watcher.isReady, 'the files')
  return feed
}

/** Gives a function that brings on the watcher's next round of retries. */
function holdRetries() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  return () => vi.runOnlyPendingTimers()
}

const logged = (feed, text) => waitUntil(() => feed.logs.some((line) => line.includes(text)), text)
const interestsOf = async (feed) =>
  (await feed.chain('ACME', JUNE))?.contracts.map(({ openInterest }) => openInterest)

test('a downloads folder: bad and unrelated files stop nothing, and only bad ones are named', async () => {
  const clutter = Object.fromEntries(
    Array.from({ length: 90 }, (_, index) => [
      `bill-${index}.${index % 3 ? 'pdf' : 'csv'}`,
      'Item,Cost\nMilk,2\n',
    ]),
  )
  const folder = folderWith({
    ...clutter,
    'a-bad.csv': chainOf('BAD', 1, 'many'),
    'acme.csv': chainOf('ACME', 5),
    'undated.csv': 'Symbol,Volume,OI\nACME250620C00100000,1,2\n',
    'unzipped/near.csv': chainOf('NEAR', 5),
    'project/data/far.csv': chainOf('FAR', 5),
    '.cache/hidden.csv': chainOf('HID', 5),
    'coming.csv.crdownload': chainOf('SOON', 5),
  })
  const feed = await watching([folder])
  expect(await feed.optionSymbols()).toEqual(['ACME', 'NEAR'])
  expect(feed.logs.filter((line) => !line.startsWith('Read '))).toEqual([
    `Skipped ${join(folder, 'a-bad.csv')}: row 3: OI is "many", which is not an exact count of contracts`,
    expect.stringMatching(/undated\.csv: .*; pass --as-of/),
    expect.stringContaining('Passed over 30 files'),
  ])

  renameSync(join(folder, 'coming.csv.crdownload'), join(folder, 'coming.csv'))
  await logged(feed, '1 contract of SOON')
  expect(await feed.optionSymbols()).toContain('SOON')
})

test('a half-written download is read once it is whole', async () => {
  const text = chainOf('ACME', 5, 600)
  const folder = folderWith({ 'acme.csv': text.slice(0, -12) })
  const feed = await watching([folder])
  await logged(feed, 'the download may be unfinished')
  expect(await interestsOf(feed)).toBeUndefined()

  // Cut inside its very last figure, a file cannot be told from a whole one. The rest puts it right.
  writeFileSync(join(folder, 'acme.csv'), text.slice(0, -2))
  await logged(feed, '2 contracts of ACME')
  writeFileSync(join(folder, 'acme.csv'), text)
  await expect.poll(() => interestsOf(feed), { timeout: 30_000 }).toEqual([5, 600])
})

test('a file that is named is read whatever its ending, with the options given', async () => {
  const folder = folderWith({
    '.chain.export': 'Expiry,Type,Strike,Volume,OI\n2025-06-20,C,100,1,5\n',
    'list.csv': 'Symbol,Name,Sector\nACME,Acme Corp,Industrials\n',
    'other.csv': chainOf('ZED', 1),
  })
  const feed = await watching([join(folder, '.chain.export'), join(folder, 'list.csv')], {
    symbol: 'acme',
    asOf: '2025-06-09',
  })
  expect(await feed.directory()).toMatchObject([{ symbol: 'ACME', name: 'Acme Corp' }])
  expect(await feed.chain('ACME', JUNE)).toMatchObject({ oiDate: '2025-06-09' })
})

test('of two downloads of candles, the one that reaches further wins, whatever their names', async () => {
  const files = {
    'ACME (1).csv': bars('2025-06-09,10,20,5,14,900', '2025-06-10,10,20,5,15,40'),
    'ACME.csv': bars('2025-06-09,10,20,5,11,50'),
  }
  const folder = folderWith(files)
  const feed = await watching(Object.keys(files).map((name) => join(folder, name)))
  expect((await feed.candles('ACME', '1D')).map(({ close }) => close)).toEqual([14, 15])
  expect((await feed.quotes(['ACME']))[0]).toMatchObject({ last: 15, previousClose: 14 })
})

test('a path that is not there stops the start', async () => {
  await expect(watching([join(temporaryFolder(), 'typo')])).rejects.toThrow(/--files: cannot find .*typo/)
})

test('the data outlives the server and the file, and reading the file again changes nothing', async () => {
  const [folder, dataDir] = [folderWith({ 'acme.csv': chainOf('ACME', 5) }), temporaryFolder()]
  const reopen = async (files) => watching(files, { store: await openTestStore({ dataDir }) })
  const version = await (await reopen([folder])).version('ACME')
  expect(await interestsOf(await reopen([temporaryFolder()]))).toEqual([5])
  expect(await (await reopen([folder])).version('ACME')).toBe(version)
})

test('a file that met a database fault is tried again, and the log says so once', async () => {
  const retry = holdRetries()
  const fault = new Error('disk is full')
  const imported = [{ symbol: 'ACME', oiDate: '2025-06-09', contracts: 1, changed: true }]
  const take = vi
    .fn()
    .mockRejectedValueOnce(fault)
    .mockRejectedValueOnce(fault)
    .mockResolvedValue({ imported })
  const feed = await watching([folderWith({ 'acme.csv': chainOf('ACME', 5) })], { take })
  await waitUntil(() => retry() && feed.logs.length > 1, 'the third try')
  expect(feed.logs).toEqual([
    expect.stringMatching(/will be tried again: disk is full/),
    expect.stringMatching(/^Read .*1 contract of ACME/),
  ])
})
