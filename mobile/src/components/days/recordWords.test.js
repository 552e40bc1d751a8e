import { expect, test } from 'vitest'
import { estimateVerdict, gapsInRecord, maxPainVerdict } from './recordWords'

test.each([
  [{ count: 0, compared: 0, wins: 0 }, /^No expiry to judge by yet\./],
  [{ count: 2, compared: 0, wins: 0 }, /^2 expiries on record, but no previous close.* too few/],
  [{ count: 12, compared: 9, wins: 9 }, /on 9 of 9 expiries\. That is too few to judge by\.$/],
  [{ count: 20, compared: 10, wins: 4, medianMiss: 2, medianStayPutMiss: 1 }, /on 4 of 10 .* worse guess/],
  [{ count: 10, compared: 10, wins: 6, medianMiss: 1, medianStayPutMiss: 2 }, /it is the better guess/],
  [{ count: 10, compared: 10, wins: 6, medianMiss: 2, medianStayPutMiss: 1 }, /Neither/],
])('max pain with %j', (judged, words) => expect(maxPainVerdict(judged)).toMatch(words))

test('missing closes and OI are counted, and a whole record says nothing', () => {
  expect(gapsInRecord({ withoutClose: 4, withoutMaxPain: 1 }, { count: 5, compared: 3 })).toBe(
    'The close is missing for 4 expiries. The previous close is missing for 2 expiries. ' +
      'Import daily prices to fill the gaps. That day’s OI is missing for 1 expiry.',
  )
  expect(gapsInRecord({ withoutClose: 0, withoutMaxPain: 0 }, { count: 5, compared: 5 })).toBeNull()
})

test('the estimate says when it has too few days', () => {
  expect(estimateVerdict({ count: 0, inRange: 0 })).toMatch(/^None to judge by yet/)
  expect(estimateVerdict({ count: 9, inRange: 8 })).toMatch(/8 of 9 estimates\. That is too few/)
  expect(estimateVerdict({ count: 10, inRange: 8 })).toMatch(/8 of 10 estimates\.$/)
})
