import { MINUTE } from '@ovc/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { deleteItemAsync } from 'expo-secure-store'
import { Platform } from 'react-native'
import { NOW } from '@/testing/market'
import { CONTRACT_SCREEN, count, createBackend, CROSSING, launchSubscribed } from '@/testing/planServer'
import { closeApp, layOut, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press } from '@/testing/steps'

const rows = () => screen.queryAllByTestId('scan-row')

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
    expect(screen).toHaveSearchParams({
      symbol: 'ACME',
      tab: 'volume',
      expiry: '2026-03-20',
      root: 'ACME',
      strike: '100',
    })
  })

  test('a hit whose series has expired opens on its last day', async () => {
    const { routes } = createBackend()
    const evening = (filters) => ({ ...routes['GET /scans'](filters), time: '2026-03-20T21:00:00Z' })
    await renderApp('/scanners', {
      ...routes,
      'GET /scans': evening,
      'GET /options/days': () => ({ days: ['2026-03-10'] }),
    })
    await press('Subscribe')
    await pass(50)
    await press(/^ACME 95/)
    expect(screen).toHaveSearchParams(expect.objectContaining({ expiry: '2026-03-20', date: '2026-03-10' }))
  })

  test('a scan says the day of its figures, and how many older symbols it left out', async () => {
    const backend = await launchSubscribed('/scanners')
    const scan = backend.routes['GET /scans']
    backend.routes['GET /scans'] = (filters) => ({
      ...scan(filters),
      time: '2026-03-11T12:00:00.000Z',
      volumeDate: '2026-03-10',
      leftOut: 2,
    })
    await pass(5050)
    expect(screen.getByText('3 matches · Volume of Mar 10 · 2 older symbols left out')).toBeOnTheScreen()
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

test('a server without the sandbox offers no purchase', async () => {
  await renderApp('/scanners', { ...createBackend().routes, 'GET /billing/stores': () => ({ stores: [] }) })
  expect(screen.getByText(/^This server does not sell the plan/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull()
})

test('a plan that lapses for want of a check says so, and a check brings it back', async () => {
  const backend = await launchSubscribed('/scanners')
  const answer = backend.routes['GET /billing/plan']
  backend.routes['GET /billing/plan'] = () => Promise.reject(refusal(500, 'Down.'))
  jest.setSystemTime(Date.now() + 24 * 60 * MINUTE)
  await pass(MINUTE)
  expect(screen.getByText(/has not confirmed your plan in the last 24 hours/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull()

  backend.routes['GET /billing/plan'] = answer
  await press('Check again')
  await pass(50)
  expect(rows()).toHaveLength(3)
})

test("after a reinstall, Restore finds the receipt in iOS's keychain; Android has wiped its own", async () => {
  const bought = await launchSubscribed('/')
  const keepsKeychain = Platform.OS === 'ios'
  closeApp()
  await AsyncStorage.clear()
  if (!keepsKeychain) for (const name of ['sandboxReceipt', 'session', 'plan']) await deleteItemAsync(name)

  const server = await renderApp('/scanners', createBackend().routes)
  expect(screen.getByTestId('paywall')).toBeOnTheScreen()
  await press('Restore purchase')
  await pass(50)
  const sent = server.requests.filter(({ name }) => name === 'POST /billing/verify')
  expect(sent.map(({ input }) => input.transactionId)).toEqual(keepsKeychain ? [bought.transactionId] : [])
  expect(rows()).toHaveLength(keepsKeychain ? 3 : 0)
  expect(screen.queryAllByText('No active subscription was found.')).toHaveLength(keepsKeychain ? 0 : 1)
})
