import { addMonths } from './periods.js'

/**
 * A verifier asks its store about a purchase: `verify(transactionId)` resolves to `{ startsAt, expiresAt }` in ms,
 * or throws a Refusal. The sandbox has no store to ask, and takes any id for a month bought just now.
 */
export const createSandboxVerifier = ({ clock }) => ({
  verify: async () => ({ startsAt: clock(), expiresAt: addMonths(clock(), 1) }),
})
