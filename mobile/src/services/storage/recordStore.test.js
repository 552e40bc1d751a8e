import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { openTestConnection } from '@/testing/sqlite'
import { createDatabase } from './createDatabase'
import { writeRows } from './recordRows'
import { createRecordStore } from './recordStore'

const ANN = 'ann@example.com'
const ALERT = { contractSymbol: 'AAPL260717C00200000', condition: 'above', price: 2 }

function setUp() {
  const connection = openTestConnection()
  const clock = { now: Date.parse('2026-07-15T15:00:00Z') }
  const database = createDatabase(async () => connection)
  const store = createRecordStore({ database, newId: randomUUID, now: () => clock.now })
  const save = async (kind, record) => (await store.save(ANN, kind, [record]))[0]
  const names = async () => (await store.list(ANN, 'watchlists')).map(({ name }) => name)
  return { connection, clock, store, save, names }
}

test('a save tidies, stamps and queues the record, and an edit keeps its other fields', async () => {
  const { connection, store, save } = setUp()
  const { id } = await save('watchlists', { name: ' Tech ', symbols: ['aapl', 'AAPL', 'brk/b'] })
  await save('watchlists', { id, order: 3 })
  expect(await store.list(ANN, 'watchlists')).toEqual([
    {
      id,
      name: 'Tech',
      order: 3,
      symbols: ['AAPL', 'BRK.B'],
      deleted: false,
      lineage: [expect.any(String)],
      updatedAt: '2026-07-15T15:00:00.001Z',
    },
  ])
  expect(await connection.getAllAsync('SELECT state FROM records')).toEqual([{ state: 'queued' }])
})

test('an edit beats the last one after the clock is turned back, and a save that changes nothing is none', async () => {
  const { clock, save } = setUp()
  const first = await save('notes', { symbol: 'AAPL', body: 'one' })
  clock.now -= 3_600_000
  const second = await save('notes', { id: first.id, body: 'two' })
  expect(second.updatedAt > first.updatedAt).toBe(true)
  expect(await save('notes', { id: first.id, body: 'two' })).toEqual(second)
})

test('two quick updates each start from the stored record', async () => {
  const { save } = setUp()
  const { id } = await save('watchlists', { name: 'Tech' })
  const add = (symbol) =>
    save('watchlists', { id, update: ({ symbols }) => ({ symbols: [...symbols, symbol] }) })
  const [, last] = await Promise.all([add('AAPL'), add('MSFT')])
  expect(last.symbols).toEqual(['AAPL', 'MSFT'])
})

test('text is stored exactly as it was typed', async () => {
  const { store, save } = setUp()
  const body = `  '); DROP TABLE records; -- <b>"\\u0041" \u0000 \ud83d 📈\n`
  await save('notes', { symbol: 'AAPL', title: '123', body })
  expect(await store.list(ANN, 'notes')).toMatchObject([{ title: '123', body }])
})

test('a removal leaves a tombstone without the text, and only a whole record brings it back', async () => {
  const { connection, store, save } = setUp()
  const note = await save('notes', { symbol: 'AAPL', title: 'Secret', body: 'Secret' })
  await store.remove(ANN, 'notes', note.id)
  expect(await store.list(ANN, 'notes')).toEqual([])
  expect((await connection.getFirstAsync('SELECT body FROM records WHERE deleted')).body).not.toMatch(
    'Secret',
  )

  await expect(save('notes', { id: note.id, body: 'More' })).rejects.toThrow('It has been deleted.')
  await save('notes', { ...note, body: 'More' })
  expect(await store.list(ANN, 'notes')).toMatchObject([{ id: note.id, body: 'More' }])
})

test('a broken rule names its field, and saves none of the batch', async () => {
  const { store, names } = setUp()
  await expect(store.save(ANN, 'watchlists', [{ name: 'Tech' }, { name: 'tech ' }])).rejects.toMatchObject({
    field: 'name',
    message: 'You already have a watchlist named "tech".',
  })
  expect(await names()).toEqual([])
})

test('the same alert is not saved twice, unless the first has ended', async () => {
  const { save } = setUp()
  const { id } = await save('alerts', ALERT)
  await expect(save('alerts', ALERT)).rejects.toThrow('already have this alert')
  for (const other of [{ price: 2.05 }, { condition: 'below' }, { source: 'real' }])
    await save('alerts', { ...ALERT, ...other })
  await save('alerts', { id, state: 'triggered' })
  expect(await save('alerts', ALERT)).toMatchObject({ state: 'active' })
})

test('the 51st active alert is refused, and a cancelled one is never re-armed', async () => {
  const { store, save } = setUp()
  const [{ id }] = await store.save(
    ANN,
    'alerts',
    Array.from({ length: 50 }, (_, n) => ({ ...ALERT, price: n + 10 })),
  )
  await expect(save('alerts', ALERT)).rejects.toThrow('at most 50 active alerts')
  await save('alerts', { id, state: 'cancelled' })
  await expect(save('alerts', { id, state: 'active' })).rejects.toThrow('already cancelled')
  expect(await save('alerts', ALERT)).toMatchObject({ state: 'active', triggeredAt: null })
})

test('a storage failure is reported in words', async () => {
  const { connection, save, names } = setUp()
  await names()
  await connection.execAsync('PRAGMA query_only = ON')
  await expect(save('watchlists', { name: 'Tech' })).rejects.toThrow('It could not be saved on this device.')
})

test('the 5,001st note is refused, and the others stay editable', async () => {
  const { connection, save } = setUp()
  const note = await save('notes', { symbol: 'AAPL' })
  const copy = (_, n) => ({ kind: 'notes', record: { ...note, id: `n${n}` }, state: 'synced' })
  await writeRows(connection, ANN, Array.from({ length: 4999 }, copy))
  await expect(save('notes', { symbol: 'AAPL' })).rejects.toThrow('at most 5,000 notes')
  expect(await save('notes', { id: note.id, body: 'More' })).toMatchObject({ body: 'More' })
})
