import { memo, useEffect, useRef, useState } from 'react'
import { ScrollView } from 'react-native'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { Text, TIGHT } from './Text'
import { Touchable } from './Touchable'

// Room left for the tab before the chosen one, to show that there is more.
const PEEK = 80

/** Underlined tabs that share the width, and scroll when they do not fit. `options` is `[{ value, label }]`. */
export const TextTabs = memo(function TextTabs({ label, options, value, onChange, style }) {
  const styles = useStyles(tabStyles)
  const scroller = useRef(null)
  const [lefts, setLefts] = useState({})
  const selectedLeft = lefts[value]
  useEffect(() => {
    if (selectedLeft !== undefined) scroller.current.scrollTo({ x: Math.max(0, selectedLeft - PEEK) })
  }, [selectedLeft])
  const place = (key, { x }) => setLefts((known) => (known[key] === x ? known : { ...known, [key]: x }))

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="tablist"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, style]}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Touchable
            key={option.value}
            role="tab"
            onLayout={({ nativeEvent }) => place(option.value, nativeEvent.layout)}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Text variant="cellStrong" tone={selected ? 'primary' : 'muted'} style={styles.words} {...TIGHT}>
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </ScrollView>
  )
})

const tabStyles = ({ colors }) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: { flexGrow: 1, paddingHorizontal: 4 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingHorizontal: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  // A long name is cut, so that it cannot hide the other tabs.
  words: { maxWidth: 140 },
  selected: { borderColor: colors.primary },
})
