import { seriesToAdd, sumKnown } from '@ovc/shared'
import { useNavigation } from 'expo-router'
import { EmptyState } from '@/src/components/common/StateViews'
import { useExpiry } from '@/src/context/ExpiryContext'
import { formatCompact } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { SumRow } from './ExpiryRow'
import { ListByMonth } from './ListByMonth'
import { countedSeries } from './seriesLabel'
import { addableByDate } from './seriesList'

const keyOf = ({ from, through }) => (from ? `both-${through}` : through)

function sumsOf(list) {
  const byDate = addableByDate(list).flatMap(([expiry, onDate], index) => {
    const day = formatDate(expiry, 'EEE, MMM d')
    return [
      onDate.length > 1 && { expiry, from: expiry, through: expiry, name: `Both roots of ${day}` },
      index > 0 && { expiry, from: null, through: expiry, name: `Through ${day}` },
    ].filter(Boolean)
  })
  return byDate.length > 0 ? [{ from: null, through: 'all', name: 'All expiries' }, ...byDate] : []
}

/** The ways to add series up by strike: all, through a date, or both roots of a date. */
export function SumChoices({ onDone }) {
  const navigation = useNavigation()
  const { list, from, through, setThrough } = useExpiry()
  const sums = sumsOf(list)
  if (sums.length === 0) {
    return (
      <EmptyState icon="layers-outline" title="Nothing to add up" message="It takes two standard series." />
    )
  }
  const current = sums.find((sum) => sum.from === from && sum.through === through)

  function choose(sum) {
    setThrough(sum.through, sum.from)
    navigation.setParams({ tab: 'volume' })
    onDone()
  }
  function renderRow(sum) {
    const added = seriesToAdd(list, sum)
    const openInterest = sumKnown(added.flatMap(({ totalCallOI, totalPutOI }) => [totalCallOI, totalPutOI]))
    return (
      <SumRow
        testID={`expiry-sum-${keyOf(sum)}`}
        name={sum.name}
        detail={`${countedSeries(added.length)} · OI ${formatCompact(openInterest)}`}
        current={sum === current}
        onPress={() => choose(sum)}
      />
    )
  }
  return <ListByMonth items={sums} keyOf={keyOf} opensAt={current} renderRow={renderRow} />
}
