import { truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { expect, test } from 'vitest'
import { generateCboeCsv } from '../testing/chainFiles.js'
import { temporaryFolder } from '../testing/folders.js'
import { MAX_BYTES } from '../snapshots/limits.js'
import { readFileBytes } from '../sources/file.js'
import { readMarketBytes } from './index.js'
import { tradeTime } from './moments.js'

function saved(name, content) {
  const path = join(temporaryFolder(), name)
  writeFileSync(path, content)
  return path
}
const read = async (name) => readMarketBytes(await readFileBytes(name), { name, rate: 0.04 })

test('gzip and a byte-order mark change nothing', async () => {
  const text = generateCboeCsv(10)
  const plain = await read(saved('a.csv', text))
  expect(plain.snapshots[0].chains[0].columns.ids).toHaveLength(10)
  expect(await read(saved('a.CSV.GZ', gzipSync(text)))).toEqual(plain)
  expect(await read(saved('a.csv', `\ufeff${text}`))).toEqual(plain)
})

test('a file over 64 MB is refused, zipped or not', async () => {
  const large = saved('large.csv', '')
  truncateSync(large, MAX_BYTES + 1)
  await expect(read(large)).rejects.toThrow('it is larger than 64 MB')
  const bomb = saved('bomb.csv.gz', gzipSync(Buffer.alloc(MAX_BYTES + 1), { level: 1 }))
  await expect(read(bomb)).rejects.toThrow('unzipped, it is larger than 64 MB')
})

test('a file over 200,000 contracts is refused', async () => {
  await expect(read(saved('many.csv', generateCboeCsv(200_002)))).rejects.toThrow(
    'more than 200,000 contracts',
  )
})

test('a missing file, a folder and half a gzip each say so', async () => {
  const folder = temporaryFolder()
  await expect(read(join(folder, 'gone.csv'))).rejects.toThrow('no such file or directory')
  await expect(read(folder)).rejects.toThrow('it is not a file')
  const half = gzipSync(generateCboeCsv(100)).subarray(0, 300)
  await expect(read(saved('half.csv.gz', half))).rejects.toThrow('its gzip data is damaged or cut off')
})

test.each([
  ['2026-03-02T14:05:09', '2026-03-02T19:05:09Z'],
  ['2026-03-09 14:05:09.25', '2026-03-09T18:05:09.250Z'],
  ['2026-03-02T14:05:09Z', '2026-03-02T14:05:09Z'],
  ['2026-03-02 14:59:59.125+05:30', '2026-03-02T09:29:59.125Z'],
  ['2026-03-02T14:05:09-05:00', '2026-03-02T19:05:09Z'],
  ['2026-03-02T14:05:09.1234', '2026-03-02T19:05:09.123Z'],
  ['2026-13-02T14:05:09', null],
  ['2026-03-02T14:65:09', null],
])('a trade at %s is at %s', (text, iso) => {
  expect(tradeTime(text)).toBe(iso && Date.parse(iso))
})

test('JSON of millions of empty parts is refused before it is parsed', async () => {
  const unfinished = Buffer.from(`[${'{},'.repeat(4_000_001)}`)
  await expect(readMarketBytes(unfinished, { rate: 0 })).rejects.toMatchObject({
    status: 413,
    isUnrelated: true,
  })
})
