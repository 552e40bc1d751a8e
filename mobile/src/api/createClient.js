import axios from 'axios'
import { createStore } from '@/src/utils/createStore'

const TIMEOUT_MS = 10_000
const UNAVAILABLE = [502, 503, 504]

/** `status` is null when nothing answered. `offline` also covers a server that answers but cannot serve. */
class ApiError extends Error {
  constructor(status, message, { needs, reading = false } = {}) {
    super(message)
    this.status = status
    this.needs = needs
    this.reading = reading
    this.offline = status === null || (UNAVAILABLE.includes(status) && !reading)
  }
}

function toApiError({ response }) {
  // A proxy's own 404 must not pass for the server saying that a chain is gone.
  const isStrangers = response?.status === 404 && response.data?.success !== false
  if (!response || isStrangers)
    return new ApiError(null, 'The server cannot be reached. Check your connection.')
  return new ApiError(
    response.status,
    response.data?.message ?? `The server answered with error ${response.status}.`,
    response.data ?? {},
  )
}

/**
 * An axios client that sends the `token` store's value as the bearer, unless a request sets its own.
 * `refusedToken` gets each token that is answered with a 401. A request with `operator: true` is not the account's.
 */
export function createClient(getBaseUrl) {
  const http = axios.create({ timeout: TIMEOUT_MS })
  const token = createStore(null)
  const refusedToken = createStore(null)
  const offline = createStore(false)

  http.interceptors.request.use((request) => {
    request.baseURL = getBaseUrl()
    if (token.get() && !request.operator) request.headers.set('Authorization', `Bearer ${token.get()}`, false)
    return request
  })

  http.interceptors.response.use(
    (response) => {
      // A captive portal answers 200 with a page of its own.
      offline.set(response.data?.success !== true)
      if (offline.get()) throw toApiError({})
      return response
    },
    (failure) => {
      if (axios.isCancel(failure) || !axios.isAxiosError(failure)) throw failure
      const error = toApiError(failure)
      offline.set(error.offline)
      const sent = !failure.config.operator && failure.config.headers.get('Authorization')
      if (error.status === 401 && sent) refusedToken.set(sent.replace('Bearer ', ''))
      throw error
    },
  )

  return { http, token, refusedToken, offline }
}
