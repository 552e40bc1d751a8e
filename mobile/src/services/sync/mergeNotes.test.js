import { expect, test } from 'vitest'
import { mergeNotes } from './mergeNotes'

const base = {
  updatedAt: '2026-07-15T15:00:00.000Z',
  deleted: false,
  symbol: 'AAPL',
  title: 'Earnings',
  body: 'Wait.',
  sentiment: 'neutral',
  trend: 'sideways',
}

/** The merge of two edits, which must not depend on which of them is this device's. */
function merged(earlierEdit, laterEdit) {
  const earlier = { ...base, ...earlierEdit, updatedAt: '2026-07-15T15:01:00.000Z' }
  const later = { ...base, ...laterEdit, updatedAt: '2026-07-15T15:02:00.000Z' }
  const result = mergeNotes({ base, mine: earlier, theirs: later })
  expect(mergeNotes({ base, mine: later, theirs: earlier })).toEqual(result)
  return result
}

test('a mark set on one device outlives a later edit of the text on another', () => {
  expect(merged({ sentiment: 'bullish' }, { body: 'Buy.', trend: 'up' })).toMatchObject({
    fields: { body: 'Buy.', sentiment: 'bullish', trend: 'up' },
    spinOff: null,
  })
})

test('text written on one device outlives a later mark on another', () => {
  expect(merged({ body: 'Buy.' }, { sentiment: 'bearish' })).toMatchObject({
    fields: { body: 'Buy.', sentiment: 'bearish' },
    spinOff: null,
  })
})

test('of two different texts the later wins, and the earlier is kept as a copy', () => {
  expect(merged({ body: 'Buy.' }, { body: 'Sell.' })).toMatchObject({
    fields: { title: 'Earnings', body: 'Sell.' },
    spinOff: { title: 'Earnings (conflict copy)', body: 'Buy.' },
  })
})

test('the same text written on both makes no copy', () => {
  expect(merged({ body: 'Buy.' }, { body: 'Buy.' })).toMatchObject({
    fields: { body: 'Buy.' },
    spinOff: null,
  })
})
