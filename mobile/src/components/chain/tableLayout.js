import { TOUCH_TARGET, TYPE } from '@/src/config/theme'

export const ROW_HEIGHT = TOUCH_TARGET
export const CELL_PADDING = 5
const STRIKE_WIDTH = 56
const NARROWEST_COLUMN = 50
const CELL_GAP = 3

// In ems of IBM Plex Sans, a little generous. Digits, signs and the dash take the default.
const GLYPH_WIDTHS = { '.': 0.3, ',': 0.3, '%': 0.96, M: 0.84, K: 0.68 }
const DIGIT_WIDTH = 0.6

/** Widths for a table this wide. A side holds a whole number of columns, so that at rest none is cut. */
export function tableLayout({ width, textScale, sideCount, columnCount }) {
  const strikeWidth = Math.round(STRIKE_WIDTH * textScale)
  const sideWidth = (width - strikeWidth) / sideCount
  const visible = Math.max(1, Math.min(columnCount, Math.floor(sideWidth / (NARROWEST_COLUMN * textScale))))
  return { strikeWidth, sideWidth, columnWidth: sideWidth / visible, visible, columnCount, textScale }
}

/** A smaller font size for a figure too long for its cell, such as 4,210.50; null when it fits. */
export function shrunkSize(text, cellWidth, textScale) {
  const room = (cellWidth - CELL_PADDING - CELL_GAP) / textScale
  let ems = 0
  for (const glyph of text) ems += GLYPH_WIDTHS[glyph] ?? DIGIT_WIDTH
  return ems * TYPE.cell.fontSize <= room ? null : Math.floor((2 * room) / ems) / 2
}
