import { saveRecord } from '@/src/services/device'
import { testQuote } from '@/testing/market'
import { layOut, renderApp, screen } from '@/testing/renderApp'

async function openSectors(...quotes) {
  const symbols = quotes.map(({ symbol }) => symbol)
  const list = await saveRecord('watchlists', { name: 'Tech', symbols, order: 0 })
  await renderApp(`/sectors?list=${list.id}`, { 'GET /quotes': () => ({ quotes }) })
  layOut(screen.getByTestId('sector-map'))
}

test("before Monday's open, the moves are said to be Friday's, beside the pre-market price", async () => {
  await openSectors(testQuote('ACME', { session: 'pre', extPrice: 97, time: '2026-03-09T12:00:00Z' }))
  expect(screen.getByText('Market closed: moves of Mar 6')).toBeOnTheScreen()
  expect(screen.getByText('▲ +1.01% on Mar 6')).toBeOnTheScreen()
  expect(screen.getByText('Weight 100.0% · Pre-market 97.00')).toBeOnTheScreen()
})

test('a flat price has no direction, and an implied one no change', async () => {
  await openSectors(testQuote('FLAT', { changePct: -0.0021 }), testQuote('ACME', { priceIsImplied: true }))
  expect(screen.queryByText(/Market closed|[▲▼]|1\.01/)).toBeNull()
  expect(screen.getByRole('button', { name: 'FLAT, 0.00%' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'ACME, implied price' })).toBeOnTheScreen()
  expect(screen.getByText('Implied')).toBeOnTheScreen()
})
