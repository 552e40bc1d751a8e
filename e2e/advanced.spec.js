import { addDays, formatContractSymbol, MINUTE, utcToDate } from '../shared/index.js'
import { enterAccount, subscribeAndSetAlert } from './support/accounts.js'
import { press } from './support/lists.js'
import { snapshot } from './support/snapshots.js'
import { expect, test } from './support/test.js'

// The real feed's clock is the wall's, and an alert needs a contract that has not expired by it. This feed is 15
// minutes behind.
const SERIES = { root: 'ACME', expiry: addDays(utcToDate(Date.now()), 30), strikes: [105] }
const CALL = formatContractSymbol({ ...SERIES, type: 'call', strike: 105 })

function pushMid(server, mid) {
  const figures = ({ type }) => (type === 'call' ? { bid: mid - 0.05, ask: mid + 0.05 } : {})
  return server.push(
    snapshot({ time: new Date(Date.now() - 15 * MINUTE).toISOString(), series: [{ ...SERIES, figures }] }),
  )
}

// Headless Chromium shows no notifications, so the page's are noted instead.
const noteNotifications = (page) =>
  page.addInitScript(() => {
    window.notifications = []
    window.Notification = class {
      static requestPermission = async () => 'granted'
      constructor(title, { body }) {
        window.notifications.push(Object.assign(this, { title, body }))
      }
      close() {}
    }
  })

const notifications = (page) => page.evaluate(() => window.notifications.map(({ body }) => body))

async function setAlertAboveTwo(page, server) {
  await pushMid(server, 1.9)
  await page.goto(`${server.url}/contract/${CALL}`)
  await subscribeAndSetAlert(page, '2.00')
  await page.getByRole('button', { name: /^1 alert on this contract/ }).click()
  await expect(page.getByTestId('alert-row')).toContainText('Active')
}

test('acceptance 6: Scanners shows the paywall, and results after a sandbox purchase', async ({
  page,
  simulated,
}) => {
  await page.goto(`${simulated.url}/scanners`)
  await expect(page.getByTestId('paywall')).toContainText('Sandbox')
  await press(page, 'Subscribe')
  const firstRow = page.getByTestId('scan-row').first()
  await expect(firstRow).toBeVisible()

  await page.reload()
  await page.getByRole('tab', { name: 'Top IV' }).click()
  await expect(firstRow).toHaveAccessibleName(/IV \d.*Change %/)
  await firstRow.click()
  await page.getByRole('tab', { name: 'IV', exact: true }).click()
  await expect(page.getByTestId('intraday-iv-chart')).toBeVisible()
})

test('acceptance 7: puts only at 5× leaves only puts of 5× or more', async ({ page, simulated }) => {
  await page.goto(`${simulated.url}/scanners`)
  await press(page, 'Subscribe')
  const rows = page.getByTestId('scan-row')
  await expect(rows.filter({ hasText: 'Call' }).first()).toBeVisible()

  await page.getByRole('radio', { name: 'Puts' }).click()
  await page.getByRole('radio', { name: '5×' }).click()
  // Smallest first, so that a row under 5× would be among those drawn.
  await press(page, 'Multiplier, sorted descending')
  await expect(page.getByText(/^\d+ matches$/)).toBeVisible()
  await expect(rows.first()).toBeVisible()
  for (const text of await rows.allInnerTexts()) {
    expect(text).toContain('Put')
    expect(Number(/([\d.]+)×/.exec(text)[1])).toBeGreaterThanOrEqual(5)
  }
})

test('acceptance 8: an alert above 2.00 fires when the feed pushes 2.05', async ({ page, real }) => {
  await noteNotifications(page)
  await setAlertAboveTwo(page, real)
  await pushMid(real, 2.05)
  await expect(page.getByTestId('alert-row')).toContainText('Triggered')
  await expect.poll(() => notifications(page)).toEqual([expect.stringMatching(/^Above 2.00: reached 2.05/)])

  await page.evaluate(() => window.notifications[0].onclick())
  await expect(page).toHaveURL(`${real.url}/contract/${CALL}`)
})

test('2.05 and then 1.90 while the app is closed still fires', async ({ page, real }) => {
  await noteNotifications(page)
  await setAlertAboveTwo(page, real)
  await page.goto('about:blank')
  await pushMid(real, 2.05)
  await pushMid(real, 1.9)

  await page.goto(`${real.url}/alerts`)
  await expect(page.getByTestId('alert-row')).toContainText('Triggered')
  await expect.poll(() => notifications(page)).toEqual([expect.stringContaining('reached 2.05')])
})

test('with notifications refused, two devices are each told, one of them over a sheet', async ({
  page,
  browser,
  real,
}) => {
  await page.goto(`${real.url}/settings`)
  await enterAccount(page, 'Create account')
  await setAlertAboveTwo(page, real)
  const tablet = await browser.newPage()
  await tablet.goto(`${real.url}/settings`)
  await enterAccount(tablet, 'Sign in')
  await press(tablet, 'Sign out')

  await pushMid(real, 2.05)
  const bannerIn = (place) => place.getByRole('button', { name: /Above 2.00: reached 2.05/ })
  await Promise.all([expect(bannerIn(page)).toBeVisible(), bannerIn(tablet.getByRole('dialog')).click()])
  await expect(tablet).toHaveURL(`${real.url}/contract/${CALL}`)
  await expect(tablet.getByRole('dialog')).toBeHidden()
  await tablet.close()
})

test('an alert fires behind the lock, and its notification waits for the passcode', async ({
  page,
  real,
}) => {
  await noteNotifications(page)
  await setAlertAboveTwo(page, real)
  await page.goto(`${real.url}/settings`)
  await page.getByRole('switch', { name: 'Passcode lock' }).click()
  for (const label of ['New passcode', 'Repeat passcode']) await page.getByLabel(label).fill('2468')
  await press(page, 'Save passcode')
  await expect(page.getByRole('switch', { name: 'Passcode lock' })).toBeChecked()

  await page.reload()
  await pushMid(real, 2.05)
  await expect.poll(() => notifications(page)).toHaveLength(1)
  await page.evaluate(() => window.notifications[0].onclick())
  await page.getByLabel('Passcode').fill('2468')
  await expect(page.locator('body')).not.toContainText('ACME')
  await press(page, 'Unlock')
  await expect(page).toHaveURL(`${real.url}/contract/${CALL}`)
})
