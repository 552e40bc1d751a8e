import Joi from 'joi'

const DEFAULT_REQUESTS_PER_MINUTE = 6000

const text = Joi.string().trim().empty('')
const splitList = (list) => list.split(/[\s,]+/).filter(Boolean)

function parseOrigin(origin) {
  if (/^https?:\/\//i.test(origin) && URL.canParse(origin)) return new URL(origin).origin
  throw new Error(`CORS_ORIGINS must list origins such as https://app.example.com, not "${origin}".`)
}

const address = Joi.alternatives(Joi.string().ip(), Joi.valid('loopback', 'linklocal', 'uniquelocal'))

// Express's own `true` believes any X-Forwarded-For, so here it means one proxy.
function parseTrustProxy(value = 'false') {
  if (value === 'false' || value === '0') return false
  if (value === 'true') return 1
  if (/^\d+$/.test(value)) return Number(value)
  const addresses = splitList(value)
  if (addresses.every((item) => !address.validate(item).error)) return addresses
  throw new Error('TRUST_PROXY must be the number of proxies in front of the server, or their addresses.')
}

const variables = Joi.object({
  NODE_ENV: text,
  // Joi's own message would print the value, password and all.
  DATABASE_URL: text
    .pattern(/^mongodb(\+srv)?:\/\//)
    .message('DATABASE_URL must start with mongodb:// or mongodb+srv://.'),
  FEED_TOKEN: text,
  POLL_HEADER: text,
  POLL_KEY: text,
  TRUST_PROXY: text,
  CORS_ORIGINS: text.default(''),
  RATE_LIMIT: Joi.number().integer().min(1).empty('').default(DEFAULT_REQUESTS_PER_MINUTE),
}).prefs({ stripUnknown: true, errors: { wrap: { label: false } } })

/** The server's settings, from its flags and environment variables. Throws a one-line error for a bad one. */
export function readSettings({ sandbox = false, host } = {}, env = process.env) {
  const { error, value } = variables.validate({ ...env })
  if (error) throw new Error(error.message)
  if (sandbox && value.NODE_ENV === 'production') {
    throw new Error('--sandbox gives the paid plan away, so it is refused when NODE_ENV is production.')
  }
  return {
    sandbox,
    host,
    databaseUrl: value.DATABASE_URL,
    feedToken: value.FEED_TOKEN,
    pollHeader: value.POLL_HEADER,
    pollKey: value.POLL_KEY,
    trustProxy: parseTrustProxy(value.TRUST_PROXY),
    corsOrigins: splitList(value.CORS_ORIGINS).map(parseOrigin),
    requestsPerMinute: value.RATE_LIMIT,
  }
}
