// A table is `{ kind, header, fields, titles, visitRows }`, and may have a `name`. A cell is text or a number.
// `visitRows(visit, limit)` calls `visit(cells, fault, mayBeCut)` for the rows under the header.
import { locate, quoted, refuse } from '../../errors.js'
import { checkCount } from '../../snapshots/limits.js'
import { matchHeaders, tableKind } from './headers.js'

export const HEADER_SEARCH_ROWS = 60
const MAX_COLUMNS = 1000
const FOOTERS_KEPT = 3
const ROW_NAMES = { chain: 'contracts', candles: 'candles', directory: 'symbols' }
const SENTENCE = /^\D\S* \S+ \S/
const TOTALS = /^\s*(grand |sub)?totals?\s*:?\s*$/i

/** Nearly every cell does, and this costs far less than a pattern. */
export function endsInDigit(text) {
  const code = text.length > 0 ? text.charCodeAt(text.length - 1) : 0
  return code >= 48 && code <= 57
}

const isFigure = (cell) => typeof cell === 'number' || endsInDigit(cell)
const isFilled = (cell) => isFigure(cell) || cell.trim() !== ''
const isSentence = ([first, second = '']) => SENTENCE.test(first) && /^( |$)/.test(second)

export function cellText(cells, column) {
  const cell = column ? (cells[column.index] ?? '') : ''
  return typeof cell === 'number' ? String(cell) : cell.trim()
}

/** For work on a cell's text, which a column repeats many times. */
export function remembered(compute) {
  const results = new Map()
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key)
}

/** `{ kind, header, fields }`, or null when these cells head no table. */
export function tableHeadedBy(header) {
  const fields = header.length > 1 && header.length <= MAX_COLUMNS && matchHeaders(header)
  const kind = fields && tableKind(fields)
  return kind ? { kind, header, fields } : null
}

/** The `visitRows` of rows that are already in memory. */
export const visitorOf =
  (items, cellsOf = (cells) => cells) =>
  (visit, limit) => {
    for (const item of limit ? items.slice(0, limit) : items) visit(cellsOf(item))
  }

/** Runs `read`, and names the sheet or list in a refusal. */
export const withinTable = ({ name }, read) => (name ? locate(() => `in ${quoted(name)}`, read) : read())

const indexesOf = (columnLists) => columnLists.flatMap((columns = []) => columns.map(({ index }) => index))
const repeatsHeader = (cells, header) =>
  header.every((title, index) => title.trim() === cellText(cells, { index }))

// Tells the rows of figures from blank rows, headings, units, totals and footers.
function dataTester({ kind, fields, header }) {
  const used = [...new Set(indexesOf(Object.values(fields)))]
  const holdsData = kind === 'directory' ? isFilled : (cell) => isFigure(cell) || /\d/.test(cell)

  return (cells) => {
    // A sentence that holds the separator splits into a few cells.
    if (cells.length <= 3 && cells.length < header.length && isSentence(cells)) return false
    const [first = ''] = cells
    if (!isFigure(first) && TOTALS.test(first)) return false
    if (first === header[0] && repeatsHeader(cells, header)) return false
    let filled = 0
    let hasData = false
    for (const index of used) {
      const cell = cells[index] ?? ''
      if (isFilled(cell)) filled++
      hasData ||= holdsData(cell)
      if (hasData && filled > 1) return true
    }
    return false
  }
}

// Too little of a row to read looks like a footer, but it has no words, or starts as the row above does.
const isRowStub = ([first], above = ['']) =>
  /^\S*\d\S*$/.test(first.slice(0, 99)) || above[0].startsWith(first.slice(0, 3))

function checkWidth(cells, { kind, fields, header }) {
  // Some programs leave a row's last cells out when they are empty, which is safe beyond these columns.
  const isShort =
    kind !== 'directory' &&
    indexesOf([fields.volume, fields.openInterest]).some((index) => index >= cells.length)
  if (isShort || cells.slice(header.length).some(isFilled)) {
    refuse(`it has ${cells.length} cells, and the header has ${header.length}`)
  }
}

/**
 * Calls `read` with the cells and number of each row of figures, or of those among the first `limit` rows, and
 * gives the last few footers. A refusal names the row. No row is kept, so a wide file costs no memory.
 */
export function eachRow(table, read, limit = 0) {
  const { kind, header, titles, hasOnlyRecords } = table
  const isData = hasOnlyRecords ? () => true : dataTester(table)
  const width = header.findLastIndex(isFilled) + 1
  const footers = []
  let above
  let number = hasOnlyRecords ? 0 : titles.length + 1
  let count = 0

  function visit(cells, fault, mayBeCut) {
    number++
    if (fault) refuse(fault)
    if (
      mayBeCut &&
      cells.length < width &&
      (isData(cells) || (isFilled(cells[0]) && isRowStub(cells, above)))
    ) {
      refuse('the file stops in the middle of this row, so the download may be unfinished')
    }
    if (isData(cells)) {
      if (cells.length !== header.length) checkWidth(cells, table)
      checkCount(++count, ROW_NAMES[kind])
      read((above = cells), number)
    } else if (cells.some(isFilled)) {
      // Passing over another header would misplace the figures under it without a word.
      if (!repeatsHeader(cells, header) && tableHeadedBy(cells.map(String)))
        refuse('a second table with other columns starts here')
      if (footers.push(cells.map(String)) > FOOTERS_KEPT) footers.shift()
    }
  }

  locate(
    () => `row ${number}`,
    () => table.visitRows(visit, limit),
  )
  return footers
}
