import { isSymbol, normalizeSymbol } from '@ovc/shared'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { memo, useCallback, useState } from 'react'
import { View } from 'react-native'
import { ChainTab } from '@/src/components/chain/ChainTab'
import { Screen } from '@/src/components/common/Screen'
import { TextTabs } from '@/src/components/common/TextTabs'
import { OptionsGate } from '@/src/components/expiry/OptionsGate'
import { NotFoundScreen } from '@/src/components/frame/NotFoundScreen'
import { IvTab } from '@/src/components/iv/IvTab'
import { NotesTab } from '@/src/components/notes/NotesTab'
import { ChartTab } from '@/src/components/stockChart/ChartTab'
import { VolumeTab } from '@/src/components/volume/VolumeTab'
import { AddToListSheet } from '@/src/components/watchlists/AddToListSheet'
import { ExpiryProvider, useExpiry } from '@/src/context/ExpiryContext'
import { useQuote } from '@/src/hooks/market'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { createStore } from '@/src/utils/createStore'
import { CompactTitle } from './CompactTitle'
import { QuoteHeader } from './QuoteHeader'

// A tab with `ownBar` takes the whole of a sideways screen, and brings the way back itself.
const TABS = [
  { value: 'volume', label: 'Options Volume', Body: VolumeTab, needsOptions: true, ownBar: true },
  { value: 'chain', label: 'Chain', Body: ChainTab, needsOptions: true, ownBar: true },
  { value: 'chart', label: 'Chart', Body: ChartTab },
  { value: 'notes', label: 'Notes', Body: NotesTab },
  { value: 'iv', label: 'IV', Body: IvTab, needsOptions: true },
]

function SidewaysBar({ symbol, tab, children }) {
  const styles = useStyles(symbolStyles)
  const { series } = useExpiry()
  if (tab.ownBar && series) return null
  return (
    <View style={styles.sideways}>
      <CompactTitle symbol={symbol} />
      <View style={styles.fill}>{children}</View>
    </View>
  )
}

const SymbolDetail = memo(function SymbolDetail({ symbol, tab, strike }) {
  const styles = useStyles(symbolStyles)
  const navigation = useNavigation()
  const landscape = useLandscape()
  const name = useQuote(symbol).data?.quotes[0]?.name
  const [adding, setAdding] = useState(false)
  // Kept here, so that a look at another tab does not lose the trader's place in the chart.
  const [strikeWindow] = useState(() => createStore(null))

  const openTab = useCallback((value, at) => navigation.setParams({ tab: value, strike: at }), [navigation])
  const tabs = <TextTabs label="Views" options={TABS} value={tab.value} onChange={openTab} />
  const body = <tab.Body symbol={symbol} strike={strike} strikeWindow={strikeWindow} onOpenTab={openTab} />

  return (
    <Screen
      back
      bare={landscape}
      title={symbol}
      subtitle={name === symbol ? undefined : name}
      actions={[{ icon: 'star-outline', label: 'Add to a watchlist', onPress: () => setAdding(true) }]}
    >
      {landscape ? (
        <SidewaysBar symbol={symbol} tab={tab}>
          {tabs}
        </SidewaysBar>
      ) : (
        <>
          <QuoteHeader symbol={symbol} />
          {tabs}
        </>
      )}
      <View style={styles.fill}>{tab.needsOptions ? <OptionsGate>{body}</OptionsGate> : body}</View>
      {adding && <AddToListSheet symbol={symbol} onClose={() => setAdding(false)} />}
    </Screen>
  )
})

export function SymbolScreen() {
  const params = useLocalSearchParams()
  const symbol = normalizeSymbol(String(params.symbol))
  if (!isSymbol(symbol)) return <NotFoundScreen message={`"${params.symbol}" is not a symbol.`} />

  const tab = TABS.find(({ value }) => value === params.tab) ?? TABS[0]
  return (
    <ExpiryProvider
      key={symbol}
      symbol={symbol}
      expiry={params.expiry?.toString()}
      root={params.root?.toString().toUpperCase()}
    >
      <SymbolDetail symbol={symbol} tab={tab} strike={Number(params.strike) || undefined} />
    </ExpiryProvider>
  )
}

const symbolStyles = ({ colors }) => ({
  fill: { flex: 1 },
  sideways: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
})
