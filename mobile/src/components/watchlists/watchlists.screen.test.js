import { router } from 'expo-router'
import { preferences } from '@/src/services/storage/preferences'
import { listRecords, saveRecord, saveRecords } from '@/src/services/device'
import { deleteList, renameList } from '@/src/services/watchlists'
import { testQuote } from '@/testing/market'
import {
  act,
  closeApp,
  fireEvent,
  layOut,
  pass,
  refusal,
  renderApp,
  screen,
  within,
} from '@/testing/renderApp'
import { press, settle, type } from '@/testing/steps'

const saveList = (name, symbols = [], order = 0) => saveRecord('watchlists', { name, symbols, order })
const storedSymbols = async () => (await listRecords('watchlists'))[0].symbols
const row = (symbol) => within(screen.getByTestId(`quote-${symbol}`))
const unreachable = () => Promise.reject(refusal(null))

const searchRoute = {
  'GET /symbols': ({ q }) => ({
    symbols: [testQuote('ACME'), testQuote('BOLT'), testQuote('SPX', { type: 'index' })].filter(
      ({ symbol }) => symbol.startsWith(q.toUpperCase()),
    ),
  }),
}

describe('search', () => {
  test('offers symbols at once, names the feed, narrows from one letter and opens a match', async () => {
    await renderApp('/', searchRoute)
    await press('Look up a symbol')
    expect(screen.getByText('Simulated feed')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'SPX, SPX Corp., Index' })).toBeOnTheScreen()
    await type('Symbol or name', 'z')
    expect(screen.getByText('No matches')).toBeOnTheScreen()
    await type('Symbol or name', 'a')
    expect(screen.queryByText('BOLT')).toBeNull()
    await press('ACME, ACME Corp., Stock')
    expect(screen).toHavePathname('/symbol/ACME')
  })

  test('Enter opens the best match for what is typed, not for the rows still on screen', async () => {
    await renderApp('/search', searchRoute)
    fireEvent.changeText(screen.getByLabelText('Symbol or name'), 'bo')
    fireEvent(screen.getByLabelText('Symbol or name'), 'submitEditing')
    await settle()
    expect(screen).toHavePathname('/symbol/BOLT')
  })

  test('offline, a typed symbol can still join a new list', async () => {
    await renderApp('/search', { 'GET /symbols': unreachable })
    expect(screen.getByText('Search needs the server')).toBeOnTheScreen()
    await type('Symbol or name', 'brk/b')
    await press('Add BRK.B to a watchlist')
    await type('Name', 'Value')
    await press('Create and add')
    expect(screen.getByRole('checkbox', { name: 'Value' })).toBeChecked()
    expect(await storedSymbols()).toEqual(['BRK.B'])
  })
})

describe('watchlists', () => {
  test('a first list is made and filled, also by two taps at once', async () => {
    await renderApp('/', searchRoute)
    await press('Create a watchlist')
    await type('Name', 'Tech')
    await press('Create')
    await press('Add symbols')
    fireEvent.press(screen.getByRole('checkbox', { name: /^BOLT/ }))
    await press(/^ACME/, 'checkbox')
    await press('Done')
    expect(await storedSymbols()).toEqual(['BOLT', 'ACME'])
    expect(row('ACME').getByText('100.00')).toBeOnTheScreen()
    expect(row('ACME').getByText('▲ +1.01%')).toBeOnTheScreen()
    fireEvent.press(screen.getByTestId('quote-ACME'))
    expect(screen).toHavePathname('/symbol/ACME')
  })

  test('one request every 5 s refreshes all rows, and old prices turn Delayed', async () => {
    await saveList('Tech', ['ACME', 'GONE', 'BOLT'])
    let last = 100
    const quotes = (time) => () => ({
      quotes: [
        testQuote('ACME', { last, ...time }),
        testQuote('BOLT', { session: 'post', extPrice: 101.5, ...time }),
      ],
    })
    const { routes, requests } = await renderApp('/', { 'GET /quotes': quotes() })
    await settle()
    expect(row('GONE').getByText('No data')).toBeOnTheScreen()
    expect(row('BOLT').getByText('After hours 101.50')).toBeOnTheScreen()
    expect(screen.queryByText('Delayed')).toBeNull()

    last = 102
    requests.length = 0
    await pass(10_000)
    expect(requests).toEqual(Array(2).fill({ name: 'GET /quotes', input: { symbols: 'ACME,BOLT,GONE' } }))
    expect(row('ACME').getByText('102.00')).toBeOnTheScreen()

    routes['GET /quotes'] = quotes({ time: '2026-03-10T14:58:00Z' })
    await pass(5000)
    expect(screen.getByText('Delayed')).toBeOnTheScreen()
  })

  test('each limit has its message', async () => {
    const hundred = Array.from({ length: 100 }, (_, index) => `S${index}`)
    const lists = Array.from({ length: 20 }, (_, order) => ({
      name: `List ${order}`,
      order,
      symbols: hundred,
    }))
    await saveRecords('watchlists', lists)
    await renderApp('/', searchRoute)
    await press('Add to List 0')
    await press(/^ACME/, 'checkbox')
    expect(screen.getByText('A watchlist holds at most 100 symbols.')).toBeOnTheScreen()
    await press('Done')

    await press('New list')
    for (const [name, message] of [
      [' ', /Give the watchlist a name/],
      ['x'.repeat(41), /at most 40 characters/],
      [' list 3 ', /already have a watchlist named/],
      ['One more', /at most 20 watchlists/],
    ]) {
      await type('Name', name)
      await press('Create')
      expect(screen.getByText(message)).toBeOnTheScreen()
    }
    expect(await listRecords('watchlists')).toHaveLength(20)
  })

  test('a list is renamed, its symbols reordered and deleted, and then it is deleted, each after asking', async () => {
    await saveList('Tech', ['A', 'B', 'C'])
    await renderApp('/')
    await press('Edit')
    await press('Move C to the top')
    await press('Move A down')
    expect(await storedSymbols()).toEqual(['C', 'B', 'A'])
    await press('Delete B')
    await press('Cancel')
    await press('Delete C')
    await press('Delete')
    expect(await storedSymbols()).toEqual(['B', 'A'])

    await press('Rename')
    await type('Name', 'Chips')
    await press('Save')
    await press('Delete list')
    expect(screen.getByText('Delete Chips?')).toBeOnTheScreen()
    await press('Delete')
    expect(screen.getByText('No watchlists yet')).toBeOnTheScreen()
  })

  test('lists are reordered, even when two devices gave them one order', async () => {
    await saveList('First', [], 0)
    await saveList('Twin', [], 0)
    await saveList('Last', [], 1)
    await renderApp('/')
    await press('Manage watchlists')
    await press('Move Last up')
    await press('Move Last up')
    await press('Delete Twin')
    await press('Delete')
    await press('Back')
    const tabs = within(screen.getByLabelText('Watchlists')).getAllByRole('tab')
    expect(tabs).toHaveLength(2)
    expect(tabs[0]).toHaveTextContent('Last')
  })

  test('the sector chart dates an older quote, and a tile opens its symbol', async () => {
    await saveList('Tech', ['ACME', 'BOLT'])
    const quotes = [testQuote('ACME', { time: '2026-03-09T20:00:00Z' }), testQuote('BOLT')]
    await renderApp('/', { 'GET /quotes': () => ({ quotes }) })
    await press('Sector chart')
    expect(screen.getByText('Weight 50.0% · as of Mar 9, 2026 16:00 ET')).toBeOnTheScreen()
    layOut(screen.getByTestId('sector-map'))
    await press('BOLT, +1.01%')
    expect(screen).toHavePathname('/symbol/BOLT')
  })

  test('a link to a list that is gone says so', async () => {
    await renderApp('/sectors?list=gone')
    await press('Go to Watchlists')
    expect(screen).toHavePathname('/')
  })
})

describe('notes', () => {
  const NOTES_TAB = '/symbol/ACME?tab=notes'

  test('a note is written, edited and deleted, and its text stays text', async () => {
    await renderApp(NOTES_TAB)
    await press('New note')
    await type('Title', '<b>Q3</b>')
    await type('Note', "'); DROP TABLE records; --")
    await press('Bearish', 'radio')
    await press('▼ Down', 'radio')
    await press('Save')
    expect(await listRecords('notes')).toMatchObject([
      {
        symbol: 'ACME',
        title: '<b>Q3</b>',
        body: "'); DROP TABLE records; --",
        sentiment: 'bearish',
        trend: 'down',
      },
    ])

    await press(/<b>Q3/)
    await type('Title', 'Q4')
    await press('Back')
    await press('Save changes')
    expect(await listRecords('notes')).toMatchObject([{ title: 'Q4', sentiment: 'bearish' }])

    await press(/Q4/)
    await type('Title', 'Never mind')
    await press('Delete note')
    await press('Delete')
    expect(screen.getByText('No notes on ACME')).toBeOnTheScreen()
  })

  test('an emptied note is not saved, and an edit or its draft is discarded without the note', async () => {
    const note = await saveRecord('notes', { symbol: 'ACME', title: 'Thesis', sentiment: 'bullish' })
    await renderApp(NOTES_TAB)
    await press(/Thesis/)
    await type('Title', '')
    await press('Save')
    expect(screen.getByText(/^The note is empty/)).toBeOnTheScreen()
    await press('Back')
    await press('Discard')

    await press(/Thesis/)
    await type('Title', 'Swiped away')
    act(() => router.back())
    await settle()
    await press(/Unsaved draft/)
    await press('Delete note')
    await press('Discard only my changes')
    expect(screen.queryByText('Unsaved draft')).toBeNull()
    expect(await listRecords('notes')).toEqual([note])
  })

  test('an editor left untouched makes no note, and Save says why', async () => {
    await renderApp(NOTES_TAB)
    await press('New note')
    await press('Save')
    expect(screen.getByText(/^The note is empty/)).toBeOnTheScreen()
    await press('Back')
    expect(screen.getByText('No notes on ACME')).toBeOnTheScreen()
  })

  test('text too long to save is kept whole as a draft, across a relaunch', async () => {
    const long = 'x'.repeat(5001)
    await renderApp(NOTES_TAB)
    await press('New note')
    await type('Note', long)
    expect(screen.getByText(/5,001 of 5,000/)).toBeOnTheScreen()
    await press('Back')
    await press('Keep as a draft')
    closeApp()
    preferences.set({})

    await renderApp(NOTES_TAB)
    await press(/Unsaved draft/)
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(long)
    await type('Note', 'Short')
    await press('Save')
    expect(await listRecords('notes')).toMatchObject([{ body: 'Short' }])
    expect(screen.queryByText('Unsaved draft')).toBeNull()
  })
})

test('renaming a list that was deleted meanwhile does not bring it back empty', async () => {
  const { id } = await saveList('Tech', ['ACME'])
  await deleteList(id)
  await expect(renameList(id, 'Chips')).rejects.toThrow('It has been deleted.')
  expect(await listRecords('watchlists')).toEqual([])
})

test('Settings keeps the chart style and the theme', async () => {
  await renderApp('/settings')
  await press('Stacked', 'radio')
  await press('Dark', 'radio')
  closeApp()
  preferences.set({})
  await renderApp('/settings')
  expect(screen.getByRole('radio', { name: 'Stacked' })).toBeChecked()
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked()
})
