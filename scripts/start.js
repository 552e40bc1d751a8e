import { ensureInstalled } from './lib/install.js'
import { serve } from './lib/serve.js'
import { ensureWebBuild } from './lib/webBuild.js'

ensureInstalled()
ensureWebBuild()
await serve(process.argv.slice(2))
