/**
 * A refusal whose message is meant for the user, with the HTTP status that it answers with. Of `details`,
 * `needs` ('symbol' or 'asOf') says what would make a file readable, and `retryAfter` is in seconds.
 */
export class Refusal extends Error {
  constructor(status, message, details) {
    super(message)
    Object.assign(this, details, { status })
  }
}

export const databaseDown = () => new Refusal(503, 'The database is not available. Try again shortly.')

export function refuse(message, details) {
  throw new Refusal(400, message, details)
}

/** The file is no kind of market data, which in a downloads folder is no fault. */
export const refuseAsUnrelated = (message) => refuse(message, { isUnrelated: true })

/** A cell as a message shows it: on one line, and short. */
export const quoted = (text, length = 40) =>
  JSON.stringify(text.length > length ? `${text.slice(0, length)}…` : text)

/** Runs `read`, and says where a refusal came from. `place` is called only then. */
export function locate(place, read) {
  try {
    return read()
  } catch (error) {
    // A look ahead through the rows has already named its own.
    const where = place()
    const isLocated = where.startsWith('row ') && error.message.startsWith('row ')
    if (error instanceof Refusal && !isLocated) error.message = `${where}: ${error.message}`
    throw error
  }
}
