import { memo } from 'react'
import { View } from 'react-native'
import { RADIUS, TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { Text, TIGHT } from './Text'
import { Touchable } from './Touchable'

/** One choice among a few, as wrapping pills. `options` is `[{ value, label, disabled? }]`. */
export const Chips = memo(function Chips({ label, options, value, onChange, style }) {
  const styles = useStyles(chipStyles)
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {options.map((option) => {
        const checked = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, checked && styles.checked]}>
              <Text variant="cellStrong" tone={checked ? 'onPrimary' : 'text'} {...TIGHT}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
})

const chipStyles = ({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
})
