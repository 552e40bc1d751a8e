import { mkdirSync, renameSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { expect, test, vi } from 'vitest'
import { temporaryFolder } from '../testing/folders.js'
import { waitUntil } from '../testing/processes.js'
import { JUNE, openTestFeed } from '../testing/realFeed.js'
import { openTestStore } from '../testing/stores.js'

const chainOf = (symbol, ...interests) =>
  `Date,Symbol,Expiry,Type,Strike,Volume,OI\n${interests.map((interest, index) => `2025-06-09,${symbol},2025-06-20,C,${100 + index},1,${interest}\n`).join('')}`

function folderWith(files) {
  const folder = temporaryFolder()
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true })
    writeFileSync(join(folder, name), text)
  }
  return folder
}

async function watching(files, { store, fileOptions } = {}) {
  const feed = await openTestFeed(store ?? (await openTestStore()), { files, fileOptions })
  await waitUntil(feed.ready, 'the files')
  return feed
}
const logged = (feed, text) => waitUntil(() => feed.logs.some((line) => line.includes(text)), text)
const interestsOf = async (feed) =>
  (await feed.chain('ACME', JUNE))?.contracts.map(({ openInterest }) => openInterest)

test('a downloads folder: bad and unrelated files stop nothing, and only bad ones are named', async () => {
  const clutter = Object.fromEntries(
    Array.from({ length: 300 }, (_, index) => [
      `bill-${index}.${index % 3 ? 'pdf' : 'csv'}`,
      'Item,Cost\nMilk,2\n',
    ]),
  )
  const folder = folderWith({
    ...clutter,
    'a-bad.csv': chainOf('BAD', 1, 'many'),
    'acme.csv': chainOf('ACME', 5),
    'list.csv': 'Symbol,Name,Sector\nACME,Acme Corp,Industrials\nZED,Zed Inc,Energy\n',
    'unzipped/near.csv': chainOf('NEAR', 5),
    'project/data/far.csv': chainOf('FAR', 5),
    '.cache/hidden.csv': chainOf('HID', 5),
    'coming.csv.crdownload': chainOf('SOON', 5),
  })
  const feed = await watching([folder])
  expect(await feed.optionSymbols()).toEqual(['ACME', 'NEAR'])
  expect((await feed.directory()).map(({ name }) => name)).toEqual(['Acme Corp', 'NEAR', 'Zed Inc'])
  expect(feed.logs.filter((line) => !line.startsWith('Read '))).toEqual([
    `Skipped ${join(folder, 'a-bad.csv')}: row 3: OI is "many", which is not an exact count of contracts`,
    expect.stringContaining('Passed over 100 files'),
  ])

  renameSync(join(folder, 'coming.csv.crdownload'), join(folder, 'coming.csv'))
  await logged(feed, '1 contract of SOON')
  expect(await feed.optionSymbols()).toContain('SOON')
})

test('a half-written download is read once it is whole', async () => {
  const folder = temporaryFolder()
  const feed = await watching([folder])
  const text = chainOf('ACME', 5, 600)
  writeFileSync(join(folder, 'acme.csv'), text.slice(0, -12))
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
    'other.csv': chainOf('ZED', 1),
  })
  const feed = await watching([join(folder, '.chain.export')], {
    fileOptions: { symbol: 'acme', asOf: '2025-06-09', rate: 0.05 },
  })
  expect(await feed.optionSymbols()).toEqual(['ACME'])
  expect(await feed.chain('ACME', JUNE)).toMatchObject({ oiDate: '2025-06-09', rate: 0.05 })
})

test('of two downloads of candles, the one that reaches further wins, whatever their names', async () => {
  const bars = (...rows) => `Date,Open,High,Low,Close,Volume\n${rows.join('\n')}\n`
  const feed = await watching([
    folderWith({
      'ACME (1).csv': bars('2025-06-09,10,20,5,14,900', '2025-06-10,10,20,5,15,40'),
      'ACME.csv': bars('2025-06-09,10,20,5,11,50'),
    }),
  ])
  expect((await feed.candles('ACME', '1D')).map(({ close }) => close)).toEqual([14, 15])
  expect((await feed.quotes(['ACME']))[0]).toMatchObject({ last: 15, previousClose: 14 })
})

test('a path that is not there, or an --as-of that is no date, stops the start', async () => {
  const folder = temporaryFolder()
  await expect(watching([join(folder, 'typo')])).rejects.toThrow(/--files: cannot find .*typo/)
  await expect(watching([folder], { fileOptions: { asOf: 'friday' } })).rejects.toThrow(
    '--as-of "friday" is not a date',
  )
})

test('the data outlives the server and the file, and reading the file again changes nothing', async () => {
  const [folder, dataDir] = [folderWith({ 'acme.csv': chainOf('ACME', 5) }), temporaryFolder()]
  const reopen = async (files) => watching(files, { store: await openTestStore({ dataDir }) })
  const version = await (await reopen([folder])).version('ACME')
  expect(await interestsOf(await reopen([]))).toEqual([5])
  expect(await (await reopen([folder])).version('ACME')).toBe(version)
})

test('a file that met a database fault is tried again', async () => {
  const store = await openTestStore()
  vi.spyOn(store.market, 'commit').mockRejectedValueOnce(new Error('disk is full'))
  const feed = await watching([folderWith({ 'acme.csv': chainOf('ACME', 5) })], { store })
  expect(feed.logs).toEqual([expect.stringMatching(/will try again: disk is full/)])
  await expect.poll(() => interestsOf(feed), { timeout: 30_000 }).toEqual([5])
})
