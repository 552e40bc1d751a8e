// The OCC's series search: open interest only, under "ProductSymbol year Month Day Integer Dec C/P Call Put".
import { quoted, refuse } from '../errors.js'
import { labelOf } from '../snapshots/contracts.js'
import { checkCount, MAX_RECORDS } from '../snapshots/limits.js'
import { figure, symbolIn } from './jsonFields.js'

const HEADER = /^ProductSymbol\W+year\W+Month\W+Day\W+Integer\W+Dec\W+C\/P\W+Call\W+Put\b/im
// A row has one more tab than the header. Its last cell, the position limit, shows that the one before is whole.
const CELLS = String.raw`^(\w+) (\d{4}) (\d\d?) (\d\d?) (\d+) (\d{1,3}) (C\x20+P|C|P) ([^\s,;P]+) ([^\s,;]+) \d+[\s,;]*$`
const ROW = new RegExp(CELLS.replaceAll(' ', String.raw`[\s,;]+`))
// FLEX options, whose terms are agreed one by one, have a digit before the root and are in no chain.
const FLEX = /^\d/

export const occ = {
  matches: ({ text }) => text && HEADER.test(text.slice(0, 2000)),

  read({ text }) {
    const lines = text.split(/\r\n?|\n/, MAX_RECORDS + 1)
    checkCount(lines.length, 'lines')
    const contracts = []
    for (let index = lines.findIndex((line) => HEADER.test(line)) + 1; index < lines.length; index++) {
      const line = lines[index].trim()
      const row = index + 1
      if (line === '' || FLEX.test(line)) continue
      const [, root, year, month, day, dollars, thousandths, sides, calls, puts] =
        ROW.exec(line) ??
        refuse(`row ${row}: ${quoted(line)} is not a whole series, so the download may be unfinished`)
      const expiry = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
      const strike = Number(dollars) + thousandths / 1000
      if (sides.startsWith('C'))
        contracts.push({ row, root, expiry, type: 'call', strike, openInterest: figure(calls) })
      if (sides.endsWith('P'))
        contracts.push({ row, root, expiry, type: 'put', strike, openInterest: figure(puts) })
    }
    if (contracts.length === 0) refuse('the chain has no contracts')
    const symbol = symbolIn(/Search Results for ([\w./]+)/.exec(text.slice(0, 2000))?.[1].replace(/\d$/, ''))
    const nameOf = (index, field) => `row ${contracts[index].row}: the ${labelOf(field)}`
    return { observations: [{ symbol, contracts, nameOf }] }
  },
}
