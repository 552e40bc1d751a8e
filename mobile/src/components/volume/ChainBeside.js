import { memo, useCallback } from 'react'
import { ChainPane } from '@/src/components/chain/ChainPane'
import { Notice } from '@/src/components/common/Notice'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useStore } from '@/src/hooks/useStore'
import { formatDate } from '@/src/utils/formatDates'
import { useChart } from './ChartContext'

function WhichSeries() {
  const { series, through } = useExpiry()
  const message = `The chain is of one series: ${series.root} ${formatDate(series.expiry)}.`
  return through && <Notice icon="layers-outline" message={message} />
}

/** The chain beside the chart on a wide screen. A strike chosen in either is marked in both. */
export const ChainBeside = memo(function ChainBeside() {
  const { place } = useChart()
  const strike = useStore(place.chosen, (chosen) => chosen?.strike)
  const choose = useCallback((next) => place.chosen.set({ strike: next, show: 'glide' }), [place])
  return (
    <>
      <WhichSeries />
      <ChainPane strike={strike} onChoose={choose} place={place.chain} />
    </>
  )
})
