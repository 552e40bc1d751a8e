// Streams of bits. Lists of whole numbers take an adaptive Rice code: the smaller the last few, the shorter the next.
const WORD_BITS = 24
const WORD = 2 ** WORD_BITS
// From this quotient on, the code grows with the number's digits and no longer with its size.
const LONG_QUOTIENT = 4
const MOST_LOW_BITS = WORD_BITS - LONG_QUOTIENT
const double = new DataView(new ArrayBuffer(8))

const bitLength = (number) =>
  number < WORD ? 32 - Math.clz32(number) : WORD_BITS + 32 - Math.clz32(number / WORD)

// The code follows an average of the numbers' lengths, in 256ths of a bit, which one huge number hardly moves.
const nextAverage = (average, length, index) =>
  average + (((length << 8) - average) >> (index < 6 ? index >> 1 : 3))
const lowBitsFor = (average) => Math.min(MOST_LOW_BITS, (average + 40) >> 8)

function padded(bytes, length) {
  const longer = new Uint8Array(length)
  longer.set(bytes)
  return longer
}

export class BitWriter {
  bytes = new Uint8Array(2 ** 16)
  length = 0
  pending = 0
  pendingBits = 0

  word(value, count) {
    if (this.length + 4 > this.bytes.length) this.bytes = padded(this.bytes, 2 * this.length)
    const pending = (this.pending << count) | value
    let left = this.pendingBits + count
    while (left >= 8) this.bytes[this.length++] = pending >> (left -= 8)
    this.pending = pending & 127
    this.pendingBits = left
  }

  bits(value, count) {
    if (count > WORD_BITS) this.bits(Math.floor(value / WORD), count - WORD_BITS)
    this.word(value & (WORD - 1), Math.min(count, WORD_BITS))
  }

  /** Any whole number from 0, in twice its own length. */
  whole(number) {
    const length = bitLength(number + 1)
    this.bits(0, length - 1)
    this.bits(number + 1, length)
  }

  list(numbers, count) {
    for (let index = 0, average = 0; index < count; index++) {
      const number = numbers[index]
      const lowBits = lowBitsFor(average)
      const low = number & ((1 << lowBits) - 1)
      if (number < LONG_QUOTIENT << lowBits)
        this.word((1 << lowBits) | low, (number >> lowBits) + 1 + lowBits)
      else {
        this.word(low, LONG_QUOTIENT + lowBits)
        this.whole((number - low) / (1 << lowBits) - LONG_QUOTIENT)
      }
      average = nextAverage(average, bitLength(number), index)
    }
  }

  double(value) {
    double.setFloat64(0, value)
    for (let offset = 0; offset < 8; offset += 2) this.word(double.getUint16(offset), 16)
  }

  /** Gives what was written, and starts afresh. */
  take() {
    this.word(0, 7)
    const written = this.bytes.slice(0, this.length)
    this.length = this.pending = this.pendingBits = 0
    return written
  }
}

export class BitReader {
  position = 0

  constructor(bytes) {
    this.bytes = bytes
  }

  peek() {
    const { bytes, position } = this
    const at = position >> 3
    if (at + 3 >= bytes.length) return this.peekAtTheEnd()
    const word = (bytes[at] << 24) | (bytes[at + 1] << 16) | (bytes[at + 2] << 8) | bytes[at + 3]
    return word << (position & 7)
  }

  peekAtTheEnd() {
    const { bytes, position } = this
    let word = 0
    for (let at = position >> 3, shift = 24; at < bytes.length; at++, shift -= 8) word |= bytes[at] << shift
    return word << (position & 7)
  }

  bits(count) {
    if (count > WORD_BITS) return this.bits(count - WORD_BITS) * WORD + this.bits(WORD_BITS)
    const value = (this.peek() >>> 1) >> (31 - count)
    this.position += count
    return value
  }

  whole() {
    let length = 0
    for (let zeros = WORD_BITS; zeros === WORD_BITS; this.position += zeros) {
      zeros = Math.min(Math.clz32(this.peek()), WORD_BITS)
      if ((length += zeros) > 53) throw new Error('A market record is damaged.')
    }
    this.position++
    return (length < WORD_BITS ? 1 << length : 2 ** length) + this.bits(length) - 1
  }

  list(numbers, count) {
    for (let index = 0, average = 0; index < count; index++) {
      const lowBits = lowBitsFor(average)
      const word = this.peek()
      const quotient = Math.min(Math.clz32(word), LONG_QUOTIENT)
      const used = Math.min(quotient + 1, LONG_QUOTIENT) + lowBits
      this.position += used
      let number = (quotient << lowBits) | ((word >> (32 - used)) & ((1 << lowBits) - 1))
      if (quotient === LONG_QUOTIENT) number += this.whole() * (1 << lowBits)
      numbers[index] = number
      average = nextAverage(average, bitLength(number), index)
    }
  }

  double() {
    for (let offset = 0; offset < 8; offset += 2) double.setUint16(offset, this.bits(16))
    return double.getFloat64(0)
  }
}
