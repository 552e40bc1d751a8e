import { StyleSheet } from 'react-native'
import { useTheme } from '@/src/context/ThemeContext'

const sheets = new WeakMap()

/** The styles that `factory(theme)` describes, built once for each theme however many components ask. */
export function useStyles(factory) {
  const theme = useTheme()
  if (!sheets.has(factory)) sheets.set(factory, new Map())
  const byTheme = sheets.get(factory)
  if (!byTheme.has(theme)) byTheme.set(theme, StyleSheet.create(factory(theme)))
  return byTheme.get(theme)
}
