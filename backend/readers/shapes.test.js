// One chain, as scripts and spreadsheets save it.
import { strToU8, zipSync } from 'fflate'
import { expect, test } from 'vitest'
import { MAX_BYTES } from '../snapshots/limits.js'
import { bytesOf, csvOf, listed, rowsOf, workbookOf } from '../testing/chainFormats.js'
import { lines, spelledOut } from '../testing/chainTables.js'
import { readMarketBytes } from './index.js'

const CONTRACTS = [
  listed('XYZ260320C00095000', { volume: 1, openInterest: 1500 }),
  listed('XYZ260320P00095000', { volume: 2, openInterest: 20 }),
  listed('XYZ260320C00102500', { volume: 3, openInterest: 30 }),
  listed('XYZ260320P00102500', { volume: 0, openInterest: 40 }),
]
const date = '2026-03-02'
const spelt = (extra) =>
  CONTRACTS.map(({ strike, type, volume, openInterest }) => ({
    symbol: 'XYZ',
    expiry: '2026-03-20',
    strike,
    type,
    volume,
    openInterest,
    date,
    ...extra,
  }))
const named = (extra = { date }) =>
  CONTRACTS.map(({ contractSymbol, volume, openInterest }) => ({
    contractSymbol,
    volume,
    openInterest,
    ...extra,
  }))
const sideOnly = (wanted) =>
  CONTRACTS.filter(({ type }) => type === wanted).map(({ strike, volume, openInterest }) => ({
    strike,
    volume,
    openInterest,
  }))
const byColumn = (records, collect = (values) => values) =>
  Object.fromEntries(
    Object.keys(records[0]).map((key) => [key, collect(records.map((record) => record[key]))]),
  )
const read = async (content, name = 'saved') =>
  (await readMarketBytes(bytesOf(content), { name, rate: 0 })).snapshots.map(spelledOut)

test.each(
  [
    ['records', named({ lastTradeDate: 1772478000000 })],
    [
      'records that leave out a zero',
      named()
        .toReversed()
        .map((record) => ({ ...record, volume: record.volume || undefined })),
    ],
    ['JSON Lines', lines(...spelt().map((record) => JSON.stringify(record)))],
    ['arrays by column', { s: 'ok', ...byColumn(named({ updated: 1772478000 })) }],
    ["pandas' columns", byColumn(spelt({ expiry: Date.parse('2026-03-20') }), (values) => ({ ...values }))],
    ["pandas' index", { ...named() }],
    ["pandas' split", { columns: rowsOf(named())[0], index: [0, 1, 2, 3], data: rowsOf(named()).slice(1) }],
    ["Python's NaN", JSON.stringify(named()).replace('"volume":0', '"volume": NaN')],
    ["Python's Infinity", JSON.stringify(named()).replace('"volume":0', '"change": -Infinity, "volume":0')],
    ['rows under a header', rowsOf(spelt())],
    [
      'sides by expiry',
      {
        ticker: 'XYZ',
        date,
        volume: 9e6,
        chains: { '2026-03-20': { calls: sideOnly('call'), puts: sideOnly('put') } },
      },
    ],
    ['six-digit expiries', csvOf(spelt({ expiry: '260320' }))],
    ['symbols under no header', csvOf(named({ strike: '', date })).replace('contractSymbol', '""')],
    [
      "pandas' merge",
      lines(
        'strike,contractSymbol_x,volume_x,openInterest_x,lastTradeDate_x,contractSymbol_y,volume_y,openInterest_y,lastTradeDate_y',
        `95,XYZ260320P00095000,2,20,${date},XYZ260320C00095000,1,1500,${date}`,
        `102.5,XYZ260320P00102500,77,40,2026-02-27,XYZ260320C00102500,3,30,${date}`,
      ),
    ],
    [
      'thinkorswim, with its columns of counts',
      lines(
        'Stock quote and option quote for XYZ on 3/3/26 00:30:11',
        '',
        '20 MAR 26  (17)  100',
        ',,Volume,Open.Int,BID,ASK,Exp,Strike,BID,ASK,Volume,Open.Int,,',
        ',,1,"1,500",5.8,5.9,20 MAR 26,95,.80,.84,2,20,,',
        ',,3,30,1.5,1.6,20 MAR 26,102.5,4,4.1,<empty>,40,,',
      ),
    ],
    [
      'a sheet with a title and real dates',
      workbookOf({
        Notes: [['Mine']],
        Chain: [['Options'], [], ...rowsOf(spelt({ expiry: new Date('2026-03-20'), date: new Date(date) }))],
      }),
    ],
    [
      'a sheet a side',
      workbookOf({
        '2026-03-20 calls': rowsOf(sideOnly('call')),
        '2026-03-20 puts': rowsOf(sideOnly('put')),
      }),
      `XYZ ${date}.xlsx`,
    ],
  ].map(([title, content, name]) => ({ title, content, name })),
)('$title', async ({ content, name }) => {
  const contracts = CONTRACTS.map(({ expiry, strike, type, volume, openInterest }) => ({
    expiry,
    strike,
    type,
    volume,
    openInterest,
  }))
  expect(await read(content, name)).toMatchObject([
    { symbol: 'XYZ', oiDate: date, volumeDate: date, chains: [{ root: 'XYZ', contracts }] },
  ])
})

test('a share class written with a space', async () => {
  expect(await read(csvOf(spelt({ symbol: 'BRK B' })))).toMatchObject([
    { symbol: 'BRK.B', chains: [{ root: 'BRKB' }] },
  ])
})

test('without a volume column, volume is unknown', async () => {
  const [{ chains }] = await read(csvOf(named()).replace('volume', 'note'))
  expect(chains[0].contracts[0]).toMatchObject({ volume: null, openInterest: 1500 })
})

test.each([
  ['Account Number,Name,Symbol,Quantity\nZ1,Retirement Account,XYZ,10\n'],
  [csvOf(named({ date, Qty: 3 }))],
])("an account's positions are not market data: case %#", async (text) => {
  await expect(read(text)).rejects.toMatchObject({
    isUnrelated: true,
    message: expect.stringContaining('positions'),
  })
})

test.each([
  ['its columns are of different lengths', () => ({ ...byColumn(named()), volume: [1] })],
  [
    'in "Puts": row 3: the open interest must be',
    () => workbookOf({ Puts: rowsOf(spelt().with(1, spelt({ openInterest: 0.5 })[1])) }),
  ],
  ['"1.000" could be 1 or 1000', () => workbookOf({ Chain: rowsOf(spelt({ openInterest: '1.000' })) })],
  ['"2.000" could be 2 or 2000', () => csvOf(named({ date, openInterest: '2.000' }))],
  [
    'openInterest is "#REF!"',
    () => workbookOf({ Chain: rowsOf(spelt().with(1, spelt({ openInterest: new Error('#REF!') })[1])) }),
  ],
  [
    '"Infinity", which is not an exact count',
    () => JSON.stringify(named({ date })).replace('"volume":0', '"volume":Infinity'),
  ],
  ['the workbook is damaged or cut off', () => workbookOf({ Chain: rowsOf(spelt()) }).subarray(0, 400)],
  ['it is a zip archive but no .xlsx workbook', () => zipSync({ 'chain.csv': strToU8(csvOf(spelt())) })],
  ['save it as .xlsx or CSV', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0)],
  [
    'unzipped, it is larger than 64 MB',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_BYTES + 1) }, { level: 1 }),
  ],
  [
    'span more than 10,000,000 cells',
    () => workbookOf({ Far: '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row>' }),
  ],
])('refused: %s', (cause, write) => expect(read(write())).rejects.toThrow(cause))
