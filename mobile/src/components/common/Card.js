import { View } from 'react-native'
import { RADIUS, SPACE } from '@/src/config/theme'
import { useStyles } from '@/src/hooks/useStyles'
import { Text } from './Text'

/** `aside` sits at the end of the title's row. */
export function Card({ title, aside, style, children, ...props }) {
  const styles = useStyles(cardStyles)
  return (
    <View style={[styles.card, style]} {...props}>
      {title && (
        <View style={styles.heading}>
          <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  )
}

export const cardSurface = (colors) => ({
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderRadius: RADIUS.card,
  borderWidth: 1,
  padding: SPACE.card,
})

const cardStyles = ({ colors }) => ({
  card: { ...cardSurface(colors), gap: 8 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  title: { flexShrink: 1, minWidth: 0 },
})
