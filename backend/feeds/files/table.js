// Splits text into a header, rows of figures, and the titles and footers around them.
import { createRequire } from 'node:module'
import { checkCount } from '../real/limits.js'
import { locate, refuse, UnrelatedFile } from './faults.js'
import { matchHeaders, tableKind } from './headers.js'

// Importing CommonJS makes Node scan its source first, which `inspect` would feel.
const Papa = createRequire(import.meta.url)('papaparse')

const SEPARATORS = [',', ';', '\t', '|']
const HEADER_SEARCH = { characters: 64_000, rows: 60 }
const MAX_COLUMNS = 1000
const MAX_NOTES = 200
const ROW_NAMES = { chain: 'contracts', candles: 'candles', directory: 'symbols' }

const isFilled = (cell) => cell.trim() !== ''

// Papa's own guess goes by row lengths, which title rows upset. The separator is the one that shows a header.
function findHeader(text) {
  const start = text.slice(0, HEADER_SEARCH.characters)
  for (const delimiter of SEPARATORS) {
    const { data } = Papa.parse(start, { delimiter, newline: '\n', preview: HEADER_SEARCH.rows })
    for (const [index, cells] of data.entries()) {
      if (cells.length < 2 || cells.length > MAX_COLUMNS) continue
      const fields = matchHeaders(cells)
      const kind = tableKind(fields)
      if (kind) return { kind, fields, delimiter, header: cells, headerRow: index + 1 }
    }
  }
  throw new UnrelatedFile(
    'no header row of an option chain (strike, volume, open interest), of candles or of a symbol list was found',
  )
}

function checkShape(cells, { header, lastUsed }, isUnfinished) {
  if (isUnfinished && cells.length < header.findLastIndex(isFilled) + 1) {
    refuse('the file stops in the middle of this row, so the download may be unfinished')
  }
  const overflows = cells.length > header.length && cells.slice(header.length).some(isFilled)
  if (overflows || cells.length <= lastUsed) {
    refuse(`it has ${cells.length} cells, and the header has ${header.length}`)
  }
}

function hasFewCells(cells, most) {
  let filled = 0
  for (const cell of cells) if (isFilled(cell) && ++filled > most) return false
  return true
}

/** `{ kind, fields, delimiter, header, rows: [{ number, cells }], titles, footers }` */
export function readTable(rawText) {
  const text = rawText.replace(/\r\n?/g, '\n')
  const table = { ...findHeader(text), rows: [], titles: [], footers: [] }
  const { kind, fields, delimiter, header, headerRow } = table
  const used = new Set(Object.values(fields).flatMap((columns) => columns.map(({ index }) => index)))
  const unused = [...header.keys()].filter((index) => !used.has(index))
  const [firstUsed] = used
  const required =
    kind === 'directory' ? [] : [fields.volume, fields.openInterest].flatMap((list) => list ?? [])
  const shape = { header, lastUsed: Math.max(0, ...required.map(({ index }) => index)) }
  let number = 0

  function step({ data: cells, errors, meta }) {
    number++
    if (number === headerRow || hasFewCells(cells, 0)) return
    if (number < headerRow) return void table.titles.push(cells)
    if (errors.length > 0) refuse('a quotation mark is not closed, so the download may be unfinished')
    // Files joined end to end repeat their header.
    if (cells[firstUsed] === header[firstUsed] && header.every((title, index) => title === cells[index]))
      return
    // A sentence that holds the separator splits into a few cells.
    const isSentence =
      cells.length <= 3 && cells.length < header.length && /^\D.* .* /.test(cells[0].slice(0, 200))
    if (hasFewCells(cells, 1) || isSentence) {
      if (table.footers.length < MAX_NOTES) table.footers.push(cells)
      return
    }
    checkShape(cells, shape, meta.cursor === text.length && !text.endsWith('\n'))
    // Wide files hold mostly Greeks and sizes, which need not stay in memory.
    for (const index of unused) if (index > 0 && index < cells.length) cells[index] = ''
    checkCount(table.rows.push({ number, cells }), ROW_NAMES[kind])
  }

  locate(
    () => `row ${number}`,
    () => Papa.parse(text, { delimiter, newline: '\n', step, fastMode: false }),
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
