import {
  counted,
  isAdjustedRoot,
  pairByStrike,
  parityAt,
  priceBreakdown,
  pricingInputs,
  valueContract,
} from '@ovc/shared'

const MINUTES_A_DAY = 24 * 60

function whyUnvalued({ bid, ask }, { root }, { years, forward, spot, model }) {
  if (isAdjustedRoot(root)) return 'An adjusted contract does not deliver 100 plain shares.'
  if (years <= 0) return 'The contract has expired.'
  if (!(bid > 0)) return 'There is no bid, so there is no mid price.'
  if (!(ask > 0)) return 'There is no ask, so there is no mid price.'
  if (bid > ask) return 'The quote is crossed: the bid is above the ask.'
  if (forward === null || (model === 'black-scholes' && !(spot > 0))) return 'The underlying has no price.'
  return 'No volatility gives this mid price: it is outside the no-arbitrage bounds.'
}

/** Everything that Contract detail shows, or null when the chain has no such contract. */
export function contractFacts(chain, { strike, type }) {
  const rows = pairByStrike(chain.contracts)
  const row = rows.find((candidate) => candidate.strike === strike)
  const contract = row?.[type]
  if (!contract) return null
  const inputs = pricingInputs(chain, rows)
  const values = valueContract(contract, inputs)
  return {
    contract,
    inputs,
    values,
    unvalued: values ? null : whyUnvalued(contract, chain, inputs),
    parity: parityAt(row, inputs),
    ...priceBreakdown(contract, inputs),
  }
}

/** '9 days 5 h', or '1 h 59 min' on the last day. */
export function formatTimeLeft(years) {
  const total = Math.max(0, Math.round(years * 365 * MINUTES_A_DAY))
  const days = Math.floor(total / MINUTES_A_DAY)
  const hours = Math.floor((total % MINUTES_A_DAY) / 60)
  return days > 0 ? `${counted(days, 'day')} ${hours} h` : `${hours} h ${total % 60} min`
}
