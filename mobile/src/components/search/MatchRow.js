import { View } from 'react-native'
import { Badge } from '@/src/components/common/Badge'
import { Icon } from '@/src/components/common/Icon'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'

const TYPE_NAMES = { stock: 'Stock', index: 'Index' }

/** Given `checked`, the row is a checkbox. Children sit beside it, as controls of their own. */
export function MatchRow({ match: { symbol, name, type }, checked, disabled, onPress, children }) {
  const styles = useStyles(rowStyles)
  const checkable = checked !== undefined
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[symbol, name, TYPE_NAMES[type]].filter(Boolean).join(', ')}
        {...(checkable && { role: 'checkbox', 'aria-checked': checked })}
        disabled={disabled}
        onPress={onPress}
        style={[styles.match, !children && styles.alone]}
      >
        <View style={styles.words}>
          <Text variant="strong">{symbol}</Text>
          {name && name !== symbol ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {name}
            </Text>
          ) : null}
        </View>
        <Badge label={TYPE_NAMES[type]} />
        {checkable && (
          <Icon name={checked ? 'checkmark-circle' : 'add-circle-outline'} tone="primary" size={24} />
        )}
      </Touchable>
      {children}
    </View>
  )
}

const rowStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 6,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  match: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    minHeight: 54,
    paddingVertical: 6,
    paddingLeft: SPACE.page,
    paddingRight: 4,
  },
  alone: { paddingRight: 10 },
  words: { flex: 1 },
})
