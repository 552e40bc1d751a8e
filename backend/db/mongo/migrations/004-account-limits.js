export async function addAccountLimits({ db }) {
  const [users, sessions, records] = ['users', 'sessions', 'user_records'].map((name) => db.collection(name))
  // A restore replaces only the collections that exist.
  await db.collection('deleted_users').createIndex({ _id: 1 })
  await records.createIndex({ kind: 1 }, { partialFilterExpression: { takesSlot: true } })

  for await (const { _id: userId, email } of users.find()) {
    // Nobody can become a guest again whose token is gone.
    if (!email && !(await sessions.findOne({ userId }))) {
      await records.deleteMany({ userId })
      await users.deleteOne({ _id: userId })
      continue
    }
    const usage = { notes: 0, bytes: 0 }
    for await (const { kind, body, amended } of records.find({ userId })) {
      usage.notes += Number(kind === 'notes' && !JSON.parse(body).deleted)
      usage.bytes += Buffer.byteLength(body) + 56 * amended.length
    }
    await users.updateOne({ _id: userId }, { $set: { usage } })
  }
}
