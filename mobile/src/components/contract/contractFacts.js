import {
  analyzeChain,
  counted,
  intrinsicValue,
  isAdjustedRoot,
  moneyPrice,
  parityAt,
  priceBreakdown,
  valueContract,
} from '@ovc/shared'
import { modelInputs } from '@/src/components/chain/chainModel'

const MINUTES_A_DAY = 24 * 60

function whyUnvalued({ bid, ask, oldQuoteTime }, { root }, { years, forward, spot, model }) {
  if (isAdjustedRoot(root)) return 'An adjusted contract does not deliver 100 plain shares.'
  if (years <= 0) return 'The contract has expired.'
  if (oldQuoteTime) return 'The quote is older than the rest of its expiry.'
  if (!(bid > 0)) return 'There is no bid, so there is no mid price.'
  if (!(ask > 0)) return 'There is no ask, so there is no mid price.'
  if (bid > ask) return 'The quote is crossed: the bid is above the ask.'
  if (forward === null || (model === 'black-scholes' && !(spot > 0))) return 'The underlying has no price.'
  return 'No volatility gives this mid price: it is outside the no-arbitrage bounds.'
}

/**
 * Everything that Contract detail shows, or null when the chain has no such contract. `valuations` has the default
 * model's, then a stock's American one; `unvalued` says why either has no `values`.
 */
export function contractFacts(chain, { strike, type }) {
  const { rows, inputs } = analyzeChain(chain)
  const row = rows.find((candidate) => candidate.strike === strike)
  const contract = row?.[type]
  if (!contract) return null
  const models = [...new Set([inputs, modelInputs(chain, true)])]
  const valuations = models.map((model) => ({ inputs: model, values: valueContract(contract, model) }))
  const money = moneyPrice(inputs)
  return {
    contract,
    inputs,
    valuations,
    unvalued: valuations.every(({ values }) => values) ? null : whyUnvalued(contract, chain, inputs),
    inTheMoney: money === null ? null : intrinsicValue(contract, money) > 0,
    parity: parityAt(row, inputs),
    ...priceBreakdown(contract, inputs),
  }
}

/** The contracts of a `type` that could be `contract`'s second leg, lowest strike first. */
export const otherContracts = (chain, contract, type) =>
  analyzeChain(chain)
    .rows.map((row) => row[type])
    .filter((other) => other && other !== contract)

/** '9 days 5 h', or '1 h 59 min' on the last day. */
export function formatTimeLeft(years) {
  const total = Math.max(0, Math.round(years * 365 * MINUTES_A_DAY))
  const days = Math.floor(total / MINUTES_A_DAY)
  const hours = Math.floor((total % MINUTES_A_DAY) / 60)
  return days > 0 ? `${counted(days, 'day')} ${hours} h` : `${hours} h ${total % 60} min`
}
