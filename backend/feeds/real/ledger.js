// What became of each file, so that a restart parses none of them again. Its scope holds:
//
//   content/<fingerprint>   `{ imported }` or `{ refusal, release }`
//   path/<digest>           the fingerprint that a watched path had last
//   receipt/<number>        the same for people: the newest files, with their names
import { subtle } from 'node:crypto'
import { createRequire } from 'node:module'
import { basename } from 'node:path'
import { Refusal } from '../../errors.js'
import { digest } from '../../services/digest.js'
import { toIso } from '../../times.js'

export const LEDGER = '#files'
const RECEIPTS = { from: 'receipt/', to: 'receipt/~' }
const RECEIPTS_KEPT = 200
const RELEASE = createRequire(import.meta.url)('../../../package.json').version
// A downloads folder holds private files, and the true cause may quote one.
const UNRELATED = { status: 400, message: 'it holds no option chain', isUnrelated: true }

/** Files on the server's own disk come again at every start. An import is asked for, so it is always read. */
export const isOnDisk = ({ origin }) => origin === 'file' || origin === 'watched'
export const isFile = (file) => isOnDisk(file) || file.origin === 'import'

/** A file's bytes, and all else that decides what they mean. */
export async function fingerprintOf({ bytes, name, origin, symbol, asOf, rate }) {
  const content = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex')
  return digest(JSON.stringify([content, basename(name), origin, symbol, asOf, rate]))
}

/** Answers for a file that was read before as `take` did then. Null for one that has to be read. */
export async function recallFile(market, fingerprint) {
  const [outcome] = await market.get(LEDGER, [`content/${fingerprint}`])
  const { imported, refusal, release } = outcome ?? {}
  // A later release may read what this one refused.
  if (refusal && release === RELEASE) throw new Refusal(refusal.status, refusal.message, refusal)
  return imported ? { imported: imported.map((row) => ({ ...row, changed: false })), known: true } : null
}

async function rememberOutcome(draft, { name, fingerprint }, outcome) {
  const pathKey = `path/${digest(name)}`
  // A file that is changed back is a correction, and has to be read again.
  const [previous] = await draft.get([pathKey])
  if (previous) draft.delete(`content/${previous}`)
  draft.set(pathKey, fingerprint)
  draft.set(`content/${fingerprint}`, outcome)
}

async function addReceipt(draft, receipt) {
  const keys = await draft.keys(RECEIPTS)
  const number = Number(keys.at(-1)?.slice(RECEIPTS.from.length) ?? 0) + 1
  draft.set(RECEIPTS.from + String(number).padStart(12, '0'), receipt)
  keys.slice(0, 1 - RECEIPTS_KEPT).forEach(draft.delete)
}

/** Enters a file in the ledger's draft, with what it `imported` or with its `refusal`. */
export async function recordFile(draft, file, { imported, refusal }) {
  const { name, origin } = file
  const isPrivate = origin === 'watched' && refusal?.isUnrelated
  if (isOnDisk(file)) {
    const outcome = imported ? { imported } : { refusal: isPrivate ? UNRELATED : refusal, release: RELEASE }
    await rememberOutcome(draft, file, outcome)
  }
  if (isPrivate) return
  const { message: error, needs } = refusal ?? {}
  await addReceipt(draft, { name, origin, at: toIso(file.now), imported, error, needs })
}

export const listReceipts = async (market) =>
  (await market.list(LEDGER, RECEIPTS)).map(({ value }) => value).reverse()
