import { memo } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { Icon } from '@/src/components/common/Icon'
import { Text, TIGHT } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useStore } from '@/src/hooks/useStore'
import { useStyles } from '@/src/hooks/useStyles'
import { CELL_PADDING } from './tableLayout'
import { Track } from './Track'

export const HEADER_HEIGHT = TOUCH_TARGET + 1
const TITLES = { call: 'Calls', put: 'Puts' }

/** While there are more columns than fit, it says so, and a tap turns to them. */
function SideHeader({ type, left, frame }) {
  const styles = useStyles(headerStyles)
  const { columns, layout, scroll } = frame
  const beyond = layout.columnCount - layout.visible - useStore(scroll.position, ({ first }) => first)
  const turns = layout.columnCount > layout.visible
  const hint = beyond > 0 ? `${beyond} more` : `Back to ${columns[0].label}`
  const Frame = turns ? Touchable : View

  return (
    <Frame testID={`chain-header-${type}`} style={styles.side} {...(turns && { onPress: scroll.turnPage })}>
      <View style={[styles.titles, left && styles.reversed]}>
        <Text variant="label" tone={type} {...TIGHT}>
          {TITLES[type]}
        </Text>
        {turns && (
          <View style={[styles.hint, left && styles.reversed]}>
            <Text variant="badge" tone="primary" style={styles.hintWords} {...TIGHT}>
              {hint}
            </Text>
            <Icon
              name={beyond > 0 === Boolean(left) ? 'chevron-back' : 'chevron-forward'}
              tone="primary"
              size={12}
            />
          </View>
        )}
      </View>
      <View style={styles.names}>
        <Track left={left} frame={frame}>
          {columns.map(({ key, label }) => (
            <Text
              key={key}
              variant="columnHead"
              tone="muted"
              style={[styles.name, { width: layout.columnWidth }]}
              {...TIGHT}
            >
              {label}
            </Text>
          ))}
        </Track>
      </View>
    </Frame>
  )
}

export const TableHeader = memo(function TableHeader({ frame, onFindStrike }) {
  const styles = useStyles(headerStyles)
  const [left, right] = frame.sides
  return (
    <GestureDetector gesture={frame.scroll.headerGesture}>
      <View collapsable={false} style={styles.header}>
        {left && <SideHeader type={left} left frame={frame} />}
        <Touchable
          aria-label="Go to a strike or delta"
          onPress={onFindStrike}
          style={[styles.strike, { width: frame.layout.strikeWidth }]}
        >
          <Icon name="search" tone="primary" size={15} />
          <Text variant="columnHead" tone="primary" {...TIGHT}>
            Strike
          </Text>
        </Touchable>
        <SideHeader type={right} frame={frame} />
      </View>
    </GestureDetector>
  )
})

const headerStyles = ({ colors }) => ({
  header: {
    flexDirection: 'row',
    height: HEADER_HEIGHT,
    backgroundColor: colors.page,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  side: { flex: 1, overflow: 'hidden' },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    paddingTop: 3,
    paddingHorizontal: CELL_PADDING,
  },
  reversed: { flexDirection: 'row-reverse' },
  hint: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  hintWords: { flexShrink: 1 },
  names: { height: 21 },
  name: { paddingRight: CELL_PADDING, textAlign: 'right' },
  strike: { alignItems: 'center', justifyContent: 'flex-end', gap: 4, paddingBottom: 3.5 },
})
