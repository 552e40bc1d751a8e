import { createInterface } from 'node:readline'
import { counted, isDate, normalizeSymbol } from '../../shared/index.js'
import { openRealFeed } from '../feeds/real/index.js'

const describeDay = ({ date, series, contracts }) =>
  `${date}: ${series} series, ${counted(contracts, 'contract')}`

function whatWillGo(holding, name, date) {
  const days = holding?.days ?? []
  if (!date)
    return [
      ...days.map(describeDay),
      ...(holding?.hasCandles ? ['its candles'] : []),
      `its prices and its name, ${name}`,
    ]
  const day = days.find((item) => item.date === date)
  return [day ? describeDay(day) : `${date}: no open interest, but any volume and prices`]
}

async function isConfirmed() {
  process.stderr.write('Remove them for good? [y/N] ')
  for await (const line of createInterface({ input: process.stdin })) return /^y(es)?$/i.test(line.trim())
  throw new Error('No answer was given, so nothing was removed. Add --yes to remove without asking.')
}

/** Lists what will go, asks, and gives the line to print. */
export async function forget(text, { store, date, yes }) {
  if (date !== undefined && !isDate(date)) throw new Error('--date must be a date such as 2026-03-02.')
  const symbol = normalizeSymbol(text)
  const feed = await openRealFeed({ store })
  try {
    const listing = (await feed.directory()).find((item) => item.symbol === symbol)
    if (!listing) throw new Error(`Nothing is on record for ${symbol}.`)
    const holding = (await feed.holdings()).find((item) => item.symbol === symbol)
    console.log([`Of ${symbol}, these will go:`, ...whatWillGo(holding, listing.name, date)].join('\n  '))
    if (!yes && !(await isConfirmed())) return 'Nothing was removed.'
    await feed.forget(symbol, date)
    return date ? `Removed ${symbol} on ${date}.` : `Removed ${symbol}.`
  } finally {
    process.stdin.destroy()
    await feed.close()
  }
}
