import fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatContractSymbol, isDate, parseContractSymbol } from '../../shared/index.js'
import { Refusal } from '../errors.js'
import { generateCboeCsv } from '../testing/chainFiles.js'
import { bytesOf, FORMATS, listed, MONDAY_AFTERNOON } from '../testing/chainFormats.js'
import { spelledOut } from '../testing/chainTables.js'
import { readMarketText } from './index.js'
import { parseNumber } from './table/numbers.js'
import { chainReport, formatChainReport } from '../commands/inspectReport.js'

const RUNS = {
  seed: Number(process.env.FUZZ_SEED ?? 20250613),
  numRuns: Number(process.env.FUZZ_RUNS ?? 300),
}
const CHAIN = {
  symbol: 'A',
  time: MONDAY_AFTERNOON,
  price: 100,
  contracts: [listed('A260320C00100000'), listed('A260320P00100000')],
}
const TEXT_FORMATS = Object.entries(FORMATS)
  .filter(([name]) => name !== 'workbook')
  .map(([name, { write }]) => [name, String(bytesOf(write(CHAIN)))])
const SAMPLES = {
  'Cboe CSV': generateCboeCsv(6),
  ...Object.fromEntries(TEXT_FORMATS),
  dump: 'date;ticker;expiry;right;strike;bid;ask;volume;oi;spot\n06/13/25;SPX;20 Jun 2025;C;100;3,1;3,3;1.234;7;99\n06/13/25;SPX;20 Jun 2025;P;100;2,1;2,3;0;9;99\n',
  Barchart:
    'Symbol,Bid,Ask,Volume,"Open Int",IV,Time\nA|20250620|25.00C,1,2,"1,200",4,35%,06/12/25\nA|20250620|25.00P,1,2,3,4,N/A,06/11/25\n"Downloaded as of 06-13-2025 07:40am CST"\n',
  candles:
    'Time,Open,High,Low,Close,Volume\n2025-01-06 09:30:00,10,12,9,11,500\n2025-01-06 09:31:00,11,12,9,10,1.5K\n',
  directory:
    'Symbol,Name,Sector,Market Cap\nAA,"Alcoa, Inc.",Materials,9.5B\nBB,BlackBerry,Technology,2000\n',
}
const AWKWARD = [
  ...',;\t|"\n\r.-+%$()/: {}[]',
  '',
  '0',
  '00',
  '99',
  '0000',
  '9'.repeat(30),
  '1e999',
  '1e-320',
  '-1',
  'NaN',
  'null',
  'true',
  '__proto__',
  'constructor',
  '−',
  '\0',
  '😀',
  'Date: ',
  ' @ ',
  'GMT+99',
  '0001-01-01',
  '9999-12-31',
  '31.12.69',
  '9999999999',
]

// Each edit replaces a word, a number or a mark, so that most of the file still reads.
const edits = fc.array(
  fc.tuple(
    fc.nat(),
    fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({ unit: 'binary', maxLength: 4 }),
      fc.double().map(String),
      fc.nat(3000).map(String),
    ),
  ),
  { minLength: 1, maxLength: 4 },
)
function damage(text, changes) {
  const tokens = text.match(/\w+|[^]/g)
  for (const [place, replacement] of changes) tokens[place % tokens.length] = replacement
  return tokens.join('')
}

const unsoundIn = (value) =>
  value !== null && typeof value === 'object'
    ? Object.values(value).flatMap(unsoundIn)
    : value === undefined || (typeof value === 'number' && !Number.isFinite(value))
      ? [value]
      : []

/** Whether the text was read. Anything but a sound result or a one-line refusal fails the test. */
function isRead(text) {
  let content
  try {
    content = readMarketText(text, { name: 'A 2026-03-02.csv', rate: 0.04 })
  } catch (error) {
    if (!(error instanceof Refusal)) throw error
    expect(error.message).toMatch(/^[^\n]+$/)
    return false
  }
  const reports = content.snapshots.map((snapshot) => chainReport(snapshot, { greeks: true }))
  expect(unsoundIn([{ ...content, snapshots: content.snapshots.map(spelledOut) }, reports])).toEqual([])
  expect(reports.map(formatChainReport).join()).not.toMatch(/\b(undefined|Infinity)\b| NaN/)
  return true
}

test.each(Object.entries(SAMPLES))('a damaged %s is read soundly or refused', (_, sample) => {
  const outcomes = new Set()
  fc.assert(
    fc.property(edits, (changes) => void outcomes.add(isRead(damage(sample, changes)))),
    RUNS,
  )
  expect([...outcomes].sort()).toEqual([false, true])
})

test.each(Object.entries(SAMPLES))('a %s cut anywhere is read soundly or refused', (_, sample) => {
  for (let length = 0; length < sample.length; length++) isRead(sample.slice(0, length))
  expect(isRead(sample)).toBe(true)
})

test.each(TEXT_FORMATS.filter(([, text]) => /^[[{]/.test(text)))(
  '%s with any value of another kind is read soundly or refused',
  (_, sample) => {
    let count = 0
    JSON.parse(sample, (key, value) => (count++, value))
    for (let place = 0; place < count - 1; place++) {
      for (const other of [null, undefined, true, 'x', -1, 1e30, [], [null], {}, { toString: 1 }]) {
        let index = 0
        isRead(JSON.stringify(JSON.parse(sample, (key, value) => (index++ === place ? other : value))))
      }
    }
  },
)

// A pattern that backtracks, or a search that starts over, would outlast the test's timeout on these.
test.each(['"', '""', '",', '"a"b', ',', ' ', '1', '1,', '\n', '(', 'a b ', '1 ', ' @ ', 'as of '])(
  'a long run of %j ends',
  (unit) => {
    const run = unit.repeat(100_000)
    for (const sample of ['Cboe CSV', 'Cboe', 'OCC', 'dump', 'Barchart', 'candles'].map(
      (name) => SAMPLES[name],
    )) {
      for (const text of [
        run + sample,
        sample + run,
        `${run.slice(0, 30_000)}\n${sample}`,
        sample.replace(/\d+(?=\D*$)/, run),
      ])
        isRead(text)
    }
  },
)

test('a plain decimal reads exactly as Number reads it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9]{1,9}\.[0-9]{0,12}$/), (text) => {
      expect([parseNumber(text, '.'), parseNumber(text.replace('.', ','), ',')]).toEqual([
        Number(text),
        Number(text),
      ])
    }),
    RUNS,
  )
})

test('a contract symbol is null or spells itself again', () => {
  const nearMisses = fc.stringMatching(
    /^[A-Za-z][A-Z0-9]{0,6} {0,2}[0-9]{2}[01][0-9][0-3][0-9][CPX][0-9]{7,9}$/,
  )
  let parsedCount = 0
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), nearMisses), (text) => {
      const parsed = parseContractSymbol(text)
      if (parsed === null) return
      parsedCount++
      expect(isDate(parsed.expiry) && parsed.strike > 0).toBe(true)
      expect(formatContractSymbol(parsed)).toBe(text.toUpperCase().replaceAll(' ', ''))
    }),
    { ...RUNS, numRuns: 5000 },
  )
  expect(parsedCount).toBeGreaterThan(100)
})
