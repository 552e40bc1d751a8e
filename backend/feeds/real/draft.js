import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import { Refusal } from '../../errors.js'

const MAX_ATTEMPTS = 30

// One scope's edits, held back until the commit. Values are replaced, never changed in place.
function openScope(market, scope, expected) {
  const stored = new Map()
  const edited = new Map()
  const remove = []

  return {
    async get(keys) {
      const unread = keys.filter((key) => !stored.has(key))
      const values = expected !== null && unread.length > 0 ? await market.get(scope, unread) : []
      unread.forEach((key, index) => stored.set(key, values[index] ?? null))
      return keys.map((key) => edited.get(key) ?? stored.get(key))
    },
    set: (key, value) => void edited.set(key, value),
    remove: (range) => void remove.push(range),
    change() {
      const put = [...edited]
        .filter(([key, value]) => !isDeepStrictEqual(value, stored.get(key)))
        .map(([key, value]) => ({ key, value, isNew: stored.get(key) === null }))
      // A random version, unlike a counter, never comes again after a database is emptied or restored.
      return put.length > 0 ? [{ scope, expected, version: randomUUID(), put, remove }] : []
    },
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
      scopes.map((scope) => [scope, openScope(market, scope, versions.get(scope) ?? null)]),
    )
    await edit(drafts)
    const changes = [...drafts.values()].flatMap((draft) => draft.change())
    if (changes.length === 0) return false
    if (await market.commit(changes)) return true
    await sleep(Math.random() * 10 * attempt)
  }
  throw new Refusal(503, 'Other servers kept writing to the same symbol. Nothing was stored; try again.')
}
