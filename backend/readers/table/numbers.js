import { MAX_PRICE } from '../../snapshots/limits.js'
import { quoted, refuse } from '../../errors.js'
import { cellText, eachRow, endsInDigit } from './table.js'

const EMPTY = /^(|-+|[–—]|#?n\/?a|nan|nat|null|none|unch|<empty>|<na>)$/i
const DECORATED = /^([+-]?)\$?([+-]?)([\d.,]+)(e[+-]?\d+)?\$?([%kmbt]?)$/i
const WELL_FORMED = {
  '.': /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?$/,
  ',': /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/,
}
const EXPONENTS = { '': 0, '%': -2, k: 3, m: 6, b: 9, t: 12 }
const ABBREVIATIONS = '%kmbtKMBT'
const MAX_LENGTH = 40
const MAX_EXACT_SCALE = 1e22
const ROWS_SAMPLED = 200

export const isEmptyCell = (text) => !endsInDigit(text) && EMPTY.test(text)

// Nearly every cell is digits and a mark. While both its terms are exact, this division is as exact as Number().
function parseSimple(text, mark) {
  const { length } = text
  if (length === 0 || length > MAX_LENGTH) return null
  const markCode = mark === null ? -1 : mark.charCodeAt(0)
  let digits = 0
  let scale = 0
  for (let index = 0; index < length; index++) {
    const code = text.charCodeAt(index)
    if (code >= 48 && code <= 57) {
      digits = digits * 10 + (code - 48)
      scale *= 10
    } else if (code === markCode && scale === 0 && index > 0) scale = 1
    else return null
  }
  if (digits > Number.MAX_SAFE_INTEGER || scale > MAX_EXACT_SCALE)
    return Number(mark === ',' ? text.replace(',', '.') : text)
  return scale === 0 ? digits : digits / scale
}

/** The number in `text` when `mark` is the decimal mark; NaN when there is none. */
export function parseNumber(text, mark) {
  const simple = parseSimple(text, mark)
  if (simple !== null) return simple
  if (text.length > MAX_LENGTH || !/\d/.test(text)) return NaN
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

const MARKS = ['.', ',']
const readingsOf = (text, isValid) => MARKS.filter((mark) => isValid(parseNumber(text, mark)))

// 1,234 reads both ways. A column's decimal mark is that of its first cell that reads only one way.
function markShownBy(rows, column, isValid) {
  for (const cells of rows) {
    if (typeof cells[column.index] === 'number') continue
    const text = cellText(cells, column)
    const marks = /[.,]/.test(text) ? readingsOf(text, isValid) : []
    if (marks.length === 1) return marks[0]
  }
  return null
}

/** Readers of a table's numbers. Each gives null for an empty cell, and refuses anything else that is no number. */
export function numberReaders(table, priceFields, countFields = []) {
  const { fields, delimiter } = table
  const rows = []
  eachRow(table, (cells) => rows.push(cells), ROWS_SAMPLED)
  const marksIn = (names, isValid) =>
    names.flatMap((name) => fields[name] ?? []).map((column) => [column, markShownBy(rows, column, isValid)])
  const shownBy = (pairs) => new Set(pairs.map(([, mark]) => mark).filter(Boolean))
  const prices = marksIn(priceFields, Number.isFinite)
  const marks = shownBy(prices).size === 1 ? prices : [...prices, ...marksIn(countFields, Number.isInteger)]
  const columnMarks = new Map(marks)
  const [first = delimiter === ';' ? null : '.', second] = shownBy(marks)
  const fileMark = second ? null : first

  // Where no cell shows the mark, a count of "1,000" is a thousand, but "1.000" may be as well.
  const isMarkAssumed = shownBy(marks).size === 0
  const certainMark = isMarkAssumed ? null : fileMark
  const counts = new Set(countFields.flatMap((name) => fields[name] ?? []))

  function read(text, column) {
    const isInDoubt = isMarkAssumed && text.includes('.') && counts.has(column)
    const mark = isInDoubt ? null : (columnMarks.get(column) ?? fileMark)
    const value = mark ? parseNumber(text, mark) : NaN
    if (!Number.isNaN(value)) return value
    const readings = [...new Set(MARKS.map((other) => parseNumber(text, other)).filter(Number.isFinite))]
    if (readings.length < 2) return readings[0] ?? NaN
    return refuse(
      `${column.title} ${quoted(text)} could be ${readings.join(' or ')}; save the file without thousands separators`,
    )
  }

  const reader = (expected, isValid) => (cells, column) => {
    if (!column) return null
    const cell = cells[column.index]
    const plain = typeof cell === 'string' ? parseSimple(cell, certainMark) : cell
    if (typeof plain === 'number' && Math.abs(plain) <= MAX_PRICE) return plain
    const text = cellText(cells, column)
    if (text === '') return null
    const value = read(text, column)
    if (isValid(value, text)) return value
    return isEmptyCell(text) ? null : refuse(`${column.title} is ${quoted(text)}, which is not ${expected}`)
  }

  return {
    mark: fileMark ?? ',',
    number: reader('a number', Number.isFinite),
    price: reader('a price', (value) => Math.abs(value) <= MAX_PRICE),
    // "1.2K" is refused: open interest that has been rounded can move max pain.
    count: reader(
      'an exact count of contracts',
      (value, text) => Number.isFinite(value) && !ABBREVIATIONS.includes(text[text.length - 1]),
    ),
  }
}
