import { formatNumber } from '@/src/utils/format'

/** A mid can fall on half a cent, and rounding it would not agree with the bid and ask beside it. */
export const formatPremium = (price) => formatNumber(price, 3).replace(/(\.\d\d)0$/, '$1')
