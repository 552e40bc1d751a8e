// Excel's .xlsx. Each sheet with a header is a table, and together they make one chain.
import { Refusal, refuse } from '../errors.js'
import { checkSize } from '../snapshots/limits.js'
import { NO_TABLE, readTables } from './table/index.js'
import { HEADER_SEARCH_ROWS, tableHeadedBy, visitorOf } from './table/table.js'

const ZIP = [0x50, 0x4b, 0x03, 0x04]
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0]
const XML_PART = /\.xml(\.rels)?$/
const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*\bt=)(["'])e\2/g
const MAX_CELLS = 10_000_000

const startsWith = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte)
export const isWorkbook = (bytes) => startsWith(bytes, ZIP) || startsWith(bytes, OLD_OFFICE)

// The library fills the whole rectangle up to the furthest cell, however little the file holds.
function cellsSpannedBy(xml) {
  let [rows, lastColumn] = [0, 'A']
  for (const [, column, row] of xml.matchAll(/\sr\s*=\s*["']([A-Z]*)(\d+)/g)) {
    rows = Math.max(rows, Number(row))
    if ((column.length - lastColumn.length || Number(column > lastColumn)) > 0) lastColumn = column
  }
  return rows * [...lastColumn].reduce((count, letter) => count * 26 + letter.charCodeAt(0) - 64, 0)
}

async function readSheets(bytes) {
  const [{ unzipSync, zipSync }, { default: readExcelFile }] = await Promise.all([
    import('fflate'),
    import('read-excel-file/universal'),
  ])
  let size = 0
  // A part is never unzipped past the size that it declares.
  const parts = unzipSync(bytes, {
    filter({ name, size: zippedSize, originalSize }) {
      if (XML_PART.test(name)) checkSize((size += Math.max(zippedSize, originalSize)), { isUnzipped: true })
      return XML_PART.test(name)
    },
  })
  if (!parts['xl/workbook.xml'])
    refuse('it is a zip archive but no .xlsx workbook; unzip it, or save it as .xlsx or CSV', {
      isUnrelated: true,
    })
  let cells = 0
  for (const [name, part] of Object.entries(parts)) {
    const xml = new TextDecoder().decode(part)
    cells += cellsSpannedBy(xml)
    // The library gives #REF! as an empty cell, which would count as no contracts. As text, it is refused.
    if (/\st=["']e["']/.test(xml)) parts[name] = new TextEncoder().encode(xml.replace(ERROR_CELL, '$1"str"'))
  }
  if (cells > MAX_CELLS)
    throw new Refusal(
      413,
      `its sheets span more than ${MAX_CELLS.toLocaleString('en-US')} cells, which is the limit`,
    )
  return readExcelFile(zipSync(parts, { level: 0 }))
}

// A workbook's times have no zone. The library gives them as UTC, and a time of day alone as one in 1899.
function toCell(value) {
  if (!(value instanceof Date)) return typeof value === 'number' ? value : String(value ?? '')
  const text = new Date(Math.round(value / 1000) * 1000).toJSON()?.slice(0, 19) ?? String(value)
  return text < '1905' ? text.slice(11) : text
}

/** `{ sheets: [{ name, rows }] }`. A cell is a number or text. */
export async function openWorkbook(bytes) {
  if (startsWith(bytes, OLD_OFFICE))
    refuse('it is an old or password-protected Office file; save it as .xlsx or CSV', { isUnrelated: true })
  const sheets = await readSheets(bytes).catch((error) => {
    if (error instanceof Refusal) throw error
    refuse('the workbook is damaged or cut off, so the download may be unfinished')
  })
  return {
    sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(toCell)) })),
  }
}

function findTable({ name, rows }) {
  const top = rows.slice(0, HEADER_SEARCH_ROWS).map((cells) => cells.map(String))
  const index = top.findIndex(tableHeadedBy)
  if (index < 0) return []
  const visitRows = visitorOf(rows.slice(index + 1))
  return [{ ...tableHeadedBy(top[index]), name, titles: top.slice(0, index), visitRows }]
}

export const workbook = {
  matches: ({ sheets }) => sheets,

  read({ sheets }, options) {
    const tables = sheets.flatMap(findTable)
    return tables.length > 0 ? readTables(tables, options) : refuse(NO_TABLE, { isUnrelated: true })
  },
}
