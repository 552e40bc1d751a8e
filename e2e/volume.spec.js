import { ladder, snapshot } from './support/snapshots.js'
import { barsOf, choose, heapedOn, painLinePoint } from './support/strikeChart.js'
import { expect, test } from './support/test.js'
import { fingers, pointIn } from './support/touch.js'

const EXPIRY = '2026-03-20'
const WIDE = { expiry: EXPIRY, strikes: ladder(20, 1, 200), figures: heapedOn(104) }

async function openChart(page, real, series = WIDE) {
  await real.push(snapshot({ series: [series] }))
  await page.goto(`${real.url}/symbol/ACME`)
  const chart = page.getByTestId('strike-chart')
  await expect(chart).toBeVisible()
  return { chart, touch: await fingers(page), tooltip: page.getByTestId('chart-tooltip') }
}

test('acceptance 2: the right arrow loads the next expiry', async ({ page, simulated }) => {
  await page.goto(`${simulated.url}/search`)
  await page.getByRole('searchbox').fill('aapl')
  await page.getByRole('button', { name: /^AAPL, Apple/ }).tap()
  await expect(page.getByTestId('expiry-label')).toContainText('Mar 13, 2026')
  await expect(page.getByTestId('quote-header')).toContainText('Simulated feed')

  await page.getByTestId('expiry-next').tap()
  await expect(page.getByTestId('expiry-label')).toContainText('Mar 20, 2026')
  const { series } = await (await fetch(`${simulated.url}/options/expiries?symbol=AAPL`)).json()
  await expect(page.getByTestId('max-pain-value')).toHaveText(String(series[1].maxPain))
})

test('acceptance 3: a long press shows the strike, volumes, open interest and max pain', async ({
  page,
  real,
}) => {
  const figures = ({ strike, type }) => ({
    volume: type === 'call' ? strike * 11 : strike * 2,
    openInterest: type === 'call' ? strike * 30 : 2500,
  })
  const { chart, touch, tooltip } = await openChart(page, real, {
    expiry: EXPIRY,
    strikes: [90, 100, 110],
    figures,
  })
  const box = await chart.boundingBox()
  const bar = (await barsOf(page, 'volume-bars-calls'))[2]
  const onBar = { x: box.x + bar.left + bar.width / 2, y: box.y + bar.base - 5 }

  await touch.hold(onBar)
  await expect(tooltip).toContainText(
    'Strike 110Call volume1,210Put volume220Call OI3,300Put OI2,500Max pain100',
  )

  await touch.slide(onBar, { ...onBar, x: box.x + 2 })
  await expect(tooltip).toContainText('Strike 90')
  await expect(tooltip).toBeInViewport({ ratio: 1 })
  // Lifted at speed, the browser would take the next tap as stopping a fling.
  await page.waitForTimeout(500)
  await touch.up()
  await tooltip.getByRole('button', { name: 'Open in chain' }).tap()
  await expect(page).toHaveURL(/tab=chain/)
  await expect(page.getByTestId('chain-row-90')).toBeInViewport()
})

test('acceptance 4: stacked bars stack, and stay so after a restart', async ({ page, real }) => {
  await openChart(page, real)
  async function putsStandOnCalls() {
    const [calls, puts] = [await barsOf(page, 'oi-bars-calls'), await barsOf(page, 'oi-bars-puts')]
    return (
      puts.length > 0 &&
      puts.every((put, index) => put.left === calls[index].left && put.base === calls[index].top)
    )
  }
  expect(await putsStandOnCalls()).toBe(false)
  await choose(page, 'Stacked')
  await expect.poll(putsStandOnCalls).toBe(true)

  await page.reload()
  await expect(page.getByRole('radio', { name: 'Stacked' })).toBeChecked()
  await expect.poll(putsStandOnCalls).toBe(true)
})

test('acceptance 5: max pain of the stand-in chain is 100', async ({ page, real }) => {
  await openChart(page, real, {
    expiry: EXPIRY,
    strikes: [90, 100, 110],
    figures: ({ strike }) => ({ openInterest: strike === 100 ? 100 : 0 }),
  })
  await expect(page.getByTestId('max-pain-value')).toHaveText('100')
})

test('the tooltip names the right strike after a pan, a pinch and a rotation', async ({ page, real }) => {
  const { chart, touch, tooltip } = await openChart(page, real)
  async function expectPainLineOnItsStrike() {
    await touch.hold(await painLinePoint(page))
    await touch.up()
    await expect(tooltip).toContainText('Strike 104')
  }
  const barWidth = async () => (await barsOf(page, 'oi-bars-calls'))[0].width

  const opening = await painLinePoint(page)
  const start = await pointIn(chart, 0.7, 0.8)
  await touch.drag(start, { ...start, x: start.x - 90 })
  expect(opening.x - (await painLinePoint(page)).x).toBeGreaterThan(60)
  await expectPainLineOnItsStrike()

  const narrow = await barWidth()
  await touch.pinch(await painLinePoint(page), 40, 220)
  await expect.poll(barWidth).toBeGreaterThan(narrow * 1.8)
  await expectPainLineOnItsStrike()

  await page.setViewportSize({ width: 844, height: 390 })
  await expect.poll(async () => (await chart.boundingBox())?.width).toBeGreaterThan(760)
  await expectPainLineOnItsStrike()

  await page.getByRole('button', { name: 'Views' }).tap()
  await page.getByRole('button', { name: 'Notes' }).tap()
  await expect(page.getByText('No notes on ACME')).toBeVisible()
  await expect(page.getByText(/^Real feed/)).toBeInViewport()
})

test('an edge marker scrolls back to max pain, and a double tap recentres', async ({ page, real }) => {
  const { chart, touch } = await openChart(page, real)
  const opening = await painLinePoint(page)
  await touch.drag(await pointIn(chart, 0.95), await pointIn(chart, 0.05), { fling: true })
  await painLinePoint(page)

  await page.getByRole('button', { name: 'Scroll to Max pain 104' }).tap()
  await expect(chart).toContainText('Max pain 104')
  expect(Math.abs((await painLinePoint(page)).x - (await pointIn(chart)).x)).toBeLessThan(2)

  await touch.doubleTap(await pointIn(chart))
  await expect.poll(() => painLinePoint(page)).toEqual(opening)
})

test('a refresh neither moves the view nor closes the tooltip', async ({ page, real }) => {
  const { touch, tooltip } = await openChart(page, real)
  const line = await painLinePoint(page)
  await touch.hold(line)

  const figures = (contract) => ({ ...WIDE.figures(contract), volume: 777 })
  await real.push(
    snapshot({
      time: '2026-03-10T15:01:00Z',
      underlyingPrice: 110,
      series: [{ ...WIDE, strikes: ladder(10, 1, 210), figures }],
    }),
  )
  await expect(tooltip).toContainText('Strike 104Call volume777')
  expect(await painLinePoint(page)).toEqual(line)
})

test('a mouse hovers for the tooltip and zooms with its wheel; the pain curve is a toggle', async ({
  page,
  real,
}) => {
  const { tooltip } = await openChart(page, real)
  const { x, y } = await painLinePoint(page)
  await page.mouse.move(x, y)
  await expect(tooltip).toContainText('Strike 104')

  const drawn = (await barsOf(page, 'oi-bars-calls')).length
  await page.mouse.wheel(0, -400)
  await expect.poll(async () => (await barsOf(page, 'oi-bars-calls')).length).toBeLessThan(drawn / 2)

  await expect(page.getByTestId('pain-curve')).toHaveCount(0)
  await page.getByRole('switch', { name: 'Pain curve' }).click()
  await expect(page.getByTestId('pain-curve')).toBeVisible()
})

test('each feed says in its own words that a symbol has no chain', async ({ page, simulated, real }) => {
  await page.goto(`${simulated.url}/symbol/NVR`)
  await expect(page.getByText('No listed options')).toBeVisible()
  await page.goto(`${real.url}/symbol/AAPL`)
  await expect(page.getByText('No chain loaded')).toBeVisible()
})
