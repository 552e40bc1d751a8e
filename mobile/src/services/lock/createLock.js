import { counted } from '@ovc/shared'
import pLimit from 'p-limit'
import { createStore } from '@/src/utils/createStore'

const MAX_FAILURES = 5
const WAIT_MS = 60_000
const RELOCK_MS = 60_000
export const PASSCODE_DIGITS = { min: 4, max: 6 }

const PASSCODE = new RegExp(`^\\d{${PASSCODE_DIGITS.min},${PASSCODE_DIGITS.max}}$`)
const NO_LOCK = { passcodeHash: null, biometricEnabled: false, failures: 0 }
const MUST_WAIT = 'Too many wrong passcodes.'

export const passcodeProblem = (passcode) =>
  PASSCODE.test(passcode) ? null : `Enter ${PASSCODE_DIGITS.min} to ${PASSCODE_DIGITS.max} digits.`

function requireWellFormed(passcode) {
  const problem = passcodeProblem(passcode)
  if (problem) throw new Error(problem)
}

/**
 * The lock's rules, for one launch. `secret` is `{ read, write }`. In `state`, `status` is 'loading', 'unreadable',
 * 'locked' or 'open'. Actions run one at a time, and reject with a message for the user.
 */
export function createLock({ secret, hashing, biometrics }) {
  const state = createStore({
    status: 'loading',
    enabled: false,
    biometricEnabled: false,
    waitSeconds: 0,
    away: false,
  })
  const update = (changes) => state.set({ ...state.get(), ...changes })
  const inTurn = pLimit(1)
  const queued = (action) => inTurn.bind(null, action)
  let stored = NO_LOCK
  let waitTimer
  let leftAt = null

  function adopt(record) {
    stored = record
    update({ enabled: record.passcodeHash !== null, biometricEnabled: record.biometricEnabled })
  }

  async function store(changes) {
    const record = { ...stored, ...changes }
    await secret.write(record).catch((cause) => {
      throw new Error('This device could not save the lock. Try again.', { cause })
    })
    adopt(record)
  }

  // A count that cannot be cleared costs only tries at the next launch, so it keeps nobody out now.
  const clearFailures = () => store({ failures: 0 }).catch(() => adopt({ ...stored, failures: 0 }))

  // Counted on the monotonic clock, which nobody can set. It does not outlive the app, so a relaunch starts over.
  function wait(until = performance.now() + WAIT_MS) {
    const left = Math.max(0, until - performance.now())
    update({ waitSeconds: Math.ceil(left / 1000) })
    if (left > 0) waitTimer = setTimeout(() => wait(until), left % 1000 || 1000)
    else inTurn(clearFailures)
  }

  async function verify(passcode) {
    if (stored.failures >= MAX_FAILURES) throw new Error(MUST_WAIT)
    requireWellFormed(passcode)
    // Stored first, so that closing the app during the comparison gains no try.
    await store({ failures: stored.failures + 1 })
    if (await hashing.compare(passcode, stored.passcodeHash)) return clearFailures()
    const triesLeft = MAX_FAILURES - stored.failures
    if (triesLeft > 0) throw new Error(`Wrong passcode. ${counted(triesLeft, 'try', 'tries')} left.`)
    wait()
    throw new Error(MUST_WAIT)
  }

  async function load() {
    try {
      adopt((await secret.read()) ?? NO_LOCK)
    } catch {
      return update({ status: 'unreadable' })
    }
    if (stored.failures >= MAX_FAILURES) wait()
    update({ status: state.get().enabled ? 'locked' : 'open' })
  }

  async function unlock(passcode) {
    await verify(passcode)
    update({ status: 'open' })
  }

  async function unlockWithBiometrics() {
    if (!stored.biometricEnabled || stored.failures >= MAX_FAILURES) return
    if (!(await biometrics.confirm())) return
    await clearFailures()
    update({ status: 'open' })
  }

  async function setPasscode(passcode, current) {
    requireWellFormed(passcode)
    if (stored.passcodeHash) await verify(current)
    await store({ passcodeHash: await hashing.hash(passcode) })
  }

  async function removePasscode(current) {
    await verify(current)
    await store(NO_LOCK)
  }

  async function setBiometricEnabled(wanted) {
    if (wanted && !(await biometrics.confirm()))
      throw new Error('Your face or fingerprint was not confirmed.')
    await store({ biometricEnabled: wanted })
  }

  // The monotonic clock stops while a phone sleeps, and the wall clock can be set back, so either one locks.
  function awayTooLong() {
    const byWall = Date.now() - leftAt.wall
    return byWall < 0 || Math.max(byWall, performance.now() - leftAt.monotonic) >= RELOCK_MS
  }

  function setInFront(inFront) {
    const relock = inFront && leftAt && state.get().enabled && awayTooLong()
    leftAt = inFront ? null : (leftAt ?? { wall: Date.now(), monotonic: performance.now() })
    update({ away: !inFront, ...(relock && { status: 'locked' }) })
  }

  return {
    state,
    load: queued(load),
    unlock: queued(unlock),
    unlockWithBiometrics: queued(unlockWithBiometrics),
    setPasscode: queued(setPasscode),
    removePasscode: queued(removePasscode),
    setBiometricEnabled: queued(setBiometricEnabled),
    biometricsAvailable: biometrics.available,
    setInFront,
    close: () => clearTimeout(waitTimer),
  }
}
