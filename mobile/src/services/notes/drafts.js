// Every keystroke in the editor goes to a draft, which ends only when its note is stored or the user discards it.
import pLimit from 'p-limit'
import { accountOf } from '@/src/services/createSession'
import { listRecords, removeRecord, saveRecord, session } from '@/src/services/device'
import { allDrafts, DRAFTS } from '@/src/services/storage/draftStore'
import { setPreference } from '@/src/services/storage/preferences'
import { changedFields, noteFromDraft } from './noteFromDraft'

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
