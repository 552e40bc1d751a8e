import {
  americanInputs,
  analyzeChain,
  followsForward,
  isAdjustedRoot,
  memoizeByObject,
  moneyPrice,
  nearestIndex,
  valueContract,
} from '@ovc/shared'

function largest(contracts, count) {
  let most = 0
  for (const contract of contracts) if (contract[count] > most) most = contract[count]
  return most
}

/** What the chain's underlying price is called. */
export const spotName = (chain) => (chain.priceIsImplied ? 'Implied spot' : 'Spot')

/** What the table needs of a whole chain, once a reply. IV and Greeks wait until a row is about to be seen. */
export const chainModel = memoizeByObject((chain) => {
  const { rows, inputs, maxPain } = analyzeChain(chain)
  const strikes = rows.map(({ strike }) => strike)
  // An adjusted contract does not deliver 100 shares, so the spot has no place among its strikes.
  const divider =
    followsForward(inputs) && inputs.forward !== null
      ? { name: 'Forward', price: inputs.forward }
      : { name: spotName(chain), price: isAdjustedRoot(chain.root) ? null : chain.underlyingPrice }
  return {
    rows,
    strikes,
    inputs,
    divider,
    shadedAgainst: moneyPrice(inputs),
    // Where the table opens, even in a file without a price.
    money: divider.price ?? inputs.forward ?? strikes[strikes.length >> 1],
    maxPain: maxPain?.strike ?? null,
    peaks: {
      volume: largest(chain.contracts, 'volume'),
      openInterest: largest(chain.contracts, 'openInterest'),
    },
  }
})

const withEarlyExercise = memoizeByObject(americanInputs)

/** What a chain's contracts are valued with. An index has no early exercise, whatever is asked. */
export const modelInputs = (chain, earlyExercise) =>
  earlyExercise ? withEarlyExercise(analyzeChain(chain)) : analyzeChain(chain).inputs

// Delta falls away as a contract goes out of the money, but wide quotes make it wander back and forth. So a walk
// ends only when this many in a row are past the delta wanted. In Cboe's files none came back after more than 13.
const PAST_IN_A_ROW = 16

// Such a mid says little, and far from the money it can give any delta.
const isStray = ({ bid, ask }) => ask > 3 * bid

function walkToDelta(rows, { type, delta }, inputs, start) {
  let best = null
  for (const step of [1, -1]) {
    const isFalling = step > 0 === (type === 'call')
    let past = 0
    for (let index = start; rows[index] && past < PAST_IN_A_ROW; index += step) {
      const contract = rows[index][type]
      const values = valueContract(contract, inputs)
      if (!values || (past > 0 && isStray(contract))) continue
      const miss = Math.abs(values.delta) - delta
      if (!best || Math.abs(miss) < Math.abs(best.miss)) best = { index, miss, values }
      past = (isFalling ? miss <= 0 : miss >= 0) ? past + 1 : 0
    }
  }
  return best
}

/** The `{ contract, values }` of a `type` whose delta is nearest `delta` in size; null when none has a delta. */
export function contractAtDelta(chain, wanted, earlyExercise) {
  const { rows, strikes, inputs, money } = chainModel(chain)
  const european = walkToDelta(rows, wanted, inputs, nearestIndex(strikes, inputs.forward ?? money))
  // The slower model starts from the quicker one's answer.
  const found = european && walkToDelta(rows, wanted, modelInputs(chain, earlyExercise), european.index)
  return found && { contract: rows[found.index][wanted.type], values: found.values }
}
