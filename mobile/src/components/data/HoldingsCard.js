import { counted } from '@ovc/shared'
import { useState } from 'react'
import { View } from 'react-native'
import { removeData } from '@/src/api/imports'
import { Button, IconButton } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { DeleteSheet } from '@/src/components/common/DeleteSheet'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { RADIUS, TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatDate } from '@/src/utils/formatDates'
import { formatDays, formatSize } from './dataWords'
import { FirstFew } from './OutcomeRow'
import { openRealChart } from './useUploads'

function Day({ holding, day, onRemove }) {
  const styles = useStyles(holdingStyles)
  const date = formatDate(day.date)
  return (
    <View style={styles.line}>
      <Touchable style={styles.words} onPress={() => openRealChart(holding.symbol, day.date, [holding])}>
        <Text variant="cellStrong">{date}</Text>
        <Text variant="caption" tone="muted">
          {formatSize(day)}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        tone="put"
        size={18}
        label={`Delete ${holding.symbol} for ${date}`}
        onPress={onRemove}
      />
    </View>
  )
}

function Holding({ holding, onRemove }) {
  const styles = useStyles(holdingStyles)
  const [isOpen, setOpen] = useState(false)
  const { symbol, name, days, hasCandles } = holding
  const held = [
    days.length > 0 ? formatDays(days.map(({ date }) => date)) : 'No chain',
    hasCandles && 'price history',
  ]
  return (
    <View style={styles.holding} testID={`holding-${symbol}`}>
      <View style={styles.line}>
        <Touchable style={styles.words} onPress={() => openRealChart(symbol, days.at(-1)?.date)}>
          <View style={styles.names}>
            <Text variant="strong" tone="primary">
              {symbol}
            </Text>
            {name && name !== symbol ? (
              <Text variant="cell" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            ) : null}
          </View>
          <Text variant="caption" tone="muted">
            {held.filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        <IconButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          tone="muted"
          size={20}
          label={`Days of ${symbol}`}
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
      {isOpen && (
        <View style={styles.days}>
          <FirstFew
            items={[...days].reverse()}
            render={(day) => (
              <Day
                key={day.date}
                holding={holding}
                day={day}
                onRemove={() => onRemove({ symbol, date: day.date })}
              />
            )}
          />
          <Button
            kind="danger"
            label={`Delete all ${symbol} data`}
            onPress={() => onRemove({ symbol })}
            style={styles.removeAll}
          />
        </View>
      )}
    </View>
  )
}

function RemovalSheet({ symbol, date, onClose }) {
  const what = date ? "That day's open interest, volume and prices" : 'All of its chains, history and prices'
  return (
    <DeleteSheet
      title={date ? `Delete ${symbol} for ${formatDate(date)}?` : `Delete all ${symbol} data?`}
      message={`${what} will be gone for everyone on this server. Watchlists, notes and your own files stay.`}
      onDelete={() => removeData(symbol, date)}
      onClose={onClose}
    />
  )
}

export function HoldingsCard({ holdings }) {
  const [removal, setRemoval] = useState(null)
  const count = (
    <Text variant="caption" tone="muted">
      {counted(holdings.length, 'symbol')}
    </Text>
  )
  return (
    <Card title="On this server" aside={count}>
      <FirstFew
        items={holdings}
        count={10}
        render={(holding) => <Holding key={holding.symbol} holding={holding} onRemove={setRemoval} />}
      />
      {removal && <RemovalSheet {...removal} onClose={() => setRemoval(null)} />}
    </Card>
  )
}

const holdingStyles = ({ colors }) => ({
  holding: { borderTopWidth: 1, borderColor: colors.divider },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET, paddingVertical: 8 },
  names: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  name: { flex: 1 },
  days: { marginBottom: 10, paddingLeft: 12, borderRadius: RADIUS.button, backgroundColor: colors.page },
  removeAll: { margin: 12, marginTop: 8, marginLeft: 0 },
})
