import { DAY, MINUTE } from '@ovc/shared'
import pLimit from 'p-limit'
import { shareTurn } from '@/src/utils/shareTurn'
import { createStore } from '@/src/utils/createStore'

const SECRET = 'plan'
const GRACE_MS = DAY
// Phones correct their clocks by a few seconds now and then.
const CLOCK_SLACK_MS = MINUTE

/** Whose plan it is. One guest replacing another is still the same subscriber. */
const subscriberOf = (user) => user && (user.email ?? '')

/** The last verdict as it stands at `now`. Once it has `lapsed`, only a successful check brings it back. */
function aged(verdict, now) {
  if (!verdict || verdict.lapsed) return verdict
  if (now < verdict.seenAt - CLOCK_SLACK_MS) return { ...verdict, lapsed: 'clockTurnedBack' }
  const seenAt = Math.max(now, verdict.seenAt)
  return seenAt - verdict.checkedAt < GRACE_MS ? { ...verdict, seenAt } : { ...verdict, lapsed: 'unchecked' }
}

/** Why Advanced is not in force: 'free', 'expired', 'signInEnded', 'unchecked' or 'clockTurnedBack'. Null if it is. */
export function reasonWithoutPlan({ verdict, failure }, { user, needsSignIn }) {
  if (needsSignIn) return 'signInEnded'
  if (verdict?.subscriber !== subscriberOf(user)) return failure && user?.email ? 'unchecked' : 'free'
  if (verdict.plan === 'advanced') return verdict.lapsed ?? null
  return verdict.planExpiresAt ? 'expired' : 'free'
}

/**
 * The plan as this device knows it. `state` is a store of `{ ready, verdict, failure }`: the server's last verdict,
 * and the error of the last check if that failed. `onLatePurchase` hears of a purchase whose reply had been lost.
 */
export function createPlan({ billing, secrets, now = Date.now, onLatePurchase }) {
  const state = createStore({ ready: false, verdict: null, failure: null })
  // One at a time, so that a slow "free" from before a purchase cannot land after it.
  const inTurn = pLimit(1)

  async function keep(verdict, failure) {
    state.set({ ready: true, verdict, failure })
    // Without the stored copy, an offline launch has no grace; nothing else depends on it.
    await secrets.writeSecret(SECRET, verdict).catch(() => {})
  }

  async function accept({ user, plan, planExpiresAt, isLatePurchase }) {
    const time = now()
    await keep({ subscriber: subscriberOf(user), plan, planExpiresAt, checkedAt: time, seenAt: time }, null)
    if (isLatePurchase) onLatePurchase()
    return plan
  }

  const check = () =>
    billing.currentPlan().then(accept, (error) => keep(aged(state.get().verdict, now()), error))

  // With no verdict in hand it stays unready until the first check, so that no subscriber sees a paywall flash by.
  async function load() {
    const verdict = aged(await secrets.readSecret(SECRET).catch(() => null), now())
    state.set({ ready: verdict !== null && !verdict.lapsed, verdict, failure: null })
  }

  return {
    state,
    load: () => inTurn(load),
    /** Never rejects: after a failure the last verdict stands for what is left of its grace. */
    check: shareTurn(inTurn, check),
    /** Both resolve to 'free' or 'advanced', or reject with an error that is fit to show. */
    purchase: () => inTurn(() => billing.purchase().then(accept)),
    restore: (options) => inTurn(() => billing.restore(options).then(accept)),
  }
}
