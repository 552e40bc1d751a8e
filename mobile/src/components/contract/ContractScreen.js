import { alertPrice, formatContractSymbol, isDate, parseContractSymbol, underlyingOfRoot } from '@ovc/shared'
import { keepPreviousData } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { SetAlertButton } from '@/src/components/alerts/SetAlertButton'
import { Button } from '@/src/components/common/Button'
import { Notice } from '@/src/components/common/Notice'
import { Page, Screen } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { ContractDaysCard } from '@/src/components/days/ContractDaysCard'
import { NotFoundScreen } from '@/src/components/frame/deadEnds'
import { OptionPriceCard } from '@/src/components/history/OptionPriceCard'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useChain } from '@/src/hooks/market'
import { formatContract } from '@/src/utils/formatContract'
import { formatDate } from '@/src/utils/formatDates'
import { symbolLink } from '@/src/utils/links'
import { contractFacts } from './contractFacts'
import { GreeksCard, InputsCard, ParityCard, ValueCard } from './FactCards'
import { QuoteCard } from './QuoteCard'
import { TwoLegsCard } from './TwoLegsCard'

const openDay = (date) => router.setParams({ date: date ?? undefined })

// The price chart runs up to now, so a past day leaves it out.
function History({ contractSymbol, date, hasClockTime }) {
  return (
    <>
      <ContractDaysCard contractSymbol={contractSymbol} date={date} onOpenDay={openDay} />
      {!date && <OptionPriceCard contractSymbol={contractSymbol} hasClockTime={hasClockTime} />}
    </>
  )
}

function Details({ chain, facts, date }) {
  const { contractSymbol } = facts.contract
  return (
    <Page onRefresh={refreshMarket}>
      <QuoteCard chain={chain} facts={facts} />
      <TwoLegsCard chain={chain} contract={facts.contract} />
      {!date && (
        <SetAlertButton contractSymbol={contractSymbol} price={alertPrice(facts.contract)} chain={chain} />
      )}
      <GreeksCard facts={facts} />
      <History contractSymbol={contractSymbol} date={date} hasClockTime={chain.hasClockTime} />
      <ValueCard facts={facts} />
      <ParityCard facts={facts} />
      <InputsCard chain={chain} facts={facts} />
    </Page>
  )
}

function LiveContract({ root, expiry, strike, type, askedDate }) {
  // Until another day has come the whole page stays on the last, and so keeps its scroll and its second leg.
  const query = useChain(
    underlyingOfRoot(root),
    { root, expiry, date: askedDate },
    { placeholderData: keepPreviousData },
  )
  const { error, isPlaceholderData } = query
  const chain = isPlaceholderData && error ? undefined : query.data
  // An adjusted root may not spell its symbol in full.
  const symbol = chain?.symbol ?? underlyingOfRoot(root)
  const date = chain && isPlaceholderData ? chain.date : askedDate
  const facts = useMemo(() => chain && contractFacts(chain, { strike, type }), [chain, strike, type])
  const openChain = (place) =>
    router.dismissTo(symbolLink(symbol, { tab: 'chain', ...place, ...(date && { date }) }))

  function body() {
    if (error?.status === 404 || facts === null) {
      return (
        <Page>
          <EmptyState
            icon="time-outline"
            title="No quote for this contract"
            message={
              date ? 'It is not on record for that day.' : 'It has expired, or the feed does not list it.'
            }
            action={{ label: `Open the ${symbol} chain`, onPress: () => openChain() }}
          />
          <History contractSymbol={formatContractSymbol({ root, expiry, strike, type })} date={date} />
        </Page>
      )
    }
    return facts ? <Details chain={chain} facts={facts} date={date} /> : <PendingState query={query} />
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
          onPress: () => openChain({ root, expiry, strike, side: type }),
        },
      ]}
    >
      {date && (
        <Notice
          icon="time-outline"
          message={`Past day: as it stood on ${formatDate(date, 'EEE, MMM d, yyyy')}.`}
          style={styles.pastDay}
        >
          <Button kind="plain" label="Back to now" onPress={() => openDay(null)} />
        </Notice>
      )}
      {body()}
    </Screen>
  )
}

export function ContractScreen() {
  const { contract, date } = useLocalSearchParams()
  const parts = parseContractSymbol(String(contract))
  if (!parts) return <NotFoundScreen message={`"${contract}" is not a contract.`} />
  return <LiveContract key={contract} {...parts} askedDate={isDate(String(date)) ? date : null} />
}

const styles = StyleSheet.create({ pastDay: { paddingVertical: 0, paddingRight: 0 } })
