import { valueAmerican } from './american.js'
import { valueEuropean } from './european.js'

export { optionPrice } from './european.js'

export const PRICING_MODELS = new Map([
  ['black-scholes', { name: 'Black-Scholes', value: valueEuropean }],
  ['black-76', { name: 'Black-76', value: valueEuropean, onForward: true }],
  ['american', { name: 'American', value: valueAmerican }],
])

/**
 * IV and Greeks from `{ model, type, price, spot, forward, strike, years, rate }`, or null when no volatility gives
 * that price. Theta is per calendar day; vega and rho are per point.
 */
export function valueOption(option) {
  const model = PRICING_MODELS.get(option.model)
  if (!model) {
    const names = [...PRICING_MODELS.keys()].join(', ')
    throw new RangeError(`"${option.model}" is not a pricing model. The models are ${names}.`)
  }
  return model.value(option, model.onForward)
}
