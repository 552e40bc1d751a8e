import { memo, useState } from 'react'
import { ExpiryBar } from '@/src/components/expiry/ExpiryBar'
import { SelectedChain } from '@/src/components/expiry/SelectedChain'
import { createStore } from '@/src/utils/createStore'
import { chainModel } from './chainModel'
import { ChainPane } from './ChainPane'

export const ChainTab = memo(function ChainTab({ symbol, strike, place }) {
  const [ownPlace] = useState(() => createStore(null))
  return (
    <SelectedChain prepare={chainModel}>
      <ChainPane
        strike={strike}
        place={place ?? ownPlace}
        renderBar={(buttons) => <ExpiryBar symbol={symbol}>{buttons}</ExpiryBar>}
      />
    </SelectedChain>
  )
})
