/** A refusal whose message is meant for the user, with the HTTP status that it answers with. */
export class Refusal extends Error {
  constructor(status, message) {
    super(message)
    this.status = status
  }
}

export const databaseDown = () => new Refusal(503, 'The database is not available. Try again shortly.')
