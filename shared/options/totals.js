/** Adds what is known. A total is null only while nothing in it is. */
export const addKnown = (total, value) => (value === null || value === undefined ? total : total + value)

export const sumKnown = (values) => values.reduce(addKnown, null)

export function seriesTotals(contracts) {
  const call = { volume: null, openInterest: null, oiChange: null }
  const put = { ...call }
  for (const { type, volume, openInterest, oiChange } of contracts) {
    const side = type === 'call' ? call : put
    side.volume = addKnown(side.volume, volume)
    side.openInterest = addKnown(side.openInterest, openInterest)
    side.oiChange = addKnown(side.oiChange, oiChange)
  }
  return {
    callVolume: call.volume,
    putVolume: put.volume,
    totalCallOI: call.openInterest,
    totalPutOI: put.openInterest,
    callOIChange: call.oiChange,
    putOIChange: put.oiChange,
  }
}

export const putCallRatio = (puts, calls) => (calls > 0 && Number.isFinite(puts) ? puts / calls : null)

function peakOf(strikes, field) {
  let peak = null
  for (const row of strikes) if (row[field] > (peak?.[field] ?? 0)) peak = row
  return peak && { strike: peak.strike, count: peak[field] }
}

/** Each side's strike with the most 'OI' or 'Volume', as `{ strike, count }` or null. A tie goes to the lower. */
export const peaksOf = (strikes, figure) => ({
  call: peakOf(strikes, `call${figure}`),
  put: peakOf(strikes, `put${figure}`),
})

/** The part of the totals' OI that `count` contracts are. */
export const shareOfOpenInterest = (count, { totalCallOI, totalPutOI }) =>
  count === 0 ? 0 : count / (totalCallOI + totalPutOI)
