import { expect } from '@playwright/test'
import { press } from './lists.js'

/** From the Settings tab, and back to it. `action` is 'Create account' or 'Sign in'. */
export async function enterAccount(page, action, email = 'ann@example.com') {
  await press(page, action)
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill('correct horse')
  await page.keyboard.press('Enter')
  await expect(page.getByText('Up to date')).toBeVisible()
}

/** From a contract's screen. */
export async function subscribeAndSetAlert(page, price) {
  await press(page, 'Set alert')
  await press(page, 'Subscribe')
  await expect(page.getByTestId('option-price-chart')).toBeVisible()
  await press(page, 'Set alert')
  await page.getByRole('textbox', { name: 'Price' }).fill(price)
  await press(page, 'Save alert')
}
