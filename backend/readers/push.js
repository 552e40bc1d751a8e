// The body of POST /feed, checked and turned into what `ingest` takes.
import Joi from 'joi'
import {
  INTERVALS,
  isDate,
  normalizeSymbol,
  parseContractSymbol,
  standardRoot,
  underlyingOfRoot,
} from '../../shared/index.js'
import { RATE, ROOT } from '../config/market.js'
import { refuse, Refusal } from '../errors.js'
import { symbolField } from '../middleware/marketFields.js'
import { checkInput } from '../middleware/validate.js'
import { toIso } from '../times.js'
import { rootFor } from './contractNames.js'
import { instantOf, parseIsoMoment } from './moments.js'
import { buildCandleSet, candleFault } from './candleSet.js'
import { MAX_COUNT, MAX_PRICE, MAX_RECORDS, MAX_STRIKE, MIN_PRICE } from '../snapshots/limits.js'
import { buildSnapshot, roundPrice } from '../snapshots/snapshot.js'

const NOT_A_TIME = 'must be an ISO time such as 2026-07-17T15:30:00Z'

const time = Joi.any().custom((text, helpers) => {
  const moment = parseIsoMoment(text)
  return moment ? (moment.time ?? instantOf(moment)) : helpers.message(`{{#label}} ${NOT_A_TIME}`)
})
const price = Joi.number().strict().min(MIN_PRICE).max(MAX_PRICE)
const optional = (schema) => schema.empty(null)
const list = optional(Joi.array())

const bodySchema = Joi.object({
  symbol: symbolField.required(),
  time: time.required(),
  underlyingPrice: optional(price),
  rate: optional(Joi.number().strict().min(RATE.min).max(RATE.max)),
  contracts: list,
  quote: optional(
    Joi.object({
      last: price.required(),
      previousClose: optional(price),
      change: optional(Joi.number().strict().less(Joi.ref('last')).min(-MAX_PRICE)),
      session: optional(Joi.valid('pre', 'regular', 'post')),
      extPrice: optional(price),
      volume: optional(Joi.number().strict().integer().min(0)),
      time: optional(time),
      name: optional(Joi.string().max(120)),
      sector: optional(Joi.string().max(120)),
      marketValue: optional(Joi.number().strict().unsafe().positive()),
    }),
  ),
  candles: list,
  interval: optional(Joi.valid(...INTERVALS)),
}).label('body')

// Joi takes over ten times as long as this on a chain's worth of contracts.
function readEach(items = [], listName, read) {
  if (items.length > MAX_RECORDS)
    throw new Refusal(413, `"${listName}" may hold at most ${MAX_RECORDS} items`)
  return items.map((item, index) => {
    if (typeof item !== 'object' || item === null) refuse(`"${listName}[${index}]" must be an object`)
    return read(item, (field, fault) => refuse(`"${listName}[${index}]${field && `.${field}`}" ${fault}`))
  })
}

const isBetween = (value, low, high) => typeof value === 'number' && value >= low && value <= high

function identify(contract, symbol, fail) {
  const { contractSymbol, underlying, expiry, type, strike } = contract
  if (contractSymbol != null) {
    const named = typeof contractSymbol === 'string' && parseContractSymbol(contractSymbol)
    if (!named) fail('contractSymbol', 'must be an OCC symbol such as AAPL260717C00200000')
    const clash = ['root', 'expiry', 'type', 'strike'].find(
      (field) => (contract[field] ?? named[field]) !== named[field],
    )
    return clash ? fail(clash, `must be ${named[clash]}, as its contractSymbol says`) : named
  }
  if (!isDate(expiry) || !expiry.startsWith('20')) fail('expiry', 'must be a date such as 2026-07-17')
  if (type !== 'call' && type !== 'put') fail('type', 'must be call or put')
  if (!isBetween(strike, 0.001, MAX_STRIKE)) fail('strike', `must be a number from 0.001 to ${MAX_STRIKE}`)
  const isElsewhere =
    typeof underlying === 'string' && normalizeSymbol(underlying) !== normalizeSymbol(symbol)
  if (isElsewhere) fail('underlying', `must be ${symbol}, as "symbol" says`)
  const root = contract.root ?? rootFor(symbol, expiry)
  if (typeof root !== 'string' || !ROOT.test(root)) fail('root', 'must be an option root such as SPXW')
  return { root, expiry, type, strike }
}

function contractReader(symbol, writtenSymbol) {
  const ownRoots = new Set()
  return (contract, fail) => {
    const { root, expiry, type, strike } = identify(contract, writtenSymbol, fail)
    if (!ownRoots.has(root)) {
      const isOwn = underlyingOfRoot(root) === symbol || root.replace(/\d$/, '') === standardRoot(symbol)
      if (!isOwn) fail(contract.contractSymbol ? 'contractSymbol' : 'root', `is not an option on ${symbol}`)
      ownRoots.add(root)
    }
    const { bid, ask, last, volume, openInterest, iv } = contract
    for (const field of ['bid', 'ask', 'last', 'iv']) {
      if (!isBetween(contract[field] ?? 0, -MAX_PRICE, MAX_PRICE))
        fail(field, `must be a number up to ${MAX_PRICE}, or null`)
    }
    // Left out, these would replace the day's figures with zeros.
    for (const field of ['volume', 'openInterest']) {
      const count = contract[field] === null ? 0 : contract[field]
      if (!Number.isInteger(count) || !isBetween(count, 0, MAX_COUNT))
        fail(field, `must be a whole number from 0 to ${MAX_COUNT}`)
    }
    return { root, expiry, type, strike, bid, ask, last, volume, openInterest, iv }
  }
}

function readCandle(candle, fail) {
  const moment = parseIsoMoment(candle.time) ?? fail('time', NOT_A_TIME)
  for (const field of ['open', 'high', 'low', 'close']) {
    if (!isBetween(candle[field], 0, MAX_PRICE)) fail(field, `must be a number from 0 to ${MAX_PRICE}`)
  }
  const { open, high, low, close } = candle
  const volume = candle.volume ?? 0
  if (!Number.isSafeInteger(volume) || volume < 0) fail('volume', 'must be a whole number, 0 or more')
  if (candleFault(candle)) fail('', `is not a candle: ${candleFault(candle)}`)
  return { moment, open, high, low, close, volume }
}

function readQuote({ last, previousClose, change, session, extPrice, volume, time }, pushedAt) {
  previousClose ??= change === undefined ? null : roundPrice(last - change)
  return { last, previousClose, session, extPrice, volume, time: toIso(time ?? pushedAt) }
}

export function readPush(body, { rate: defaultRate }) {
  const value = checkInput(bodySchema, body)
  const { symbol, time, underlyingPrice, rate = defaultRate, interval } = value
  const contracts = readEach(value.contracts, 'contracts', contractReader(symbol, body.symbol.trim()))
  const bars = readEach(value.candles, 'candles', readCandle)
  const quote = value.quote && readQuote(value.quote, time)
  if (contracts.length + bars.length === 0 && !quote && !underlyingPrice) {
    refuse('"contracts" is empty, and there is no "underlyingPrice", "quote" or "candles" either')
  }

  // The sender knows when its options were quoted, so its price is taken as it is at any hour.
  const underlying = { close: underlyingPrice ?? quote?.last, previousClose: quote?.previousClose }
  const snapshot = buildSnapshot({ symbol, time, rate, contracts, underlying })
  const { name, sector, marketValue } = value.quote ?? {}
  return {
    snapshots: [quote ? { ...snapshot, quote } : snapshot],
    candleSets: bars.length > 0 ? [{ ...buildCandleSet(symbol, bars, interval), knownAt: time }] : [],
    listings: [{ symbol, name, sector, marketValue }],
  }
}
