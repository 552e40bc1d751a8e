import Ionicons from '@expo/vector-icons/Ionicons'
import { useTheme } from '@/src/context/ThemeContext'
import { toneColor } from './Text'

export function Icon({ name, tone = 'text', size = 22, style }) {
  return (
    <Ionicons name={name} size={size} color={toneColor(useTheme().colors, tone)} style={style} aria-hidden />
  )
}
