import { describe, expect, test } from 'vitest'
import { dump, figures, one } from '../testing/chainTables.js'

describe('a file of many pieces', () => {
  const rowsWith = (note) => [
    ['Date', 'Symbol', 'Expiry', 'Type', 'Strike', 'Note', 'Volume', 'OI'],
    ...Array.from({ length: 2000 }, (_, n) => [
      '2025-06-13',
      'A',
      '2025-06-20',
      'C',
      n + 1,
      note(n),
      n,
      2 * n,
    ]),
  ]
  const plain = dump(rowsWith(() => ''))

  test('reads the same wherever they cut its quoted cells', () => {
    const notes = rowsWith((n) => `"${'a, ""b""\n'.repeat(n % 7)}" `)
    expect(figures(one(plain))).toHaveLength(2000)
    expect(figures(one(dump(notes)))).toEqual(figures(one(plain)))
  })

  test.each([
    [dump(rowsWith((n) => (n === 1500 ? '"a"b"' : ''))), 'row 1502: a quotation mark is out of place'],
    [
      dump(rowsWith((n) => (n === 5 ? '"open' : 'x'.repeat(50)))),
      'row 7: it is longer than 100,000 characters',
    ],
    [plain.slice(0, -12), 'row 2001: the file stops in the middle of this row'],
  ])('names the row of a fault: %#', (text, cause) => expect(() => one(text)).toThrow(cause))
})
