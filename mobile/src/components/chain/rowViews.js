import { intrinsicValue, lowerBound, parityAt, priceBreakdown, valueContract } from '@ovc/shared'
import { MISSING } from '@/src/utils/format'
import { chainModel, modelInputs } from './chainModel'
import { oldQuoteLabel, quotedPrices } from './figures'

const NO_CELL = { text: MISSING, faint: true }

const spokenCell = ({ text, said }, { name }) =>
  `${name} ${text === MISSING ? 'none' : text}${said ? ` ${said}` : ''}`

function rowView(chain, row, { columns, types, earlyExercise }) {
  const model = chainModel(chain)
  const inputs = modelInputs(chain, earlyExercise)
  const { strike } = row
  const parity = parityAt(row, model.inputs)

  function sideView(type) {
    const contract = row[type]
    const inTheMoney =
      model.shadedAgainst !== null && intrinsicValue({ type, strike }, model.shadedAgainst) > 0
    if (!contract) {
      const cells = columns.map(() => NO_CELL)
      return { contractSymbol: null, inTheMoney, cells, spoken: `${strike} ${type}, not listed` }
    }
    const figures = {
      contract,
      quote: quotedPrices(contract),
      quotedAt: oldQuoteLabel(contract, chain),
      parts: priceBreakdown(contract, model.inputs),
      values: valueContract(contract, inputs),
      inputs,
      parity,
      peaks: model.peaks,
    }
    const cells = columns.map((column) => column.cell(figures))
    const words = cells.map((cell, index) => spokenCell(cell, columns[index])).join(', ')
    return {
      contractSymbol: contract.contractSymbol,
      inTheMoney,
      cells,
      spoken: `${strike} ${type}, ${inTheMoney ? 'in the money, ' : ''}${words}`,
    }
  }

  const view = { strike, isMaxPain: strike === model.maxPain }
  for (const type of types) view[type] = sideView(type)
  return view
}

/**
 * A function from a strike to all that its row shows, as plain data, or null. Each is valued on first use.
 * `shown` is `{ columns, types, earlyExercise }`.
 */
export function rowViews(chain, shown) {
  const views = new Map()
  return (strike) => {
    if (chain && !views.has(strike)) {
      const { rows, strikes } = chainModel(chain)
      const row = rows[lowerBound(strikes, strike)]
      views.set(strike, row?.strike === strike ? rowView(chain, row, shown) : null)
    }
    return views.get(strike) ?? null
  }
}

// What is spoken holds every text and flag, and the shading.
const sideLooksTheSame = (a, b) =>
  a === b ||
  (a.spoken === b.spoken &&
    a.contractSymbol === b.contractSymbol &&
    a.cells.every(({ bar }, index) => bar === b.cells[index].bar))

/** For two views with the same columns and sides. */
export const looksTheSame = (a, b) =>
  a.isMaxPain === b.isMaxPain && sideLooksTheSame(a.call, b.call) && sideLooksTheSame(a.put, b.put)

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
