import { expect, test, vi } from 'vitest'
import { describeEachDatabase } from '../../testing/databases.js'
import { JUNE, openTestFeed } from '../../testing/realFeed.js'
import { describeEachStore, openTestStore } from '../../testing/stores.js'
import { decoding } from './codec.js'
import { under } from './layout.js'
import { LEDGER } from './ledger.js'

const HEADER = 'Date,Symbol,Expiry,Type,Strike,Volume,OI\n'
const chainWith = (interest) => `${HEADER}2025-06-09,ACME,2025-06-20,C,100,1,${interest}\n`
const file = (text, fields) => ({
  bytes: Buffer.from(text),
  name: '/downloads/a.csv',
  origin: 'watched',
  ...fields,
})
const interestIn = async (feed) => (await feed.chain('ACME', JUNE))?.contracts[0].openInterest
const ROW = { symbol: 'ACME', oiDate: '2025-06-09', series: 1, contracts: 1 }

describeEachDatabase('the ledger', (newDatabase) => {
  test('after a restart, neither a chain nor a bad file is parsed again', async () => {
    const { options } = newDatabase()
    const bad = file(chainWith('many'), { name: '/downloads/bad.csv' })
    const first = await openTestFeed(await openTestStore(options))
    await first.take(file(chainWith(50)))
    const { message } = await first.take(bad).catch((error) => error)
    await first.close()

    const store = await openTestStore(options)
    const second = await openTestFeed(store)
    // Every job of the writer's begins with this call.
    const jobs = vi.spyOn(store.market, 'versions')
    expect(await second.take(file(chainWith(50)))).toMatchObject({ imported: [{ ...ROW, changed: false }] })
    await second.take(file(chainWith(50), { name: '/moved/a.csv' }))
    await expect(second.take(bad)).rejects.toMatchObject({ status: 400, message })
    expect(jobs).not.toHaveBeenCalled()
    expect(await second.receipts()).toMatchObject([
      { name: bad.name, error: message },
      { name: '/downloads/a.csv', origin: 'watched', imported: [{ ...ROW, changed: true }] },
    ])
  })
})

describeEachStore('the ledger', (openStore) => {
  test('a file that is changed, changed back, or read with other options is read again', async () => {
    const feed = await openTestFeed(await openStore())
    for (const interest of [50, 60, 50]) {
      await feed.take(file(chainWith(interest)))
      expect(await interestIn(feed)).toBe(interest)
    }
    await feed.take(file(chainWith(50), { asOf: '2025-06-10' }))
    expect(await feed.days('ACME')).toEqual(['2025-06-09', '2025-06-10'])
  })

  test('an import is always read, and its receipt says whether it changed anything', async () => {
    const feed = await openTestFeed(await openStore())
    for (const interest of [50, 50, 60]) await feed.take(file(chainWith(interest), { origin: 'import' }))
    expect((await feed.receipts()).map(({ imported }) => imported[0].changed)).toEqual([true, false, true])
  })

  test('a file whose commit failed is not taken for read', async () => {
    const store = await openStore()
    const feed = await openTestFeed(store)
    vi.spyOn(store.market, 'commit').mockRejectedValueOnce(new Error('The disk was unplugged.'))
    await expect(feed.take(file(chainWith(50)))).rejects.toThrow('unplugged')
    expect([await feed.receipts(), await interestIn(feed)]).toEqual([[], undefined])
    await feed.take(file(chainWith(50)))
    expect(await interestIn(feed)).toBe(50)
  })

  test('a private file in a watched folder leaves no receipt, and none of its name or text', async () => {
    const store = await openStore()
    const feed = await openTestFeed(store)
    const salary = file('Payee,Amount\nsecret employer,100\n', { name: '/downloads/secret.csv' })
    await expect(feed.take(salary)).rejects.toMatchObject({ isUnrelated: true })
    const records = await decoding(store.market).list(LEDGER, under(''))
    expect(records.map((record) => JSON.stringify(record).includes('secret'))).toEqual([false, false])
    expect(await feed.receipts()).toEqual([])
  })
})

test('the newest 200 receipts are kept, and older files stay known', async () => {
  const feed = await openTestFeed(await openTestStore())
  const numbered = (n) => file(chainWith(n + 1), { name: `/downloads/${n}.csv` })
  for (let n = 0; n < 202; n++) await feed.take(numbered(n))
  const names = (await feed.receipts()).map(({ name }) => name)
  expect([names.length, names[0], names.at(-1)]).toEqual([200, '/downloads/201.csv', '/downloads/2.csv'])
  await feed.take(numbered(0))
  expect(await interestIn(feed)).toBe(202)
})
