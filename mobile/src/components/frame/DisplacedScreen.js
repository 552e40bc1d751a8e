import { View } from 'react-native'
import { Header } from '@/src/components/common/Header'
import { EmptyState } from '@/src/components/common/StateViews'
import { useTheme } from '@/src/context/ThemeContext'
import { takeStorageBack } from '@/src/services/storage/browserTabs'

export function DisplacedScreen() {
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().colors.page }}>
      <Header title="Options Volume Chart" />
      <EmptyState
        icon="browsers-outline"
        title="Open in another tab"
        message="The app runs in one tab at a time. Everything that you did here is saved."
        action={{ label: 'Use it here', onPress: takeStorageBack }}
      />
    </View>
  )
}
