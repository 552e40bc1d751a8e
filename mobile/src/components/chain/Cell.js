import { memo } from 'react'
import { View } from 'react-native'
import { Text, TIGHT } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { CELL_PADDING, shrunkSize } from './tableLayout'

/** One figure of the table. The props up to `flag` are those of a column's cell, in columns.js. */
export const Cell = memo(function Cell({ text, faint, bar, flag, type, layout }) {
  const styles = useStyles(cellStyles)
  const { columnWidth: width, textScale } = layout
  const fontSize = shrunkSize(text, width, textScale)
  const figure = (
    <Text
      variant={flag ? 'cellStrong' : 'cell'}
      tone={flag ? 'warning' : faint ? 'muted' : 'text'}
      style={[styles.figure, fontSize ? { width, fontSize } : { width }]}
      {...TIGHT}
    >
      {text}
    </Text>
  )
  // Most columns never have a bar or a flag, and one view a cell keeps scrolling cheap.
  if (bar === undefined && flag === undefined) return figure

  return (
    <View style={styles.marked}>
      {flag && (
        <Text variant="badge" tone="warning" allowFontScaling={false} style={styles.flag}>
          {flag}
        </Text>
      )}
      {figure}
      {bar !== undefined && <View style={[styles[type], { width: bar * (width - 2 * CELL_PADDING) }]} />}
    </View>
  )
})

const barStyle = { position: 'absolute', right: CELL_PADDING, bottom: 8, height: 3, borderRadius: 1.5 }

const cellStyles = ({ colors }) => ({
  figure: { paddingRight: CELL_PADDING, textAlign: 'right' },
  marked: { alignSelf: 'stretch', justifyContent: 'center' },
  flag: { position: 'absolute', top: 3, right: CELL_PADDING, fontSize: 9, lineHeight: 11 },
  call: { ...barStyle, backgroundColor: colors.call },
  put: { ...barStyle, backgroundColor: colors.put },
})
