import { isAdjustedRoot, putCallRatio, sumKnown } from '@ovc/shared'
import { Fragment } from 'react'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Text, TIGHT, usePinnedScale } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { Unseen } from '@/src/components/common/Unseen'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatCompact, formatNumber, formatPrice, formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { oldSeriesLabel } from './seriesLabel'

const COLUMNS = { volume: 'Volume', ratio: 'P/C OI', maxPain: 'Max pain' }
const WIDTHS = { count: 48, volume: 52, ratio: 50, maxPain: 62 }

// Columns widen with their text, so that they stay in line.
function useWidthOf() {
  const scale = usePinnedScale()
  return (column) => ({ minWidth: WIDTHS[column] * scale })
}

export function ExpiryColumns() {
  const styles = useStyles(rowStyles)
  const widthOf = useWidthOf()
  return (
    <View style={[styles.line, styles.heading]} aria-hidden>
      <Text variant="columnHead" tone="muted" style={styles.bars} {...TIGHT}>
        Call, put OI
      </Text>
      {Object.entries(COLUMNS).map(([column, label]) => (
        <Text
          key={column}
          variant="columnHead"
          tone="muted"
          style={[styles.figure, widthOf(column)]}
          {...TIGHT}
        >
          {label}
        </Text>
      ))}
    </View>
  )
}

function OpenInterestBar({ type, count, largest }) {
  const styles = useStyles(rowStyles)
  const widthOf = useWidthOf()
  return (
    <View style={styles.line}>
      <Unseen>{`${type} OI`}</Unseen>
      <Text variant="badge" tone={type} style={[styles.count, widthOf('count')]} {...TIGHT}>
        {`${type[0].toUpperCase()} ${formatCompact(count)}`}
      </Text>
      <View style={styles.bars}>
        <View
          style={[styles[type], { width: `${(count / largest) * 100}%`, minWidth: Math.min(count, 1) }]}
        />
      </View>
    </View>
  )
}

function Choice({ current, ...props }) {
  const styles = useStyles(rowStyles)
  return (
    <Touchable
      aria-current={current}
      accessibilityState={{ selected: current }}
      style={[styles.row, current && styles.current]}
      {...props}
    />
  )
}

const Name = ({ current, children }) => (
  <Text variant="cellStrong" tone={current ? 'primary' : 'text'} {...TIGHT}>
    {children}
  </Text>
)

const Detail = ({ current, children }) => (
  <Text variant="caption" tone={current ? 'text' : 'muted'} {...TIGHT}>
    {children}
  </Text>
)

function SeriesName({ series, root, current, detail, warning }) {
  const styles = useStyles(rowStyles)
  const adjusted = isAdjustedRoot(series.root)
  return (
    <View style={[styles.line, styles.name]}>
      <Name current={current}>{formatDate(series.expiry, 'EEE, MMM d')}</Name>
      {root && (
        <Badge label={adjusted ? `${series.root} adjusted` : root} tone={adjusted ? 'warning' : 'primary'} />
      )}
      {detail && <Detail current={current}>{detail}</Detail>}
      {warning && <Badge label={warning} tone="warning" />}
    </View>
  )
}

export function SumRow({ name, detail, current, ...props }) {
  const styles = useStyles(rowStyles)
  return (
    <Choice current={current} {...props}>
      <View style={[styles.line, styles.name, styles.apart]}>
        <Name current={current}>{name}</Name>
        <Detail current={current}>{detail}</Detail>
      </View>
    </Choice>
  )
}

export function ExpiredRow({ series, root, detail, current, onPress }) {
  const styles = useStyles(rowStyles)
  const { expiry, lastDate, maxPain, close } = series
  const warning = lastDate < expiry && `As of ${formatDate(lastDate, 'MMM d')}`
  return (
    <Choice testID={`expired-row-${series.root}-${expiry}`} current={current} onPress={() => onPress(series)}>
      <View style={[styles.line, styles.name, styles.apart]}>
        <SeriesName series={series} root={root} current={current} detail={detail} warning={warning} />
        <Detail current={current}>{`Max pain ${formatStrike(maxPain)} · Close ${formatPrice(close)}`}</Detail>
      </View>
    </Choice>
  )
}

export function ExpiryRow({ series, root, timeLeft, largestOI, current, onPress }) {
  const styles = useStyles(rowStyles)
  const widthOf = useWidthOf()
  const { expiry, totalCallOI, totalPutOI } = series
  const figures = {
    volume: formatCompact(sumKnown([series.callVolume, series.putVolume])),
    ratio: formatNumber(putCallRatio(totalPutOI, totalCallOI), 2),
    maxPain: formatStrike(series.maxPain),
  }

  return (
    <Choice testID={`expiry-row-${series.root}-${expiry}`} current={current} onPress={() => onPress(series)}>
      <SeriesName
        series={series}
        root={root}
        current={current}
        detail={timeLeft}
        warning={oldSeriesLabel(series)}
      />
      <View style={styles.line}>
        <View style={styles.bars}>
          <OpenInterestBar type="call" count={totalCallOI} largest={largestOI} />
          <OpenInterestBar type="put" count={totalPutOI} largest={largestOI} />
        </View>
        {Object.entries(COLUMNS).map(([column, label]) => (
          <Fragment key={column}>
            <Unseen>{label}</Unseen>
            <Text
              variant={column === 'maxPain' ? 'cellStrong' : 'cell'}
              style={[styles.figure, widthOf(column)]}
              {...TIGHT}
            >
              {figures[column]}
            </Text>
          </Fragment>
        ))}
      </View>
    </Choice>
  )
}

const bar = (backgroundColor) => ({ height: 7, borderRadius: 2, backgroundColor })

const rowStyles = ({ colors }) => ({
  heading: {
    paddingHorizontal: SPACE.page,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    gap: 2,
    paddingVertical: 8,
    paddingLeft: SPACE.page - 3,
    paddingRight: SPACE.page,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  current: { backgroundColor: colors.primarySoft, borderLeftColor: colors.primary },
  line: { flexDirection: 'row', alignItems: 'center' },
  name: { flexWrap: 'wrap', columnGap: 6 },
  apart: { justifyContent: 'space-between' },
  bars: { flex: 1 },
  count: { paddingRight: 4 },
  call: bar(colors.call),
  put: bar(colors.put),
  figure: { textAlign: 'right' },
})
