import { chainCsv, startStandInSource } from '../backend/testing/standInSource.js'
import { subscribeAndSetAlert } from './support/accounts.js'
import { press } from './support/lists.js'
import { expect, test } from './support/test.js'

const KEY = 'Zx81kQp0secret'

test('three taps lead from a fresh start to a real chart, and the device stays on that feed', async ({
  page,
  simulated,
}) => {
  await page.goto(simulated.url)
  await press(page, 'Chart real data')
  const chooser = page.waitForEvent('filechooser')
  await page.getByTestId('import-files').click()
  const buffer = Buffer.from(chainCsv({ symbol: 'AAPL', time: '2023-03-02' }))
  await (await chooser).setFiles({ name: 'chain.csv', mimeType: 'text/csv', buffer })

  const maxPain = page.getByTestId('max-pain-value')
  const feedLine = page.getByTestId('feed-line').first()
  await expect(maxPain).toHaveText('100')
  await page.reload()
  await expect(feedLine).toHaveText(/^Real feed · Mar 2, 2023\s*Delayed\s*\d+ yr$/)

  await feedLine.click()
  await press(page, 'Simulated', 'radio')
  await press(page, 'Back')
  await expect(feedLine).toHaveText(/^Simulated feed · Mar 10, 2026 [\d:]+ ET$/)
  await expect(maxPain).not.toHaveText('100')
})

test('dropped files each get a result, and a deleted symbol leaves a way back', async ({
  page,
  simulated,
}) => {
  await page.goto(`${simulated.url}/settings`)
  await press(page, /^Market data/)
  const files = {
    'acme.csv': chainCsv({ symbol: 'ACME', time: '2026-03-02' }),
    'undated.csv': chainCsv({ symbol: 'BOLT' }),
    'failed.csv': '<!doctype html><p>Sign in</p>',
  }
  const dataTransfer = await page.evaluateHandle((texts) => {
    const transfer = new DataTransfer()
    for (const [name, text] of Object.entries(texts)) transfer.items.add(new File([text], name))
    return transfer
  }, files)
  await page.getByTestId('import-files').dispatchEvent('drop', { dataTransfer })
  await expect(page.getByTestId('outcome').filter({ hasText: 'failed.csv' })).toContainText(
    'It is a web page',
  )
  await page.getByLabel('Date of the download').fill('2026-03-03')
  await press(page, 'Add file')
  await expect(page.getByText('2 of 3 files added')).toBeVisible()
  await expect(page.getByTestId('holding-BOLT')).toContainText('Mar 3, 2026')

  await press(page, 'Days of BOLT')
  await press(page, 'Delete all BOLT data')
  await press(page, 'Delete')
  await expect(page.getByTestId(/^holding-/)).toHaveText([/^ACME/])
  await page.goto(`${simulated.url}/symbol/BOLT`)
  await expect(page.getByText('No chain loaded')).toBeVisible()
  await press(page, 'Add real data')
  await expect(page.getByTestId('recent-files')).toContainText('acme.csv')
})

test('a polled source is followed as it moves, hangs, limits, refuses and recovers', async ({
  page,
  serve,
}) => {
  const quoting =
    (mid) =>
    (res, { symbol }) =>
      res.end(chainCsv({ symbol, time: new Date().toISOString(), mid }))
  const refusing = (status, headers) => (res) => res.writeHead(status, headers).end(`Bad key ${KEY}`)
  const source = await startStandInSource(quoting(1.5))
  page.on('close', source.stop)
  const pace = ['--poll-every', '0.1', '--poll-max-requests', '300', '--poll-timeout', '1']
  const server = await serve(
    ['--memory', '--sandbox', '--poll', `${source.url}/{symbol}?key={key}`, ...pace],
    { POLL_KEY: KEY },
  )

  await page.goto(`${server.url}/search`)
  await page.getByRole('searchbox').fill('acme')
  await press(page, /^ACME, Not loaded yet/)
  await expect(page.getByTestId('max-pain-value')).toHaveText('100')

  await page.goto(`${server.url}/contract/ACME350119C00105000`)
  await subscribeAndSetAlert(page, '2.00')
  await expect(page.getByRole('button', { name: /^1 alert on this contract/ })).toBeVisible()

  await page.goto(`${server.url}/symbol/ACME?tab=chain`)
  const row = page.getByTestId('chain-row-105')
  source.answer = quoting(1.8)
  await expect(row).toContainText('1.80')
  for (const [answer, cause] of [
    [() => {}, 'did not answer within 1 second'],
    [refusing(429, { 'Retry-After': '1' }), 'asked for fewer requests (429)'],
    [refusing(401), 'refused the key (401)'],
  ]) {
    source.answer = answer
    await expect(page.getByText(`ACME is not updating. The source ${cause}.`)).toBeVisible({
      timeout: 30_000,
    })
    await expect(row).toContainText('1.80')
  }

  source.answer = quoting(2.05)
  await expect(page.getByText(/^Above 2.00: reached 2.05/)).toBeVisible({ timeout: 30_000 })
  await expect(page.getByText('not updating')).toBeHidden()
  expect(source.requests.at(-1).url.searchParams.get('key')).toBe(KEY)
  expect(server.output()).not.toContain(KEY)
})
