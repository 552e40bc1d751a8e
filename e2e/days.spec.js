import { addDays, isTradingDay } from '../shared/index.js'
import { createList, press } from './support/lists.js'
import { ladder, snapshot } from './support/snapshots.js'
import { barsOf, heapedOn } from './support/strikeChart.js'
import { expect, test } from './support/test.js'
import { fingers, pointIn } from './support/touch.js'

const STRIKES = ladder(70, 1, 60)
const seriesAt = (expiry, peak) => ({ expiry, strikes: STRIKES, figures: heapedOn(peak) })
// The last minute of a winter's day, so that its price is a close.
const closing = (date) => `${date}T20:59:00Z`

// 16 February is a holiday, and the 10th has no snapshot. The nth day's max pain is 85 + n.
const DAYS = ladder(0, 1, 33)
  .map((days) => addDays('2026-01-26', days))
  .filter((date) => isTradingDay(date) && date !== '2026-02-10')
const LAST = DAYS.length - 1
const shortDate = (date) =>
  new Date(date).toLocaleDateString('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' })

const dayAt = (place) =>
  snapshot({
    time: closing(DAYS[place]),
    underlyingPrice: 100 + place / 10,
    series: [
      ...(DAYS[place] <= '2026-02-13' ? [seriesAt('2026-02-13', 71 + place)] : []),
      seriesAt('2026-03-20', 85 + place),
    ],
  })

async function openMonth(page, real, query) {
  for (const place of DAYS.keys()) await real.push(dayAt(place))
  await page.goto(`${real.url}/symbol/ACME${query}`)
  const [day, previous, next, maxPain] = ['day-label', 'day-prev', 'day-next', 'max-pain-value'].map((id) =>
    page.getByTestId(id),
  )
  async function expectDay(date) {
    await expect(day).toContainText(new RegExp(`${shortDate(date)}$`))
    await expect(maxPain).toHaveText(String(85 + DAYS.indexOf(date)))
  }
  return { day, previous, next, maxPain, expectDay }
}

test('a month scrubbed with late, reordered replies never mixes two days, and ends on a live chain', async ({
  page,
  real,
}) => {
  const { day, previous, next, maxPain, expectDay } = await openMonth(page, real, '?expiry=2026-03-20')
  await expect(maxPain).toHaveText(String(85 + LAST))
  let requests = 0
  await page.route(/\/options\/(chain|expiries).*date=/, async (route) => {
    await new Promise((resolve) => setTimeout(resolve, [1200, 20, 500, 100][requests++ % 4]))
    await route.continue()
  })
  await day.tap()
  await page.evaluate(() => {
    const text = (id) => document.querySelector(`[data-testid="${id}"]`)?.textContent
    window.seen = []
    const look = () =>
      window.seen.push({
        day: text('day-label').match(/Days|[A-Z]\w\w \d+/)[0],
        figures: [
          text('max-pain-value'),
          text('call-wall'),
          text('strike-chart')?.match(/Max pain (\d+)/)?.[1],
        ],
      })
    // Words and drawing change in microtasks of one task, and no frame can come between those.
    new MutationObserver(() => queueMicrotask(look)).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    })
  })

  const scrubber = page.getByTestId('day-scrubber')
  const [left, right] = [await pointIn(scrubber, 0.01), await pointIn(scrubber, 0.99)]
  const touch = await fingers(page)
  await touch.down(right)
  await touch.slide(right, left, 2 * DAYS.length)
  await expectDay(DAYS[0])
  await expect(previous).toBeDisabled()
  await touch.slide(left, await pointIn(scrubber, DAYS.indexOf('2026-02-09') / LAST), 20)
  await touch.up()
  await expectDay('2026-02-09')
  for (const date of ['2026-02-11', '2026-02-12', '2026-02-13', '2026-02-17']) {
    await next.tap()
    await expectDay(date)
  }
  await expect(page).toHaveURL(/date=2026-02-17/)

  const seen = await page.evaluate(() => window.seen)
  const painOn = (label) => 85 + (label === 'Days' ? LAST : DAYS.map(shortDate).indexOf(label))
  const isOthers = (label) => (figure) => /\d/.test(figure) && Number(figure) !== painOn(label)
  expect(seen.filter((frame) => frame.figures.some(isOthers(frame.day)))).toEqual([])
  expect(seen.some(({ figures }) => !/\d/.test(figures[0]))).toBe(true)

  await page.getByRole('tab', { name: 'Chain' }).tap()
  await expect(page.getByTestId('chain-row-100')).toBeVisible()
  await expect(day).toContainText('Feb 17')
  await page.getByTestId('day-now').tap()
  await expect(page).not.toHaveURL(/date=/)
  const traded = { expiry: '2026-03-20', strikes: [102], figures: () => ({ bid: 7.77, ask: 7.77 }) }
  await real.push(snapshot({ time: `${DAYS[LAST]}T20:59:30Z`, underlyingPrice: 102.2, series: [traded] }))
  await expect(page.getByTestId('chain-row-102')).toContainText('7.77')
})

test('the axes hold still from day to day, so that OI is seen to build', async ({ page, real }) => {
  for (const [place, size] of [20_000, 40_000].entries()) {
    const figures = ({ strike }) => ({ openInterest: strike === 100 ? size : 100 + place })
    const series = [{ expiry: '2026-03-20', strikes: STRIKES, figures }]
    await real.push(snapshot({ time: closing(DAYS[place]), underlyingPrice: 94 + 8 * place, series }))
  }
  await page.goto(`${real.url}/symbol/ACME?metric=oi`)
  const wall = async () =>
    (await barsOf(page, 'oi-bars-calls'))
      .map(({ left, base, top }) => ({ left, height: base - top }))
      .sort((a, b) => b.height - a.height)[0]
  await page.getByTestId('day-label').tap()
  await expect(page.getByTestId('day-scrubber')).toHaveAttribute('aria-valuemax', '1')
  const today = await wall()
  await page.getByTestId('day-prev').tap()
  await expect.poll(async () => (await wall())?.height / today.height).toBeCloseTo(0.5, 1)
  expect((await wall()).left).toBe(today.left)

  await page.setViewportSize({ width: 320, height: 568 })
  await expect(page.getByRole('radio', { name: 'Gamma' })).toBeInViewport({ ratio: 0.9 })
})

test("max pain's record and history lead to their days, and a contract's to its own", async ({
  page,
  real,
}) => {
  const { day, maxPain } = await openMonth(page, real, '')
  const record = page.getByTestId('record-card')
  await expect(record).toContainText('on 0 of 1 expiry. That is too few to judge by.')
  await record.getByTestId('record-row-2026-02-13').tap()
  await expect(page.getByTestId('expiry-label')).toContainText('Feb 13')
  await expect(maxPain).toHaveText('84')

  const history = page.getByTestId('max-pain-by-day')
  await history.scrollIntoViewIfNeeded()
  await expect(history).toContainText(/Jan 26.*Feb 13/)
  await history.tap({ position: { x: 9, y: 80 } })
  await expect(day).toContainText('Jan 26')
  await expect(maxPain).toHaveText('71')

  await page.goto(`${real.url}/contract/ACME260213C00071000?date=${DAYS[1]}`)
  const byDay = page.getByTestId('contract-by-day')
  await byDay.scrollIntoViewIfNeeded()
  await byDay.tap({ position: { x: 9, y: 80 } })
  await expect(page).toHaveURL(new RegExp(`date=${DAYS[0]}`))
})

test('a morning round takes one request, and steps along the list on the same tab', async ({
  page,
  real,
}) => {
  const push = (symbol, place, series) => real.push(snapshot({ symbol, time: closing(DAYS[place]), series }))
  await push('ACME', 0, [seriesAt('2026-02-20', 95), seriesAt('2026-03-20', 90)])
  await push('ACME', 1, [seriesAt('2026-02-20', 98), seriesAt('2026-03-20', 91)])
  await push('BOLT', 1, [
    seriesAt('2026-02-06', 104),
    seriesAt('2026-03-27', 110),
    seriesAt('2026-06-18', 99),
  ])
  await page.goto(real.url)
  await createList(page, 'Morning', ['ACME', 'BOLT'])

  const asked = new Set()
  page.on('request', (request) => request.url().includes('/options/') && asked.add(request.url()))
  await press(page, 'Max pain', 'radio')
  await expect(page.getByTestId('max-pain-ACME')).toHaveText(/Feb 20.*98.*2.0% below spot.*▲ \+3/)
  await expect(page.getByTestId('max-pain-BOLT')).toHaveText(/Feb 6.*104.*4.0% above spot.*—/)
  expect(asked.size).toBe(1)

  await page.getByTestId('max-pain-ACME').tap()
  await page.getByTestId('expiry-next').tap()
  await page.getByRole('tab', { name: 'Chain' }).tap()
  await page.getByTestId('symbol-next').tap()
  await expect(page).toHaveURL(/\/symbol\/BOLT\?.*tab=chain/)
  await expect(page.getByTestId('expiry-label')).toContainText('Mar 27')
  await expect(page.getByTestId('symbol-next')).toBeDisabled()
  await press(page, 'Back')

  // March is now remembered for ACME, but the row is about February.
  await page.getByTestId('max-pain-ACME').tap()
  await expect(page.getByTestId('max-pain-value')).toHaveText('98')
})
