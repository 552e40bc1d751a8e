// A scan sheet is what the scans need of one series, which costs far less than its Chain:
//
//   symbol, root, expiry, time, volumeDate, oiDate   as in the Chain
//   contracts            [{ strike, type, last, volume, openInterest, previousOpenInterest, days }]
//   totalVolumeOf(row)   a contract's volume over those `days` on record before today
import { DAY } from '../market/dates.js'
import { isAdjustedRoot } from '../market/symbols.js'
import { formatContractSymbol } from './contractSymbol.js'
import { settlementTime } from './series.js'
import { TICKS_PER_DOLLAR, toTicks } from './strikes.js'

export const ABNORMALITY_LEVELS = [2, 3, 5, 10]
export const IV_TYPES = ['both', 'call', 'put']
export const MIN_HISTORY_DAYS = 5
const MIN_CONTRACTS = 500
const MIN_PREMIUM = 1_000_000
const SHARES_PER_CONTRACT = 100

/** What each scan's hits sort by. The first is its ranking; `move` is the size of the IV change in percent. */
export const SCAN_SORTS = {
  unusualVolume: ['multiplier', 'symbol', 'volume', 'avgVolume', 'premium'],
  unusualOI: ['multiplier', 'symbol', 'openInterest', 'oiChange', 'volume'],
  bigMoney: ['premium', 'symbol', 'volume', 'last', 'multiplier'],
  topIV: ['move', 'symbol', 'ivNow', 'ivChange', 'ivChangePct'],
}
export const SCAN_KINDS = Object.keys(SCAN_SORTS)

/** The field of a listing, a chain or a hit that says which day a scan's figure belongs to. */
export const scanDateField = (kind) => (kind === 'unusualOI' ? 'oiDate' : 'volumeDate')

// One division of whole numbers, so that exactly 2× is exactly 2 even when the average is 333⅓.
const volumeMultiplier = (volume, { days, totalVolume }) =>
  days < MIN_HISTORY_DAYS || volume === null ? null : (volume * days) / Math.max(days, totalVolume)

// ScanHit's `avgVolume` is whole, which on a quiet contract would not divide into its multiplier.
function averagesOf({ days, totalVolume }) {
  const exactAvgVolume = Math.max(1, totalVolume / days)
  return days < MIN_HISTORY_DAYS ? null : { avgVolume: Math.round(exactAvgVolume), exactAvgVolume }
}

const premiumOf = ({ volume, last }) =>
  last > 0 && volume !== null ? (volume * toTicks(last)) / (TICKS_PER_DOLLAR / SHARES_PER_CONTRACT) : null

/** The highest level that a multiplier reaches, or null. */
export const abnormalityOf = (multiplier) =>
  ABNORMALITY_LEVELS.findLast((level) => multiplier >= level) ?? null

function hitOf(kind, chain, contract, { multiplier = null, ...figures }) {
  const { symbol, root, expiry, time, volumeDate, oiDate } = chain
  const { type, strike, last, volume, openInterest } = contract
  return {
    kind,
    contractSymbol: formatContractSymbol({ root, expiry, type, strike }),
    symbol,
    root,
    expiry,
    strike,
    type,
    last,
    volume,
    openInterest,
    avgVolume: null,
    exactAvgVolume: null,
    multiplier,
    abnormality: abnormalityOf(multiplier),
    premium: premiumOf(contract),
    ivNow: null,
    ivChange: null,
    ivChangePct: null,
    time,
    volumeDate,
    oiDate,
    ...figures,
  }
}

/**
 * The three scans of contracts over one sheet, as `{ [kind]: { hits, scanned, shortHistory } }`.
 * `shortHistory` counts the contracts with too little on record to be judged.
 */
export function scanSeries(sheet) {
  const { contracts } = sheet
  const tally = () => ({ hits: [], scanned: contracts.length, shortHistory: 0 })
  const scans = { unusualVolume: tally(), unusualOI: tally(), bigMoney: tally() }
  const baselineOf = (row) => ({ days: contracts[row].days, totalVolume: sheet.totalVolumeOf(row) })
  const multiplierOf = (row) => volumeMultiplier(contracts[row].volume, baselineOf(row))

  function report(kind, row, figures = { multiplier: multiplierOf(row) }) {
    scans[kind].hits.push(hitOf(kind, sheet, contracts[row], { ...averagesOf(baselineOf(row)), ...figures }))
  }

  for (let row = 0; row < contracts.length; row++) {
    const { volume, openInterest, previousOpenInterest, days } = contracts[row]
    if (days < MIN_HISTORY_DAYS) scans.unusualVolume.shortHistory++
    else if (volume >= MIN_CONTRACTS && abnormalityOf(multiplierOf(row))) report('unusualVolume', row)

    if (premiumOf(contracts[row]) >= MIN_PREMIUM) report('bigMoney', row)

    const oiChange = openInterest - previousOpenInterest
    if (previousOpenInterest === null) scans.unusualOI.shortHistory++
    else if (oiChange >= MIN_CONTRACTS) {
      const growth = {
        multiplier: openInterest / Math.max(1, previousOpenInterest),
        previousOpenInterest,
        oiChange,
      }
      if (abnormalityOf(growth.multiplier)) report('unusualOI', row, growth)
    }
  }
  return scans
}

/** A symbol's series in the order in which Top IV tries them for its contract: nearest 30 days first. */
export function nearestThirtyDaysFirst(seriesList, pricedAt) {
  const distance = (series) => Math.abs(settlementTime(series) - pricedAt - 30 * DAY)
  return seriesList.filter(({ root }) => !isAdjustedRoot(root)).sort((a, b) => distance(a) - distance(b))
}

/** A symbol's Top IV row. `ivNow` and `ivChange` are fractions; without `ivBefore` there is no change. */
export function topIvHit(chain, contract, { ivType, ivNow, ivBefore, ivDays = null }) {
  const change = ivBefore > 0 && { ivChange: ivNow - ivBefore, ivChangePct: (ivNow / ivBefore - 1) * 100 }
  return hitOf('topIV', chain, contract, { ivType, ivNow, ivDays, ...change })
}

function filterFor({ kind, type = 'all', minMultiplier, ivType, direction = 'all' }) {
  if (kind !== 'topIV') {
    return (hit) =>
      (type === 'all' || hit.type === type) && (!minMultiplier || hit.multiplier >= minMultiplier)
  }
  const wanted = ivType ?? (type === 'all' ? 'both' : type)
  const sign = { up: 1, down: -1 }[direction]
  return (hit) => hit.ivType === wanted && (!sign || Math.sign(hit.ivChange) === sign)
}

const SORT_VALUES = {
  move: ({ ivChangePct }) => ivChangePct && Math.abs(ivChangePct),
  avgVolume: ({ exactAvgVolume }) => exactAvgVolume,
}

const compare = (a, b) => (a < b ? -1 : Number(a > b))

/** Names run from A and figures from the largest, unless the user turns them round. */
export const naturalOrder = (sort) => (sort === 'symbol' ? 'asc' : 'desc')

/** The hits that pass the filters, sorted. A missing figure comes last in either order. */
export function selectHits(hits, { sort, order, ...filters }) {
  const field = sort ?? SCAN_SORTS[filters.kind][0]
  const sign = (order ?? naturalOrder(field)) === 'asc' ? 1 : -1
  const valueOf = SORT_VALUES[field] ?? ((hit) => hit[field])
  return hits.filter(filterFor(filters)).sort((a, b) => {
    const [first, second] = [valueOf(a), valueOf(b)]
    const byField = (first === null) - (second === null) || sign * compare(first, second)
    return byField || compare(a.contractSymbol, b.contractSymbol)
  })
}
