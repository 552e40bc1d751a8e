import { compare, hash, setRandomFallback } from 'bcryptjs'
import { getRandomBytes } from 'expo-crypto'

// Hermes has no JIT, so a higher cost would hold up every unlock for seconds.
const COST = 8

// Hermes has no Web Crypto for bcryptjs to find.
setRandomFallback(getRandomBytes)

export const passcodeHashing = { hash: (passcode) => hash(passcode, COST), compare }
