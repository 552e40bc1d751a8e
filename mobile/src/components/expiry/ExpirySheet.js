import { isSameSeries, seriesKey } from '@ovc/shared'
import { useState } from 'react'
import { Chips } from '@/src/components/common/Chips'
import { FeedLine } from '@/src/components/common/FeedLine'
import { Sheet } from '@/src/components/common/Sheet'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { TextTabs } from '@/src/components/common/TextTabs'
import { SPACE } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useExpired } from '@/src/hooks/market'
import { useStyles } from '@/src/hooks/useStyles'
import { ExpiredRow, ExpiryColumns, ExpiryRow } from './ExpiryRow'
import { ListByMonth } from './ListByMonth'
import { rootLabel, timeLeftLabel } from './seriesLabel'
import { EXPIRY_FILTERS, filterSeries, resolveSeries, stopsOf } from './seriesList'
import { SumChoices } from './SumChoices'

// These head the live list, since whether the day's 0DTE pinned is what an evening's download is opened for.
function useExpiredToday() {
  const { symbol, date, listing } = useExpiry()
  const expiredToday = (!date && listing.data.expiredToday) || []
  const outcomes = useExpired(symbol, { enabled: expiredToday.length > 0 }).data?.series
  return expiredToday.map(
    (series) =>
      outcomes?.find((outcome) => isSameSeries(outcome, series)) ?? { ...series, lastDate: series.expiry },
  )
}

function OneSeries({ onDone }) {
  const styles = useStyles(sheetStyles)
  const { list, series: current, through, time, filter, setFilter, select } = useExpiry()
  const shown = filterSeries(list, filter, time)
  const expiredToday = filterSeries(useExpiredToday(), filter, time)
  const largestOI = Math.max(1, ...shown.flatMap(({ totalCallOI, totalPutOI }) => [totalCallOI, totalPutOI]))
  const filters = EXPIRY_FILTERS.map((option) => ({
    ...option,
    disabled: stopsOf(list, option.value, time).filter !== option.value,
  }))

  function choose(series) {
    select(series, series.lastDate)
    onDone()
  }
  const renderRow = (series) =>
    series.lastDate ? (
      <ExpiredRow series={series} root={rootLabel(series, expiredToday)} detail="Expired" onPress={choose} />
    ) : (
      <ExpiryRow
        series={series}
        root={rootLabel(series, list)}
        timeLeft={timeLeftLabel(series, time)}
        largestOI={largestOI}
        current={!through && isSameSeries(series, current)}
        onPress={choose}
      />
    )
  return (
    <>
      <Chips label="Show" options={filters} value={filter} onChange={setFilter} style={styles.inset} />
      <ExpiryColumns />
      <ListByMonth
        key={filter}
        items={[...expiredToday, ...shown]}
        keyOf={seriesKey}
        opensAt={resolveSeries(shown, current).series}
        renderRow={renderRow}
      />
    </>
  )
}

function ExpiredSeries({ onDone }) {
  const { symbol, series: current, select } = useExpiry()
  const query = useExpired(symbol)
  if (!query.data) return <PendingState query={query} />
  const newestFirst = [...query.data.series].reverse()
  if (newestFirst.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="None has expired yet"
        message="A series moves here when it expires, as it stood on its last day."
      />
    )
  }

  function choose(series) {
    select(series, series.lastDate)
    onDone()
  }
  return (
    <ListByMonth
      items={newestFirst}
      keyOf={seriesKey}
      opensAt={newestFirst.find((series) => isSameSeries(series, current))}
      renderRow={(series) => (
        <ExpiredRow
          series={series}
          root={rootLabel(series, newestFirst)}
          current={isSameSeries(series, current)}
          onPress={choose}
        />
      )}
    />
  )
}

const PAGES = [
  { value: 'one', label: 'One expiry', Body: OneSeries },
  { value: 'several', label: 'Several', Body: SumChoices },
  { value: 'expired', label: 'Expired', Body: ExpiredSeries },
]

export function ExpirySheet({ onClose }) {
  const styles = useStyles(sheetStyles)
  const { listing, series, through } = useExpiry()
  const [page, setPage] = useState(through ? 'several' : series.expired ? 'expired' : 'one')
  const { Body } = PAGES.find(({ value }) => value === page)
  return (
    <Sheet tall title="Expiries" testID="expiry-sheet" onClose={onClose}>
      <TextTabs label="Kinds of expiry" options={PAGES} value={page} onChange={setPage} />
      {listing.data || page === 'expired' ? <Body onDone={onClose} /> : <PendingState query={listing} />}
      {listing.data && <FeedLine inSheet reply={listing.data} style={[styles.inset, styles.footer]} />}
    </Sheet>
  )
}

const sheetStyles = ({ colors }) => ({
  inset: { paddingHorizontal: SPACE.page },
  footer: { paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border },
})
