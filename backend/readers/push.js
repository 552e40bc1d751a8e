// The body of POST /feed, which a file or a polled address may also hold.
import { createRequire } from 'node:module'
import { INTERVALS } from '../../shared/market/candles.js'
import { isDate } from '../../shared/market/dates.js'
import { RATE } from '../config/market.js'
import { Refusal, refuse } from '../errors.js'
import { checkInput } from '../middleware/validate.js'
import { rootFor } from '../snapshots/contractNames.js'
import { timeOnDate } from '../snapshots/dating.js'
import { MAX_NAME_LENGTH, MAX_PRICE, MAX_RECORDS, MIN_PRICE } from '../snapshots/limits.js'
import { roundPrice } from '../snapshots/snapshot.js'
import { buildCandleSet, candleFault } from './candleSet.js'
import { isRecord, symbolIn } from './jsonFields.js'
import { parseIsoMoment } from './moments.js'

const NOT_A_TIME = 'must be an ISO time such as 2026-07-17T15:30:00Z'
let bodySchema

// Built at the first push, since loading joi would double the time that `inspect` takes. The lists are checked
// without it: on a chain's worth of contracts it takes over ten times as long.
function buildBodySchema() {
  const Joi = createRequire(import.meta.url)('joi')
  const parsedBy = (parse, rule) =>
    Joi.any().custom((value, { message }) => parse(value) ?? message(`{{#label}} ${rule}`))
  const moment = parsedBy(parseIsoMoment, NOT_A_TIME)
  const price = Joi.number().strict().min(MIN_PRICE).max(MAX_PRICE)
  const optional = (schema) => schema.empty(null)
  const list = optional(parsedBy((value) => (Array.isArray(value) ? value : null), 'must be an array'))

  return Joi.object({
    symbol: parsedBy(symbolIn, 'must be a symbol such as AAPL or BRK.B').required(),
    time: moment.required(),
    pricedAt: optional(parsedBy((text) => parseIsoMoment(text)?.time, NOT_A_TIME)),
    changesOnly: optional(Joi.boolean().strict()),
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
        time: optional(moment),
        name: optional(Joi.string().max(MAX_NAME_LENGTH)),
        sector: optional(Joi.string().max(MAX_NAME_LENGTH)),
        marketValue: optional(Joi.number().strict().unsafe().positive()),
      }),
    ),
    candles: list,
    interval: optional(Joi.valid(...INTERVALS)),
  }).label('body')
}

function checkList(items, name) {
  if (items.length > MAX_RECORDS) throw new Refusal(413, `"${name}" may hold at most ${MAX_RECORDS} items`)
  const stray = items.findIndex((item) => !isRecord(item))
  if (stray >= 0) refuse(`"${name}[${stray}]" must be an object`)
}

const nameOf = (index, field) => `"contracts[${index}].${field}"`

function readContracts(contracts, writtenSymbol, changesOnly) {
  const roots = new Map()
  return contracts.map((contract, index) => {
    // A misspelt count would otherwise pass for an unknown one.
    if (!changesOnly && (contract.volume === undefined || contract.openInterest === undefined))
      refuse(
        `${nameOf(index, contract.volume === undefined ? 'volume' : 'openInterest')} is required, though it may be null`,
      )
    if (contract.contractSymbol != null || contract.root != null) return contract
    const { underlying, expiry, type, strike, bid, ask, last, volume, openInterest, iv } = contract
    if (!roots.has(expiry)) roots.set(expiry, isDate(expiry) && rootFor(writtenSymbol, expiry))
    return {
      root: roots.get(expiry),
      underlying,
      expiry,
      type,
      strike,
      bid,
      ask,
      last,
      volume,
      openInterest,
      iv,
    }
  })
}

function readCandle(candle, index) {
  const fail = (field, fault) => refuse(`"candles[${index}]${field && `.${field}`}" ${fault}`)
  const moment = parseIsoMoment(candle.time) ?? fail('time', NOT_A_TIME)
  for (const field of ['open', 'high', 'low', 'close']) {
    const price = candle[field]
    if (typeof price !== 'number' || price < 0 || price > MAX_PRICE)
      fail(field, `must be a number from 0 to ${MAX_PRICE}`)
  }
  const { open, high, low, close } = candle
  const volume = candle.volume ?? 0
  if (!Number.isSafeInteger(volume) || volume < 0) fail('volume', 'must be a whole number, 0 or more')
  if (candleFault(candle)) fail('', `is not a candle: ${candleFault(candle)}`)
  return { moment, open, high, low, close, volume }
}

function readQuote({ last, previousClose, change, session, extPrice = null, volume = null, time }, timeOf) {
  previousClose ??= change === undefined ? null : roundPrice(last - change)
  return { last, previousClose, extPrice, volume, ...(session && { session }), ...(time && timeOf(time)) }
}

export const push = {
  matches: ({ json }) =>
    json?.symbol && json.time && (json.changesOnly || json.contracts?.[0]?.openInterest !== undefined),

  read({ json }, { rate: defaultRate, now }) {
    const body = checkInput((bodySchema ??= buildBodySchema()), json)
    const {
      symbol,
      pricedAt,
      changesOnly,
      underlyingPrice,
      rate = defaultRate,
      contracts = [],
      candles = [],
    } = body
    checkList(contracts, 'contracts')
    checkList(candles, 'candles')
    if (contracts.length + candles.length === 0 && !body.quote && !underlyingPrice)
      refuse('"contracts" is empty, and there is no "underlyingPrice", "quote" or "candles" either')

    const timeOf = ({ date, time }) =>
      time === null ? timeOnDate(date, null, now) : { time, hasClockTime: true }
    const quote = body.quote && readQuote(body.quote, timeOf)
    const observation = {
      symbol,
      time: body.time.time,
      date: body.time.date,
      pricedAt,
      changesOnly,
      rate,
      contracts: readContracts(contracts, json.symbol.trim(), changesOnly),
      nameOf,
      // The sender knows when its options were quoted, so its price is taken as it is at any hour.
      underlying: { close: underlyingPrice ?? quote?.last, previousClose: quote?.previousClose },
      quote,
    }
    const bars = candles.map(readCandle)
    const knownAt = timeOf(body.time).time
    const { name = null, sector = null, marketValue = null } = body.quote ?? {}
    return {
      observations: [observation],
      candleSets: bars.length > 0 ? [{ ...buildCandleSet(symbol, bars, body.interval), knownAt }] : [],
      listings: [{ symbol, name, sector, marketValue }],
    }
  },
}
