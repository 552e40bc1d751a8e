import { ensureInstalled } from './lib/install.js'
import { loadSettings, serve } from './lib/serve.js'
import { ensureWebBuild } from './lib/webBuild.js'

ensureInstalled()
ensureWebBuild()
await loadSettings()
await serve(process.argv.slice(2))
