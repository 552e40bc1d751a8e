import { isSymbol, normalizeSymbol } from '@ovc/shared'
import { useLocalSearchParams, useNavigation } from 'expo-router'
import { memo, useEffect, useState } from 'react'
import { View } from 'react-native'
import { FEED_NAMES, switchFeed } from '@/src/components/common/FeedLine'
import { Screen } from '@/src/components/common/Screen'
import { TextTabs } from '@/src/components/common/TextTabs'
import { OptionsGate, useHasSeries } from '@/src/components/expiry/OptionsGate'
import { NotFoundScreen } from '@/src/components/frame/deadEnds'
import { createPlace } from '@/src/components/volume/ChartContext'
import { VolumeTab } from '@/src/components/volume/VolumeTab'
import { AddToListSheet } from '@/src/components/watchlists/AddToListSheet'
import { useListSteps } from '@/src/components/watchlists/useListSteps'
import { TOUCH_TARGET } from '@/src/config/theme'
import { ExpiryProvider } from '@/src/context/ExpiryContext'
import { useFeedSource } from '@/src/hooks/feedStatus'
import { useSymbolName } from '@/src/hooks/market'
import { useLandscape } from '@/src/hooks/useLandscape'
import { afterPaint } from '@/src/hooks/useSettled'
import { useStore } from '@/src/hooks/useStore'
import { useStyles } from '@/src/hooks/useStyles'
import { useWatchlists } from '@/src/hooks/useWatchlists'
import { CompactTitle } from './CompactTitle'
import { ChainTab, ChartTab, IvTab, NotesTab } from '@/src/components/frame/laterParts'
import { QuoteFeedLine, QuoteHeader } from './QuoteHeader'
import { useOpenTab, VIEWS } from './views'

const BODIES = { volume: VolumeTab, chain: ChainTab, chart: ChartTab, notes: NotesTab, iv: IvTab }

function SidewaysBar({ symbol, tab, children }) {
  const styles = useStyles(symbolStyles)
  if (useHasSeries() && tab.ownBar) return null
  return (
    <>
      <View style={styles.sideways}>
        <CompactTitle symbol={symbol} />
        <View style={styles.fill}>{children}</View>
      </View>
      <QuoteFeedLine symbol={symbol} style={styles.feed} />
    </>
  )
}

const SymbolDetail = memo(function SymbolDetail({ symbol, tab, strike }) {
  const styles = useStyles(symbolStyles)
  const landscape = useLandscape()
  const name = useSymbolName(symbol)
  const isListed = useWatchlists().lists?.some(({ symbols }) => symbols.includes(symbol))
  const [adding, setAdding] = useState(false)
  const [place] = useState(createPlace)
  const isChart = tab.value === 'volume'
  useEffect(() => {
    if (isChart && strike) place.chosen.set({ strike, show: 'jump' })
  }, [place, isChart, strike])

  const star = {
    icon: isListed ? 'star' : 'star-outline',
    label: isListed ? 'Add to a watchlist, already on one' : 'Add to a watchlist',
    onPress: () => setAdding(true),
  }
  const actions = [...useListSteps(symbol), ...useStore(place.actions), star]
  const openTab = useOpenTab()
  const Body = BODIES[tab.value]
  const tabs = <TextTabs label="Views" options={VIEWS} value={tab.value} onChange={openTab} />
  const body = <Body symbol={symbol} strike={strike} place={isChart ? place : place.chain} />

  return (
    <Screen
      back
      bare={landscape}
      title={symbol}
      subtitle={name === symbol ? undefined : name}
      actions={actions}
    >
      {landscape ? (
        <SidewaysBar symbol={symbol} tab={tab}>
          {tabs}
        </SidewaysBar>
      ) : (
        <>
          <QuoteHeader symbol={symbol} tab={tab} />
          {tabs}
        </>
      )}
      <View style={styles.fill}>{tab.needsOptions ? <OptionsGate>{body}</OptionsGate> : body}</View>
      {adding && <AddToListSheet symbol={symbol} onClose={() => setAdding(false)} />}
    </Screen>
  )
})

/**
 * Follows a link's `feed`, and is true until the device is on it. The parameter is then cleared, so that the trader
 * can switch back.
 */
function useLinkedFeed(feed) {
  const navigation = useNavigation()
  const linked = Object.keys(FEED_NAMES).find((source) => source === feed)
  useEffect(() => {
    if (!linked) return
    switchFeed(linked, 'The link was made there.')
    // At launch the navigator is not yet ready to take new parameters.
    return afterPaint(() => navigation.setParams({ feed: undefined }))
  }, [navigation, linked])
  return useFeedSource() !== linked && Boolean(linked)
}

export function SymbolScreen() {
  const params = useLocalSearchParams()
  if (useLinkedFeed(params.feed)) return null
  const symbol = normalizeSymbol(String(params.symbol))
  if (!isSymbol(symbol)) return <NotFoundScreen message={`"${params.symbol}" is not a symbol.`} />

  const tab = VIEWS.find(({ value }) => value === params.tab) ?? VIEWS[0]
  const strike = Number(params.strike)
  return (
    <ExpiryProvider key={symbol} symbol={symbol}>
      <SymbolDetail symbol={symbol} tab={tab} strike={strike > 0 && strike < Infinity ? strike : undefined} />
    </ExpiryProvider>
  )
}

const symbolStyles = ({ colors }) => ({
  fill: { flex: 1 },
  feed: { paddingLeft: TOUCH_TARGET, backgroundColor: colors.card },
  sideways: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.card },
})
