import { useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Icon } from '@/src/components/common/Icon'
import { Text } from '@/src/components/common/Text'
import { useTheme } from '@/src/context/ThemeContext'
import { useStyles } from '@/src/hooks/useStyles'

const MARKS = {
  waiting: { name: 'time-outline', tone: 'muted' },
  done: { name: 'checkmark-circle', tone: 'call' },
  failed: { name: 'alert-circle', tone: 'put' },
  asking: { name: 'help-circle', tone: 'warning' },
}

/** What became of a file or a poll. `state` is 'sending' or one of the marks. Children go under the words. */
export function OutcomeRow({ state, title, detail, note, action, children }) {
  const styles = useStyles(rowStyles)
  const { colors } = useTheme()
  return (
    <View style={styles.row} testID="outcome">
      <View style={styles.line}>
        <View style={styles.mark}>
          {MARKS[state] ? (
            <Icon {...MARKS[state]} size={20} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
        </View>
        <View style={styles.words}>
          <Text variant="cellStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="cell" tone={state === 'failed' ? 'put' : 'muted'}>
            {detail}
          </Text>
          {note && (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          )}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  )
}

/** The first few of a list that may be long, and a button for more. */
export function FirstFew({ items, count = 5, render }) {
  const [shown, setShown] = useState(count)
  return (
    <View>
      {items.slice(0, shown).map(render)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={`Show more (${items.length - shown})`}
          onPress={() => setShown(shown + 50)}
        />
      )}
    </View>
  )
}

const rowStyles = ({ colors }) => ({
  row: { gap: 8, paddingVertical: 10, borderTopWidth: 1, borderColor: colors.divider },
  line: { flexDirection: 'row', gap: 10 },
  mark: { width: 20 },
  words: { flex: 1, minWidth: 0, gap: 1 },
  action: { alignSelf: 'flex-start', marginVertical: -4, marginRight: -8 },
})
