import { pollByHand } from './support/polls.js'
import { ladder, snapshot, SNAPSHOT_TIME } from './support/snapshots.js'
import { expect, test } from './support/test.js'
import { fingers, pointIn } from './support/touch.js'

const EXPIRY = '2026-04-17'
const STRIKES = ladder(60, 0.5, 160)

const after = (seconds) => new Date(Date.parse(SNAPSHOT_TIME) + seconds * 1000).toISOString()
const pushed = (seconds, series, fields) =>
  snapshot({ time: after(seconds), series: [{ expiry: EXPIRY, strikes: STRIKES, ...series }], ...fields })

const row = (page, strike) => page.getByTestId(`chain-row-${strike}`)
const side = (page, strike, type) => page.getByRole('button', { name: `${strike} ${type},` })
const topOf = async (locator) => (await locator.boundingBox()).y
const offCentre = async (page, locator) =>
  Math.abs((await pointIn(locator)).y - (await pointIn(page.getByTestId('chain-list'))).y)
const cutOff = (locator) =>
  locator
    .locator('[dir=auto]')
    .evaluateAll((texts) =>
      texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
    )
const poll = (page) =>
  Promise.all([page.waitForResponse(/options\/chain/), page.evaluate(() => window.poll())])

async function openChain(page, server, query = '') {
  await page.goto(`${server.url}/symbol/ACME?tab=chain${query}`)
  await expect(page.getByTestId('spot-divider')).toBeAttached()
}

test('a pushed snapshot changes a cell and its Greeks, and the rows stay where they were', async ({
  page,
  real,
}) => {
  await real.push(pushed(0))
  await openChain(page, real)
  expect(await offCentre(page, page.getByTestId('spot-divider'))).toBeLessThan(2)
  await page.getByTestId('chain-list').evaluate((list) => list.scrollBy(0, 451))
  await expect(side(page, 105, 'call')).toHaveAccessibleName(/Bid 1\.46, .* IV 25\.0%, Delta 0\.305/)
  const top = await topOf(row(page, 105))

  const figures = ({ strike, type }) => strike === 105 && type === 'call' && { bid: 2.5, ask: 2.6 }
  await real.push(pushed(5, { strikes: [40, 45, 50, ...STRIKES], figures }))
  await expect(side(page, 105, 'call')).toHaveAccessibleName(/Bid 2\.50, .* IV 33\.8%, Delta 0\.362/)
  await expect(row(page, 105)).toContainText('2.55')
  expect(await topOf(row(page, 105))).toBe(top)

  // A tap just as a scroll ends: the list is hidden when the web reports that end.
  await side(page, 105, 'call').evaluate(async (button) => {
    button.closest('[data-testid=chain-list]').dispatchEvent(new Event('scroll'))
    button.click()
    await new Promise((resolve) => setTimeout(resolve, 150))
  })
  await expect(page.getByTestId('contract-mid')).toContainText('2.55')
  await real.push(pushed(10, { strikes: [30, 35, 105] }))
  await expect(page.getByTestId('contract-mid')).toContainText('1.51')
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(row(page, 105)).toContainText('1.51')
  await expect.poll(() => topOf(row(page, 105))).toBe(top)

  // The same link works twice.
  await side(page, 107, 'put').click()
  await page.getByRole('button', { name: 'Show in the chain' }).click()
  await expect.poll(() => offCentre(page, row(page, 107))).toBeLessThan(2)
  await page.getByTestId('chain-list').evaluate((list) => list.scrollBy(0, 130))
  await side(page, 107, 'put').click()
  await page.getByRole('button', { name: 'Show in the chain' }).click()
  await expect.poll(() => offCentre(page, row(page, 107))).toBeLessThan(2)
})

test('both sides and the header move together, mirrored, under a finger', async ({ page, real }) => {
  await real.push(pushed(0))
  await openChain(page, real)
  const touch = await fingers(page)
  const from = await pointIn(row(page, 100), 0.9)
  await touch.drag(from, { ...from, x: from.x - 175 })
  await expect(page.getByText('14 more')).toHaveCount(2)

  const { x: strike } = await pointIn(row(page, 100).getByText('Max pain'))
  expect(strike).toBeCloseTo(195, 0)
  // The bid is now next to the strike on both sides. Figures end 5 pt short of their column's right edge.
  const endOf = async (locator) => Math.round((await pointIn(locator, 1)).x - strike)
  await expect.poll(() => endOf(side(page, 100, 'put').getByText('2.96'))).toBe(79)
  expect(await endOf(side(page, 100, 'call').getByText('3.38'))).toBe(-33)
  expect(await endOf(page.getByTestId('chain-header-put').getByText('Bid'))).toBe(84)

  await touch.drag(from, { ...from, y: from.y - 220 })
  await expect(row(page, 105)).toBeInViewport()
  expect(await endOf(side(page, 105, 'call').getByText('1.46'))).toBe(-33)
  await expect(page).toHaveURL(/tab=chain/)
})

test('a step and a turn of the phone keep the centre strike, choices outlive a restart, and a hidden side can be shown', async ({
  page,
  real,
}) => {
  const series = [
    { expiry: EXPIRY, strikes: STRIKES },
    { expiry: '2026-05-15', strikes: ladder(20, 5, 40) },
  ]
  await real.push(snapshot({ series }))
  await openChain(page, real, '&strike=111')
  const centred = (strike) => expect.poll(() => offCentre(page, row(page, strike))).toBeLessThan(2)
  await centred(111)
  await page.getByTestId('expiry-next').click()
  await centred(110)
  await page.getByTestId('expiry-prev').click()
  await centred(111)
  await page.setViewportSize({ width: 844, height: 390 })
  await expect(page.getByText('13 more')).toHaveCount(2)
  await centred(111)

  await page.getByRole('button', { name: 'Chain options' }).click()
  for (const name of ['Calls', '10', 'Prices']) await page.getByRole('radio', { name }).click()
  await openChain(page, real)
  await expect(page.getByTestId(/^chain-row-/)).toHaveCount(10)
  await expect(row(page, 100).getByRole('button')).toHaveAccessibleName(
    /^100 call, Bid \S+ Ask \S+ Last \S+$/,
  )

  await page.goto(`${real.url}/contract/ACME260417P00120000`)
  await page.getByRole('button', { name: 'Show in the chain' }).click()
  await expect(side(page, 120, 'put')).toBeInViewport()
})

test('it rests while hidden, catches up on return, and keeps its chain and its time offline', async ({
  page,
  real,
}) => {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, value)
  await page.addInitScript(pollByHand)
  await real.push(pushed(0))
  await openChain(page, real)
  await poll(page)

  let requests = 0
  page.on('request', (request) => (requests += request.url().includes('/options/chain')))
  await setVisibility('hidden')
  await page.evaluate(() => window.poll())
  await real.push(pushed(120, { figures: () => ({ volume: 777 }) }))
  expect(requests).toBe(0)
  await setVisibility('visible')
  await expect(row(page, 100)).toContainText('777')

  await page.route(/\/(options|quotes)/, (route) => route.abort())
  await page.evaluate(() => window.poll())
  await expect(page.getByText(/^Offline/)).toBeVisible()
  await expect(row(page, 100)).toContainText('777')
  await expect(page.getByTestId('feed-line')).toContainText(/Mar 10, 2026 11:02 ET\s*Delayed/)
})

test('no figure is cut off, from five-digit prices to pennies, at any width', async ({ page, real }) => {
  const figures = () => ({ volume: 99_999, openInterest: 88_888 })
  const strikes = [2000, 12_502.5, 19_990, 24_000, 24_025, 60_000]
  await real.push(pushed(0, { expiry: '2028-12-15', strikes, figures }, { underlyingPrice: 24_010 }))
  await openChain(page, real)
  for (const width of [320, 360, 390, 844]) {
    await page.setViewportSize({ width, height: 640 })
    await expect.poll(async () => (await row(page, 2000).boundingBox()).width).toBe(width)
    await expect.poll(() => cutOff(page.getByTestId('chain-table'))).toEqual([])
    // A figure too long for its cell would wrap.
    const heights = await page
      .locator('[data-testid^=chain-row-] [dir=auto]')
      .evaluateAll((texts) => texts.map((text) => text.offsetHeight))
    expect(Math.max(...heights)).toBeLessThan(22)
  }
})

test('the tooltips of the price and IV charts are whole on a narrow phone', async ({ page, simulated }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await page.goto(`${simulated.url}/paywall`)
  await page.getByRole('button', { name: 'Subscribe' }).click()
  await expect(page.getByText('Advanced is on')).toBeVisible()
  const charts = {
    'intraday-iv-chart': '/symbol/NDX?tab=iv',
    'option-price-chart': '/contract/NDX261218C21000000',
  }
  for (const [chart, link] of Object.entries(charts)) {
    await page.goto(simulated.url + link)
    await page.getByTestId(chart).evaluate((plot) => plot.scrollIntoView({ block: 'center' }))
    await page.getByTestId(chart).hover()
    const tooltip = page.getByTestId('chart-tooltip')
    await expect(tooltip).toContainText(/2026 \d\d:\d\d ET/)
    await expect(tooltip).toBeInViewport({ ratio: 1 })
    expect(await cutOff(tooltip)).toEqual([])
  }
})
