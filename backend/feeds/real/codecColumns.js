// Numbers as bytes that deflate well. Prices are decimals on a tick, so a column is counted in whole ticks, and
// each value is written as its distance from a guess. A value that is no short decimal is written as it is.
const MAX_DIGITS = 8
// Leaves a distance, with its sign and token, room in a double's 53 bits.
const MAX_UNITS = 2 ** 48
const [NULL, VERBATIM, UNCHANGED, FIRST_DISTANCE] = [0, 1, 2, 3]
const HEADER_BYTES = 32
const MAX_VALUE_BYTES = 9

/** `value` as a whole number of 1 / `scale`, or NaN unless dividing that gives the very same double back. */
function toUnits(value, scale) {
  const units = Math.floor(value * scale + 0.5)
  return Object.is(units / scale, value) && Math.abs(units) < MAX_UNITS ? units : NaN
}

function scaleOf(values) {
  let scale = 1
  for (let index = 0; index < values.length; index++) {
    const value = values[index]
    if (Number.isNaN(value)) continue
    let needed = scale
    while (needed <= 10 ** MAX_DIGITS && Number.isNaN(toUnits(value, needed))) needed *= 10
    if (needed <= 10 ** MAX_DIGITS) scale = needed
  }
  return scale
}

const commonDivisor = (a, b) => (b === 0 ? a : commonDivisor(b, a % b))

function tickOf(values, scale) {
  let tick = 0
  for (let index = 0; index < values.length && tick !== 1; index++) {
    const units = Math.abs(toUnits(values[index], scale))
    if (units > 0 && !Number.isInteger(units / tick)) tick = commonDivisor(units, tick)
  }
  return tick || 1
}

function writeVarint(bytes, offset, number) {
  while (number > 127) {
    const rest = Math.floor(number / 128)
    bytes[offset++] = number - rest * 128 + 128
    number = rest
  }
  bytes[offset] = number
  return offset + 1
}

/** Guesses each value in turn: the one above it, moved as its neighbours moved, or else the one before it. */
class Guesser {
  column = 0
  before = 0
  drift = 0

  constructor(width) {
    this.rowAbove = new Float64Array(width).fill(NaN)
  }

  get above() {
    return this.rowAbove[this.column]
  }

  get guess() {
    return Number.isNaN(this.above) ? this.before : this.above + Math.floor(this.drift + 0.5)
  }

  /** Takes the true value, in ticks, or NaN. */
  advance(ticks) {
    if (!Number.isNaN(ticks)) {
      const move = ticks - this.above
      if (move) this.drift += (move - this.drift) / 4
      this.before = this.rowAbove[this.column] = ticks
    }
    if (++this.column === this.rowAbove.length) this.column = this.drift = 0
  }
}

/** `values` are rows of `width` numbers. */
export function packNumbers(values, width = values.length) {
  const scale = scaleOf(values)
  const tick = tickOf(values, scale)
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + values.length * MAX_VALUE_BYTES)
  let offset = 0
  for (const number of [values.length, width, scale, tick]) offset = writeVarint(bytes, offset, number)

  const guesser = new Guesser(width)
  for (let index = 0; index < values.length; index++) {
    const value = values[index]
    const ticks = toUnits(value, scale) / tick
    if (Number.isNaN(value)) bytes[offset++] = NULL
    else if (ticks === guesser.above) bytes[offset++] = UNCHANGED
    else if (Number.isNaN(ticks)) offset = bytes.writeDoubleLE(value, writeVarint(bytes, offset, VERBATIM))
    else {
      const distance = ticks - guesser.guess
      offset = writeVarint(bytes, offset, FIRST_DISTANCE + (distance < 0 ? -2 * distance - 1 : 2 * distance))
    }
    guesser.advance(ticks)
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
  const guesser = new Guesser(width)
  for (let index = 0; index < length; index++) {
    const token = readVarint()
    let ticks = NaN
    if (token >= FIRST_DISTANCE) {
      const half = (token - FIRST_DISTANCE) / 2
      ticks = guesser.guess + (Number.isInteger(half) ? half : -half - 0.5)
    } else if (token === UNCHANGED) ticks = guesser.above
    values[index] = token === VERBATIM ? view.getFloat64(offset, true) : (ticks * tick) / scale
    if (token === VERBATIM) offset += Float64Array.BYTES_PER_ELEMENT
    guesser.advance(ticks)
  }
  return { values, width }
}
