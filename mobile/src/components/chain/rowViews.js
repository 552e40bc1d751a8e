import { intrinsicValue, lowerBound, parityAt, valueContract } from '@ovc/shared'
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

/** A function from a strike to all that its row shows, as plain data, or null. Each is valued on first use. */
export function rowViews(model, columns, types) {
  const views = new Map()
  return (strike) => {
    if (model && !views.has(strike)) {
      const index = lowerBound(model.strikes, strike)
      views.set(strike, model.strikes[index] === strike ? rowView(model, index, columns, types) : null)
    }
    return views.get(strike) ?? null
  }
}

export const looksTheSame = (a, b) =>
  a === b || (a.strike === b.strike && JSON.stringify(a) === JSON.stringify(b))

/** The prices that moved between two `rowViews` in the rows `[first, end)`, as `[{ index, type, column, up }]`. */
export function priceMoves(viewBefore, viewAfter, strikes, { first, end }) {
  const moves = []
  for (let index = first; index < end; index++) {
    for (const type of ['call', 'put']) {
      const before = viewBefore(strikes[index])?.[type]
      const after = viewAfter(strikes[index])[type]
      // The same strike of another expiry is another contract.
      if (!before || before.contractSymbol !== after.contractSymbol) continue
      after.cells.forEach(({ price }, column) => {
        const earlier = before.cells[column].price
        if (price != null && earlier != null && price !== earlier)
          moves.push({ index, type, column, up: price > earlier })
      })
    }
  }
  return moves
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
