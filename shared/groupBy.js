/** Map.groupBy, which Node 20 and Hermes lack. */
export function groupBy(items, keyOf) {
  const groups = new Map()
  let lastKey
  let group
  for (const item of items) {
    const key = keyOf(item)
    // Most input comes in runs of one key.
    if (!group || key !== lastKey) group = groups.get((lastKey = key))
    if (group) group.push(item)
    else groups.set(key, (group = [item]))
  }
  return groups
}
