import pLimit from 'p-limit'
import { listRecords, removeRecord, saveRecord, saveRecords } from './device'

const KIND = 'watchlists'

/** Two devices can give two lists one `order`; their ids then settle it, the same way on both. */
export const inListOrder = (lists) => [...lists].sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1))

/** `to` is 'top', 'up' or 'down'. */
function moved(items, item, to) {
  const from = items.indexOf(item)
  if (from < 0) return items
  const rest = items.filter((other) => other !== item)
  rest.splice({ top: 0, up: Math.max(0, from - 1), down: from + 1 }[to], 0, item)
  return rest
}

// Each edit starts from what the one before it stored, so quick taps never undo each other.
const inTurn = pLimit(1)
const withLists =
  (edit) =>
  (...input) =>
    inTurn(async () => edit(inListOrder(await listRecords(KIND)), ...input))

const editSymbols =
  (edit) =>
  (id, ...input) =>
    saveRecord(KIND, { id, update: ({ symbols }) => ({ symbols: edit(symbols, ...input) }) })

export const createList = withLists((lists, name, symbols = []) =>
  saveRecord(KIND, { name, symbols, order: (lists.at(-1)?.order ?? -1) + 1 }),
)

export const renameList = (id, name) => saveRecord(KIND, { id, update: () => ({ name }) })
export const deleteList = (id) => removeRecord(KIND, id)

export const moveList = withLists((lists, id, to) => {
  const ids = lists.map((list) => list.id)
  return saveRecords(
    KIND,
    moved(ids, id, to).map((listId, order) => ({ id: listId, order })),
  )
})

const addSymbol = editSymbols((symbols, symbol) => [...symbols, symbol])
export const removeSymbol = editSymbols((symbols, symbol) => symbols.filter((other) => other !== symbol))
export const moveSymbol = editSymbols(moved)

export const toggleSymbol = ({ id, symbols }, symbol) =>
  symbols.includes(symbol) ? removeSymbol(id, symbol) : addSymbol(id, symbol)
