import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { request } from 'node:http'
import { describe, expect, onTestFinished, test } from 'vitest'
import { summarizeChain } from '../../shared/index.js'
import { CLI, startServerProcess, waitUntil } from '../testing/processes.js'
import { feedAt } from '../testing/simulated.js'

async function start(args, env) {
  const server = await startServerProcess(['--memory', ...args], env)
  onTestFinished(() => server.stop())
  return server
}

const failure = (args, env) =>
  new Promise((resolve) => {
    const options = { env: { ...process.env, DATABASE_URL: '', ...env }, timeout: 30_000 }
    execFile(process.execPath, [CLI, 'serve', '--port', '0', ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code, stdout, stderr }),
    )
  })

const oneLine = (text) => ({ code: 1, stdout: '', stderr: expect.stringMatching(`^error: .*${text}.*\n$`) })

test.each(['2024-03-15T16:00:00Z', '2024-03-15T12:00'])(
  '--clock %s starts the market there, and it runs on',
  async (clock) => {
    const { url, output } = await start(['--clock', clock], { RISK_FREE_RATE: '' })
    const feedNow = async () => (await fetch(`${url}/quotes?symbols=AAPL`)).headers.get('X-Feed-Now')
    const first = await feedNow()
    expect(first).toMatch(/^2024-03-15T16:00/)
    await waitUntil(async () => (await feedNow()) > first, 'the clock to move')
    expect(output()).toBe(`Options Volume Chart is at ${url} (simulated feed, nothing is saved)\n`)
  },
)

test('--seed and --rate reach the simulated market', async () => {
  const { url } = await start(['--clock', '2026-07-15T15:00:00Z', '--seed', '7', '--rate', '0.1'])
  const series = { root: 'TSLA', expiry: '2027-01-15' }
  const chain = await (await fetch(`${url}/options/chain?symbol=TSLA&expiry=${series.expiry}`)).json()
  const { previousClose } = await feedAt(chain.time, 7).chain('TSLA', series)
  expect(chain).toMatchObject({ rate: 0.1, previousClose })
  expect(summarizeChain(chain).forward / chain.underlyingPrice).toBeCloseTo(Math.exp(0.1 * 0.505), 2)
})

test('both feeds answer, each on its own clock, and --feed is the default', async () => {
  const { url } = await start(['--feed', 'real', '--clock', '2024-03-15T16:00:00Z'])
  async function ask(query) {
    const reply = await fetch(`${url}/quotes?symbols=AAPL${query}`)
    const { source, quotes, message } = await reply.json()
    return message ?? [source, quotes.length, reply.headers.get('X-Feed-Now').startsWith('2024-03-15')]
  }
  expect(await ask('&source=simulated')).toEqual(['simulated', 1, true])
  for (const query of ['', '&source=', '&source=real']) expect(await ask(query)).toEqual(['real', 0, false])
  for (const query of ['&source=demo', '&source=real&source=simulated'])
    expect(await ask(query)).toBe('"source" must be simulated or real')
})

describe('refuses in one line', () => {
  test.each([
    [['--memory', '--sandbox'], 'NODE_ENV', { NODE_ENV: 'production' }],
    [['--memory', '--port', '70000'], '--port'],
    [['--memory', '--clock', '2026-02-30T12:00:00Z'], '--clock'],
    [['--memory', '--poll-every', '5'], '--poll-every needs --poll'],
    [['--memory', '--poll', 'http://127.0.0.1:1/{symbol}'], '--poll-symbols or --poll-any'],
    [['--memory', '--poll', 'chains', '--poll-any'], '--poll must be an http'],
    [['--memory', '--as-of', '2024-03-15'], '--files'],
    [['--memory', '--data-dir', 'data'], '--data-dir'],
    [['--data-dir', CLI], 'Cannot open the database'],
  ])('%j', async (args, text, env) => {
    expect(await failure(args, env)).toEqual(oneLine(text))
  })

  test('a port in use', async () => {
    const { port } = await start([])
    expect(await failure(['--memory', '--port', String(port)])).toEqual(
      oneLine(`Port ${port} is already in use`),
    )
  })
})

test('a request under way is answered before the server stops', async () => {
  const { url, stop } = await start([])
  const slow = request(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  })
  await once(slow, 'continue')
  const stopped = stop()
  await waitUntil(async () => !(await fetch(`${url}/health`).catch(() => null)), 'the port to close')
  slow.end(JSON.stringify({ email: 'late@example.com', password: 'just in time' }))
  const [reply] = await once(slow, 'response')
  expect(JSON.parse(Buffer.concat(await reply.toArray())).success).toBe(true)
  await stopped
})
