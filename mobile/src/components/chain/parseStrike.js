/** A typed strike, or null. A comma groups thousands in 4,450, and is the point of a European keypad in 102,5. */
export function parseStrike(text) {
  const typed = text.trim().replace(/^\$/, '')
  const plain = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(typed)
    ? typed.replace(/,/g, '')
    : typed.replace(',', '.')
  return (/^(\d+\.?\d*|\.\d+)$/.test(plain) && Number(plain)) || null
}
