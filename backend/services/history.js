import {
  alertPrice,
  newYorkDate,
  parseContractSymbol,
  pricedAtOf,
  tradingDayOnOrBefore,
} from '../../shared/index.js'
import { startOfTradingDays } from '../times.js'

// Counted back from the newest point, so that an old file or an expired contract still has a last day.
function lastSessions(points, count) {
  if (points.length === 0) return points
  const start = startOfTradingDays(newYorkDate(pricedAtOf(Date.parse(points.at(-1).time))), count)
  return points.filter(({ time }) => Date.parse(time) >= start)
}

function lastOfEachDay(points) {
  const byDay = new Map(
    points.map((point) => [tradingDayOnOrBefore(newYorkDate(Date.parse(point.time))), point]),
  )
  return [...byDay.values()]
}

export const HISTORY_RANGES = {
  '1D': { days: 1 },
  '5D': { days: 5 },
  daily: { thin: lastOfEachDay },
  all: {},
}

export const contractVersionOn =
  (feed) =>
  async ({ contract }) =>
    feed.version(await feed.ownerOf(parseContractSymbol(contract)))

export function createHistoryService({ feed }) {
  async function contract({ contract: contractSymbol, range }) {
    const { days, thin } = HISTORY_RANGES[range]
    const read = await feed.contractHistory(contractSymbol, 0, { days })
    const points = days ? lastSessions(read, days) : (thin?.(read) ?? read)
    return { contractSymbol, points: points.map((point) => ({ ...point, price: alertPrice(point) })) }
  }

  async function intradayIv({ symbol }) {
    const { points, previousClose } = await feed.ivHistory(symbol)
    return { symbol, previousClose, points: lastSessions(points, 1) }
  }

  return { contract, contractVersion: contractVersionOn(feed), intradayIv }
}
