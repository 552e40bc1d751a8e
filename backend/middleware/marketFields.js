import Joi from 'joi'
import {
  formatContractSymbol,
  isDate,
  isSymbol,
  normalizeSymbol,
  parseContractSymbol,
} from '../../shared/index.js'
import { ROOT } from '../config/market.js'

const MAX_QUOTE_SYMBOLS = 200

export const symbolField = Joi.string().custom((text, helpers) => {
  const symbol = normalizeSymbol(text)
  return isSymbol(symbol) ? symbol : helpers.message('{{#label}} must be a symbol such as AAPL or BRK.B')
})

// A malformed entry is dropped like an unknown one, so that it costs the rest of a watchlist nothing.
export const symbolListField = Joi.string().custom((text, helpers) => {
  const entries = text.split(',')
  if (entries.length > MAX_QUOTE_SYMBOLS) {
    return helpers.message(`{{#label}} may hold at most ${MAX_QUOTE_SYMBOLS} symbols`)
  }
  const symbols = [...new Set(entries.map(normalizeSymbol).filter(isSymbol))]
  return symbols.length > 0 ? symbols : helpers.message('{{#label}} must list symbols, such as AAPL,SPX')
})

export const dateField = Joi.string().custom((text, helpers) =>
  isDate(text) ? text : helpers.message('{{#label}} must be a date such as 2026-12-18'),
)

export const contractField = Joi.string().custom((text, helpers) => {
  const contract = parseContractSymbol(text)
  return contract
    ? formatContractSymbol(contract)
    : helpers.message('{{#label}} must be a contract such as AAPL260717C00200000')
})

export const rootField = Joi.string()
  .trim()
  .uppercase()
  .empty('')
  .pattern(ROOT)
  .message('{{#label}} must be an option root such as SPXW')
