import { LIMITS } from '@ovc/shared'
import { expect, test } from 'vitest'
import { mergeLists } from './mergeLists'

const list = (symbols) => ({
  updatedAt: '2026-07-15T15:00:00.000Z',
  deleted: false,
  name: 'Tech',
  symbols: [...symbols],
})

test.each([
  ['two additions', 'ABCDX', 'ABCDY', 'ABCDYX'],
  ['one addition made twice', 'ABCDX', 'XABCD', 'XABCD'],
  ['two moves', 'DABC', 'ACBD', 'DACB'],
  ['a move to the end', 'BCDA', 'ABD', 'BDA'],
  ['a move of what they removed', 'DABC', 'ABC', 'ABC'],
  ['a removal of what they moved', 'ABC', 'DABC', 'ABC'],
  ['an addition after what they removed', 'ABXCD', 'ACD', 'AXCD'],
])('from ABCD, %s: %s here and %s there give %s', (_, mine, theirs, merged) => {
  const { fields } = mergeLists({ base: list('ABCD'), mine: list(mine), theirs: list(theirs) })
  expect(fields.symbols.join('')).toBe(merged)
})

test('a new name outlives a later edit of the symbols, whichever device made it', () => {
  const renamed = { ...list('AB'), name: 'Chips', updatedAt: '2026-07-15T15:01:00.000Z' }
  const longer = { ...list('ABC'), updatedAt: '2026-07-15T15:02:00.000Z' }
  for (const [mine, theirs] of [
    [renamed, longer],
    [longer, renamed],
  ]) {
    const { fields } = mergeLists({ base: list('AB'), mine, theirs })
    expect(fields).toMatchObject({ name: 'Chips', symbols: ['A', 'B', 'C'] })
  }
})

test("past the limit, this device's last additions spill into another list", () => {
  const base = Array.from({ length: LIMITS.watchlistSymbols - 3 }, (_, index) => `S${index}`)
  const { fields, spinOff } = mergeLists({
    base: list(base),
    mine: list([...base, 'A', 'B', 'C']),
    theirs: list([...base, 'X', 'Y']),
  })
  expect(fields.symbols).toEqual([...base, 'X', 'Y', 'A'])
  expect(spinOff.symbols).toEqual(['B', 'C'])
})
