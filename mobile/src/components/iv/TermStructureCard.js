import { isSameSeries } from '@ovc/shared'
import { formatIvAxis } from '@/src/components/chain/figures'
import { LineChart } from '@/src/components/charts/LineChart'
import { Card } from '@/src/components/common/Card'
import { Text } from '@/src/components/common/Text'
import { rootLabel } from '@/src/components/expiry/seriesLabel'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useTheme } from '@/src/context/ThemeContext'
import { countedExpiries, formatIv } from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'

export function TermStructureCard() {
  const { colors } = useTheme()
  const { list, series } = useExpiry()
  const points = list.filter(({ atTheMoney, isOld }) => atTheMoney && !isOld)
  const leftOut = list.filter(({ isOld }) => isOld).length
  const selected = points.findIndex((point) => isSameSeries(point, series))
  const aside = (
    <Text variant="caption" tone="muted">
      At-the-money IV by expiry
    </Text>
  )
  const titleAt = (index) =>
    [formatDate(points[index].expiry), rootLabel(points[index], list)].filter(Boolean).join(' · ')

  return (
    <Card title="Term structure" aside={aside}>
      {points.length === 0 ? (
        <Text tone="muted">No expiry has a bid and an ask near the money.</Text>
      ) : (
        <LineChart
          testID="iv-term-structure"
          label="At-the-money IV by expiry"
          lines={[
            {
              label: 'ATM IV',
              values: points.map(({ atTheMoney }) => atTheMoney.iv.both),
              color: colors.primary,
            },
          ]}
          marks={selected < 0 ? [] : [{ label: 'Selected expiry', x: selected, color: colors.control }]}
          formatY={formatIv}
          formatAxis={formatIvAxis}
          formatX={(index) => formatDate(points[index].expiry, 'M/d/yy')}
          titleAt={titleAt}
        />
      )}
      {leftOut > 0 && (
        <Text variant="caption" tone="muted">
          {`Leaves out ${countedExpiries(leftOut)} priced on an earlier day.`}
        </Text>
      )}
    </Card>
  )
}
