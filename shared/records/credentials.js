import { fitsLength, LIMITS } from './limits.js'

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/

export const normalizeEmail = (email) => email.trim().toLowerCase()

/** Each gives a message for the user, or null. */
export function emailProblem(email) {
  const address = normalizeEmail(email)
  return address.length <= LIMITS.email && EMAIL.test(address)
    ? null
    : 'Enter an email such as name@example.com.'
}

export function passwordProblem(password) {
  const { passwordMin, passwordMax } = LIMITS
  const fits = fitsLength(password, passwordMax) && !fitsLength(password, passwordMin - 1)
  return fits ? null : `A password has ${passwordMin} to ${passwordMax} characters.`
}
