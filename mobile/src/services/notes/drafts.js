// Every keystroke in the editor goes to a draft in the preferences, which a browser writes at once and which need no
// database. A draft ends only when its note is stored or the user discards it.
import pLimit from 'p-limit'
import { accountOf } from '@/src/services/createSession'
import { listRecords, removeRecord, saveRecord, session } from '@/src/services/device'
import { preferences, setPreference } from '@/src/services/storage/preferences'
import { GUEST_ACCOUNT } from '@/src/services/storage/recordRows'
import { changedFields, noteFromDraft } from './noteFromDraft'

export const DRAFTS = 'noteDrafts'

const allDrafts = () => preferences.get()[DRAFTS] ?? []
const without = (id) => allDrafts().filter((draft) => draft.id !== id)
export const dropDraft = (id) => setPreference(DRAFTS, without(id))
const storedNote = async (id) => (await listRecords('notes')).find((note) => note.id === id)
const inTurn = pLimit(1)

/** `draft` is `{ id, symbol, base, fields }`. For a new note, `id` is only the draft's own. */
export function keepDraft(draft) {
  if (changedFields(draft).length === 0) return dropDraft(draft.id)
  const owned = { ...draft, account: accountOf(session.state.get()) }
  return setPreference(DRAFTS, [owned, ...without(draft.id)])
}

export const saveDraft = (id) =>
  inTurn(async () => {
    const draft = allDrafts().find((other) => other.id === id)
    if (!draft) return
    const stored = await storedNote(id)
    if (draft.account !== accountOf(session.state.get())) return
    await saveRecord('notes', noteFromDraft(draft, stored))
    if (allDrafts().includes(draft)) await dropDraft(id)
  })

export const deleteNote = (id) =>
  inTurn(async () => {
    if (await storedNote(id)) await removeRecord('notes', id)
    await dropDraft(id)
  })

/** Like a guest's notes, a guest's drafts move to the first account that signs in. */
export function adoptGuestDrafts(account) {
  const isGuests = (draft) => draft.account === GUEST_ACCOUNT
  if (account === GUEST_ACCOUNT || !allDrafts().some(isGuests)) return
  setPreference(
    DRAFTS,
    allDrafts().map((draft) => (isGuests(draft) ? { ...draft, account } : draft)),
  )
}

/** For an account that is being deleted. */
export const dropDraftsOf = (account) =>
  setPreference(
    DRAFTS,
    allDrafts().filter((draft) => draft.account !== account),
  )
