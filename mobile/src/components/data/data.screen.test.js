import { getDocumentAsync } from 'expo-document-picker'
import * as SecureStore from 'expo-secure-store'
import { client } from '@/src/api/client'
import { setPreference } from '@/src/services/storage/preferences'
import { marketRoutes } from '@/testing/market'
import { closeApp, fireEvent, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press, settle, type } from '@/testing/steps'

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }))

const DAY = { date: '2026-03-10', series: 3, contracts: 54 }
const IMPORTED = { imported: [{ symbol: 'ACME', oiDate: DAY.date, series: 3, contracts: 54, changed: true }] }
const NOTHING_HELD = { holdings: [], files: [], polls: [], maxBytes: 64 * 2 ** 20 }

const fail = (status, message, details) => () => {
  throw refusal(status, message, details)
}

// Both feeds hold ACME. Each reply names the feed that was asked for, else the server's default.
function launch(url, routes, defaultFeed = 'simulated') {
  const onFeed = (route) => (input) => ({ ...route(input), source: input.source ?? defaultFeed })
  const market = Object.entries(marketRoutes()).map(([name, route]) => [name, onFeed(route)])
  return renderApp(url, { ...Object.fromEntries(market), 'GET /imports': () => NOTHING_HELD, ...routes })
}

function pick(...files) {
  const assets = files.map((file) => ({ size: 900, uri: `file:///cache/${file.name}`, ...file }))
  getDocumentAsync.mockResolvedValueOnce(
    files.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null },
  )
  return press('Choose files')
}

test('a cancelled picker changes nothing, and one good file opens its chart on the real feed', async () => {
  const send = jest.fn(() => IMPORTED)
  const server = await launch('/data', { 'POST /imports': send })
  await pick()
  expect(screen.getByRole('radio', { name: 'Simulated' })).toBeChecked()

  await pick({ name: 'acme.csv' })
  expect(send.mock.calls).toMatchObject([[{ name: 'acme.csv' }, { data: { uri: 'file:///cache/acme.csv' } }]])
  expect(send.mock.calls[0][1].headers.get('Content-Type')).toBe('application/octet-stream')
  expect(screen).toHavePathname('/symbol/ACME')
  const chains = server.requests.filter(({ name }) => name.startsWith('GET /options'))
  expect(new Set(chains.map(({ input }) => input.source))).toEqual(new Set(['real']))
})

test('each of several files gets its result or its cause, and what is missing is asked for in place', async () => {
  function read({ name, symbol, asOf }) {
    if (name === 'page.csv') throw refusal(400, 'it is a web page, so the download failed')
    if (name === 'bare.csv' && !symbol) throw refusal(400, 'it names no symbol', { needs: 'symbol' })
    if (name === 'bare.csv' && !asOf) throw refusal(400, 'it has no date', { needs: 'asOf' })
    return IMPORTED
  }
  await launch('/data', { 'POST /imports': read })
  await pick(
    { name: 'acme.csv' },
    { name: 'page.csv' },
    { name: 'bare.csv' },
    { name: 'film.mov', size: 2 ** 30 },
  )
  expect(screen.getByText('ACME · Mar 10, 2026 · 3 expiries · 54 contracts')).toBeOnTheScreen()
  expect(screen.getByText('It is a web page, so the download failed.')).toBeOnTheScreen()
  expect(screen.getByText('It is over the limit of 64 MB.')).toBeOnTheScreen()

  await type('Symbol', 'acme')
  await press('Add file')
  await type('Date of the download', '3/10')
  await press('Add file')
  expect(screen.getByText(/^Write the year, month and day/)).toBeOnTheScreen()
  await type('Date of the download', DAY.date)
  await press('Add file')
  expect(screen.getByText('2 of 4 files added')).toBeOnTheScreen()
  expect(screen.getByRole('radio', { name: 'Real' })).toBeChecked()
})

test('a file of candles says so, and opens the stock chart', async () => {
  const imported = [{ symbol: 'ACME', oiDate: null, series: 0, contracts: 0, candles: 750, changed: true }]
  await launch('/data', { 'POST /imports': () => ({ imported }) })
  await pick({ name: 'ACME.csv' })
  expect(screen.getByRole('tab', { name: 'Chart' })).toBeSelected()
  await press('Back')
  expect(screen.getByText('ACME · 750 candles')).toBeOnTheScreen()
})

test('the token is asked for once, and a day is deleted only after asking', async () => {
  const remove = jest.fn()
  const holdings = [{ symbol: 'ACME', name: 'Acme Corp.', days: [DAY] }]
  const routes = {
    'GET /imports': (_, { headers }) =>
      headers.get('Authorization') === 'Bearer right' ? { ...NOTHING_HELD, holdings } : fail(401, 'No.')(),
    'DELETE /feed': remove,
  }
  await launch('/data', routes)
  await type('Operator token', 'wrong')
  await press('Unlock')
  expect(screen.getByText("That is not this server's token.")).toBeOnTheScreen()
  expect(client.refusedToken.get()).toBeNull()
  await type('Operator token', ' right ')
  await press('Unlock')
  expect(await SecureStore.getItemAsync('operatorToken')).toBe('"right"')

  closeApp()
  await launch('/data', routes)
  await press('Days of ACME')
  await press('Delete ACME for Mar 10, 2026')
  expect(remove).not.toHaveBeenCalled()
  await press('Delete')
  expect(remove.mock.calls[0][0]).toEqual({ symbol: 'ACME', date: DAY.date })
})

test("a device follows the server's default until it chooses, and then remembers", async () => {
  // What the first release stored was the server's feed, not a choice.
  await setPreference('feedSource', 'simulated')
  await launch('/symbol/ACME', {}, 'real')
  fireEvent.press(screen.getAllByRole('link', { name: /^Real feed/ })[0])
  await settle()
  await press('Simulated', 'radio')
  await press('Back')
  expect(screen.getAllByRole('link', { name: /^Simulated feed/ })[0]).toBeOnTheScreen()
  expect(screen.queryByText(/^Real feed/)).toBeNull()

  closeApp()
  const { requests } = await launch('/symbol/ACME', {}, 'real')
  expect(new Set(requests.map(({ input }) => input.source))).toEqual(new Set(['simulated']))
})

test('a shared link opens on the feed that it was made on, and asks the other for nothing', async () => {
  setPreference('chosenFeed', 'simulated')
  const { requests } = await launch('/symbol/ACME?feed=real&metric=oi')
  await settle()
  const asked = requests.filter(({ name }) => /^GET \/(options|quotes)/.test(name))
  expect(new Set(asked.map(({ input }) => input.source))).toEqual(new Set(['real']))
  expect(screen.getByText('Now on the real feed')).toBeOnTheScreen()
  expect(screen).toHaveSearchParams({ symbol: 'ACME', metric: 'oi' })
})

test('prices that stop updating say why, over the last good figures, until they are back', async () => {
  const { routes } = await launch('/symbol/ACME', {}, 'real')
  const chain = routes['GET /options/chain']
  for (const status of [500, 429]) {
    routes['GET /options/chain'] = fail(status, `Error ${status}.`)
    await pass(5050)
    expect(screen.getByText(`Prices are not updating. Error ${status}.`)).toBeOnTheScreen()
    expect(screen.getByTestId('max-pain-value')).toBeOnTheScreen()
  }
  routes['GET /options/chain'] = fail(404, 'It is gone.')
  await pass(5050)
  expect(screen.getByText('Prices are not updating. It is gone.')).toBeOnTheScreen()
  routes['GET /options/chain'] = chain
  const failing = ['BOLT', 'ACME'].map((symbol) => ({ symbol, error: 'The source refused the key (401).' }))
  routes['GET /feed'] = () => ({ polling: true, failing })
  await pass(5050)
  expect(screen.getByText('ACME is not updating. The source refused the key (401).')).toBeOnTheScreen()
  routes['GET /feed'] = () => ({ polling: true, failing: [failing[0]] })
  await pass(5050)
  expect(screen.queryByText(/not updating/)).toBeNull()
})

test('the offline banner leaves a screen without prices once the server is back', async () => {
  client.offline.set(true)
  const { routes } = await launch('/settings', { 'GET /health': fail(null, 'Down.') })
  await pass(5050)
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
  routes['GET /health'] = () => ({})
  await pass(5050)
  expect(screen.queryByText(/^Offline/)).toBeNull()
})

test('a real feed that is still reading says so, and an empty one leads to the Data screen', async () => {
  const { routes } = await launch('/search', { 'GET /symbols': fail(503, 'Reading.', { reading: true }) })
  expect(screen.getByText('The server is still reading its files')).toBeOnTheScreen()
  expect(screen.queryByText(/^Offline/)).toBeNull()
  routes['GET /symbols'] = () => ({ source: 'real', symbols: [] })
  fireEvent.changeText(screen.getByRole('searchbox'), 'SPY')
  await settle()
  expect(screen.queryByText(/spelling/)).toBeNull()
  await press('Add real data')
  expect(screen).toHavePathname('/data')
})

test('while the server reads its files, a symbol is not said to have no quote', async () => {
  await launch('/symbol/ACME?tab=notes', { 'GET /quotes': fail(503, 'Reading.', { reading: true }) })
  expect(screen.getByText('Loading the quote')).toBeOnTheScreen()
})
