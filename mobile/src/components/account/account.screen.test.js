import { render } from '@testing-library/react-native'
import { addNetworkStateListener } from 'expo-network'
import { router } from 'expo-router'
import { AppState } from 'react-native'
import { queryClient } from '@/src/api/queryClient'
import { Touchable } from '@/src/components/common/Touchable'
import { keepDraft } from '@/src/services/notes/drafts'
import { saveRecord, session } from '@/src/services/device'
import { DRAFTS } from '@/src/services/storage/draftStore'
import { preferences, setPreference } from '@/src/services/storage/preferences'
import { readSecret, writeSecret } from '@/src/services/storage/secrets'
import { act, fireEvent, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press, settle, type } from '@/testing/steps'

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

test('deleting the account asks for the password, says so when it fails, and takes its drafts too', async () => {
  const server = await launchSignedIn({ 'DELETE /auth/account': refuse(503, 'The database is down.') })
  await act(() => keepDraft({ id: 'd1', symbol: 'AAPL', base: {}, fields: { body: 'typed' } }))
  await press('Delete account')
  await press('Delete')
  expectText('Enter your password.')
  expect(countOf(server, 'DELETE /auth/account')).toBe(0)
  await type('Password', 'correct horse')
  await press('Delete')
  expectText('The database is down.')
  expect(server.requests).toContainEqual({
    name: 'DELETE /auth/account',
    input: { password: 'correct horse' },
  })
  expect(preferences.get()[DRAFTS]).toHaveLength(1)

  server.routes['DELETE /auth/account'] = () => ({})
  await press('Delete')
  expectText(/only on this device/)
  expect(preferences.get()[DRAFTS]).toEqual([])
})

const DRAFT = {
  id: 'd1',
  symbol: 'ACME',
  base: {},
  fields: { title: 'Private', body: '', sentiment: 'neutral', trend: 'sideways' },
}

async function open(url) {
  act(() => router.navigate(url))
  await settle()
}

test('signing in asks before it takes notes and drafts, and signing out leaves no trace of them or of a search', async () => {
  await saveRecord('notes', { symbol: 'ACME', title: 'Thesis' })
  const server = await renderApp('/search', ROUTES)
  await open('/symbol/ACME?tab=notes')
  await act(() => keepDraft(DRAFT))
  await press('Back')
  await open('/settings')
  await press('Sign in')
  await type('Email', 'ann@example.com')
  await type('Password', 'correct horse')
  await press('Sign in')
  await press('Keep separate')
  await pass(5000)
  expect(countOf(server, 'PUT /sync')).toBe(0)

  await press(/1 note, 1 draft/)
  await press('Add to my account')
  await pass(400)
  expect(countOf(server, 'PUT /sync')).toBe(1)

  await open('/search')
  await type('Symbol or name', 'acme')
  await act(() => session.signOut())
  expect(screen.getByLabelText('Symbol or name')).toHaveDisplayValue('')
  expect(queryClient.getQueryData(['records', 'notes', ''])).toBeUndefined()
  await open('/symbol/ACME?tab=notes')
  expectText('No notes on ACME')
})

test("a draft filed under the email is still its user's, until another device deletes the account", async () => {
  await setPreference(DRAFTS, [{ ...DRAFT, account: SESSION.user.email }])
  const { routes } = await launchSignedIn({ 'POST /auth/deleted': () => ({ deleted: true }) })
  await open('/note/d1?symbol=ACME')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Private')
  routes['GET /sync'] = refuse(401, 'Sign in.')
  await pass(4000)
  await settle()
  expectText('The account was deleted')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('')
  expect(preferences.get()[DRAFTS]).toEqual([])
})

test('after an ended sign-in, Scanners asks a subscriber to sign in, and the form promises no merge', async () => {
  const plan = () => ({ plan: 'advanced', planExpiresAt: '2099-01-01T00:00:00.000Z' })
  const { routes } = await launchSignedIn({ 'GET /billing/plan': plan, 'GET /sync': refuse(401, 'Sign in.') })
  await open('/scanners')
  expectText(/^Your sign-in has ended/)
  expect(screen.queryByText('Subscribe')).toBeNull()

  routes['GET /sync'] = ROUTES['GET /sync']
  await open('/paywall')
  await press('Sign in')
  await press('Create an account instead')
  expectText(/stays with that account/)
  await press('Sign in instead')
  await type('Password', 'correct horse')
  await press('Sign in')
  expect(screen).toHavePathname('/scanners')
  expect(screen.getByLabelText('Scanner')).toBeOnTheScreen()
})

test('a plan that lapsed unchecked says so, and a server without a store offers no purchase', async () => {
  await writeSecret('plan', { subscriber: SESSION.user.email, plan: 'advanced', checkedAt: 0, seenAt: 0 })
  const { routes } = await launchSignedIn({
    'GET /billing/plan': refuse(null),
    'GET /billing/stores': () => ({ stores: [] }),
  })
  await press(/not confirmed your plan in the last 24 hours/)
  routes['GET /billing/plan'] = ROUTES['GET /billing/plan']
  await press('Check again')
  expectText(/^This server does not sell the plan/)
  expect(screen.queryByText('Subscribe')).toBeNull()
})

test('the second tap of a double tap presses nothing, while a stepper takes every tap', async () => {
  const tap = (name, timestamp, pageY = 500) => {
    fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 160, pageY, timestamp } })
    return settle()
  }
  await launchSignedIn()
  await tap('Sign out', 0)
  await tap('Sign out of this device', 200, 508)
  await tap('Cancel', 250, 560)
  await tap('Sign out', 300)
  await tap('Sign out of this device', 700)
  expectText(/only on this device/)

  screen.unmount()
  const onPress = jest.fn()
  render(<Touchable rapid aria-label="Next" onPress={onPress} />)
  for (const timestamp of [2000, 2050, 2100]) await tap('Next', timestamp)
  expect(onPress).toHaveBeenCalledTimes(3)
})
