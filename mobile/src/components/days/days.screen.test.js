import { describeSeries } from '@ovc/shared'
import { AccessibilityInfo } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { marketRoutes, testChain } from '@/testing/market'
import { act, closeApp, fireEvent, layOut, pass, refusal, renderApp, screen } from '@/testing/renderApp'
import { press, settle } from '@/testing/steps'

const TODAY = '2026-03-10'
// The day button names only a past day.
const NEWEST = 'Days'
// Each day's max pain by expiry. Monday the 9th is not on record.
const PAINS = {
  '2026-03-05': { '2026-03-06': 80, '2026-03-13': 85 },
  '2026-03-06': { '2026-03-06': 115, '2026-03-13': 90, '2026-03-20': 120 },
  [TODAY]: { '2026-03-13': 95, '2026-03-20': 100, '2026-04-17': 110, '2027-06-17': 105 },
}
const EXPIRED = { root: 'ACME', expiry: '2026-03-06', lastDate: '2026-03-06', maxPain: 115, close: 101 }

function datedRoutes(pains = PAINS, listed = {}) {
  const stampOf = (day) => ({ oiDate: day, volumeDate: day, time: `${day}T15:00:00Z` })
  const newest = Object.keys(pains).at(-1)
  const chainsOn = (day = newest) =>
    Object.entries(pains[day]).map(([expiry, heapedAt]) => ({
      ...testChain({ expiry, heapedAt }),
      ...stampOf(day),
      pricedAt: stampOf(day).time,
    }))
  return {
    'GET /options/days': () => ({ days: Object.keys(pains) }),
    'GET /options/expired': () => ({ series: [EXPIRED] }),
    'GET /options/expiries': ({ symbol, date }) => {
      if (date && !pains[date]) throw refusal(404, 'Not on record')
      const series = chainsOn(date).map(describeSeries)
      return { symbol, date, underlyingPrice: 100, ...stampOf(date ?? newest), series, ...listed }
    },
    'GET /options/chain': ({ expiry, date }) => {
      const chain = pains[date ?? newest] && chainsOn(date).find((one) => one.expiry === expiry)
      if (!chain) throw refusal(404, 'Not listed')
      return { ...chain, date }
    },
  }
}

const byId = (testID) => screen.getByTestId(testID)
const notice = () => screen.queryByText(/Showing the/)

async function open(query = '', routes = datedRoutes()) {
  const server = await renderApp(`/symbol/ACME${query}`, routes)
  await pass(300)
  return server
}

// A step paints, then asks for what it lacks, then writes the link.
async function rest() {
  for (let round = 0; round < 3; round++) await pass(250)
}

async function tap(...testIDs) {
  for (const testID of testIDs) {
    fireEvent.press(byId(testID))
    await rest()
  }
}

function expectShown(day, expiry, maxPain) {
  expect(byId('day-label')).toHaveTextContent(new RegExp(`${day}$`))
  expect(byId('expiry-label')).toHaveTextContent(new RegExp(`${expiry},`))
  expect(byId('max-pain-value')).toHaveTextContent(String(maxPain))
}

describe('the day control', () => {
  test('stays shut until wanted, steps over a missing day, polls no past day, and is one tap from now', async () => {
    const { requests } = await open()
    expect(screen.queryByTestId('day-prev')).toBeNull()
    await tap('day-label')
    expect(byId('day-next')).toBeDisabled()

    await tap('day-prev')
    expectShown('Mar 6', 'Mar 13', 90)
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('As of Fri, Mar 6, 2026')
    expect(screen).toHaveSearchParams(expect.objectContaining({ date: '2026-03-06', expiry: '2026-03-13' }))
    await tap('day-prev')
    expectShown('Mar 5', 'Mar 13', 85)
    expect(byId('day-prev')).toBeDisabled()

    const figureRequests = () => requests.filter(({ name }) => /chain|expiries|oi-stats/.test(name))
    requests.length = 0
    await pass(16_000)
    expect(figureRequests()).toEqual([])

    await tap('day-now')
    expectShown(NEWEST, 'Mar 13', 95)
    expect(screen.queryByTestId('day-strip')).toBeNull()
    requests.length = 0
    await pass(5000)
    expect(figureRequests()).toContainEqual({
      name: 'GET /options/chain',
      input: { symbol: 'ACME', root: 'ACME', expiry: '2026-03-13' },
    })
  })

  test('the scrubber follows a finger and a screen reader, and keeps to the chosen series', async () => {
    await open('?expiry=2026-03-20')
    await tap('day-label')
    layOut(byId('day-scrubber-area'), 214, 44)
    act(() => fireGestureHandler(getByGestureTestId('day-scrub'), [{ x: 110 }, { x: 60 }, { x: 10 }]))
    await rest()
    expectShown('Mar 5', 'Mar 13', 85)
    expect(notice()).toHaveTextContent('Mar 20, 2026 is not on record for this day. Showing the last expiry.')

    fireEvent(byId('day-scrubber'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
    await rest()
    expectShown('Mar 6', 'Mar 20', 120)
    expect(byId('day-scrubber')).toHaveAccessibilityValue({ text: 'Past day · Fri, Mar 6, 2026' })
  })

  test('a day is in the link but is not remembered, and one that is not on record says so', async () => {
    await open('?date=2026-03-06&expiry=2026-03-20')
    expectShown('Mar 6', 'Mar 20', 120)
    closeApp()
    await open()
    expectShown(NEWEST, 'Mar 13', 95)
    closeApp()
    await open('?date=2026-03-09')
    expectShown(NEWEST, 'Mar 13', 95)
    expect(notice()).toHaveTextContent('Mar 9, 2026 is not on record. Showing the newest day.')
  })

  test('a past day that could not be loaded is asked for until it comes', async () => {
    const unreachable = () => Promise.reject(refusal(null))
    const server = await open('?date=2026-03-06', { ...datedRoutes(), 'GET /options/chain': unreachable })
    expect(byId('max-pain-value')).not.toHaveTextContent(/\d/)
    Object.assign(server.routes, datedRoutes())
    await pass(5000)
    await settle()
    expectShown('Mar 6', 'Mar 6', 115)
  })
})

describe('the expiry list', () => {
  test('opens an expired series on its last day, and now goes back to a live one without a warning', async () => {
    await open()
    await tap('expiry-label')
    await press('Expired', 'tab')
    await tap('expired-row-ACME-2026-03-06')
    expectShown('Mar 6', 'Mar 6', 115)
    await tap('day-now')
    expectShown(NEWEST, 'Mar 13', 95)
    expect(notice()).toBeNull()
  })

  test("is headed by an evening's 0DTE", async () => {
    await open('', datedRoutes(PAINS, { expiredToday: [{ root: 'ACME', expiry: '2026-03-06' }] }))
    await tap('expiry-label')
    expect(byId('expired-row-ACME-2026-03-06')).toHaveTextContent(/Expired.*Max pain 115 · Close 101.00/)
    await tap('expired-row-ACME-2026-03-06')
    expectShown('Mar 6', 'Mar 6', 115)
  })

  test('chooses nothing for a look at its filters, and the back arrow steps exactly one expiry', async () => {
    await open('?expiry=2026-04-17')
    await tap('expiry-label')
    await press('LEAPS', 'radio')
    await press('All', 'radio')
    await press('Close')
    expectShown(NEWEST, 'Apr 17', 110)
    await tap('expiry-prev')
    expectShown(NEWEST, 'Mar 20', 100)
  })

  test('leaves the arrows working on a day where its filter matches nothing', async () => {
    await open()
    await tap('expiry-label')
    await press('LEAPS', 'radio')
    await press('Close')
    await tap('day-label', 'day-prev', 'expiry-next')
    expectShown('Mar 6', 'Mar 20', 120)
    await tap('expiry-label')
    expect(screen.getByRole('radio', { name: 'LEAPS' })).toBeDisabled()
  })

  test('adds up several expiries, whose last the arrows move', async () => {
    const { requests } = await open('', marketRoutes())
    await tap('expiry-label')
    await press('Several', 'tab')
    await tap('expiry-sum-2026-03-20')
    expect(byId('expiry-label')).toHaveTextContent(/Through Fri, Mar 20, 2026.*2 series from Mar 13/)
    await tap('expiry-next')
    expect(screen).toHaveSearchParams(expect.objectContaining({ through: '2026-04-17' }))
    expect(requests).toContainEqual({
      name: 'GET /options/strikes',
      input: { symbol: 'ACME', through: '2026-04-17' },
    })
  })

  test("gives an old series' date, as the By expiry card does", async () => {
    const old = { ...testChain({ expiry: '2026-03-20' }), isOld: true, volumeDate: '2026-03-06' }
    await open('', marketRoutes([testChain({ expiry: '2026-03-13' }), old]))
    expect(screen.getByText(/^Faded: 1 expiry as of Mar 6/)).toBeOnTheScreen()
    await tap('expiry-label')
    expect(byId('expiry-row-ACME-2026-03-20')).toHaveTextContent(/As of Mar 6/)
    expect(byId('expiry-row-ACME-2026-03-13')).not.toHaveTextContent(/As of/)
  })
})

test('"has expired" is only for a series that was chosen on this visit, and can be closed', async () => {
  const friday = datedRoutes({ '2026-03-06': PAINS['2026-03-06'] })
  await open('?expiry=2026-03-06', friday)
  closeApp()
  await open()
  expect(notice()).toBeNull()

  for (const [query, isTold] of [
    ['', false],
    ['?expiry=2026-03-06', true],
  ]) {
    closeApp()
    const server = await open(query, friday)
    expectShown(NEWEST, 'Mar 6', 115)
    Object.assign(server.routes, datedRoutes())
    await pass(5000)
    await rest()
    expectShown(NEWEST, 'Mar 13', 95)
    expect(notice() !== null).toBe(isTold)
  }
  await press('Dismiss')
  expect(notice()).toBeNull()
})

test('By expiry says when its price is implied', async () => {
  await open('', datedRoutes(PAINS, { priceIsImplied: true }))
  expect(screen.getByText('Implied spot', { includeHiddenElements: true })).toBeTruthy()
})

describe('replies are ordered by request', () => {
  const older = { '2026-03-05': PAINS['2026-03-05'] }

  test('so the app follows a server that restarts on an older file', async () => {
    const server = await open('?expiry=2026-03-13')
    Object.assign(server.routes, datedRoutes(older))
    await pass(5000)
    await settle()
    expectShown(NEWEST, 'Mar 13', 85)
    expect(byId('expiry-label')).toHaveTextContent(/8 days/)
  })

  test('so a slow poll that a later request overtakes is dropped', async () => {
    const server = await open('?expiry=2026-03-13')
    const { 'GET /options/chain': answer } = server.routes
    const slow = []
    server.routes['GET /options/chain'] = (query) =>
      new Promise((done) => slow.push(() => done(answer(query))))
    await pass(5000)
    expect(slow).toHaveLength(1)

    server.routes['GET /options/chain'] = datedRoutes(older)['GET /options/chain']
    await act(async () => void refreshMarket())
    await settle()
    slow[0]()
    await settle()
    expect(byId('max-pain-value')).toHaveTextContent('85')
  })
})

test.each([
  ['ACME', 1],
  ['ACME1', 0],
])("%s's max pain by day has %d line for the share price", async (root, count) => {
  const series = { root, expiry: '2026-03-20' }
  const stats = ['2026-03-06', TODAY].map((date) => ({ ...series, date, maxPain: 100, underlyingPrice: 98 }))
  await open(`?expiry=2026-03-20&root=${root}`, {
    ...marketRoutes([testChain(series)]),
    'GET /oi-stats': () => ({ stats }),
  })
  await rest()
  expect(screen.getByText('Tap a day to open it.')).toBeOnTheScreen()
  expect(screen.queryAllByText('Price')).toHaveLength(count)
})
