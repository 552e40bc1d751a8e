import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { formatDate } from '@/src/utils/formatDates'

const ROWS_ABOVE_CURRENT = 3
const isMonth = (item) => typeof item === 'string'
const monthOf = (item) => item?.expiry?.slice(0, 7)

/** A long list of `items` under the months of their `expiry`, which starts with `opensAt` in view. */
export function ListByMonth({ items, keyOf, opensAt, renderRow }) {
  const styles = useStyles(listStyles)
  const lines = items.flatMap((item, index) =>
    monthOf(item) === monthOf(items[index - 1]) ? [item] : [formatDate(item.expiry, 'MMMM yyyy'), item],
  )
  const renderItem = ({ item }) =>
    isMonth(item) ? (
      <Text variant="label" role="heading" aria-level={3} style={styles.month} {...TIGHT}>
        {item}
      </Text>
    ) : (
      renderRow(item)
    )
  return (
    <View style={styles.list}>
      <FlashList
        data={lines}
        renderItem={renderItem}
        keyExtractor={(item) => (isMonth(item) ? item : keyOf(item))}
        getItemType={(item) => (isMonth(item) ? 'month' : 'row')}
        initialScrollIndex={Math.max(0, lines.indexOf(opensAt) - ROWS_ABOVE_CURRENT)}
      />
    </View>
  )
}

const listStyles = ({ colors }) => ({
  list: { flex: 1 },
  month: { paddingHorizontal: SPACE.page, paddingVertical: 6, backgroundColor: colors.divider },
})
