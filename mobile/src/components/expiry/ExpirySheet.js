import { seriesKey } from '@ovc/shared'
import { FlashList } from '@shopify/flash-list'
import { View } from 'react-native'
import { Chips } from '@/src/components/common/Chips'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Sheet } from '@/src/components/common/Sheet'
import { Text, TIGHT } from '@/src/components/common/Text'
import { SPACE } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useStyles } from '@/src/hooks/useStyles'
import { formatDate } from '@/src/utils/formatDates'
import { ExpiryColumns, ExpiryRow } from './ExpiryRow'
import { rootLabel, timeLeftLabel } from './seriesLabel'
import { EXPIRY_FILTERS, filterSeries, isSameSeries, resolveSeries } from './seriesList'

const ROWS_ABOVE_CURRENT = 3
const isMonth = (item) => typeof item === 'string'
const monthOf = (series) => series?.expiry.slice(0, 7)

const withMonths = (list) =>
  list.flatMap((series, index) =>
    monthOf(series) === monthOf(list[index - 1])
      ? [series]
      : [formatDate(series.expiry, 'MMMM yyyy'), series],
  )

export function ExpirySheet({ onClose }) {
  const styles = useStyles(sheetStyles)
  const { listing, list, series: current, time, filter, setFilter, select } = useExpiry()
  const shown = filterSeries(list, filter, time)
  const items = withMonths(shown)
  const largestOI = Math.max(1, ...shown.flatMap(({ totalCallOI, totalPutOI }) => [totalCallOI, totalPutOI]))
  const filters = EXPIRY_FILTERS.map((option) => ({
    ...option,
    disabled: filterSeries(list, option.value, time).length === 0,
  }))
  const { series: nearest } = resolveSeries(shown, current)

  function chooseFilter(next) {
    setFilter(next)
    select(resolveSeries(filterSeries(list, next, time), current).series)
  }
  function choose(series) {
    select(series)
    onClose()
  }

  const renderItem = ({ item }) =>
    isMonth(item) ? (
      <Text variant="label" role="heading" aria-level={3} style={styles.month} {...TIGHT}>
        {item}
      </Text>
    ) : (
      <ExpiryRow
        series={item}
        root={rootLabel(item, list)}
        timeLeft={timeLeftLabel(item, time)}
        largestOI={largestOI}
        current={isSameSeries(item, current)}
        onPress={choose}
      />
    )

  return (
    <Sheet tall title="Expiries" testID="expiry-sheet" onClose={onClose}>
      <Chips label="Show" options={filters} value={filter} onChange={chooseFilter} style={styles.inset} />
      <ExpiryColumns />
      <View style={styles.list}>
        <FlashList
          key={filter}
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (isMonth(item) ? item : seriesKey(item))}
          getItemType={(item) => (isMonth(item) ? 'month' : 'series')}
          initialScrollIndex={Math.max(0, items.indexOf(nearest) - ROWS_ABOVE_CURRENT)}
        />
      </View>
      <FeedLine source={listing.data.source} time={listing.data.time} style={[styles.inset, styles.footer]} />
    </Sheet>
  )
}

const sheetStyles = ({ colors }) => ({
  inset: { paddingHorizontal: SPACE.page },
  list: { flex: 1 },
  month: { paddingHorizontal: SPACE.page, paddingVertical: 6, backgroundColor: colors.divider },
  footer: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
})
