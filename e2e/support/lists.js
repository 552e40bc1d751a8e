import { expect } from '@playwright/test'

export const press = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).click()

/** From the Watchlists tab. */
export async function createList(page, name, symbols = []) {
  await press(page, /^(Create a watchlist|New list)$/)
  await page.getByLabel('Name', { exact: true }).fill(name)
  await press(page, 'Create')
  await expect(page.getByRole('tab', { name, exact: true })).toHaveAttribute('aria-selected', 'true')
  if (symbols.length > 0) await addSymbols(page, symbols)
}

/** To the open list. */
export async function addSymbols(page, symbols) {
  await press(page, 'Add symbols')
  for (const symbol of symbols) {
    await page.getByRole('searchbox').fill(symbol)
    const match = page.getByRole('checkbox', { name: new RegExp(`^${symbol},`) })
    await match.click()
    await expect(match).toBeChecked()
  }
  await press(page, 'Done')
}

/** From the Watchlists tab, and back to it. */
export async function deleteList(page, name) {
  await press(page, 'Manage watchlists')
  await press(page, `Delete ${name}`)
  await press(page, 'Delete')
  await expect(page.getByRole('dialog')).toBeHidden()
  await press(page, 'Back')
}

/** From a symbol's Notes tab, and back to it. `sentiment` is a chip's label, such as 'Bearish'. */
export async function writeNote(page, { title, body = '', sentiment = 'Neutral' }) {
  await press(page, 'New note')
  await page.getByLabel('Title').fill(title)
  await page.getByLabel('Note', { exact: true }).fill(body)
  await press(page, sentiment, 'radio')
  await press(page, 'Save')
  await expect(page).toHaveURL(/tab=notes/)
  await expect(page.getByRole('button', { name: title })).toBeVisible()
}
