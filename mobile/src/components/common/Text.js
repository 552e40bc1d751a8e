import { Children } from 'react'
import { Text as NativeText } from 'react-native'
import { LARGEST_TEXT, TYPE } from '@/src/config/theme'
import { useAnnouncement } from '@/src/hooks/useAnnouncement'
import { useStyles } from '@/src/hooks/useStyles'
import { useFontScale, withTextScale } from './textScale'

const ScaledText = withTextScale(NativeText)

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

function AnnouncedText(props) {
  useAnnouncement(Children.toArray(props.children).join(''))
  return <ScaledText {...props} />
}

export function Text({ variant = 'body', tone = 'text', style, ...props }) {
  const base = useStyles(textStyles)[`${variant}-${tone}`]
  const Words = props.role === 'alert' ? AnnouncedText : ScaledText
  return <Words maxFontSizeMultiplier={LARGEST_TEXT} {...props} style={style ? [base, style] : base} />
}

/** For text that does not scroll away, such as a footer's: it grows with the system's size, but less. */
export const PINNED = { maxFontSizeMultiplier: 1.3 }

/** For text in a fixed frame, such as a bar or a table. */
export const TIGHT = { ...PINNED, numberOfLines: 1 }

/** How many times its usual size PINNED and TIGHT text is, for the frame that must grow with it. */
export const usePinnedScale = () => Math.min(useFontScale(), PINNED.maxFontSizeMultiplier)
