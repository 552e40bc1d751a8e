// `am` roots settle at the open, `pm` roots at the close.
export const INDEXES = {
  SPX: { name: 'S&P 500 Index', am: ['SPX'], pm: ['SPXW', 'SPXQ', 'SPXPM'] },
  XSP: { name: 'Mini-SPX Index', am: [], pm: ['XSP'] },
  NDX: { name: 'Nasdaq-100 Index', am: ['NDX'], pm: ['NDXP'] },
  XND: { name: 'Nasdaq-100 Micro Index', am: [], pm: ['XND'] },
  RUT: { name: 'Russell 2000 Index', am: ['RUT'], pm: ['RUTW'] },
  MRUT: { name: 'Mini-Russell 2000 Index', am: [], pm: ['MRUT'] },
  VIX: { name: 'Cboe Volatility Index', am: ['VIX', 'VIXW'], pm: [] },
  DJX: { name: 'Dow Jones Industrial Average (1/100)', am: ['DJX'], pm: ['DJXW'] },
  OEX: { name: 'S&P 100 Index', am: [], pm: ['OEX'] },
  XEO: { name: 'S&P 100 Index (European)', am: [], pm: ['XEO'] },
  CBTX: { name: 'Cboe Bitcoin U.S. ETF Index', am: ['CBTX'], pm: ['CBTXW'] },
  MBTX: { name: 'Cboe Mini Bitcoin U.S. ETF Index', am: ['MBTX'], pm: ['MBTXW'] },
}

// Option roots drop the dot of a share class, and some brokers write a space.
const SHARE_CLASSES = [
  'BRK.A',
  'BRK.B',
  'BF.A',
  'BF.B',
  'LEN.B',
  'HEI.A',
  'MOG.A',
  'CWEN.A',
  'PBR.A',
  'UHAL.B',
]

const indexes = Object.entries(INDEXES)
const AM_ROOTS = new Set(indexes.flatMap(([, { am }]) => am))
const SYMBOL_OF_ROOT = new Map([
  ...indexes.flatMap(([symbol, { am, pm }]) => [...am, ...pm].map((root) => [root, symbol])),
  ...SHARE_CLASSES.flatMap((symbol) => ['', ' '].map((gap) => [symbol.replace('.', gap), symbol])),
])

/** The one spelling of a symbol: `^spx`, `$SPX.X`, `I:SPX` and `SPXW` give SPX, `brk/b` gives BRK.B. */
export function normalizeSymbol(text) {
  const symbol = text
    .trim()
    .toUpperCase()
    .replace(/^\$(.+)\.X$|^I:|^[$^_.]/, '$1')
    .replace(/[/-]/g, '.')
  return SYMBOL_OF_ROOT.get(symbol) ?? symbol
}

export const isSymbol = (symbol) => /^[A-Z][A-Z0-9]{0,7}(\.[A-Z0-9]{1,3})?$/.test(symbol)
export const isIndex = (symbol) => Object.hasOwn(INDEXES, symbol)
/** Whether its options also trade from 20:15 to 09:25. */
export const tradesOvernight = (symbol) => ['SPX', 'XSP', 'VIX'].includes(symbol)
export const symbolType = (symbol) => (isIndex(symbol) ? 'index' : 'stock')

export const isAdjustedRoot = (root) => /\d$/.test(root)
export const standardRoot = (symbol) => symbol.replace('.', '')
export const underlyingOfRoot = (root) => normalizeSymbol(root.replace(/\d$/, ''))
/** A root has five characters at most, so CMCSA's adjusted one is CMCS1. */
export const isRootOf = (root, symbol) =>
  underlyingOfRoot(root) === symbol ||
  root.replace(/\d$/, '') === standardRoot(symbol) ||
  (isAdjustedRoot(root) && root.slice(0, -1) === standardRoot(symbol).slice(0, 4))
export const settlementOf = (root) => (AM_ROOTS.has(root) ? 'am' : 'pm')
