import { formatContractSymbol, MINUTE, scanChain, selectHits } from '@ovc/shared'
import { focusManager } from '@tanstack/react-query'
import * as BackgroundTask from 'expo-background-task'
import * as Notifications from 'expo-notifications'
import * as TaskManager from 'expo-task-manager'
import '@/src/services/alerts/backgroundCheck'
import { listRecords, saveRecords } from '@/src/services/device'
import { NOW, testChain } from '@/testing/market'
import { act, closeApp, fireEvent, layOut, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press } from '@/testing/steps'

const CALL = 'ACME260320C00100000'
const CONTRACT_SCREEN = `/contract/${CALL}`
const ALERT = { contractSymbol: CALL, condition: 'above', price: 2, source: 'simulated', createdAt: NOW }
const CROSSING = { time: '2026-03-10T15:04:00.000Z', price: 2.05 }
const [, backgroundTask] = TaskManager.defineTask.mock.lastCall

// Against an average of 200: the 100 put trades 6×, the 95 put 3× and the 100 call 15×.
const VOLUMES = { '100 put': 1200, '95 put': 600, '100 call': 3000 }
const chain = testChain({
  expiry: '2026-03-20',
  figures: ({ strike, type }) => ({ volume: VOLUMES[`${strike} ${type}`] ?? 0 }),
})
const baselinesOf = (days) =>
  new Map(
    chain.contracts.map(({ contractSymbol }) => [
      contractSymbol,
      { days, totalVolume: 200 * days, previousOpenInterest: 9000 },
    ]),
  )

/** A server whose `plan`, `crossing` and `days` on record a test can change. */
function createBackend() {
  const backend = { plan: 'free', crossing: null, days: 20 }
  const verdict = () => ({ plan: backend.plan, planExpiresAt: '2026-04-10T15:00:00.000Z' })
  const paid = (route) => (input) => {
    if (backend.plan === 'free') throw refusal(403, 'This needs the Advanced plan.')
    return route(input)
  }
  backend.routes = {
    'POST /auth/guest': () => ({ token: 'token', user: { id: 'guest', email: null } }),
    'GET /billing/plan': verdict,
    'POST /billing/verify': () => Object.assign(backend, { plan: 'advanced' }) && verdict(),
    'GET /scans': paid((filters) => {
      const scan = scanChain(chain, baselinesOf(backend.days))[filters.kind]
      const hits = selectHits(scan.hits, filters)
      return { ...scan, kind: filters.kind, time: NOW, hits, total: hits.length }
    }),
    'GET /options/history': paid(() => ({ points: [{ time: NOW, price: 1.9 }, CROSSING] })),
    'POST /options/crossings': paid(({ alerts }) => ({
      results: alerts.map(({ id }) => ({ id, crossing: backend.crossing, checkedTo: NOW })),
    })),
  }
  return backend
}

async function launchSubscribed(url) {
  const backend = createBackend()
  await renderApp('/scanners', backend.routes)
  await press('Subscribe')
  closeApp()
  return Object.assign(backend, await renderApp(url, backend.routes))
}

async function addAlerts(...alerts) {
  await act(() => saveRecords('alerts', alerts))
  await pass(50)
}

async function typeAlert(text) {
  fireEvent.changeText(screen.getByLabelText('Price'), text)
  await press('Save alert')
}

const rows = () => screen.queryAllByTestId('scan-row')
const count = ({ requests }, name) => requests.filter((request) => request.name === name).length
const tapOn = (contractSymbol) => ({ notification: { request: { content: { data: { contractSymbol } } } } })

beforeEach(() => jest.clearAllMocks())

describe('scanners', () => {
  test('the paywall gives way to rows that filter, sort, refresh and open their expiry', async () => {
    const server = await renderApp('/scanners', createBackend().routes)
    expect(screen.getByText('Sandbox')).toBeOnTheScreen()
    await press('Restore purchase')
    expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen()
    expect(count(server, 'GET /scans')).toBe(0)

    await press('Subscribe')
    await pass(50)
    expect(rows()).toHaveLength(3)
    await press('Puts', 'radio')
    await press('Multiplier, sorted descending')
    expect(rows()[0]).toHaveTextContent(/^ACME 95Put/)
    await press('5×', 'radio')
    expect(screen.getByTestId('scan-row')).toHaveTextContent(
      "ACME 100Put · Mar 20 '26Volume1,200Average200Multiplier6.0×Very high",
    )
    await press('10×', 'radio')
    expect(screen.getByText('No matches for these filters')).toBeOnTheScreen()

    const before = count(server, 'GET /scans')
    await pass(5000)
    expect(count(server, 'GET /scans')).toBe(before + 1)

    await press('5×', 'radio')
    await press(/^ACME 100/)
    expect(screen).toHavePathname('/symbol/ACME')
    expect(screen).toHaveSearchParams({ symbol: 'ACME', tab: 'volume', expiry: '2026-03-20', root: 'ACME' })
  })

  test('short history is named, grace outlasts an outage, and a 403 brings the paywall back', async () => {
    const backend = await launchSubscribed('/scanners')
    backend.days = 4
    await pass(5050)
    expect(screen.getByText(/^History is short for 18 of 18 contracts/)).toBeOnTheScreen()

    const answer = backend.routes['GET /billing/plan']
    backend.routes['GET /billing/plan'] = () => Promise.reject(refusal(null))
    await pass(MINUTE)
    expect(screen.queryByTestId('paywall')).toBeNull()

    backend.routes['GET /billing/plan'] = answer
    backend.plan = 'free'
    await pass(5000)
    await pass(50)
    expect(screen.getByTestId('paywall')).toBeOnTheScreen()
  })
})

test("a free user is shown what the contract's chart is, and returns to it after subscribing", async () => {
  const server = await renderApp(CONTRACT_SCREEN, createBackend().routes)
  expect(screen.getByText(/^This contract's price by the minute/)).toBeOnTheScreen()
  expect(count(server, 'GET /options/history')).toBe(0)
  await press('Set alert')
  await press('Subscribe')
  await pass(50)
  expect(screen).toHavePathname(CONTRACT_SCREEN)
  layOut(screen.getByTestId('chart-box'))
  expect(screen.getByTestId('option-price-chart')).toBeOnTheScreen()
})

test('intraday IV is a sentence with one reading, and a chart with two', async () => {
  const backend = await launchSubscribed('/symbol/ACME?tab=iv')
  const points = [{ time: NOW, both: 0.25 }]
  backend.routes['GET /iv/intraday'] = () => ({ points: [...points], previousClose: { both: 0.24 } })
  await pass(5050)
  expect(screen.getByText(/^One reading on this day, 25.00%/)).toBeOnTheScreen()

  points.push({ time: CROSSING.time, both: 0.26 })
  await pass(5050)
  layOut(screen.getAllByTestId('chart-box').at(-1))
  expect(screen.getByTestId('intraday-iv-chart')).toBeOnTheScreen()
})

describe('alerts', () => {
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
      createdAt: expect.stringMatching('^2026-03-10T15:00'),
    })
    const [channelMade] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder
    expect(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(channelMade)

    await press(/^1 alert on this contract/)
    backend.crossing = CROSSING
    await pass(15_000)
    expect(screen.getByText('Triggered')).toBeOnTheScreen()
    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: alert.id,
          content: {
            title: 'Simulated: ACME 100 call, Mar 20, 2026',
            body: 'Above 2.00: reached 2.05 on Mar 10, 2026 11:04 ET',
            sound: true,
            data: { contractSymbol: CALL },
          },
          trigger: { channelId: Notifications.setNotificationChannelAsync.mock.lastCall[0] },
        },
      ],
    ])

    act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(CALL)))
    await pass(200)
    expect(screen).toHavePathname(CONTRACT_SCREEN)
  })

  test('a notification that launches the app opens its contract', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(CALL))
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
    await pass(5050)
    await pass(200)
    expect(screen.getByText(/^Above 2.00: reached 2.05/)).toBeOnTheScreen()

    await addAlerts(ALERT, ALERT)
    await pass(200)
    await press(/2 alerts triggered/)
    expect(screen).toHavePathname('/alerts')
  })

  test('50 cost one request a poll, and a 51st is refused with its text kept', async () => {
    const backend = await launchSubscribed(CONTRACT_SCREEN)
    const onStrike = (_, index) => ({
      ...ALERT,
      contractSymbol: formatContractSymbol({ ...chain, type: 'put', strike: index + 1 }),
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
})
