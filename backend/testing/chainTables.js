// One small chain in several vendors' layouts.
import { formatContractSymbol } from '../../shared/index.js'
import { readMarketText } from '../readers/index.js'
import { withContracts } from '../snapshots/columns.js'

/** A snapshot whose chains have `contracts` in place of their columns. */
export const spelledOut = (snapshot) => ({
  ...snapshot,
  chains: snapshot.chains.map(withContracts).map(({ columns, ...chain }) => chain),
})

export const read = (text, name = 'download.csv', options) =>
  readMarketText(text, { name, rate: 0, ...options }).snapshots.map(spelledOut)
export const one = (...args) => read(...args)[0]
export const lines = (...rows) => `${rows.join('\n')}\n`
export const figures = ({ chains }) =>
  chains.flatMap(({ root, contracts }) =>
    contracts.map((c) => [formatContractSymbol({ ...c, root }), c.bid, c.ask, c.volume, c.openInterest]),
  )

export const EXPECTED = [
  ['ACME250620C00100000', 3.1, 3.3, 1234, 20500],
  ['ACME250620P00100000', 2.1, 2.3, 0, 7],
  ['ACME250620C00102500', 1.5, 1.6, 15, 0],
  ['ACME250620P00102500', 4, 4.4, 3, 1001],
]
const SIDE = 'Last Sale,Net,Bid,Ask,Volume,IV,Open Interest'
export const cboe = (stamp, title = 'Acme Corp,Last: 99.5,Change:  1.25') =>
  lines(
    '',
    title,
    `"Date: ${stamp}",Bid: 99.4,Ask: 99.6,Size: 2*3,"Volume: 5,000,100"`,
    `Expiration Date,Calls,${SIDE},Strike,Puts,${SIDE}`,
    'Fri Jun 20 2025,ACME250620C00100000,3.2,0,3.1,3.3,1234,0.3,20500,100.00,ACME250620P00100000,0,0,2.1,2.3,0,0.3,7',
    'Fri Jun 20 2025,ACME250620C00102500,1.5,0,1.5,1.6,15,0.3,0,102.50,ACME250620P00102500,4,0,4,4.4,3,0.3,1001',
  )
export const MIDDAY = 'June 13, 2025 at 1:05 PM EDT'
export const DUMP = [
  ['Trade Date', 'Symbol', 'Exp Date', 'Call/Put', 'Strike', 'Bid Price', 'Ask Price', 'Volume', 'Open Int'],
  ['2025-06-13', 'ACME', '2025-06-20', 'c', '100', '3.10', '3.30', '1234', '20500'],
  ['2025-06-13', 'ACME', '2025-06-20', 'p', '100', '2.10', '2.30', '0', '7'],
  ['2025-06-13', 'ACME', '2025-06-20', 'c', '102.5', '1.50', '1.60', '15', '0'],
  ['2025-06-13', 'ACME', '2025-06-20', 'p', '102.5', '4.00', '4.40', '3', '1001'],
]
export const dump = (rows = DUMP, separator = ',') => lines(...rows.map((row) => row.join(separator)))
export const BARCHART_NAME = 'acme-options-exp-2025-06-20-monthly-show-all-stacked-06-14-2025.csv'
export const BARCHART_FOOTER = '"Downloaded from Barchart.com as of 06-13-2025 12:05pm CDT"'
export const STACKED = [
  'Strike,Moneyness,Bid,Ask,Latest,Change,Volume,"Open Int","OI Chg",IV,Type,Time',
  '100.00,+1%,3.10,3.30,3.20,unch,"1,234","20,500",+4,35.2%,Call,06/12/25',
  '102.50,-2%,1.50,1.60,1.50,unch,15,0,unch,30%,Call,06/11/25',
  '100.00,-1%,2.10,2.30,0.00,unch,N/A,7,unch,30%,Put,N/A',
  '102.50,+2%,4.00,4.40,4.00,-0.10,3,"1,001",unch,30%,Put,06/12/25',
]
