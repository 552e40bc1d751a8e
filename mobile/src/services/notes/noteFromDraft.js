import { conflictCopy } from '@/src/services/sync/mergeNotes'

export const BLANK_NOTE = { title: '', body: '', sentiment: 'neutral', trend: 'sideways' }
const FIELDS = Object.keys(BLANK_NOTE)
const TEXT_FIELDS = ['title', 'body']

const pick = (note, names) => Object.fromEntries(names.map((name) => [name, note[name]]))
export const editableFields = (note) => pick(note, FIELDS)
export const changedFields = ({ base, fields }) => FIELDS.filter((name) => fields[name] !== base[name])

const hasText = (note) => TEXT_FIELDS.some((name) => note[name].trim() !== '')
const hasMark = ({ sentiment, trend }) => sentiment !== BLANK_NOTE.sentiment || trend !== BLANK_NOTE.trend

/** A sentiment or a trend alone makes a note, but not out of one whose text was wiped. */
export const isBlank = ({ base, fields }) => !hasText(fields) && (hasText(base) || !hasMark(fields))

/**
 * What to save for a draft, given its note as now `stored`. The draft's `base` is the note as the editor opened it.
 * If a sync has since deleted the note or changed the same text, the draft becomes a note of its own.
 */
export function noteFromDraft(draft, stored) {
  const { symbol, base, fields } = draft
  if (!stored) return { symbol, ...fields }
  const changed = changedFields(draft)
  const clashes = (name) => changed.includes(name) && ![base[name], fields[name]].includes(stored[name])
  return TEXT_FIELDS.some(clashes)
    ? conflictCopy({ symbol, ...fields })
    : { ...stored, ...pick(fields, changed), isConflictCopy: undefined }
}
