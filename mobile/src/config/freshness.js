/** A figure older than this is marked "Delayed". */
export const DELAYED_AFTER_MS = 60_000
