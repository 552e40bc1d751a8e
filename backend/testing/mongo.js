import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import mongoose from 'mongoose'
import { freePort, waitUntil } from './processes.js'

export const hasMongod = () => spawnSync('mongod', ['--version']).status === 0

async function becomePrimary(port) {
  const client = new mongoose.mongo.MongoClient(`mongodb://127.0.0.1:${port}/?directConnection=true`)
  const admin = client.db('admin')
  if (!(await admin.command({ hello: 1 })).setName) {
    const members = [{ _id: 0, host: `127.0.0.1:${port}` }]
    await admin.command({ replSetInitiate: { _id: 'test', members } }).catch((error) => {
      if (error.codeName !== 'AlreadyInitialized') throw error
    })
  }
  await waitUntil(async () => (await admin.command({ hello: 1 })).isWritablePrimary, 'a MongoDB primary')
  await client.close()
}

/** A one-node replica set on loopback. `halt` and `resume` take it down and up with its data kept. */
export async function startMongo() {
  const folder = mkdtempSync(join(tmpdir(), 'ovc-mongo-'))
  const port = await freePort()
  const flags = ['--replSet', 'test', '--bind_ip', '127.0.0.1', '--nounixsocket']
  let child

  async function resume() {
    child = spawn('mongod', [...flags, '--port', String(port), '--dbpath', folder], { stdio: 'ignore' })
    await becomePrimary(port)
  }
  async function halt() {
    if (child.kill('SIGKILL')) await once(child, 'exit')
  }
  async function stop() {
    await halt()
    rmSync(folder, { recursive: true })
  }

  await resume()
  return { url: `mongodb://127.0.0.1:${port}`, halt, resume, stop }
}
