import { INDICATORS, parameterProblems } from '@ovc/shared'

// Some regions' keypads have only a comma for the decimal point. In a whole number it is refused.
function readNumber(text, whole) {
  const plain = whole ? text.trim() : text.trim().replace(',', '.')
  return /^(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN
}

/** The indicator that a form's `texts` describe, with a problem or null for each field. It must differ from the `others`. */
export function readDraft(name, texts, others) {
  const { parameters } = INDICATORS[name]
  const indicator = { name, params: texts.map((text, place) => readNumber(text, parameters[place].whole)) }
  const problems = parameterProblems(indicator)
  const repeats = others.some(
    (other) => other.name === name && String(other.params) === String(indicator.params),
  )
  return { indicator, problems, repeats }
}
