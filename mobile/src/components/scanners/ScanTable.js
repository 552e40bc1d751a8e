import { router } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Icon } from '@/src/components/common/Icon'
import { Text, TIGHT, toneOfChange } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { Unseen } from '@/src/components/common/Unseen'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatStrike } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { symbolLink } from '@/src/utils/links'

const ORDERS = {
  asc: { icon: 'arrow-up', name: 'ascending' },
  desc: { icon: 'arrow-down', name: 'descending' },
}
const TYPES = { call: 'Call', put: 'Put' }

// The last column holds the scan's main figure, and is wider.
const widthOf = (styles, index, columns) => (index === columns.length - 1 ? styles.main : styles.figure)

export function ScanHeadings({ scanner: { columns, bySymbol }, sort, order, onSort }) {
  const styles = useStyles(tableStyles)
  function heading(column, width) {
    const sorted = column.sort === sort && ORDERS[order]
    return (
      <Touchable
        key={column.sort}
        aria-label={sorted ? `${column.label}, sorted ${sorted.name}` : `Sort by ${column.label}`}
        onPress={() => onSort(column.sort)}
        style={[styles.heading, width]}
      >
        <View style={styles.line}>
          <Text variant="columnHead" tone={sorted ? 'primary' : 'muted'} style={styles.shrinks} {...TIGHT}>
            {column.label}
          </Text>
          {sorted && <Icon name={sorted.icon} tone="primary" size={11} />}
        </View>
      </Touchable>
    )
  }
  return (
    <View style={[styles.row, styles.ruled, styles.headings]}>
      {heading({ label: bySymbol ? 'Symbol' : 'Contract', sort: 'symbol' }, styles.name)}
      {columns.map((column, index) => heading(column, widthOf(styles, index, columns)))}
    </View>
  )
}

/**
 * `olderDay` is the date of the hit's figures, if the scan has newer ones. A series that `hasExpired` opens on its
 * last day.
 */
export const HitRow = memo(function HitRow({ hit, scanner: { columns, bySymbol }, olderDay, hasExpired }) {
  const styles = useStyles(tableStyles)
  const { symbol, root, expiry, type } = hit
  const strike = formatStrike(hit.strike)
  const expires = formatDate(expiry, bySymbol ? 'MMM d' : "MMM d ''yy")
  const cells = columns.map((column) => ({ label: column.label, ...column.cell(hit) }))
  const view = { tab: 'volume', expiry, root, strike: hit.strike, ...(hasExpired && { date: hit.oiDate }) }
  return (
    <Touchable
      testID="scan-row"
      onPress={() => router.push(symbolLink(symbol, view))}
      style={[styles.ruled, styles.hit]}
    >
      <View style={styles.row}>
        <View style={styles.name}>
          <Text variant="cellStrong" adjustsFontSizeToFit {...TIGHT}>
            {bySymbol ? symbol : `${root} ${strike}`}
          </Text>
          <Text variant="caption" tone="muted" {...TIGHT}>
            {bySymbol ? (
              `${expires} · ${strike}`
            ) : (
              <>
                <Text variant="badge" tone={type} {...TIGHT}>
                  {TYPES[type]}
                </Text>
                {` · ${expires}`}
              </>
            )}
          </Text>
        </View>
        {cells.map(({ label, text, badge, change }, index) => (
          <View key={label} style={widthOf(styles, index, cells)}>
            <Unseen>{label}</Unseen>
            <Text
              variant={index === cells.length - 1 ? 'cellStrong' : 'cell'}
              tone={change === undefined ? 'text' : toneOfChange(change)}
              adjustsFontSizeToFit
              {...TIGHT}
            >
              {text}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
        ))}
      </View>
      {olderDay && <Text variant="caption" tone="warning" {...TIGHT}>{`As of ${formatDate(olderDay)}`}</Text>}
    </Touchable>
  )
})

const tableStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  ruled: { paddingHorizontal: SPACE.page, backgroundColor: colors.card, borderBottomWidth: 1 },
  headings: { borderColor: colors.border, borderTopWidth: 1 },
  hit: { justifyContent: 'center', minHeight: 52, paddingVertical: 6, borderColor: colors.divider },
  heading: { height: TOUCH_TARGET, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 1, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
  name: { flex: 35 },
  figure: { flex: 20, alignItems: 'flex-end' },
  main: { flex: 27, alignItems: 'flex-end' },
})
