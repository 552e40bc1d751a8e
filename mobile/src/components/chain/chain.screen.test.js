import { AccessibilityInfo, ScrollView } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { NOW, marketRoutes, testChain } from '@/testing/market'
import { fireEvent, layOut, pass, refusal, renderApp, screen, within } from '@/testing/renderApp'
import { ladder } from '../../../../e2e/support/snapshots.js'

const EXPIRY = '2026-04-17'
const LINK = `/symbol/ACME?tab=chain&expiry=${EXPIRY}`
const ROW = 44
const LIST_HEIGHT = 440
const STRIKES = ladder(50, 0.5, 200)
const HIDDEN = { includeHiddenElements: true }

const chain = (fields) => testChain({ expiry: EXPIRY, strikes: STRIKES, ...fields })
const later = (fields) => ({ ...chain(fields), time: new Date(Date.parse(NOW) + 5000).toISOString() })
const row = (strike) => within(screen.getByTestId(`chain-row-${strike}`))
// Finding by role takes seconds among the table's hundreds of cells.
const press = (name) => fireEvent.press(screen.queryByLabelText(name) ?? screen.getAllByText(name).at(-1))
const lastScroll = () => ScrollView.prototype.scrollTo.mock.calls.findLast(([to]) => 'y' in to)[0].y
const centring = (strike) => (STRIKES.indexOf(strike) + 0.5) * ROW - LIST_HEIGHT / 2

async function openChain(link = LINK) {
  const server = await renderApp(link, marketRoutes([chain()]))
  layOut(screen.getByTestId('chain-table'), 390, LIST_HEIGHT + 45)
  await pass()
  return server
}

test('the chain opens on the spot, with only the rows near it', async () => {
  await openChain()
  expect(lastScroll()).toBe(100 * ROW - LIST_HEIGHT / 2)
  expect(screen.getAllByTestId(/^chain-row-/)).toHaveLength(23)
  expect(screen.getByText('Spot 100.00')).toBeOnTheScreen()
  expect(row(100).getByText('Max pain')).toBeOnTheScreen()
  expect(row(100).getAllByText('25.0%')).toHaveLength(2)
  expect(screen.getByTestId('atm-iv')).toHaveTextContent('25.0%')

  fireEvent.scroll(screen.getByTestId('chain-list'), { nativeEvent: { contentOffset: { y: 0 } } })
  expect(row(50).getByText('50')).toBeOnTheScreen()
  expect(screen.queryByTestId('chain-row-100')).toBeNull()
  press('Return to the spot price')
  expect(row(100).getByText('100')).toBeOnTheScreen()
})

test('a link or a typed strike goes there, and a typing slip is refused', async () => {
  await openChain(`${LINK}&strike=120`)
  expect(lastScroll()).toBe(centring(120))
  press('Go to a strike')
  press('Go')
  expect(screen.getByText(/Enter a price above zero/)).toBeOnTheScreen()
  fireEvent.changeText(screen.getByLabelText('Strike'), '70.4')
  expect(screen.getByText('The nearest listed strike is 70.5.')).toBeOnTheScreen()
  press('Go')
  expect(lastScroll()).toBe(centring(70.5))
})

test('a drag on either side moves the columns outwards, to a whole column', async () => {
  await openChain()
  async function drag(from, by) {
    const moves = [0, 0, by].map((translationX) => ({ x: from + translationX, translationX, velocityX: 0 }))
    fireGestureHandler(getByGestureTestId('chain-rows-drag'), moves)
    await pass(300)
  }
  // The presets' text is at twice its size, so two columns show.
  expect(screen.getAllByText('10 more')).toHaveLength(2)
  await drag(350, -170)
  expect(screen.getAllByText('8 more')).toHaveLength(2)
  await drag(20, 170)
  expect(screen.getAllByText('6 more')).toHaveLength(2)
})

test('a refresh flashes what moved, and new strikes move the native anchor instead of the scroll', async () => {
  const server = await openChain()
  const anchor = () => screen.getByTestId('scroll-keeper').props.style.top
  const before = { anchor: anchor(), scrolls: ScrollView.prototype.scrollTo.mock.calls.length }
  const figures = ({ strike, type }) => strike === 101 && type === 'call' && { last: 9.87 }
  server.routes['GET /options/chain'] = () => later({ strikes: [40, 45, ...STRIKES], figures })
  await pass(5000)

  expect(row(101).getByText('9.87')).toBeOnTheScreen()
  expect(screen.getAllByTestId(/^flash-/, HIDDEN).map(({ props }) => props.testID)).toEqual(['flash-up'])
  expect(screen.getByTestId('chain-list').props.maintainVisibleContentPosition).toBeDefined()
  expect(anchor() - before.anchor).toBe(2 * ROW)
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(before.scrolls)

  server.routes['GET /options/chain'] = () => chain()
  await pass(5000)
  expect(row(101).getByText('9.87')).toBeOnTheScreen()
  expect(screen.queryByTestId(/^flash-/, HIDDEN)).toBeNull()
})

test('nothing flashes under reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true)
  const server = await openChain()
  server.routes['GET /options/chain'] = () => later({ figures: () => ({ last: 9.87 }) })
  await pass(5000)
  expect(row(101).getAllByText('9.87')).toHaveLength(2)
  expect(screen.queryByTestId(/^flash-/, HIDDEN)).toBeNull()
})

test('the options choose sides, strikes and columns', async () => {
  await openChain()
  press('Activity')
  press('Chain options')
  press('Puts')
  press('10')
  press('Delta')
  press('Close')
  expect(screen.getAllByTestId(/^chain-row-/)).toHaveLength(10)
  expect(row(100).getByLabelText(/^100 /)).toHaveAccessibleName(
    '100 put, Volume 10, Open interest 5,000, Delta −0.463',
  )
  press('Show all 200 strikes')
  expect(screen.getAllByTestId(/^chain-row-/)).toHaveLength(23)
})

test('a contract opens live, and says when it is gone', async () => {
  const server = await openChain()
  fireEvent.press(row(98).getByRole('button', { name: /^98 call/ }))
  await pass(10)
  expect(screen).toHavePathname('/contract/ACME260417C00098000')
  expect(screen.getByTestId('fact-Intrinsic value')).toHaveTextContent(/2\.00$/)
  expect(screen.getByTestId('fact-Model')).toHaveTextContent(/Black-Scholes$/)

  server.routes['GET /options/chain'] = () => later({ figures: ({ strike }) => strike === 98 && { bid: 0 } })
  await pass(5000)
  expect(screen.getByTestId('fact-Delta')).toHaveTextContent(/—$/)
  expect(screen.getByText(/There is no bid/)).toBeOnTheScreen()

  server.routes['GET /options/chain'] = () => Promise.reject(refusal(404, 'Expired'))
  await pass(5000)
  expect(screen.getByText('No quote for this contract')).toBeOnTheScreen()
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
