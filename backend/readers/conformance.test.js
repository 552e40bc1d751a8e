// What holds for every reader. A new format joins by adding its writer to FORMATS.
import { gzipSync } from 'node:zlib'
import { describe, expect, test } from 'vitest'
import { DAY, MINUTE } from '../../shared/index.js'
import { bytesOf, FORMATS, listed, MONDAY_AFTERNOON } from '../testing/chainFormats.js'
import { spelledOut } from '../testing/chainTables.js'
import { readMarketBytes } from './index.js'

const CONTRACTS = [
  listed('XYZ260417C00100000', { openInterest: 9 }),
  listed('XYZ260320P00102500', { bid: 0, ask: 4.4, volume: 0, openInterest: 1001 }),
  listed('XYZ1260320C00100000'),
  listed('XYZ260320P00100000', { openInterest: 0 }),
  listed('XYZ260320C00100000', { volume: 1234, openInterest: 20_500 }),
]

describe.each(Object.entries(FORMATS))('%s', (_, { write, lacks = [] }) => {
  const has = (fact) => !lacks.includes(fact)
  const file = (contracts, symbol = 'XYZ') =>
    bytesOf(write({ symbol, time: MONDAY_AFTERNOON, price: 100.25, contracts }))
  const readBytes = async (bytes, options) =>
    (await readMarketBytes(bytes, { name: 'saved 2026-03-02', rate: 0, ...options })).snapshots.map(
      spelledOut,
    )
  const read = (...more) => readBytes(file([...CONTRACTS, ...more]))

  test('gives the one model: dated, by series, in order, with null for what it cannot say', async () => {
    const [snapshot, ...others] = await read()
    const time = has('clock') ? '2026-03-02T19:00:00.000Z' : '2026-03-02T21:00:00.000Z'
    const common = {
      symbol: 'XYZ',
      time,
      pricedAt: time,
      oiDate: '2026-03-02',
      volumeDate: '2026-03-02',
      hasClockTime: has('clock'),
      underlyingPrice: has('price') ? 100.25 : has('quotes') ? 100 : null,
      priceIsImplied: !has('price') && has('quotes'),
    }
    const expected = ({ expiry, strike, type, bid, ask, last, volume, openInterest }) => ({
      ...{ expiry, strike, type, openInterest, iv: null },
      ...(has('quotes') ? { bid, ask, last, volume } : { bid: null, ask: null, last: null, volume: null }),
    })
    const chain = (...places) => {
      const own = places.map((place) => CONTRACTS[place])
      const [{ root, expiry }] = own
      return {
        ...common,
        root,
        expiry,
        settlement: 'pm',
        previousClose: null,
        rate: 0,
        contracts: own.map(expected),
      }
    }
    expect(others).toEqual([])
    expect(snapshot).toMatchObject({ ...common, changesOnly: false })
    expect(snapshot.chains).toStrictEqual([chain(4, 3, 1), chain(2), chain(0)])
  })

  test('gzip and an exact repeat change nothing', async () => {
    expect(await readBytes(gzipSync(file([...CONTRACTS, CONTRACTS[3]])))).toEqual(await read())
  })

  test.each([
    ['SPX', 'SPXW260320C05000000', 'SPXW'],
    ['BRK.B', 'BRKB260320C00500000', 'BRKB'],
  ])('files %s under its one spelling', async (symbol, contract, root) => {
    expect(await readBytes(file([listed(contract)], symbol))).toMatchObject([{ symbol, chains: [{ root }] }])
  })

  test("never files another symbol's contract under this one", async () => {
    const reading = read(listed('MSFT260320C00400000'))
    if (has('symbol')) await expect(reading).rejects.toThrow('is not an option on XYZ but on MSFT')
    else
      expect((await reading).map(({ symbol, chains }) => `${symbol} ${chains.length}`)).toEqual([
        'XYZ 3',
        'MSFT 1',
      ])
  })

  test('refuses a contract that comes twice with different figures', async () => {
    await expect(read({ ...CONTRACTS[3], openInterest: 8 })).rejects.toThrow(
      'the 2026-03-20 100 put twice, with open interest 0 and 8',
    )
  })

  test.each([-1, 1.5, 2e9, 'many'])('refuses an open interest of %s', async (openInterest) => {
    await expect(read(listed('XYZ260320C00090000', { openInterest }))).rejects.toMatchObject({
      status: 400,
      message: expect.stringMatching(new RegExp(`\\d.*open ?interest.*${openInterest}`, 'i')),
    })
  })

  if (has('quotes'))
    test.each([1e9, 'cheap'])('refuses a bid of %s', async (bid) => {
      await expect(read(listed('XYZ260320C00090000', { bid }))).rejects.toThrow(new RegExp(`bid.*${bid}`))
    })

  if (has('trades'))
    test('counts no volume from an earlier day', async () => {
      const [{ chains }] = await read(
        listed('XYZ260320C00090000', { volume: 9000, tradedAt: MONDAY_AFTERNOON - 3 * DAY }),
      )
      expect(chains[0].contracts.map(({ volume }) => volume)).toEqual([0, 1234, 5, 0])
    })

  test('gives no time in the future', async () => {
    const reading = readBytes(file(CONTRACTS), { now: MONDAY_AFTERNOON - 11 * MINUTE })
    if (has('clock')) await expect(reading).rejects.toThrow('more than 10 minutes in the future')
    else expect((await reading)[0].time).toBe('2026-03-02T18:49:00.000Z')
  })
})
