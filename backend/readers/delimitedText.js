// CSV and its like.
import { createRequire } from 'node:module'
import { refuse } from '../errors.js'
import { mayBeHeader } from './table/headers.js'
import { NO_TABLE, readTables } from './table/index.js'
import { HEADER_SEARCH_ROWS, tableHeadedBy } from './table/table.js'

const require = createRequire(import.meta.url)

const SEPARATORS = [',', ';', '\t', '|']
const HEADER_SEARCH_CHARACTERS = 64_000
// Text is parsed in pieces, so that its rows die young. Papa takes a frame of the stack for each piece.
const PIECE_CHARACTERS = 16_384
const MOST_PIECES = 500
// It also parses an unfinished row again with each piece.
const LONGEST_ROW = 100_000
const TOO_LONG = 'it is longer than 100,000 characters, so a quotation mark may be out of place'

// Importing CommonJS makes Node scan its source first, which `inspect` would feel.
const parse = (text, options) => require('papaparse').parse(text, { newline: '\n', ...options })
const splitLine = (line, delimiter) =>
  line.includes('"') ? parse(line, { delimiter }).data[0] : line.split(delimiter)

function rowsOf(body, delimiter, { length: width }) {
  const isUnsplit = (cell) => SEPARATORS.some((separator) => cell.split(separator, width).length === width)
  const chunkSize = Math.max(PIECE_CHARACTERS, Math.ceil(body.length / MOST_PIECES))
  return (visit, limit) => {
    let left = limit || Infinity
    let parsedTo = 0
    function chunk({ data: rows, errors, meta }, parser) {
      const mayBeCut = meta.cursor >= body.length && !body.endsWith('\n')
      const misquoted = errors.length > 0 ? errors[0].row : -1
      for (let index = 0; index < rows.length; index++) {
        const cells = rows[index]
        let fault = null
        if (index === misquoted) fault = 'a quotation mark is out of place, so the download may be unfinished'
        else if (width > 3 && cells.length < width && isUnsplit(cells[0]))
          fault = 'its cells are not separated as those of the header are'
        visit(cells, fault, mayBeCut && index === rows.length - 1)
        if (--left === 0) return parser.abort()
      }
      // Papa's frame for this piece would keep them until the last is read.
      rows.length = 0
      parsedTo = Math.min(body.length, parsedTo + chunkSize)
      if (parsedTo - meta.cursor > LONGEST_ROW) visit([], TOO_LONG)
    }
    parse(body, { delimiter, chunk, chunkSize })
  }
}

// Papa's own guess goes by row lengths, which titles upset. The separator is the one that shows a header.
// Each line is split alone, so that a title's stray quotation mark cannot swallow the header.
function findTable(text) {
  const lines = text.slice(0, HEADER_SEARCH_CHARACTERS).split('\n', HEADER_SEARCH_ROWS)
  let bodyStart = 0
  for (const [index, line] of lines.entries()) {
    bodyStart += line.length + 1
    if (!mayBeHeader(line)) continue
    for (const delimiter of SEPARATORS.filter((separator) => line.includes(separator))) {
      const table = tableHeadedBy(splitLine(line, delimiter))
      if (!table) continue
      const titles = lines.slice(0, index).map((title) => splitLine(title, delimiter))
      return {
        ...table,
        delimiter,
        titles,
        visitRows: rowsOf(text.slice(bodyStart), delimiter, table.header),
      }
    }
  }
  return refuse(NO_TABLE, { isUnrelated: true })
}

export const delimitedText = {
  matches: ({ text }) => text !== undefined,
  read: ({ text }, options) =>
    readTables([findTable(text.replaceAll('\r\n', '\n').replaceAll('\r', '\n'))], options),
}
