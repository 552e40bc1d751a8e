import { alertPrice, formatContractSymbol, parseContractSymbol, underlyingOfRoot } from '@ovc/shared'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import { SetAlertButton } from '@/src/components/alerts/SetAlertButton'
import { Page, Screen } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { NotFoundScreen } from '@/src/components/frame/NotFoundScreen'
import { OptionPriceCard } from '@/src/components/history/OptionPriceCard'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useChain } from '@/src/hooks/market'
import { formatContract } from '@/src/utils/formatContract'
import { formatDate } from '@/src/utils/formatDates'
import { symbolLink } from '@/src/utils/links'
import { contractFacts } from './contractFacts'
import { GreeksCard, InputsCard, ParityCard, ValueCard } from './FactCards'
import { QuoteCard } from './QuoteCard'

function Details({ chain, facts }) {
  const { contractSymbol } = facts.contract
  return (
    <Page onRefresh={refreshMarket}>
      <QuoteCard chain={chain} facts={facts} />
      <SetAlertButton contractSymbol={contractSymbol} price={alertPrice(facts.contract)} />
      <GreeksCard facts={facts} />
      <OptionPriceCard contractSymbol={contractSymbol} />
      <ValueCard facts={facts} />
      <ParityCard facts={facts} />
      <InputsCard chain={chain} facts={facts} />
    </Page>
  )
}

function LiveContract({ root, expiry, strike, type }) {
  const symbol = underlyingOfRoot(root)
  const query = useChain(symbol, { root, expiry })
  const { data: chain, error } = query
  const facts = useMemo(() => chain && contractFacts(chain, { strike, type }), [chain, strike, type])
  const openChain = (place) => router.dismissTo(symbolLink(symbol, { tab: 'chain', ...place }))

  function body() {
    if (error?.status === 404 || facts === null) {
      return (
        <Page>
          <EmptyState
            icon="time-outline"
            title="No quote for this contract"
            message="It has expired, or the feed does not list it."
            action={{ label: `Open the ${symbol} chain`, onPress: () => openChain() }}
          />
          <OptionPriceCard contractSymbol={formatContractSymbol({ root, expiry, strike, type })} />
        </Page>
      )
    }
    return facts ? <Details chain={chain} facts={facts} /> : <PendingState query={query} />
  }

  return (
    <Screen
      back
      title={formatContract({ root, strike, type })}
      subtitle={formatDate(expiry, 'EEE, MMM d, yyyy')}
      actions={[
        {
          icon: 'list-outline',
          label: 'Show in the chain',
          onPress: () => openChain({ root, expiry, strike }),
        },
      ]}
    >
      {body()}
    </Screen>
  )
}

export function ContractScreen() {
  const { contract } = useLocalSearchParams()
  const parts = parseContractSymbol(String(contract))
  return parts ? <LiveContract {...parts} /> : <NotFoundScreen message={`"${contract}" is not a contract.`} />
}
