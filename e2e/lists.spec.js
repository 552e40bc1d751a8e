import { addSymbols, createList, press, writeNote } from './support/lists.js'
import { expect, test } from './support/test.js'

const PRICE = /\d+\.\d\d.*[+−]?\d+\.\d\d%/
const noteText = (page) => page.getByLabel('Note', { exact: true })

async function openNotes(page, symbol) {
  await page.getByTestId(`quote-${symbol}`).click()
  await press(page, 'Notes', 'tab')
}

test('acceptance 1: from an empty start, the list Tech shows AAPL with a price', async ({
  page,
  simulated,
}) => {
  await page.goto(simulated.url)
  await press(page, 'Create a watchlist')
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused()
  await page.keyboard.type('Tech')
  await page.keyboard.press('Enter')
  await press(page, 'Add symbols')
  await expect(page.getByRole('searchbox')).toBeFocused()
  await page.keyboard.type('a')
  await press(page, 'AAPL, Apple Inc., Stock', 'checkbox')
  await press(page, 'Done')
  await expect(page.getByTestId('quote-AAPL')).toHaveText(PRICE)
  await expect(page.getByText(/^Simulated feed · /)).toBeVisible()
})

test('a reload keeps lists, notes, settings and text that was still being typed', async ({
  page,
  simulated,
}) => {
  await page.goto(simulated.url)
  await createList(page, 'Energy')
  await createList(page, 'Tech', ['AAPL', 'SPX'])
  await press(page, /Settings/, 'tab')
  await press(page, 'Dark', 'radio')
  await press(page, /Watchlists/, 'tab')
  await openNotes(page, 'AAPL')
  await writeNote(page, { title: '<img src=x onerror=fail()>', sentiment: 'Bearish' })
  await press(page, 'New note')
  await noteText(page).pressSequentially('Half a thought')

  await page.reload()
  await expect(noteText(page)).toHaveValue('Half a thought')
  await press(page, 'Back')
  await press(page, 'Save changes')
  await expect(page.getByRole('button', { name: /Half a thought.*\d\d:\d\d/ })).toHaveCount(1)
  await expect(page.getByRole('button', { name: '<img src=x onerror=fail()>' })).toContainText('Bearish')

  await page.goto(simulated.url)
  await expect(page.getByRole('tab', { name: 'Energy' })).toBeVisible()
  await expect(page.getByTestId(/^quote-/)).toHaveText([/^AAPL/, /^SPX/])
  await press(page, /Settings/, 'tab')
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked()
})

test('offline, a cold start shows saved quotes with their time, and lists and notes stay editable', async ({
  page,
  simulated,
}) => {
  await page.goto(simulated.url)
  await createList(page, 'Tech', ['AAPL'])
  await expect(page.getByTestId('quote-AAPL')).toHaveText(PRICE)
  // Writes are in order, so once this list is stored, so is the quote.
  await createList(page, 'Spare')
  await press(page, 'Tech', 'tab')

  // The page's own files still load, as an installed app's would.
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  )
  await page.reload()
  await expect(page.getByText('Offline. Showing what is saved on this device.')).toBeVisible()
  await expect(page.getByTestId('quote-AAPL')).toHaveText(PRICE)
  await expect(page.getByText(/^Simulated feed · Mar 10, 2026 11:0\d ET$/)).toBeVisible()
  await expect(page.getByText('Delayed')).toBeVisible()

  await addSymbols(page, ['MSFT'])
  await expect(page.getByTestId('quote-MSFT')).toContainText('No saved price')
  await openNotes(page, 'AAPL')
  await writeNote(page, { title: 'Written offline' })
  await page.reload()
  await expect(page.getByText('Written offline')).toBeVisible()
  await press(page, 'Back')
  await expect(page.getByTestId('quote-AAPL')).toHaveText(PRICE)

  await page.unrouteAll()
  await expect(page.getByTestId('quote-MSFT')).toHaveText(PRICE)
  await expect(page.getByText(/^Offline|^Delayed$/)).toHaveCount(0)
})

test('a second tab takes over with everything, and the first can take it back', async ({
  page,
  context,
  simulated,
}) => {
  await page.goto(simulated.url)
  await createList(page, 'Tech', ['AAPL'])
  await openNotes(page, 'AAPL')
  await press(page, 'New note')
  await noteText(page).fill('Typed in the first tab')

  const second = await context.newPage()
  await second.goto(simulated.url)
  await expect(page.getByText('Open in another tab')).toBeVisible()
  await addSymbols(second, ['MSFT'])
  await openNotes(second, 'AAPL')
  await expect(second.getByText('Typed in the first tab')).toBeVisible()

  await press(page, 'Use it here')
  await expect(second.getByText('Open in another tab')).toBeVisible()
  await expect(noteText(page)).toHaveValue('Typed in the first tab')
  await page.goto(simulated.url)
  await expect(page.getByTestId(/^quote-/)).toHaveText([/^AAPL/, /^MSFT/])
})
