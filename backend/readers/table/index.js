// Tables, whether from text, a workbook's sheets or flat JSON.
import { refuse } from '../../errors.js'
import { readCandleTable } from './candleTable.js'
import { readChainTables } from './chainTable.js'
import { readDirectoryTable } from './directoryTable.js'
import { withinTable } from './table.js'

export const NO_TABLE =
  'no header row of an option chain (strike, volume, open interest), of candles or of a symbol list was found'

// What the server takes, anyone may see. A fund's list of holdings also has quantities, and is public.
const isPrivate = ({ kind, fields }) => fields.account || (kind === 'chain' && fields.quantity)

/** Beside a chain, other tables are the user's own workings, and are left alone. */
export function readTables(found, options) {
  const tables = found.filter((table) => !isPrivate(table))
  if (tables.length === 0)
    refuse("it lists an account's positions or trades, not market data", { isUnrelated: true })
  const ofKind = (wanted) => tables.filter(({ kind }) => kind === wanted)
  if (ofKind('chain').length > 0) return { observations: readChainTables(ofKind('chain'), options) }
  const readAll = (kind, read) =>
    ofKind(kind).flatMap((table) => withinTable(table, () => read(table, options)))
  return {
    candleSets: readAll('candles', readCandleTable),
    listings: readAll('directory', readDirectoryTable),
  }
}
