import { newYorkDate } from '@ovc/shared'
import { memo } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Notice } from '@/src/components/common/Notice'
import { DayButton, DayStrip } from '@/src/components/days/DayStrip'
import { CompactTitle } from '@/src/components/symbol/CompactTitle'
import { ViewsButton } from '@/src/components/symbol/ViewsButton'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'
import { formatDate } from '@/src/utils/formatDates'
import { ExpiryControl } from './ExpiryControl'

function standInMessage({ missing, lostDate, series, date, time }) {
  if (lostDate) return `${formatDate(lostDate)} is not on record. Showing the newest day.`
  if (!missing) return null
  const { expiry, root } = missing
  const name = expiry ? [root, formatDate(expiry)].filter(Boolean).join(' ') : 'That expiry'
  const which = series.expiry >= expiry ? 'next' : 'last'
  if (date) {
    const fate = expiry && expiry < date ? 'had expired by' : 'is not on record for'
    return `${name} ${fate} this day. Showing the ${which} expiry.`
  }
  const fate = expiry && expiry <= newYorkDate(time) ? 'has expired' : 'is not listed'
  return `${name} ${fate}. Showing the ${which} live expiry.`
}

function StandInNotice() {
  const styles = useStyles(barStyles)
  const message = useExpiry(standInMessage)
  const dismiss = useExpiry(({ dismissNotice }) => dismissNotice)
  return (
    message && (
      <Notice icon="time-outline" message={message} style={styles.notice}>
        <IconButton icon="close" label="Dismiss" tone="warning" size={18} onPress={dismiss} />
      </Notice>
    )
  )
}

/** The row above a tab with the expiry and day controls. Sideways it is the only bar, so it adds the way back, the price and the other tabs. */
export const ExpiryBar = memo(function ExpiryBar({ symbol, children }) {
  const styles = useStyles(barStyles)
  const landscape = useLandscape()
  return (
    <>
      <View style={styles.bar}>
        {landscape && <CompactTitle symbol={symbol} />}
        <ExpiryControl />
        <DayButton />
        {children}
        {landscape && <ViewsButton />}
      </View>
      <DayStrip />
      <StandInNotice />
    </>
  )
})

const barStyles = ({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  notice: { flexWrap: 'nowrap', paddingVertical: 0, paddingRight: 0 },
})
