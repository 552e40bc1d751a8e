import { describe, expect, test, vi } from 'vitest'
import { openTestConnection } from '@/testing/sqlite'
import { createDatabase } from './createDatabase'
import { CACHE_BYTES, CACHE_LIMITS, createMarketCacheStore } from './marketCache'

const open = (connection = openTestConnection()) => createDatabase(async () => connection)

describe('the database', () => {
  const insert = (db, key) => db.runAsync("INSERT INTO market_cache VALUES ('quote', 'real', ?, '{}')", [key])
  const keys = (db) => db.getAllAsync('SELECT key FROM market_cache')

  test('rolls a failed transaction back alone, and goes on', async () => {
    const database = open()
    const failing = database.transaction(async (db) => {
      await insert(db, 'LOST')
      throw new Error('disk full')
    })
    const meanwhile = database.transaction((db) => insert(db, 'KEPT'))
    await expect(failing).rejects.toThrow('disk full')
    await meanwhile
    expect(await database.read(keys)).toEqual([{ key: 'KEPT' }])
  })

  test('opens again with what it held', async () => {
    const connection = openTestConnection()
    await open(connection).transaction((db) => insert(db, 'KEPT'))
    expect(await open(connection).read(keys)).toEqual([{ key: 'KEPT' }])
  })

  test("refuses a newer release's data, untouched", async () => {
    const connection = openTestConnection()
    await connection.execAsync('PRAGMA user_version = 99')
    await expect(open(connection).read(keys)).rejects.toThrow('newer version')
    expect(await connection.getAllAsync('SELECT name FROM sqlite_master')).toEqual([])
  })
})

describe('the market cache', () => {
  test("never gives one feed's figures for the other's", async () => {
    const cache = createMarketCacheStore(open())
    await cache.save('quote', 'simulated', { AAPL: { last: 1 }, MSFT: { last: 2 } })
    await cache.save('quote', 'real', { AAPL: { last: 3 } })
    expect(await cache.load('quote', 'real', ['AAPL', 'MSFT'])).toEqual([{ last: 3 }])
  })

  test('drops the longest unseen past its limit, and only of that kind', async () => {
    const cache = createMarketCacheStore(open())
    await cache.save('quote', 'real', { AAPL: 'quote' })
    for (let key = 0; key < CACHE_LIMITS.chain; key++) await cache.save('chain', 'real', { [key]: key })
    await cache.save('chain', 'real', { 0: 'seen again' })
    await cache.save('chain', 'real', { new: 'new' })
    expect(await cache.load('chain', 'real', ['0', '1', '2'])).toEqual(['seen again', 2])
    expect(await cache.load('quote', 'real', ['AAPL'])).toEqual(['quote'])
  })

  test("keeps to its bytes across kinds, and never at the cost of a watchlist's rows", async () => {
    const cache = createMarketCacheStore(open())
    const tenth = 'x'.repeat(CACHE_BYTES / 10)
    const keys = Array.from({ length: 12 }, (_, key) => String(key))
    await cache.save('quote', 'real', { AAPL: 'quote' })
    await cache.save('strikes', 'simulated', { SPX: tenth })
    for (const key of keys) await cache.save('chain', 'real', { [key]: { key, tenth } })
    const kept = await cache.load('chain', 'real', keys)
    expect(kept.map(({ key }) => Number(key)).sort((a, b) => a - b)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11])
    expect(await cache.load('strikes', 'simulated', ['SPX'])).toEqual([])
    expect(await cache.load('quote', 'real', ['AAPL'])).toEqual(['quote'])
  })

  test('a poll that only replaces a reply trims nothing, and is there after a restart', async () => {
    const connection = openTestConnection()
    const cache = createMarketCacheStore(open(connection))
    await cache.save('chain', 'real', { AAPL: { last: 1 } })
    const run = vi.spyOn(connection, 'runAsync')
    await cache.save('chain', 'real', { AAPL: { last: 2 } })
    expect(run).toHaveBeenCalledOnce()
    expect(await createMarketCacheStore(open(connection)).load('chain', 'real', ['AAPL'])).toEqual([
      { last: 2 },
    ])
  })

  test('a reply that grows, or comes back after it was dropped, is given room', async () => {
    const cache = createMarketCacheStore(open())
    const half = 'x'.repeat(CACHE_BYTES / 2)
    const saved = async () => (await cache.load('chain', 'real', ['A', 'B'])).map((body) => body[0])
    await cache.save('chain', 'real', { A: `A${half}`, B: 'B' })
    await cache.save('chain', 'real', { B: `B${half}` })
    expect(await saved()).toEqual(['B'])
    await cache.save('chain', 'real', { A: `A${half}` })
    expect(await saved()).toEqual(['A'])
  })

  test('a burst of replies is one write, of the newest', async () => {
    const database = open()
    const transaction = vi.spyOn(database, 'transaction')
    const cache = createMarketCacheStore(database)
    await Promise.all(
      Array.from({ length: 500 }, (_, reply) => cache.save('quote', 'real', { [reply]: reply, AAPL: reply })),
    )
    expect(transaction).toHaveBeenCalledOnce()
    expect(await cache.load('quote', 'real', ['AAPL', '499'])).toEqual([499, 499])
  })
})
