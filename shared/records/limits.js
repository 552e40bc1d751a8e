export const RECORD_KINDS = ['watchlists', 'notes', 'alerts']

export const SENTIMENTS = ['bullish', 'neutral', 'bearish']
export const TRENDS = ['up', 'sideways', 'down']
export const ALERT_CONDITIONS = ['above', 'below']
export const ALERT_STATES = ['active', 'triggered', 'cancelled']

export const LIMITS = {
  watchlists: 20,
  watchlistName: 40,
  watchlistSymbols: 100,
  notes: 5000,
  accountMegabytes: 16,
  noteTitle: 80,
  noteBody: 5000,
  lineage: 16,
  activeAlerts: 50,
  recordId: 100,
  email: 254,
  passwordMin: 8,
  passwordMax: 128,
  pushRecords: 1000,
  pushBytes: 2 * 1024 * 1024,
}

/** Text limits count characters, so an emoji is one and not two. */
export const fitsLength = (text, limit) =>
  text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit)

/** `text` and then `suffix`, with as much of `text` as fits the limit. */
export const withSuffix = (text, suffix, limit) =>
  (
    [...text]
      .slice(0, limit - suffix.length)
      .join('')
      .trimEnd() + suffix
  ).trimStart()
