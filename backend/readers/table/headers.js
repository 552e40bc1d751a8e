// Each field's header names, best first, as `headerKey` spells them.
const SYNONYMS = {
  contract: `contractsymbol optionsymbol occsymbol osisymbol contractname optionticker optioncode option occ osi
    contract contractid localsymbol`,
  symbol: 'symbol ticker tickersymbol actsymbol nasdaqsymbol',
  underlying: 'underlyingsymbol underlyingticker basesymbol stocksymbol underlying stock',
  root: 'root optionroot rootsymbol tradingclass',
  expiry: `expirationdate expirydate expdate expiredate exdate expiration expiry expires exp expirdate
    optionexpiration maturitydate maturity`,
  strike: 'strike strikeprice strikes exerciseprice strk',
  type: 'optiontype callput putcall callorput putorcall right optionright cpflag cp pc contracttype opttype type side kind',
  bid: 'bid bidprice bestbid bideod closebid bidpx bid1545',
  ask: 'ask askprice bestask bestoffer offer askeod closeask askpx ask1545',
  last: 'last lastprice lastsale latest lasttradeprice lasttradedprice lastpx close closeprice optionprice',
  volume: 'volume totalvolume tradevolume dayvolume optionvolume vol volm',
  openInterest: 'openinterest openint oi opint opnint totaloi',
  iv: 'iv impliedvolatility impliedvol implvol implvolatility impvol iv% impliedvolatility% volatility',
  spot: `underlyingprice underlyinglast underlyinglastprice spot spotprice stockprice stkpx undprice price~
    baselastprice activeunderlyingprice currentprice`,
  spotClose: 'underlyingclose stockclose stockpriceclose underlyingcloseprice',
  observed: `quotedatetime quotereadtime snapshottime snapshottimestamp snapshotts fetchedat fetchtime downloadtime
    asof quotedate datadate sessiondate snapshotdate asofdate tradedate tradingdate downloaddate fetchdate
    datetime timestamp date quotetime updated lastupdated updatedat`,
  lastTrade:
    'lasttradetime lasttradedate lasttradedatetime lasttradedateedt lasttradedateest lasttrade tradetime tradetimeinlong time',
  barDate: 'datetime timestamp date tradedate day',
  barTime: 'time',
  open: 'open openprice',
  high: 'high highprice',
  low: 'low lowprice',
  close: 'close closeprice closelast last latest lastprice price',
  name: 'name security securityname companyname company longname shortname',
  sector: 'sector gicssector',
  marketValue: 'marketcap marketcapitalization mktcap',
  account: 'accountnumber accountname accountid account costbasis costbasistotal averagecost avgcost',
  quantity: 'quantity qty',
}
const NAMES = Object.entries(SYNONYMS).map(([field, names]) => [field, names.split(/\s+/)])
const KNOWN = new Set(NAMES.flatMap(([, names]) => names))
const SIDE_PATTERNS = [/^(?<side>calls?|puts?|c|p)(?<key>.+)$/, /^(?<key>.+?)(?<side>calls?|puts?)$/]

// pandas numbers a repeated header, "Bid.1", after a merge marks it, "bid_x", and flattens Yahoo's to "bid.raw".
const headerKey = (text) =>
  text
    .toLowerCase()
    .replace(/(\.\d|\.raw|_[xy])\s*$/, '')
    .replace(/[^a-z0-9%~]/g, '')

// Each kind in `tableKind` needs one of these fields. "Calls" and "Puts" head contract symbols.
const KEY_FIELDS = ['strike', 'contract', 'symbol', 'high']
const KEY_NAME = new RegExp(
  NAMES.flatMap(([field, names]) => (KEY_FIELDS.includes(field) ? names : []))
    .concat('call', 'put')
    .join('|'),
)

/** False for most lines that head no table, at a fraction of the cost of matching their cells. */
export const mayBeHeader = (line) => KEY_NAME.test(headerKey(line))

const sideNamed = (word) => (word[0] === 'c' ? 'call' : 'put')

function describeHeader(text) {
  const key = headerKey(text)
  if (KNOWN.has(key)) return { key, side: null }
  // Cboe heads its two columns of contract symbols "Calls" and "Puts".
  if (/^(call|put)s?$/.test(key)) return { key: 'contractsymbol', side: sideNamed(key) }
  for (const pattern of SIDE_PATTERNS) {
    const parts = pattern.exec(key)?.groups
    if (KNOWN.has(parts?.key)) return { key: parts.key, side: sideNamed(parts.side) }
  }
  return null
}

/** The fields in a header row, each with its columns from left to right: `{ bid: [{ index, side, title }] }`. */
export function matchHeaders(cells) {
  const columns = cells.flatMap((title, index) => {
    const known = describeHeader(title)
    return known ? [{ index, title: title.trim(), ...known }] : []
  })
  const fields = {}
  if (columns.length === 0) return fields
  for (const [field, names] of NAMES) {
    const bestOn = (side) => {
      const own = columns.filter((column) => column.side === side)
      const best = names.find((name) => own.some(({ key }) => key === name))
      return own.filter(({ key }) => key === best)
    }
    const found = [null, 'call', 'put'].flatMap(bestOn).sort((a, b) => a.index - b.index)
    if (found.length > 0) fields[field] = found
  }
  return fields
}

/** 'chain', 'candles' or 'directory'; null when the row heads none of them. */
export function tableKind(fields) {
  const has = (...names) => names.some((name) => name in fields)
  const namesContracts = has('strike', 'contract') || (has('symbol') && has('openInterest') && !has('name'))
  if (namesContracts && has('volume', 'openInterest', 'bid', 'iv')) return 'chain'
  const isDated = has('barDate', 'barTime') || fields.close?.[0].index > 0
  if (has('open') && has('high') && has('low') && has('close') && isDated && !has('name', 'bid'))
    return 'candles'
  return has('symbol') && has('name', 'sector') ? 'directory' : null
}
