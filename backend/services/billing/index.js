import { randomUUID } from 'node:crypto'
import { Refusal } from '../../errors.js'
import { toIso } from '../../times.js'
import { addMonths, latestPeriod } from './periods.js'

// A grant is kept as a receipt from a store that has no verifier, so no request can make one.
const OPERATOR = 'operator'

/**
 * A verifier asks its store about a purchase: `verify(transactionId)` resolves to `{ startsAt, expiresAt }` in ms,
 * or throws a Refusal. The sandbox has no store to ask, and takes any id for a month bought just now.
 */
const createSandboxVerifier = ({ clock }) => ({
  verify: async () => ({ startsAt: clock(), expiresAt: addMonths(clock(), 1) }),
})

/** The plan is never stored: it is what the user's receipts cover, from the stores that this server believes. */
export function createBillingService({ store, settings, clock }) {
  const verifiers = new Map(settings.sandbox ? [['sandbox', createSandboxVerifier({ clock })]] : [])

  async function paidPeriod(user) {
    const receipts = await store.receipts.listFor(user.id)
    return latestPeriod(
      receipts.filter((receipt) => receipt.store === OPERATOR || verifiers.has(receipt.store)),
    )
  }

  /** The dates are those of the latest unbroken paid period, also once it has ended. */
  async function planOf(user) {
    const period = await paidPeriod(user)
    return {
      plan: period?.expiresAt > clock() ? 'advanced' : 'free',
      planStartedAt: period && toIso(period.startsAt),
      planExpiresAt: period && toIso(period.expiresAt),
    }
  }

  return {
    planOf,
    stores: [...verifiers.keys()],

    /** The receipt moves to this user. It keeps the dates that it got when it was first sent. */
    async verify(user, { takeFromAccount, ...receipt }) {
      const verifier = verifiers.get(receipt.store)
      if (!verifier) throw new Refusal(403, `This server does not accept ${receipt.store} purchases.`)
      const holder = takeFromAccount ? null : await store.receipts.holderOf(receipt)
      if (holder?.email && holder.id !== user.id)
        throw new Refusal(409, 'This purchase belongs to another account.')
      await store.receipts.claim({
        ...receipt,
        ...(await verifier.verify(receipt.transactionId)),
        userId: user.id,
      })
      return planOf(user)
    },

    /** Adds to the time that the user has left. */
    async grant(user, months) {
      const startsAt = clock()
      const expiresAt = addMonths(Math.max(startsAt, (await paidPeriod(user))?.expiresAt ?? 0), months)
      await store.receipts.claim({
        store: OPERATOR,
        transactionId: randomUUID(),
        userId: user.id,
        startsAt,
        expiresAt,
      })
      return planOf(user)
    },
  }
}
