import { randomUUID } from 'node:crypto'
import mongoose from 'mongoose'
import { checkBackupVersion, readBackupFile, unusableBackup, writeBackupFile } from '../backupFile.js'

const { EJSON } = mongoose.mongo.BSON
const FORMAT = 'options-volume-chart/mongodb'
const STAGED = 'restoring_'
const INSERT_BYTES = 4 * 1024 * 1024

const toLine = (value) => `${EJSON.stringify(value, { relaxed: false })}\n`

// Not readline, which also ends a line at characters that a note may hold.
async function* linesOf(stream) {
  let rest = ''
  for await (const text of stream.setEncoding('utf8')) {
    const lines = (rest + text).split('\n')
    rest = lines.pop()
    yield* lines
  }
}

const isHeader = (line) => line?.startsWith(`{"format":"${FORMAT}"`)

/** A backup is gzipped lines of extended JSON: a header, then each document with its collection's name. */
export function createBackups(connection) {
  const { db } = connection
  const staged = (name) => db.collection(STAGED + name)
  const readVersion = async () => (await db.collection('schema').findOne({ _id: 'version' })).version

  async function collectionNames() {
    const collections = await db.listCollections({ type: 'collection' }, { nameOnly: true }).toArray()
    return collections
      .map(({ name }) => name)
      .filter((name) => !name.startsWith(STAGED) && !name.startsWith('system.'))
  }

  async function* dump(session) {
    yield toLine({ format: FORMAT, version: await readVersion() })
    for (const name of await collectionNames()) {
      for await (const document of db.collection(name).find({}, { session })) yield toLine({ name, document })
    }
  }

  async function load(stream) {
    const lines = linesOf(stream)
    const { value: header } = await lines.next()
    if (!isHeader(header)) throw new Error('it is not a backup of this MongoDB database')
    checkBackupVersion(EJSON.parse(header).version, await readVersion())

    let batch = { documents: [] }
    const flush = () => batch.documents.length > 0 && staged(batch.name).insertMany(batch.documents)
    for await (const line of lines) {
      const { name, document } = EJSON.parse(line, { relaxed: false })
      if (name !== batch.name || batch.bytes > INSERT_BYTES) {
        await flush()
        batch = { name, documents: [], bytes: 0 }
      }
      batch.documents.push(document)
      batch.bytes += line.length
    }
    await flush()
  }

  const dropStaged = (names) => Promise.all(names.map((name) => staged(name).drop()))

  async function stage(file, names) {
    await dropStaged(names)
    for (const name of names) await staged(name).createIndexes(await db.collection(name).indexes())
    await readBackupFile(file, load)
    await staged('epoch').updateOne({ _id: 'epoch' }, { $set: { value: randomUUID() } }, { upsert: true })
  }

  return {
    /** Every collection as of one moment, so servers can go on writing. */
    save: (file) =>
      connection
        .getClient()
        .withSession({ snapshot: true }, (session) => writeBackupFile(file, () => dump(session))),

    /** Replaces everything, under a new epoch. The whole file is loaded beside the data before any is replaced. */
    async restore(file) {
      const names = await collectionNames()
      await stage(file, names).catch(async (error) => {
        await dropStaged(names)
        throw unusableBackup(file, error)
      })
      for (const name of names) await staged(name).rename(name, { dropTarget: true })
    },
  }
}
