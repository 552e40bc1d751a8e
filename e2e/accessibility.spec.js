import axe from 'axe-core'
import { press } from './support/lists.js'
import { expect, test } from './support/test.js'
import { takeTour } from './support/tour.js'

// Sheets fade in, and half-faded text has no meaningful contrast.
const animationsDone = (page) =>
  page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    ),
  )

// A theme changes nothing but colours.
const RULES = { light: {}, dark: { runOnly: ['color-contrast', 'link-in-text-block'] } }

async function seriousFaults(page, screen, colorScheme) {
  await animationsDone(page)
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  const options = { ...RULES[colorScheme], resultTypes: ['violations'] }
  const { violations } = await page.evaluate(
    (given) => window.axe.run(given).then(({ violations }) => ({ violations })),
    options,
  )
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${screen}: ${id} on ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`)
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen in the ${colorScheme} theme`, async ({ page, simulated }) => {
    test.slow()
    await page.emulateMedia({ colorScheme })
    const faults = []
    await takeTour(page, simulated.url, async ({ name }, open) => {
      await open()
      faults.push(...(await seriousFaults(page, name, colorScheme)))
    })

    await press(page, /Settings/, 'tab')
    await press(page, 'Passcode lock', 'switch')
    for (const field of ['New passcode', 'Repeat passcode']) await page.getByLabel(field).fill('2468')
    await press(page, 'Save passcode')
    await expect(page.getByRole('switch', { name: 'Passcode lock' })).toBeChecked()
    await page.reload()
    await expect(page.getByRole('heading', { name: 'Locked' })).toBeVisible()
    faults.push(...(await seriousFaults(page, 'Lock', colorScheme)))

    expect(faults).toEqual([])
  })
}
