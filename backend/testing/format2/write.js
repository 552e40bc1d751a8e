// Writes this folder's backups and replies with the release that stored format 2. Needs mongod.
//   node backend/testing/format2/write.js CHECKOUT_OF_1.0.0/backend/cli.js
import { execFileSync } from 'node:child_process'
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'
import { gzipSync } from 'node:zlib'
import { startMongo } from '../mongo.js'
import { startServerProcess } from '../processes.js'
import { ACCOUNT, FILES, NOTE, PUSHES, REQUESTS } from './inputs.js'

const cli = resolve(process.argv[2])
const beside = (name) => fileURLToPath(new URL(name, import.meta.url))
const scratch = mkdtempSync(join(tmpdir(), 'ovc-format2-'))
const files = join(scratch, 'files')
mkdirSync(files)
for (const [name, text] of Object.entries(FILES)) writeFileSync(join(files, name), text)

async function write(backup, args, env) {
  const server = await startServerProcess(
    [...args, '--sandbox', '--files', files],
    { ...env, FEED_TOKEN: 'feed' },
    cli,
  )
  async function call(method, path, token, body) {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' }
    const reply = await (
      await fetch(server.url + path, { method, headers, body: JSON.stringify(body) })
    ).json()
    if (!reply.success) throw new Error(`${path}: ${reply.message}`)
    return reply
  }
  const replies = {}
  try {
    for (const body of PUSHES) await call('POST', '/feed', 'feed', body)
    const { token } = await call('POST', '/auth/signup', '', ACCOUNT)
    await call('POST', '/billing/verify', token, { store: 'sandbox', transactionId: 'first' })
    await call('PUT', '/sync', token, { notes: [NOTE] })
    for (const path of REQUESTS) replies[path] = await call('GET', path, token)
  } finally {
    await server.stop()
  }
  rmSync(beside(backup), { force: true })
  execFileSync(process.execPath, [cli, 'backup', beside(backup), ...args], {
    env: { ...process.env, ...env },
  })
  return replies
}

const mongo = await startMongo()
try {
  await write('mongodb.gz', [], { DATABASE_URL: `${mongo.url}/format2?replicaSet=test` })
  const replies = await write('sqlite.gz', ['--data-dir', scratch], { DATABASE_URL: '' })
  writeFileSync(beside('replies.json.gz'), gzipSync(JSON.stringify(replies)))
} finally {
  await mongo.stop()
  rmSync(scratch, { recursive: true })
}
