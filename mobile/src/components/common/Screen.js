import { useState } from 'react'
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { Header } from './Header'
import { StatusNotices } from './StatusNotices'

/**
 * Every screen's frame: header, notices, safe areas and room for the keyboard. A `bare` screen has no header.
 * One with `back`, or bare, has no tab bar under it, so it keeps clear of the home bar itself.
 */
export function Screen({ bare = false, children, ...header }) {
  const styles = useStyles(screenStyles)
  const { top, bottom, left, right } = useSafeAreaInsets()
  const sides = { paddingLeft: left, paddingRight: right }
  return (
    <View style={styles.screen}>
      <View style={[styles.top, sides, { paddingTop: top }]}>{!bare && <Header {...header} />}</View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, sides, (bare || header.back) && { paddingBottom: bottom }]}>
          <StatusNotices />
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

/** The `refreshControl` of a list or scroll view; `onRefresh` returns a promise. */
export function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false)
  function refresh() {
    setRefreshing(true)
    onRefresh().finally(() => setRefreshing(false))
  }
  return onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />
}

/** A scrolling column of cards. */
export function Page({ onRefresh, contentStyle, ...props }) {
  const styles = useStyles(screenStyles)
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.page, contentStyle]}
      {...props}
    />
  )
}

const screenStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  top: { backgroundColor: colors.header },
  fill: { flex: 1 },
  page: { flexGrow: 1, padding: SPACE.page, gap: SPACE.gap },
})
