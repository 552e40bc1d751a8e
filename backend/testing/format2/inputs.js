// What release 1.0.0 was given when `write.js` made the backups beside this file. Change it only to write them again.
import { formatContractSymbol, optionPrice, yearsToExpiry } from '../../../shared/index.js'

export const ACCOUNT = { email: 'ann@example.com', password: 'correct horse battery' }
export const NOTE = {
  id: 'note-1',
  symbol: 'ACME',
  title: 'Pin',
  body: 'Watch 100 📌',
  sentiment: 'bullish',
  trend: 'up',
  createdAt: '2025-06-10T12:00:00.000Z',
  updatedAt: '2025-06-10T12:00:00.000Z',
  deleted: false,
}

const at = (day, clock) => new Date(`2025-06-${day}T${clock}-04:00`).toISOString()
const cents = (price) => Number(price.toFixed(2))

function contractsAt(root, time, price, expiries) {
  const day = new Date(time).getUTCDate()
  const live = expiries.filter((expiry) => expiry >= time.slice(0, 10))
  return live.flatMap((expiry) =>
    [90, 95, 100, 105, 110].flatMap((strike) =>
      ['call', 'put'].map((type) => {
        const years = Math.max(0.001, yearsToExpiry({ root, expiry }, Date.parse(time)))
        const fair = optionPrice({ type, forward: price, strike, years, rate: 0.04, iv: 0.3 + day / 100 })
        return {
          contractSymbol: formatContractSymbol({ root, expiry, type, strike }),
          ...{ bid: cents(fair), ask: cents(fair + 0.05), last: cents(fair + 0.01) },
          volume: strike + day ** 3,
          openInterest: (type === 'call' ? strike * day : 2000 - strike * 9) + day,
        }
      }),
    ),
  )
}

function push(day, clock, price, keep = () => true) {
  const time = at(day, clock)
  const contracts = contractsAt('ACME', time, price, ['2025-06-06', '2025-06-20', '2025-07-18'])
  return { symbol: 'ACME', time, underlyingPrice: price, rate: 0.04, contracts: contracts.filter(keep) }
}

const candle = (time, close) => ({
  time,
  open: close - 1,
  high: close + 1,
  low: close - 2,
  close,
  volume: 900,
})

/** Seven closes with an expiry among them, then a live morning with a spike inside a minute and a partial push. */
export const PUSHES = [
  ...['02', '03', '04', '05', '06', '09', '10'].map((day, index) => push(day, '15:58:00', 97 + index)),
  push('11', '10:00:00', 101),
  push('11', '10:01:05', 106),
  push('11', '10:01:40', 102),
  push('11', '10:45:00', 103),
  push('11', '10:46:00', 103.5, ({ contractSymbol }) => contractSymbol.includes('250620')),
  {
    symbol: 'ACME',
    time: at('10', '17:00:00'),
    interval: '1D',
    candles: [candle(at('06', '00:00:00'), 101.2), candle(at('10', '00:00:00'), 103.1)],
  },
  {
    symbol: 'NOPT',
    time: at('11', '17:30:00'),
    quote: { last: 20, previousClose: 19, extPrice: 21, name: 'No Options', sector: 'Energy' },
  },
]

function toCsv(rows) {
  return [Object.keys(rows[0]), ...rows.map(Object.values)].join('\n')
}

function dailyFile(day, lastTradeDate, price) {
  const contracts = contractsAt('BOLT', lastTradeDate, price, ['2025-06-20'])
  return toCsv(
    contracts.map((row) => ({
      ...row,
      openInterest: row.openInterest + Number(day),
      date: `2025-06-${day}`,
      lastTradeDate,
    })),
  )
}

const earlyRows = contractsAt('DAWN', at('10', '16:00:00'), 100, ['2025-06-20'])

/** Files with a bare date and no price, the second saved before the open; and one that was saved before dawn. */
export const FILES = {
  'bolt-1.csv': dailyFile('09', at('09', '15:00:00'), 100.123),
  'bolt-2.csv': dailyFile('10', at('09', '15:59:00'), 101.456),
  'dawn.csv': toCsv(earlyRows.map((row) => ({ ...row, timestamp: at('11', '02:00:00') }))),
}

/** The requests whose replies from that release are in replies.json.gz. */
export const REQUESTS = [
  '/symbols?q=o',
  '/quotes?symbols=ACME,NOPT',
  '/options/expiries?symbol=ACME',
  '/options/chain?symbol=ACME&expiry=2025-07-18',
  '/oi-stats?symbol=ACME',
  '/candles?symbol=ACME&interval=1D',
  '/options/history?contract=ACME250620C00100000&range=all',
  '/iv/intraday?symbol=ACME',
]
