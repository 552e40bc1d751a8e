// Cboe's page writes its time with the browser's Intl, in the downloader's language. chrono's own locales miss
// many of those spellings (Italian, Swedish, Russian, Korean), so Intl itself says which date was written.
import { makeDate, utcToDate } from '../../../shared/market/dates.js'
import { atClock } from '../moments.js'

const LANGUAGES =
  `en-GB de de-AT fr es pt it nl ca sv da nb fi pl cs sk sl hr hu ro bg el ru uk et lv lt tr he
  ja zh-CN zh-TW ko vi id ms hi`.split(/\s+/)
const CLOCK = /(\d\d?) ?[:.h] ?(\d\d)/
const ZONE = /(?:gmt|utc)(?: ?([+-])(\d\d?)(?::(\d\d))?)?|\b(?:e[sd]?t|h[na]e)\b/
// Hours from UTC. HNE and HAE are Canadian French; a plain ET follows New York's clock.
const ZONE_HOURS = { est: -5, hne: -5, edt: -4, hae: -4 }
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ')
const US_DATE = new RegExp(`^ ?(${MONTHS.join('|')})[a-z]* (\\d\\d?),? (20\\d\\d)`)
const MORNING = /a\. ?m\.|(?<![a-z])am\b|\bpg\b|上午|凌晨|清晨|早上|午前|오전|π\.μ\./
const AFTERNOON = /p\. ?m\.|(?<![a-z])pm\b|\bptg\b|下午|中午|晚上|傍晚|午後|오후|μ\.μ\./

const tidy = (text) => text.normalize('NFKC').replaceAll('−', '-').toLowerCase()

// The usual spelling, read without the cost of loading a language.
function findUsDate(text) {
  const [spelling, month, day, year] = US_DATE.exec(text) ?? []
  const date = spelling && makeDate(year, MONTHS.indexOf(month) + 1, day)
  return date && Number(date.slice(8)) === Number(day) ? { date, spelling } : null
}

function findForeignDate(text) {
  const year = /(?<!\d)20\d\d(?!\d)/.exec(text)?.[0]
  if (!year) return null
  const days = new Set(text.match(/(?<!\d)\d\d?(?!\d)/g)?.filter((day) => day >= 1 && day <= 31))
  const dates = [...days].flatMap((day) =>
    Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(year, month, day))),
  )
  for (const language of LANGUAGES) {
    const { format } = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: 'UTC' })
    const found = dates
      .map((date) => ({ date: utcToDate(date), spelling: tidy(format(date)) }))
      .find(({ spelling }) => text.includes(spelling) && !/\d/.test(text[text.indexOf(spelling) - 1] ?? ''))
    if (found) return found
  }
  return null
}

function offsetOf([name, sign, hours = 0, minutes = 0]) {
  if (name === 'et') return null
  return name in ZONE_HOURS ? ZONE_HOURS[name] * 60 : (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes))
}

/** The moment in "10 novembre 2023 à 18:55 UTC−5"; null without a date, a clock and a zone. */
export function parseCboeStamp(stamp) {
  const text = tidy(stamp)
  const zone = ZONE.exec(text)
  const found = zone && (findUsDate(text) ?? findForeignDate(text))
  const rest = found ? text.replace(found.spelling, ' ').replace(zone[0], ' ') : ''
  const [hour, minute] = CLOCK.exec(rest)?.slice(1).map(Number) ?? []
  if (!(hour < 24 && minute < 60)) return null
  const hourOfDay = AFTERNOON.test(rest) ? (hour % 12) + 12 : MORNING.test(rest) ? hour % 12 : hour
  return { ...atClock(found.date, hourOfDay * 60 + minute, offsetOf(zone)), zoned: true, isMidnight: false }
}
