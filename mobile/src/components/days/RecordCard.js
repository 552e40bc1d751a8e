import { judgeMaxPain, missOf, seriesKey } from '@ovc/shared'
import { Fragment, memo, useState } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Sheet } from '@/src/components/common/Sheet'
import { PendingState } from '@/src/components/common/StateViews'
import { Text, TIGHT, usePinnedScale } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { Unseen } from '@/src/components/common/Unseen'
import { ListByMonth } from '@/src/components/expiry/ListByMonth'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useExpiryStore } from '@/src/context/ExpiryContext'
import { useRecord } from '@/src/hooks/market'
import { useSettled } from '@/src/hooks/useSettled'
import { useStyles } from '@/src/hooks/useStyles'
import { countedExpiries, formatPrice, formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { estimateVerdict, formatMiss, gapsInRecord, maxPainVerdict } from './recordWords'

const ROWS_ON_CARD = 5
const WIDTH_FOR_CLOSE = 295
const COLUMNS = [
  { name: 'expiry', label: 'Expiry', style: { flex: 46 } },
  { name: 'maxPain', label: 'Max pain', style: { flex: 52, textAlign: 'right' } },
  { name: 'close', label: 'Close', style: { flex: 66, textAlign: 'right' } },
  { name: 'miss', label: 'Miss', style: { flex: 46, textAlign: 'right' } },
  { name: 'rivalMiss', label: 'Stay put', style: { flex: 54, textAlign: 'right' } },
]

// Large text on a small phone leaves no room for the close.
function useColumns() {
  const room = useWindowDimensions().width / usePinnedScale()
  return COLUMNS.filter(({ name }) => name !== 'close' || room >= WIDTH_FOR_CLOSE)
}

/** Two guesses' errors side by side, with the smaller in the stronger ink. */
function Rivals({ rivals, measure }) {
  const styles = useStyles(recordStyles)
  const least = Math.min(...rivals.map(({ miss }) => miss ?? Infinity))
  return (
    <View style={styles.rivals}>
      {rivals.map(({ label, miss, testID }) => (
        <View key={label} style={styles.rival} accessible>
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text variant="figure" tone={miss === least ? 'text' : 'muted'} testID={testID}>
            {formatMiss(miss)}
          </Text>
          <Text variant="caption" tone="muted">
            {measure}
          </Text>
        </View>
      ))}
    </View>
  )
}

function ColumnHeads({ style }) {
  const styles = useStyles(recordStyles)
  const columns = useColumns()
  return (
    <View aria-hidden style={[styles.heads, style]}>
      {columns.map((column) => (
        <Text key={column.name} variant="columnHead" tone="muted" style={column.style} {...TIGHT}>
          {column.label}
        </Text>
      ))}
    </View>
  )
}

function ExpiryResult({ row, style, onPress }) {
  const styles = useStyles(recordStyles)
  const { expiry, maxPain, close, previousClose } = row
  const miss = missOf(maxPain, close)
  const rivalMiss = previousClose === null ? null : missOf(previousClose, close)
  const figures = {
    expiry: { text: formatDate(expiry, 'MMM d'), tone: 'primary' },
    maxPain: { text: formatStrike(maxPain) },
    close: { text: formatPrice(close) },
    miss: { text: formatMiss(miss), isNearer: rivalMiss !== null && miss < rivalMiss },
    rivalMiss: { text: formatMiss(rivalMiss), isNearer: rivalMiss !== null && rivalMiss < miss },
  }
  const cells = useColumns().map((column) => ({ ...column, ...figures[column.name] }))
  return (
    <Touchable testID={`record-row-${expiry}`} style={[styles.row, style]} onPress={() => onPress(row)}>
      {cells.map(({ label, style: place, text, tone, isNearer }) => (
        <Fragment key={label}>
          <Unseen>{label}</Unseen>
          <Text
            variant={isNearer ? 'cellStrong' : 'cell'}
            tone={tone ?? (isNearer === false ? 'muted' : 'text')}
            style={place}
            adjustsFontSizeToFit
            {...TIGHT}
          >
            {text}
          </Text>
        </Fragment>
      ))}
    </Touchable>
  )
}

function Results({ expiries, onOpen }) {
  const styles = useStyles(recordStyles)
  const [showsAll, setShowsAll] = useState(false)
  const newestFirst = [...expiries].reverse()
  function open(row) {
    setShowsAll(false)
    onOpen(row, row.expiry)
  }
  return (
    <View>
      <ColumnHeads />
      {newestFirst.slice(0, ROWS_ON_CARD).map((row) => (
        <ExpiryResult key={seriesKey(row)} row={row} onPress={open} />
      ))}
      {expiries.length > ROWS_ON_CARD && (
        <Button
          kind="plain"
          label={`All ${countedExpiries(expiries.length)}`}
          onPress={() => setShowsAll(true)}
        />
      )}
      {showsAll && (
        <Sheet tall title="Max pain’s record" onClose={() => setShowsAll(false)}>
          <ColumnHeads style={styles.inset} />
          <ListByMonth
            items={newestFirst}
            keyOf={seriesKey}
            renderRow={(row) => <ExpiryResult row={row} style={styles.inset} onPress={open} />}
          />
        </Sheet>
      )}
    </View>
  )
}

const Record = memo(function Record({ record, onOpen }) {
  const styles = useStyles(recordStyles)
  const { expiries, estimates } = record
  const judged = judgeMaxPain(expiries)
  const gaps = gapsInRecord(record, judged)
  return (
    <>
      <Text variant="cell">{maxPainVerdict(judged)}</Text>
      {judged.count > 0 && (
        <>
          <Rivals
            measure="median miss"
            rivals={[
              { label: 'Max pain', miss: judged.medianMiss, testID: 'record-miss' },
              { label: 'Price stays put', miss: judged.medianStayPutMiss, testID: 'record-rival-miss' },
            ]}
          />
          <Results expiries={expiries} onOpen={onOpen} />
        </>
      )}
      {gaps && (
        <Text variant="caption" tone="muted">
          {gaps}
        </Text>
      )}

      <Text variant="cellStrong" role="heading" aria-level={3} style={styles.section}>
        The next-max-pain estimate
      </Text>
      <Text variant="cell">{estimateVerdict(estimates)}</Text>
      {estimates.count > 0 && (
        <Rivals
          measure="mean error"
          rivals={[
            { label: 'Estimate', miss: estimates.estimateError / estimates.count },
            { label: 'No change', miss: estimates.noChangeError / estimates.count },
          ]}
        />
      )}
    </>
  )
})

const Contents = memo(function Contents({ symbol, isPast, onOpen }) {
  const query = useRecord(symbol, isPast)
  return (
    <Card title="Max pain’s record" testID="record-card">
      {query.data ? <Record record={query.data} onOpen={onOpen} /> : <PendingState query={query} />}
    </Card>
  )
})

/** How max pain, and the estimate of the next one, have done on this symbol. */
export function RecordCard() {
  const { symbol, date, select } = useSettled(useExpiryStore())
  return <Contents symbol={symbol} isPast={date !== null} onOpen={select} />
}

const recordStyles = ({ colors }) => ({
  rivals: { flexDirection: 'row', gap: SPACE.gap },
  rival: { flex: 1, justifyContent: 'flex-end' },
  heads: { flexDirection: 'row', paddingVertical: 6, borderBottomWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  inset: { paddingHorizontal: SPACE.page },
  section: { paddingTop: SPACE.card, borderTopWidth: 1, borderColor: colors.border },
})
