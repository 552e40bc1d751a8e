import { createTestApp } from './app.js'

export const PASSWORD = 'correct horse'

/** The routes that take a token, as the holder of this one. Each gives supertest's request. */
export function actingAs(api, { token, user }) {
  const call = (method, path) => api[method](path).auth(token, { type: 'bearer' })
  return {
    token,
    user,
    call,
    pull: async (since) => (await call('get', '/sync').query({ since }).expect(200)).body,
    push: async (batch) => (await call('put', '/sync').send(batch).expect(200)).body.results,
    plan: async () => (await call('get', '/billing/plan').expect(200)).body,
    verify: (transactionId) => call('post', '/billing/verify').send({ store: 'sandbox', transactionId }),
  }
}

/** Ways to become a user of the server behind `api`. A guest is the quick one, since it needs no password hash. */
export function usersOf(api) {
  const enter = async (path, body) => actingAs(api, (await api.post(path).send(body).expect(200)).body)
  return {
    guest: () => enter('/auth/guest'),
    signUp: (email, password = PASSWORD) => enter('/auth/signup', { email, password }),
    signIn: (email, password = PASSWORD) => enter('/auth/signin', { email, password }),
  }
}

export async function createUserApp(options) {
  const app = await createTestApp(options)
  return { ...app, ...usersOf(app.api) }
}

const EARLIER = '2026-07-15T12:00:00.000Z'
const withDefaults = (defaults) => (id, fields) => ({ id, ...defaults(id), updatedAt: EARLIER, ...fields })

// Records with the specification's fields and no others.
export const watchlist = withDefaults((id) => ({ name: id, order: 0, symbols: ['AAPL'], deleted: false }))
export const note = withDefaults(() => ({
  symbol: 'AAPL',
  title: 'Earnings',
  body: 'Puts look heavy.',
  sentiment: 'bearish',
  trend: 'down',
  createdAt: EARLIER,
  deleted: false,
}))
export const alert = withDefaults(() => ({
  contractSymbol: 'AAPL260717C00200000',
  condition: 'above',
  price: 2,
  state: 'active',
  triggeredAt: null,
}))
