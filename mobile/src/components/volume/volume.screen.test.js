import { setStringAsync } from 'expo-clipboard'
import { written } from 'expo-file-system'
import { selectionAsync } from 'expo-haptics'
import { shareAsync } from 'expo-sharing'
import { AccessibilityInfo, Dimensions } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { createList } from '@/src/services/watchlists'
import { marketRoutes, testChain, testQuote } from '@/testing/market'
import {
  act,
  closeApp,
  fireEvent,
  layOut,
  pass,
  refusal,
  renderApp,
  screen,
  within,
} from '@/testing/renderApp'
import { press as pressNamed } from '@/testing/steps'
import { farWalls, movingPain, withMove } from '../../../../e2e/support/examples.js'

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))
jest.mock('react-native-view-shot', () => ({ captureRef: async (view) => view && 'cGljdHVyZQ==' }))
jest.mock('expo-file-system', () => {
  const files = new Map()
  class File {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`
    }
    create() {}
    write(contents, { encoding }) {
      files.set(this.uri, Buffer.from(contents, encoding).toString())
    }
  }
  return { File, Paths: { cache: 'file:///cache' }, written: files }
})

const label = () => screen.getByTestId('expiry-label')
const maxPain = () => screen.getByTestId('max-pain-value')
const tooltip = () => screen.queryByTestId('chart-tooltip')
const drawn = (testID) => screen.getByTestId(testID, { includeHiddenElements: true })
const only = (chain) => marketRoutes([chain])
const WALLED = only({ ...testChain({ expiry: '2026-03-20', ...farWalls }), underlyingPrice: 4370 })

// The stand-in market opens on 75 to 125, across a plot 302 wide.
const pointAt = (strike) => ({ x: ((strike - 75) / 50) * 302, y: 250 })

async function openChart(url = '/symbol/ACME', routes) {
  const server = await renderApp(url, routes)
  layOut(screen.getByTestId('strike-chart-box'))
  await pass(300)
  return server
}

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID))
  await pass(100)
}

async function gesture(testID, events) {
  act(() => fireGestureHandler(getByGestureTestId(testID), events))
  await pass(100)
}

describe('the expiry control', () => {
  test('steps with a tick and an announcement, and stops at the ends', async () => {
    await openChart()
    expect(screen.getByTestId('expiry-prev')).toBeDisabled()
    expect(maxPain()).toHaveTextContent('95')

    await press('expiry-next')
    expect(label()).toHaveTextContent(/Fri, Mar 20, 2026.*10 days · monthly · 2 of 3/)
    expect(maxPain()).toHaveTextContent('100')
    expect(selectionAsync).toHaveBeenCalledTimes(1)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Fri, Mar 20, 2026, 10 days · monthly · 2 of 3',
    )

    await press('expiry-next')
    expect(screen.getByTestId('expiry-next')).toBeDisabled()
  })

  test('repeats while an arrow is held, and steps on a swipe', async () => {
    await openChart()
    fireEvent(screen.getByTestId('expiry-next'), 'longPress')
    await pass(1000)
    expect(label()).toHaveTextContent(/3 of 3/)
    await gesture('expiry-swipe', [{ translationX: 0 }, { translationX: 80 }])
    await pass(1000)
    expect(label()).toHaveTextContent(/2 of 3/)
  })

  test('opens the list, whose choice is remembered', async () => {
    await openChart()
    await press('expiry-label')
    await press('expiry-row-ACME-2026-04-17')
    expect(maxPain()).toHaveTextContent('110')
    closeApp()
    await openChart()
    expect(label()).toHaveTextContent(/Apr 17/)
  })
})

describe('the strike chart', () => {
  test('a hold shows the figures of the strike under the finger', async () => {
    await openChart()
    await gesture('strike-chart-hold', [pointAt(95), pointAt(95)])
    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(
      /Strike 95.*Call volume 10.*Put OI 5,000.*Max pain 95/,
    )
  })

  test('a tap opens the tooltip, moves it, and closes it on its own bar', async () => {
    await openChart()
    const tap = (strike) => gesture('strike-chart-tap', [{ state: State.END, ...pointAt(strike) }])
    await tap(110)
    expect(tooltip()).toHaveTextContent(/Strike 110/)
    await tap(85)
    expect(tooltip()).toHaveTextContent(/Strike 85/)
    await tap(85)
    expect(tooltip()).toBeNull()
  })

  test('a wall’s tile and an edge marker bring their strike into view', async () => {
    await openChart('/symbol/ACME?metric=oi', WALLED)
    await pressNamed('Go to 5000 call 105K')
    expect(tooltip()).toHaveTextContent(/Strike 5000.*Call OI 105,300/)
    await press('put-wall')
    expect(tooltip()).toHaveTextContent(/Strike 4000.*Put OI 159,894/)
  })

  test('a link opens on its strike, metric and style, and leaves the saved style alone', async () => {
    await openChart('/symbol/ACME?strike=4001&metric=gamma&style=mixed', WALLED)
    expect(tooltip()).toHaveTextContent(/Strike 4000.*Call gamma/)
    expect(screen.getByRole('radio', { name: 'Mixed' })).toBeChecked()
    expect(screen.getByTestId('gamma-card')).toHaveTextContent(/convention, not dealers’ known positions/)
    closeApp()
    await openChart('/symbol/ACME?metric=nonsense&strike=-4')
    for (const name of ['Grouped', 'Both']) expect(screen.getByRole('radio', { name })).toBeChecked()
    expect(tooltip()).toBeNull()
  })

  test('the overview drags the window along the ladder', async () => {
    await openChart('/symbol/ACME', WALLED)
    layOut(screen.getByTestId('overview-box'), 200, 44)
    await gesture('overview-drag', [{ x: 20 }, { x: 30 }, { x: 60.25 }])
    const [from, to] = screen.getByTestId('strike-overview').props['aria-valuetext'].split(' to ').map(Number)
    expect((from + to) / 2).toBeCloseTo(4000, -0.5)
  })

  test('says why max pain moved, and each cause opens its contract', async () => {
    await openChart('/symbol/ACME', only(withMove(testChain({ expiry: '2026-03-20', ...movingPain.after }))))
    expect(screen.getByTestId('max-pain-move')).toHaveTextContent('▼ −30 since Mar 9')
    expect(screen.getByTestId('next-max-pain')).toHaveTextContent(/est\..*≈ 220.*195–220/)
    const causes = screen.getAllByTestId('pain-cause')
    expect(causes).toHaveLength(3)
    expect(causes[1]).toHaveTextContent(/220 call.*100 → 1,592.*\+1,492/)
    fireEvent.press(causes[0])
    await pass(100)
    expect(screen).toHavePathname('/contract/ACME260320C00195000')
  })

  test('several expiries have totals and no max pain, and the tooltip names them', async () => {
    await openChart('/symbol/ACME?through=all&strike=100&metric=oi')
    expect(maxPain()).toHaveTextContent('—')
    expect(screen.getByTestId('sum-calls')).toHaveTextContent('17.4K')
    expect(tooltip()).toHaveTextContent(/Call OI 5,200.*OI in Mar 20: 10K · Mar 13: 200 · Apr 17: 200/)
  })

  test('a screen reader steps through the same figures', async () => {
    await openChart()
    expect(screen.getByTestId('strike-chart').props).toMatchObject({ accessibilityRole: 'adjustable' })
    for (let step = 0; step < 2; step++)
      fireEvent(screen.getByTestId('strike-chart'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      })
    expect(screen.getByTestId('strike-chart')).toHaveAccessibilityValue({
      text: 'Strike 105, Call volume 10, Put volume 10, Call OI 100, Put OI 100, Call OI change —, Put OI change —, Max pain 95',
    })
  })

  test('old data is marked as delayed, without trusting the phone', async () => {
    const server = await openChart()
    expect(screen.queryByText('Delayed')).toBeNull()
    for (const name of Object.keys(server.routes))
      server.routes[name] = () => Promise.reject(refusal(null, 'No network'))
    await pass(62_000)
    expect(within(screen.getByTestId('quote-header')).getByText('Delayed')).toBeOnTheScreen()
    expect(maxPain()).toHaveTextContent('95')
  })
})

test('the header has one feed line, with both dates, and an implied price has no change', async () => {
  await openChart('/symbol/ACME', {
    ...only({ ...testChain({ expiry: '2026-03-20' }), volumeDate: '2026-03-09' }),
    'GET /quotes': () => ({ quotes: [testQuote('ACME', { priceIsImplied: true })] }),
  })
  expect(screen.getByTestId('feed-line')).toHaveTextContent(/Volume Mar 9 · OI Mar 10/)
  expect(screen.getByTestId('quote-header')).toHaveTextContent(/^100.00ImpliedSimulated/)
})

test('the star is filled once the symbol is on a list', async () => {
  await openChart()
  const star = () => screen.getByRole('button', { name: /^Add to a watchlist/ })
  expect(star()).toHaveAccessibleName('Add to a watchlist')
  await act(() => createList('Tech', ['ACME']))
  await pass(100)
  expect(star()).toHaveAccessibleName('Add to a watchlist, already on one')
  expect(star().findAllByProps({ name: 'star' })).not.toEqual([])
})

test('shares a picture, a CSV and a link, and says when that fails', async () => {
  await openChart('/symbol/ACME?strike=105&metric=oi')
  await pressNamed('Share')
  const file = 'file:///cache/simulated-ACME-2026-03-13-oi-2026-03-10'
  await pressNamed('Image')
  expect(shareAsync).toHaveBeenLastCalledWith(
    `${file}.png`,
    expect.objectContaining({ mimeType: 'image/png' }),
  )
  expect(written.get(`${file}.png`)).toBe('picture')
  await pressNamed('CSV')
  expect(written.get(`${file}.csv`)).toContain('\r\n95,10,10,5000,5000,,,')
  await pressNamed('Copy link')
  expect(setStringAsync).toHaveBeenLastCalledWith(
    'http://127.0.0.1:4747/symbol/ACME?feed=simulated&tab=volume&expiry=2026-03-13&root=ACME&metric=oi&style=grouped&curve=off&range=75-125&strike=105',
  )
  shareAsync.mockRejectedValueOnce(new Error('No space left.'))
  await pressNamed('CSV')
  expect(screen.getByTestId('share-outcome')).toHaveTextContent('That could not be shared. No space left.')
})

test('a tablet has the chain beside the chart, and a wall is marked in both', async () => {
  const phone = Dimensions.get('window')
  act(() => Dimensions.set({ window: { ...phone, width: 1180, height: 820 } }))
  try {
    await openChart()
    layOut(screen.getByTestId('chain-table'), 470, 600)
    await press('put-wall')
    expect(screen.getAllByTestId('expiry-label')).toHaveLength(1)
    expect(drawn('chart-mark')).toBeTruthy()
    expect(
      within(screen.getByTestId('chain-beside')).getByTestId('chain-mark', { includeHiddenElements: true }),
    ).toBeTruthy()
  } finally {
    act(() => Dimensions.set({ window: phone }))
  }
})

test('a symbol without options says so', async () => {
  await renderApp('/symbol/NONE')
  expect(screen.getByText('No listed options')).toBeOnTheScreen()
})
