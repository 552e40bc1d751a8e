import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { createLock, passcodeProblem } from './createLock'

const DAY_MS = 86_400_000

beforeEach(() => vi.useFakeTimers())
afterEach(() => vi.useRealTimers())

/** A phone whose keychain outlives each launch. */
function phone() {
  const device = {
    saved: null,
    secret: {
      read: vi.fn(async () => device.saved),
      write: vi.fn(async (record) => void (device.saved = record)),
    },
    hashing: {
      hash: async (passcode) => `hash of ${passcode}`,
      compare: vi.fn(async (passcode, hash) => hash === `hash of ${passcode}`),
    },
    biometrics: { confirm: vi.fn(async () => true) },
    async launch() {
      device.lock?.close()
      device.lock = createLock(device)
      await device.lock.load()
      return device.lock
    },
    state: () => device.lock.state.get(),
  }
  return device
}

async function lockedPhone({ biometricEnabled = false } = {}) {
  const device = phone()
  await (await device.launch()).setPasscode('2468')
  await device.lock.setBiometricEnabled(biometricEnabled)
  await device.launch()
  return device
}

async function fail(device, times, action = device.lock.unlock) {
  for (let count = 0; count < times; count++) await expect(action('0000')).rejects.toThrow(/wrong passcode/i)
}

test.each(['1234', '12345', '000000'])('%s is a passcode', (passcode) => {
  expect(passcodeProblem(passcode)).toBeNull()
})

test.each(['', '123', '1234567', '12a4', '1234\n', '１２３４'])(
  '%j is refused as a passcode',
  async (passcode) => {
    const device = phone()
    await expect((await device.launch()).setPasscode(passcode)).rejects.toThrow('Enter 4 to 6 digits.')
    expect(device.saved).toBeNull()
  },
)

describe('at launch', () => {
  test('nothing is open before the secret is read', () => {
    expect(createLock(phone()).state.get().status).toBe('loading')
  })

  test('the app is open without a passcode, and locked with one', async () => {
    const device = phone()
    await device.launch()
    expect(device.state()).toMatchObject({ status: 'open', enabled: false })
    await device.lock.setPasscode('2468')
    expect(device.state()).toMatchObject({ status: 'open', enabled: true })
    await device.launch()
    expect(device.state().status).toBe('locked')
    await device.lock.unlock('2468')
    expect(device.state().status).toBe('open')
  })

  test('a secret that cannot be read keeps the app closed until it can', async () => {
    const device = await lockedPhone()
    device.secret.read.mockRejectedValueOnce(new Error('keychain'))
    await device.launch()
    expect(device.state().status).toBe('unreadable')
    await device.lock.load()
    expect(device.state().status).toBe('locked')
  })
})

describe('wrong passcodes', () => {
  test('the fifth starts a 60 s wait, in which even the right one is refused', async () => {
    const device = await lockedPhone()
    await fail(device, 3)
    await expect(device.lock.unlock('0000')).rejects.toThrow('Wrong passcode. 1 try left.')
    expect(device.state().waitSeconds).toBe(0)
    await fail(device, 1)
    expect(device.state().waitSeconds).toBe(60)

    await vi.advanceTimersByTimeAsync(59_999)
    await expect(device.lock.unlock('2468')).rejects.toThrow('Too many')
    expect(device.state()).toMatchObject({ status: 'locked', waitSeconds: 1 })
    await vi.advanceTimersByTimeAsync(1)
    await device.lock.unlock('2468')
    expect(device.state()).toMatchObject({ status: 'open', waitSeconds: 0 })
  })

  test('a right one clears the count, even as the fifth', async () => {
    const device = await lockedPhone()
    await fail(device, 4)
    await device.lock.unlock('2468')
    await device.launch()
    await expect(device.lock.unlock('0000')).rejects.toThrow('4 tries left')
  })

  test('too few digits cost no try', async () => {
    const device = await lockedPhone()
    await expect(device.lock.unlock('24')).rejects.toThrow('Enter 4 to 6 digits.')
    expect(device.saved.failures).toBe(0)
  })

  test('a try counts even if the app is closed during the comparison', async () => {
    const device = await lockedPhone()
    await fail(device, 4)
    device.hashing.compare.mockReturnValueOnce(new Promise(() => {}))
    device.lock.unlock('1111')
    await vi.advanceTimersByTimeAsync(0)
    await device.launch()
    expect(device.state().waitSeconds).toBe(60)
  })

  test('a try that cannot be stored is not compared', async () => {
    const device = await lockedPhone()
    device.secret.write.mockRejectedValueOnce(new Error('full'))
    await expect(device.lock.unlock('2468')).rejects.toThrow('could not save')
    expect(device.hashing.compare).not.toHaveBeenCalled()
  })

  test('tries sent at once are counted one by one', async () => {
    const device = await lockedPhone()
    await Promise.allSettled([...Array(9).fill('0000'), '2468'].map((code) => device.lock.unlock(code)))
    expect(device.hashing.compare).toHaveBeenCalledTimes(5)
    expect(device.state().status).toBe('locked')
  })

  test('a relaunch starts the wait over, and a wait that was served stays served', async () => {
    const device = await lockedPhone()
    await fail(device, 5)
    await vi.advanceTimersByTimeAsync(30_000)
    await device.launch()
    expect(device.state().waitSeconds).toBe(60)
    await vi.advanceTimersByTimeAsync(60_000)
    await device.launch()
    await expect(device.lock.unlock('0000')).rejects.toThrow('4 tries left')
  })

  test.each([DAY_MS, -DAY_MS])('moving the clock by %i ms changes no wait', async (shift) => {
    const device = await lockedPhone()
    await fail(device, 5)
    vi.setSystemTime(Date.now() + shift)
    await vi.advanceTimersByTimeAsync(10_000)
    expect(device.state().waitSeconds).toBe(50)
    await device.launch()
    await expect(device.lock.unlock('2468')).rejects.toThrow('Too many')
  })
})

describe('changing or removing the passcode', () => {
  test('needs the current one', async () => {
    const device = await lockedPhone({ biometricEnabled: true })
    await expect(device.lock.setPasscode('1357')).rejects.toThrow()
    await expect(device.lock.setPasscode('1357', '0000')).rejects.toThrow('Wrong passcode')
    await device.lock.setPasscode('1357', '2468')
    await expect(device.lock.removePasscode('2468')).rejects.toThrow('Wrong passcode')
    await device.lock.removePasscode('1357')
    await device.launch()
    expect(device.state()).toMatchObject({ status: 'open', enabled: false, biometricEnabled: false })
  })

  test('shares the count of failures with the lock screen', async () => {
    const device = await lockedPhone()
    await fail(device, 2)
    await fail(device, 3, device.lock.removePasscode)
    await expect(device.lock.removePasscode('2468')).rejects.toThrow('Too many')
    expect(device.state()).toMatchObject({ enabled: true, waitSeconds: 60 })
  })
})

describe('biometrics', () => {
  test('unlock only once turned on, and only when confirmed', async () => {
    const off = await lockedPhone()
    await off.lock.unlockWithBiometrics()
    expect(off.state().status).toBe('locked')

    const on = await lockedPhone({ biometricEnabled: true })
    on.biometrics.confirm.mockResolvedValueOnce(false)
    await on.lock.unlockWithBiometrics()
    expect(on.state().status).toBe('locked')
    await on.lock.unlockWithBiometrics()
    expect(on.state().status).toBe('open')
  })

  test('are not turned on without a confirmation', async () => {
    const device = await lockedPhone()
    device.biometrics.confirm.mockResolvedValueOnce(false)
    await expect(device.lock.setBiometricEnabled(true)).rejects.toThrow('not confirmed')
    expect(device.saved.biometricEnabled).toBe(false)
  })

  test('do not skip the wait', async () => {
    const device = await lockedPhone({ biometricEnabled: true })
    await fail(device, 5)
    await device.lock.unlockWithBiometrics()
    expect(device.state().status).toBe('locked')
  })
})

describe('back from the background', () => {
  const awake = (ms) => () => vi.advanceTimersByTime(ms)
  const wallOnly = (ms) => () => vi.setSystemTime(Date.now() + ms)

  test.each([
    ['59 s', 'open', [awake(59_000)]],
    ['a minute', 'locked', [awake(60_000)]],
    ['a minute of sleep, which stops the monotonic clock', 'locked', [wallOnly(60_000)]],
    ['a minute that the clock was set back to hide', 'locked', [awake(60_000), wallOnly(-50_000)]],
    ['the clock was set to before leaving', 'locked', [wallOnly(-DAY_MS)]],
  ])('after %s the app is %s', async (_, status, steps) => {
    const { lock, state } = await lockedPhone()
    await lock.unlock('2468')
    lock.setInFront(false)
    steps.forEach((step) => step())
    // iOS reports "inactive" again on the way back.
    lock.setInFront(false)
    lock.setInFront(true)
    expect(state()).toMatchObject({ status, away: false })
  })

  test('an app without a passcode stays open', async () => {
    const lock = await phone().launch()
    lock.setInFront(false)
    vi.advanceTimersByTime(DAY_MS)
    lock.setInFront(true)
    expect(lock.state.get().status).toBe('open')
  })
})
