// The one form in which market data is stored: a version byte, then deflated MessagePack. A value is anything that
// JSON holds, with Float64Arrays and Grids anywhere in it, where NaN stands for null. Every number comes back exact.
import { deflateRawSync, inflateRawSync } from 'node:zlib'
import { Decoder, Encoder, ExtensionCodec } from '@msgpack/msgpack'
import { packNumbers, unpackNumbers } from './codecColumns.js'

const VERSION = 1
// In a series' columns calls and puts take turns, so a number is most like the one two before it.
const SIDES = 2

/** Rows of `width` numbers, end to end. It packs tightest when each row is a small step from the one before. */
export class Grid {
  constructor({ values, width }) {
    this.values = values
    this.width = width
  }
}

const extensionCodec = new ExtensionCodec()
extensionCodec.register({
  type: 0,
  encode: (value) => (value instanceof Float64Array ? packNumbers(value, SIDES) : null),
  decode: (bytes) => unpackNumbers(bytes).values,
})
extensionCodec.register({
  type: 1,
  encode: (value) => (value instanceof Grid ? packNumbers(value.values, value.width) : null),
  decode: (bytes) => new Grid(unpackNumbers(bytes)),
})
const encoder = new Encoder({ extensionCodec, ignoreUndefined: true })
const decoder = new Decoder({ extensionCodec })

export const encode = (value) =>
  Buffer.concat([Buffer.of(VERSION), deflateRawSync(encoder.encodeSharedRef(value))])

export function decode(bytes) {
  if (bytes[0] !== VERSION)
    throw new Error(`A market record has encoding ${bytes[0]}, and this release knows ${VERSION}.`)
  return decoder.decode(inflateRawSync(bytes.subarray(1)))
}

/** The reads of a market store, giving values in place of bytes. */
export const decoding = (market) => ({
  versions: (scopes) => market.versions(scopes),
  keys: (scope, range) => market.keys(scope, range),
  get: async (scope, keys) => (await market.get(scope, keys)).map((bytes) => bytes && decode(bytes)),
  list: async (scope, range, last) =>
    (await market.list(scope, range, last)).map(({ key, value }) => ({ key, value: decode(value) })),
})
