import { createList, press } from './support/lists.js'
import { snapshot } from './support/snapshots.js'
import { expect, test } from './support/test.js'

const WIDTH = 320
test.use({ viewport: { width: WIDTH, height: 568 } })

async function expectWhollyShown(locator) {
  await expect(locator).toBeInViewport({ ratio: 1 })
  expect(await locator.evaluate((text) => text.scrollWidth - text.clientWidth)).toBeLessThanOrEqual(0)
}

test('the longest list name fits its tab, a card and a sheet', async ({ page, real }) => {
  const name = 'W'.repeat(40)
  await page.goto(real.url)
  await createList(page, 'A')
  await createList(page, name)
  await expect(page.getByRole('tab', { name, exact: true })).toBeInViewport({ ratio: 0.95 })
  await press(page, 'Edit')
  await expectWhollyShown(page.getByRole('heading', { name }))
  await press(page, 'Delete list')
  await expectWhollyShown(page.getByRole('button', { name: 'Close' }))
})

test("an old scan hit shows its whole date, and a failed scan's button can be scrolled to", async ({
  page,
  real,
}) => {
  const series = [{ expiry: '2026-06-18', strikes: [100], figures: () => ({ volume: 50_000 }) }]
  await real.push(snapshot({ series }))
  // An index that trades at night is a day ahead of every stock.
  const night = '2026-03-11T08:00:00Z'
  await real.push(snapshot({ symbol: 'XSP', time: night, pricedAt: night, series }))
  await page.goto(`${real.url}/scanners`)
  await press(page, 'Subscribe')
  await press(page, 'Big Money', 'tab')
  await expectWhollyShown(page.getByText('As of Mar 10, 2026').first())

  await page.setViewportSize({ width: 568, height: WIDTH })
  await page.route('**/scans*', (request) => request.abort())
  await press(page, 'Top IV', 'tab')
  const retry = page.getByRole('button', { name: 'Try again' })
  await page.getByText('Not saved on this device').hover()
  await page.mouse.wheel(0, 400)
  await expectWhollyShown(retry)
})
