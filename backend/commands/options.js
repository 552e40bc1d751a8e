import { InvalidArgumentError, Option } from 'commander'
import { isSymbol, normalizeSymbol } from '../../shared/market/symbols.js'
import { RATE } from '../config/market.js'
import { parseMoment } from '../readers/moments.js'

/** A commander parser for a number from `min` to `max`. */
export const numberBetween =
  (min, max, { whole = false } = {}) =>
  (text) => {
    const value = text.trim() === '' ? NaN : Number(text)
    if (value >= min && value <= max && (!whole || Number.isInteger(value))) return value
    throw new InvalidArgumentError(`Expected a ${whole ? 'whole ' : ''}number from ${min} to ${max}.`)
  }

export const dataDirOption = () =>
  new Option('--data-dir <dir>', "where the database is kept (default: the user's data folder)")

// The spelling is kept, because SPXW names a root as well as SPX.
function symbolText(text) {
  if (isSymbol(normalizeSymbol(text))) return text.trim()
  throw new InvalidArgumentError('Expected a symbol such as AAPL, BRK.B or SPX.')
}

function momentText(text) {
  if (parseMoment(text.trim())) return text
  throw new InvalidArgumentError('Expected a date or an ISO time, such as 2026-07-17.')
}

/** What a file may leave unsaid. */
export const addFileOptions = (command) =>
  command
    .option('--symbol <symbol>', 'the underlying, for a file that does not name it', symbolText)
    .option('--as-of <when>', 'when the file was downloaded, as a date or an ISO time', momentText)
    .addOption(
      new Option('--rate <rate>', 'the risk-free rate, as a fraction')
        .env('RISK_FREE_RATE')
        .argParser(numberBetween(RATE.min, RATE.max))
        .default(RATE.fallback),
    )
