import { analyzeChain } from './analyzeChain.js'
import { gammaFlip, movedProfile } from './gammaExposure.js'
import { addKnown, peaksOf, shareOfOpenInterest, sumKnown } from './totals.js'

const PARTS_NAMED = 3

const wholeDollars = (value) => value && Math.round(value)
const sizeOf = (call, put) => Math.abs(call) + Math.abs(put)
const emptyBar = () => ({ call: null, put: null, parts: [] })

function addToBar(bar, seriesIndex, call, put) {
  bar.call = addKnown(bar.call, call)
  bar.put = addKnown(bar.put, put)
  const { parts } = bar
  const size = sizeOf(call, put)
  let place = parts.length
  while (place > 0 && size > sizeOf(parts[place - 1][1], parts[place - 1][2])) place--
  if (size === 0 || place === PARTS_NAMED) return
  parts.splice(place, 0, [seriesIndex, call, put])
  if (parts.length > PARTS_NAMED) parts.pop()
}

function barsByStrike(chains, oiDate) {
  const byStrike = new Map()
  chains.forEach((chain, seriesIndex) => {
    const { strikes, gamma } = analyzeChain(chain)
    strikes.forEach((row, at) => {
      const { strike } = row
      let bars = byStrike.get(strike)
      if (!bars) {
        bars = {
          strike,
          seriesCount: 0,
          volume: emptyBar(),
          oi: emptyBar(),
          change: emptyBar(),
          gamma: emptyBar(),
        }
        byStrike.set(strike, bars)
      }
      bars.seriesCount++
      if (!chain.isOld) addToBar(bars.volume, seriesIndex, row.callVolume, row.putVolume)
      addToBar(bars.oi, seriesIndex, row.callOI, row.putOI)
      if (!(chain.oiDate < oiDate)) addToBar(bars.change, seriesIndex, row.callOIChange, row.putOIChange)
      addToBar(bars.gamma, seriesIndex, wholeDollars(gamma.calls[at]), wholeDollars(gamma.puts[at]))
    })
  })
  return [...byStrike.values()].sort((a, b) => a.strike - b.strike)
}

/**
 * Several series added by strike. An old series adds no volume, and one last listed before `oiDate` no OI change.
 * Each strike's `parts` name the three series that make most of each measure's bar, as `[index into series, call,
 * put]`. There is no max pain of a sum.
 */
export function sumByStrike(chains, spot, oiDate) {
  const strikes = barsByStrike(chains, oiDate).map(({ strike, seriesCount, volume, oi, change, gamma }) => ({
    strike,
    callVolume: volume.call,
    putVolume: volume.put,
    callOI: oi.call,
    putOI: oi.put,
    callOIChange: change.call,
    putOIChange: change.put,
    callGamma: gamma.call,
    putGamma: gamma.put,
    seriesCount,
    parts: { volume: volume.parts, oi: oi.parts, change: change.parts, gamma: gamma.parts },
  }))
  const total = (field) => sumKnown(strikes.map((row) => row[field]))
  const totals = {
    callVolume: total('callVolume'),
    putVolume: total('putVolume'),
    totalCallOI: total('callOI'),
    totalPutOI: total('putOI'),
    callOIChange: total('callOIChange'),
    putOIChange: total('putOIChange'),
  }
  const gammas = chains.map((chain) => analyzeChain(chain).gamma)
  return {
    series: chains.map(({ root, expiry, isOld = false }) => ({ root, expiry, isOld })),
    strikes,
    totals,
    walls: peaksOf(strikes, 'OI'),
    busiest: peaksOf(strikes, 'Volume'),
    gamma: {
      callTotal: total('callGamma'),
      putTotal: total('putGamma'),
      leftOutShare: shareOfOpenInterest(sumKnown(gammas.map(({ leftOut }) => leftOut)) ?? 0, totals),
    },
    gammaFlip: gammaFlip(
      chains.map((chain) => movedProfile(analyzeChain(chain), spot / chain.underlyingPrice)),
      spot,
    ),
  }
}
