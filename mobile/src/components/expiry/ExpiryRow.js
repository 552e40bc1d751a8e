import { isAdjustedRoot, putCallRatio } from '@ovc/shared'
import { Fragment } from 'react'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { Unseen } from '@/src/components/common/Unseen'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatCompact, formatNumber, formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

const COLUMNS = { volume: 'Volume', ratio: 'P/C OI', maxPain: 'Max pain' }

export function ExpiryColumns() {
  const styles = useStyles(rowStyles)
  return (
    <View style={[styles.line, styles.heading]} aria-hidden>
      <Text variant="columnHead" tone="muted" style={styles.bars} {...TIGHT}>
        Call, put OI
      </Text>
      {Object.entries(COLUMNS).map(([column, label]) => (
        <Text key={column} variant="columnHead" tone="muted" style={styles[column]} {...TIGHT}>
          {label}
        </Text>
      ))}
    </View>
  )
}

function OpenInterestBar({ type, count, largest }) {
  const styles = useStyles(rowStyles)
  return (
    <View style={styles.line}>
      <Unseen>{`${type} OI`}</Unseen>
      <Text variant="badge" tone={type} style={styles.count} {...TIGHT}>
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

export function ExpiryRow({ series, root, timeLeft, largestOI, current, onPress }) {
  const styles = useStyles(rowStyles)
  const { expiry, totalCallOI, totalPutOI } = series
  const adjusted = isAdjustedRoot(series.root)
  const figures = {
    volume: formatCompact(series.callVolume + series.putVolume),
    ratio: formatNumber(putCallRatio(totalPutOI, totalCallOI), 2),
    maxPain: formatStrike(series.maxPain),
  }

  return (
    <Touchable
      testID={`expiry-row-${series.root}-${expiry}`}
      aria-current={current}
      accessibilityState={{ selected: current }}
      style={[styles.row, current && styles.current]}
      onPress={() => onPress(series)}
    >
      <View style={[styles.line, styles.name]}>
        <Text variant="cellStrong" tone={current ? 'primary' : 'text'} {...TIGHT}>
          {formatDate(expiry, 'EEE, MMM d')}
        </Text>
        {root && (
          <Badge
            label={adjusted ? `${series.root} adjusted` : root}
            tone={adjusted ? 'warning' : 'primary'}
          />
        )}
        <Text variant="caption" tone={current ? 'text' : 'muted'} {...TIGHT}>
          {timeLeft}
        </Text>
      </View>
      <View style={styles.line}>
        <View style={styles.bars}>
          <OpenInterestBar type="call" count={totalCallOI} largest={largestOI} />
          <OpenInterestBar type="put" count={totalPutOI} largest={largestOI} />
        </View>
        {Object.entries(COLUMNS).map(([column, label]) => (
          <Fragment key={column}>
            <Unseen>{label}</Unseen>
            <Text variant={column === 'maxPain' ? 'cellStrong' : 'cell'} style={styles[column]} {...TIGHT}>
              {figures[column]}
            </Text>
          </Fragment>
        ))}
      </View>
    </Touchable>
  )
}

const column = (minWidth) => ({ minWidth, textAlign: 'right' })
const bar = (backgroundColor) => ({ height: 7, borderRadius: 2, backgroundColor })

const rowStyles = ({ colors }) => ({
  heading: {
    paddingHorizontal: SPACE.page,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {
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
  bars: { flex: 1 },
  count: { minWidth: 48, paddingRight: 4 },
  call: bar(colors.call),
  put: bar(colors.put),
  volume: column(52),
  ratio: column(50),
  maxPain: column(62),
})
