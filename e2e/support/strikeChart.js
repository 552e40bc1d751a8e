import { expect } from '@playwright/test'

/** A path of bars as `[{ left, width, base, top }]`, in pixels from the plot's corner. */
export async function barsOf(page, testID) {
  const path = await page.getByTestId(testID).getAttribute('d')
  return [...path.matchAll(/M(\S+) ([^V]+)V([^h]+)h([^V]+)V/g)].map((match) => {
    const [left, base, top, width] = match.slice(1).map(Number)
    return { left, width, base, top }
  })
}

/** Where on the page the max pain line is, transforms and all, once it has stopped moving. */
export async function painLinePoint(page) {
  const centre = () =>
    page.getByTestId('pain-line').evaluate((line) => {
      const { x, y, width, height } = line.getBoundingClientRect()
      return { x: Math.round(x + width / 2), y: Math.round(y + height * 0.8) }
    })
  let point
  await expect(async () => {
    point = await centre()
    await page.waitForTimeout(250)
    expect(await centre()).toEqual(point)
  }).toPass()
  return point
}

/** Open interest heaped on one strike, which makes that the max pain. */
export const heapedOn =
  (peak) =>
  ({ strike }) => ({ openInterest: strike === peak ? 90_000 : 10 })

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).first().tap()
