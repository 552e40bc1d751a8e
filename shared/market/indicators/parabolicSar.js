import { blankColumn } from './columns.js'

/** Wilder's stop and reverse. The first two closes give the first direction, so it starts at the third candle. */
export function parabolicSar({ high, low, close, count }, step, maximum) {
  const stops = blankColumn(count)
  let rising = close[1] >= close[0]
  const [top, bottom] = [Math.max(high[0], high[1]), Math.min(low[0], low[1])]
  let [stop, extreme] = rising ? [bottom, top] : [top, bottom]
  let factor = step

  for (let index = 2; index < count; index++) {
    stop += factor * (extreme - stop)
    // A stop never moves into the range of the two candles before.
    stop = rising
      ? Math.min(stop, low[index - 1], low[index - 2])
      : Math.max(stop, high[index - 1], high[index - 2])

    if (rising ? low[index] <= stop : high[index] >= stop) {
      stop = rising ? Math.max(extreme, high[index]) : Math.min(extreme, low[index])
      rising = !rising
      extreme = rising ? high[index] : low[index]
      factor = step
    } else if (rising ? high[index] > extreme : low[index] < extreme) {
      extreme = rising ? high[index] : low[index]
      factor = Math.min(factor + step, maximum)
    }
    stops[index] = stop
  }
  return stops
}
