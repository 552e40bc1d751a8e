// What the titles and footers around a table say about its time and its underlying.
import { QUOTE_DELAY } from '../../snapshots/dating.js'
import { parseCboeStamp } from './cboeStamp.js'
import { findWordedMoment, parseMoment } from '../moments.js'
import { parseNumber } from './numbers.js'

const STAMP = /^date ?:(.+)|\bas of\b:?(.+)|^(.+ @ .+)/i
const THINKORSWIM = /option quote for (\S+) on (.+)/
const NAMED_SYMBOL = /^([$^]?[A-Z][A-Z.]{0,6}) \((.+)\)$/
const MAX_LENGTH = 200

const shorten = (cells) => cells.slice(0, 20).map((cell) => cell.slice(0, MAX_LENGTH).trim())

function readStamp(cells) {
  const line = shorten(cells)
    .filter(Boolean)
    .join(', ')
    .split(/, bid\b/i)[0]
  if (THINKORSWIM.test(line)) return parseMoment(THINKORSWIM.exec(line)[2])
  const stamp = STAMP.exec(line)?.slice(1).find(Boolean).slice(0, MAX_LENGTH)
  if (!stamp) return null
  const moment = parseCboeStamp(stamp) ?? findWordedMoment(stamp)
  if (moment?.zoned) return { ...moment, isMidnight: false }
  // A clock without a zone is the downloader's own, which could be any.
  return /\d[:.h]\d\d/.test(stamp) ? null : moment
}

/** The moment in a "Date:" or "as of" line, or null. One with a clock beats a bare date. */
export function statedMoment({ titles, fields }, footers) {
  // Cboe heads its two columns of contract symbols "Calls" and "Puts".
  const delay = fields.contract?.some(({ title }) => /^(call|put)s$/i.test(title)) ? QUOTE_DELAY : 0
  let bareDate = null
  for (const cells of [...titles.toReversed(), ...footers]) {
    const moment = readStamp(cells)
    if (moment?.zoned) return { ...moment, time: moment.time - delay }
    bareDate ??= moment
  }
  return bareDate
}

/** Cboe's two title layouts: `Tesla Inc,Last: 213.88,Change: 4.67` and `SPY (SPDR S&P 500),310.68,1.98`. */
export function statedUnderlying(titles, decimalMark) {
  const rows = titles.map(shorten)
  const number = (text = '') =>
    [decimalMark, '.'].map((mark) => parseNumber(text, mark)).find(Number.isFinite)
  const labelled = (label) =>
    rows
      .flat()
      .find((cell) => label.test(cell))
      ?.replace(label, '')
  const after = (label) => rows.flat().find((_, index, cells) => label.test(cells[index - 1] ?? ''))
  // The downloader's language also picks the thousands separator.
  const digits = (labelled(/^volume:/i) ?? after(/^vol$/i))?.replace(/\D/g, '')
  const volume = digits && digits.length < 15 ? Number(digits) : null

  const modern = rows.find((cells) => cells.some((cell) => /^last:/i.test(cell)))
  if (modern) {
    const name = modern
      .slice(
        0,
        modern.findIndex((cell) => /^last:/i.test(cell)),
      )
      .join(', ')
    return {
      name: name || null,
      last: number(labelled(/^last:/i)),
      change: number(labelled(/^change:/i)),
      volume,
    }
  }
  const classic = rows.find(([first, last]) => NAMED_SYMBOL.test(first) && number(last) > 0)
  if (!classic) return { symbol: THINKORSWIM.exec(rows[0]?.[0])?.[1] }
  const [, symbol, name] = NAMED_SYMBOL.exec(classic[0])
  return { symbol, name, last: number(classic[1]), change: number(classic[2]), volume }
}
