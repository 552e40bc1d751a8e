import { View } from 'react-native'
import { Chips } from './Chips'
import { Text } from './Text'

/** Chips under their label, to match a TextField. */
export function ChoiceField({ hint, ...props }) {
  return (
    <View>
      <Text variant="label" tone="muted">
        {props.label}
      </Text>
      <Chips {...props} />
      {hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  )
}
