import { intrinsicValue, parityAt, valueContract } from '@ovc/shared'
import { MISSING } from '@/src/utils/format'

const NO_CELL = { text: MISSING, faint: true }

function rowView({ rows, inputs, spot, maxPain, peaks }, index, columns, types) {
  const row = rows[index]
  const parity = parityAt(row, inputs)
  // Without a forward the series is adjusted, and the share price does not say what is in the money.
  const shaded = spot > 0 && inputs.forward !== null

  function sideView(type) {
    const contract = row[type]
    const figures = { contract, values: valueContract(contract, inputs), parity, peaks }
    return {
      contractSymbol: contract?.contractSymbol ?? null,
      inTheMoney: shaded && intrinsicValue({ type, strike: row.strike }, spot) > 0,
      cells: columns.map((column) => (contract ? column.cell(figures) : NO_CELL)),
    }
  }

  const view = { strike: row.strike, isMaxPain: row.strike === maxPain }
  for (const type of types) view[type] = sideView(type)
  return view
}

/** A function from a row's index to all that the row shows, as plain data. Each is valued on first use. */
export function rowViews(model, columns, types) {
  const views = []
  return (index) => (views[index] ??= rowView(model, index, columns, types))
}

export const looksTheSame = (a, b) =>
  a === b || (a.strike === b.strike && JSON.stringify(a) === JSON.stringify(b))

/** The prices that moved between two views of one side, as `[{ column, up }]`. Another contract has none. */
export function priceMoves(before, after) {
  if (before.contractSymbol !== after.contractSymbol) return []
  return after.cells.flatMap(({ price }, column) => {
    const earlier = before.cells[column].price
    return price != null && earlier != null && price !== earlier ? [{ column, up: price > earlier }] : []
  })
}

/** One side of a row, for a screen reader. */
export function spokenSide(view, type, columns) {
  const { contractSymbol, inTheMoney, cells } = view[type]
  const name = `${view.strike} ${type}`
  if (!contractSymbol) return `${name}, not listed`
  const figures = cells.map(
    ({ text, flag }, index) =>
      `${columns[index].name} ${text === MISSING ? 'none' : text}${flag ? flag.replace('>', ' above') : ''}`,
  )
  return `${name}, ${inTheMoney ? 'in the money, ' : ''}${figures.join(', ')}`
}
