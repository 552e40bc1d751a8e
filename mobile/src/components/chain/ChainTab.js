import { memo } from 'react'
import { ExpiryBar } from '@/src/components/expiry/ExpiryBar'
import { SelectedChain } from '@/src/components/expiry/SelectedChain'
import { chainModel } from './chainModel'
import { ChainPane } from './ChainPane'

export const ChainTab = memo(function ChainTab({ symbol, strike, place }) {
  return (
    <SelectedChain prepare={chainModel}>
      <ChainPane
        strike={strike}
        place={place}
        renderBar={(buttons) => <ExpiryBar symbol={symbol}>{buttons}</ExpiryBar>}
      />
    </SelectedChain>
  )
})
