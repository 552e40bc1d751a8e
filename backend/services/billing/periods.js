/** The same time of day that many calendar months on; January 31 gives the end of February. */
export function addMonths(ms, months) {
  const date = new Date(ms)
  const day = date.getUTCDate()
  date.setUTCMonth(date.getUTCMonth() + months)
  if (date.getUTCDate() !== day) date.setUTCDate(0)
  return date.getTime()
}

/** The last unbroken stretch that these `{ startsAt, expiresAt }` cover, or null. */
export function latestPeriod(receipts) {
  let period = null
  for (const { startsAt, expiresAt } of receipts.toSorted((a, b) => a.startsAt - b.startsAt)) {
    if (period && startsAt <= period.expiresAt) period.expiresAt = Math.max(period.expiresAt, expiresAt)
    else period = { startsAt, expiresAt }
  }
  return period
}
