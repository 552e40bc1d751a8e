import { View } from 'react-native'
import { chooseFeed } from '@/src/api/feed'
import { Card } from '@/src/components/common/Card'
import { Icon } from '@/src/components/common/Icon'
import { PINNED, Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { RADIUS } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'

const FEEDS = [
  { value: 'simulated', label: 'Simulated', detail: 'Made-up prices, for trying the app' },
  { value: 'real', label: 'Real', detail: 'The chains on this server' },
]

export function FeedChoice({ source }) {
  const styles = useStyles(choiceStyles)
  return (
    <Card title="Feed on this device">
      <View role="radiogroup" aria-label="Feed on this device" style={styles.tiles}>
        {FEEDS.map(({ value, label, detail }) => {
          const checked = value === source
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={checked}
              aria-label={label}
              accessibilityHint={detail}
              onPress={() => chooseFeed(value)}
              style={[styles.tile, checked && styles.checked]}
            >
              <View style={styles.name}>
                <Icon
                  name={checked ? 'radio-button-on' : 'radio-button-off'}
                  tone={checked ? 'primary' : 'muted'}
                  size={18}
                />
                <Text variant="strong" tone={checked ? 'primary' : 'text'} {...PINNED}>
                  {label}
                </Text>
              </View>
              <Text variant="caption" tone={checked ? 'text' : 'muted'}>
                {detail}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </Card>
  )
}

const choiceStyles = ({ colors }) => ({
  tiles: { flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    gap: 4,
    padding: 10,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
})
