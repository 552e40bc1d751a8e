import { router } from 'expo-router'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Notice } from '@/src/components/common/Notice'
import { Page, Screen } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { usePreference } from '@/src/hooks/usePreference'
import { useWatchlists } from '@/src/hooks/useWatchlists'
import { AddSymbolsSheet } from './AddSymbolsSheet'
import { ListBar } from './ListBar'
import { NewListSheet } from './ListNameForm'
import { QuoteList } from './QuoteList'

function NoLists({ onCreate }) {
  return (
    <Page contentStyle={styles.centre}>
      <View>
        <EmptyState
          icon="list-outline"
          title="No watchlists yet"
          message="Follow live prices, and open any symbol for its options volume, open interest and max pain."
          action={{ label: 'Create a watchlist', icon: 'add', onPress: onCreate, style: styles.choice }}
        />
        <Button
          kind="secondary"
          icon="search"
          label="Look up a symbol"
          onPress={() => router.navigate('/search')}
          style={[styles.choice, styles.second]}
        />
        <Button
          kind="plain"
          icon="document-attach-outline"
          label="Chart real data"
          onPress={() => router.push('/data')}
          style={styles.choice}
        />
      </View>
    </Page>
  )
}

function List({ list, onAdd }) {
  const add = { label: 'Add symbols', icon: 'add', onPress: onAdd }
  if (list.symbols.length > 0)
    return (
      <QuoteList
        listId={list.id}
        symbols={list.symbols}
        footer={<Button kind="plain" style={styles.add} {...add} />}
      />
    )
  return (
    <Page>
      <EmptyState
        icon="trending-up"
        title="No symbols yet"
        message="Add the stocks and indexes that you follow."
        action={add}
      />
    </Page>
  )
}

export function WatchlistsScreen() {
  const { lists, error } = useWatchlists()
  const [chosen, choose] = usePreference('watchlist', null)
  const [sheet, setSheet] = useState(null)
  const list = lists?.find(({ id }) => id === chosen) ?? lists?.[0]
  const create = () => setSheet('create')
  const add = () => setSheet('add')
  const close = () => setSheet(null)
  const actions = list && [
    { icon: 'swap-vertical', label: 'Manage watchlists', onPress: () => router.push('/manage-lists') },
    { icon: 'add', label: `Add to ${list.name}`, size: 26, onPress: add },
  ]

  return (
    <Screen title="Watchlists" actions={actions}>
      {!lists && <PendingState query={{ error }} />}
      {lists?.length === 0 && <NoLists onCreate={create} />}
      {list && (
        <>
          <ListBar lists={lists} list={list} onChoose={choose} onCreate={create} />
          {list.unsynced && (
            <Notice message="This list is only on this device. Settings says why it has not synced." />
          )}
          <List key={list.id} list={list} onAdd={add} />
        </>
      )}
      {sheet === 'add' && list && <AddSymbolsSheet list={list} onClose={close} />}
      {sheet === 'create' && <NewListSheet onCreated={({ id }) => choose(id)} onClose={close} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  centre: { justifyContent: 'center' },
  choice: { alignSelf: 'center', minWidth: 220, marginTop: 12 },
  second: { marginTop: -12 },
  add: { alignSelf: 'center', marginVertical: 6 },
})
