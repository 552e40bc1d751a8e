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
