// Redraws the README's picture from the simulated market: node scripts/screenshots.js
import { join } from 'node:path'
import { withApp } from '../bench/lib/browser.js'
import { prepareBrowser } from './lib/prepareBrowser.js'
import { ROOT } from './lib/run.js'

const SHOTS = [
  { path: '/symbol/SPY?expiry=2026-03-20&metric=both', shown: 'strike-chart' },
  { path: '/symbol/NVDA?expiry=2026-03-20&date=2026-03-04&metric=change', shown: 'strike-chart' },
  { path: '/symbol/AAPL?expiry=2026-04-17&tab=chain', shown: 'spot-divider' },
  { path: '/symbol/SPX?through=all&metric=gamma', shown: 'strike-chart', colorScheme: 'dark' },
]

async function drawSideBySide({ url, openPage }) {
  const images = []
  for (const { path, shown, colorScheme } of SHOTS) {
    const page = await openPage({ deviceScaleFactor: 2, colorScheme })
    await page.goto(url + path)
    await page.getByTestId(shown).waitFor()
    await page.waitForTimeout(1000)
    images.push(
      `<img width="390" style="border-radius:20px" src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`,
    )
  }
  const sheet = await openPage({ isMobile: false, viewport: { width: 1620, height: 844 } })
  await sheet.setContent(`<body style="margin:0;display:flex;gap:20px">${images.join('')}`)
  await sheet.screenshot({ path: join(ROOT, 'docs', 'screens.png'), omitBackground: true })
}

prepareBrowser()
await withApp(drawSideBySide, ['--clock', '2026-03-10T18:00:00Z'])
