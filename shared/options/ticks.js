export { TICKS_PER_DOLLAR, toTicks } from './strikes.js'
