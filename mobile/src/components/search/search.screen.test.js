import { listRecords, saveRecord } from '@/src/services/device'
import { testQuote } from '@/testing/market'
import { fireEvent, pass, renderApp, screen } from '@/testing/renderApp'
import { press, type } from '@/testing/steps'

const SLOW_MS = 2000
const SYMBOLS = ['ACME', 'BOLT'].map((symbol) => testQuote(symbol))
const slowSearch = {
  'GET /symbols': async ({ q }) => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_MS))
    return { symbols: SYMBOLS.filter(({ symbol }) => symbol.startsWith(q.toUpperCase())) }
  },
}
const match = (symbol) => screen.queryByRole('checkbox', { name: new RegExp(`^${symbol},`) })

test('while a search is slow, no row of the last one can take a symbol off the list', async () => {
  await saveRecord('watchlists', { name: 'Tech', symbols: [], order: 0 })
  await renderApp('/', slowSearch)
  await press('Add symbols')
  await type('Symbol or name', 'acme')
  await pass(SLOW_MS)
  await press(/^ACME,/, 'checkbox')

  await type('Symbol or name', 'ac')
  expect(match('ACME')).toBeDisabled()
  await type('Symbol or name', 'bolt')
  expect(match('ACME')).toBeNull()
  expect(screen.queryByText('No matches')).toBeNull()

  await pass(SLOW_MS)
  await press(/^BOLT,/, 'checkbox')
  expect((await listRecords('watchlists'))[0].symbols).toEqual(['ACME', 'BOLT'])
})

test('Enter opens nothing once the text has changed again', async () => {
  await renderApp('/search', slowSearch)
  await pass(SLOW_MS)
  await type('Symbol or name', 'acme')
  fireEvent(screen.getByLabelText('Symbol or name'), 'submitEditing')
  await type('Symbol or name', '')
  await pass(2 * SLOW_MS)
  expect(screen).toHavePathname('/search')
})
