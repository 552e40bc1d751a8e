import { isSymbol, normalizeSymbol } from '@ovc/shared'
import { useLocalSearchParams } from 'expo-router'
import { memo, useState } from 'react'
import { View } from 'react-native'
import { ChainTab } from '@/src/components/chain/ChainTab'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Screen } from '@/src/components/common/Screen'
import { TextTabs } from '@/src/components/common/TextTabs'
import { OptionsGate } from '@/src/components/expiry/OptionsGate'
import { NotFoundScreen } from '@/src/components/frame/NotFoundScreen'
import { IvTab } from '@/src/components/iv/IvTab'
import { NotesTab } from '@/src/components/notes/NotesTab'
import { ChartTab } from '@/src/components/stockChart/ChartTab'
import { VolumeTab } from '@/src/components/volume/VolumeTab'
import { AddToListSheet } from '@/src/components/watchlists/AddToListSheet'
import { TOUCH_TARGET } from '@/src/config/theme'
import { ExpiryProvider, useExpiry } from '@/src/context/ExpiryContext'
import { useQuote } from '@/src/hooks/market'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { createStore } from '@/src/utils/createStore'
import { CompactTitle } from './CompactTitle'
import { QuoteHeader } from './QuoteHeader'
import { useOpenTab, VIEWS } from './views'

const BODIES = { volume: VolumeTab, chain: ChainTab, chart: ChartTab, notes: NotesTab, iv: IvTab }

function SidewaysBar({ symbol, tab, children }) {
  const styles = useStyles(symbolStyles)
  const { series } = useExpiry()
  const { data } = useQuote(symbol)
  if (tab.ownBar && series) return null
  return (
    <>
      <View style={styles.sideways}>
        <CompactTitle symbol={symbol} />
        <View style={styles.fill}>{children}</View>
      </View>
      {data?.quotes[0] && <FeedLine source={data.source} time={data.quotes[0].time} style={styles.feed} />}
    </>
  )
}

const SymbolDetail = memo(function SymbolDetail({ symbol, tab, strike }) {
  const styles = useStyles(symbolStyles)
  const landscape = useLandscape()
  const name = useQuote(symbol).data?.quotes[0]?.name
  const [adding, setAdding] = useState(false)
  // Kept here, so that a look at another tab does not lose the trader's place in the chart.
  const [strikeWindow] = useState(() => createStore(null))

  const openTab = useOpenTab()
  const Body = BODIES[tab.value]
  const tabs = <TextTabs label="Views" options={VIEWS} value={tab.value} onChange={openTab} />
  const body = <Body symbol={symbol} strike={strike} strikeWindow={strikeWindow} />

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

  const tab = VIEWS.find(({ value }) => value === params.tab) ?? VIEWS[0]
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
  feed: { paddingLeft: TOUCH_TARGET, backgroundColor: colors.card },
  sideways: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
})
