// One chain, written as each source would write it. A contract has its symbol's parts, its figures and `tradedAt`.
import { strToU8, zipSync } from 'fflate'
import {
  groupBy,
  MINUTE,
  newYorkDate,
  newYorkInstant,
  newYorkOffset,
  parseContractSymbol,
} from '../../shared/index.js'
import { toIso } from '../times.js'

const DELAY = 15 * MINUTE
const wallClock = (ms) => toIso(ms + newYorkOffset(ms)).slice(0, 19)
const side = (contracts, wanted) => contracts.filter(({ type }) => type === wanted)
const mapValues = (groups, convert) =>
  Object.fromEntries([...groups].map(([key, group]) => [key, convert(group)]))

export const MONDAY_AFTERNOON = Date.parse('2026-03-02T19:00:00Z')

/** A contract from its symbol, by default traded on MONDAY_AFTERNOON. */
export const listed = (contractSymbol, figures) => ({
  contractSymbol,
  ...parseContractSymbol(contractSymbol),
  bid: 2.6,
  ask: 2.7,
  last: 2.65,
  volume: 5,
  openInterest: 100,
  tradedAt: MONDAY_AFTERNOON,
  ...figures,
})

export const csvOf = (records) =>
  `${rowsOf(records)
    .map((cells) => cells.join())
    .join('\n')}\n`

/** An .xlsx file from `{ name: rows }`. A Date is written as Excel's number for its UTC clock, an Error as a failed formula. */
export function workbookOf(sheets) {
  function cell(value, column, row) {
    const place = `r="${String.fromCharCode(65 + column)}${row}"`
    if (value instanceof Date) return `<c ${place} s="1"><v>${value / 86_400_000 + 25_569}</v></c>`
    if (value instanceof Error) return `<c ${place} t="e"><v>${value.message}</v></c>`
    if (typeof value === 'number') return `<c ${place}><v>${value}</v></c>`
    return `<c ${place} t="inlineStr"><is><t>${value ?? ''}</t></is></c>`
  }
  const row = (cells, index) =>
    `<row r="${index + 1}">${cells.map((value, column) => cell(value, column, index + 1)).join('')}</row>`
  const each = (write) => Object.entries(sheets).map(([name, rows], index) => write(index + 1, name, rows))
  const links = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
  const link = (id, type, target) => `<Relationship Id="${id}" Type="${links}/${type}" Target="${target}"/>`
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${links}"><sheets>${each((id, name) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`).join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((id) => link(`s${id}`, 'worksheet', `sheet${id}.xml`)).join('')}${link('styles', 'styles', 'styles.xml')}</Relationships>`,
    ],
    ['xl/styles.xml', '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>'],
    ...each((id, _, rows) => [
      `xl/sheet${id}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(row).join('')}</sheetData></worksheet>`,
    ]),
  ]
  return zipSync(mapValues(parts, (xml) => strToU8(xml)))
}

export const rowsOf = (records) => [Object.keys(records[0]), ...records.map(Object.values)]

export const recordsOf = ({ contracts, price }, spellTime = toIso) =>
  contracts.map(({ contractSymbol, bid, ask, last, volume, openInterest, tradedAt }) => ({
    contractSymbol,
    bid,
    ask,
    lastPrice: last,
    volume,
    openInterest,
    underlyingPrice: price,
    lastTradeDate: spellTime(tradedAt),
  }))

const schwabWith =
  (spell) =>
  ({ symbol, time, price, contracts }) => {
    const option = (contract) => ({
      symbol: spell(contract),
      bid: contract.bid,
      ask: contract.ask,
      last: contract.last,
      totalVolume: contract.volume,
      openInterest: contract.openInterest,
      tradeTimeInLong: contract.tradedAt,
      quoteTimeInLong: time,
      volatility: 'NaN',
    })
    const byStrike = (own) =>
      mapValues(
        groupBy(own, ({ strike }) => strike.toFixed(1)),
        (list) => list.map(option),
      )
    const byExpiry = (type) =>
      mapValues(
        groupBy(side(contracts, type), ({ expiry }) => `${expiry}:18`),
        byStrike,
      )
    return {
      symbol,
      underlyingPrice: price,
      callExpDateMap: byExpiry('call'),
      putExpDateMap: byExpiry('put'),
    }
  }

/** Each `write` takes `{ symbol, time, price, contracts }`. `lacks` lists what the format cannot say. */
export const FORMATS = {
  push: {
    lacks: ['trades'],
    write: ({ symbol, time, price, contracts }) => ({
      symbol,
      time: toIso(time),
      underlyingPrice: price,
      contracts: contracts.map(({ contractSymbol, bid, ask, last, volume, openInterest }) => ({
        contractSymbol,
        bid,
        ask,
        last,
        volume,
        openInterest,
      })),
    }),
  },
  Cboe: {
    write: ({ symbol, time, price, contracts }) => ({
      timestamp: toIso(time + DELAY)
        .slice(0, 19)
        .replace('T', ' '),
      data: {
        symbol,
        current_price: price,
        options: contracts.map((contract) => ({
          option: contract.contractSymbol,
          bid: contract.bid,
          ask: contract.ask,
          last_trade_price: contract.last,
          volume: contract.volume,
          open_interest: contract.openInterest,
          last_trade_time: wallClock(contract.tradedAt),
        })),
      },
    }),
  },
  Yahoo: {
    write({ symbol, time, price, contracts }) {
      const [calls, puts] = ['call', 'put'].map((type) =>
        recordsOf({ contracts: side(contracts, type) }, (ms) => ms / 1000),
      )
      const quote = { regularMarketPrice: price, regularMarketTime: (time + DELAY) / 1000 }
      return {
        optionChain: {
          result: [{ underlyingSymbol: symbol, quote, options: [{ calls, puts }] }],
          error: null,
        },
      }
    },
  },
  Schwab: {
    write: schwabWith(({ root, contractSymbol }) => root.padEnd(6) + contractSymbol.slice(root.length)),
  },
  'TD Ameritrade': {
    write: schwabWith(
      ({ root, expiry, type, strike }) =>
        `${root}_${expiry.replace(/..(..)-(..)-(..)/, '$2$3$1')}${type[0].toUpperCase()}${strike}`,
    ),
  },
  Tradier: {
    lacks: ['price'],
    write: ({ symbol, time, contracts }) => ({
      options: {
        option: contracts.map((contract) => ({
          symbol: contract.contractSymbol,
          underlying: symbol,
          bid: contract.bid,
          ask: contract.ask,
          last: contract.last,
          volume: contract.volume,
          open_interest: contract.openInterest,
          trade_date: contract.tradedAt,
          bid_date: time,
        })),
      },
    }),
  },
  Polygon: {
    write: ({ symbol, time, price, contracts }) => ({
      request_id: '1',
      status: 'OK',
      results: contracts.map((contract) => ({
        details: { ticker: `O:${contract.contractSymbol}` },
        day: {
          close: contract.last,
          volume: contract.volume,
          last_updated: newYorkInstant(newYorkDate(contract.tradedAt), 0) * 1e6,
        },
        last_quote: { bid: contract.bid, ask: contract.ask, last_updated: time * 1e6 },
        open_interest: contract.openInterest,
        underlying_asset: { ticker: symbol, price, last_updated: time * 1e6 },
      })),
    }),
  },
  'Alpha Vantage': {
    lacks: ['price', 'trades', 'clock'],
    write: ({ symbol, time, contracts }) => ({
      endpoint: 'Historical Options',
      message: 'success',
      data: contracts.map((contract) => ({
        contractID: contract.contractSymbol,
        symbol,
        bid: String(contract.bid),
        ask: String(contract.ask),
        last: String(contract.last),
        volume: String(contract.volume),
        open_interest: String(contract.openInterest),
        date: newYorkDate(time),
      })),
    }),
  },
  OCC: {
    lacks: ['price', 'trades', 'clock', 'quotes'],
    write({ symbol, contracts }) {
      const row = ({ root, expiry, strike, type, openInterest }) =>
        [
          root.padEnd(6),
          '',
          ...expiry.split('-'),
          ...strike.toFixed(3).split('.'),
          ...(type === 'call' ? ['C   ', openInterest, 0] : ['  P ', 0, openInterest]),
          25_000,
        ].join('\t')
      const header = 'ProductSymbol\tyear\tMonth\tDay\tInteger\tDec\tC/P\tCall\tPut\tPosition Limit\t'
      return `Series Search Results for ${symbol}\n\n${header}\n${contracts.map(row).join('\n')}\n`
    },
  },
  'flat JSON': { lacks: ['symbol'], write: (chain) => recordsOf(chain, Number) },
  CSV: { lacks: ['symbol'], write: (chain) => csvOf(recordsOf(chain)) },
  workbook: {
    lacks: ['symbol'],
    write: (chain) => workbookOf({ Chain: rowsOf(recordsOf(chain, (ms) => new Date(`${wallClock(ms)}Z`))) }),
  },
}

/** What a `write` gives, as a file's bytes. */
export const bytesOf = (content) =>
  content instanceof Uint8Array
    ? content
    : Buffer.from(typeof content === 'string' ? content : JSON.stringify(content))
