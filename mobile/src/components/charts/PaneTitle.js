import { memo } from 'react'
import { View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'

/** Names a pane from a plot's `overlay`. */
export const PaneTitle = memo(function PaneTitle({ top, title }) {
  return (
    <View style={[useStyles(titleStyles).title, { top: top + 4 }]}>
      <Text variant="columnHead" tone="muted" {...TIGHT}>
        {title}
      </Text>
    </View>
  )
})

// On a View, because Android ignores `pointerEvents` on text.
const titleStyles = ({ colors }) => ({
  title: { position: 'absolute', paddingRight: 3, backgroundColor: colors.card, pointerEvents: 'none' },
})
