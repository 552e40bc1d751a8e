import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { createTestApp } from '../testing/app.js'

const BUNDLE = `/_expo/static/js/web/entry-${'0a'.repeat(16)}.js`
const PAGE = '<!doctype html><title>App</title>'
const BUILD = {
  '/index.html': PAGE,
  [BUNDLE]: 'run();'.repeat(200),
  '/assets/@set/sql.wasm': 'wasm',
  '/.hidden': 'no',
  '/../outside.txt': 'no',
}

async function serveBuild(files = BUILD) {
  const folder = mkdtempSync(join(tmpdir(), 'ovc-web-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  const webDir = join(folder, 'dist')
  function write(path, text) {
    mkdirSync(dirname(join(webDir, path)), { recursive: true })
    writeFileSync(join(webDir, path), text)
  }
  for (const [path, text] of Object.entries(files)) write(path, text)
  return { ...(await createTestApp({ settings: { webDir } })), write }
}

test.each(['/', '/symbol/BRK.B?tab=chain', '/settings', '/contract/AAPL260821C00200000'])(
  '%s opens the app',
  async (path) => {
    const { api } = await serveBuild()
    const { text, headers } = await api.get(path).accept('text/html').expect(200)
    expect([text, headers['cache-control']]).toEqual([PAGE, 'no-cache'])
    expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval'")
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests')
  },
)

test('a hashed file is compressed and immutable, and each file has its own type', async () => {
  const { api } = await serveBuild()
  const { headers } = await api.get(BUNDLE).expect(200)
  expect(headers).toMatchObject({
    'content-encoding': 'gzip',
    'cache-control': expect.stringContaining('immutable'),
    'content-type': 'text/javascript; charset=utf-8',
  })
  await api.get(BUNDLE).set('If-None-Match', headers.etag).expect(304)
  await api.get('/assets/%40set/sql.wasm').expect('Content-Type', 'application/wasm')
})

test.each([
  ['/options/nope', 'text/html'],
  ['/_expo/static/js/web/gone.js', 'text/html'],
  ['/nope', '*/*'],
  ['/.hidden', '*/*'],
  ['/..%2Foutside.txt', '*/*'],
  ['/%E0%A4%A', '*/*'],
  ['/index.html%00', '*/*'],
])('%s gets a JSON 404', async (path, accept) => {
  const { api } = await serveBuild()
  expect((await api.get(path).accept(accept).expect(404)).body.success).toBe(false)
})

test('a missing build says what to run, and a new one is served without a restart', async () => {
  const { api, write } = await serveBuild({})
  expect((await api.get('/').expect(503)).text).toContain('npm run build')
  for (const page of [PAGE, `${PAGE}<p>Newer`]) {
    write('/index.html', page)
    await api.get('/').expect(200, page)
  }
})
