import { MINUTE, parseContractSymbol } from '../../../shared/index.js'

const RECORDS_READ = 1000

/** Tells the poller of synced alerts and lists once a minute, so that they are followed while no app is open. */
export function followSavedSymbols(poller, records, feed) {
  async function read() {
    for (const { source, contractSymbol } of await records.inUse('alerts', RECORDS_READ))
      if (source !== 'simulated')
        poller.want(await feed.ownerOf(parseContractSymbol(contractSymbol)), 'alert')
    for (const { symbols } of await records.inUse('watchlists', RECORDS_READ))
      for (const symbol of symbols) poller.want(symbol, 'listed')
  }
  // While the database is away, requests report it, and the next minute tries again.
  const attempt = () => read().catch(() => {})
  let reading = attempt()
  const timer = setInterval(() => (reading = attempt()), MINUTE)
  return () => {
    clearInterval(timer)
    return reading
  }
}
