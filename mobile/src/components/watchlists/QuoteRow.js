import { router } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Change } from '@/src/components/common/Change'
import { Text, TIGHT, toneOfChange } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatPrice } from '@/src/utils/format'
import { formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'
import { symbolLink } from '@/src/utils/links'

export const CHANGE_WIDTH = 84

/** A watchlist's line: a `figure` with its `detail`, then the children in a pill tinted by `move`. It opens on its `series`, if it has one. */
export function SymbolRow({
  symbol,
  listId,
  series,
  name,
  missing,
  figure,
  detail,
  move,
  footnote,
  isDelayed,
  testID,
  children,
}) {
  const styles = useStyles(rowStyles)
  return (
    <Touchable
      testID={testID}
      onPress={() => router.push(symbolLink(symbol, { list: listId, ...series }))}
      style={styles.row}
    >
      <View style={styles.line}>
        <View style={styles.names}>
          <Text variant="strong" {...TIGHT}>
            {symbol}
          </Text>
          {name ? (
            <Text variant="caption" tone="muted" {...TIGHT}>
              {name}
            </Text>
          ) : null}
        </View>
        {missing ? (
          <Text variant="cell" tone="muted">
            {missing}
          </Text>
        ) : (
          <>
            <View style={styles.prices}>
              <Text variant="strong" adjustsFontSizeToFit {...TIGHT}>
                {figure}
              </Text>
              {detail && (
                <Text variant="caption" tone="muted" style={styles.detail} {...TIGHT} numberOfLines={2}>
                  {detail}
                </Text>
              )}
            </View>
            <View style={[styles.change, styles[toneOfChange(move)]]}>{children}</View>
          </>
        )}
      </View>
      {footnote ? (
        <View style={styles.stale}>
          <Text variant="caption" tone="muted" {...TIGHT}>
            {footnote}
          </Text>
          {isDelayed && <Badge label="Delayed" tone="warning" />}
        </View>
      ) : null}
    </Touchable>
  )
}

export const QuoteRow = memo(function QuoteRow({ row, listId }) {
  const { symbol, name, last, changePct, extended, priceIsImplied, staleTime, missing } = row
  return (
    <SymbolRow
      testID={`quote-${symbol}`}
      symbol={symbol}
      listId={listId}
      name={name}
      missing={missing}
      figure={formatPrice(last)}
      detail={[priceIsImplied && 'Implied', extended].filter(Boolean).join(' · ') || null}
      move={changePct}
      footnote={staleTime && (row.hasClockTime === false ? formatMarketDate : formatMarketTime)(staleTime)}
      isDelayed
    >
      <Change percent={changePct} {...TIGHT} />
    </SymbolRow>
  )
})

const rowStyles = ({ colors }) => ({
  row: {
    justifyContent: 'center',
    minHeight: 58,
    paddingHorizontal: SPACE.page,
    paddingVertical: 8,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  names: { flex: 1, minWidth: 64 },
  prices: { flexShrink: 1, alignItems: 'flex-end' },
  detail: { textAlign: 'right' },
  change: {
    alignItems: 'flex-end',
    minWidth: CHANGE_WIDTH,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 8,
  },
  call: { backgroundColor: colors.callSoft },
  put: { backgroundColor: colors.putSoft },
  muted: { backgroundColor: colors.divider },
  stale: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
})
