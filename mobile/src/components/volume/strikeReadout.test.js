import { sumByStrike } from '@ovc/shared'
import { expect, test } from 'vitest'
import { testChain } from '@/testing/market'
import { strikeReadout } from './strikeReadout'
import { strikeView } from './strikeView'

/** The note under a sum's OI change, where each expiry's calls and puts have changed by `[call, put]`. */
function changeNote(changesByExpiry) {
  const chains = Object.entries(changesByExpiry).map(([expiry, [call, put]]) =>
    testChain({ expiry, figures: ({ type }) => ({ oiChange: type === 'call' ? call : put }) }),
  )
  const sum = { through: 'all', underlyingPrice: 100, ...sumByStrike(chains, 100) }
  return strikeReadout(strikeView(sum), 'change', 0).notes[0]
}

test('the parts of a bar add up to it when some of them fell', () => {
  const note = changeNote({
    '2026-03-13': [500, 0],
    '2026-03-20': [0, -300],
    '2026-03-27': [100, 0],
    '2026-04-17': [-30, 10],
  })
  expect(note).toBe('Net OI change in Mar 13: +500 · Mar 20: −300 · Mar 27: +100 · others: −20')
})

test('an expiry whose calls rose as its puts fell counts by the length of both bars', () => {
  const note = changeNote({ '2026-03-13': [200, 0], '2026-03-20': [400, -390] })
  expect(note).toBe('Net OI change in Mar 20: +10 · Mar 13: +200')
})
