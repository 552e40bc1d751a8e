// The driver would otherwise retry for two minutes, and the app gives up after ten seconds.
const TIMEOUT_MS = 8000

/** Runs `task(session)` in a transaction, again if it collides with another. */
export const inTransaction = (connection, task) =>
  connection
    .getClient()
    .withSession({ defaultTimeoutMS: TIMEOUT_MS }, (session) =>
      session.withTransaction(task, { readConcern: { level: 'snapshot' } }),
    )

/** Whether a write met a record that already has its unique key. */
export const isDuplicateKey = (error) => error.code === 11000
