import { selectionAsync } from 'expo-haptics'
import { AccessibilityInfo } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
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

const label = () => screen.getByTestId('expiry-label')
const maxPain = () => screen.getByTestId('max-pain-value')

async function openChart(url = '/symbol/ACME', routes) {
  const server = await renderApp(url, routes)
  layOut(screen.getByTestId('strike-chart-box'))
  await pass(100)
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
    await gesture('strike-chart-hold', [{ x: 120 }, { x: 120 }])
    expect(screen.getByTestId('chart-tooltip')).toHaveTextContent(
      /Strike 95.*Call volume10.*Put OI5,000.*Max pain95/,
    )
  })

  test('a screen reader steps through the same figures', async () => {
    await openChart()
    expect(screen.getByTestId('strike-chart').props).toMatchObject({ accessibilityRole: 'adjustable' })
    for (let step = 0; step < 2; step++)
      fireEvent(screen.getByTestId('strike-chart'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      })
    expect(screen.getByTestId('strike-chart')).toHaveAccessibilityValue({
      text: 'Strike 105, Call volume 10, Put volume 10, Call OI 100, Put OI 100, Max pain 95',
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

test('a symbol without options says so', async () => {
  await renderApp('/symbol/NONE')
  expect(screen.getByText('No listed options')).toBeOnTheScreen()
})
