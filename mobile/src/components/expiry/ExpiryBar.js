import { newYorkDate } from '@ovc/shared'
import { View } from 'react-native'
import { Notice } from '@/src/components/common/Notice'
import { CompactTitle } from '@/src/components/symbol/CompactTitle'
import { ViewsButton } from '@/src/components/symbol/ViewsButton'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { formatDate } from '@/src/utils/formatDates'
import { ExpiryControl } from './ExpiryControl'

function MissingSeries() {
  const { missing, series, time } = useExpiry()
  if (!missing) return null
  const { expiry, root } = missing
  const name = expiry ? [root, formatDate(expiry)].filter(Boolean).join(' ') : 'That expiry'
  const fate = expiry && expiry <= newYorkDate(time) ? 'has expired' : 'is not listed'
  return (
    <Notice
      icon="time-outline"
      message={`${name} ${fate}. Showing the ${series.expiry >= expiry ? 'next' : 'last'} live expiry.`}
    />
  )
}

/** The strip above a tab with the expiry control. Sideways it is the only bar, so it adds the way back, the price and the other tabs. */
export function ExpiryBar({ symbol, children }) {
  const styles = useStyles(barStyles)
  const landscape = useLandscape()
  return (
    <>
      <View style={styles.bar}>
        {landscape && <CompactTitle symbol={symbol} />}
        <ExpiryControl />
        {children}
        {landscape && <ViewsButton />}
      </View>
      <MissingSeries />
    </>
  )
}

const barStyles = ({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 50,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
})
