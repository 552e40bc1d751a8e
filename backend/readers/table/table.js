// Splits text into a header, rows of figures, and the titles and footers around them.
import { createRequire } from 'node:module'
import { checkCount } from '../../snapshots/limits.js'
import { locate, refuse, refuseAsUnrelated } from '../../errors.js'
import { matchHeaders, mayBeHeader, tableKind } from './headers.js'

// Importing CommonJS makes Node scan its source first, which `inspect` would feel.
const Papa = createRequire(import.meta.url)('papaparse')

const SEPARATORS = [',', ';', '\t', '|']
const HEADER_SEARCH = { characters: 64_000, lines: 60 }
const MAX_COLUMNS = 1000
const FOOTERS_KEPT = 3
const ROW_NAMES = { chain: 'contracts', candles: 'candles', directory: 'symbols' }
const SENTENCE = /^\D\S* \S+ \S/

const TOTALS = /^\s*(grand |sub)?totals?\s*:?\s*$/i

const isFilled = (cell) => cell !== '' && cell.trim() !== ''
const isSentence = ([first, second = '']) => SENTENCE.test(first) && /^( |$)/.test(second)
const splitLine = (line, delimiter) =>
  line.includes('"') ? Papa.parse(line, { delimiter, newline: '\n' }).data[0] : line.split(delimiter)
const kindHeadedBy = (cells) =>
  cells.length > 1 && cells.length <= MAX_COLUMNS && tableKind(matchHeaders(cells))

// Papa's own guess goes by row lengths, which titles upset. The separator is the one that shows a header.
// Each line is split alone, so that a title's stray quotation mark cannot swallow the header.
function findHeader(text) {
  const lines = text.slice(0, HEADER_SEARCH.characters).split('\n', HEADER_SEARCH.lines)
  let bodyStart = 0
  for (const [index, line] of lines.entries()) {
    bodyStart += line.length + 1
    if (!mayBeHeader(line)) continue
    for (const delimiter of SEPARATORS.filter((separator) => line.includes(separator))) {
      const header = splitLine(line, delimiter)
      const kind = kindHeadedBy(header)
      if (!kind) continue
      const titles = lines.slice(0, index).map((title) => splitLine(title, delimiter))
      return { kind, delimiter, header, titles, bodyStart }
    }
  }
  refuseAsUnrelated(
    'no header row of an option chain (strike, volume, open interest), of candles or of a symbol list was found',
  )
}

const indexesOf = (columnLists) => columnLists.flatMap((columns = []) => columns.map(({ index }) => index))

// Tells the rows of figures from blank rows, headings, units, totals and footers.
function rowTester({ kind, fields, header }) {
  const used = [...new Set(indexesOf(Object.values(fields)))]
  const holdsData = kind === 'directory' ? isFilled : (cell) => /\d/.test(cell)
  const isHeader = (cells) => header.every((title, index) => title.trim() === cells[index]?.trim())

  function isData(cells) {
    // A sentence that holds the separator splits into a few cells.
    if (cells.length <= 3 && cells.length < header.length && isSentence(cells)) return false
    if (TOTALS.test(cells[0]) || (cells[0] === header[0] && isHeader(cells))) return false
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

  // Passing over either of these would drop or misplace figures without a word.
  function checkNote(cells) {
    if (!isHeader(cells) && kindHeadedBy(cells)) refuse('a second table with other columns starts here')
    const isUnsplit = (separator) => cells[0].split(separator, header.length).length === header.length
    if (header.length > 3 && SEPARATORS.some(isUnsplit))
      refuse('its cells are not separated as those of the header are')
  }
  return { isData, checkNote }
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

/** `{ kind, fields, delimiter, header, titles, body }`. The rows stay text until `eachRow` reads them. */
export function findTable(rawText) {
  const text = rawText.replace(/\r\n?/g, '\n')
  const { bodyStart, ...table } = findHeader(text)
  return { ...table, fields: matchHeaders(table.header), body: text.slice(bodyStart) }
}

/**
 * Calls `read` with the cells of each row of figures, or of those among the first `preview` lines, and gives
 * the last few footers. A refusal names the row. No row is kept, so a wide file costs no memory.
 */
export function eachRow(table, read, preview = 0) {
  const { kind, delimiter, header, titles, body } = table
  const { isData, checkNote } = rowTester(table)
  const width = header.findLastIndex(isFilled) + 1
  const footers = []
  let above
  let number = titles.length + 1
  let count = 0

  function step({ data: cells, errors, meta }) {
    number++
    if (errors.length > 0) refuse('a quotation mark is out of place, so the download may be unfinished')
    const isUnfinished = cells.length < width && meta.cursor >= body.length && !body.endsWith('\n')
    if (isUnfinished && (isData(cells) || (isFilled(cells[0]) && isRowStub(cells, above)))) {
      refuse('the file stops in the middle of this row, so the download may be unfinished')
    }
    if (isData(cells)) {
      if (cells.length !== header.length) checkWidth(cells, table)
      checkCount(++count, ROW_NAMES[kind])
      read((above = cells))
    } else if (cells.some(isFilled)) {
      checkNote(cells)
      if (footers.push(cells) > FOOTERS_KEPT) footers.shift()
    }
  }

  locate(
    () => `row ${number}`,
    () => Papa.parse(body, { delimiter, newline: '\n', step, preview, fastMode: false }),
  )
  return footers
}

export const cellText = (cells, column) => (column ? (cells[column.index]?.trim() ?? '') : '')
