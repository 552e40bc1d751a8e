import { useQuery } from '@tanstack/react-query'
import { useIsFocused } from 'expo-router'
import { StyleSheet, View } from 'react-native'
import { importsQuery, refreshImports } from '@/src/api/imports'
import { Card } from '@/src/components/common/Card'
import { Notice } from '@/src/components/common/Notice'
import { Page, Screen } from '@/src/components/common/Screen'
import { PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { useFeedSource } from '@/src/hooks/feedStatus'
import { useSymbolSearch } from '@/src/hooks/market'
import { formatMarketTime } from '@/src/utils/formatDates'
import { AddFilesCard } from './AddFilesCard'
import { asSentence, formatImported } from './dataWords'
import { FeedChoice } from './FeedChoice'
import { HoldingsCard } from './HoldingsCard'
import { FirstFew, OutcomeRow } from './OutcomeRow'
import { TokenCard } from './TokenCard'

const PLACES = {
  Cboe: 'Free. In Delayed Quotes, open a symbol, set the range and the expiration to All, and choose Download CSV.',
  Barchart: "On a symbol's Options Prices page, choose Download. It gives one expiry a file.",
  'A broker or a script':
    'Saved replies from Schwab, Tradier, Polygon, Alpha Vantage or Yahoo, and any table with strikes and open interest.',
}

const NEEDS = { asOf: 'date', symbol: 'symbol' }
const ORIGINS = { file: 'Named at start', watched: 'Watched folder', import: 'Added here' }

const PlacesCard = () => (
  <Card title="Where to get a chain">
    {Object.entries(PLACES).map(([place, steps]) => (
      <View key={place}>
        <Text variant="cellStrong">{place}</Text>
        <Text variant="cell" tone="muted">
          {steps}
        </Text>
      </View>
    ))}
  </Card>
)

function pollRow({ symbol, okAt, error }) {
  const fetched = okAt && `Last fetched ${formatMarketTime(okAt, { seconds: true })}`
  const outcome = error
    ? { state: 'failed', detail: error, note: fetched }
    : { state: okAt ? 'done' : 'waiting', detail: fetched ?? 'Waiting for its turn' }
  return <OutcomeRow key={symbol} title={symbol} {...outcome} />
}

function fileRow({ name, origin, at, imported, error, needs }, index) {
  const advice = needs && origin !== 'import' ? ` Choose it above to give the ${NEEDS[needs]}.` : ''
  return (
    <OutcomeRow
      key={index}
      state={error ? 'failed' : 'done'}
      title={name.split(/[/\\]/).at(-1)}
      detail={error ? asSentence(error) + advice : formatImported(imported)}
      note={`${ORIGINS[origin]} · ${formatMarketTime(at)}`}
    />
  )
}

function OperatorCards({ holdings, files, polls, maxBytes }) {
  return (
    <>
      <AddFilesCard holdings={holdings} maxBytes={maxBytes} />
      {holdings.length > 0 && <HoldingsCard holdings={holdings} />}
      {polls.length > 0 && (
        <Card title="Live source">
          <FirstFew items={[...polls].sort((a, b) => Boolean(b.error) - Boolean(a.error))} render={pollRow} />
        </Card>
      )}
      {files.length > 0 && (
        <Card title="Recent files" testID="recent-files">
          <FirstFew items={files} render={fileRow} />
        </Card>
      )}
      <PlacesCard />
    </>
  )
}

const ClosedCard = () => (
  <Card title="Add real data">
    <Text variant="cell" tone="muted">
      Only this server’s operator can add or remove data, and the server has no operator token yet.
    </Text>
  </Card>
)

const CARDS_BY_ACCESS = { open: OperatorCards, token: TokenCard, closed: ClosedCard }

export function DataScreen() {
  const imports = useQuery({ ...importsQuery, enabled: useIsFocused() })
  // A device that has not chosen learns the server's default from any market reply.
  useSymbolSearch('')
  const Cards = CARDS_BY_ACCESS[imports.data?.access]
  return (
    <Screen back title="Data">
      {imports.data?.reading && (
        <Notice icon="hourglass-outline" message="The server is still reading its files." />
      )}
      <Page onRefresh={refreshImports} contentStyle={styles.column}>
        <FeedChoice source={useFeedSource()} />
        {Cards ? <Cards {...imports.data} /> : <PendingState query={imports} />}
      </Page>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 640, alignSelf: 'center' },
})
