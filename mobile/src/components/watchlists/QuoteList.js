import { memo } from 'react'
import { View } from 'react-native'
import { FeedLine } from '@/src/components/common/FeedLine'
import { LongList } from '@/src/components/common/LongList'
import { Notice } from '@/src/components/common/Notice'
import { Text, TIGHT } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useStyles } from '@/src/hooks/useStyles'
import { CHANGE_WIDTH, QuoteRow } from './QuoteRow'
import { useQuoteRows } from './useQuoteRows'

const renderRow = ({ item }) => <QuoteRow row={item} />
const symbolOf = (row) => row.symbol

const ColumnHeads = memo(function ColumnHeads() {
  const styles = useStyles(listStyles)
  const head = (label, style) => (
    <Text variant="columnHead" tone="muted" style={style} {...TIGHT}>
      {label}
    </Text>
  )
  return (
    <View aria-hidden style={styles.heads}>
      {head('Symbol', styles.fill)}
      {head('Last')}
      {head('Change', styles.changeHead)}
    </View>
  )
})

const Rows = memo(function Rows({ rows, footer }) {
  return (
    <LongList
      data={rows}
      keyExtractor={symbolOf}
      renderItem={renderRow}
      onRefresh={refreshMarket}
      ListFooterComponent={footer}
    />
  )
})

export function QuoteList({ symbols, footer }) {
  const styles = useStyles(listStyles)
  const { rows, source, time, error } = useQuoteRows(symbols)
  return (
    <View style={styles.fill}>
      {error && !error.offline && <Notice message={`Prices could not be loaded. ${error.message}`} />}
      <ColumnHeads />
      <Rows rows={rows} footer={footer} />
      <View style={styles.feed}>{source && <FeedLine source={source} time={time} />}</View>
    </View>
  )
}

const listStyles = ({ colors }) => ({
  fill: { flex: 1 },
  heads: {
    flexDirection: 'row',
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  changeHead: { width: CHANGE_WIDTH, paddingRight: 8, textAlign: 'right' },
  feed: { justifyContent: 'center', minHeight: 28, paddingHorizontal: SPACE.page, paddingVertical: 4 },
})
