import { valueContract } from '@ovc/shared'

// Outside these deltas a quote is a few ticks of time value, and its IV says more about the spread than the market.
const LEAST_DELTA = 0.02
const MOST_DELTA = 0.75

function telling(contract, inputs) {
  const values = valueContract(contract, inputs)
  const delta = Math.abs(values?.delta)
  return delta >= LEAST_DELTA && delta <= MOST_DELTA ? values.iv : null
}

/** IV by strike as `{ strikes, calls, puts }`, from a `chainModel`. Strikes with neither are left out. */
export function smileOf({ rows, inputs }) {
  const points = rows
    .map(({ strike, call, put }) => ({ strike, call: telling(call, inputs), put: telling(put, inputs) }))
    .filter(({ call, put }) => call !== null || put !== null)
  return {
    strikes: points.map(({ strike }) => strike),
    calls: points.map(({ call }) => call),
    puts: points.map(({ put }) => put),
  }
}
