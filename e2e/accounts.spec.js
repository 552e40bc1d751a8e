import { enterAccount } from './support/accounts.js'
import { createList, deleteList, press, writeNote } from './support/lists.js'
import { expect, test as base } from './support/test.js'

const test = base.extend({
  /** A second device: a browser context shares no storage with the first. */
  async tablet({ browser }, provide) {
    const context = await browser.newContext()
    await provide(await context.newPage())
    await context.close()
  },
})

test('acceptance 9: a note written offline appears on a second signed-in device', async ({
  page,
  tablet,
  simulated,
}) => {
  const notesTab = `${simulated.url}/symbol/AAPL?tab=notes`
  await Promise.all([page, tablet].map((device) => device.goto(`${simulated.url}/settings`)))
  await enterAccount(page, 'Create account')
  await enterAccount(tablet, 'Sign in')
  await Promise.all([page, tablet].map((device) => device.goto(notesTab)))
  await expect(page.getByText('No notes')).toBeVisible()

  await page.context().setOffline(true)
  await writeNote(page, { title: 'Puts look heavy', sentiment: 'Bearish' })
  await expect(page.getByText(/^Offline\./).last()).toBeVisible()
  const note = tablet.getByRole('button', { name: 'Puts look heavy' })
  await expect(note).toBeHidden()

  await page.context().setOffline(false)
  await expect(note).toContainText('Bearish')
})

test('acceptance 11: a deleted watchlist disappears here and on the synced device', async ({
  page,
  tablet,
  simulated,
}) => {
  await Promise.all([page.goto(simulated.url), tablet.goto(`${simulated.url}/settings`)])
  // Made before there is an account, so that it also shows a guest's list being adopted.
  await createList(page, 'Tech', ['AAPL'])
  await press(page, 'Settings', 'tab')
  await enterAccount(page, 'Create account')
  await enterAccount(tablet, 'Sign in')
  for (const device of [page, tablet]) {
    await press(device, 'Watchlists', 'tab')
    await expect(device.getByTestId('quote-AAPL')).toBeVisible()
  }

  await deleteList(page, 'Tech')
  for (const device of [page, tablet]) {
    await expect(device.getByRole('button', { name: 'Create a watchlist' })).toBeVisible()
    await expect(device.getByRole('tab', { name: 'Tech' })).toBeHidden()
  }
})
