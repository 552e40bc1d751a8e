import { FlashList } from '@shopify/flash-list'
import { usePullToRefresh } from './Screen'

// FlashList would otherwise scroll to follow its top row when the rows change order.
const STAY_PUT = { disabled: true }

/** A list that draws only the rows in view. `onRefresh` returns a promise; other props go to FlashList. */
export function LongList({ onRefresh, ...props }) {
  return (
    <FlashList
      maintainVisibleContentPosition={STAY_PUT}
      refreshControl={usePullToRefresh(onRefresh)}
      {...props}
    />
  )
}
