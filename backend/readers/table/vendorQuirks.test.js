import { expect, test } from 'vitest'
import { figures, lines, one } from '../../testing/chainTables.js'

test('an adjusted root that is cut short belongs to the symbol beside it', () => {
  const rows = ['ACME1', 'ACMEA'].map((root) => `2025-06-13,${root}250620C00025000,1,1`)
  const found = one(lines('Date,Symbol,Volume,OI', ...rows))
  expect([found.symbol, found.chains.map(({ root }) => root)]).toEqual(['ACMEA', ['ACME1', 'ACMEA']])
})

test.each([
  ['ticker', 'ACME', 52500],
  ['symbol', 'ACME 250620C52500', 52500],
  ['ticker', 'ACME', 52.5],
])("OptionMetrics' strikes are thousandths until divided: %s %s %d", (column, name, strike) => {
  const header = `date,${column},exdate,cp_flag,strike_price,volume,open_interest`
  const found = one(lines(header, `20250613,${name},20250620,C,${strike},1,1`))
  expect(figures(found)[0][0]).toBe('ACME250620C00052500')
})

test.each([
  [
    '[{"contractSymbol":"ACME250620C00025000","strike":{"raw":25,"fmt":"25.00"},"openInterest":{"raw":1234,"fmt":"1.2k"}}]',
  ],
  [lines('contractSymbol,strike.raw,openInterest.fmt,openInterest.raw', 'ACME250620C00025000,25,1.2k,1234')],
])("Yahoo's formatted figures are read by their raw value: %#", (text) =>
  expect(one(text, 'ACME_2025-06-13.txt').chains[0].contracts[0].openInterest).toBe(1234),
)
