import { MAX_COUNT, MAX_PRICE } from '../real/limits.js'
import { quoted, refuse } from './faults.js'
import { cellText } from './table.js'

const EMPTY = /^(|-+|[–—]|#?n\/?a|nan|nat|null|none|unch|<empty>|<na>)$/i
const PLAIN = /^\d{1,15}(\.\d+)?$/
const DECORATED = /^([+-]?)\$?([+-]?)([\d.,]+)(e[+-]?\d+)?\$?([%kmbt]?)$/i
const WELL_FORMED = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
}
const EXPONENTS = { '': 0, '%': -2, k: 3, m: 6, b: 9, t: 12 }
const MAX_LENGTH = 40

export const isEmptyCell = (text) => EMPTY.test(text)

/** The number in `text` when `mark` is the decimal mark; NaN when there is none. */
export function parseNumber(text, mark) {
  if (text.length > MAX_LENGTH) return NaN
  if (mark === '.' && PLAIN.test(text)) return Number(text)
  const tidy = text
    .replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))|(?<!\d)\s|\s(?!\d)/g, '')
    .replace('−', '-')
    .replace(/^\((.*)\)$/, '-$1')
  const [, before, after, digits, exponent = 'e0', suffix] = DECORATED.exec(tidy) ?? []
  if (!digits || !WELL_FORMED[mark].test(digits)) return NaN
  const plain = digits.replaceAll(mark === '.' ? ',' : '.', '').replace(',', '.')
  const value = Number(
    `${before}${after}${plain}e${Number(exponent.slice(1)) + EXPONENTS[suffix.toLowerCase()]}`,
  )
  return Number.isFinite(value) ? value : NaN
}

// 1,234 reads both ways, so the first cell that reads only one way decides for the whole file.
function decimalMarkOf({ rows, delimiter }, priceColumns, countColumns) {
  const tests = [
    [priceColumns, Number.isFinite],
    [countColumns, Number.isInteger],
  ]
  let doubt = null
  for (const [columns, isValid] of tests) {
    for (const { cells, number } of rows) {
      for (const column of columns) {
        const text = cellText(cells, column)
        if (!/[.,]/.test(text)) continue
        const marks = ['.', ','].filter((mark) => isValid(parseNumber(text, mark)))
        if (marks.length === 1) return marks[0]
        if (marks.length === 2) doubt ??= `row ${number}: ${column.title} ${quoted(text)}`
      }
    }
  }
  if (doubt && delimiter === ';') {
    refuse(`${doubt} could hold decimals or thousands; save the file without thousands separators`)
  }
  return '.'
}

/** Readers of a table's numbers. Each gives null for an empty cell, and refuses anything else that is no number. */
export function numberReaders(table, priceFields, countFields = []) {
  const columnsOf = (names) => names.flatMap((name) => table.fields[name] ?? [])
  const mark = decimalMarkOf(table, columnsOf(priceFields), columnsOf(countFields))

  const reader = (expected, isValid) => (cells, column) => {
    const text = cellText(cells, column)
    if (text === '') return null
    const value = parseNumber(text, mark)
    if (isValid(value, text)) return value
    return isEmptyCell(text) ? null : refuse(`${column.title} is ${quoted(text)}, which is not ${expected}`)
  }

  return {
    mark,
    number: reader('a number', Number.isFinite),
    price: reader('a price', (value) => Math.abs(value) <= MAX_PRICE),
    // "1.2K" is refused: open interest that has been rounded can move max pain.
    count: reader(
      'an exact count of contracts',
      (value, text) => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT && !/[%kmbt]$/i.test(text),
    ),
  }
}
