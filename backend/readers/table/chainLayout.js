// Which columns describe which contract of a row: one contract, or a call and a put side by side.
import { refuse } from '../../errors.js'

const FIGURES = ['bid', 'ask', 'last', 'volume', 'openInterest', 'iv']

function middleOf(fields, counts) {
  const [left, right] = counts.map(({ index }) => index)
  const strike = fields.strike?.[0].index
  return strike > left && strike < right ? strike : (left + right) / 2
}

function namesPutsFirst(named, middle) {
  const [{ side, index }] = named
  // Where only one side is named, being named first says nothing of its place.
  const isLeft = named.some((column) => column.side !== side) || index < middle
  return isLeft === (side === 'put')
}

// Calls are on the left, unless the header or the title above it names the puts first.
function typesLeftToRight({ fields, titles }, middle) {
  const named = Object.values(fields)
    .flat()
    .filter(({ side }) => side)
    .sort((a, b) => a.index - b.index)
  const above = titles.at(-1)?.filter((cell) => /^\s*(call|put)s?\s*$/i.test(cell)) ?? []
  const putsFirst =
    named.length > 0 ? namesPutsFirst(named, middle) : above.length > 1 && /put/i.test(above[0])
  return putsFirst ? ['put', 'call'] : ['call', 'put']
}

function checkSidesApart(fields) {
  const pairs = FIGURES.map((field) => fields[field] ?? []).filter(
    (list) => list.length > 1 && !list.some(({ side }) => side),
  )
  const ends = pairs.map(([left]) => left.index)
  const starts = pairs.map(([, right]) => right.index)
  if (pairs.some((list) => list.length > 2) || Math.max(...ends) > Math.min(...starts)) {
    refuse(
      'its columns do not show which are for calls and which for puts; name them "Call Volume", "Put Volume" and so on',
    )
  }
}

function sideColumns(fields, middle, type, place) {
  const columns = { typeByPlace: type }
  for (const [field, all] of Object.entries(fields)) {
    const unnamed = all.filter(({ side }) => !side)
    const isShared = !FIGURES.includes(field) && field !== 'type'
    const isOwn = ({ index }) => isShared || Number(index > middle) === place
    columns[field] =
      all.find(({ side }) => side === type) ?? (unnamed.length > 1 ? unnamed[place] : unnamed.find(isOwn))
  }
  return columns
}

/** For each contract in a row, its column of each field, and the `typeByPlace` that its side stands for. */
export function chainLayout(table) {
  const { fields } = table
  if (!fields.openInterest) refuse('it has no open interest column; add one, and export the chain again')
  // Beside "Call Volume" and "Put Volume", a plain "Volume" is their total or the stock's.
  const [volumes, interests] = [fields.volume ?? [], fields.openInterest].map((all) =>
    all.filter(({ side }) => side).length === 2 ? all.filter(({ side }) => side) : all,
  )
  if ((volumes.length > 0 && volumes.length !== interests.length) || interests.length > 2) {
    refuse('each contract needs one volume column and one open interest column')
  }
  if (interests.length === 1) {
    const columns = Object.entries(fields).map(([field, all]) => [
      field,
      all.find(({ side }) => !side) ?? all[0],
    ])
    return [{ ...Object.fromEntries(columns), typeByPlace: (volumes[0] ?? interests[0]).side }]
  }
  checkSidesApart(fields)
  const middle = middleOf(fields, volumes.length > 0 ? volumes : interests)
  return typesLeftToRight(table, middle).map((type, place) => sideColumns(fields, middle, type, place))
}
