import { router } from 'expo-router'
import { View } from 'react-native'
import { Icon } from '@/src/components/common/Icon'
import { Text, TIGHT } from '@/src/components/common/Text'
import { TextTabs } from '@/src/components/common/TextTabs'
import { Touchable } from '@/src/components/common/Touchable'
import { TOUCH_TARGET } from '@/src/config/theme'
import { useLandscape } from '@/src/hooks/useLandscape'
import { useStyles } from '@/src/hooks/useStyles'

function Tool({ label, icon, style, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[useStyles(barStyles).tool, style]}>
      <Icon name={icon} tone="primary" size={16} />
      <Text variant="cellStrong" tone="primary" {...TIGHT}>
        {label}
      </Text>
    </Touchable>
  )
}

/** The lists as tabs, and what can be done with the open one. */
export function ListBar({ lists, list, onChoose, onCreate }) {
  const styles = useStyles(barStyles)
  const landscape = useLandscape()
  const open = (pathname) => () => router.push({ pathname, params: { list: list.id } })
  return (
    <View style={landscape && [styles.strip, styles.ruled]}>
      <View style={[styles.strip, landscape ? styles.fill : styles.ruled]}>
        <TextTabs
          label="Watchlists"
          options={lists.map(({ id, name }) => ({ value: id, label: name }))}
          value={list.id}
          onChange={onChoose}
          style={styles.tabs}
        />
        <Tool label="New list" icon="add" onPress={onCreate} style={styles.create} />
      </View>
      <View style={styles.tools}>
        <Tool label="Sector chart" icon="pie-chart-outline" onPress={open('/sectors')} />
        <Tool label="Multi-chart" icon="grid-outline" onPress={open('/multi-chart')} />
        <Tool label="Edit" icon="create-outline" onPress={open('/edit-list')} style={styles.last} />
      </View>
    </View>
  )
}

const barStyles = ({ colors }) => ({
  strip: { flexDirection: 'row', backgroundColor: colors.card },
  ruled: { borderBottomWidth: 1, borderColor: colors.border },
  fill: { flex: 1 },
  tabs: { flexShrink: 1, marginLeft: 4, borderBottomWidth: 0 },
  create: { marginLeft: 'auto', marginRight: 8 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8 },
  tool: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
  last: { marginLeft: 'auto' },
})
