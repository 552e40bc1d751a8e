import { counted } from '@ovc/shared'
import { memo } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { StepArrow } from '@/src/components/expiry/StepArrow'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useLatest } from '@/src/hooks/useLatest'
import { useStyles } from '@/src/hooks/useStyles'
import { formatDate } from '@/src/utils/formatDates'
import { placeOfDay } from './dayList'
import { DayScrubber } from './DayScrubber'

const END_WIDTH = 52

// A bare word, so that a step renders it and not the button around it.
function ShortDay() {
  const { date } = useExpiry()
  return date ? formatDate(date, 'MMM d') : 'Days'
}

const Opener = memo(function Opener({ isPast, isOpen, onOpen }) {
  const styles = useStyles(stripStyles)
  const tone = isPast ? 'warning' : 'primary'
  return (
    <Touchable
      testID="day-label"
      aria-expanded={isOpen}
      accessibilityHint="Opens the days on record"
      style={[styles.end, isOpen && (isPast ? styles.past : styles.present)]}
      onPress={() => onOpen(!isOpen)}
    >
      <Icon name="time-outline" tone={tone} size={18} />
      <Text variant="badge" tone={tone} {...TIGHT}>
        <ShortDay />
      </Text>
    </Touchable>
  )
})

/** Names the day on show, and opens the strip. */
export function DayButton() {
  const { date, isBrowsingDays, setBrowsingDays } = useExpiry()
  return <Opener isPast={date !== null} isOpen={isBrowsingDays} onOpen={setBrowsingDays} />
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

const Strip = memo(function Strip({ isPast, hasNow, atFirst, atLast, onStep, onLeave }) {
  const styles = useStyles(stripStyles)
  const tone = isPast ? 'warning' : 'primary'
  return (
    <View testID="day-strip" style={[styles.strip, isPast ? styles.past : styles.present]}>
      <View style={styles.control}>
        <StepArrow over="day" direction={-1} tone={tone} disabled={atFirst} onStep={onStep} />
        <SelectedScrubber />
        <StepArrow over="day" direction={1} tone={tone} disabled={atLast} onStep={onStep} />
      </View>
      {!isPast && <IconButton icon="close" label="Hide the days" style={styles.end} onPress={onLeave} />}
      {isPast && hasNow && (
        <Touchable testID="day-now" aria-label="Back to now" style={styles.end} onPress={onLeave}>
          <Text variant="cellStrong" tone="onPrimary" style={styles.now} {...TIGHT}>
            Now
          </Text>
        </Touchable>
      )}
    </View>
  )
})

/** Arrows and a scrubber over the days on record. It is there only when opened, or while a past day is shown. */
export function DayStrip() {
  const { days, date, liveSeries, isBrowsingDays, setBrowsingDays, setDate, stepDay } = useExpiry()
  const leave = useLatest(() => {
    setDate(null)
    setBrowsingDays(false)
  })
  if (!isBrowsingDays) return null
  const hasNow = liveSeries?.length !== 0
  return (
    <Strip
      isPast={date !== null}
      hasNow={hasNow}
      atFirst={placeOfDay(days, date) <= 0}
      atLast={date === null || (!hasNow && date === days.at(-1))}
      onStep={stepDay}
      onLeave={leave}
    />
  )
}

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
