import { authenticateAsync } from 'expo-local-authentication'
import { router } from 'expo-router'
import * as screenCapture from 'expo-screen-capture'
import { AppState, Platform } from 'react-native'
import { saveRecord } from '@/src/services/device'
import { readSecret } from '@/src/services/storage/secrets'
import { act, closeApp, pass, renderApp, screen } from '@/testing/renderApp'
import { press, settle, type } from '@/testing/steps'

const listeners = new Set()

beforeEach(() => {
  jest.clearAllMocks()
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
})

async function moveApp(state) {
  act(() => listeners.forEach((listener) => listener(state)))
  await settle()
}

async function leaveFor(ms) {
  await moveApp('background')
  await pass(ms)
  await moveApp('active')
}

async function turnOnLock() {
  await renderApp('/settings')
  await press('Passcode lock', 'switch')
  await type('New passcode', '2468')
  await type('Repeat passcode', '2468')
  await press('Save passcode')
}

function relaunch(url = '/') {
  closeApp()
  return renderApp(url)
}

async function enter(passcode) {
  await type('Passcode', passcode)
  await press('Unlock')
}

test('a passcode must be 4 to 6 digits typed twice, and only its bcrypt hash is stored', async () => {
  await renderApp('/settings')
  await press('Passcode lock', 'switch')
  await type('New passcode', '246')
  await press('Save passcode')
  expect(screen.getByText('Enter 4 to 6 digits.')).toBeOnTheScreen()
  await type('New passcode', '246810')
  await type('Repeat passcode', '246811')
  await press('Save passcode')
  expect(screen.getByText('The two passcodes differ.')).toBeOnTheScreen()
  await type('Repeat passcode', '246810')
  await press('Save passcode')
  expect(screen.getByRole('switch', { name: 'Passcode lock' })).toBeChecked()
  expect(await readSecret('lock')).toEqual({
    passcodeHash: expect.stringMatching(/^\$2b\$08\$.{53}$/),
    biometricEnabled: false,
    failures: 0,
  })
})

test.each(['/', '/settings', '/symbol/ACME?tab=notes', '/contract/ACME260320C00100000'])(
  'a launch at %s mounts only the lock, which opens on Watchlists',
  async (url) => {
    await saveRecord('watchlists', { name: 'Private', symbols: ['ACME'] })
    await turnOnLock()
    const { requests } = await relaunch(url)
    expect(screen.getByText('Locked')).toBeOnTheScreen()
    expect(screen.queryByText(/Private|ACME|Settings/, { includeHiddenElements: true })).toBeNull()
    expect(requests).toEqual([])

    await enter('2468')
    expect(screen).toHavePathname('/')
    expect(screen.getByRole('tab', { name: 'Private' })).toBeOnTheScreen()
  },
)

test('a link that arrives while locked opens nothing', async () => {
  await turnOnLock()
  const { requests } = await relaunch()
  act(() => router.push('/symbol/ACME'))
  await settle()
  expect(screen.getByText('Locked')).toBeOnTheScreen()
  expect(requests).toEqual([])
  await enter('2468')
  expect(screen.getByText('No watchlists yet')).toBeOnTheScreen()
})

test('five wrong passcodes bring a 60 s wait, which a relaunch does not shorten', async () => {
  await turnOnLock()
  await relaunch()
  for (let count = 0; count < 4; count++) await enter('0000')
  expect(screen.getByText('Wrong passcode. 1 try left.')).toBeOnTheScreen()
  await enter('0000')
  await pass(30_000)
  expect(screen.getByText(/Try again in 30 s/)).toBeOnTheScreen()

  await relaunch()
  await pass(59_000)
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled()
  await pass(1000)
  expect(screen.queryByText(/Too many/)).toBeNull()
  await enter('2468')
  expect(screen.getByText('No watchlists yet')).toBeOnTheScreen()
})

test('a minute in the background locks the app, and keeps the note that was being typed', async () => {
  await turnOnLock()
  act(() => router.push('/note/new?symbol=ACME'))
  await settle()
  await type('Note', 'Half a thought')
  await leaveFor(59_000)
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought')

  await leaveFor(60_000)
  expect(screen.queryByLabelText('Note', { includeHiddenElements: true })).toBeNull()
  await enter('2468')
  expect(screen.getByText('No watchlists yet')).toBeOnTheScreen()
  act(() => router.push('/symbol/ACME?tab=notes'))
  await settle()
  expect(screen.getByText('Half a thought')).toBeOnTheScreen()
})

test('the app switcher shows nothing while the lock is on; changing or removing it needs the passcode', async () => {
  const [hide, show] = Platform.select({
    ios: [screenCapture.enableAppSwitcherProtectionAsync, screenCapture.disableAppSwitcherProtectionAsync],
    android: [screenCapture.preventScreenCaptureAsync, screenCapture.allowScreenCaptureAsync],
  })
  await turnOnLock()
  expect(hide).toHaveBeenCalledTimes(1)
  await moveApp('inactive')
  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen()
  await moveApp('active')
  expect(screen.queryByTestId('privacy-cover')).toBeNull()

  await press('Change passcode')
  await type('Current passcode', '0000')
  await type('New passcode', '1357')
  await type('Repeat passcode', '1357')
  await press('Save passcode')
  expect(screen.getByText('Wrong passcode. 4 tries left.')).toBeOnTheScreen()
  await type('Current passcode', '2468')
  await press('Save passcode')

  await press('Passcode lock', 'switch')
  await type('Current passcode', '2468')
  await press('Turn off')
  expect(show).not.toHaveBeenCalled()
  await type('Current passcode', '1357')
  await press('Turn off')
  expect(show).toHaveBeenCalledTimes(1)
  await relaunch()
  expect(screen.getByText('No watchlists yet')).toBeOnTheScreen()
})

test("biometrics unlock, and fall back to our passcode, never the device's", async () => {
  await turnOnLock()
  authenticateAsync.mockResolvedValueOnce({ success: true })
  await press('Face or fingerprint', 'switch')

  await relaunch()
  expect(authenticateAsync).toHaveBeenCalledTimes(2)
  expect(authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining({ disableDeviceFallback: true }))
  expect(screen.getByLabelText('Passcode')).toBeOnTheScreen()

  authenticateAsync.mockResolvedValueOnce({ success: true })
  await press('Use face or fingerprint')
  expect(screen.getByText('No watchlists yet')).toBeOnTheScreen()
})

test('the button says that it is checking, a frame before the check holds up JavaScript', async () => {
  await turnOnLock()
  await relaunch()
  await type('Passcode', '2468')
  const frames = jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(() => 0)
  await press('Unlock')
  expect(screen.getByRole('button', { name: 'Checking…' })).toBeBusy()

  const waiting = frames.mock.calls.flat()
  frames.mockRestore()
  act(() => waiting.forEach((draw) => draw()))
  await settle()
  expect(screen.queryByText('Locked')).toBeNull()
})
