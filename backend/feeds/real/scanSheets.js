// What the scans need of a symbol's series, which costs far less than their chains.
import { previousTradingDay, seriesKey } from '../../../shared/index.js'
import { createCache } from '../../cache.js'
import { orNull, strikeOf, typeOf } from '../../snapshots/columns.js'
import { toIso } from '../../times.js'
import { mapInSlices } from '../../timeSlices.js'
import { findChain } from './chains.js'
import { standing } from './givenFigures.js'
import { keyOf, lastAdjustment } from './layout.js'
import { volumeBaselines } from './recentVolumes.js'

const ROWS_IN_MEMORY = 200_000
// A trip to the store costs as much as a small series does, and this many keep no request waiting.
const CONTRACTS_PER_READ = 1500
// Of the `oi` and `given` records.
const SCANNED_FIELDS = ['ids', 'values', 'changes', 'dates', 'previousOiDate', 'priced', 'last', 'volume']

function inBatches(chains) {
  const batches = []
  let contracts = Infinity
  for (const chain of chains) {
    if (contracts + chain.entry.contracts > CONTRACTS_PER_READ) {
      batches.push([])
      contracts = 0
    }
    batches.at(-1).push(chain)
    contracts += chain.entry.contracts
  }
  return batches
}

function toSheet(symbol, { entry, given, interest, moment, oiDate, volumeDate }, { counts, totals }) {
  const { ids, values, changes, previousOiDate } = interest
  const [last, volume] = [standing(given, 'last', ids), standing(given, 'volume', ids)]
  const hasDayBefore = previousOiDate === previousTradingDay(oiDate)
  const contracts = []
  for (let row = 0; row < ids.length; row++) {
    contracts.push({
      strike: strikeOf(ids[row]),
      type: typeOf(ids[row]),
      last: orNull(last[row]),
      volume: orNull(volume[row]),
      openInterest: orNull(values[row]),
      previousOpenInterest: hasDayBefore ? orNull(values[row] - changes[row]) : null,
      days: counts[row] || 0,
    })
  }
  const { root, expiry } = entry
  const totalVolumeOf = (row) => totals[row] || 0
  return { symbol, root, expiry, time: toIso(moment.time), volumeDate, oiDate, contracts, totalVolumeOf }
}

/** Gives the feed's `scanSheets`. */
export function createSheetReader(openSymbol) {
  const recall = createCache(ROWS_IN_MEMORY, (all) => all.reduce((sum, { counts }) => sum + counts.length, 0))

  function baselinesOf({ symbol, head, records }, parts) {
    const revisions = parts.map(({ entry, volumeDate, interest }) => [
      seriesKey(entry),
      volumeDate,
      entry.oiRevision,
      interest.ids.length,
    ])
    return recall(`${symbol} ${revisions[0][0]}`, `${revisions} ${head.pastRevision}`, async () => {
      const stored = await records.get(parts.map(({ entry }) => keyOf.volumes(entry)))
      return parts.map(({ entry, interest, oiDate, volumeDate }, index) => {
        const from = lastAdjustment(head, entry.adjustedOn, oiDate)
        return volumeBaselines(stored[index], interest.ids, { from, before: volumeDate })
      })
    })
  }

  return async function scanSheets(symbol, seriesList, scan) {
    const opened = await openSymbol(symbol)
    const { head, records } = opened
    const day = await opened.day(null)
    if (!day) return []
    const found = await Promise.all(seriesList.map((series) => findChain(records, head, symbol, day, series)))
    const scans = await mapInSlices(
      inBatches(found.filter((chain) => chain && !chain.isOld)),
      async (batch) => {
        const stored = await records.get(
          batch.flatMap(({ keys }) => keys),
          SCANNED_FIELDS,
        )
        const parts = batch.map(({ keys, partsOf }) => partsOf(stored.splice(0, keys.length)))
        const baselines = await baselinesOf(opened, parts)
        return parts.map((part, index) => scan(toSheet(symbol, part, baselines[index])))
      },
    )
    return scans.flat()
  }
}
