// A Leisen-Reimer tree: slow, and sharing nothing with the American model that it checks.
function treePrice({ type, spot, strike, years, rate, dividends, iv }, steps) {
  const sign = type === 'call' ? 1 : -1
  const deviation = iv * Math.sqrt(years)
  const d1 = (Math.log(spot / strike) + (rate - dividends) * years) / deviation + deviation / 2
  const chance = (z) =>
    0.5 + (Math.sign(z) / 2) * Math.sqrt(1 - Math.exp(-((z / (steps + 1 / 3)) ** 2) * (steps + 1 / 6)))
  const growth = Math.exp(((rate - dividends) * years) / steps)
  const discount = Math.exp((-rate * years) / steps)
  const rising = chance(d1 - deviation)
  const up = (growth * chance(d1)) / rising
  const down = (growth - rising * up) / (1 - rising)
  const values = new Float64Array(steps + 2)
  for (let step = steps; step >= 0; step--) {
    for (let ups = 0, price = spot * down ** step; ups <= step; ups++, price *= up / down) {
      const held = discount * (rising * values[ups + 1] + (1 - rising) * values[ups])
      values[ups] = Math.max(held, sign * (price - strike))
    }
  }
  return values[0]
}

/** From two long trees, extrapolated. `dividends` is the yield. */
export const fairPrice = (option) => (801 * treePrice(option, 801) - 401 * treePrice(option, 401)) / 400
