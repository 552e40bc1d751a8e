import { readdirSync } from 'node:fs'
import { gzipSync } from 'node:zlib'
import { press } from './support/lists.js'
import { expect, test } from './support/test.js'

const FIRST_LOAD_LIMIT = 800_000
const SCRIPTS = new URL('../mobile/dist/_expo/static/js/web', import.meta.url)
const nameOf = (url) => decodeURIComponent(url).split('/').pop()

test('the first chart draws from under 800 KB of page and scripts', async ({ page, context, simulated }) => {
  const html = await (await context.request.get(`${simulated.url}/symbol/SPY`)).text()
  const isNeeded = (name) => html.includes(name) || name.startsWith('worker-')
  await context.route('**/*.js', (route) =>
    isNeeded(nameOf(route.request().url())) ? route.continue() : route.abort(),
  )
  await page.goto(`${simulated.url}/symbol/SPY`)
  await expect(page.getByTestId('strike-chart')).toBeVisible()

  let bytes = gzipSync(html).length
  for (const name of readdirSync(SCRIPTS).filter(isNeeded)) {
    const reply = await context.request.get(`${simulated.url}/_expo/static/js/web/${name}`)
    bytes += gzipSync(await reply.body()).length
  }
  console.log(`The first chart takes ${Math.round(bytes / 1000)} KB gzipped, fonts and wasm aside.`)
  expect(bytes).toBeLessThan(FIRST_LOAD_LIMIT)
})

test('the other screens follow, and then open offline', async ({ page, context, simulated }) => {
  const arrived = new Set()
  page.on('requestfinished', (request) => arrived.add(nameOf(request.url())))
  await page.goto(simulated.url)
  await expect.poll(() => readdirSync(SCRIPTS).filter((name) => !arrived.has(name))).toEqual([])

  await context.setOffline(true)
  await press(page, /Settings/, 'tab')
  await press(page, /^Sign in$/)
  await expect(page.getByRole('textbox', { name: 'Password' })).toBeVisible()
})

test('a screen whose code cannot be fetched says so, and Back still works', async ({ page, simulated }) => {
  await page.route('**/laterParts-*.js', (route) => route.abort())
  await page.goto(simulated.url)
  await press(page, 'Chart real data')
  await expect(page.getByText('This screen could not be opened')).toBeVisible()
  await press(page, 'Back')
  await expect(page.getByRole('button', { name: 'Create a watchlist' })).toBeVisible()
})
