import { View } from 'react-native'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { Button } from '@/src/components/common/Button'
import { cardSurface } from '@/src/components/common/Card'
import { QuoteChange } from '@/src/components/common/Change'
import { Icon } from '@/src/components/common/Icon'
import { LoadingState } from '@/src/components/common/StateViews'
import { PINNED, Text, TIGHT, usePinnedScale } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { candlesAsOf } from '@/src/components/stockChart/candleCoverage'
import { CandleChart } from '@/src/components/stockChart/CandleChart'
import { briefCandleTime } from '@/src/components/stockChart/candleTooltip'
import { useCandleColumns } from '@/src/components/stockChart/chartHooks'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useDelayed } from '@/src/hooks/feedStatus'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { describeChange, extendedPriceOf } from '@/src/utils/formatQuote'

const SIDE_WIDTH = 76

function Picker({ label, value, variant, tone, style, children, onPress }) {
  const styles = useStyles(cellStyles)
  return (
    <Touchable aria-label={label} style={[styles.picker, style]} onPress={onPress}>
      <View style={styles.row}>
        <Text variant={variant} tone={tone} {...TIGHT}>
          {value}
        </Text>
        <Icon name="chevron-down" tone="muted" size={13} />
      </View>
      {children}
    </Touchable>
  )
}

function WithoutCandles({ query: { data, error }, interval }) {
  const styles = useStyles(cellStyles)
  if (!data && !error) return <LoadingState />
  const failure = error?.offline ? 'Not saved on this device' : 'This could not be loaded'
  return (
    <View style={styles.centred}>
      <Text variant="cell" tone="muted" style={styles.words}>
        {data ? `No ${interval} candles` : failure}
      </Text>
    </View>
  )
}

/** `quotes` is undefined until the grid's quotes have come or failed. */
export function MiniChart({ number, symbol, interval, quotes, onPickSymbol, onPickInterval }) {
  const styles = useStyles(cellStyles)
  const { query, columns } = useCandleColumns(symbol, interval)
  const quote = quotes?.find((each) => each.symbol === symbol)
  const delayed = useDelayed(columns && quotes && candlesAsOf(columns, quote))
  const extended = extendedPriceOf(quote)
  // Sideways a cell is short and wide, so its controls stand beside the chart.
  const sideways = useLandscape()
  const side = { width: SIDE_WIDTH * usePinnedScale() }
  const footnote = (delayed || extended) && (
    <Text variant="caption" tone={delayed ? 'warning' : 'muted'} {...PINNED} numberOfLines={2}>
      {delayed ? `To ${briefCandleTime(columns.times.at(-1), interval)}` : extended}
    </Text>
  )

  return (
    <View style={[styles.cell, sideways && styles.sideways]}>
      <View style={sideways ? [styles.side, side] : styles.row}>
        <Picker
          label={`Chart ${number} symbol: ${symbol}, ${describeChange(quote)}`}
          value={symbol}
          variant="strong"
          style={!sideways && styles.fill}
          onPress={onPickSymbol}
        >
          <QuoteChange quote={quote} variant="caption" {...PINNED} numberOfLines={2} />
        </Picker>
        <Picker
          label={`Chart ${number} interval: ${interval}`}
          value={interval}
          variant="cellStrong"
          tone="primary"
          style={!sideways && styles.interval}
          onPress={onPickInterval}
        />
        {sideways && footnote}
      </View>
      <ChartBox style={styles.fill} testID={`mini-chart-${number}-box`}>
        {(size) =>
          columns ? (
            <CandleChart
              key={`${symbol} ${interval}`}
              testID={`mini-chart-${number}`}
              label={`${symbol} ${interval} candles`}
              columns={columns}
              size={size}
            />
          ) : (
            <WithoutCandles query={query} interval={interval} />
          )
        }
      </ChartBox>
      {!sideways && footnote}
    </View>
  )
}

export function EmptyCell({ number, onPickSymbol }) {
  const styles = useStyles(cellStyles)
  return (
    <View style={[styles.cell, styles.centred]}>
      <Button
        kind="plain"
        icon="add"
        label="Add symbol"
        style={styles.add}
        aria-label={`Add a symbol to chart ${number}`}
        onPress={onPickSymbol}
      />
    </View>
  )
}

const cellStyles = ({ colors }) => ({
  fill: { flex: 1 },
  cell: { ...cardSurface(colors), flex: 1, padding: 8, paddingTop: 2, paddingBottom: 4 },
  sideways: { flexDirection: 'row', gap: 4 },
  side: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  picker: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  interval: { alignItems: 'flex-end' },
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  add: { paddingHorizontal: 0 },
  words: { textAlign: 'center' },
})
