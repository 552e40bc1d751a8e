import { DAY, MINUTE } from '@ovc/shared'
import pLimit from 'p-limit'
import { accountOf } from '@/src/services/createSession'
import { shareTurn } from '@/src/utils/shareTurn'
import { createStore } from '@/src/utils/createStore'

const SECRET = 'plan'
const GRACE_MS = DAY
// Phones correct their clocks by a few seconds now and then.
const CLOCK_SLACK_MS = MINUTE

/** Whose plan it is. One guest replacing another is still the same subscriber. */
export const subscriberOf = (user) => user && accountOf({ user })

/** The last verdict as it stands at `now`; null once its grace is spent or the clock has been turned back. */
function aged(verdict, now) {
  if (!verdict || now < verdict.seenAt - CLOCK_SLACK_MS) return null
  const seenAt = Math.max(now, verdict.seenAt)
  return seenAt - verdict.checkedAt < GRACE_MS ? { ...verdict, seenAt } : null
}

/**
 * The plan as this device knows it. `state` is a store of `{ ready, verdict, failure }`: the server's last verdict
 * while it holds, and the error of the last check if that failed.
 */
export function createPlan({ billing, secrets, now = Date.now }) {
  const state = createStore({ ready: false, verdict: null, failure: null })
  // One at a time, so that a slow "free" from before a purchase cannot land after it.
  const inTurn = pLimit(1)

  async function keep(verdict, failure) {
    state.set({ ready: true, verdict, failure })
    // Without the stored copy, an offline launch has no grace; nothing else depends on it.
    await secrets.writeSecret(SECRET, verdict).catch(() => {})
  }

  async function accept({ user, plan, planExpiresAt }) {
    const time = now()
    await keep({ subscriber: subscriberOf(user), plan, planExpiresAt, checkedAt: time, seenAt: time }, null)
    return plan
  }

  const check = () =>
    billing.currentPlan().then(accept, (error) => keep(aged(state.get().verdict, now()), error))

  // With no verdict in hand it stays unready until the first check, so that no subscriber sees a paywall flash by.
  async function load() {
    const verdict = aged(await secrets.readSecret(SECRET).catch(() => null), now())
    state.set({ ready: verdict !== null, verdict, failure: null })
  }

  return {
    state,
    load: () => inTurn(load),
    /** Never rejects: after a failure the last verdict stands for what is left of its grace. */
    check: shareTurn(inTurn, check),
    /** Both resolve to 'free' or 'advanced', or reject with an error that is fit to show. */
    purchase: () => inTurn(() => billing.purchase().then(accept)),
    restore: () => inTurn(() => billing.restore().then(accept)),
  }
}
