import { spawn } from 'node:child_process'
import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'
import { ensureInstalled } from './lib/install.js'
import { keptToken, phoneAddress } from './lib/phoneAccess.js'
import { MOBILE, ROOT, toolEnv } from './lib/run.js'
import { loadSettings, serve } from './lib/serve.js'

const flags = process.argv.slice(2)
const { values } = parseArgs({
  args: flags,
  strict: false,
  options: { host: { type: 'string' }, port: { type: 'string' } },
})

try {
  const { host, port, apiUrl } = phoneAddress(networkInterfaces(), values)
  ensureInstalled()
  await loadSettings()
  const madeToken = process.env.FEED_TOKEN ? null : keptToken(join(ROOT, '.cache', 'phone-token'))
  process.env.FEED_TOKEN ??= madeToken
  await serve([...flags, '--host', host, '--port', port])
  console.log(`To add real data, give the app's Data screen this token: ${madeToken ?? 'your FEED_TOKEN'}`)

  const env = toolEnv({ EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', FEED_TOKEN: undefined })
  spawn('expo start --dev-client', { cwd: MOBILE, env, shell: true, stdio: 'inherit' }).on('exit', (status) =>
    process.exit(status),
  )
} catch (error) {
  console.error(`error: ${error.message}`)
  process.exit(1)
}
