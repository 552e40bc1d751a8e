import { LIMITS } from '@ovc/shared'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Sheet } from '@/src/components/common/Sheet'
import { TextField } from '@/src/components/common/TextField'
import { useAttempt } from '@/src/hooks/useAttempt'
import { createList, renameList } from '@/src/services/watchlists'

/** `onSubmit(name)` stores the name; if it rejects, the message appears under the field. */
export function ListNameForm({ initial = '', action, onSubmit }) {
  const [name, setName] = useState(initial)
  const { attempt, busy, error, clearError } = useAttempt()
  const submit = () => busy || attempt(() => onSubmit(name))

  function type(text) {
    setName(text)
    clearError()
  }

  return (
    <>
      <TextField
        label="Name"
        hint={`Up to ${LIMITS.watchlistName} characters`}
        error={error?.message}
        value={name}
        onChangeText={type}
        onSubmitEditing={submit}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      <Button label={action} busy={busy} onPress={submit} />
    </>
  )
}

export function NewListSheet({ onCreated, onClose }) {
  async function create(name) {
    const list = await createList(name)
    onCreated?.(list)
    onClose()
  }
  return (
    <Sheet title="New watchlist" onClose={onClose}>
      <ListNameForm action="Create" onSubmit={create} />
    </Sheet>
  )
}

export function RenameListSheet({ list, onClose }) {
  const rename = (name) => renameList(list.id, name).then(onClose)
  return (
    <Sheet title="Rename watchlist" onClose={onClose}>
      <ListNameForm initial={list.name} action="Save" onSubmit={rename} />
    </Sheet>
  )
}
