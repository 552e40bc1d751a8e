import { TextInput, View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { inputSurface } from '@/src/components/common/TextField'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { useStyles } from '@/src/hooks/useStyles'

const LONGEST_QUERY = 100

export function SearchField({ value, onChangeText, ...props }) {
  const styles = useStyles(fieldStyles)
  const { colors, dark } = useTheme()
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label="Symbol or name"
        placeholder="Symbol or name"
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={LONGEST_QUERY}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...props}
      />
      <View style={styles.glass}>
        <Icon name="search" tone="muted" size={18} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear"
          tone="muted"
          size={18}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  )
}

const fieldStyles = ({ colors }) => ({
  field: { justifyContent: 'center', marginHorizontal: SPACE.page, marginTop: SPACE.gap },
  input: { ...inputSurface(colors), paddingLeft: 38, paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
})
