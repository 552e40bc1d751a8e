import { lockAsync, unlockAsync } from 'expo-screen-orientation'
import { saveRecord } from '@/src/services/device'
import { risingCandles } from '@/testing/candles'
import { act, closeApp, fireEvent, layOut, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press } from '@/testing/steps'

jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 'landscape', PORTRAIT_UP: 'upright' },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}))

const CANDLES = { 'GET /candles': () => ({ candles: risingCandles(0, 30) }) }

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
  fireEvent.changeText(screen.getByLabelText('Length'), '0')
  await press('Add to chart')
  expect(screen.getByText('Enter a whole number from 2 to 500.')).toBeOnTheScreen()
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
  await openChart({
    'GET /candles': () => ({ source: 'real', candles: [] }),
    'GET /quotes': () => ({ source: 'real', quotes: [] }),
    'GET /options/expiries': () => ({ source: 'real', series: [] }),
  })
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
