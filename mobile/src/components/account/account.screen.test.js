import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'
import { DRAFTS, keepDraft } from '@/src/services/notes/drafts'
import { saveRecord, session } from '@/src/services/device'
import { preferences } from '@/src/services/storage/preferences'
import { readSecret, writeSecret } from '@/src/services/storage/secrets'
import { act, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press, type } from '@/testing/steps'

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }))

const SESSION = { token: 'token-1', user: { id: 'u1', email: 'ann@example.com' } }
const KINDS = { watchlists: [], notes: [], alerts: [] }

const answerEach = (result) => (batch) => ({ results: Object.values(batch).flat().map(result) })
const refuse = (status, message) => () => Promise.reject(refusal(status, message))

const ROUTES = {
  'GET /sync': () => ({ ...KINDS, cursor: 'c', hasMore: false, serverTime: new Date().toISOString() }),
  'PUT /sync': answerEach((record) => ({ status: 'saved', record })),
  'GET /billing/plan': () => ({ plan: 'free', planExpiresAt: null }),
  'POST /auth/signup': () => SESSION,
  'POST /auth/signin': () => ({ ...SESSION, token: 'token-2' }),
  'POST /auth/signout': () => ({}),
}

async function launchSignedIn(routes) {
  await writeSecret('session', SESSION)
  return renderApp('/settings', { ...ROUTES, ...routes })
}

async function addList(name) {
  await act(() => saveRecord('watchlists', { name }))
  await pass(400)
}

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen()
const countOf = ({ requests }, route) => requests.filter(({ name }) => name === route).length

test('signing up checks the fields, keeps what was typed through a refusal, and stores the token', async () => {
  const server = await renderApp('/settings', { ...ROUTES, 'POST /auth/signup': refuse(409, 'Taken.') })
  await press('Create account')
  await type('Email', 'ann')
  await type('Password', 'short')
  await press('Create account')
  expectText('Enter an email such as name@example.com.')
  expectText('A password has 8 to 128 characters.')
  expect(countOf(server, 'POST /auth/signup')).toBe(0)

  await type('Email', 'ann@example.com')
  await type('Password', 'correct horse')
  await press('Create account')
  expectText('Taken.')
  await press('Sign in instead')
  await press('Sign in')
  expect(server.requests).toContainEqual({
    name: 'POST /auth/signin',
    input: { email: 'ann@example.com', password: 'correct horse' },
  })
  expect(screen).toHavePathname('/settings')
  expectText('Up to date')
  expect((await readSecret('session')).token).toBe('token-2')
})

test('it syncs on launch, after an edit, on a timer, on reconnecting and on resume, and rests in the background', async () => {
  AppState.addEventListener.mockClear()
  const server = await launchSignedIn()
  const changeAppState = (state) =>
    act(() =>
      AppState.addEventListener.mock.calls.forEach(
        ([event, listener]) => event === 'change' && listener(state),
      ),
    )
  async function pullsAfter(action, ms = 20) {
    const before = countOf(server, 'GET /sync')
    await action()
    await pass(ms)
    return countOf(server, 'GET /sync') - before
  }

  expect(countOf(server, 'GET /sync')).toBe(1)
  expect(await pullsAfter(() => addList('Tech'))).toBe(1)
  expect(countOf(server, 'PUT /sync')).toBe(1)
  expect(await pullsAfter(() => {}, 4000)).toBe(1)
  expect(await pullsAfter(() => addNetworkStateListener.mock.lastCall[0]({ isConnected: true }))).toBe(1)
  expect(await pullsAfter(() => changeAppState('background'), 20_000)).toBe(1)
  expect(await pullsAfter(() => changeAppState('active'))).toBe(1)
})

test('offline, Settings shows the queue, and signing out warns about it', async () => {
  await launchSignedIn({ 'GET /sync': refuse(null), 'POST /auth/signout': refuse(null) })
  await addList('Tech')
  for (const text of ['Offline', 'Never', '1 change']) expectText(text)
  await press('Sign out')
  expectText(/^1 change has not synced/)
  await press('Sign out of this device')
  expectText(/only on this device/)
  expect((await readSecret('session')).token).toBeNull()
})

test('a 401 asks for sign-in again, and the queue then syncs', async () => {
  const server = await launchSignedIn()
  server.routes['GET /sync'] = refuse(401, 'Sign in.')
  await addList('Tech')
  for (const text of ['Sign in again to sync', 'Paused', '1 change']) expectText(text)

  server.routes['GET /sync'] = ROUTES['GET /sync']
  await press('Sign in again')
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ann@example.com')
  await type('Password', 'correct horse')
  await press('Sign in')
  expectText('Up to date')
  expect(countOf(server, 'PUT /sync')).toBe(1)
})

test('held-back and refused records are listed with the reason', async () => {
  const result = ({ name }) => ({
    status: 'refused',
    reason: name === 'Extra' ? 'limit' : 'invalid',
    message: 'Why.',
  })
  await launchSignedIn({ 'PUT /sync': answerEach(result) })
  await addList('Extra')
  await addList('Odd')
  for (const text of ['Partly synced', /Extra/, /^Held back.*Why\.$/, /Odd/, /^Refused.*Why\.$/])
    expectText(text)
})

test('deleting the account asks first, says so when it fails, and takes its drafts too', async () => {
  const server = await launchSignedIn({ 'DELETE /auth/account': refuse(503, 'The database is down.') })
  await act(() => keepDraft({ id: 'd1', symbol: 'AAPL', base: {}, fields: { body: 'typed' } }))
  await press('Delete account')
  expect(countOf(server, 'DELETE /auth/account')).toBe(0)
  await press('Delete')
  expectText('The database is down.')
  expect(preferences.get()[DRAFTS]).toHaveLength(1)

  server.routes['DELETE /auth/account'] = () => ({})
  await press('Delete')
  expectText(/only on this device/)
  expect(preferences.get()[DRAFTS]).toEqual([])
})

test("a guest's draft moves to the first account that signs in, and is hidden once that signs out", async () => {
  await renderApp('/symbol/ACME?tab=notes', ROUTES)
  const fields = { title: 'Private', body: '', sentiment: 'neutral', trend: 'sideways' }
  await act(() => keepDraft({ id: 'd1', symbol: 'ACME', base: {}, fields }))
  await act(() => session.signIn({}))
  await pass(50)
  expectText('Private')

  await act(() => session.signOut())
  await pass(50)
  expectText('No notes on ACME')
})
