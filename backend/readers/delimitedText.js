// CSV and its like.
import { createRequire } from 'node:module'
import { refuse } from '../errors.js'
import { mayBeHeader } from './table/headers.js'
import { NO_TABLE, readTables } from './table/index.js'
import { HEADER_SEARCH_ROWS, tableHeadedBy } from './table/table.js'

const require = createRequire(import.meta.url)

const SEPARATORS = [',', ';', '\t', '|']
const HEADER_SEARCH_CHARACTERS = 64_000
const FAST_MODE_CHARACTERS = 8_000_000

// Importing CommonJS makes Node scan its source first, which `inspect` would feel.
const parse = (text, options) => require('papaparse').parse(text, { newline: '\n', ...options })
const splitLine = (line, delimiter) =>
  line.includes('"') ? parse(line, { delimiter }).data[0] : line.split(delimiter)

function rowsOf(body, delimiter, { length: width }) {
  const isUnsplit = (cell) => SEPARATORS.some((separator) => cell.split(separator, width).length === width)
  return (visit, preview) => {
    function step({ data: cells, errors, meta }) {
      let fault = null
      if (errors.length > 0) fault = 'a quotation mark is out of place, so the download may be unfinished'
      else if (width > 3 && cells.length < width && isUnsplit(cells[0]))
        fault = 'its cells are not separated as those of the header are'
      visit(cells, fault, meta.cursor >= body.length && !body.endsWith('\n'))
    }
    // Papa's fast mode first splits the whole text into lines, which a preview or a huge file would pay for.
    const maySplit = !preview && body.length <= FAST_MODE_CHARACTERS
    parse(body, { delimiter, step, preview, fastMode: maySplit ? undefined : false })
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
