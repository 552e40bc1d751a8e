import { counted } from '@ovc/shared'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Notice } from '@/src/components/common/Notice'
import { Row } from '@/src/components/common/Row'
import { Sheet } from '@/src/components/common/Sheet'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useAttempt } from '@/src/hooks/useAttempt'
import { useWatchlists } from '@/src/hooks/useWatchlists'
import { createList, toggleSymbol } from '@/src/services/watchlists'
import { ListNameForm } from './ListNameForm'

function ListChoice({ list, symbol }) {
  const { attempt, error } = useAttempt()
  const checked = list.symbols.includes(symbol)
  return (
    <>
      <Row
        role="checkbox"
        aria-checked={checked}
        aria-label={list.name}
        label={list.name}
        detail={counted(list.symbols.length, 'symbol')}
        onPress={() => attempt(() => toggleSymbol(list, symbol))}
      >
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          tone={checked ? 'primary' : 'muted'}
          size={26}
        />
      </Row>
      {error && <Notice message={error.message} />}
    </>
  )
}

function Choices({ lists, symbol, onClose }) {
  const [naming, setNaming] = useState(false)
  const create = (name) => createList(name, [symbol]).then(() => setNaming(false))
  return (
    <>
      {lists.length === 0 ? (
        <Text tone="muted">Name your first watchlist, and {symbol} will be on it.</Text>
      ) : (
        <View>
          {lists.map((list) => (
            <ListChoice key={list.id} list={list} symbol={symbol} />
          ))}
        </View>
      )}
      {naming || lists.length === 0 ? (
        <ListNameForm action="Create and add" onSubmit={create} />
      ) : (
        <>
          <Button kind="secondary" icon="add" label="New watchlist" onPress={() => setNaming(true)} />
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </>
  )
}

export function AddToListSheet({ symbol, onClose }) {
  const { lists, error } = useWatchlists()
  return (
    <Sheet title={`Add ${symbol} to a watchlist`} onClose={onClose}>
      {lists ? (
        <Choices lists={lists} symbol={symbol} onClose={onClose} />
      ) : (
        <PendingState query={{ error }} />
      )}
    </Sheet>
  )
}
