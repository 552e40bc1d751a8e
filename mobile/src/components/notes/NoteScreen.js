import { isSymbol, normalizeSymbol } from '@ovc/shared'
import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { DeleteSheet } from '@/src/components/common/DeleteSheet'
import { goBackOr } from '@/src/components/common/Header'
import { Screen } from '@/src/components/common/Screen'
import { PendingState } from '@/src/components/common/StateViews'
import { NotFoundScreen } from '@/src/components/frame/NotFoundScreen'
import { useNotes } from '@/src/hooks/useNotes'
import { deleteNote } from '@/src/services/notes/drafts'
import { BLANK_NOTE, editableFields } from '@/src/services/notes/noteFromDraft'
import { symbolLink } from '@/src/utils/links'
import { NoteEditor } from './NoteEditor'

function Note({ id, symbol }) {
  const { notes, drafts, error } = useNotes(symbol)
  const [deleting, setDeleting] = useState(false)
  const note = notes?.find((other) => other.id === id)
  const draft = drafts.find((other) => other.id === id)
  const base = editableFields(note ?? BLANK_NOTE)

  const leave = () => goBackOr(symbolLink(symbol, { tab: 'notes' }))
  const remove = { icon: 'trash-outline', label: 'Delete note', onPress: () => setDeleting(true) }

  return (
    <Screen title={`Note on ${symbol}`} back={leave} actions={note || draft ? [remove] : []}>
      {notes ? (
        <NoteEditor initial={draft ?? { id, symbol, base, fields: base }} onDone={leave} />
      ) : (
        <PendingState query={{ error }} />
      )}
      {deleting && (
        <DeleteSheet
          title="Delete this note?"
          message="It goes from all your synced devices."
          onDelete={() => deleteNote(id).then(leave)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Screen>
  )
}

/** An id that no note has starts a new one. */
export function NoteScreen() {
  const params = useLocalSearchParams()
  const symbol = normalizeSymbol(String(params.symbol ?? ''))
  return isSymbol(symbol) ? <Note key={params.id} id={params.id} symbol={symbol} /> : <NotFoundScreen />
}
