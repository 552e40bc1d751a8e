// Note drafts are kept in the preferences, which a browser writes at once and which need no database.
import { preferences, setPreference } from './preferences'

export const DRAFTS = 'noteDrafts'

export const allDrafts = () => preferences.get()[DRAFTS] ?? []

const draftsOf = (account) => allDrafts().filter((draft) => draft.account === account)

function replaceEach(account, replace) {
  // In the background task the preferences are not loaded, and a write would erase every draft.
  if (draftsOf(account).length === 0) return
  return setPreference(
    DRAFTS,
    allDrafts().flatMap((draft) => (draft.account === account ? replace(draft) : draft)),
  )
}

export const draftStore = {
  of: draftsOf,
  move: (from, to) => replaceEach(from, (draft) => ({ ...draft, account: to })),
  drop: (account) => replaceEach(account, () => []),
}
