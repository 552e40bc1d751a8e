import { expect, test } from 'vitest'
import { BLANK_NOTE, noteFromDraft } from './noteFromDraft'

const base = { ...BLANK_NOTE, title: 'Earnings', body: 'Wait' }
const draft = (changes) => ({ symbol: 'ACME', base, fields: { ...base, ...changes } })
const stored = (changes) => ({ id: 'n1', symbol: 'ACME', ...base, ...changes })

test('an edit keeps what a sync changed in other fields', () => {
  expect(noteFromDraft(draft({ body: 'Buy' }), stored({ title: 'Q3', trend: 'up' }))).toEqual(
    stored({ title: 'Q3', body: 'Buy', trend: 'up' }),
  )
})

test('text that a sync also changed becomes a second note', () => {
  expect(noteFromDraft(draft({ body: 'Buy' }), stored({ body: 'Sell' }))).toEqual({
    ...base,
    symbol: 'ACME',
    title: 'Earnings (conflict copy)',
    body: 'Buy',
  })
})

test('a draft that was already stored makes no copy', () => {
  expect(noteFromDraft(draft({ body: 'Buy' }), stored({ body: 'Buy' })).id).toBe('n1')
})

test('a note deleted meanwhile is saved whole, as a new one', () => {
  expect(noteFromDraft(draft({ body: 'Buy' }), undefined)).toEqual({ ...base, symbol: 'ACME', body: 'Buy' })
})
