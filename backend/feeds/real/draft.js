import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { Refusal } from '../../errors.js'
import { decode, encode } from './codec.js'

const MAX_ATTEMPTS = 30

const isWithin = (key, { from, to }) => key >= from && key < to

/** One scope's edits, held back until the commit. Its reads see them. Values are replaced, never changed in place. */
function openDraft(market, scope, expected) {
  // `{ bytes, value }`, or null for a key that is known to be free.
  const stored = new Map()
  // Null for a deleted key.
  const edited = new Map()
  const removed = []
  const removeFormat2 = []
  let finished

  const isRemoved = (key) => removed.some((range) => isWithin(key, range))
  const storedKeys = (range) => (expected === null ? [] : market.keys(scope, range))

  async function load(keys) {
    const unread = keys.filter((key) => !stored.has(key))
    const found = expected !== null && unread.length > 0 ? await market.get(scope, unread) : []
    unread.forEach((key, index) => stored.set(key, found[index] ? { bytes: found[index] } : null))
  }

  function valueOf(key) {
    if (edited.has(key)) return edited.get(key)
    const record = stored.get(key)
    return record && !isRemoved(key) ? (record.value ??= decode(record.bytes)) : null
  }

  async function get(keys) {
    await load(keys)
    return keys.map(valueOf)
  }

  async function keys(range) {
    const kept = (await storedKeys(range)).filter((key) => !edited.has(key) && !isRemoved(key))
    const own = [...edited.keys()].filter((key) => edited.get(key) !== null && isWithin(key, range))
    return [...kept, ...own].sort()
  }

  async function list(range, last = Infinity) {
    const wanted = (await keys(range)).slice(-last)
    return (await get(wanted)).map((value, index) => ({ key: wanted[index], value }))
  }

  function remove(range) {
    for (const key of edited.keys()) if (isWithin(key, range)) edited.delete(key)
    removed.push(range)
  }

  async function finish() {
    await load([...edited.keys()])
    const doomed = new Set((await Promise.all(removed.map(storedKeys))).flat())
    const put = []
    for (const [key, value] of edited) {
      const before = stored.get(key)
      if (value === null) {
        if (before) doomed.add(key)
        continue
      }
      doomed.delete(key)
      const bytes = encode(value)
      if (!before || !bytes.equals(before.bytes)) put.push({ key, value: bytes, isNew: !before })
    }
    if (put.length + doomed.size + removeFormat2.length === 0) return []
    // A random version, unlike a counter, never comes again after a database is emptied or restored.
    return [{ scope, expected, version: randomUUID(), put, remove: [...doomed], removeFormat2 }]
  }

  return {
    get,
    keys,
    list,
    set: (key, value) => void edited.set(key, value),
    delete: (key) => void edited.set(key, null),
    remove,
    removeFormat2: (range) => void removeFormat2.push(range),
    /** Ends the edits. Gives the change to commit in a list, which is empty if the edits come to nothing. */
    finish: () => (finished ??= finish()),
  }
}

/**
 * Runs `edit` on a Map of the scopes' drafts, and stores the result whole. If another server wrote to one of
 * them meanwhile, it starts again from what that server wrote. Says whether anything changed.
 */
export async function transact(market, scopes, edit) {
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const versions = await market.versions(scopes)
    const drafts = new Map(
      scopes.map((scope) => [scope, openDraft(market, scope, versions.get(scope) ?? null)]),
    )
    await edit(drafts)
    const changes = (await Promise.all([...drafts.values()].map((draft) => draft.finish()))).flat()
    if (changes.length === 0) return false
    if (await market.commit(changes)) return true
    await sleep(Math.random() * 10 * attempt)
  }
  throw new Refusal(503, 'Other servers kept writing to the same symbol. Nothing was stored; try again.')
}
