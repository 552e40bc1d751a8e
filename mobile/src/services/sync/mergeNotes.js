import { compareVersions, fitsLength, LIMITS } from '@ovc/shared'

const isSameText = (a, b) => a.title === b.title && a.body === b.body && a.deleted === b.deleted

/** The fields of a new note that keeps this one's text. A title with no room for the mark is left whole. */
export function conflictCopy({ symbol, title, body, sentiment, trend }) {
  const marked = `${title} (conflict copy)`.trimStart()
  const heading = fitsLength(marked, LIMITS.noteTitle) ? { title: marked } : { title, isConflictCopy: true }
  return { symbol, ...heading, body, sentiment, trend }
}

/**
 * Merges two versions of a note that both began as `base`. Gives its `fields`. Where both changed the text, the
 * later wins and the other is the `spinOff`. Without a `base`, both count as changed.
 */
export function mergeNotes({ base = {}, mine, theirs }) {
  const [earlier, later] = [mine, theirs].sort(compareVersions)
  const isRewritten = (note) => !isSameText(note, base)
  const hasDeletion = mine.deleted || theirs.deleted
  const kept = hasDeletion || isRewritten(later) ? later : earlier
  const mark = (name) => (hasDeletion || later[name] !== base[name] ? later : earlier)[name]
  const losesText = !earlier.deleted && isRewritten(earlier) && !isSameText(earlier, kept)
  return {
    fields: { ...kept, sentiment: mark('sentiment'), trend: mark('trend') },
    // Named after the edit that it keeps, so two devices that both make the copy make the same note.
    spinOff: losesText ? { ...conflictCopy(earlier), id: earlier.lineage?.[0] } : null,
  }
}
