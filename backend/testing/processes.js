import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { fileURLToPath } from 'node:url'

export const CLI = fileURLToPath(new URL('../cli.js', import.meta.url))

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  const { port } = server.address()
  await once(server.close(), 'close')
  return port
}

export async function waitUntil(check, what, timeout = 60_000) {
  const deadline = Date.now() + timeout
  while (!(await check())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`)
    await sleep(25)
  }
}

/** Runs `serve` on a free loopback port until it is ready. The developer's own settings are kept out. */
export async function startServerProcess(args = ['--memory'], env = {}, cli = CLI) {
  const child = spawn(process.execPath, [cli, 'serve', '--port', '0', ...args], {
    env: { ...process.env, DATABASE_URL: '', FEED_TOKEN: '', NODE_ENV: 'development', ...env },
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text))

  let url
  await waitUntil(async () => {
    if (child.exitCode !== null) throw new Error(`The server stopped: ${output}`)
    url ??= /is at (\S+) /.exec(output)?.[1]
    return url && (await fetch(`${url}/ready`)).ok
  }, 'the server')

  async function stop(signal = 'SIGTERM') {
    if (child.kill(signal)) await once(child, 'exit')
  }
  return { url, port: Number(new URL(url).port), pid: child.pid, output: () => output, stop }
}
