import { formatContractSymbol, parseContractSymbol } from '@ovc/shared'
import { focusManager } from '@tanstack/react-query'
import * as BackgroundTask from 'expo-background-task'
import * as Notifications from 'expo-notifications'
import { router } from 'expo-router'
import * as TaskManager from 'expo-task-manager'
import { Modal } from 'react-native'
import '@/src/services/alerts/backgroundCheck'
import { listRecords, saveRecords } from '@/src/services/device'
import { writeSecret } from '@/src/services/storage/secrets'
import { NOW } from '@/testing/market'
import { CALL, CONTRACT_SCREEN, count, createBackend, CROSSING, launchSubscribed } from '@/testing/planServer'
import { act, closeApp, pass, refusal, renderApp, screen, within } from '@/testing/renderApp'
import { press, settle, type } from '@/testing/steps'

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }))

const ALERT = { contractSymbol: CALL, condition: 'above', price: 2, source: 'simulated', createdAt: NOW }
const BANNER = /^Above 2.00: reached 2.05/
const [, backgroundTask] = TaskManager.defineTask.mock.lastCall

async function addAlerts(...alerts) {
  await act(() => saveRecords('alerts', alerts))
  await pass(50)
}

async function typeAlert(text) {
  await type('Price', text)
  await press('Save alert')
}

async function nextCheck() {
  await pass(5000)
  await settle()
  await pass(200)
  await settle()
}

const tapOn = (data) => ({ notification: { request: { content: { data } } } })

async function tapLastNotification() {
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(content.data)))
  await pass(200)
  await settle()
}

async function launchSignedIn(url) {
  const backend = Object.assign(createBackend(), { plan: 'advanced', pulled: [] })
  await writeSecret('session', { token: 'token', user: { id: 'u1', email: 'ann@example.com' } })
  const page = () => ({
    watchlists: [],
    notes: [],
    alerts: backend.pulled.splice(0),
    cursor: 'c',
    serverTime: NOW,
  })
  const saveAll = ({ alerts }) => ({ results: alerts.map((record) => ({ status: 'saved', record })) })
  return Object.assign(
    backend,
    await renderApp(url, { ...backend.routes, 'GET /sync': page, 'PUT /sync': saveAll }),
  )
}

const mark = () => screen.queryByLabelText('Settings, 1 alert triggered')

beforeEach(() => jest.clearAllMocks())

test('one set at "2,00" raises one notification, which opens its contract', async () => {
  const backend = await launchSubscribed(CONTRACT_SCREEN)
  await press('Set alert')
  expect(screen.getByText(/prompt only while the app is open/)).toBeOnTheScreen()
  await typeAlert('0')
  expect(screen.getByText('Enter a price above 0, such as 2.05.')).toBeOnTheScreen()
  await typeAlert('2,00')
  const [alert] = await listRecords('alerts')
  expect(alert).toMatchObject({
    ...ALERT,
    state: 'active',
    pricesAfter: new Date(NOW).toISOString(),
    createdAt: expect.stringMatching('^2026-03-10T15:00'),
  })
  const [channelMade] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder
  expect(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(channelMade)

  await press('Set alert')
  await typeAlert('2')
  expect(screen.getByText('You already have this alert.')).toBeOnTheScreen()
  await press('Close')

  await press(/^1 alert on this contract/)
  backend.crossing = CROSSING
  await pass(15_000)
  expect(screen.getByText('Triggered')).toBeOnTheScreen()
  expect(screen.getByText('Reached 2.05 on Mar 10, 2026 11:04 ET')).toBeOnTheScreen()
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
    [
      {
        identifier: alert.id,
        content: {
          title: 'Simulated: ACME 100 call, Mar 20, 2026',
          body: 'Above 2.00: reached 2.05 on Mar 10, 2026 11:04 ET',
          sound: true,
          data: { id: alert.id, contractSymbol: CALL, source: 'simulated' },
        },
        trigger: { channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0] },
      },
    ],
  ])

  await tapLastNotification()
  expect(screen).toHavePathname(CONTRACT_SCREEN)
})

test('a notification that launches the app opens its contract', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn({ id: 'a', contractSymbol: CALL, source: 'simulated' }),
  )
  await renderApp('/')
  await pass(200)
  expect(screen).toHavePathname(CONTRACT_SCREEN)
})

test('with permission refused, the alert is kept and fires as a banner', async () => {
  const backend = await launchSubscribed(CONTRACT_SCREEN)
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false })
  await press('Set alert')
  await typeAlert('$2')
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen()

  backend.crossing = CROSSING
  await nextCheck()
  expect(screen.getByText(BANNER)).toBeOnTheScreen()

  await addAlerts(ALERT, { ...ALERT, price: 1.5 })
  await nextCheck()
  await press(/2 alerts triggered/)
  expect(screen).toHavePathname('/alerts')
})

test('50 cost one request a poll, and a 51st is refused with its text kept', async () => {
  const backend = await launchSubscribed(CONTRACT_SCREEN)
  const onStrike = (_, index) => ({
    ...ALERT,
    contractSymbol: formatContractSymbol({ ...parseContractSymbol(CALL), type: 'put', strike: index + 1 }),
  })
  await addAlerts(...Array.from({ length: 50 }, onStrike))
  const before = count(backend, 'POST /options/crossings')
  await pass(10_000)
  expect(count(backend, 'POST /options/crossings')).toBe(before + 2)

  await press('Set alert')
  await typeAlert('3')
  expect(screen.getByText(/at most 50 active alerts/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('3')
})

test('they pause when the plan ends, are kept, and can still be cancelled', async () => {
  const backend = await launchSubscribed('/alerts')
  await addAlerts(ALERT, { ...ALERT, price: 3, source: 'real' })
  expect(screen.getAllByText('Active')).toHaveLength(2)
  expect(screen.getByText('Real feed')).toBeOnTheScreen()

  Object.assign(backend, { plan: 'free', crossing: CROSSING })
  await pass(5050)
  await pass(50)
  const asked = count(backend, 'POST /options/crossings')
  await pass(20_000)
  expect(count(backend, 'POST /options/crossings')).toBe(asked)
  expect(screen.getAllByText('Paused')).toHaveLength(2)
  expect(BackgroundTask.unregisterTaskAsync.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    BackgroundTask.registerTaskAsync.mock.invocationCallOrder.at(-1),
  )

  await press(/^Cancel .* above 2.00$/)
  expect((await listRecords('alerts')).map(({ state }) => state)).toEqual(['cancelled', 'active'])
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('one set on the other feed is still counted on its contract and in Settings', async () => {
  const backend = await launchSubscribed(CONTRACT_SCREEN)
  await addAlerts(ALERT, { ...ALERT, source: 'real' })
  expect(screen.getByText('2 alerts on this contract')).toBeOnTheScreen()
  expect(screen.getByText('Above 2.00 · Above 2.00 (real feed)')).toBeOnTheScreen()
  closeApp()
  await renderApp('/settings', backend.routes)
  expect(screen.getByText('2 alerts')).toBeOnTheScreen()
})

test('coming back to the app checks at once', async () => {
  const backend = await launchSubscribed('/alerts')
  await addAlerts(ALERT)
  act(() => focusManager.setFocused(false))
  backend.crossing = CROSSING
  act(() => focusManager.setFocused(true))
  await pass(50)
  expect(screen.getByText('Triggered')).toBeOnTheScreen()
})

test('the background task fires one while the app is closed, and the next launch does not repeat it', async () => {
  const backend = await launchSubscribed('/')
  await addAlerts(ALERT)
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('check-alerts', { minimumInterval: 15 })
  closeApp()

  backend.crossing = CROSSING
  expect(await backgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Success)
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)

  await renderApp('/alerts', backend.routes)
  await pass(5050)
  expect(screen.getByText('Triggered')).toBeOnTheScreen()
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
})

test('a banner shows over an open sheet, beside an earlier one, and its tap closes the sheet', async () => {
  const backend = await launchSubscribed('/contract/ACME260320P00100000')
  await addAlerts(ALERT)
  await press('Set alert')
  backend.crossing = CROSSING
  await nextCheck()
  await addAlerts({ ...ALERT, price: 1.5 })
  await nextCheck()
  const sheet = within(screen.UNSAFE_getByType(Modal))
  expect(sheet.getAllByText(/: reached 2.05/)).toHaveLength(2)

  await press(/Above 2.00: reached/)
  expect(screen.queryByText('New alert')).toBeNull()
  expect(screen).toHavePathname(CONTRACT_SCREEN)
  expect(screen.getByText(/^Above 1.50: reached/)).toBeOnTheScreen()
})

test('a trigger found in the background has one banner at the next launch, and stays marked until seen', async () => {
  const backend = await launchSubscribed('/')
  await addAlerts(ALERT)
  closeApp()
  backend.crossing = CROSSING
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not allowed.'))
  await backgroundTask()

  await renderApp('/', backend.routes)
  await nextCheck()
  expect(screen.getByText(BANNER)).toBeOnTheScreen()
  closeApp()

  await renderApp('/settings', backend.routes)
  await nextCheck()
  expect(screen.queryByText(BANNER)).toBeNull()
  expect(mark()).toBeOnTheScreen()
  await press(/1 triggered/)
  expect(screen.getByText('New')).toBeOnTheScreen()
  await press('Back')
  expect(mark()).toBeNull()
})

test('a trigger that another device found is announced here once, and opens on its own feed', async () => {
  const backend = await launchSignedIn('/')
  const fired = {
    state: 'triggered',
    triggeredAt: CROSSING.time,
    reachedPrice: 2.05,
    updatedAt: CROSSING.time,
  }
  backend.pulled.push({ ...ALERT, id: 'a', source: 'real', ...fired })
  await nextCheck()
  expect(screen.getByText(BANNER)).toBeOnTheScreen()
  expect(mark()).toBeOnTheScreen()
  await nextCheck()
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)

  await tapLastNotification()
  expect(backend.requests.findLast(({ name }) => name === 'GET /options/chain').input.source).toBe('real')
  await press('Back')
  expect(mark()).toBeNull()
})

test('a row is "Active" only while it can fire, and otherwise says why', async () => {
  const backend = await launchSignedIn('/alerts')
  await addAlerts(ALERT)
  const row = () => screen.getByTestId('alert-row')
  const answer = backend.routes['POST /options/crossings']
  backend.routes['POST /options/crossings'] = () => Promise.reject(refusal(500, 'The server failed.'))
  await nextCheck()
  expect(row()).toHaveTextContent(/Not being checkedThe server failed/)

  backend.routes['POST /options/crossings'] = answer
  await nextCheck()
  expect(row()).toHaveTextContent(/Active/)

  backend.routes['GET /sync'] = () => Promise.reject(refusal(401, 'Sign in.'))
  await nextCheck()
  expect(row()).toHaveTextContent(/PausedYour sign-in has ended/)
  act(() => router.navigate('/scanners'))
  await settle()
  expect(screen.getByText('Sign in again')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull()
})

test('an expired alert frees its place, and finished ones are cleared singly or together', async () => {
  const backend = await launchSubscribed('/alerts')
  await addAlerts(...[2, 3, 4].map((price) => ({ ...ALERT, price })))
  backend.status = 'expired'
  await nextCheck()
  expect(screen.getAllByText('Expired')).toHaveLength(3)
  expect(screen.getByText('0 of 50 alerts in use')).toBeOnTheScreen()
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled()

  backend.status = 'watching'
  await addAlerts({ ...ALERT, price: 5 })
  await press(/^Clear .* above 2.00$/)
  await press('Clear finished')
  expect(screen.getByText('Delete 2 finished alerts?')).toBeOnTheScreen()
  await press('Delete')
  expect(await listRecords('alerts')).toMatchObject([{ price: 5, state: 'active' }])
})
