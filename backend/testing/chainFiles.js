import { addDays, formatContractSymbol, optionPrice } from '../../shared/index.js'

const STRIKES_PER_EXPIRY = 200
const SIDE = 'Last Sale,Net,Bid,Ask,Volume,IV,Delta,Gamma,Open Interest'

/** About `count` made-up SPXW contracts, priced on a 5000 forward, in the order of a chain file. */
export function generateContracts(count) {
  const contracts = []
  for (let row = 0; contracts.length < count; row++) {
    const weeks = 1 + Math.floor(row / STRIKES_PER_EXPIRY)
    const expiry = addDays('2025-03-07', 7 * weeks)
    const strike = 4000 + 10 * (row % STRIKES_PER_EXPIRY)
    for (const type of ['call', 'put']) {
      const fair = optionPrice({ type, forward: 5000, strike, years: weeks / 52, rate: 0.04, iv: 0.2 })
      const [bid, ask, last] = [0.99 * fair, 1.01 * fair + 0.05, fair].map((price) =>
        Number(price.toFixed(2)),
      )
      const contractSymbol = formatContractSymbol({ root: 'SPXW', expiry, type, strike })
      const [volume, openInterest] = [(row * 37) % 900, (contracts.length * 7919) % 12_000]
      contracts.push({
        contractSymbol,
        expiry,
        strike,
        type,
        bid,
        ask,
        last,
        volume,
        openInterest,
        iv: 0.2013,
      })
    }
  }
  return contracts
}

/** The text of a Cboe CSV download with those contracts. */
export function generateCboeCsv(count) {
  const contracts = generateContracts(count)
  const side = ({ contractSymbol, last, bid, ask, volume, iv, openInterest }) =>
    [contractSymbol, last, -0.15, bid, ask, volume, iv, 0.5012, 0.0004, openInterest].join()
  const lines = [
    '',
    'Made-up Index,Last: 4996.2,Change:  -3.4',
    '"Date: March 7, 2025 at 2:30 PM EST",Bid: 4995.9,Ask: 4996.5,Size: 1*1,Volume: 0',
    `Expiration Date,Calls,${SIDE},Strike,Puts,${SIDE}`,
  ]
  for (let index = 0; index < contracts.length; index += 2) {
    const [call, put] = contracts.slice(index, index + 2)
    const expiry = new Date(`${call.expiry}T12:00`).toDateString()
    lines.push([expiry, side(call), call.strike.toFixed(2), side(put)].join())
  }
  return `${lines.join('\n')}\n`
}
