// A stand-in for the routes of the Advanced plan.
import { scanSeries, selectHits } from '@ovc/shared'
import { NOW, testChain } from './market'
import { closeApp, refusal, renderApp } from './renderApp'
import { press } from './steps'

export const CALL = 'ACME260320C00100000'
export const CONTRACT_SCREEN = `/contract/${CALL}`
export const CROSSING = { time: '2026-03-10T15:04:00.000Z', price: 2.05 }

// Against an average of 200: the 100 put trades 6×, the 95 put 3× and the 100 call 15×.
const VOLUMES = { '100 put': 1200, '95 put': 600, '100 call': 3000 }
const chain = testChain({
  expiry: '2026-03-20',
  figures: ({ strike, type }) => ({ volume: VOLUMES[`${strike} ${type}`] ?? 0 }),
})
const sheetOf = (days) => ({
  ...chain,
  contracts: chain.contracts.map((contract) => ({ ...contract, days, previousOpenInterest: 9000 })),
  totalVolumeOf: () => 200 * days,
})

/** A server whose `plan`, `crossing`, alerts' `status` and `days` on record a test can change. */
export function createBackend() {
  const backend = { plan: 'free', crossing: null, status: 'watching', days: 20 }
  const verdict = () => ({ plan: backend.plan, planExpiresAt: '2026-04-10T15:00:00.000Z' })
  const paid = (route) => (input) => {
    if (backend.plan === 'free') throw refusal(403, 'This needs the Advanced plan.')
    return route(input)
  }
  backend.routes = {
    'POST /auth/guest': () => ({ token: 'token', user: { id: 'guest', email: null } }),
    'GET /billing/stores': () => ({ stores: ['sandbox'] }),
    'GET /billing/plan': verdict,
    'POST /billing/verify': ({ transactionId }) =>
      Object.assign(backend, { plan: 'advanced', transactionId }) && verdict(),
    'GET /scans': paid((filters) => {
      const scan = scanSeries(sheetOf(backend.days))[filters.kind]
      const hits = selectHits(scan.hits, filters)
      return { ...scan, kind: filters.kind, time: NOW, leftOut: 0, hits, total: hits.length }
    }),
    'GET /options/history': paid(() => ({ points: [{ time: NOW, price: 1.9 }, CROSSING] })),
    'POST /options/crossings': paid(({ alerts }) => ({
      results: alerts.map(({ id }) => ({
        id,
        status: backend.status,
        crossing: backend.crossing,
        checkedTo: NOW,
      })),
    })),
  }
  return backend
}

export async function launchSubscribed(url) {
  const backend = createBackend()
  await renderApp('/scanners', backend.routes)
  await press('Subscribe')
  closeApp()
  return Object.assign(backend, await renderApp(url, backend.routes))
}

export const count = ({ requests }, name) => requests.filter((request) => request.name === name).length
