import { compare, hash, setRandomFallback } from 'bcryptjs'
import { getRandomBytes } from 'expo-crypto'

// Hermes has no JIT, so a higher cost would hold up every unlock for seconds.
const COST = 8

// Hermes has no Web Crypto for bcryptjs to find.
setRandomFallback(getRandomBytes)

// On a phone bcryptjs yields only to microtasks, which hold back the frame that says it is working.
const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve))

export const passcodeHashing = {
  hash: (passcode) => nextFrame().then(() => hash(passcode, COST)),
  compare: (passcode, passcodeHash) => nextFrame().then(() => compare(passcode, passcodeHash)),
}
