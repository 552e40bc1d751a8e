import { counted } from '@ovc/shared'
import { View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { StepArrow } from '@/src/components/expiry/StepArrow'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useExpiry, useExpiryStore } from '@/src/context/ExpiryContext'
import { useStyles } from '@/src/hooks/useStyles'
import { formatDate } from '@/src/utils/formatDates'
import { placeOfDay } from './dayList'
import { DayScrubber } from './DayScrubber'

const END_WIDTH = 52

// A bare word, so that a step renders it and not the button around it.
const ShortDay = () => useExpiry(({ date }) => (date ? formatDate(date, 'MMM d') : 'Days'))

const useIsPast = () => useExpiry(({ date }) => date !== null)
const useIsOpen = () => useExpiry(({ isBrowsingDays }) => isBrowsingDays)

/** Names the day on show, and opens the strip. */
export function DayButton() {
  const styles = useStyles(stripStyles)
  const selection = useExpiryStore()
  const isPast = useIsPast()
  const isOpen = useIsOpen()
  const tone = isPast ? 'warning' : 'primary'
  return (
    <Touchable
      testID="day-label"
      aria-expanded={isOpen}
      accessibilityHint="Opens the days on record"
      style={[styles.end, isOpen && (isPast ? styles.past : styles.present)]}
      onPress={() => selection.get().setBrowsingDays(!isOpen)}
    >
      <Icon name="time-outline" tone={tone} size={18} />
      <Text variant="badge" tone={tone} {...TIGHT}>
        <ShortDay />
      </Text>
    </Touchable>
  )
}

function SelectedScrubber() {
  const { days, date, openDay } = useExpiry()
  return (
    <DayScrubber
      count={days.length}
      place={placeOfDay(days, date)}
      tone={date ? 'warning' : 'primary'}
      caption={
        date
          ? `Past day · ${formatDate(date, 'EEE, MMM d, yyyy')}`
          : `Newest · ${counted(days.length, 'day')} on record`
      }
      onChange={(place) => openDay(days[place])}
    />
  )
}

function Strip() {
  const styles = useStyles(stripStyles)
  const isPast = useIsPast()
  const hasNow = useExpiry(({ liveSeries }) => liveSeries?.length !== 0)
  const atFirst = useExpiry(({ days, date }) => placeOfDay(days, date) <= 0)
  const atLast = useExpiry(({ days, date }) => date === null || (!hasNow && date === days.at(-1)))
  const { stepDay, setDate, setBrowsingDays } = useExpiryStore().get()
  function leave() {
    setDate(null)
    setBrowsingDays(false)
  }
  const tone = isPast ? 'warning' : 'primary'
  return (
    <View testID="day-strip" style={[styles.strip, isPast ? styles.past : styles.present]}>
      <View style={styles.control}>
        <StepArrow over="day" direction={-1} tone={tone} disabled={atFirst} onStep={stepDay} />
        <SelectedScrubber />
        <StepArrow over="day" direction={1} tone={tone} disabled={atLast} onStep={stepDay} />
      </View>
      {!isPast && <IconButton icon="close" label="Hide the days" style={styles.end} onPress={leave} />}
      {isPast && hasNow && (
        <Touchable testID="day-now" aria-label="Back to now" style={styles.end} onPress={leave}>
          <Text variant="cellStrong" tone="onPrimary" style={styles.now} {...TIGHT}>
            Now
          </Text>
        </Touchable>
      )}
    </View>
  )
}

/** Arrows and a scrubber over the days on record. It is there only when opened, or while a past day is shown. */
export const DayStrip = () => useIsOpen() && <Strip />

const stripStyles = ({ colors }) => ({
  strip: { flexDirection: 'row', justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.border },
  present: { backgroundColor: colors.primarySoft },
  past: { backgroundColor: colors.warningSoft },
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', maxWidth: 480 },
  end: { minWidth: END_WIDTH, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  now: {
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
})
