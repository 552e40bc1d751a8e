// Splits text into a header, rows of figures, and the titles and footers around them.
import { createRequire } from 'node:module'
import { checkCount } from '../real/limits.js'
import { locate, refuse, UnrelatedFile } from './faults.js'
import { matchHeaders, tableKind } from './headers.js'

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
const splitLine = (line, delimiter) => Papa.parse(line, { delimiter, newline: '\n' }).data[0] ?? []
const kindHeadedBy = (cells) =>
  cells.length > 1 && cells.length <= MAX_COLUMNS && tableKind(matchHeaders(cells))

// Papa's own guess goes by row lengths, which titles upset. The separator is the one that shows a header.
// Each line is split alone, so that a title's stray quotation mark cannot swallow the header.
function findHeader(text) {
  const lines = text.slice(0, HEADER_SEARCH.characters).split('\n', HEADER_SEARCH.lines)
  let bodyStart = 0
  for (const [index, line] of lines.entries()) {
    bodyStart += line.length + 1
    for (const delimiter of SEPARATORS.filter((separator) => line.includes(separator))) {
      const header = splitLine(line, delimiter)
      const kind = kindHeadedBy(header)
      if (!kind) continue
      const titles = lines.slice(0, index).map((title) => splitLine(title, delimiter))
      return { kind, delimiter, header, titles, bodyStart }
    }
  }
  throw new UnrelatedFile(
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
    if (cells.length <= 3 && cells.length < header.length && SENTENCE.test(cells[0])) return false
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
  return {
    isData,
    checkNote,
    unused: [...header.keys()].filter((index) => index > 0 && !used.includes(index)),
  }
}

/** `{ kind, fields, delimiter, header, rows: [{ number, cells }], titles, footers }` */
export function readTable(rawText) {
  const text = rawText.replace(/\r\n?/g, '\n')
  const { bodyStart, ...found } = findHeader(text)
  const { kind, delimiter, header, titles } = found
  const fields = matchHeaders(header)
  const table = { ...found, fields, rows: [], footers: [] }
  const { isData, checkNote, unused } = rowTester(table)
  const body = text.slice(bodyStart)
  const width = header.findLastIndex(isFilled) + 1
  // Some programs leave a row's last cells out when they are empty, which is safe beyond these.
  const leastWidth =
    kind === 'directory' ? 0 : Math.max(0, ...indexesOf([fields.volume, fields.openInterest])) + 1
  let number = titles.length + 1

  function step({ data: cells, errors, meta }) {
    number++
    if (errors.length > 0) refuse('a quotation mark is out of place, so the download may be unfinished')
    if (!isData(cells)) {
      if (!cells.some(isFilled)) return
      checkNote(cells)
      table.footers = [...table.footers.slice(1 - FOOTERS_KEPT), cells]
      return
    }
    if (cells.length < width && meta.cursor === body.length && !body.endsWith('\n')) {
      refuse('the file stops in the middle of this row, so the download may be unfinished')
    }
    if (
      cells.length < leastWidth ||
      (cells.length > header.length && cells.slice(header.length).some(isFilled))
    ) {
      refuse(`it has ${cells.length} cells, and the header has ${header.length}`)
    }
    // Wide files hold mostly Greeks and sizes, which need not stay in memory.
    for (const index of unused) if (index < cells.length) cells[index] = ''
    checkCount(table.rows.push({ number, cells }), ROW_NAMES[kind])
  }

  locate(
    () => `row ${number}`,
    () => Papa.parse(body, { delimiter, newline: '\n', step }),
  )
  return table
}

/** Calls `read` with each row's cells; a refusal names the row. */
export function eachRow({ rows }, read) {
  let current
  locate(
    () => `row ${current.number}`,
    () => rows.forEach((row) => read((current = row).cells)),
  )
}

export const cellText = (cells, column) => (column ? (cells[column.index]?.trim() ?? '') : '')
