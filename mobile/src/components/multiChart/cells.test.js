import { expect, it } from 'vitest'
import { fillCells } from './cells'

it('keeps the cells that were set, and fills the rest with symbols not yet shown', () => {
  const set = { symbol: 'AAPL', interval: '5m' }
  expect(fillCells([null, set], ['AAPL', 'MSFT', 'SPX'], '1D')).toEqual([
    { symbol: 'MSFT', interval: '1D' },
    set,
    { symbol: 'SPX', interval: '1D' },
    null,
  ])
})
