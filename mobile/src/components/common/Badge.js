import { memo } from 'react'
import { useStyles } from '@/src/hooks/useStyles'
import { Text, TIGHT } from './Text'

/** `tone` is 'primary', 'call', 'put' or 'warning'. */
export const Badge = memo(function Badge({ label, tone = 'primary' }) {
  return (
    <Text variant="badge" tone={tone} style={useStyles(badgeStyles)[tone]} {...TIGHT}>
      {label}
    </Text>
  )
})

const pill = (backgroundColor) => ({
  backgroundColor,
  borderRadius: 5,
  overflow: 'hidden',
  paddingHorizontal: 6,
  paddingVertical: 1,
})

const badgeStyles = ({ colors }) => ({
  primary: pill(colors.primarySoft),
  call: pill(colors.callSoft),
  put: pill(colors.putSoft),
  warning: pill(colors.warningSoft),
})
