// Contracts of one series held together. A leg is `{ contract, sign }`: 1 bought, −1 sold.
import { valueContract } from './chainValues.js'
import { intrinsicValue } from './priceBreakdown.js'
import { midPrice, TICKS_PER_DOLLAR, toTicks } from './strikes.js'

const SHARES = 100
const GREEKS = ['delta', 'gamma', 'theta', 'vega', 'rho']

const exact = (price) => toTicks(price) / TICKS_PER_DOLLAR

/** Null unless every leg has the figure: half a position's is not the position's. */
function netOf(legs, figureOf) {
  const figures = legs.map(figureOf)
  if (!figures.every(Number.isFinite)) return null
  return figures.reduce((sum, figure, index) => sum + legs[index].sign * figure, 0)
}

/** What a leg trades at without waiting: the ask to buy, the bid to sell. */
function quotedPrice({ contract: { bid, ask, oldQuoteTime }, sign }) {
  const price = sign > 0 ? ask : bid
  const isCrossed = ask > 0 && bid > ask
  return price > 0 && !isCrossed && !oldQuoteTime ? price : null
}

// The profit at expiry is a straight line between strikes, so its extremes and zeros follow from those corners.
function outcomeAtExpiry(legs, cost) {
  const prices = [...new Set([0, ...legs.map(({ contract }) => contract.strike)])].sort((a, b) => a - b)
  const profits = prices.map((price) =>
    exact(netOf(legs, (leg) => intrinsicValue(leg.contract, price)) - cost),
  )
  const lastSlope = netOf(legs, ({ contract }) => Number(contract.type === 'call'))

  const breakEvens = prices.flatMap((price, index) => {
    const profit = profits[index]
    if (profit === 0) return price > 0 ? [price] : []
    if (index === prices.length - 1) return profit * lastSlope < 0 ? [exact(price - profit / lastSlope)] : []
    const next = profits[index + 1]
    return profit * next < 0 ? [exact(price + ((prices[index + 1] - price) * profit) / (profit - next))] : []
  })
  return {
    mostMade: lastSlope > 0 ? Infinity : exact(SHARES * Math.max(0, ...profits)),
    mostLost: lastSlope < 0 ? Infinity : exact(SHARES * Math.abs(Math.min(0, ...profits))),
    breakEvens,
  }
}

/**
 * A position of one contract a leg, opened `atMid` and `atQuote`. Each gives its `cost` a share, negative for a
 * credit; the dollars `mostMade` and `mostLost` at expiry, Infinity without a limit; and its `breakEvens`.
 */
export function valueSpread(legs, inputs) {
  function openedAt(priceOf) {
    const cost = netOf(legs, priceOf)
    const unknown = { mostMade: null, mostLost: null, breakEvens: null }
    if (cost === null) return { cost, ...unknown }
    return { cost: exact(cost), ...(inputs.forward === null ? unknown : outcomeAtExpiry(legs, cost)) }
  }
  const values = legs.map(({ contract }) => valueContract(contract, inputs))
  return {
    atMid: openedAt(({ contract }) => midPrice(contract)),
    atQuote: openedAt(quotedPrice),
    greeks: Object.fromEntries(
      GREEKS.map((name) => [name, netOf(legs, (_, index) => values[index]?.[name])]),
    ),
  }
}
