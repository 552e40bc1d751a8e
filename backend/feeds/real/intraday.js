// The minutes of the last few trading days: each contract's prices, and the symbol's current IV.
import { alertPrice, atTheMoney, currentIv, pairByStrike, pricingInputs } from '../../../shared/index.js'
import { startOfTradingDays } from '../../times.js'
import { withClose } from './mergeQuote.js'
import {
  entryName,
  fromEntry,
  liveSeries,
  minuteOf,
  prefixes,
  pricedDateOf,
  timeOf,
  toEntry,
  under,
} from './records.js'

const INTRADAY_DAYS = 5

/** The first instant whose minutes are still kept. */
export const intradayStart = ({ oiDate }) => startOfTradingDays(oiDate, INTRADAY_DAYS)

export function moneyPoint(chain) {
  const rows = pairByStrike(chain.contracts)
  return atTheMoney(rows, pricingInputs(chain, rows))
}

// A minute keeps its highest and lowest price beside its last, so that an alert sees a spike between two polls.
function withObservation(entries, entry) {
  if (!entries) return [entry]
  const all = entries.filter((other) => timeOf(other) !== timeOf(entry))
  all.splice(all.findLastIndex((other) => timeOf(other) < timeOf(entry)) + 1, 0, entry)
  const prices = all.map((item) => alertPrice(fromEntry(item)))
  const known = prices.filter((price) => price !== null)
  const lowest = prices.lastIndexOf(Math.min(...known))
  const highest = prices.lastIndexOf(Math.max(...known))
  return all.filter((_, index) => index === lowest || index === highest || index === all.length - 1)
}

async function recordMinute(draft, { time, chains }) {
  const ms = Date.parse(time)
  const keys = chains.map((chain) => prefixes.minute(chain) + minuteOf(ms))
  const stored = await draft.get(keys)
  for (const [index, { contracts }] of chains.entries()) {
    const minute = { ...stored[index] }
    for (const contract of contracts) {
      const name = entryName(contract.contractSymbol)
      minute[name] = withObservation(minute[name], toEntry(contract, ms))
    }
    draft.set(keys[index], minute)
  }
}

// `moment` has a time and a pricedAt. A point of that very time is replaced only when `isRevised`.
async function recordIv(draft, head, moment, termStructure, isRevised) {
  const [call, put, both] = ['call', 'put', 'both'].map((type) => currentIv(termStructure, type))
  if (both === null) return head
  const { time } = moment
  const replaces = (stored) => isRevised || !stored || stored.time < time
  const key = prefixes.iv + minuteOf(Date.parse(time))
  if (Date.parse(time) >= intradayStart(head.newest) && replaces((await draft.get([key]))[0])) {
    draft.set(key, { time, call, put, both })
  }
  const date = pricedDateOf(moment)
  if (!replaces(head.ivCloses[date])) return head
  return { ...head, ivCloses: withClose(head.ivCloses, date, time, { call, put, both }) }
}

function dropOldMinutes(draft, head) {
  const old = { to: minuteOf(intradayStart(head.newest)) }
  draft.remove(under(prefixes.iv, old))
  for (const series of Object.values(head.series)) draft.remove(under(prefixes.minute(series), old))
}

/** Writes a snapshot's minute into the draft, once its chains have made `previous` into `merged`. Gives the head. */
export async function recordIntraday(draft, previous, merged, snapshot) {
  const { newest } = merged
  if (Date.parse(snapshot.time) >= intradayStart(newest)) await recordMinute(draft, snapshot)
  if (previous.newest?.oiDate < newest.oiDate) dropOldMinutes(draft, merged)

  const head = await recordIv(
    draft,
    merged,
    newest,
    liveSeries(merged).map((item) => item.atTheMoney),
    true,
  )
  // The other series have moved on since an older snapshot, so it speaks only for its own.
  return snapshot.time < newest.time
    ? recordIv(draft, head, snapshot, snapshot.chains.map(moneyPoint), false)
    : head
}
