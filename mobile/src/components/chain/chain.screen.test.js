import AsyncStorage from '@react-native-async-storage/async-storage'
import { router } from 'expo-router'
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { NOW, marketRoutes, testChain } from '@/testing/market'
import { act, fireEvent, layOut, pass, refusal, renderApp, screen, within } from '@/testing/renderApp'
import { ladder } from '../../../../e2e/support/snapshots.js'

const EXPIRY = '2026-04-17'
const LINK = `/symbol/ACME?tab=chain&expiry=${EXPIRY}`
const ROW = 44
const LIST_HEIGHT = 440
const STRIKES = ladder(50, 0.5, 200)
const STILL = {}
const HIDDEN = { includeHiddenElements: true }

const chain = (fields) => testChain({ expiry: EXPIRY, strikes: STRIKES, ...fields })
const later = (fields) => ({ ...chain(fields), time: new Date(Date.parse(NOW) + 5000).toISOString() })
const row = (strike) => within(screen.getByTestId(`chain-row-${strike}`))
// Finding by role takes seconds among the table's hundreds of cells.
const press = (name) => fireEvent.press(screen.queryByLabelText(name) ?? screen.getAllByText(name).at(-1))
const lastScroll = () => ScrollView.prototype.scrollTo.mock.calls.findLast(([to]) => 'y' in to)[0].y
const centring = (strike) => (STRIKES.indexOf(strike) + 0.5) * ROW - LIST_HEIGHT / 2

const scrollTo = (y) =>
  fireEvent.scroll(screen.getByTestId('chain-list'), { nativeEvent: { contentOffset: { y } } })

// An animated style keeps its identity, and rows rely on that to skip a render. The mock's does not.
beforeEach(
  () => void jest.spyOn(require('react-native-reanimated'), 'useAnimatedStyle').mockReturnValue(STILL),
)

async function layOutTable() {
  await pass(10)
  layOut(screen.getByTestId('chain-table'), 390, LIST_HEIGHT + 45)
  await pass()
}

async function openChain(link = LINK) {
  const server = await renderApp(link, marketRoutes([chain(), chain({ expiry: '2026-09-18' })]))
  await layOutTable()
  return server
}

test('the chain opens on the spot, with only the rows near it', async () => {
  await openChain()
  expect(lastScroll()).toBe(100 * ROW - LIST_HEIGHT / 2)
  expect(screen.getAllByTestId(/^chain-row-/)).toHaveLength(23)
  expect(screen.getByText('Spot 100.00')).toBeOnTheScreen()
  expect(row(100).getByText('Max pain')).toBeOnTheScreen()
  expect(row(100).getAllByText('10')).toHaveLength(2)
  expect(screen.getByTestId('atm-iv')).toHaveTextContent('25.0%')

  scrollTo(0)
  expect(row(50).getByText('50')).toBeOnTheScreen()
  expect(screen.queryByTestId('chain-row-100')).toBeNull()
  press('Return to the spot price')
  expect(row(100).getByText('100')).toBeOnTheScreen()
})

test('a link, a typed strike or a delta goes there, and a step keeps the delta', async () => {
  await openChain(`${LINK}&strike=120`)
  expect(lastScroll()).toBe(centring(120))
  press('Go to a strike or delta')
  press('Go')
  expect(screen.getByText(/Enter a price above zero/)).toBeOnTheScreen()
  fireEvent.changeText(screen.getByLabelText('Strike'), '70.4')
  expect(screen.getByText('The nearest listed strike is 70.5.')).toBeOnTheScreen()
  press('Go')
  expect(lastScroll()).toBe(centring(70.5))

  press('Go to a strike or delta')
  press('Put delta')
  press('30-delta put')
  expect(lastScroll()).toBe(centring(96.5))
  expect(screen.getByTestId('chain-summary')).toHaveTextContent(/30-delta put 96\.5Bid 1\.5\dYield 1\d\.\d%/)
  fireEvent.press(screen.getByTestId('expiry-next'))
  await pass(100)
  expect(screen.getByTestId('delta-strike')).toHaveTextContent('94.5')
  expect(lastScroll()).toBe(centring(94.5))
})

test('a drag on either side moves the columns outwards, and they and the rows outlast another tab', async () => {
  await openChain()
  async function drag(from, by) {
    const moves = [0, 0, by].map((translationX) => ({ x: from + translationX, translationX, velocityX: 0 }))
    fireGestureHandler(getByGestureTestId('chain-rows-drag'), moves)
    await pass(300)
  }
  // The presets' text is at twice its size, so two columns show.
  expect(screen.getAllByText('18 more')).toHaveLength(2)
  await drag(350, -170)
  expect(screen.getAllByText('16 more')).toHaveLength(2)
  await drag(20, 170)
  expect(screen.getAllByText('14 more')).toHaveLength(2)
  expect(row(100).getByText('3.48')).toBeOnTheScreen()

  scrollTo(1234)
  press('Notes')
  expect(screen.queryByTestId('chain-list')).toBeNull()
  press('Chain')
  await layOutTable()
  expect(lastScroll()).toBe(1234)
  expect(screen.getAllByText('14 more')).toHaveLength(2)
})

test('strikes that come or go above move the native anchor, never the scroll, and a moved price flashes', async () => {
  const server = await openChain()
  const anchor = () => screen.getByTestId('scroll-keeper').props.style.top
  const rowTop = () => StyleSheet.flatten(screen.getByTestId('chain-row-101').props.style).top
  // The system holds still the list's first child that reaches below the top of the screen.
  const list = screen.getByTestId('chain-list')
  expect(list.props.maintainVisibleContentPosition).toEqual({ minIndexForVisible: 0 })
  expect(within(list).getAllByTestId(/keeper|row/)[0].props).toMatchObject({
    testID: 'scroll-keeper',
    collapsable: false,
  })
  expect(anchor()).toBeGreaterThan(STRIKES.length * ROW)

  let offset = lastScroll() + 30
  scrollTo(offset)
  const before = { onScreen: rowTop() - offset, scrolls: ScrollView.prototype.scrollTo.mock.calls.length }
  async function refreshTo(fields) {
    const anchoredAt = anchor()
    server.routes['GET /options/chain'] = () => later(fields)
    await pass(5000)
    scrollTo((offset += anchor() - anchoredAt))
    expect(rowTop() - offset).toBe(before.onScreen)
    return (anchor() - anchoredAt) / ROW
  }

  const figures = ({ strike, type }) => strike === 101 && type === 'call' && { ask: 3.3 }
  expect(await refreshTo({ strikes: [40, 45, ...STRIKES], figures })).toBe(2)
  expect(screen.getAllByTestId(/^flash-/, HIDDEN).map(({ props }) => props.testID)).toEqual(['flash-up'])
  expect(await refreshTo({ strikes: STRIKES.slice(30), figures })).toBe(-32)
  expect(screen.queryByTestId(/^flash-/, HIDDEN)).toBeNull()
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(before.scrolls)
})

test('a jump past the end of the old rows is made again once the new ones are mounted', async () => {
  await AsyncStorage.setItem('preference:chainStrikes', '10')
  await openChain()
  press('Show all 200 strikes')
  ScrollView.prototype.scrollTo.mockClear()
  fireEvent(screen.getByTestId('chain-list'), 'contentSizeChange', 390, STRIKES.length * ROW)
  expect(lastScroll()).toBe(100 * ROW - LIST_HEIGHT / 2)
})

test('a 500, a 429 or a 404 says that prices have stopped', async () => {
  const server = await openChain()
  for (const status of [500, 429, 404]) {
    server.routes['GET /options/chain'] = () => Promise.reject(refusal(status, `Refused with ${status}.`))
    await pass(5000)
    expect(screen.getAllByText(new RegExp(`Refused with ${status}`))).not.toHaveLength(0)
  }
})

test('a row that a refresh passed over off screen is current once it nears the screen', async () => {
  const server = await openChain()
  server.routes['GET /options/chain'] = () => later({ figures: () => ({ volume: 42 }) })
  await pass(5000)
  expect(row(102.5).getAllByText('42')).toHaveLength(2)
  expect(row(105).queryByText('42')).toBeNull()
  scrollTo(lastScroll() + 4 * ROW)
  for (const strike of ladder(103, 0.5, 5)) expect(row(strike).getAllByText('42')).toHaveLength(2)
})

test('nothing flashes under reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true)
  const server = await openChain()
  server.routes['GET /options/chain'] = () => later({ figures: () => ({ bid: 9.86, ask: 9.88 }) })
  await pass(5000)
  expect(row(101).getAllByText('9.87')).toHaveLength(2)
  expect(screen.queryByTestId(/^flash-/, HIDDEN)).toBeNull()
})

test("the first release's choices open whole, and neither a preset nor all strikes erases them", async () => {
  const stored = { chainColumns: ['delta', 'volume', 'openInterest'], chainSides: 'put', chainStrikes: 10 }
  for (const name in stored) await AsyncStorage.setItem(`preference:${name}`, JSON.stringify(stored[name]))
  await openChain()
  const shown = () => row(100).getByLabelText(/^100 /)
  const mine = '100 put, Volume 10, Open interest 5,000, Delta −0.463'
  expect(screen.getAllByTestId(/^chain-row-/)).toHaveLength(10)
  expect(shown()).toHaveAccessibleName(mine)
  press('Sell')
  expect(shown()).toHaveAccessibleName(/^100 put, Bid 2\.96, Delta −0\.463, Seller’s yield 28\.3%/)

  press('Chain options')
  press('Mid')
  expect(shown()).toHaveAccessibleName(`${mine}, Mid 3.01`)
  press('American model')
  press('Close')
  expect(shown()).not.toHaveAccessibleName(/−0\.463/)
  expect(screen.getByTestId('chain-summary')).toHaveTextContent(/American model$/)

  press('Show all 200 strikes')
  expect(screen.getAllByTestId(/^chain-row-/)).toHaveLength(23)
  expect(await AsyncStorage.getItem('preference:chainStrikes')).toBe('10')
})

test('a contract opens live with both models and a second leg, and says when it is gone', async () => {
  const quotes = { 100: { bid: 2.95, ask: 3.05 }, 95: { bid: 1.15, ask: 1.25 } }
  const figures = ({ strike, type }) => type === 'put' && quotes[strike]
  const reply = () => later({ strikes: ladder(80, 5, 9), figures })
  const server = await renderApp('/contract/ACME260417P00100000', { 'GET /options/chain': reply })
  const fact = (label) => screen.getByTestId(`fact-${label}`)
  expect(fact('Time value')).toHaveTextContent(/value3\.00$/)
  expect(fact('Delta')).toHaveAccessibleName(/^Delta, Black-Scholes −0\.46\d\d, American −0\.46\d\d/)

  press('Add a second leg')
  expect(fact('Net price')).toHaveTextContent('Net price1.80 credit1.70 credit')
  expect(fact('Most lost')).toHaveTextContent('Most lost$320$330')
  expect(fact('Breakevens')).toHaveTextContent('Breakevens98.2098.30')

  quotes[100] = { bid: 3.5, ask: 0 }
  await pass(5000)
  expect(fact('Net price')).toHaveTextContent('Net price—2.25 credit')
  expect(screen.getByTestId('contract-ask')).toHaveTextContent(/—$/)
  expect(screen.getByText(/There is no ask/)).toBeOnTheScreen()
  press('Higher strike')
  expect(screen.getByText('105 put')).toBeOnTheScreen()

  server.routes['GET /options/chain'] = () => Promise.reject(refusal(404, 'Expired'))
  await pass(5000)
  expect(screen.getByText('No quote for this contract')).toBeOnTheScreen()
})

test('a past day shows in the chain and in Contract detail, unpolled, and is one tap from now', async () => {
  const date = '2026-03-09'
  const routes = marketRoutes([chain()])
  const past = { ...chain({ figures: () => ({ openInterest: 777 }) }), date }
  const server = await renderApp(`${LINK}&date=${date}`, {
    ...routes,
    'GET /options/days': () => ({ days: [date, NOW.slice(0, 10)] }),
    'GET /options/chain': (asked) => (asked.date ? past : chain()),
  })
  await layOutTable()
  fireEvent.press(row(100).getByLabelText(/^100 put.* Open interest 777/))
  await pass(100)
  expect(screen.getByText('Past day: as it stood on Mon, Mar 9, 2026.')).toBeOnTheScreen()
  expect(screen.getByTestId('contract-oi')).toHaveTextContent('OI777')
  expect(screen.getByText('OI and volume by day')).toBeOnTheScreen()
  server.requests.length = 0
  await pass(20_000)
  expect(server.requests.filter(({ name }) => name.includes('/options/'))).toEqual([])

  server.routes['GET /options/chain'] = (asked) => (asked.date ? new Promise(() => {}) : chain())
  act(() => router.setParams({ date: '2026-03-06' }))
  await pass(100)
  expect(screen.getByText(/^Past day: .* Mar 9/)).toBeOnTheScreen()
  expect(screen.getByTestId('contract-oi')).toHaveTextContent('OI777')

  press('Back to now')
  await pass(100)
  expect(screen.queryByText(/^Past day/)).toBeNull()
  expect(screen.getByTestId('contract-oi')).toHaveTextContent('OI5,000')
})

test('an expiry from an earlier file than the rest gives its own time', async () => {
  const earlier = { ...chain(), time: '2026-03-10T13:45:00Z' }
  await renderApp(LINK, marketRoutes([earlier, chain({ expiry: '2026-09-18' })]))
  expect(screen.getByTestId('feed-line')).toHaveTextContent(/Mar 10, 2026 09:45 ET/)
  fireEvent.press(screen.getByTestId('expiry-next'))
  await pass(100)
  expect(screen.getByTestId('feed-line')).toHaveTextContent(/Mar 10, 2026 11:00/)
})

test('a VIX contract has one model, explains its rho, and speaks of no dividends', async () => {
  const vix = { ...testChain({ symbol: 'VIX', expiry: EXPIRY }), underlyingPrice: 92 }
  await renderApp('/contract/VIX260417C00095000', marketRoutes([vix]))
  expect(screen.getByText('In the money')).toBeOnTheScreen()
  expect(screen.getByText(/Black-76 holds the forward still/)).toBeOnTheScreen()
  expect(screen.queryByText(/dividend|American/i)).toBeNull()
})

test('the IV tab has current IV, the VIX, the smile and the term structure', async () => {
  await renderApp('/symbol/ACME?tab=iv')
  screen.getAllByTestId('chart-box').forEach((box) => layOut(box))
  await pass()
  expect(screen.getByTestId('current-iv')).toHaveTextContent('25.0%')
  expect(screen.getByTestId('volatility-index')).toHaveTextContent('100.00')
  expect(screen.getByTestId('iv-smile')).toBeOnTheScreen()
  expect(screen.getByTestId('iv-term-structure')).toBeOnTheScreen()
})

test('current IV names its term, without an old series', async () => {
  const chains = [testChain({ expiry: '2026-03-20' }), { ...testChain({ expiry: EXPIRY }), isOld: true }]
  await renderApp('/symbol/ACME?tab=iv', marketRoutes(chains))
  expect(screen.getByText('Current IV, 10 days')).toBeOnTheScreen()
  expect(screen.getByText('Leaves out 1 expiry priced on an earlier day.')).toBeOnTheScreen()
})
