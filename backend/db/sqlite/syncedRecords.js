const COLUMNS = 'kind, counter, amended, body'

const toRow = ({ amended, body, ...row }) => ({
  ...row,
  amended: JSON.parse(amended),
  record: JSON.parse(body),
})

/** Synced records. A row is `{ kind, record, amended, counter }`, where `counter` is the user's at its last write. */
export function createRecordStore(db) {
  const selectPosition = db.prepare('SELECT value AS epoch, counter FROM epoch, users WHERE id = ?')
  const selectChanges = db.prepare(
    `SELECT ${COLUMNS} FROM user_records WHERE user_id = ? AND counter > ? AND counter <= ? ORDER BY counter LIMIT ?`,
  )
  const selectInvolved = db.prepare(
    `SELECT ${COLUMNS} FROM user_records
       WHERE user_id = :userId AND kind = :kind AND id IN (SELECT value FROM json_each(:ids))
     UNION SELECT ${COLUMNS} FROM user_records INDEXED BY user_records_in_slots
       WHERE user_id = :userId AND kind = :kind AND takes_slot`,
  )
  const upsert = db.prepare('INSERT OR REPLACE INTO user_records VALUES (?, ?, ?, ?, ?, ?, ?)')
  const selectInUse = db
    .prepare(
      'SELECT body FROM user_records INDEXED BY user_records_in_slots WHERE kind = ? AND takes_slot LIMIT ?',
    )
    .pluck()
  const selectUser = db.prepare(
    'SELECT counter, note_count AS notes, record_bytes AS bytes FROM users WHERE id = ?',
  )
  const updateUser = db.prepare(
    'UPDATE users SET counter = :counter, note_count = :notes, record_bytes = :bytes WHERE id = :userId',
  )

  const update = db.transaction((userId, idsByKind, decide) => {
    const user = selectUser.get(userId)
    if (!user) return null
    let { counter } = user
    const rows = Object.entries(idsByKind).flatMap(([kind, ids]) =>
      selectInvolved.all({ userId, kind, ids: JSON.stringify(ids) }).map(toRow),
    )
    const decision = decide(rows, { notes: user.notes, bytes: user.bytes })
    for (const { kind, record, takesSlot, amended } of decision.writes) {
      upsert.run(
        userId,
        kind,
        record.id,
        ++counter,
        Number(takesSlot),
        JSON.stringify(amended),
        JSON.stringify(record),
      )
    }
    if (decision.writes.length > 0) updateUser.run({ ...decision.usage, counter, userId })
    return decision
  })

  return {
    /** `{ epoch, counter }`; null for a user who is gone. */
    position: async (userId) => selectPosition.get(userId) ?? null,

    /** Any user's records of this kind that take a slot: live watchlists, or active alerts. */
    inUse: async (kind, limit) => selectInUse.all(kind, limit).map((body) => JSON.parse(body)),

    changes: async (userId, { after, upTo, limit }) =>
      selectChanges.all(userId, after, upTo, limit).map(toRow),

    /**
     * In one transaction: reads the rows with these ids and those of the same kinds that take a slot, and stores
     * the `writes` and `usage` of `decide(rows, usage)`, which may run more than once. `usage` is the user's
     * `{ notes, bytes }`. Gives the decision; null for a user who is gone.
     */
    update: async (userId, idsByKind, decide) => update.immediate(userId, idsByKind, decide),
  }
}
