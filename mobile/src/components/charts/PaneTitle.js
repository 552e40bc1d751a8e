import { memo } from 'react'
import { Text, TIGHT } from '@/src/components/common/Text'

/** Names a pane from a plot's `overlay`. */
export const PaneTitle = memo(function PaneTitle({ top, title }) {
  return (
    <Text
      variant="columnHead"
      tone="muted"
      style={{ position: 'absolute', top: top + 4, pointerEvents: 'none' }}
      {...TIGHT}
    >
      {title}
    </Text>
  )
})
