import { memo, useMemo, useState } from 'react'
import { callPutLegend } from '@/src/components/charts/CallPutBars'
import { ChartBox } from '@/src/components/charts/ChartBox'
import { Legend } from '@/src/components/charts/Legend'
import { Card } from '@/src/components/common/Card'
import { Chips } from '@/src/components/common/Chips'
import { METRICS } from '@/src/components/volume/chartOptions'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useTheme } from '@/src/context/ThemeContext'
import { useSettled } from '@/src/hooks/useSettled'
import { ByExpiryChart } from './ByExpiryChart'
import { isSameSeries } from './seriesList'

const MEASURES = METRICS.filter(({ value }) => value !== 'both')
const BOX = { height: 260 }

const Contents = memo(function Contents({ stops, current, spot, onSelect }) {
  const { colors } = useTheme()
  const [measure, setMeasure] = useState('oi')
  const legend = useMemo(
    () => [
      ...callPutLegend(colors),
      { label: 'Max pain', color: colors.warning },
      { label: 'Spot', color: colors.primary, mark: 'dashed' },
    ],
    [colors],
  )
  return (
    <Card
      title="By expiry"
      aside={<Chips label="By expiry metric" options={MEASURES} value={measure} onChange={setMeasure} />}
    >
      <ChartBox style={BOX} testID="by-expiry-box">
        {(size) => (
          <ByExpiryChart
            size={size}
            stops={stops}
            currentIndex={stops.findIndex((stop) => isSameSeries(stop, current))}
            spot={spot}
            measure={measure}
            onSelect={onSelect}
          />
        )}
      </ChartBox>
      <Legend items={legend} />
    </Card>
  )
})

export function ByExpiryCard() {
  const { stops, series, listing, select } = useExpiry()
  const current = useSettled(series)
  return (
    stops.length > 0 && (
      <Contents stops={stops} current={current} spot={listing.data.underlyingPrice} onSelect={select} />
    )
  )
}
