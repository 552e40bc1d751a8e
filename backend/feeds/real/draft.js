import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { LRUCache } from 'lru-cache'
import { Refusal } from '../../errors.js'
import { decode, encode } from './codec.js'

const MAX_ATTEMPTS = 30
// A push needs the records that the symbol's last push wrote, so they are kept decoded, at about ten times this size.
const REMEMBERED_BYTES = 6 * 2 ** 20
const REMEMBERED_FOR_DRAFTS = 6

/** Each scope's `{ version, stored, drafts }`. It holds only while the store still has that version. */
const remembered = new LRUCache({
  maxSize: REMEMBERED_BYTES,
  sizeCalculation: ({ stored }) =>
    [...stored].reduce((sum, [key, { bytes }]) => sum + key.length + (bytes?.length ?? 0), 1),
})

const isWithin = (key, { from, to }) => key >= from && key < to

/** One scope's edits, held back until the commit. Its reads see them. Values are replaced, never changed in place. */
function openDraft(market, scope, expected) {
  const earlier = expected !== null && remembered.peek(scope)?.version === expected && remembered.peek(scope)
  // Two drafts may be open at once, and must not share it.
  remembered.delete(scope)
  const drafts = earlier ? earlier.drafts + 1 : 0
  // `{ bytes, value, usedBy }`, without bytes for a key that is known to be free.
  const stored = earlier ? earlier.stored : new Map()
  // Null for a deleted key.
  const edited = new Map()
  const wasRead = new Set()
  const removed = []
  const removeFormat2 = []
  let finished

  const isRemoved = (key) => removed.some((range) => isWithin(key, range))
  const storedKeys = (range) => (expected === null ? [] : market.keys(scope, range))

  async function load(keys) {
    const unread = keys.filter((key) => !stored.has(key))
    const found = expected !== null && unread.length > 0 ? await market.get(scope, unread) : []
    unread.forEach((key, index) => stored.set(key, { bytes: found[index], value: null, usedBy: drafts }))
    for (const key of keys) stored.get(key).usedBy = drafts
  }

  function valueOf(key) {
    if (edited.has(key)) return edited.get(key)
    const record = stored.get(key)
    return record.bytes && !isRemoved(key) ? (record.value ??= decode(record.bytes)) : null
  }

  async function get(keys) {
    await load(keys)
    for (const key of keys) wasRead.add(key)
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
    finished = null
    for (const key of edited.keys()) if (isWithin(key, range)) edited.delete(key)
    removed.push(range)
  }

  function set(key, value) {
    finished = null
    edited.set(key, value)
  }

  async function finish() {
    await load([...edited.keys()])
    const doomed = new Set((await Promise.all(removed.map(storedKeys))).flat())
    const put = []
    for (const [key, value] of edited) {
      const before = stored.get(key).bytes
      if (value === null) {
        if (before) doomed.add(key)
        continue
      }
      doomed.delete(key)
      const bytes = encode(value)
      if (!before || !bytes.equals(before)) put.push({ key, value: bytes, isNew: !before })
    }
    if (put.length + doomed.size + removeFormat2.length === 0) return []
    // A random version, unlike a counter, never comes again after a database is emptied or restored.
    return [{ scope, expected, version: randomUUID(), put, remove: [...doomed], removeFormat2 }]
  }

  function remember(change) {
    for (const key of change?.remove ?? []) stored.delete(key)
    for (const { key, value: bytes } of change?.put ?? []) {
      // What was never read, like a minute's prices, is not likely to be.
      if (wasRead.has(key)) stored.set(key, { bytes, value: edited.get(key), usedBy: drafts })
      else stored.delete(key)
    }
    for (const [key, { usedBy }] of stored) if (usedBy <= drafts - REMEMBERED_FOR_DRAFTS) stored.delete(key)
    remembered.set(scope, { version: change?.version ?? expected, stored, drafts })
  }

  return {
    get,
    keys,
    list,
    set,
    delete: (key) => set(key, null),
    /** Like `set` for a key that cannot be in use, which saves asking the store. */
    add(key, value) {
      if (!stored.has(key)) stored.set(key, { bytes: null, value: null, usedBy: drafts })
      set(key, value)
    },
    remove,
    removeFormat2(range) {
      finished = null
      removeFormat2.push(range)
    },
    /** The change to commit in a list, which is empty if the edits come to nothing. */
    finish: () => (finished ??= finish()),
    remember,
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
    if (changes.length === 0 || (await market.commit(changes))) {
      for (const [scope, draft] of drafts) draft.remember(changes.find((change) => change.scope === scope))
      return changes.length > 0
    }
    await sleep(Math.random() * 10 * attempt)
  }
  throw new Refusal(503, 'Other servers kept writing to the same symbol. Nothing was stored; try again.')
}
