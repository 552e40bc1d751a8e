import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

// One of OWASP's equivalent scrypt settings; it takes 32 MB. Each hash names its own, so these can be raised.
const COST = { N: 2 ** 15, r: 8, p: 3 }
const KEY_BYTES = 32

// Keyboards differ in how they encode an accented letter.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize(), salt, KEY_BYTES, { ...cost, maxmem: 256 * cost.N * cost.r })

const encode = ({ N, r, p }, salt, key) => ['scrypt', N, r, p, salt, key.toString('base64url')].join('$')
const newSalt = () => randomBytes(16).toString('base64url')

/** Matches no password, and takes as long to check as a real hash. */
export const decoyHash = (cost = COST) => encode(cost, newSalt(), randomBytes(KEY_BYTES))

export async function hashPassword(password, cost = COST) {
  const salt = newSalt()
  return encode(cost, salt, await derive(password, salt, cost))
}

export async function passwordMatches(password, hash) {
  const [, N, r, p, salt, key] = hash.split('$')
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) })
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'))
}
