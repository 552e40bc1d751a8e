import { spawn } from 'node:child_process'
import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'
import { ensureInstalled } from './lib/install.js'
import { phoneAddress } from './lib/phoneAddress.js'
import { MOBILE, toolEnv } from './lib/run.js'
import { serve } from './lib/serve.js'

const flags = process.argv.slice(2)
const { values } = parseArgs({
  args: flags,
  strict: false,
  options: { host: { type: 'string' }, port: { type: 'string' } },
})

try {
  const { host, port, apiUrl } = phoneAddress(networkInterfaces(), values)
  ensureInstalled()
  await serve([...flags, '--host', host, '--port', port])
  const env = toolEnv({ EXPO_PUBLIC_API_URL: apiUrl })
  spawn('expo start', { cwd: MOBILE, env, shell: true, stdio: 'inherit' }).on('exit', (status) =>
    process.exit(status),
  )
} catch (error) {
  console.error(`error: ${error.message}`)
  process.exit(1)
}
