import { createList, press } from './support/lists.js'
import { expect, test } from './support/test.js'

test('acceptance 10: a relaunch is locked, and five wrong passcodes bring a 60 s wait', async ({
  page,
  simulated,
}) => {
  async function enter(passcode) {
    await page.getByLabel('Passcode').fill(passcode)
    await page.keyboard.press('Enter')
  }

  await page.clock.install()
  await page.goto(simulated.url)
  await createList(page, 'Private')
  await press(page, /Settings/, 'tab')
  await press(page, 'Passcode lock', 'switch')
  await page.getByLabel('New passcode').fill('2468')
  await page.getByLabel('Repeat passcode').fill('2468')
  await press(page, 'Save passcode')
  await expect(page.getByRole('switch', { name: 'Passcode lock' })).toBeChecked()

  await page.goto(`${simulated.url}/symbol/AAPL`)
  await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible()
  await expect(page.locator('body')).not.toContainText(/AAPL|Private/)
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enter('0000')
    await expect(page.getByText(`Wrong passcode. ${left} left.`)).toBeVisible()
  }
  await enter('0000')
  const wait = page.getByText(/Try again in (60|[45]\d) s/)
  await expect(wait).toBeVisible()

  await page.clock.setSystemTime(Date.now() + 86_400_000)
  await page.reload()
  await expect(wait).toBeVisible()
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeDisabled()

  await page.clock.fastForward(60_000)
  await enter('2468')
  await expect(page.getByRole('tab', { name: 'Private' })).toBeVisible()
})
