import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'
import { useTheme } from '@/src/context/ThemeContext'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { Button } from './Button'
import { Icon } from './Icon'
import { Text } from './Text'

export function LoadingState({ label = 'Loading' }) {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={useTheme().colors.primary} />
    </View>
  )
}

/** Says what is missing and what to do next. `action` is a Button's props. It scrolls when it does not fit. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.state}
    >
      {icon && <Icon name={icon} tone="muted" size={36} />}
      <Text variant="title" role="heading" aria-level={2} style={styles.words}>
        {title}
      </Text>
      {message && (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  )
}

function explain(error) {
  if (error.reading)
    return {
      icon: 'hourglass-outline',
      title: 'The server is still reading its files',
      message: 'This will load as soon as it has finished.',
    }
  if (error.offline)
    return {
      icon: 'cloud-offline-outline',
      title: 'Not saved on this device',
      message: 'It will load when the server can be reached.',
    }
  return { icon: 'alert-circle-outline', title: 'This could not be loaded', message: error.message }
}

function ErrorState({ error, onRetry }) {
  const words = explain(error)
  useAnnouncement(`${words.title}. ${words.message}`)
  return (
    <EmptyState
      {...words}
      action={
        onRetry && !error.reading && { label: 'Try again', kind: 'secondary', onPress: () => onRetry() }
      }
    />
  )
}

/** What stands in for a query's data until it has some. */
export function PendingState({ query }) {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  words: { textAlign: 'center', maxWidth: 360 },
  action: { marginTop: 8 },
})
