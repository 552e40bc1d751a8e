import { expect, test } from 'vitest'
import { chainModel } from '@/src/components/chain/chainModel'
import { testChain } from '@/testing/market'
import { smileOf } from './smile'

const smile = (figures) => smileOf(chainModel(testChain({ expiry: '2026-04-17', figures })))
const percents = (values) => values.map((iv) => iv && Math.round(iv * 100))

test('the smile leaves out contracts far from the money on either side', () => {
  const { strikes, calls, puts } = smile()
  expect(strikes).toEqual([90, 95, 100, 105, 110, 115])
  expect(percents(calls)).toEqual([null, null, 25, 25, 25, 25])
  expect(percents(puts)).toEqual([25, 25, 25, 25, null, null])
})

test('a chain without bids has no smile', () => {
  expect(smile(() => ({ bid: 0 })).strikes).toEqual([])
})
