import { databaseDown, Refusal } from '../errors.js'

const MONGO_UNREACHABLE =
  /^Mongo(ose)?(ServerSelection|Network|NetworkTimeout|NotConnected|TopologyClosed|PoolCleared|ServerClosed|OperationTimeout)Error$/
// A replica set that is shutting down or electing a primary.
const MONGO_IN_TRANSITION = /^(NotWritablePrimary|NotPrimary|PrimarySteppedDown|Shutdown|Interrupted)/
const SQLITE_UNAVAILABLE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY)/

const isDatabaseDown = ({ name, code, codeName }) =>
  MONGO_UNREACHABLE.test(name) || MONGO_IN_TRANSITION.test(codeName) || SQLITE_UNAVAILABLE.test(code)

// The error as the user may see it, or null for a fault of the server's own.
function asRefusal(error) {
  if (error instanceof Refusal) return error
  if (isDatabaseDown(error)) return databaseDown()
  if (error.type === 'entity.too.large') {
    return new Refusal(413, `The body is too large: the limit is ${error.limit} bytes.`)
  }
  // The parser's own message quotes the body, which may hold a password.
  if (error.type === 'entity.parse.failed') return new Refusal(400, 'The body is not valid JSON.')
  return error.status >= 400 && error.status < 500 ? new Refusal(error.status, error.message) : null
}

export function noSuchRoute(req) {
  throw new Refusal(404, `There is no route for ${req.method} ${req.path.slice(0, 200)}.`)
}

export const errorReply = (log) => (error, req, res, next) => {
  if (res.headersSent) return next(error)
  const refusal = asRefusal(error)
  if (!refusal) log(`${req.method} ${req.path} failed: ${error.stack}`)
  const { status, message, needs, reading, retryAfter } =
    refusal ?? new Refusal(500, 'Something went wrong on the server.')
  if (retryAfter || status === 503) res.set('Retry-After', String(retryAfter ?? 5))
  res.status(status).json({ success: false, message, needs, reading })
}
