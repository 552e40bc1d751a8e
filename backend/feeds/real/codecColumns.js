// Rows of numbers as bytes that deflate well. Prices are decimals on a tick, so they are counted in whole ticks, and
// each is written as its distance from a guess: the number above it, moved as those to its left have moved.
// A number that is no short decimal is written as it is.
const MAX_SCALE = 1e8
// Leaves a distance, with its sign and token, room in a double's 53 bits.
const MAX_UNITS = 2 ** 48
const NULL = 0
const VERBATIM = 1
const UNCHANGED = 2
const FIRST_DISTANCE = 3
const HEADER_BYTES = 32
const MAX_VALUE_BYTES = 9

/** `value` as a whole number of 1 / `scale`, or NaN unless dividing that gives the very same number back. */
function toUnits(value, scale) {
  const units = Math.floor(value * scale + 0.5)
  return units / scale === value && Math.abs(units) < MAX_UNITS ? units : NaN
}

const commonDivisor = (a, b) => (b === 0 ? a : commonDivisor(b, a % b))

/** The values are all, but for the odd ones, multiples of `tick` / `scale`. */
function measure(values) {
  let scale = 1
  let tick = 0
  for (let index = 0; index < values.length; index++) {
    const value = Math.abs(values[index])
    if (!(value > 0) || (index > 0 && value === values[index - 1])) continue
    let needed = scale
    let units = toUnits(value, needed)
    while (Number.isNaN(units) && needed < MAX_SCALE) units = toUnits(value, (needed *= 10))
    if (Number.isNaN(units)) continue
    if (needed > scale) tick *= needed / scale
    scale = needed
    if (tick !== 1 && !Number.isInteger(units / tick)) tick = commonDivisor(units, tick)
  }
  return { scale, tick: tick || 1 }
}

const guessFrom = (above, drift, left) => (Number.isNaN(above) ? left : above + Math.floor(drift + 0.5))
const nextDrift = (drift, move) => (Number.isNaN(move) ? drift : drift + (move - drift) * 0.25)

function writeVarint(bytes, offset, number) {
  while (number > 127) {
    const rest = Math.floor(number / 128)
    bytes[offset++] = number - rest * 128 + 128
    number = rest
  }
  bytes[offset] = number
  return offset + 1
}

/** `values` are rows of `width` numbers. */
export function packNumbers(values, width) {
  const { scale, tick } = measure(values)
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + values.length * MAX_VALUE_BYTES)
  let offset = 0
  for (const number of [values.length, width, scale, tick]) offset = writeVarint(bytes, offset, number)

  const rowAbove = new Float64Array(width).fill(NaN)
  for (let index = 0, column = 0, drift = 0, left = 0; index < values.length; index++, column++) {
    if (column === width) column = drift = 0
    const value = values[index]
    const above = rowAbove[column]
    const ticks = toUnits(value, scale) / tick
    if (ticks === above) bytes[offset++] = UNCHANGED
    else if (Number.isNaN(value)) bytes[offset++] = NULL
    else if (Number.isNaN(ticks)) offset = bytes.writeDoubleLE(value, writeVarint(bytes, offset, VERBATIM))
    else {
      const distance = ticks - guessFrom(above, drift, left)
      // 0, -1, 1, -2 and so on become 0, 1, 2, 3.
      offset = writeVarint(bytes, offset, FIRST_DISTANCE + Math.abs(2 * distance + 0.5) - 0.5)
      drift = nextDrift(drift, ticks - above)
      left = rowAbove[column] = ticks
    }
  }
  return bytes.subarray(0, offset)
}

/** Gives `{ values, width }`. */
export function unpackNumbers(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  let offset = 0
  function readVarint() {
    let number = 0
    let weight = 1
    for (; bytes[offset] > 127; weight *= 128) number += (bytes[offset++] - 128) * weight
    return number + bytes[offset++] * weight
  }

  const [length, width, scale, tick] = [readVarint(), readVarint(), readVarint(), readVarint()]
  const values = new Float64Array(length)
  const rowAbove = new Float64Array(width).fill(NaN)
  for (let index = 0, column = 0, drift = 0, left = 0; index < length; index++, column++) {
    if (column === width) column = drift = 0
    const token = readVarint()
    if (token >= FIRST_DISTANCE) {
      const above = rowAbove[column]
      const half = (token - FIRST_DISTANCE) / 2
      left = rowAbove[column] = guessFrom(above, drift, left) + (Number.isInteger(half) ? half : -half - 0.5)
      drift = nextDrift(drift, left - above)
    }
    if (token >= UNCHANGED) values[index] = (rowAbove[column] * tick) / scale
    else if (token === NULL) values[index] = NaN
    else {
      values[index] = view.getFloat64(offset, true)
      offset += Float64Array.BYTES_PER_ELEMENT
    }
  }
  return { values, width }
}
