import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Input } from '@/src/components/common/TextField'
import { SPACE, TOUCH_TARGET } from '@/src/config/theme'

const LONGEST_QUERY = 100

export function SearchField({ value, onChangeText, ...props }) {
  return (
    <View style={styles.field}>
      <Input
        role="searchbox"
        aria-label="Symbol or name"
        placeholder="Symbol or name"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        maxLength={LONGEST_QUERY}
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

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginHorizontal: SPACE.page, marginTop: SPACE.gap },
  input: { paddingLeft: 38, paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
})
