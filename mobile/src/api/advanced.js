import { createStore } from '@/src/utils/createStore'
import { client } from './client'
import { marketQuery } from './market'

/** Gets each 403 from a subscribers' route: a sign that the plan has ended, or that its token has. */
export const planRefusal = createStore(null)

function noteRefusal(error) {
  if (error.status === 403) planRefusal.set(error)
  throw error
}

function subscriberQuery(path, params) {
  const query = marketQuery(path, params)
  return { ...query, queryFn: (context) => query.queryFn(context).catch(noteRefusal) }
}

export const scanQuery = (filters) => subscriberQuery('/scans', filters)
export const priceHistoryQuery = (contract, range) => subscriberQuery('/options/history', { contract, range })
export const intradayIvQuery = (symbol) => subscriberQuery('/iv/intraday', { symbol })

/** `[{ id, status, crossing, checkedTo, backfillMark }]`, each from its alert's own feed, whichever is on show. */
export const findCrossings = (alerts) =>
  client.http.post('/options/crossings', { alerts }).then(({ data }) => data.results, noteRefusal)
