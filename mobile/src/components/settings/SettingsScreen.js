import { AccountSettings } from '@/src/components/account/AccountSettings'
import { Card } from '@/src/components/common/Card'
import { ChoiceField } from '@/src/components/common/ChoiceField'
import { FEED_NAMES, openDataScreen } from '@/src/components/common/FeedLine'
import { Row } from '@/src/components/common/Row'
import { Page, Screen } from '@/src/components/common/Screen'
import { LockSettings } from '@/src/components/lock/LockSettings'
import { PlanSettings } from '@/src/components/plan/PlanSettings'
import { CHART_STYLES, useChartStyle } from '@/src/components/volume/chartOptions'
import { useThemeChoice } from '@/src/context/ThemeContext'
import { useFeedSource } from '@/src/hooks/feedStatus'

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
]

function AppearanceSettings() {
  const [theme, setTheme] = useThemeChoice()
  const [chartStyle, setChartStyle] = useChartStyle()
  return (
    <Card title="Appearance">
      <ChoiceField
        label="Default chart style"
        options={CHART_STYLES}
        value={chartStyle}
        onChange={setChartStyle}
      />
      <ChoiceField label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
    </Card>
  )
}

function DataSettings() {
  const feedName = FEED_NAMES[useFeedSource()]
  return (
    <Card title="Data">
      <Row
        label="Market data"
        detail={[feedName, 'Add real chains, or switch feeds'].filter(Boolean).join(' · ')}
        onPress={openDataScreen}
      />
    </Card>
  )
}

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <Page>
        <DataSettings />
        <AccountSettings />
        <PlanSettings />
        <AppearanceSettings />
        <LockSettings />
      </Page>
    </Screen>
  )
}
