const CELL_COUNT = 4

/** Each cell's `{ symbol, interval }`. A cell that was never set takes the list's next symbol not yet shown, or is null. */
export function fillCells(saved, symbols, interval) {
  const spare = symbols.filter((symbol) => !saved.some((cell) => cell?.symbol === symbol))
  return Array.from(
    { length: CELL_COUNT },
    (_, place) => saved[place] ?? (spare.length > 0 ? { symbol: spare.shift(), interval } : null),
  )
}
