import { Refusal } from '../../errors.js'

/** The file is no kind of market data, which in a downloads folder is no fault. */
export class UnrelatedFile extends Refusal {
  constructor(message) {
    super(400, message)
  }
}

export function refuse(message) {
  throw new Refusal(400, message)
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
    if (error instanceof Refusal && !isLocated) error.message = `${where}: ${error.message}`
    throw error
  }
}
