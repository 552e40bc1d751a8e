import { formatNumber, formatStrike } from './format'
import { formatDate } from './formatDates'

/** Two decimals, or up to four where the price has them: a mid of 1.995 must not read as 2.00. */
export const formatExactPrice = (price) => formatNumber(price, 4).replace(/0{1,2}$/, '')

/** ACME 102.5 call */
export const formatContract = ({ root, strike, type }) => `${root} ${formatStrike(strike)} ${type}`

/** ACME 102.5 call, Mar 20, 2026 */
export const formatDatedContract = (contract) => `${formatContract(contract)}, ${formatDate(contract.expiry)}`
