import fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  cleanRecord,
  compareVersions,
  emailProblem,
  recordProblem,
  RECORD_KINDS,
  syncedRecordProblem,
  userRuleProblem,
} from './index.js'

const STAMP = '2026-07-15T15:00:00.000Z'
const VALID = {
  watchlists: { name: 'Tech' },
  notes: { symbol: 'AAPL' },
  alerts: { contractSymbol: 'AAPL260717C00200000', condition: 'above', price: 0.01 },
}
const symbols = (count) => Array.from({ length: count }, (_, n) => `S${n}`)

test.each([
  ['watchlists', 'name', ['x', 'x'.repeat(40), '📈'.repeat(40)], [' ', 'x'.repeat(41), 7]],
  ['watchlists', 'symbols', [[], symbols(100), ['brk/b']], [symbols(101), ['A B'], [null], 'AAPL']],
  ['watchlists', 'order', [0, -1], [1.5, '1']],
  ['notes', 'title', ['', 'x'.repeat(80)], ['x'.repeat(81), {}]],
  ['notes', 'body', ['x'.repeat(5000)], ['x'.repeat(5001)]],
  ['notes', 'symbol', ['^spx'], ['', 'not a symbol']],
  ['notes', 'sentiment', ['bearish'], ['Bearish']],
  ['notes', 'createdAt', [STAMP, '2026-07-15T11:00-04:00'], ['2026-02-30T00:00:00Z', '2026-07-15T11:00', 0]],
  ['notes', 'lineage', [symbols(16)], [symbols(17), [{}]]],
  ['alerts', 'price', [2.05], [0, -1, NaN, Infinity, '2']],
  ['alerts', 'contractSymbol', ['spxw  260717p05000000'], ['AAPL']],
  ['alerts', 'condition', ['below'], [null, 'equal']],
])('the limits of %s.%s', (kind, field, good, bad) => {
  const faultIn = (value) => recordProblem(kind, { ...VALID[kind], [field]: value })?.field
  expect(good.map(faultIn)).toEqual(good.map(() => undefined))
  expect(bad.map(faultIn)).toEqual(bad.map(() => field))
})

test('any JSON is either refused with a message, or clean for good', () => {
  const names = [
    'id',
    'updatedAt',
    'deleted',
    'name',
    'symbols',
    'symbol',
    'body',
    'lineage',
    'price',
    'triggeredAt',
  ]
  const changes = fc.dictionary(fc.constantFrom(...names), fc.jsonValue(), { maxKeys: 2 })
  const property = fc.property(fc.constantFrom(...RECORD_KINDS), changes, (kind, change) => {
    const record = { id: 'r', updatedAt: STAMP, ...VALID[kind], ...change }
    const problem = syncedRecordProblem(kind, record)
    const clean = cleanRecord(kind, record)
    if (problem) expect(problem.message).toEqual(expect.any(String))
    else expect(cleanRecord(kind, JSON.parse(JSON.stringify(clean)))).toEqual(clean)
  })
  fc.assert(property, { seed: 1, numRuns: 2000 })
})

test('versions rank by stamp, then tombstone, then content', () => {
  const version = (updatedAt, fields) => cleanRecord('watchlists', { id: 'w', updatedAt, ...fields })
  const ranked = [
    version('2026-07-15T16:00:00+02:00', { deleted: true }),
    version(STAMP, { name: 'A' }),
    version(STAMP, { name: 'B' }),
    version(STAMP, { deleted: true }),
    version('2026-07-15T15:00:00.001Z', { name: 'A' }),
  ]
  for (const [i, a] of ranked.entries()) {
    for (const [j, b] of ranked.entries()) expect(Math.sign(compareVersions(a, b))).toBe(Math.sign(i - j))
  }
})

test('lists that a merge left over the limit, or with one name, stay editable', () => {
  const lists = Array.from({ length: 22 }, (_, n) => ({ id: `w${n}`, name: n < 2 ? 'Tech' : `List ${n}` }))
  expect(userRuleProblem('watchlists', { ...lists[0], name: 'TECH' }, lists)).toBeNull()
  expect(userRuleProblem('watchlists', { ...lists[5], name: 'tech' }, lists).field).toBe('name')
  expect(userRuleProblem('watchlists', { name: 'New' }, lists.slice(0, 19))).toBeNull()
  expect(userRuleProblem('watchlists', { name: 'New' }, lists.slice(0, 20)).message).toMatch('at most 20')
})

test('an email needs a name and a domain with a dot', () => {
  expect([' Ann+x@mail.example.test ', 'zoë@example.com'].filter(emailProblem)).toEqual([])
  const bad = ['', 'ann', 'ann@example', 'a nn@example.com', 'a@b@example.com', `${'a'.repeat(250)}@b.co`]
  expect(bad.filter(emailProblem)).toEqual(bad)
})
