// The one form in which market data is stored: a version byte, a byte that names the form of the rest, and then
// MessagePack, which may be deflated, or deflated JSON. A value is anything that JSON holds, with Float64Arrays and
// Grids anywhere in it, where NaN stands for null. Every number comes back exact.
import { deflateRawSync, inflateRawSync } from 'node:zlib'
import { Decoder, Encoder, ExtensionCodec } from '@msgpack/msgpack'
import { memoizeByObject } from '../../../shared/index.js'
import {
  openTables,
  packColumn,
  packTables,
  unpackCell,
  unpackColumn,
  unpackRow,
  unpackTables,
  unpackTablesAt,
} from './codecColumns.js'

const VERSION = 1
const [PLAIN, DEFLATED, DEFLATED_JSON] = [0, 1, 2].map((form) => Buffer.of(VERSION, form))
// Packed numbers do not deflate, and a call to zlib costs more time than this much of anything else is worth.
const BYTES_WORTH_DEFLATING = 1024
// Setting up zlib's usual 256 KB takes longer than deflating a record of a few.
const QUICKLY = { level: 2, windowBits: 12, memLevel: 5, chunkSize: 2048 }

/** Tables of numbers that stay packed until they are asked for. */
export class Grid {
  constructor(bytes) {
    this.bytes = bytes
  }

  /** It packs tightest when each row is a small step from the one before, and each table moves with the last. */
  static of(tables, width) {
    return new Grid(packTables(tables, width))
  }

  get width() {
    return openTables(this.bytes).width
  }

  unpack() {
    return unpackTables(this.bytes)
  }

  column(column) {
    return unpackTablesAt(this.bytes, column)
  }

  cell(table, cell) {
    return unpackCell(this.bytes, table, cell)
  }
}

/** A Float64Array as `decodeLazily` gives it, for a reader that wants one row of many records. */
class PackedColumn {
  constructor(bytes) {
    this.bytes = bytes
  }

  at(row) {
    return unpackRow(this.bytes, row)
  }

  unpack() {
    return unpackColumn(this.bytes)
  }
}

// A push stores a column both as the day's latest and among the minutes, and leaves others as they were.
const packOnce = memoizeByObject(packColumn)

let packedBytes = 0
function countPacked(bytes) {
  packedBytes += bytes.length
  return bytes
}

function extensionsWith(decodeColumn) {
  const extensionCodec = new ExtensionCodec()
  extensionCodec.register({
    type: 0,
    encode: (value) => (value instanceof Float64Array ? countPacked(packOnce(value)) : null),
    decode: decodeColumn,
  })
  extensionCodec.register({
    type: 1,
    encode: (value) => (value instanceof Grid ? countPacked(value.bytes) : null),
    decode: (bytes) => new Grid(bytes),
  })
  return { extensionCodec }
}
const encoder = new Encoder({ ...extensionsWith(null), ignoreUndefined: true })

export function encode(value) {
  packedBytes = 0
  const bytes = encoder.encodeSharedRef(value)
  if (bytes.length - packedBytes < BYTES_WORTH_DEFLATING) return Buffer.concat([PLAIN, bytes])
  // A long record without columns, like a year's outcomes, is mostly names, and JSON.parse reads those faster.
  if (packedBytes === 0) return Buffer.concat([DEFLATED_JSON, deflateRawSync(JSON.stringify(value))])
  return Buffer.concat([DEFLATED, deflateRawSync(bytes, QUICKLY)])
}

function createDecode(decodeColumn) {
  const decoder = new Decoder(extensionsWith(decodeColumn))
  return (bytes) => {
    if (bytes[0] !== VERSION)
      throw new Error(`A market record has encoding ${bytes[0]}, and this release knows ${VERSION}.`)
    const rest = bytes.subarray(PLAIN.length)
    if (bytes[1] === DEFLATED_JSON[1]) return JSON.parse(inflateRawSync(rest))
    return decoder.decode(bytes[1] === DEFLATED[1] ? inflateRawSync(rest) : rest)
  }
}

export const decode = createDecode(unpackColumn)
export const decodeLazily = createDecode((bytes) => new PackedColumn(bytes))

function unpacked(value) {
  if (value instanceof PackedColumn) return value.unpack()
  if (typeof value === 'object') for (const name in value) value[name] = unpacked(value[name])
  return value
}

/** Only these fields of a record. The columns of the others are never unpacked. */
function decodeFields(bytes, fields) {
  const record = decodeLazily(bytes)
  const wanted = {}
  for (const name of fields) if (name in record) wanted[name] = unpacked(record[name])
  return wanted
}

/** The reads of a market store, giving values in place of bytes. */
export const decoding = (market, read = decode) => ({
  versions: (scopes) => market.versions(scopes),
  keys: (scope, range) => market.keys(scope, range),
  get: async (scope, keys, fields) =>
    (await market.get(scope, keys)).map(
      (bytes) => bytes && (fields ? decodeFields(bytes, fields) : read(bytes)),
    ),
  list: async (scope, range, last) =>
    (await market.list(scope, range, last)).map(({ key, value }) => ({ key, value: read(value) })),
})
