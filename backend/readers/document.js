// Tells text from JSON, and both from what a failed download leaves behind.
import { refuse } from '../errors.js'
import { checkJsonSize } from '../snapshots/limits.js'

const JSON_START = /^(\{|\[\s*[[{"\d\]])/
const PYTHON_NUMBER = /(?<=[\s:,[])(NaN|-?Infinity)(?=[\s,\]}])/g
const WEB_PAGE = /<(!doctype html|html|head|body|script|div|h1)\b/i
const XML_START = /^<(\?xml|[\w:]+(\s[^<>]*)?>\s*<)/
const ABOUT_OPTIONS = /option|strike|open.?int/i
// Where vendors and their gateways put a complaint, most telling first.
const COMPLAINT_KEYS =
  `finance optionChain fault errors error faultstring errmsg detail message Information Note`
    .split(' ')
    .concat('Error Message')
const WORDS_OF_COMPLAINT = [...COMPLAINT_KEYS, 'description', 'title']
const LONGEST_COMPLAINT = 160

/** A source's own words, short and on one line. They may echo the user's key, so nothing like one is kept. */
function inItsWords(text) {
  const start = text.length > LONGEST_COMPLAINT ? text.slice(0, LONGEST_COMPLAINT).replace(/\S*$/, '…') : text
  const safe = start.replace(/[\w+=-]{12,}/g, (word) => (/\d|^[A-Z]+$/.test(word) ? '…' : word))
  return JSON.stringify(safe.replace(/\s+/g, ' ').trim())
}

function complaintIn(value, depth = 0) {
  if (typeof value === 'string') return depth > 0 && !/^(success|ok)?$/i.test(value) ? value : null
  if (!value || depth > 4) return null
  if (Array.isArray(value)) return depth > 0 ? complaintIn(value[0], depth + 1) : null
  const keys = depth === 0 ? COMPLAINT_KEYS : WORDS_OF_COMPLAINT
  return keys.map((key) => complaintIn(value[key], depth + 1)).find(Boolean)
}

/** For JSON without contracts: refuses it with the source's own complaint, if it has one. */
export function checkNoComplaint(json) {
  const complaint = complaintIn(json)
  if (complaint) refuse(`it is an error reply instead of a chain: ${inItsWords(complaint)}`)
}

function parseJson(text) {
  checkJsonSize(text)
  // JSON Lines: a record a line.
  const isLines = /^\{.*\}\r?\n\{/.test(text.slice(0, 5000))
  try {
    return JSON.parse(isLines ? `[${text.trim().replace(/[\r\n]+/g, ',')}]` : text)
  } catch {
    // Python writes an empty cell as a bare NaN, and a change from zero as Infinity, which no figure that is read may be.
    const strict = text.replace(PYTHON_NUMBER, (word) => (word === 'NaN' ? 'null' : `"${word}"`))
    if (strict !== text) return parseJson(strict)
    const isUnrelated = !ABOUT_OPTIONS.test(text)
    return refuse('its JSON is damaged or cut off, so the download may be unfinished', { isUnrelated })
  }
}

/** `{ json }`, which is parsed when first read, or `{ text }`. */
export function openText(text, { name = '', fetchedAt }) {
  const content = text.trimStart()
  const start = content.slice(0, 1000)
  if (start === '') refuse('it is empty, so the download may have failed')
  if (start[0] === '<' && WEB_PAGE.test(start)) refuse('it is a web page, so the download failed')
  if (XML_START.test(start)) {
    const complaint = /<(?:message|faultstring)>([^<]+)</i.exec(start)?.[1]
    if (complaint) refuse(`it is an error reply in XML, so the download failed: ${inItsWords(complaint)}`)
    refuse('it is XML; download the chain as JSON or CSV')
  }
  if (JSON_START.test(start)) {
    let json
    return {
      get json() {
        return (json ??= parseJson(content))
      },
    }
  }
  if (/\.json(\.gz)?$/i.test(name) || (fetchedAt && !/[\r\n]/.test(start.trim())))
    refuse(`it is not JSON but ${inItsWords(start)}, so the download failed`)
  return { text }
}
