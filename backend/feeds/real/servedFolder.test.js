// The faults of real downloads, each from the files in a watched folder to the server's replies.
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { formatContractSymbol, optionPrice, yearsToExpiry } from '../../../shared/index.js'
import { temporaryFolder } from '../../testing/folders.js'
import { waitUntil } from '../../testing/processes.js'
import { JUNE, openTestFeed, wholeChain } from '../../testing/realFeed.js'
import { openTestStore } from '../../testing/stores.js'
import { createUserApp } from '../../testing/users.js'

const [FRIDAY, MONDAY, TUESDAY] = ['06', '09', '10'].map((day) => `2025-06-${day}`)
const at = (date, clock) => `${date}T${clock}:00-04:00`
const AFTERNOON = at(MONDAY, '14:00')

/** Five strikes around `spot`, with 2,400 OI and 25 volume a side, quoted at an IV of 20% and saved at `time`. */
function chainAt(time, change = () => {}, { series = JUNE, spot = 100, step = 5 } = {}) {
  const years = yearsToExpiry(series, Date.parse(time))
  return wholeChain(({ strike: usual, type, openInterest }) => {
    const strike = spot + ((usual - 100) / 5) * step
    const fair = optionPrice({ type, forward: spot, strike, years, rate: 0, iv: 0.2 })
    const [bid, ask] = [Math.max(0, fair - 0.02), fair + 0.02].map((price) => Number(price.toFixed(2)))
    const row = { ...series, strike, type, openInterest, bid, ask, underlyingPrice: spot, timestamp: time }
    return { ...row, ...change(row) }
  })
}

function toCsv(contracts) {
  const rows = contracts.map(({ root, expiry, type, strike, ...figures }) => ({
    contractSymbol: formatContractSymbol({ root, expiry, type, strike }),
    ...figures,
  }))
  const columns = Object.keys(rows[0]).filter((name) => rows[0][name] !== undefined)
  return [columns, ...rows.map((row) => columns.map((name) => row[name]))].join('\n')
}

/** `files` maps names to contracts or text. `nearest` is the first row of the symbol's expiries. */
async function serve(files, symbol = 'ACME') {
  const folder = temporaryFolder()
  for (const [name, content] of Object.entries(files))
    writeFileSync(join(folder, name), typeof content === 'string' ? content : toCsv(content))
  const store = await openTestStore()
  const feed = await openTestFeed(store, { files: [folder], fileOptions: { rate: 0 } })
  await waitUntil(feed.ready, 'the files')
  const user = await (await createUserApp({ store, feed })).guest()
  await user.verify('receipt').expect(200)
  const get = async (path, query) =>
    (
      await user
        .call('get', path)
        .query({ symbol, ...query })
        .expect(200)
    ).body
  const listing = await get('/options/expiries')
  return { feed, get, listing, nearest: listing.series[0] }
}

test('volume from a last trade on an earlier day is not counted', async () => {
  const lastTrade = ({ strike }) =>
    strike === 90 ? { lastTradeDate: at(FRIDAY, '14:00'), volume: 9000 } : { lastTradeDate: AFTERNOON }
  const { nearest } = await serve({ 'chain.csv': chainAt(AFTERNOON, lastTrade) })
  expect(nearest).toMatchObject({ callVolume: 20, putVolume: 20, volumeDate: MONDAY })
})

test('a leftover pair far from the money gives no forward', async () => {
  const dearCall = ({ strike, type, ask }) => strike + type === '100call' && { ask: (ask + 0.02).toFixed(2) }
  const leftover = ['call', 'put'].map((type) => ({
    ...chainAt(AFTERNOON)[0],
    strike: 400,
    type,
    bid: 1,
    ask: 1.04,
  }))
  const { nearest } = await serve({ 'chain.csv': [...chainAt(AFTERNOON, dearCall), ...leftover] })
  expect(nearest.forward).toBeCloseTo(100.01, 6)
})

test('a pair with a very wide spread gives no forward', async () => {
  const quote = ({ strike, type }) => (strike === 100 ? type === 'call' && { ask: 50 } : { bid: 0 })
  expect((await serve({ 'chain.csv': chainAt(AFTERNOON, quote) })).nearest.forward).toBe(100)
})

test('one side has no max pain, and the other side has no totals', async () => {
  const { nearest } = await serve({ 'calls.csv': chainAt(AFTERNOON).filter(({ type }) => type === 'call') })
  expect(nearest).toMatchObject({ maxPain: null, totalCallOI: 2400, totalPutOI: null, putVolume: null })
})

test.each([
  ["today's expiry alone", at(MONDAY, '11:00'), at(MONDAY, '10:59'), MONDAY],
  ['an index that traded overnight', at(TUESDAY, '05:00'), at(TUESDAY, '04:58'), TUESDAY],
])('%s is live, and priced at its own time', async (_, time, lastTradeDate, expiry) => {
  const index = { series: { root: 'SPXW', expiry }, spot: 5000, step: 25 }
  const { nearest } = await serve({ 'chain.csv': chainAt(time, () => ({ lastTradeDate }), index) }, 'SPX')
  expect(nearest).toMatchObject({ expired: false, oiDate: MONDAY, volumeDate: expiry, maxPain: 5000 })
  expect(nearest.atTheMoney.iv.both).toBeCloseTo(0.2, 3)
})

test("a file saved before dawn has the day before's OI", async () => {
  const { nearest } = await serve({ 'chain.csv': chainAt(at(TUESDAY, '02:00')) })
  expect(nearest).toMatchObject({ oiDate: MONDAY, volumeDate: MONDAY })
})

test("a file whose name has only its expiry is not taken for that day's", async () => {
  const undated = chainAt(AFTERNOON, () => ({ timestamp: undefined }))
  const { feed, listing } = await serve({ [`ACME_${JUNE.expiry}.csv`]: undated })
  expect([listing.series, await feed.receipts()]).toMatchObject([[], [{ needs: 'asOf' }]])
})

test('files that were zeroed overnight leave the day as it was', async () => {
  const blank = { bid: 0, ask: 0, openInterest: 0 }
  const butForOne = ({ strike, type }) => ({
    ...blank,
    volume: 0,
    openInterest: strike + type === '90call' ? 200 : 0,
  })
  const { get, nearest } = await serve({
    'a.csv': chainAt(at(TUESDAY, '08:00'), butForOne),
    'b.csv': chainAt(at(MONDAY, '22:30'), () => blank),
    'c.csv': chainAt(AFTERNOON),
  })
  expect(nearest).toMatchObject({ maxPain: 100, totalCallOI: 2400, totalPutOI: 2400, callVolume: 25 })
  expect((await get('/oi-stats')).stats).toMatchObject([{ date: MONDAY, maxPain: 100 }])
  expect((await get('/options/days')).days).toEqual([MONDAY])
})

test("two strikes on the next day keep the whole series' max pain", async () => {
  const grown = chainAt(at(TUESDAY, '14:00'), ({ openInterest }) => ({ openInterest: openInterest + 50 }))
  const { nearest } = await serve({ 'a.csv': chainAt(AFTERNOON), 'b.csv': grown.slice(-4) })
  expect(nearest).toMatchObject({ maxPain: 100, totalCallOI: 2500, carriedShare: 0.68, oiDate: TUESDAY })
})

test('calls and puts in two files, dated by different last trades, make one series', async () => {
  const side = (wanted, lastTradeDate) =>
    chainAt(AFTERNOON, () => ({ timestamp: undefined, lastTradeDate })).filter(({ type }) => type === wanted)
  const { nearest } = await serve({
    'calls.csv': side('call', AFTERNOON),
    'puts.csv': side('put', at(FRIDAY, '14:00')),
  })
  expect(nearest).toMatchObject({ maxPain: 100, totalCallOI: 2400, totalPutOI: 2400 })
})

test('a split is neither a crash nor unusual OI', async () => {
  const doubled = ({ openInterest }) => ({ openInterest: 2 * openInterest })
  const { get, nearest } = await serve({
    'a.csv': chainAt(at(MONDAY, '15:59')),
    'b.csv': chainAt(at(TUESDAY, '14:00'), doubled, { spot: 50, step: 2.5 }),
  })
  expect(nearest).toMatchObject({ maxPain: 50, totalCallOI: 4800, callOIChange: null })
  expect((await get('/quotes', { symbols: 'ACME' })).quotes).toMatchObject([{ last: 50, changePct: null }])
  expect(await get('/scans', { kind: 'unusualOI' })).toMatchObject({ hits: [], scanned: 10 })
})

test("of a folder's files only chains are taken, and the candles of their symbols", async () => {
  const candles = `Date,Open,High,Low,Close\n${FRIDAY},5,6,4,5\n${MONDAY},5,6,4,5\n`
  const { feed, get } = await serve({
    'ACME_daily.csv': candles,
    'Silver Futures.csv': candles,
    'budget.csv': candles,
    'chain.csv': chainAt(AFTERNOON),
    'positions.csv': 'Account Number,Name,Symbol,Quantity\nZ1,Savings for college,ACME,10\n',
  })
  expect(await feed.directory()).toMatchObject([{ symbol: 'ACME', name: 'ACME' }])
  expect((await get('/candles', { interval: '1D' })).candles).toHaveLength(2)
})
