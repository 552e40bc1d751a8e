// Listings and Chains, from a symbol's records. `records` is its draft or a reader's view: anything with `get(keys)`.
import {
  compareSeries,
  contractStem,
  contractSuffix,
  isAdjustedRoot,
  isExpired,
  lowerBound,
  MINUTE,
  seriesKey,
  settlementOf,
} from '../../../shared/index.js'
import { impliedPrice } from '../../snapshots/snapshot.js'
import { toIso } from '../../times.js'
import { aligned, orNull, strikeOf, typeOf, unknowns } from '../../snapshots/columns.js'
import { settle, timeAt } from './figures.js'
import { NOTHING_GIVEN, standing } from './givenFigures.js'
import { keyOf, later } from './layout.js'
import { carriedPart, unknownInterest } from './openInterest.js'
import { previousCloseOf } from './prices.js'

const QUOTE_LIFE = 5 * MINUTE

const dayOf = async (records, date) => (date ? (await records.get([keyOf.day(date)]))[0] : null)
const newestOf = (entries, field) =>
  entries.reduce((newest, entry) => (!newest || entry[field] > newest ? entry[field] : newest), null)

const describeMoment = ({ time, pricedAt, hasClockTime }, price) => ({
  time: toIso(time),
  pricedAt: toIso(pricedAt),
  hasClockTime,
  underlyingPrice: price?.value ?? null,
  priceIsImplied: price?.isImplied ?? false,
})

const isFresh = (pricedAt, listing) => Date.parse(listing.pricedAt) - pricedAt <= QUOTE_LIFE

// A file of one side implies no price, and one of a far expiry implies it less the dividends until then.
async function priceOfNearestSeries(records, head, opened) {
  const { day, listing } = opened
  for (const series of listing.series) {
    if (isAdjustedRoot(series.root) || day.series[seriesKey(series)].volumeDate !== listing.volumeDate)
      continue
    const chain = await (await findChain(records, head, null, opened, series)).load()
    const pricedAt = Date.parse(chain.pricedAt)
    if (chain.underlyingPrice && isFresh(pricedAt, listing) && !isExpired(series, pricedAt))
      return { value: chain.underlyingPrice, isImplied: chain.priceIsImplied }
  }
  return null
}

/**
 * The day record of `date`, or the newest, with its listing. Null for a date that is not on record.
 * Where the newest price is not a stated one, `nearestPrice` takes its place.
 */
export async function openDay(records, head, date) {
  const day = await dayOf(records, date ?? head.dates.at(-1))
  if (!day) return null
  const entries = Object.values(day.series).filter(({ oiDate }) => oiDate)
  const volumeDate = date ?? newestOf(entries, 'volumeDate') ?? day.date
  const { priced, price } = (volumeDate === day.date ? day : await dayOf(records, volumeDate)) ?? day
  const moment = priced ?? day.listed
  const seriesWhere = (test) =>
    entries
      .filter(test)
      .map(({ root, expiry }) => ({ root, expiry }))
      .sort(compareSeries)
  const isListed = (series) => (date ? series.expiry >= date : !isExpired(series, moment.pricedAt))

  const listing = {
    ...describeMoment(moment, price),
    oiDate: date ?? newestOf(entries, 'oiDate'),
    volumeDate,
    previousClose: await previousCloseOf(records, head, volumeDate, price?.value),
    series: seriesWhere(isListed),
    expiredToday: seriesWhere((series) => series.expiry === volumeDate && !isListed(series)),
  }
  const opened = { day, listing, isDated: Boolean(date) }
  const nearestPrice = price && !price.isImplied ? null : await priceOfNearestSeries(records, head, opened)
  return nearestPrice
    ? { ...opened, nearestPrice, listing: { ...listing, ...describeMoment(moment, nearestPrice) } }
    : opened
}

/** When each quote in the rows of `ids` was priced. A `changesOnly` push vouches for those before it. */
function quotesPricedAt(given, ids, { delays, confirmed }) {
  const sides = [settle(given.bid), settle(given.ask)].filter(({ values }) => values)
  const pricedAts = given.ids.map((_, row) => {
    let time = -Infinity
    for (const side of sides) if (side.values[row] >= 0) time = Math.max(time, timeAt(side, row))
    if (time === -Infinity) return NaN
    if (confirmed?.time >= time) return confirmed.pricedAt
    const index = lowerBound(delays.times, time)
    return delays.times[index] === time ? delays.pricedAts[index] : time
  })
  return aligned(pricedAts, given.ids, ids)
}

function contractsOf(symbol, { root, expiry }, interest, given, oldQuoteTimeAt) {
  const { ids } = interest
  const [bid, ask, last, volume, iv] = ['bid', 'ask', 'last', 'volume', 'iv'].map((name) =>
    standing(given, name, ids),
  )
  const stem = contractStem({ root, expiry })
  return [...ids].map((id, row) => {
    const strike = strikeOf(id)
    const type = typeOf(id)
    const contract = {
      contractSymbol: stem + contractSuffix({ type, strike }),
      underlying: symbol,
      expiry,
      strike,
      type,
      bid: bid[row] >= 0 ? bid[row] : null,
      ask: ask[row] >= 0 ? ask[row] : null,
      last: orNull(last[row]),
      volume: orNull(volume[row]),
      openInterest: orNull(interest.values[row]),
      oiChange: orNull(interest.changes[row]),
      iv: orNull(iv[row]),
    }
    const oldQuoteTime = oldQuoteTimeAt(row)
    if (oldQuoteTime) contract.oldQuoteTime = oldQuoteTime
    return contract
  })
}

/**
 * One series of an opened day as `{ entry, isOld, keys, partsOf, revision, load }`, or null. It stands on the records
 * under `keys`, which `partsOf` takes. `load()` gives its Chain, which is the same for as long as `revision()` is.
 * A dated chain has only that date's volume and prices; a live one has the last on record.
 */
export async function findChain(records, head, symbol, opened, series) {
  const { day, listing, isDated, nearestPrice } = opened
  const entry = day.series[seriesKey(series)]
  if (!entry) return null
  const { root, expiry } = entry
  const oiDate = (!isDated && entry.oiDate) || day.date
  const volumeDate = (!isDated && entry.volumeDate) || listing.volumeDate
  const isPriced = entry.volumeDate === volumeDate
  const isListed = entry.oiDate === oiDate
  const isOld = volumeDate < listing.volumeDate
  const pricedDay = (volumeDate === day.date ? day : await dayOf(records, volumeDate)) ?? day
  const previousClose = isOld
    ? await previousCloseOf(records, head, volumeDate, pricedDay.price?.value)
    : listing.previousClose

  const keys = [keyOf.oi(entry, entry.oiDate), ...(isPriced ? [keyOf.given(entry, volumeDate)] : [])]

  function partsOf([storedInterest, storedGiven]) {
    const given = storedGiven ?? NOTHING_GIVEN
    const known = storedInterest ?? unknownInterest(given.ids)
    const interest = isListed
      ? known
      : { ...known, changes: unknowns(known.ids.length), previousOiDate: known.dates[0] ?? null }
    const moment = later(given.priced, isPriced && pricedDay.confirmed) ?? day.priced ?? day.listed
    return { entry, given, interest, moment, oiDate, volumeDate }
  }

  async function load() {
    const { given, interest, moment } = partsOf(await records.get(keys))
    // Where the newest snapshot has no quotes, the series is still priced at the last one that had.
    const quotedAt = quotesPricedAt(given, interest.ids, pricedDay)
    const pricedAt = quotedAt.reduce((newest, time) => (time > newest ? time : newest), 0) || moment.pricedAt
    const oldQuoteTimeAt = (row) => pricedAt - quotedAt[row] > QUOTE_LIFE && toIso(quotedAt[row])
    const contracts = contractsOf(symbol, entry, interest, given, oldQuoteTimeAt)

    function priceWhenQuoted() {
      if (!isPriced) return pricedDay.price
      const isBehind = moment.pricedAt - pricedAt > QUOTE_LIFE
      const price = later(isBehind ? given.quotedPrice : given.price, pricedDay.confirmedPrice)
      if (price && !price.isImplied) return price
      if (nearestPrice && isFresh(pricedAt, listing)) return nearestPrice
      const value = price?.value ?? impliedPrice({ root, expiry, contracts }, pricedAt, moment.rate)
      return value ? { value, isImplied: true } : null
    }

    return {
      symbol,
      root,
      expiry,
      settlement: settlementOf(root),
      ...describeMoment({ ...moment, pricedAt }, priceWhenQuoted()),
      previousClose,
      rate: moment.rate,
      oiDate,
      volumeDate,
      isOld,
      ...carriedPart(interest, oiDate),
      previousOiDate: interest.previousOiDate,
      // Without OI of its own day, whether max pain moved is unknown.
      previousMaxPain: interest.dates[0] === oiDate ? entry.previousMaxPain : null,
      contracts,
    }
  }

  const { oiRevision, priceRevision, maxPain, previousMaxPain } = entry
  const pricing = isPriced
    ? [
        priceRevision,
        pricedDay.confirmed,
        pricedDay.confirmedPrice,
        nearestPrice && [nearestPrice, listing.pricedAt],
      ]
    : [day.priced, day.listed, pricedDay.price]
  const revision = () =>
    JSON.stringify([oiRevision, pricing, maxPain, previousMaxPain, previousClose, volumeDate, isOld])
  return { entry, isOld, keys, partsOf, revision, load }
}
