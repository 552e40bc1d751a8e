// Cboe's page writes its time with the browser's Intl, in the downloader's language. chrono's own locales miss
// many of those spellings (Italian, Swedish, Russian, Korean), so Intl itself says which date was written.
const LANGUAGES = `de de-AT fr es pt it nl ca sv da nb fi pl cs sk sl hr hu ro bg el ru uk et lv lt tr he
  ja zh-CN zh-TW ko vi id ms hi`.split(/\s+/)
const CLOCK = /(\d\d?) ?[:.h] ?(\d\d)/
const ZONE = /(?:gmt|utc)(?:[+-]\d\d?(?::\d\d)?)?|\b(?:[ecmp][sd]t|h[na]e)\b/
const FRENCH_ZONES = { hne: 'EST', hae: 'EDT' }
const MORNING = /\ba\. ?m\.|\bam\b|\bpg\b|上午|凌晨|清晨|早上|午前|오전|π\.μ\./
const AFTERNOON = /\bp\. ?m\.|\bpm\b|\bptg\b|下午|中午|晚上|傍晚|午後|오후|μ\.μ\./

const tidy = (text) => text.normalize('NFKC').replaceAll('−', '-').toLowerCase()

function findDate(text) {
  const year = /(?<!\d)20\d\d(?!\d)/.exec(text)?.[0]
  if (!year) return null
  const days = new Set(text.match(/(?<!\d)\d\d?(?!\d)/g)?.filter((day) => day >= 1 && day <= 31))
  const dates = [...days].flatMap((day) =>
    Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(year, month, day))),
  )
  for (const language of LANGUAGES) {
    const { format } = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' })
    const found = dates
      .map((date) => ({ date, spelling: tidy(format(date)) }))
      .find(({ spelling }) => text.includes(spelling) && !/\d/.test(text[text.indexOf(spelling) - 1] ?? ''))
    if (found) return found
  }
  return null
}

/** "10 novembre 2023 à 18:55 UTC−5" gives "11/10/2023 18:55 UTC-5"; null without a date, a clock and a zone. */
export function stampInEnglish(stamp) {
  const text = tidy(stamp)
  const zone = ZONE.exec(text)?.[0]
  const found = zone && findDate(text)
  const rest = found ? text.replace(found.spelling, ' ').replace(zone, ' ') : ''
  const clock = CLOCK.exec(rest)
  if (!clock) return null
  const half = AFTERNOON.test(rest) ? ' PM' : MORNING.test(rest) ? ' AM' : ''
  const date = found.date.toLocaleDateString('en-US', { timeZone: 'UTC' })
  return `${date} ${clock[1]}:${clock[2]}${half} ${FRENCH_ZONES[zone] ?? zone.toUpperCase()}`
}
