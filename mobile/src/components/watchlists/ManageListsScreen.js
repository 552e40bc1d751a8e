import { counted, LIMITS } from '@ovc/shared'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Page, Screen } from '@/src/components/common/Screen'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useWatchlists } from '@/src/hooks/useWatchlists'
import { moveList } from '@/src/services/watchlists'
import { DeleteListSheet } from './DeleteListSheet'
import { NewListSheet } from './ListNameForm'
import { OrderRow } from './OrderRow'

function Lists({ lists }) {
  const [creating, setCreating] = useState(false)
  const [deleting, setDeleting] = useState(null)
  const count = <Text tone="muted">{`${lists.length} of ${LIMITS.watchlists}`}</Text>
  return (
    <Page>
      <Card title="Watchlists" aside={count} style={{ gap: 0 }}>
        {lists.map((list, index) => (
          <OrderRow
            key={list.id}
            id={list.id}
            label={list.name}
            detail={counted(list.symbols.length, 'symbol') + (list.unsynced ? ' · not synced' : '')}
            first={index === 0}
            last={index === lists.length - 1}
            onMove={moveList}
            onDelete={() => setDeleting(list)}
          />
        ))}
      </Card>
      <Button kind="secondary" icon="add" label="New watchlist" onPress={() => setCreating(true)} />
      {creating && <NewListSheet onClose={() => setCreating(false)} />}
      {deleting && <DeleteListSheet list={deleting} onClose={() => setDeleting(null)} />}
    </Page>
  )
}

export function ManageListsScreen() {
  const { lists, error } = useWatchlists()
  return (
    <Screen title="Manage watchlists" back>
      {lists ? <Lists lists={lists} /> : <PendingState query={{ error }} />}
    </Screen>
  )
}
