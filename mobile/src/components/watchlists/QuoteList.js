import { replaceEqualDeep } from '@tanstack/react-query'
import { memo, useState } from 'react'
import { View } from 'react-native'
import { Chips } from '@/src/components/common/Chips'
import { FeedLine } from '@/src/components/common/FeedLine'
import { LongList } from '@/src/components/common/LongList'
import { Notice } from '@/src/components/common/Notice'
import { Text, TIGHT } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useNearestMaxPain, useQuotes } from '@/src/hooks/market'
import { usePreference } from '@/src/hooks/usePreference'
import { useStyles } from '@/src/hooks/useStyles'
import { MaxPainRow } from './MaxPainRow'
import { CHANGE_WIDTH, QuoteRow } from './QuoteRow'
import { newestTime, quoteRows } from './quoteRows'

const FIGURES = [
  { value: 'prices', label: 'Prices' },
  { value: 'maxPain', label: 'Max pain' },
]

const useFigures = () => usePreference('watchlistFigures', 'prices')
const symbolOf = (row) => row.symbol
const renderQuote = ({ item, extraData }) => <QuoteRow row={item} listId={extraData} />
const renderMaxPain = ({ item, extraData }) => <MaxPainRow row={item} listId={extraData} />

const ColumnHeads = memo(function ColumnHeads({ figure, change }) {
  const styles = useStyles(listStyles)
  const [figures, setFigures] = useFigures()
  const head = (label, style) => (
    <Text aria-hidden variant="columnHead" tone="muted" style={style} {...TIGHT}>
      {label}
    </Text>
  )
  return (
    <View style={styles.heads}>
      <Chips label="Figures" options={FIGURES} value={figures} onChange={setFigures} />
      {head(figure, styles.figureHead)}
      {head(change, styles.changeHead)}
    </View>
  )
})

const Rows = memo(function Rows({ rows, renderRow, listId, footer }) {
  return (
    <LongList
      data={rows}
      extraData={listId}
      keyExtractor={symbolOf}
      renderItem={renderRow}
      onRefresh={refreshMarket}
      ListFooterComponent={footer}
    />
  )
})

function Table({ query: { data, error }, rows: freshRows, feedLine, figure, change, ...list }) {
  const styles = useStyles(listStyles)
  // A row stays the same object until its figures change, so that it need not render.
  const [shown, setShown] = useState([])
  const rows = replaceEqualDeep(shown, freshRows)
  if (rows !== shown) setShown(rows)
  return (
    <View style={styles.fill}>
      {error && !error.offline && <Notice message={`Prices could not be loaded. ${error.message}`} />}
      <ColumnHeads figure={figure} change={change} />
      <Rows rows={rows} {...list} />
      <View style={styles.feed}>{data && <FeedLine source={data.source} reply={feedLine} />}</View>
    </View>
  )
}

function missingReason({ data, error, isPlaceholderData }, { unsaved, unknown }) {
  if (error?.offline) return unsaved
  return error || (data && !isPlaceholderData) ? unknown : 'Loading'
}

function newestOf(items) {
  const newest = newestTime(items)
  return items.find(({ time }) => time === newest)
}

function Prices({ symbols, ...list }) {
  const query = useQuotes(symbols)
  const quotes = query.data?.quotes.filter(({ symbol }) => symbols.includes(symbol)) ?? []
  const rows = quoteRows(
    symbols,
    quotes,
    missingReason(query, { unsaved: 'No saved price', unknown: 'No data' }),
  )
  return (
    <Table
      query={query}
      renderRow={renderQuote}
      rows={rows}
      feedLine={newestOf(quotes)}
      figure="Last"
      change="Change"
      {...list}
    />
  )
}

function MaxPains({ symbols, ...list }) {
  const query = useNearestMaxPain(symbols)
  const found = query.data?.series.filter(({ symbol }) => symbols.includes(symbol)) ?? []
  const newest = newestOf(found)
  const missing = missingReason(query, { unsaved: 'Not saved', unknown: 'No chain' })
  const rows = symbols.map((symbol) => {
    const series = found.find((one) => one.symbol === symbol)
    return series ? { ...series, isBehind: series.oiDate < newest.oiDate } : { symbol, missing }
  })
  return (
    <Table
      query={query}
      renderRow={renderMaxPain}
      rows={rows}
      feedLine={newest}
      figure="Nearest"
      change="Overnight"
      {...list}
    />
  )
}

/** A watchlist's rows, with prices or with max pain. Either takes one request a poll. */
export function QuoteList(props) {
  const [figures] = useFigures()
  return figures === 'maxPain' ? <MaxPains {...props} /> : <Prices {...props} />
}

const listStyles = ({ colors }) => ({
  fill: { flex: 1 },
  heads: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.page,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  figureHead: { flex: 1, textAlign: 'right' },
  changeHead: { width: CHANGE_WIDTH + SPACE.gap, paddingRight: 8, textAlign: 'right' },
  feed: { justifyContent: 'center', minHeight: 28, paddingHorizontal: SPACE.page, paddingVertical: 4 },
})
