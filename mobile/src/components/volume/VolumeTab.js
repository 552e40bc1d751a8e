import { seriesKey } from '@ovc/shared'
import { memo, useCallback, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { Card } from '@/src/components/common/Card'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Page } from '@/src/components/common/Screen'
import { PendingState } from '@/src/components/common/StateViews'
import { Text, TIGHT } from '@/src/components/common/Text'
import { ByExpiryCard } from '@/src/components/expiry/ByExpiryCard'
import { ExpiryBar } from '@/src/components/expiry/ExpiryBar'
import { MaxPainByDayCard } from '@/src/components/expiry/MaxPainByDayCard'
import { SelectedChain, useSelectedChain } from '@/src/components/expiry/SelectedChain'
import { useOpenTab } from '@/src/components/symbol/views'
import { SPACE } from '@/src/config/theme'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { ChartToggles, MetricChips, StrikeLegend, StyleChips } from './ChartControls'
import { seriesFigures } from './seriesFigures'
import { Figure, SeriesTiles } from './SeriesTiles'
import { StrikeChart } from './StrikeChart'
import { strikeColumns } from './strikeColumns'

// What stands above and below the chart on the first screen, so that max pain shows without scrolling.
const AROUND_CHART = 490
const SHORTEST_CHART = 260

function SelectedChart(props) {
  const query = useSelectedChain()
  if (!query.data) return <PendingState query={query} />
  return <StrikeChart columns={strikeColumns(query.data)} seriesKey={seriesKey(query.data)} {...props} />
}

function SelectedFeedLine({ style }) {
  const { data: chain } = useSelectedChain()
  return chain ? <FeedLine source={chain.source} time={chain.time} style={style} /> : <View style={style} />
}

function SelectedMaxPain() {
  const styles = useStyles(tabStyles)
  return (
    <View style={styles.maxPain}>
      <Text variant="columnHead" tone="muted" {...TIGHT}>
        Max pain
      </Text>
      <Text variant="figure" tone="warning" testID="max-pain-value" {...TIGHT}>
        <Figure name="maxPain" />
      </Text>
    </View>
  )
}

export const VolumeTab = memo(function VolumeTab({ symbol, strikeWindow }) {
  const styles = useStyles(tabStyles)
  const landscape = useLandscape()
  const openTab = useOpenTab()
  const { height } = useWindowDimensions()
  const [lock, setLock] = useState(null)
  const toggleLock = useCallback(() => setLock((held) => (held ? null : new Map())), [])

  const toggles = <ChartToggles locked={Boolean(lock)} onToggleLock={toggleLock} />
  const chart = (style) => (
    <ChartBox style={style} testID="strike-chart-box">
      {(size) => (
        <SelectedChart
          size={size}
          strikeWindow={strikeWindow}
          lock={lock}
          onOpenChain={(strike) => openTab('chain', strike)}
        />
      )}
    </ChartBox>
  )

  return (
    <SelectedChain prepare={seriesFigures}>
      <ExpiryBar symbol={symbol}>{landscape && <SelectedMaxPain />}</ExpiryBar>
      {landscape ? (
        <View style={styles.sideways}>
          {chart(styles.fill)}
          <View style={styles.sidewaysControls}>
            <MetricChips />
            <StyleChips />
            {toggles}
            <SelectedFeedLine style={styles.sidewaysFeed} />
          </View>
        </View>
      ) : (
        <Page onRefresh={refreshMarket} contentStyle={styles.page}>
          <Card style={styles.card}>
            <View style={styles.controls}>
              <MetricChips />
              {toggles}
            </View>
            {chart({ height: Math.max(SHORTEST_CHART, height - AROUND_CHART) })}
            <StrikeLegend locked={Boolean(lock)} />
            <StyleChips />
            <SelectedFeedLine style={styles.feed} />
          </Card>
          <SeriesTiles />
          <ByExpiryCard />
          <MaxPainByDayCard />
        </Page>
      )}
    </SelectedChain>
  )
})

const tabStyles = ({ colors }) => ({
  fill: { flex: 1 },
  page: { paddingTop: SPACE.gap },
  card: { paddingTop: 4, paddingBottom: 8, gap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -8 },
  feed: { minHeight: 17 },
  maxPain: { alignItems: 'flex-end', marginLeft: 'auto', paddingHorizontal: SPACE.card, minWidth: 90 },
  sideways: { flex: 1, paddingTop: 6, paddingHorizontal: SPACE.card, backgroundColor: colors.card },
  sidewaysControls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16 },
  sidewaysFeed: { flexGrow: 1, flexBasis: 150, justifyContent: 'flex-end' },
})
