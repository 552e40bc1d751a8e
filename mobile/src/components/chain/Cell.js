import { memo } from 'react'
import { View } from 'react-native'
import { PINNED, Text } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { CELL_PADDING, shrunkSize } from './tableLayout'

/**
 * One figure of the table, at its `column` of a Track. The props up to `flag` are a cell's, in columns.js.
 * It shrinks to fit, and has no `numberOfLines`, for which a browser clips and paints each figure apart.
 */
export const Cell = memo(function Cell({ text, faint, loud, bar, flag, type, column, left, layout }) {
  const styles = useStyles(cellStyles)
  const { columnWidth: width, columnCount, textScale } = layout
  const right = (left ? column : columnCount - 1 - column) * width + CELL_PADDING
  const fontSize = shrunkSize(text, width, textScale)
  return (
    <>
      {flag && (
        <Text variant="badge" tone="warning" allowFontScaling={false} style={[styles.flag, { right }]}>
          {flag}
        </Text>
      )}
      <Text
        variant={loud ? 'cellStrong' : 'cell'}
        tone={loud ? 'warning' : faint ? 'muted' : 'text'}
        style={[styles.figure, fontSize ? { right, fontSize } : { right }]}
        {...PINNED}
      >
        {text}
      </Text>
      {bar > 0 && <View style={[styles[type], { right, width: bar * (width - 2 * CELL_PADDING) }]} />}
    </>
  )
})

const barStyle = { position: 'absolute', bottom: 8, height: 3, borderRadius: 1.5 }

const cellStyles = ({ colors }) => ({
  figure: { position: 'absolute' },
  flag: { position: 'absolute', top: 3, fontSize: 9, lineHeight: 11 },
  call: { ...barStyle, backgroundColor: colors.call },
  put: { ...barStyle, backgroundColor: colors.put },
})
