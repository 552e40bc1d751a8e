import { candlePush, minuteCandles } from './support/candles.js'
import { press } from './support/lists.js'
import { expect, test } from './support/test.js'
import { fingers, pointIn } from './support/touch.js'

const CANDLES = minuteCandles(900)

test('candles pan, zoom and read out under a finger, and a refresh moves them only at the right edge', async ({
  page,
  real,
}) => {
  await real.push(candlePush(CANDLES.slice(0, 500)))
  await page.goto(`${real.url}/symbol/ACME?tab=chart`)
  await page.getByRole('radio', { name: '1m', exact: true }).click()
  const chart = page.getByRole('slider', { name: 'ACME 1m candles' })
  const touch = await fingers(page)
  const [left, middle, right] = [await pointIn(chart, 0.1), await pointIn(chart), await pointIn(chart, 0.9)]

  // The slider's value is the number of the candle under the crosshair, from 1.
  async function candleAt(point) {
    await touch.hold(point)
    await expect(page.getByTestId('chart-tooltip')).toBeVisible()
    await touch.up()
    return Number(await chart.getAttribute('aria-valuenow'))
  }
  async function refresh(count) {
    await real.push(candlePush(CANDLES.slice(0, count)))
    await expect(chart).toHaveAttribute('aria-valuemax', String(count), { timeout: 20_000 })
  }

  const opening = await candleAt(middle)
  await expect(page.getByTestId('chart-tooltip')).toContainText(
    `Close${CANDLES[opening - 1].close.toFixed(2)}`,
  )
  await refresh(510)
  await expect(chart).toHaveAttribute('aria-valuenow', String(opening))
  expect(await candleAt(middle)).toBe(opening + 10)

  await touch.drag(left, right)
  const past = await candleAt(middle)
  expect(past).toBeLessThan(opening - 20)
  await refresh(900)
  expect(await candleAt(middle)).toBe(past)

  const reach = past - (await candleAt(left))
  await touch.pinch(middle, 240, 80)
  expect((await candleAt(middle)) - (await candleAt(left))).toBeGreaterThan(reach * 1.5)

  await touch.doubleTap(middle)
  await expect.poll(() => candleAt(right)).toBeGreaterThan(890)

  await page.goto(`${real.url}/symbol/NONE?tab=chart`)
  await expect(page.getByRole('heading', { name: 'No candles' })).toBeVisible()
})

test('indicators reach the full screen, and they and the Multi-chart outlast a reload', async ({
  page,
  simulated,
}) => {
  await page.goto(`${simulated.url}/symbol/AAPL?tab=chart`)
  await press(page, 'Indicators')
  await press(page, 'Add Exponential moving average, EMA')
  await page.getByLabel('Length').fill('50')
  await press(page, 'Add to chart')
  await press(page, 'Full screen')
  await expect(page).toHaveURL(/\/chart\/AAPL$/)

  await page.setViewportSize({ width: 844, height: 390 })
  await page.reload()
  await expect(page.getByText(/^EMA 50: \d/)).toBeVisible()
  expect((await page.getByTestId('full-chart').boundingBox()).height).toBeGreaterThan(300)

  await page.goto(`${simulated.url}/multi-chart`)
  await press(page, 'Add a symbol to chart 3')
  await page.getByRole('searchbox').fill('MSFT')
  await page.getByRole('button', { name: /^MSFT,/ }).click()
  await press(page, 'Chart 3 interval: 1D')
  await page.getByRole('radio', { name: '15m' }).click()
  await page.reload()
  await expect(page.getByRole('slider', { name: 'MSFT 15m candles' })).toBeVisible()
})
