import { isIntraday } from '@ovc/shared'
import { router } from 'expo-router'
import { memo, useMemo, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { Legend } from '@/src/components/charts/Legend'
import { Button, IconButton } from '@/src/components/common/Button'
import { Chips } from '@/src/components/common/Chips'
import { ADD_DATA, FeedLine } from '@/src/components/common/FeedLine'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { SPACE } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { useQuote } from '@/src/hooks/market'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { CandleChart } from './CandleChart'
import { candlesAsOf } from './candleCoverage'
import { candleTime } from './candleTooltip'
import { INTERVAL_OPTIONS, useCandleColumns, useChartPrefs } from './chartHooks'
import { IndicatorSheet } from './IndicatorSheet'
import { computeStudies, legendLabel } from './studies'

const LEGEND = { flexShrink: 1 }
const ROOM_FOR_TITLE_AND_LABEL = 740

function WithoutCandles({ query, symbol, interval }) {
  if (!query.data) return <PendingState query={query} />
  const remedy = isIntraday(interval) ? 'Try a longer interval, or add' : 'Add'
  const words =
    query.data.source === 'real'
      ? {
          message: `The server has no ${interval} candles for ${symbol}. ${remedy} a file of them.`,
          action: ADD_DATA,
        }
      : { message: `The simulated market has no ${symbol}.` }
  return <EmptyState icon="stats-chart-outline" title="No candles" {...words} />
}

function StudyLegend({ studies, columns }) {
  const { colors } = useTheme()
  if (studies.length === 0) return null
  const items = studies.map((study, place) => ({
    label: legendLabel(study, columns),
    color: colors.lines[place],
    mark: study.shape === 'dots' ? 'dashed' : 'line',
  }))
  return <Legend items={items} style={LEGEND} />
}

// Names the newest candle, which on a real feed may be much older than the quote.
function CandleFeedLine({ symbol, source, columns }) {
  const { data, error } = useQuote(symbol)
  if (!columns) return <FeedLine source={source} />
  return (
    <FeedLine
      source={source}
      time={(data || error) && candlesAsOf(columns, data?.quotes[0])}
      when={`last candle ${candleTime(columns.times.at(-1), columns.interval).replace('Week', 'week')}`}
    />
  )
}

/** A symbol's candles with their controls. `title` leads the toolbar, and `action` is the IconButton that ends it. */
export function ChartPanel({ symbol, title, action, testID }) {
  const styles = useStyles(panelStyles)
  const landscape = useLandscape()
  const crowded = useWindowDimensions().width < ROOM_FOR_TITLE_AND_LABEL && Boolean(title)
  const PickerButton = crowded ? IconButton : Button
  const [{ interval, indicators }, savePrefs] = useChartPrefs(symbol)
  const [picking, setPicking] = useState(false)
  const { query, columns } = useCandleColumns(symbol, interval)
  const studies = useMemo(() => (columns ? computeStudies(indicators, columns) : []), [indicators, columns])

  const intervals = (
    <Chips
      label="Interval"
      options={INTERVAL_OPTIONS}
      value={interval}
      onChange={(chosen) => savePrefs({ interval: chosen })}
      style={landscape ? styles.packed : styles.spread}
    />
  )
  const feedLine = <CandleFeedLine symbol={symbol} source={query.data?.source} columns={columns} />

  return (
    <View style={styles.panel}>
      <View style={styles.toolbar}>
        {title && <View style={styles.title}>{title}</View>}
        {landscape && intervals}
        <PickerButton
          {...(!crowded && { kind: 'plain' })}
          icon="analytics-outline"
          label={indicators.length > 0 ? `Indicators (${indicators.length})` : 'Indicators'}
          style={styles.indicators}
          onPress={() => setPicking(true)}
        />
        <IconButton {...action} style={!title && styles.action} />
      </View>
      <View style={landscape && styles.captions}>
        <StudyLegend studies={studies} columns={columns} />
        {landscape && feedLine}
      </View>
      <ChartBox style={styles.chart} testID={`${testID}-box`}>
        {(size) =>
          columns ? (
            <CandleChart
              key={`${symbol} ${interval}`}
              testID={testID}
              label={`${symbol} ${interval} candles`}
              columns={columns}
              studies={studies}
              size={size}
            />
          ) : (
            <WithoutCandles query={query} symbol={symbol} interval={interval} />
          )
        }
      </ChartBox>
      {!landscape && intervals}
      {!landscape && feedLine}
      {picking && (
        <IndicatorSheet
          indicators={indicators}
          interval={interval}
          onChange={(changed) => savePrefs({ indicators: changed })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  )
}

export const ChartTab = memo(function ChartTab({ symbol }) {
  const enlarge = () => router.push({ pathname: '/chart/[symbol]', params: { symbol } })
  return (
    <ChartPanel
      symbol={symbol}
      testID="candle-chart"
      action={{ icon: 'expand-outline', label: 'Full screen', onPress: enlarge }}
    />
  )
})

const panelStyles = ({ colors }) => ({
  panel: { flex: 1, paddingHorizontal: SPACE.card, paddingBottom: 6, backgroundColor: colors.card },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginHorizontal: -8 },
  title: { marginRight: 'auto' },
  indicators: { paddingHorizontal: 8 },
  action: { marginLeft: 'auto' },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  chart: { flex: 1, marginTop: 2 },
  spread: { justifyContent: 'space-between', columnGap: 0, width: '100%', maxWidth: 420 },
  packed: { columnGap: 2, marginHorizontal: 8 },
})
