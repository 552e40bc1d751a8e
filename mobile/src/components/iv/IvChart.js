import { LineChart } from '@/src/components/charts/LineChart'
import { formatIv } from '@/src/utils/format'

const formatAxis = (fraction) => `${Number((fraction * 100).toFixed(2))}%`

/** A LineChart whose values are volatilities. */
export const IvChart = (props) => <LineChart formatY={formatIv} formatAxis={formatAxis} {...props} />
