/**
 * Above 0 when version `a` of a record beats `b`, and 0 only when they are the same: the later stamp wins, then
 * the tombstone, then the greater JSON. Both must have been through `cleanRecord`.
 */
export function compareVersions(a, b) {
  const order = Date.parse(a.updatedAt) - Date.parse(b.updatedAt) || a.deleted - b.deleted
  if (order !== 0) return order
  const [first, second] = [JSON.stringify(a), JSON.stringify(b)]
  return Number(first > second) - Number(first < second)
}

/** The stamp for an edit at `now` ms. It always beats the version that it replaces, whatever the clock says. */
export const nextStamp = (now, previous) =>
  new Date(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now).toISOString()
