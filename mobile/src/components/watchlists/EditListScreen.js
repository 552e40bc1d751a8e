import { LIMITS } from '@ovc/shared'
import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { DeleteSheet } from '@/src/components/common/DeleteSheet'
import { goBack } from '@/src/components/common/Header'
import { Page } from '@/src/components/common/Screen'
import { Text } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { moveSymbol, removeSymbol } from '@/src/services/watchlists'
import { AddSymbolsSheet } from './AddSymbolsSheet'
import { DeleteListSheet } from './DeleteListSheet'
import { LinkedListScreen } from './LinkedListScreen'
import { RenameListSheet } from './ListNameForm'
import { OrderRow } from './OrderRow'

function Symbols({ list }) {
  const { id, name, symbols } = list
  const [deleting, setDeleting] = useState(null)
  const move = useCallback((symbol, to) => moveSymbol(id, symbol, to), [id])
  const count = <Text tone="muted">{`${symbols.length} of ${LIMITS.watchlistSymbols}`}</Text>
  return (
    <Card title="Symbols" aside={count} style={styles.rows}>
      {symbols.map((symbol, index) => (
        <OrderRow
          key={symbol}
          id={symbol}
          label={symbol}
          first={index === 0}
          last={index === symbols.length - 1}
          onMove={move}
          onDelete={setDeleting}
        />
      ))}
      {deleting && (
        <DeleteSheet
          title={`Delete ${deleting} from ${name}?`}
          message="Your notes on it stay."
          onDelete={() => removeSymbol(id, deleting)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Card>
  )
}

function Editor({ list }) {
  const [sheet, setSheet] = useState(null)
  const close = () => setSheet(null)
  return (
    <Page>
      <Card title={list.name}>
        <View style={styles.actions}>
          <Button kind="secondary" label="Rename" onPress={() => setSheet('rename')} style={styles.action} />
          <Button
            kind="danger"
            label="Delete list"
            onPress={() => setSheet('delete')}
            style={styles.action}
          />
        </View>
      </Card>
      <Button kind="secondary" icon="add" label="Add symbols" onPress={() => setSheet('add')} />
      <Symbols list={list} />
      {sheet === 'add' && <AddSymbolsSheet list={list} onClose={close} />}
      {sheet === 'rename' && <RenameListSheet list={list} onClose={close} />}
      {sheet === 'delete' && <DeleteListSheet list={list} onDeleted={goBack} onClose={close} />}
    </Page>
  )
}

export const EditListScreen = () => <LinkedListScreen title="Edit watchlist" component={Editor} />

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
  action: { flexGrow: 1, flexBasis: 110 },
  rows: { gap: 0 },
})
