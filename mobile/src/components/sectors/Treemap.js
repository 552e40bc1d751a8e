import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { Text } from '@/src/components/common/Text'
import { Touchable } from '@/src/components/common/Touchable'
import { useTheme } from '@/src/context/ThemeContext'
import { formatSignedPercent } from '@/src/utils/format'
import { describeChange, shownChangePct } from '@/src/utils/formatQuote'
import { HEADING_HEIGHT, layOutSectors, tintOf } from './sectors'

// The largest label that fits its tile is used. `letter` is about one capital's width, `line` one line's height.
const LABEL_SIZES = [
  { symbol: 'figure', change: 'cellStrong', letter: 18, line: 34 },
  { symbol: 'cellStrong', change: 'caption', letter: 11, line: 20 },
  { symbol: 'columnHead', change: 'columnHead', letter: 7.5, line: 14 },
]
const CHANGE_LETTERS = 5
// The map does not grow with the system's text size; the list under it does.
const FIXED = { numberOfLines: 1, maxFontSizeMultiplier: 1 }

const frameOf = ({ x, y, width, height }) => ({ position: 'absolute', left: x, top: y, width, height })

function TileLabel({ symbol, quote, box }) {
  const fits = ({ letter, line }, letters, lines) =>
    box.width >= letter * letters && box.height >= line * lines
  const whole = LABEL_SIZES.find((size) => fits(size, Math.max(symbol.length, CHANGE_LETTERS), 2))
  const size = whole ?? LABEL_SIZES.slice(1).find((smaller) => fits(smaller, symbol.length, 1))
  if (!size) return null
  return (
    <>
      <Text variant={size.symbol} {...FIXED}>
        {symbol}
      </Text>
      {whole && (
        <Text variant={size.change} {...FIXED}>
          {formatSignedPercent(shownChangePct(quote))}
        </Text>
      )}
    </>
  )
}

function Tiles({ sectors, size, onOpen }) {
  const { colors } = useTheme()
  const { headings, tiles } = layOutSectors(sectors, size)
  return (
    <>
      <Svg {...size} aria-hidden>
        {tiles.map(({ symbol, quote, box }) => {
          const { color, opacity } = tintOf(shownChangePct(quote))
          return <Rect key={symbol} {...box} rx={4} fill={colors[color]} fillOpacity={opacity} />
        })}
      </Svg>
      {headings.map(({ name, label, box }) => (
        <Text
          key={name}
          variant="columnHead"
          tone="muted"
          style={frameOf({ ...box, height: HEADING_HEIGHT })}
          {...FIXED}
        >
          {label}
        </Text>
      ))}
      {tiles.map((tile) => (
        <Touchable
          key={tile.symbol}
          testID={`sector-tile-${tile.symbol}`}
          aria-label={`${tile.symbol}, ${describeChange(tile.quote)}`}
          onPress={() => onOpen(tile.symbol)}
          style={[styles.tile, frameOf(tile.box)]}
        >
          <TileLabel {...tile} />
        </Touchable>
      ))}
    </>
  )
}

export function Treemap({ sectors, height, onOpen }) {
  const [width, setWidth] = useState(0)
  return (
    <View
      testID="sector-map"
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Tiles sectors={sectors} size={{ width, height }} onOpen={onOpen} />}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
})
