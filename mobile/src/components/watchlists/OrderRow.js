import { memo } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Text } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { showToast } from '@/src/services/toast'

const MOVES = [
  { to: 'top', icon: 'arrow-up-circle-outline', words: 'to the top' },
  { to: 'up', icon: 'chevron-up', words: 'up' },
  { to: 'down', icon: 'chevron-down', words: 'down' },
]

const report = ({ message }) => showToast({ tone: 'error', title: 'The order was not saved', message })

/** A list or a symbol being arranged. `onMove(id, to)` returns a promise. */
export const OrderRow = memo(function OrderRow({ id, label, detail, first, last, onMove, onDelete }) {
  const styles = useStyles(rowStyles)
  return (
    <View style={[styles.row, !first && styles.ruled]}>
      <IconButton icon="remove-circle" tone="put" label={`Delete ${label}`} onPress={() => onDelete(id)} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {label}
        </Text>
        {detail && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {MOVES.map(({ to, icon, words }) => (
        <IconButton
          key={to}
          icon={icon}
          tone="muted"
          label={`Move ${label} ${words}`}
          disabled={to === 'down' ? last : first}
          onPress={() => onMove(id, to).catch(report)}
        />
      ))}
    </View>
  )
})

const rowStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -10, paddingVertical: 4 },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1 },
})
