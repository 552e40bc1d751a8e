// Small made-up series with the shapes that real ones had.
import { ladder } from './snapshots.js'

const BEFORE = { 'call 195': 100, 'call 220': 100, 'put 210': 400, 'put 240': 950 }
const AFTER = { 'call 195': 1115, 'call 220': 1592, 'put 210': 400, 'put 240': 900 }

const openOn = (day, { strike, type }) => day[`${type} ${strike}`] ?? 0
const dayOf = (day) => ({
  strikes: [180, 195, 210, 220, 240, 260],
  figures: (contract) => ({
    openInterest: openOn(day, contract),
    volume: contract.type === 'put' && contract.strike === 240 ? 1200 : 0,
  }),
})

/** Overnight, 1,015 new calls at 195 and 1,492 at 220 take max pain from 240 to 210. */
export const movingPain = { before: dayOf(BEFORE), after: dayOf(AFTER) }

/** The later day of `movingPain` as the server would give it, from a reply that knows of no earlier day. */
export const withMove = (chain) => ({
  ...chain,
  previousOiDate: '2026-03-09',
  previousMaxPain: 240,
  contracts: chain.contracts.map((one) => ({ ...one, oiChange: one.openInterest - openOn(BEFORE, one) })),
})

const HEAPS = {
  'put 4000': 159_894,
  'put 4010': 898,
  'call 5000': 105_300,
  'put 4400': 62_000,
  'call 4405': 58_000,
}

/** An index at 4370 with 400 strikes, whose walls at 4000 and 5000 stand far from the spot among small bars. */
export const farWalls = {
  strikes: ladder(3400, 5, 400),
  figures: ({ strike, type }) => ({
    openInterest: HEAPS[`${type} ${strike}`] ?? 200 + ((strike * (type === 'call' ? 7 : 13)) % 1900),
    volume: strike % 50 === (type === 'call' ? 5 : 45) ? 2000 + (strike % 700) : 20,
  }),
}
