import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'
import { Button } from '@/src/components/common/Button'
import { Page } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { useNotes } from '@/src/hooks/useNotes'
import { NoteCard } from './NoteCard'

export function NotesTab({ symbol }) {
  const { notes, drafts, error } = useNotes(symbol)
  if (!notes) return <PendingState query={{ error }} />

  const open = (id) => router.push({ pathname: '/note/[id]', params: { id, symbol } })
  const create = { label: 'New note', icon: 'add', onPress: () => open(randomUUID()) }
  const cards = [
    ...drafts.map(({ id, fields }) => ({ id, ...fields })),
    ...notes.filter((note) => !drafts.some(({ id }) => id === note.id)),
  ]

  return (
    <Page>
      {cards.length === 0 ? (
        <EmptyState
          icon="document-text-outline"
          title={`No notes on ${symbol}`}
          message="Keep your research here, with a sentiment and a trend."
          action={create}
        />
      ) : (
        <Button kind="secondary" {...create} />
      )}
      {cards.map((note) => (
        <NoteCard key={note.id} note={note} onPress={() => open(note.id)} />
      ))}
    </Page>
  )
}
