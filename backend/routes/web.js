import { readFile, stat } from 'node:fs/promises'
import { extname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { Router } from 'express'
import { LRUCache } from 'lru-cache'
import { encodeBody, sendEncoded } from '../middleware/encodedReply.js'

const WEB_BUILD = fileURLToPath(new URL('../../mobile/dist', import.meta.url))
const NO_BUILD = 'The web app is not built yet. Run "npm run build", then reload. The API works without it.'
// No segment starts with a dot, so a path can neither leave the folder nor name a hidden file.
const FILE_PATH = /^(\/[^./\\][^/\\]*)+$/
const CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/
const NEVER_A_SCREEN = /^\/(api|auth|billing|feed|imports|iv|options|scans|sync|_expo|assets)(\/|$)/

// A browser may open any screen. Other clients get the page only at the documented addresses.
const wantsScreen = (req) =>
  /^\/($|data$|symbol\/)/.test(req.path) ||
  (!NEVER_A_SCREEN.test(req.path) && /text\/html/.test(req.headers.accept))

function decodePath(path) {
  try {
    return decodeURIComponent(path)
  } catch {
    return ''
  }
}

/** Serves the web build. Each file is compressed once, and again only after a rebuild changes it. */
export function webRoutes({ settings: { webDir = WEB_BUILD } }) {
  const bodies = new LRUCache({
    max: 200,
    fetchMethod: async (key, stale, { context }) => encodeBody(await readFile(context.file), context.type),
  })

  async function sendFile(req, res, path) {
    const file = join(webDir, path)
    const stats = await stat(file).catch(() => null)
    if (!stats?.isFile()) return false
    const key = `${path} ${stats.mtimeMs} ${stats.size}`
    const type = res.type(extname(file)).get('Content-Type')
    const body = await bodies.fetch(key, { context: { file, type } })
    const cacheControl = CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'
    sendEncoded(req, res, body, cacheControl)
    return true
  }

  return Router().use(async (req, res, next) => {
    if (req.method !== 'GET' && req.method !== 'HEAD') return next()
    const path = decodePath(req.path)
    if (FILE_PATH.test(path) && (await sendFile(req, res, path))) return
    if (!wantsScreen(req)) return next()
    if (!(await sendFile(req, res, '/index.html'))) res.status(503).type('text').send(NO_BUILD)
  })
}
