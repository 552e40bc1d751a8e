import { memo, useCallback, useEffect, useRef, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { callPutLegend } from '@/src/components/charts/CallPutBars'
import { Legend } from '@/src/components/charts/Legend'
import { PAINTED_APART } from '@/src/components/common/containment'
import { Page } from '@/src/components/common/Screen'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { RecordCard } from '@/src/components/days/RecordCard'
import { ByExpiryCard } from '@/src/components/expiry/ByExpiryCard'
import { ExpiryBar } from '@/src/components/expiry/ExpiryBar'
import { MaxPainByDayCard } from '@/src/components/expiry/MaxPainByDayCard'
import { SelectedChain, useReplyStores } from '@/src/components/expiry/SelectedChain'
import { ChainBeside } from '@/src/components/frame/laterParts'
import { SelectedFeedLine } from '@/src/components/symbol/QuoteHeader'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useTheme } from '@/src/context/ThemeContext'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useSettled } from '@/src/hooks/useSettled'
import { useStyles } from '@/src/hooks/useStyles'
import { ChartProvider, useChart, useShownView, viewOf } from './ChartContext'
import { ChartControls, CONTROLS_WIDTH, OptionsButton } from './ChartControls'
import { ChartSheets } from './ChartSheets'
import { FigureCards } from './FigureCards'
import { CompactMaxPain, Headline, Strip, Wall } from './Headline'

import { Overview } from './Overview'
import { seriesFigures } from './seriesFigures'
import { StrikeChart } from './StrikeChart'
import { strikeView } from './strikeView'

const WIDTH_FOR_CHAIN = 900
const WIDTH_FOR_NEXT = 350
const WIDTH_FOR_SIDEWAYS_WALLS = 780
// At 320 × 568 with the day strip open, this leaves the toggles in sight.
const SHORTEST_CHART = 166
// A pane taller than this shows the legend too, and any taller than the second shows the cards begin.
const HEIGHT_FOR_LEGEND = 620
const TALLEST_STAGE = 780

const StrikeLegend = memo(function StrikeLegend({ isSum }) {
  const styles = useStyles(tabStyles)
  const { colors } = useTheme()
  const { style, painCurve, sheet } = useChart()
  const ofOneSeries = [
    { label: 'Pain zone', color: colors.painZone, mark: 'bar' },
    { label: 'Exp. move', color: colors.primary },
    ...(painCurve ? [{ label: 'Pain curve', color: colors.text }] : []),
  ]
  return (
    <View style={styles.legend}>
      <Legend
        items={[...callPutLegend(colors, style === 'mixed'), ...(isSum ? [] : ofOneSeries)]}
        style={styles.fill}
      />
      <Touchable aria-label="How to read this" style={styles.guide} onPress={() => sheet.set('guide')}>
        <Text variant="caption" tone="primary" {...TIGHT}>
          How to read
        </Text>
      </Touchable>
    </View>
  )
})

const Cards = memo(function Cards({ view, isWaiting }) {
  const styles = useStyles(tabStyles)
  return (
    <View style={isWaiting ? styles.waitingCards : styles.cards} aria-hidden={isWaiting}>
      <FigureCards view={view} />
    </View>
  )
})

/** Out of sight, the cards follow a step a frame late. While a series loads they are hidden, and keep their room. */
function LaterCards({ isInSight }) {
  const current = useShownView((view) => isInSight && view)
  const settled = useSettled(useReplyStores().byStrike, viewOf)
  const due = isInSight ? current : settled
  const [drawn, setDrawn] = useState(due)
  if (due && due !== drawn) setDrawn(due)
  return drawn && <Cards view={drawn} isWaiting={!due} />
}

const Upright = memo(function Upright({ isSum, isBesideChain }) {
  const styles = useStyles(tabStyles)
  const page = useRef(null)
  const [pane, setPane] = useState({ width: CONTROLS_WIDTH, height: 0 })
  const [isScrolled, setScrolled] = useState(false)
  const toTop = useCallback(() => page.current?.scrollTo({ y: 0 }), [])
  const room = Math.min(pane.height, TALLEST_STAGE)
  const isNarrow = pane.width < CONTROLS_WIDTH
  const stageHeight = isBesideChain || room >= HEIGHT_FOR_LEGEND ? room - TOUCH_TARGET : room

  return (
    <Page
      ref={page}
      testID="volume-page"
      onRefresh={refreshMarket}
      contentStyle={[styles.page, pane.height === 0 && styles.unmeasured]}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setPane(layout)}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      scrollEventThrottle={50}
    >
      <View style={[styles.stage, { minHeight: stageHeight }]}>
        <Headline isSum={isSum} isNarrow={isNarrow} showsNext={pane.width >= WIDTH_FOR_NEXT} />
        <StrikeChart
          style={pane.height > 0 ? styles.chart : undefined}
          docksTooltip
          marksChosen={isBesideChain}
          onOpen={toTop}
        />
        <Strip height={TOUCH_TARGET}>
          <Wall side="put" />
          <Overview />
          <Wall side="call" alignsEnd />
        </Strip>
        <ChartControls width={pane.width} />
      </View>
      <StrikeLegend isSum={isSum} />
      <View style={styles.under}>
        <LaterCards isInSight={isScrolled || pane.height > TALLEST_STAGE} />
        <ByExpiryCard />
        {!isSum && <MaxPainByDayCard />}
        <RecordCard />
      </View>
    </Page>
  )
})

const Sideways = memo(function Sideways({ symbol }) {
  const styles = useStyles(tabStyles)
  const isRoomy = useWindowDimensions().width >= WIDTH_FOR_SIDEWAYS_WALLS
  return (
    <>
      <ExpiryBar symbol={symbol}>
        <CompactMaxPain />
      </ExpiryBar>
      <View style={styles.sideways}>
        <StrikeChart style={styles.fill} />
        <View style={styles.row}>
          <ChartControls width={isRoomy ? 390 : 310} />
          {isRoomy && <Wall side="put" />}
          <Overview />
          {isRoomy && <Wall side="call" alignsEnd />}
          <OptionsButton />
        </View>
        <SelectedFeedLine style={styles.feed} />
      </View>
    </>
  )
})

const Layout = memo(function Layout({ symbol }) {
  const styles = useStyles(tabStyles)
  const { place, sheet } = useChart()
  const isSum = useExpiry(({ through }) => Boolean(through))
  const isWide = useWindowDimensions().width >= WIDTH_FOR_CHAIN
  useEffect(() => {
    place.actions.set([{ icon: 'share-outline', label: 'Share', onPress: () => sheet.set('share') }])
    return () => place.actions.set([])
  }, [place, sheet])

  if (useLandscape()) return <Sideways symbol={symbol} />
  return (
    <>
      <ExpiryBar symbol={symbol} />
      <View style={styles.panes}>
        <View style={styles.chartPane}>
          <Upright isSum={isSum} isBesideChain={isWide} />
        </View>
        {isWide && (
          <View style={styles.chainPane} testID="chain-beside">
            <ChainBeside />
          </View>
        )}
      </View>
    </>
  )
})

function Selection({ symbol }) {
  const { rehearsals } = useChart()
  function prepare(reply) {
    const view = strikeView(reply)
    seriesFigures(view)
    if (view.strikes.length > 0) for (const draw of rehearsals) draw(view)
  }
  return (
    <SelectedChain prepare={prepare} prepareSum={prepare}>
      <Layout symbol={symbol} />
      <ChartSheets />
    </SelectedChain>
  )
}

export const VolumeTab = memo(function VolumeTab({ symbol, place }) {
  return (
    <ChartProvider place={place}>
      <Selection symbol={symbol} />
    </ChartProvider>
  )
})

const tabStyles = ({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  panes: { flex: 1, flexDirection: 'row' },
  chartPane: { flex: 3 },
  chainPane: { flex: 2, minWidth: 420, borderLeftWidth: 1, borderColor: colors.border },
  page: { padding: 0, gap: 0 },
  unmeasured: { opacity: 0 },
  // Above the cards, so that a touch on it need not be tried on each of them first.
  stage: { zIndex: 1, backgroundColor: colors.card },
  chart: { flexGrow: 1, minHeight: SHORTEST_CHART },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.card,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  guide: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: SPACE.card },
  under: { ...PAINTED_APART, padding: SPACE.page, paddingTop: SPACE.gap, gap: SPACE.gap },
  cards: { gap: SPACE.gap },
  waitingCards: { gap: SPACE.gap, opacity: 0, pointerEvents: 'none' },
  sideways: { flex: 1, paddingTop: 4, backgroundColor: colors.card },

  feed: { marginLeft: 8, marginTop: -2 },
})
