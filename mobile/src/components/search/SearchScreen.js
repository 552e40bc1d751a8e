import { router } from 'expo-router'
import { useState } from 'react'
import { IconButton } from '@/src/components/common/Button'
import { Screen } from '@/src/components/common/Screen'
import { AddToListSheet } from '@/src/components/watchlists/AddToListSheet'
import { useAccount } from '@/src/context/AccountContext'
import { accountOf } from '@/src/services/createSession'
import { symbolLink } from '@/src/utils/links'
import { SymbolSearch } from './SymbolSearch'

export function SearchScreen() {
  const [adding, setAdding] = useState(null)
  // What one user typed is not left for the next.
  const account = accountOf(useAccount())
  return (
    <Screen title="Search">
      <SymbolSearch
        key={account}
        inSheet={false}
        onPick={(symbol) => router.push(symbolLink(symbol))}
        renderAction={(symbol) => (
          <IconButton
            icon="add-circle-outline"
            size={24}
            label={`Add ${symbol} to a watchlist`}
            onPress={() => setAdding(symbol)}
          />
        )}
      />
      {adding && <AddToListSheet symbol={adding} onClose={() => setAdding(null)} />}
    </Screen>
  )
}
