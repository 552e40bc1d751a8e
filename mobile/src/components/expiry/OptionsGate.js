import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { useExpiry } from '@/src/context/ExpiryContext'

const WITHOUT_OPTIONS = {
  simulated: (symbol) => ({
    title: 'No listed options',
    message: `The simulated market has no options on ${symbol}.`,
  }),
  real: (symbol) => ({
    title: 'No chain loaded',
    message: `The server has no live ${symbol} chain. Download one from Cboe into the folder that it watches.`,
  }),
}

/** Shows its children once the symbol has a selected series, and why not until then. */
export function OptionsGate({ children }) {
  const { symbol, listing, series } = useExpiry()
  if (series) return children
  if (!listing.data) return <PendingState query={listing} />
  return <EmptyState icon="bar-chart-outline" {...WITHOUT_OPTIONS[listing.data.source](symbol)} />
}
