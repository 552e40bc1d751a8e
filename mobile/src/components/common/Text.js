import { Text as NativeText } from 'react-native'
import { TYPE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'

const TONES = {
  text: 'text',
  muted: 'muted',
  primary: 'primary',
  call: 'callText',
  put: 'putText',
  warning: 'warningText',
  onPrimary: 'onPrimary',
  onHeader: 'onHeader',
}

export const toneColor = (colors, tone) => colors[TONES[tone]]

/** Gains read as calls do, and losses as puts. */
export const toneOfChange = (change) => (change > 0 ? 'call' : change < 0 ? 'put' : 'muted')

// One ready style for each pair, so that a table of hundreds of cells merges none.
const textStyles = ({ colors }) =>
  Object.fromEntries(
    Object.entries(TYPE).flatMap(([variant, type]) =>
      Object.keys(TONES).map((tone) => [`${variant}-${tone}`, { ...type, color: toneColor(colors, tone) }]),
    ),
  )

export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const base = useStyles(textStyles)[`${variant}-${tone}`]
  return <NativeText maxFontSizeMultiplier={2} {...props} style={style ? [base, style] : base} />
}

/** For text in a fixed frame, such as a bar or a table: it grows with the system's size, but less. */
export const TIGHT = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 }
