import { ensureInstalled } from './lib/install.js'
import { ensureWebBuild } from './lib/webBuild.js'

// As `prepare` this runs inside an install that is still under way.
if (process.env.npm_lifecycle_event !== 'prepare') ensureInstalled()
ensureWebBuild()
