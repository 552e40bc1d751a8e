import { memoizeByObject } from '../memoizeByObject.js'
import { atTheMoney } from './atTheMoney.js'
import { pricingInputs } from './chainValues.js'
import { gammaExposure, gammaFlip, gammaProfile } from './gammaExposure.js'
import { estimateNextMaxPain, maxPain, noMaxPainReason, painMoveCauses, painReference } from './maxPain.js'
import { pairByStrike } from './strikes.js'
import { peaksOf, seriesTotals, shareOfOpenInterest, sumKnown } from './totals.js'

const PARTS = {
  /** `[{ strike, call, put }]`, lowest first. */
  rows: (chain) => pairByStrike(chain.contracts),
  /** The same rows as figures, in the shape that `sumByStrike` gives for several series. */
  strikes: (_, { rows }) =>
    rows.map(({ strike, call, put }) => ({
      strike,
      callVolume: call?.volume ?? null,
      putVolume: put?.volume ?? null,
      callOI: call?.openInterest ?? null,
      putOI: put?.openInterest ?? null,
      callOIChange: call?.oiChange ?? null,
      putOIChange: put?.oiChange ?? null,
    })),
  totals: (chain) => seriesTotals(chain.contracts),
  walls: (_, { strikes }) => peaksOf(strikes, 'OI'),
  busiest: (_, { strikes }) => peaksOf(strikes, 'Volume'),

  maxPain: (chain) => maxPain(chain.contracts, painReference(chain)),
  noMaxPainReason: (chain) => noMaxPainReason(chain.contracts),
  nextMaxPain: estimateNextMaxPain,
  /** Since `previousOiDate`; null without a max pain on both days. One that stayed put has no causes. */
  painMove({ contracts, previousMaxPain: from }, analysis) {
    const to = analysis.maxPain?.strike
    return from && to ? { from, to, causes: from === to ? [] : painMoveCauses(contracts, from, to) } : null
  },

  inputs: (chain, { rows }) => pricingInputs(chain, rows),
  forward: (_, { inputs }) => inputs.forward,
  atTheMoney(chain, { rows, inputs }) {
    const figures = atTheMoney(rows, inputs)
    return figures && chain.isOld ? { ...figures, isOld: true } : figures
  },

  gamma(_, { rows, inputs, totals }) {
    const { bells, ...exposure } = gammaExposure(rows, inputs)
    return {
      ...exposure,
      callTotal: sumKnown(exposure.calls),
      putTotal: sumKnown(exposure.puts),
      leftOutShare: shareOfOpenInterest(exposure.leftOut, totals),
      profile: gammaProfile(bells),
    }
  },
  gammaFlip: (chain, { gamma }) => gammaFlip([gamma.profile], chain.underlyingPrice),
}

const lazyParts = {}
for (const [name, compute] of Object.entries(PARTS)) {
  Object.defineProperty(lazyParts, name, {
    get() {
      const value = compute(this.chain, this)
      Object.defineProperty(this, name, { value })
      return value
    },
  })
}

/** The one analysis of a chain, for server and app. Each of `PARTS` is worked out when first read, and only once. */
export const analyzeChain = memoizeByObject((chain) => Object.create(lazyParts, { chain: { value: chain } }))
