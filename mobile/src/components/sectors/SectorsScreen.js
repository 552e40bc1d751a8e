import { router } from 'expo-router'
import { useWindowDimensions } from 'react-native'
import { Card } from '@/src/components/common/Card'
import { QuoteChange } from '@/src/components/common/Change'
import { FeedLine } from '@/src/components/common/FeedLine'
import { formatAsOf } from '@/src/components/common/feedWords'
import { Row } from '@/src/components/common/Row'
import { Page } from '@/src/components/common/Screen'
import { EmptyState, PendingState } from '@/src/components/common/StateViews'
import { Text } from '@/src/components/common/Text'
import { LinkedListScreen } from '@/src/components/watchlists/LinkedListScreen'
import { newestTime, quoteRows } from '@/src/components/watchlists/quoteRows'
import { refreshMarket } from '@/src/hooks/feedStatus'
import { useQuotes } from '@/src/hooks/market'
import { formatPercent } from '@/src/utils/format'
import { closedDayOf, extendedPriceOf } from '@/src/utils/formatQuote'
import { symbolLink } from '@/src/utils/links'
import { groupBySector } from './sectors'
import { TintLegend } from './TintLegend'
import { Treemap } from './Treemap'

const MAP_SHARE_OF_SCREEN = 0.56

const open = (symbol) => router.push(symbolLink(symbol))
const formatShare = (share) => formatPercent(share * 100, 1)

// A small company's tile is too small to read or tap, so every symbol is also a row.
function SectorCard({ sector: { name, share, members }, stale }) {
  const detailOf = ({ symbol, share: own, quote }) =>
    [
      `Weight ${formatShare(own)}`,
      extendedPriceOf(quote),
      stale.has(symbol) && `as of ${formatAsOf(quote, { seconds: false })}`,
    ]
      .filter(Boolean)
      .join(' · ')
  return (
    <Card title={name} aside={<Text tone="muted">{formatShare(share)}</Text>} style={{ gap: 0 }}>
      {members.map((member) => (
        <Row
          key={member.symbol}
          label={member.symbol}
          detail={detailOf(member)}
          onPress={() => open(member.symbol)}
        >
          <QuoteChange quote={member.quote} variant="cellStrong" />
        </Row>
      ))}
    </Card>
  )
}

function Sectors({ list: { name, symbols } }) {
  const { height } = useWindowDimensions()
  const query = useQuotes(symbols)
  if (symbols.length === 0) {
    return (
      <EmptyState icon="grid-outline" title="No symbols" message={`Add symbols to ${name} to map them.`} />
    )
  }
  if (!query.data) return <PendingState query={query} />

  const { source } = query.data
  const quotes = query.data.quotes.filter(({ symbol }) => symbols.includes(symbol))
  const time = newestTime(quotes)
  const newest = quotes.find((quote) => quote.time === time)
  const closedDay = closedDayOf(newest)
  const sectors = groupBySector(symbols, quotes)
  const stale = new Set(
    quoteRows(symbols, quotes).flatMap(({ symbol, staleTime }) => (staleTime ? symbol : [])),
  )
  return (
    <Page onRefresh={refreshMarket}>
      <Card title={name} aside={<FeedLine source={source} reply={newest} />}>
        {closedDay && (
          <Text variant="cellStrong" tone="warning">{`Market closed: moves of ${closedDay}`}</Text>
        )}
        <Treemap sectors={sectors} height={Math.round(height * MAP_SHARE_OF_SCREEN)} onOpen={open} />
        <TintLegend />
        <Text variant="caption" tone="muted">
          Colour is the day’s change. Size is market value; a symbol without one takes an equal share, and a
          small sector is enlarged to fit its name.
        </Text>
        {stale.size > 0 && (
          <Text variant="caption" tone="warning">
            Some quotes are older than the time above. Their rows say when.
          </Text>
        )}
      </Card>
      {sectors.map((sector) => (
        <SectorCard key={sector.name} sector={sector} stale={stale} />
      ))}
    </Page>
  )
}

export const SectorsScreen = () => <LinkedListScreen title="Sector chart" component={Sectors} />
