import { useAccount } from '@/src/context/AccountContext'
import { accountOf } from '@/src/services/createSession'
import { DRAFTS } from '@/src/services/storage/draftStore'
import { useRecords } from './useRecords'
import { usePreference } from './usePreference'

const newestFirst = (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)

/** A symbol's stored `notes`, last edited first and undefined until they are read, and its unsaved `drafts`. */
export function useNotes(symbol) {
  const account = accountOf(useAccount())
  const { records, error } = useRecords('notes')
  const [drafts] = usePreference(DRAFTS, [])
  return {
    notes: records?.filter((note) => note.symbol === symbol).sort(newestFirst),
    drafts: drafts.filter((draft) => draft.symbol === symbol && draft.account === account),
    error,
  }
}
