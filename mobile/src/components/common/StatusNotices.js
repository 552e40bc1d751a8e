import { counted } from '@ovc/shared'
import { marketOnScreen } from '@/src/api/marketOnScreen'
import { useOffline, useReconnection, useSourceStatus } from '@/src/hooks/feedStatus'
import { useStorageError } from '@/src/hooks/useStorageError'
import { useStore } from '@/src/hooks/useStore'
import { Notice } from './Notice'

function OfflineNotice() {
  useReconnection()
  return <Notice icon="cloud-offline-outline" message="Offline. Showing what is saved on this device." />
}

function StoppedPricesNotice() {
  const { failure, symbols } = useStore(marketOnScreen)
  const [first, ...others] = useSourceStatus().failing.filter(({ symbol }) => symbols.includes(symbol))
  if (failure) return <Notice message={`Prices are not updating. ${failure}`} />
  if (!first) return null
  const subject =
    others.length > 0 ? `${first.symbol} and ${counted(others.length, 'other')} are` : `${first.symbol} is`
  return <Notice message={`${subject} not updating. ${first.error}`} />
}

/** What is amiss with the connection, the prices or the device's storage. */
export function StatusNotices() {
  const storageError = useStorageError()
  return (
    <>
      {useOffline() ? <OfflineNotice /> : <StoppedPricesNotice />}
      {storageError && <Notice message={storageError.message} />}
    </>
  )
}
