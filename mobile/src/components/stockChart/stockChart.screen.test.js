import { lockAsync, unlockAsync } from 'expo-screen-orientation'
import { saveRecord } from '@/src/services/device'
import { risingCandles } from '@/testing/candles'
import { marketRoutes, testQuote } from '@/testing/market'
import { act, closeApp, fireEvent, layOut, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press } from '@/testing/steps'

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape', PORTRAIT_UP: 'upright' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}))

beforeEach(() => [lockAsync, unlockAsync].forEach((mock) => mock.mockClear()))

const CANDLES = { 'GET /candles': () => ({ candles: risingCandles(0, 30) }) }
const BEFORE_THE_OPEN = { session: 'pre', extPrice: 97, time: '2026-03-10T12:00:00Z' }

async function openChart(routes = CANDLES, symbol = 'ACME') {
  const server = await renderApp(`/symbol/${symbol}?tab=chart`, routes)
  layOut(screen.getByTestId('candle-chart-box'))
  await pass(20)
  return server
}

test('draws candles, reads one out, and follows a refresh', async () => {
  const { routes } = await openChart()
  expect(screen.getByTestId('last-close')).toHaveTextContent('129.00')

  fireEvent(screen.getByTestId('candle-chart'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  })
  const reading = 'Jan 20, 2026Open114.00High117.00Low112.00Close115.00Volume1.5K'
  expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(reading)

  routes['GET /candles'] = () => ({ candles: risingCandles(5, 31) })
  await pass(5100)
  expect(screen.getByTestId('last-close')).toHaveTextContent('130.00')
})

test('checks parameters, and keeps the interval and indicators for that symbol alone', async () => {
  const { requests } = await openChart()
  await press('1h', 'radio')
  expect(requests).toContainEqual({ name: 'GET /candles', input: { symbol: 'ACME', interval: '1h' } })

  await press('Indicators')
  await press('Add Simple moving average, SMA')
  for (const text of ['0', '', '1e2', '0x10', '2,000', '-5', '20 days']) {
    fireEvent.changeText(screen.getByLabelText('Length'), text)
    await press('Add to chart')
    expect(screen.getByText('Enter a whole number from 2 to 500.')).toBeOnTheScreen()
  }
  fireEvent.changeText(screen.getByLabelText('Length'), '20')
  await press('Add to chart')
  expect(screen.getByText('SMA 20: 119.50')).toBeOnTheScreen()

  await press('Indicators (1)')
  await press('Add Simple moving average, SMA')
  await press('Add to chart')
  expect(screen.getByText(/already has this one/)).toBeOnTheScreen()
  await press('Cancel')
  await press('Edit SMA 20')
  fireEvent.changeText(screen.getByLabelText('Length'), '5')
  await press('Save')

  closeApp()
  await openChart(CANDLES, 'OTHER')
  expect(screen.getByRole('radio', { name: '1D' })).toBeChecked()
  expect(screen.queryByText(/SMA/)).toBeNull()

  closeApp()
  await openChart()
  expect(screen.getByRole('radio', { name: '1h' })).toBeChecked()
  expect(screen.getByText('SMA 5: 127.00')).toBeOnTheScreen()
  await press('Indicators (1)')
  await press('Remove SMA 5')
  expect(screen.queryByText(/SMA 5/)).toBeNull()
})

test('a band takes a decimal comma, and has its three values in the legend', async () => {
  await openChart()
  await press('Indicators')
  await press('Add Bollinger bands, BB')
  fireEvent.changeText(screen.getByLabelText('Length'), ' 2')
  fireEvent.changeText(screen.getByLabelText('Deviations'), '2,5')
  await press('Add to chart')
  expect(screen.getByText('BB 2, 2.5: 129.75 / 128.50 / 127.25')).toBeOnTheScreen()
})

test('two indicators that read the same at one interval leave nothing behind at another', async () => {
  await openChart()
  for (const period of ['Auto', 'Day']) {
    await press(/^Indicators/)
    await press(/^Add Volume-weighted/)
    await press(period, 'radio')
    await press('Add to chart')
  }
  const legend = () => screen.getAllByText(/^VWAP/).map(({ props }) => props.children)
  expect(legend()).toEqual(['VWAP month: 127.67', 'VWAP month: 127.67'])
  await press('1h', 'radio')
  await press('1D', 'radio')
  await press('1h', 'radio')
  expect(legend()).toEqual(['VWAP day: 128.67', 'VWAP day: 128.67'])
})

test('before the open, the sideways title dates the move, and an implied price has none', async () => {
  const routes = (fields) => ({ ...CANDLES, 'GET /quotes': () => ({ quotes: [testQuote('ACME', fields)] }) })
  await renderApp('/chart/ACME', routes(BEFORE_THE_OPEN))
  expect(screen.getByText('▲ +1.01% on Mar 9')).toBeOnTheScreen()

  closeApp()
  await renderApp('/chart/ACME', routes({ priceIsImplied: true }))
  expect(screen.getByText('Implied')).toBeOnTheScreen()
  expect(screen.queryByText(/1\.01%/)).toBeNull()
})

test.each([
  [{ last: 0.4312, change: -0.0042, changePct: -0.9646 }, '0.4312▼ −0.0042 (−0.96%)'],
  [{ last: 255.46, change: -0.0001, changePct: -0.00004 }, '255.460.00 (0.00%)'],
])('the header of %j reads %s', async (fields, words) => {
  await openChart({ ...CANDLES, 'GET /quotes': () => ({ quotes: [testQuote('ACME', fields)] }) })
  expect(screen.getByTestId('quote-header')).toHaveTextContent(words, { exact: false })
})

test('draws every shape of indicator, up to the limit', async () => {
  await openChart()
  const titles = [
    'Bollinger bands',
    'Donchian channel',
    'Volume-weighted average price',
    'Parabolic SAR',
    'Fibonacci lines',
    'Pivot points',
  ]
  for (const title of titles) {
    await press(/^Indicators/)
    await press(new RegExp(`^Add ${title},`))
    await press('Add to chart')
  }
  expect(screen.getAllByTestId('indicator', { includeHiddenElements: true })).toHaveLength(6)
  await press('Indicators (6)')
  expect(screen.getByText(/holds 6 indicators/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Add Parabolic SAR/ })).toBeNull()
})

test('says when the feed has no candles, or fails', async () => {
  // Every route names the same feed, as a server's do. The app starts again each time that the feed changes.
  const empty = () => ({ source: 'real', candles: [], quotes: [], series: [], days: [] })
  const paths = [...Object.keys(marketRoutes()), 'GET /candles']
  await openChart(Object.fromEntries(paths.map((path) => [path, empty])))
  expect(screen.getByText(/The server has no 1D candles for ACME/)).toBeOnTheScreen()

  closeApp()
  const { routes } = await openChart({
    'GET /candles': () => Promise.reject(refusal(500, 'Something went wrong.')),
  })
  expect(screen.getByText('Something went wrong.')).toBeOnTheScreen()
  Object.assign(routes, CANDLES)
  await press('Try again')
  expect(screen.getByTestId('last-close')).toHaveTextContent('129.00')
})

test('opens offline on the candles last seen', async () => {
  await openChart()
  closeApp()
  const away = () => Promise.reject(refusal(null, 'Network Error'))
  await openChart({ 'GET /candles': away, 'GET /quotes': away, 'GET /options/expiries': away })
  expect(screen.getByTestId('last-close')).toHaveTextContent('129.00')
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
})

test('turns the phone for full screen, and back on leaving', async () => {
  await openChart()
  await press('Full screen')
  layOut(screen.getByTestId('full-chart-box'), 800, 300)
  expect(screen.getByTestId('full-chart')).toBeOnTheScreen()
  expect(lockAsync.mock.calls).toEqual([['landscape']])
  expect(unlockAsync).not.toHaveBeenCalled()

  await press('Exit full screen')
  expect(lockAsync.mock.calls).toEqual([['landscape'], ['upright']])
  expect(unlockAsync).toHaveBeenCalledTimes(1)
  expect(screen.getByTestId('candle-chart')).toBeOnTheScreen()
})

test('the Multi-chart starts from a watchlist, and remembers each cell', async () => {
  await renderApp('/')
  const list = await act(() =>
    saveRecord('watchlists', { name: 'Tech', order: 0, symbols: ['AAPL', 'MSFT'] }),
  )
  const routes = {
    'GET /candles': ({ symbol }) => ({ candles: symbol === 'MSFT' ? [] : risingCandles(0, 30) }),
  }
  closeApp()
  await renderApp(`/multi-chart?list=${list.id}`, routes)

  await press('Chart 1 interval: 1D')
  await press('5m', 'radio')
  await press('Add a symbol to chart 4')
  await pass(500)
  await press(/^ACME,/)

  closeApp()
  await renderApp(`/multi-chart?list=${list.id}`, routes)
  for (const number of [1, 2, 4]) layOut(screen.getByTestId(`mini-chart-${number}-box`), 160, 300)
  await pass(20)
  expect(screen.getByLabelText('AAPL 5m candles')).toBeOnTheScreen()
  expect(screen.getByText('No 1D candles')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Add a symbol to chart 3' })).toBeOnTheScreen()
  expect(screen.getByLabelText('ACME 1D candles')).toBeOnTheScreen()
})

test('a Multi-chart cell dates its move and can be cleared, and the grid can be reset', async () => {
  const symbols = ['AAPL', 'MSFT', 'AMD', 'KO', 'F']
  const list = await saveRecord('watchlists', { name: 'Tech', order: 0, symbols })
  const quotes = [testQuote('AAPL', BEFORE_THE_OPEN)]
  await renderApp(`/multi-chart?list=${list.id}`, {
    'GET /candles': () => ({ candles: [] }),
    'GET /quotes': () => ({ quotes }),
  })
  expect(screen.getByText('Pre-market 97.00')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Reset the charts' })).toBeDisabled()

  await press('Chart 1 symbol: AAPL, +1.01% on Mar 9')
  await press('Clear this chart')
  expect(screen.getByRole('button', { name: 'Add a symbol to chart 1' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Chart 2 symbol: MSFT/ })).toBeOnTheScreen()

  await press('Reset the charts')
  await press('Reset')
  expect(screen.getByRole('button', { name: /^Chart 1 symbol: AAPL/ })).toBeOnTheScreen()
})
