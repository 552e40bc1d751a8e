/**
 * A refusal whose message is meant for the user, with the HTTP status that it answers with. Of `details`,
 * `needs` ('symbol' or 'asOf') says what would make a file readable, `retryAfter` is in seconds, and
 * `isUnrelated` marks a file that is no kind of market data, which in a downloads folder is no fault.
 */
export class Refusal extends Error {
  constructor(status, message, details) {
    super(message)
    Object.assign(this, details, { status })
  }
}

export const databaseDown = () => new Refusal(503, 'The database is not available. Try again shortly.')

export const stillReading = () =>
  new Refusal(503, 'The server is still reading its files.', { reading: true })

export function refuse(message, details) {
  throw new Refusal(400, message, details)
}

/** A cell as a message shows it: on one line, and short. */
export const quoted = (text) => JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text)

/** Runs `read`, and says where a refusal came from. `place` is called only then. */
export function locate(place, read) {
  try {
    return read()
  } catch (error) {
    // A look ahead through the rows has already named its own.
    const where = place()
    const isLocated = where.startsWith('row ') && error.message.startsWith('row ')
    // What a file `needs`, it lacks as a whole.
    if (error instanceof Refusal && !isLocated && !error.needs) error.message = `${where}: ${error.message}`
    throw error
  }
}
