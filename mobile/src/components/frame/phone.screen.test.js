// What only a phone shows.
import { AccessibilityInfo, Dimensions, Platform, TextInput } from 'react-native'
import { showToast } from '@/src/services/toast'
import { act, closeApp, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press, settle, type } from '@/testing/steps'

const UPRIGHT = { width: 390, height: 844, scale: 3, fontScale: 1 }
const SIDEWAYS = { ...UPRIGHT, width: 844, height: 390 }

const unreachable = () => Promise.reject(refusal(null))
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat()

async function turn(window) {
  act(() => Dimensions.set({ window, screen: window }))
  await settle()
}

beforeEach(() => {
  jest.clearAllMocks()
  Dimensions.set({ window: UPRIGHT, screen: UPRIGHT })
})

test('an unknown link says so and leads to the search', async () => {
  await renderApp('/nowhere')
  expect(screen.getByText('Nothing here')).toBeOnTheScreen()
  await press('Search for a symbol')
  expect(screen).toHavePathname('/search')
})

test('turned sideways, the chart drops the tabs and keeps its series, and both come back upright', async () => {
  await renderApp('/symbol/ACME?expiry=2026-04-17')
  await turn(SIDEWAYS)
  expect(screen.queryByRole('tab', { name: 'Chain' })).toBeNull()
  expect(screen.getByTestId('max-pain-value')).toHaveTextContent('110')
  await turn(UPRIGHT)
  expect(screen.getByRole('tab', { name: 'Chain' })).toBeOnTheScreen()
  expect(screen.getByTestId('max-pain-value')).toHaveTextContent('110')
})

test('a cold start without a network shows the chart last seen, and says once that it is offline', async () => {
  const { routes } = await renderApp('/symbol/ACME?expiry=2026-04-17')
  await pass(2000)
  closeApp()

  await renderApp('/symbol/ACME', Object.fromEntries(Object.keys(routes).map((name) => [name, unreachable])))
  await pass(11_000)
  expect(screen.getByTestId('max-pain-value')).toHaveTextContent('110')
  expect(spoken().filter((words) => /^Offline/.test(words))).toHaveLength(1)
})

test("a screen reader says a banner, a failed load and a field's error", async () => {
  await renderApp('/symbol/ACME', {
    'GET /options/expiries': () => Promise.reject(refusal(500, 'It broke.')),
  })
  expect(spoken()).toContain('This could not be loaded. It broke.')
  act(() => showToast({ title: 'Saved', message: 'The list is in order.' }))
  await settle()
  expect(spoken()).toContain('Saved. The list is in order.')
  closeApp()

  await renderApp('/settings')
  await press('Passcode lock', 'switch')
  await type('New passcode', '1')
  await press('Save passcode')
  expect(spoken()).toContain('Enter 4 to 6 digits.')
})

test("a sheet's first field takes the keyboard: at once on iOS, and on Android when its window can", async () => {
  await renderApp('/settings')
  await press('Passcode lock', 'switch')
  await pass(500)
  const { autoFocus } = screen.getByLabelText('New passcode').props
  expect({ autoFocus, calls: TextInput.prototype.focus.mock.calls.length }).toEqual(
    Platform.OS === 'ios' ? { autoFocus: true, calls: 0 } : { autoFocus: false, calls: 1 },
  )
})
