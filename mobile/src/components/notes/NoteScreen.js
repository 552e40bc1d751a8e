import { isSymbol, normalizeSymbol } from '@ovc/shared'
import { useLocalSearchParams } from 'expo-router'
import { Screen } from '@/src/components/common/Screen'
import { PendingState } from '@/src/components/common/StateViews'
import { NotFoundScreen } from '@/src/components/frame/deadEnds'
import { useAccount } from '@/src/context/AccountContext'
import { useNotes } from '@/src/hooks/useNotes'
import { accountOf } from '@/src/services/createSession'
import { BLANK_NOTE, editableFields } from '@/src/services/notes/noteFromDraft'
import { NoteEditor } from './NoteEditor'

function Note({ id, symbol }) {
  const { notes, drafts, error } = useNotes(symbol)
  const title = `Note on ${symbol}`
  if (!notes) {
    return (
      <Screen title={title} back>
        <PendingState query={{ error }} />
      </Screen>
    )
  }
  const note = notes.find((other) => other.id === id)
  const base = editableFields(note ?? BLANK_NOTE)
  const draft = drafts.find((other) => other.id === id) ?? { id, symbol, base, fields: base }
  return <NoteEditor title={title} initial={draft} isStored={Boolean(note)} />
}

/** An id that no note has starts a new one. */
export function NoteScreen() {
  const params = useLocalSearchParams()
  const account = accountOf(useAccount())
  const symbol = normalizeSymbol(String(params.symbol ?? ''))
  return isSymbol(symbol) ? (
    <Note key={`${account} ${params.id}`} id={params.id} symbol={symbol} />
  ) : (
    <NotFoundScreen />
  )
}
