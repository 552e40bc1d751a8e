import { counted } from '@ovc/shared'
import { Tabs } from 'expo-router'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '@/src/components/common/Icon'
import { FONTS, TYPE } from '@/src/config/theme'
import { useTheme } from '@/src/context/ThemeContext'
import { useAlerts } from '@/src/hooks/useAlerts'
import { useLandscape } from '@/src/hooks/useLandscape'

const TABS = [
  { name: 'index', title: 'Watchlists', icon: 'list' },
  { name: 'search', title: 'Search', icon: 'search' },
  { name: 'scanners', title: 'Scanners', icon: 'pulse' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
]

export function TabBar() {
  const { colors } = useTheme()
  const height = (useLandscape() ? 46 : 56) + useSafeAreaInsets().bottom
  const triggered = useAlerts().unseen.length
  // The list of alerts is in Settings.
  const news = triggered > 0 && {
    tabBarBadge: triggered,
    tabBarBadgeStyle: {
      fontFamily: FONTS.bold,
      fontSize: 11,
      backgroundColor: colors.put,
      color: colors.onPrimary,
    },
    tabBarAccessibilityLabel: `Settings, ${counted(triggered, 'alert')} triggered`,
  }
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.muted,
    // The bar's height is fixed, and Android would grow its labels out of it.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: TYPE.badge,
    tabBarStyle: { height, backgroundColor: colors.card, borderColor: colors.border },
  }
  return (
    <Tabs screenOptions={screenOptions}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            ...(name === 'settings' && news),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? 'primary' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
