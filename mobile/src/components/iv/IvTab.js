import { memo } from 'react'
import { Page } from '@/src/components/common/Screen'
import { IntradayIvCard } from '@/src/components/history/IntradayIvCard'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { IvTiles } from './IvTiles'
import { SmileCard } from './SmileCard'
import { TermStructureCard } from './TermStructureCard'

export const IvTab = memo(function IvTab({ symbol }) {
  return (
    <Page onRefresh={refreshMarket}>
      <IvTiles />
      <SmileCard />
      <TermStructureCard />
      <IntradayIvCard symbol={symbol} />
    </Page>
  )
})
