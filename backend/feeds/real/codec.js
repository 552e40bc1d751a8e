// The one form in which market data is stored: a version byte, a byte that says whether the rest is deflated, and
// MessagePack. A value is anything that JSON holds, with Float64Arrays and Grids anywhere in it, where NaN stands
// for null. Every number comes back exact.
import { deflateRawSync, inflateRawSync } from 'node:zlib'
import { Decoder, Encoder, ExtensionCodec } from '@msgpack/msgpack'
import { packTables, unpackTables } from './codecColumns.js'

const VERSION = 1
const [PLAIN, DEFLATED] = [Buffer.of(VERSION, 0), Buffer.of(VERSION, 1)]
// Packed numbers do not deflate, and a call to zlib costs more time than this much of anything else is worth.
const BYTES_WORTH_DEFLATING = 1024

/** Tables of numbers that stay packed until they are asked for. */
export class Grid {
  constructor(bytes) {
    this.bytes = bytes
  }

  /** It packs tightest when each row is a small step from the one before, and each table moves with the last. */
  static of(tables, width) {
    return new Grid(packTables(tables, width))
  }

  unpack() {
    return unpackTables(this.bytes)
  }
}

// In a series' columns calls and puts take turns, and each side alone is a smooth ladder.
const placeBySide = (row, length) => (row >> 1) + (row & 1) * ((length + 1) >> 1)

let spare = new Float64Array()
function scratch(length) {
  if (spare.length < length) spare = new Float64Array(length)
  return spare.subarray(0, length)
}

// A push stores a column both as the day's latest and among the minutes, and leaves others as they were.
const packedColumns = new WeakMap()

function packColumn(column) {
  if (packedColumns.has(column)) return packedColumns.get(column)
  const bySide = scratch(column.length)
  for (let row = 0; row < column.length; row++) bySide[placeBySide(row, column.length)] = column[row]
  const bytes = packTables([bySide], 1)
  packedColumns.set(column, bytes)
  return bytes
}

function unpackColumn(bytes) {
  const [bySide] = unpackTables(bytes, scratch)
  const column = new Float64Array(bySide.length)
  for (let row = 0; row < column.length; row++) column[row] = bySide[placeBySide(row, column.length)]
  return column
}

let packedBytes = 0
function counted(bytes) {
  packedBytes += bytes.length
  return bytes
}

const extensionCodec = new ExtensionCodec()
extensionCodec.register({
  type: 0,
  encode: (value) => (value instanceof Float64Array ? counted(packColumn(value)) : null),
  decode: unpackColumn,
})
extensionCodec.register({
  type: 1,
  encode: (value) => (value instanceof Grid ? counted(value.bytes) : null),
  decode: (bytes) => new Grid(bytes),
})
const encoder = new Encoder({ extensionCodec, ignoreUndefined: true })
const decoder = new Decoder({ extensionCodec })

export function encode(value) {
  packedBytes = 0
  const bytes = encoder.encodeSharedRef(value)
  const isPlain = bytes.length - packedBytes < BYTES_WORTH_DEFLATING
  return Buffer.concat(isPlain ? [PLAIN, bytes] : [DEFLATED, deflateRawSync(bytes)])
}

export function decode(bytes) {
  if (bytes[0] !== VERSION)
    throw new Error(`A market record has encoding ${bytes[0]}, and this release knows ${VERSION}.`)
  const rest = bytes.subarray(PLAIN.length)
  return decoder.decode(bytes[1] === DEFLATED[1] ? inflateRawSync(rest) : rest)
}

/** The reads of a market store, giving values in place of bytes. */
export const decoding = (market) => ({
  versions: (scopes) => market.versions(scopes),
  keys: (scope, range) => market.keys(scope, range),
  get: async (scope, keys) => (await market.get(scope, keys)).map((bytes) => bytes && decode(bytes)),
  list: async (scope, range, last) =>
    (await market.list(scope, range, last)).map(({ key, value }) => ({ key, value: decode(value) })),
})
