import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { cardSurface } from '@/src/components/common/Card'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { useStyles } from '@/src/hooks/useStyles'
import { formatLocalTime } from '@/src/utils/formatDates'
import { MARKS } from './noteOptions'

/** A note without `updatedAt` is a draft. */
export function NoteCard({
  note: { title, body, sentiment, trend, updatedAt, unsynced, isConflictCopy },
  onPress,
}) {
  const styles = useStyles(cardStyles)
  const [heading, text] = [title.trim(), body.trim()]
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {(heading !== '' || text === '') && (
        <Text variant="strong" tone={heading ? 'text' : 'muted'}>
          {heading || 'Untitled'}
        </Text>
      )}
      {text !== '' && <Text numberOfLines={4}>{text}</Text>}
      <View style={styles.marks}>
        <Badge {...MARKS[sentiment]} />
        <Badge {...MARKS[trend]} />
        {isConflictCopy && <Badge label="Conflict copy" tone="warning" />}
        {unsynced && <Badge label="Not synced" tone="warning" />}
        <View style={styles.when}>
          {updatedAt ? (
            <Text variant="caption" tone="muted">
              {formatLocalTime(updatedAt)}
            </Text>
          ) : (
            <Badge label="Unsaved draft" tone="warning" />
          )}
        </View>
      </View>
    </Touchable>
  )
}

const cardStyles = ({ colors }) => ({
  card: { ...cardSurface(colors), gap: 4 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 4 },
  when: { marginLeft: 'auto' },
})
