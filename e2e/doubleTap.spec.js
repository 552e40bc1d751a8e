import { press } from './support/lists.js'
import { expect, test } from './support/test.js'

// From inside the page, one frame apart, so that a busy machine cannot stretch the pair into two taps.
const doubleTap = (control) =>
  control.click({ trial: true }).then(() =>
    control.evaluate(async (element) => {
      const { x, y, width, height } = element.getBoundingClientRect()
      const [clientX, clientY] = [x + width / 2, y + height / 2]
      for (const detail of [1, 2]) {
        const target = document.elementFromPoint(clientX, clientY)
        target.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY, detail }))
        await new Promise(requestAnimationFrame)
      }
    }),
  )

test('a double tap acts once, except on a stepper', async ({ page, simulated }) => {
  await page.goto(`${simulated.url}/symbol/AAPL?tab=volume`)
  const label = page.getByTestId('expiry-label')
  const [previous, next] = [page.getByTestId('expiry-prev'), page.getByTestId('expiry-next')]
  await expect(page.getByTestId('strike-chart')).toBeVisible()
  await expect(previous).toBeDisabled()
  await doubleTap(next)
  await previous.tap()
  await expect(previous).toBeEnabled()
  await previous.tap()
  await expect(previous).toBeDisabled()

  // The sheet's backdrop comes to lie under the finger.
  await doubleTap(page.getByRole('button', { name: /watchlist/ }))
  await press(page, 'Close')
  await expect(page.getByRole('dialog')).toBeHidden()
  await expect(label).toBeVisible()
})
