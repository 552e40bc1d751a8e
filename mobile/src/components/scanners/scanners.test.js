import { expect, test } from 'vitest'
import { formatMultiplier } from './scanners'

test('a multiplier never reads higher than it is', () => {
  const shown = [2, 2.3, 4.96, 9.999, 99.99, 1250.9].map(formatMultiplier)
  expect(shown).toEqual(['2.0×', '2.3×', '4.9×', '9.9×', '99.9×', '1,250×'])
})
