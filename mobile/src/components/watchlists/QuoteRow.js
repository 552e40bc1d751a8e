import { router } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Change } from '@/src/components/common/Change'
import { Text, TIGHT, toneOfChange } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { SESSION_NAMES } from '@/src/components/symbol/QuoteHeader'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatPrice } from '@/src/utils/format'
import { formatMarketTime } from '@/src/utils/formatDates'
import { symbolLink } from '@/src/utils/links'

export const CHANGE_WIDTH = 84

export const QuoteRow = memo(function QuoteRow({ row }) {
  const styles = useStyles(rowStyles)
  const { symbol, name, last, changePct, extended, staleTime, missing } = row
  return (
    <Touchable testID={`quote-${symbol}`} onPress={() => router.push(symbolLink(symbol))} style={styles.row}>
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
                {formatPrice(last)}
              </Text>
              {extended && (
                <Text variant="caption" tone="muted" style={styles.extended} {...TIGHT} numberOfLines={2}>
                  {`${SESSION_NAMES[extended.session]} ${formatPrice(extended.price)}`}
                </Text>
              )}
            </View>
            <View style={[styles.change, styles[toneOfChange(changePct)]]}>
              <Change percent={changePct} {...TIGHT} />
            </View>
          </>
        )}
      </View>
      {staleTime && (
        <View style={styles.stale}>
          <Text variant="caption" tone="muted" {...TIGHT}>
            {formatMarketTime(staleTime)}
          </Text>
          <Badge label="Delayed" tone="warning" />
        </View>
      )}
    </Touchable>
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
  extended: { textAlign: 'right' },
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
