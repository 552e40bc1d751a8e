// One pass over the shared maths, for comparing JavaScript engines.
import * as shared from '../index.js'

const range = (count, at) => Array.from({ length: count }, (_, index) => at(index))
const PRICED_AT = '2026-03-10T15:00:00.000Z'

function chainOf(symbol, expiry) {
  const series = { root: symbol, expiry }
  const market = { forward: 100.4, years: shared.yearsToExpiry(series, Date.parse(PRICED_AT)), rate: 0.04 }
  const contracts = range(42, (index) => {
    const [strike, type] = [75 + 2.5 * (index >> 1), index % 2 ? 'put' : 'call']
    const bid =
      Math.floor(shared.optionPrice({ ...market, type, strike, iv: 0.5 - strike / 500 }) * 100) / 100
    const counts = { volume: (index * 53) % 400, openInterest: (index * 389) % 900, oiChange: index - 20 }
    const contractSymbol = shared.formatContractSymbol({ ...series, type, strike })
    return { contractSymbol, strike, type, bid, ask: bid + 0.02, last: bid, ...counts }
  })
  const dates = { time: PRICED_AT, pricedAt: PRICED_AT, oiDate: '2026-03-10', volumeDate: '2026-03-10' }
  return { symbol, ...series, ...dates, underlyingPrice: 100, previousMaxPain: 90, rate: 0.04, contracts }
}

function optionFigures(symbol) {
  const chains = ['2026-03-13', '2026-06-18'].map((expiry) => chainOf(symbol, expiry))
  const series = chains.map((chain) => {
    const { rows, inputs, maxPain, nextMaxPain, painMove, walls, atTheMoney, gammaFlip } =
      shared.analyzeChain(chain)
    const greeks = chain.contracts.map((contract) => shared.valueContract(contract, inputs))
    const early = shared.americanInputs({ rows, inputs })
    const american = chain.contracts.map((contract) => shared.valueContract(contract, early))
    const parity = rows.map((row) => shared.parityAt(row, inputs))
    const summary = shared.summarizeChain(chain)
    return { summary, maxPain, nextMaxPain, painMove, walls, atTheMoney, gammaFlip, greeks, american, parity }
  })
  return { series, together: shared.sumByStrike(chains, 100) }
}

// Every 9¼ hours for over a year, so both clock changes and each holiday are crossed.
const dateFigures = () =>
  range(1000, (step) => {
    const ms = Date.parse('2026-01-01T00:00:00Z') + step * 555 * shared.MINUTE
    const tag = shared.expiryTag({ root: 'SPY', expiry: shared.newYorkDate(ms) }, Date.parse(PRICED_AT))
    return [shared.newYorkMinutes(ms), shared.marketSession(ms), shared.oiDateOf(ms), tag]
  })

function candleFigures() {
  const minutes = range(300, (minute) => {
    const close = 100 + ((minute * 37) % 50) / 25
    const time = new Date(Date.parse(PRICED_AT) + minute * shared.MINUTE).toISOString()
    return { time, open: close - 0.1, high: close + 0.2, low: close - 0.3, close, volume: 1000 + minute }
  })
  const columns = shared.candleColumns(shared.resampleCandles(minutes, '5m'), '5m')
  return Object.keys(shared.INDICATORS).map((name) =>
    shared.computeIndicator(shared.defaultIndicator(name), columns),
  )
}

export const sampleFigures = () =>
  JSON.stringify({
    stock: optionFigures('ACME'),
    index: optionFigures('SPX'),
    dates: dateFigures(),
    candles: candleFigures(),
  })
