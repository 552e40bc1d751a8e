// How a phone on the same network reaches the backend.
import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'

const PRIVATE = /^(192\.168\.|10\.|172\.(1[6-9]|2\d|3[01])\.)/
// Containers, virtual machines and VPNs have private addresses that a phone on the Wi-Fi cannot reach.
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|utun|tun|tap|wg|tailscale)/i
const DEFAULT_PORT = '4747'

function networkAddress(interfaces) {
  return Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal, address }) => family === 'IPv4' && !internal && PRIVATE.test(address))?.address
}

/** Where the backend listens for a phone, from `os.networkInterfaces()` and the user's own `--host` and `--port`. */
export function phoneAddress(interfaces, { host = networkAddress(interfaces), port = DEFAULT_PORT } = {}) {
  if (!host) throw new Error('This machine has no local network address. Join the Wi-Fi, or pass --host.')
  const reachable = host === '0.0.0.0' ? phoneAddress(interfaces).host : host
  return { host, port, apiUrl: `http://${reachable}:${port}` }
}

/** An operator's token, short enough to type. It is kept in `file`, so that a phone asks for it only once. */
export function keptToken(file) {
  if (!existsSync(file)) {
    mkdirSync(dirname(file), { recursive: true })
    writeFileSync(file, randomBytes(9).toString('hex'), { mode: 0o600 })
  }
  return readFileSync(file, 'utf8')
}
