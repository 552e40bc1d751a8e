/** A typed strike, or null. A comma groups thousands in 4,450, and is the point of a European keypad in 102,5. */
export function parseStrike(text) {
  const typed = text.trim().replace(/^\$/, '')
  const plain = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/.test(typed)
    ? typed.replace(/,/g, '')
    : typed.replace(',', '.')
  return (/^(\d+\.?\d*|\.\d+)$/.test(plain) && Number(plain)) || null
}

/** The size of a typed delta, or null. Traders write the same put's as 30, 30%, 0.3 or −0.30. */
export function parseDelta(text) {
  const [, digits, percent] = /^[-−+]?([^%]*)(%?)$/.exec(text.trim()) ?? []
  const size = digits && parseStrike(digits)
  if (!size || size >= 100) return null
  return size >= 1 || percent ? size / 100 : size
}
