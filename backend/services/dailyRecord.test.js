import { expect, test } from 'vitest'
import { feedOf, JUNE, wholeChain } from '../testing/realFeed.js'
import { createDailyRecordService } from './dailyRecord.js'

test('an adjusted series expires with the others, but the close does not judge its max pain', async () => {
  const adjusted = wholeChain(() => ({ root: 'ACME1' }))
  const { feed } = await feedOf([
    '2025-06-20T16:00:00-04:00',
    [...wholeChain(), ...adjusted],
    { underlyingPrice: 103 },
  ])
  const { expired, record } = createDailyRecordService({ feed })

  expect((await expired({ symbol: 'ACME' })).series).toMatchObject([{ root: 'ACME' }, { root: 'ACME1' }])
  expect(await record({ symbol: 'ACME' })).toMatchObject({
    expiries: [{ ...JUNE, maxPain: 100, close: 103 }],
    withoutClose: 0,
    withoutMaxPain: 0,
  })
})
