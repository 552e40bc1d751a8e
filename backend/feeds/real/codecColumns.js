// Tables of numbers as bits. Prices are decimals on a tick, so they are counted in whole ticks. A table lists the
// cells that differ from the one above, and writes each of those as its distance from a guess. Null, and a number
// that is no short decimal, are odd cells and are written as they are.
import { BitReader, BitWriter } from './codecBits.js'

const MAX_SCALE = 1e8
// Leaves a distance, with its sign, room in a double's 53 bits.
const MAX_UNITS = 2 ** 48
const SAME = 0
const COUNTED = 1
// The low bit says that a cell has changed.
const ODD = 3
// What a table's changed cells are given as exceptions to. Its twin is the table before it.
const NO_CELL = SAME
const EVERY_CELL = COUNTED
const TWINS_CELLS = 2

const writer = new BitWriter()

// Allocating a short array costs as much as packing it, so all tables share these.
const createSpace = (cells) => ({
  kinds: new Uint8Array(cells),
  twinKinds: new Uint8Array(cells),
  units: new Float64Array(cells),
  misses: new Float64Array(cells),
  numbers: new Float64Array(cells),
  ticks: new Float64Array(cells),
  above: new Float64Array(cells),
  scale: 1,
})
let space = createSpace(1)

let spare = new Float64Array()
let spareView = spare
function spareTable(length) {
  if (spare.length < length) spare = new Float64Array(length)
  if (spareView.length !== length) spareView = spare.subarray(0, length)
  return spareView
}

function startTable(length, index) {
  if (space.kinds.length < length) space = createSpace(length)
  if (index > 0) [space.kinds, space.twinKinds] = [space.twinKinds, space.kinds]
}

/** `value` as a whole number of 1 / `scale`, or NaN unless dividing that gives the very same number back. */
function toUnits(value, scale) {
  const units = Math.floor(value * scale + 0.5)
  return units / scale === value && Math.abs(units) < MAX_UNITS ? units : NaN
}

const commonDivisor = (a, b) => (b === 0 ? a : commonDivisor(b, a % b))
const withMultiple = (tick, units) =>
  tick === 1 || Math.floor(units / tick) * tick === units ? tick : commonDivisor(Math.abs(units), tick)

// The first row has nothing above it, and looks left.
const cellBefore = (cell, width) => (cell < width ? Math.max(0, cell - 1) : cell - width)

/** Sorts the cells into kinds, and finds the `scale` and `tick` of the counted ones. */
function survey(values, width) {
  const { kinds } = space
  let scale = 1
  let tick = 0
  let largest = 0
  let changed = 0
  for (let cell = 0; cell < values.length; cell++) {
    const value = values[cell]
    const before = values[cellBefore(cell, width)]
    kinds[cell] = SAME
    if (cell > 0 && (value === before || (Number.isNaN(value) && Number.isNaN(before)))) continue
    changed++
    let needed = scale
    let units = toUnits(value, needed)
    while (Number.isNaN(units) && !Number.isNaN(value) && needed < MAX_SCALE)
      units = toUnits(value, (needed *= 10))
    // A finer scale must still hold the numbers before this one.
    kinds[cell] = Number.isNaN(units) || largest * needed >= MAX_UNITS ? ODD : COUNTED
    if (kinds[cell] === ODD) continue
    if (Math.abs(value) > largest) largest = Math.abs(value)
    if (needed > scale) tick *= needed / scale
    scale = needed
    tick = withMultiple(tick, units)
  }
  return { scale, tick: tick || 1, changed }
}

/**
 * Turns the counted cells' `units` into `numbers`, their distances from a guess, or back. The guess is the number
 * above, moved as those to its left have moved, and off by as much as the twin's was, as far as that has held so far.
 */
function guessCells(length, width, hasTwin, isPacking) {
  const { kinds, twinKinds, units, misses, numbers, ticks, above } = space
  above.fill(NaN, 0, width)
  let left = 0
  let drift = 0
  let weight = 0
  let together = 0
  let alone = 0
  let count = 0
  for (let cell = 0, column = 0, inRow = 0; cell < length; cell++, column++) {
    if (column === width) {
      column = 0
      if (width > 1) drift = inRow = 0
    }
    if (kinds[cell] !== COUNTED) continue
    const twinMiss = hasTwin && twinKinds[cell] === COUNTED ? misses[cell] : 0
    const tick = ticks[column]
    const expected = (Number.isNaN(above[column]) ? left : above[column]) + drift
    const guess = expected + weight * twinMiss
    const guessedTicks = Math.abs(guess) < MAX_UNITS ? Math.floor(guess / tick + 0.5) : 0
    // Distances of 0, -1, 1, -2 and so on are the numbers 0, 1, 2, 3.
    if (isPacking) numbers[count] = Math.abs(2 * (units[cell] / tick - guessedTicks) + 0.5) - 0.5
    else
      units[cell] =
        (guessedTicks + ((numbers[count] + 0.5) * (1 - 2 * (numbers[count] & 1)) - 0.5) / 2) * tick
    left = above[column] = units[cell]

    const miss = (misses[cell] = count++ === 0 ? 0 : left - expected)
    drift += miss * (inRow < 3 ? 1 / ++inRow : 0.25)
    together = together * 0.99 + miss * twinMiss
    alone = alone * 0.99 + twinMiss * twinMiss
    if (count % 16 === 0 && alone > 0) weight = together / alone
  }
  return count
}

// These two put the gaps between the cells that they look for in `numbers`, and give their count.
function findExceptions(length, rule) {
  const { kinds, twinKinds, numbers } = space
  let count = 0
  for (let cell = 0, from = 0; cell < length; cell++) {
    if (((kinds[cell] ^ (rule === TWINS_CELLS ? twinKinds[cell] : rule)) & 1) === 0) continue
    numbers[count++] = cell - from
    from = cell + 1
  }
  return count
}

function findOddCells(length) {
  const { kinds, numbers } = space
  let count = 0
  for (let cell = 0, from = 0; cell < length; cell++) {
    if (kinds[cell] !== ODD) continue
    numbers[count++] = cell - from
    from = cell + 1
  }
  return count
}

function writeNumbers(count) {
  writer.whole(count)
  writer.list(space.numbers, count)
}

function readNumbers(reader, limit = Infinity) {
  const count = Math.min(reader.whole(), limit)
  reader.list(space.numbers, count)
  return count
}

function writeKinds(values, changed, hasTwin) {
  const { length } = values
  const followsTwin = hasTwin && findExceptions(length, TWINS_CELLS) < Math.min(changed, length - changed)
  const rule = followsTwin ? TWINS_CELLS : changed * 2 > length ? EVERY_CELL : NO_CELL
  writer.whole(rule)
  writeNumbers(findExceptions(length, rule))
  const odd = findOddCells(length)
  writeNumbers(odd)
  for (let index = 0, cell = -1; index < odd; index++) {
    const value = values[(cell += space.numbers[index] + 1)]
    writer.bits(Number.isNaN(value) ? 1 : 0, 1)
    if (!Number.isNaN(value)) writer.double(value)
  }
}

function readKinds(reader, values) {
  const { kinds, twinKinds, numbers } = space
  const rule = reader.whole()
  if (rule !== TWINS_CELLS) kinds.fill(rule, 0, values.length)
  else for (let cell = 0; cell < values.length; cell++) kinds[cell] = twinKinds[cell] & 1
  const exceptions = readNumbers(reader)
  for (let index = 0, cell = -1; index < exceptions; index++)
    kinds[(cell += (numbers[index] | 0) + 1)] ^= COUNTED
  const odd = readNumbers(reader)
  for (let index = 0, cell = -1; index < odd; index++) {
    kinds[(cell += (numbers[index] | 0) + 1)] = ODD
    values[cell] = reader.bits(1) ? NaN : reader.double()
  }
}

// A dear contract moves in larger ticks than a cheap one, which is worth saying in a table that moves a lot.
function writeTicks(length, width, { tick, changed }) {
  const { kinds, units, numbers, ticks } = space
  const columns = width > 1 && changed > 8 * width ? width : 0
  ticks.fill(tick, 0, width)
  for (let column = 0; column < columns; column++) {
    let own = 0
    for (let cell = column; cell < length && own !== tick; cell += width)
      if (kinds[cell] === COUNTED) own = withMultiple(own, units[cell])
    ticks[column] = own || tick
    numbers[column] = ticks[column] / tick - 1
  }
  writer.whole(tick)
  writeNumbers(columns)
}

function readTicks(reader, width) {
  space.ticks.fill(reader.whole(), 0, width)
  const columns = readNumbers(reader)
  for (let column = 0; column < columns; column++) space.ticks[column] *= space.numbers[column] + 1
}

function writeTable(values, width, index) {
  const { length } = values
  startTable(length, index)
  const { kinds, units } = space
  const surveyed = survey(values, width)
  const { scale } = surveyed
  for (let cell = 0; cell < length; cell++)
    if (kinds[cell] === COUNTED) units[cell] = Math.floor(values[cell] * scale + 0.5)
  writer.whole(scale)
  writeKinds(values, surveyed.changed, index > 0)
  writeTicks(length, width, surveyed)
  writeNumbers(guessCells(length, width, index > 0, true))
}

/** Reads a table as far as its first `cells`, for `valueAt` or `fillCells` to give. Odd cells go to `values`. */
function readTable(reader, values, width, index, cells) {
  startTable(values.length, index)
  space.scale = reader.whole()
  readKinds(reader, values)
  readTicks(reader, width)
  readNumbers(reader, cells)
  guessCells(cells, width, index > 0, false)
}

function valueAt(values, width, wanted) {
  const { kinds, units, scale } = space
  let cell = wanted
  while (kinds[cell] === SAME && cell > 0) cell = cellBefore(cell, width)
  return kinds[cell] === COUNTED ? units[cell] / scale : values[cell]
}

/** Fills in every `step`th cell from `first`, which must be all or one column. */
function fillCells(values, width, first, step) {
  const { kinds, units, scale } = space
  if (first < values.length) values[first] = valueAt(values, width, first)
  for (let cell = first + step; cell < values.length; cell += step) {
    if (kinds[cell] === COUNTED) values[cell] = units[cell] / scale
    else if (kinds[cell] === SAME) values[cell] = values[cellBefore(cell, width)]
  }
  return values
}

/** `tables` are Float64Arrays of one length, each rows of `width` numbers. Each helps to guess the next. */
export function packTables(tables, width) {
  for (const number of [tables.length, tables[0].length, width]) writer.whole(number)
  tables.forEach((values, index) => writeTable(values, width, index))
  return writer.take()
}

export function openTables(bytes) {
  const reader = new BitReader(bytes)
  return { reader, count: reader.whole(), length: reader.whole(), width: reader.whole() }
}

export function unpackTables(bytes) {
  const { reader, count, length, width } = openTables(bytes)
  return Array.from({ length: count }, (_, index) => {
    const values = new Float64Array(length)
    readTable(reader, values, width, index, length)
    return fillCells(values, width, 0, 1)
  })
}

/** One column of each table, as an array. */
export function unpackTablesAt(bytes, column) {
  const { reader, count, length, width } = openTables(bytes)
  const values = spareTable(length)
  return Array.from({ length: count }, (_, index) => {
    readTable(reader, values, width, index, length)
    fillCells(values, width, column, width)
    const cells = []
    for (let cell = column; cell < length; cell += width) cells.push(values[cell])
    return cells
  })
}

/** Reads no further than that cell of that table. */
export function unpackCell(bytes, table, cell) {
  const { reader, length, width } = openTables(bytes)
  const values = spareTable(length)
  for (let index = 0; index <= table; index++)
    readTable(reader, values, width, index, index < table ? length : cell + 1)
  return valueAt(values, width, cell)
}

// In a series' columns calls and puts take turns, and each side alone is a smooth ladder.
const placeOfRow = (row, length) => (row >> 1) + (row & 1) * ((length + 1) >> 1)

export function packColumn(column) {
  const { length } = column
  const bySide = spareTable(length)
  for (let row = 0; row < length; row++) bySide[placeOfRow(row, length)] = column[row]
  writer.whole(length)
  writeTable(bySide, 1, 0)
  return writer.take()
}

export function unpackColumn(bytes) {
  const reader = new BitReader(bytes)
  const length = reader.whole()
  const bySide = spareTable(length)
  readTable(reader, bySide, 1, 0, length)
  fillCells(bySide, 1, 0, 1)
  const column = new Float64Array(length)
  for (let row = 0; row < length; row++) column[row] = bySide[placeOfRow(row, length)]
  return column
}

/** Reads no further than that row. */
export function unpackRow(bytes, row) {
  const reader = new BitReader(bytes)
  const length = reader.whole()
  const place = placeOfRow(row, length)
  const bySide = spareTable(length)
  readTable(reader, bySide, 1, 0, place + 1)
  return valueAt(bySide, 1, place)
}
