import { randomUUID } from 'node:crypto'

const INDEXES = {
  users: [{ key: { email: 1 }, unique: true, sparse: true }],
  sessions: [{ key: { userId: 1 } }, { key: { expiresAt: 1 } }],
  attempts: [{ key: { resetAt: 1 } }],
  receipts: [{ key: { userId: 1 } }],
  user_records: [
    { key: { userId: 1, kind: 1, id: 1 }, unique: true },
    { key: { userId: 1, counter: 1 } },
    { key: { userId: 1, kind: 1, takesSlot: 1 } },
  ],
}

export async function createUserCollections({ db }) {
  await Promise.all(
    Object.entries(INDEXES).map(([name, indexes]) => db.collection(name).createIndexes(indexes)),
  )
  await db
    .collection('epoch')
    .updateOne({ _id: 'epoch' }, { $setOnInsert: { value: randomUUID() } }, { upsert: true })
}
