// What `inspect` prints.
import { normalizeSymbol } from '../../shared/market/symbols.js'
import { analyzeChain } from '../../shared/options/analyzeChain.js'
import { americanInputs, parityAt, valueContract } from '../../shared/options/chainValues.js'
import { formatContractSymbol } from '../../shared/options/contractSymbol.js'
import { summarizeChain } from '../../shared/options/summary.js'
import { refuse } from '../errors.js'
import { unknowns, withContracts } from '../snapshots/columns.js'
import { looksBlanked } from '../snapshots/contracts.js'

const GREEKS = ['iv', 'delta', 'gamma', 'theta', 'vega', 'rho']
const NO_GREEKS = Object.fromEntries(GREEKS.map((name) => [name, null]))

function valuedContracts(chain, model) {
  const analysis = analyzeChain(chain)
  const inputs = model === 'american' ? americanInputs(analysis) : analysis.inputs
  const contracts = analysis.rows.flatMap((row) => {
    const parityGap = parityAt(row, analysis.inputs)?.gap ?? null
    return [row.call, row.put].filter(Boolean).map((contract) => ({
      contractSymbol: formatContractSymbol({ ...contract, root: chain.root }),
      ...(valueContract(contract, inputs) ?? NO_GREEKS),
      parityGap,
    }))
  })
  return { model: inputs.model, contracts }
}

// As a server with nothing on record would hold it.
const withoutBlankedInterest = (chain) =>
  looksBlanked(chain.columns)
    ? { ...chain, columns: { ...chain.columns, openInterest: unknowns(chain.columns.ids.length) } }
    : chain

/** The snapshots of the file's one symbol, or of the one that `--symbol` picks from several. */
export function snapshotsToReport(snapshots, wanted) {
  const symbols = [...new Set(snapshots.map(({ symbol }) => symbol))]
  const symbol = symbols.length === 1 ? symbols[0] : normalizeSymbol(wanted ?? '')
  if (!symbols.includes(symbol)) {
    const shown = symbols.slice(0, 8).join(', ') + (symbols.length > 8 ? ', …' : '')
    refuse(`it holds ${symbols.length} symbols (${shown}); pick one of them with --symbol`)
  }
  return snapshots.filter((snapshot) => snapshot.symbol === symbol)
}

export const chainReport = (snapshot, { greeks, model } = {}) => ({
  symbol: snapshot.symbol,
  asOf: snapshot.pricedAt,
  oiDate: snapshot.oiDate,
  volumeDate: snapshot.volumeDate,
  underlyingPrice: snapshot.underlyingPrice,
  priceIsImplied: snapshot.priceIsImplied,
  series: snapshot.chains.map((series) => {
    const chain = withContracts(withoutBlankedInterest(series))
    return { ...summarizeChain(chain), ...(greeks && valuedContracts(chain, model)) }
  }),
})

const fixed = (value, digits) => (value === null ? '—' : value.toFixed(digits))
const whole = (value) => String(value ?? '—').replace(/\B(?=(\d{3})+$)/g, ',')

/** The first `textColumns` are set left, the figures right. */
function formatTable(rows, textColumns) {
  const widths = rows[0].map((_, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column].length), 0),
  )
  const pad = (cell, column) => cell[column < textColumns ? 'padEnd' : 'padStart'](widths[column])
  return rows.map((row) => row.map(pad).join('  ')).join('\n')
}

const seriesRow = (series) => [
  series.root,
  series.expiry,
  series.settlement.toUpperCase() + (series.expired ? ', expired' : ''),
  fixed(series.forward, 2),
  ...[series.callVolume, series.putVolume, series.totalCallOI, series.totalPutOI].map(whole),
  String(series.maxPain ?? '—'),
]

const contractRow = (contract) => [
  contract.contractSymbol,
  contract.iv === null ? '—' : `${fixed(contract.iv * 100, 2)}%`,
  ...GREEKS.slice(1).map((name) => fixed(contract[name], 4)),
  fixed(contract.parityGap, 2),
]

export function formatChainReport({
  symbol,
  asOf,
  oiDate,
  volumeDate,
  underlyingPrice,
  priceIsImplied,
  series,
}) {
  const seriesHeader = [
    'Root',
    'Expiry',
    'Settles',
    'Forward',
    'Call volume',
    'Put volume',
    'Call OI',
    'Put OI',
    'Max pain',
  ]
  const contractHeader = ['Contract', 'IV', 'Delta', 'Gamma', 'Theta', 'Vega', 'Rho', 'Parity gap']
  const contracts = series.flatMap((row) => row.contracts ?? [])
  return [
    `${symbol}  ${fixed(underlyingPrice, 2)}${priceIsImplied ? ' (implied)' : ''}  as of ${asOf}\nVolume of ${volumeDate}, open interest of ${oiDate}`,
    formatTable([seriesHeader, ...series.map(seriesRow)], 3),
    ...(contracts.length > 0 ? [formatTable([contractHeader, ...contracts.map(contractRow)], 1)] : []),
  ].join('\n\n')
}

/** For a file that holds no chain: what `serve --files` would take from it. */
export function otherReport({ candleSets, listings }) {
  if (listings.length > 0) return { symbols: listings }
  return {
    candles: candleSets.map(({ symbol, interval, candles }) => ({
      symbol,
      interval,
      count: candles.length,
      from: candles[0].time,
      to: candles.at(-1).time,
      lastClose: candles.at(-1).close,
      totalVolume: candles.reduce((sum, { volume }) => sum + volume, 0),
    })),
  }
}

export function formatOtherReport({ symbols, candles }) {
  const records = symbols ?? candles
  const cells = (record) => Object.values(record).map((value) => String(value ?? '—'))
  return formatTable([Object.keys(records[0]), ...records.map(cells)], symbols ? 3 : 2)
}
