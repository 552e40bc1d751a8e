import { useColorScheme } from 'react-native'
import { THEMES } from '@/src/config/theme'
import { usePreference } from '@/src/hooks/usePreference'
import { createRequiredContext } from '@/src/utils/createRequiredContext'

const [ThemeContext, useTheme] = createRequiredContext('Theme')
export { useTheme }

/** 'system', 'light' or 'dark'. */
export const useThemeChoice = () => usePreference('theme', 'system')

export function ThemeProvider({ children }) {
  const [choice] = useThemeChoice()
  const system = useColorScheme()
  return <ThemeContext value={THEMES[choice] ?? THEMES[system] ?? THEMES.light}>{children}</ThemeContext>
}
