import { useEffect } from 'react'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { ADD_DATA } from '@/src/components/common/FeedLine'
import { useExpiry } from '@/src/context/ExpiryContext'
import { useSourceStatus } from '@/src/hooks/feedStatus'

const ICON = 'bar-chart-outline'
const WHILE_FETCHING_MS = 1000

function Fetching({ symbol, refetch }) {
  useEffect(() => {
    const timer = setInterval(() => refetch({ cancelRefetch: false }), WHILE_FETCHING_MS)
    return () => clearInterval(timer)
  }, [refetch])
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={`Fetching ${symbol}`}
      message="The server is asking its source for the chain."
    />
  )
}

function NoRealChain({ symbol, listing }) {
  const { fetchesAny, failing } = useSourceStatus()
  const cause = failing.find((poll) => poll.symbol === symbol)?.error
  if (fetchesAny && !cause && !listing.data.time)
    return <Fetching symbol={symbol} refetch={listing.refetch} />
  return (
    <EmptyState
      icon={ICON}
      title="No chain loaded"
      message={cause ?? `The real feed has no live ${symbol} chain. Add one that you have downloaded.`}
      action={ADD_DATA}
    />
  )
}

function NoSeries() {
  const { symbol, listing } = useExpiry()
  if (!listing.data) return <PendingState query={listing} />
  if (listing.data.source === 'real') return <NoRealChain symbol={symbol} listing={listing} />
  return (
    <EmptyState
      icon={ICON}
      title="No listed options"
      message={`The simulated market has no options on ${symbol}.`}
    />
  )
}

export const useHasSeries = () => useExpiry(({ series }) => Boolean(series))

/** Shows its children once the symbol has a selected series, and why not until then. */
export const OptionsGate = ({ children }) => (useHasSeries() ? children : <NoSeries />)
