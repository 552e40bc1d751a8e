// The cards under the chart.
import { addKnown, putCallRatio } from '@ovc/shared'
import { router } from 'expo-router'
import { memo } from 'react'
import { View } from 'react-native'
import { Card } from '@/src/components/common/Card'
import { Row } from '@/src/components/common/Row'
import { StatGrid, StatTile } from '@/src/components/common/StatTile'
import { PINNED, Text, TIGHT } from '@/src/components/common/Text'
import { Unseen } from '@/src/components/common/Unseen'
import { useStyles } from '@/src/hooks/useStyles'
import {
  formatNumber,
  formatPercent,
  formatPrice,
  formatSigned,
  formatStrike,
  formatTotal,
} from '@/src/utils/format'
import { formatDate } from '@/src/utils/formatDates'
import { contractLink } from '@/src/utils/links'
import { useChart } from './ChartContext'
import { listedMeasures, MEASURES } from './measures'
import { noEstimateReason, painBasis, painMoveSentence } from './seriesFigures'
import { formatLevel } from './strikeScene'

const Note = (props) => <Text variant="caption" tone="muted" {...props} />

function GammaCard({ view }) {
  const { gamma, gammaFlip } = view.analysis
  const { calls, puts } = view.totals('gamma')
  const share = gamma.leftOutShare * 100
  const leftOut = share === 0 ? 'None' : share < 0.1 ? 'Under 0.1%' : formatPercent(share, 1)
  const flip = gammaFlip
    ? `The total changes sign near ${formatLevel(gammaFlip)}.`
    : 'The total keeps its sign within 15% of the spot.'
  const net = addKnown(calls, puts)
  return (
    <Card title="Gamma exposure" testID="gamma-card">
      <Text>
        {net === null
          ? `${MEASURES.gamma.unknown}.`
          : `Net ${MEASURES.gamma.total(net)} for a 1% move. ${flip}`}
      </Text>
      <Note>
        {`Calls count as positive and puts as negative. That is a convention, not dealers’ known positions. ${leftOut} of the OI is left out for want of an IV.`}
      </Note>
    </Card>
  )
}

function PainMoveCard({ view }) {
  const { painMove } = view.analysis
  const { date } = view.reply
  const open = ({ contractSymbol }) => router.navigate(contractLink(contractSymbol, date))
  return (
    <Card
      title={painMove && painMove.from !== painMove.to ? 'Why max pain moved' : 'Max pain'}
      testID="pain-move"
    >
      <Text>{painMoveSentence(view)}</Text>
      {painMove?.causes.length > 0 && (
        <View>
          {painMove.causes.map(({ contract }) => (
            <Row
              key={contract.contractSymbol}
              testID="pain-cause"
              label={`${formatStrike(contract.strike)} ${contract.type}`}
              detail={`OI ${formatNumber(contract.openInterest - contract.oiChange)} → ${formatNumber(contract.openInterest)}`}
              value={formatSigned(contract.oiChange, 0)}
              tone={contract.type}
              onPress={() => open(contract)}
            />
          ))}
        </View>
      )}
      <Note>{painBasis(view)}</Note>
    </Card>
  )
}

function NextMaxPainCard({ view }) {
  const styles = useStyles(cardStyles)
  const next = view.analysis.nextMaxPain
  const range =
    next?.low === next?.high
      ? 'However they opened or closed, it stays there.'
      : `Had they all leant one way, it would be as low as ${formatStrike(next.low)} or as high as ${formatStrike(next.high)}.`
  return (
    <Card title="Next max pain, estimated" testID="next-max-pain-card" style={styles.estimate}>
      {next ? (
        <>
          <Text>
            {`About ${formatStrike(next.strike)}, once OI takes in the trades of ${formatDate(view.reply.volumeDate, 'EEE, MMM d')}. ${range}`}
          </Text>
          <Note>It assumes that one trade in four adds to OI, and moves with the day’s volume.</Note>
        </>
      ) : (
        <Text tone="muted">{noEstimateReason(view)[1]}</Text>
      )}
    </Card>
  )
}

function TotalsRow({ view, measure }) {
  const styles = useStyles(cardStyles)
  const { field, noun, signed, total } = MEASURES[measure]
  const { calls, puts } = view.totals(measure)
  const balance = signed ? total(addKnown(calls, puts)) : formatNumber(putCallRatio(puts, calls), 2)
  const cells = [
    { name: 'Calls', text: total(calls), tone: 'call', testID: `call${field}-value` },
    { name: 'Puts', text: total(puts), tone: 'put', testID: `put${field}-value` },
  ]
  return (
    <View style={styles.row} accessible>
      <Text variant="cell" style={styles.name} {...PINNED}>
        {noun[0].toUpperCase() + noun.slice(1)}
      </Text>
      {cells.map(({ name, text, ...props }) => (
        <View key={name} style={styles.cell}>
          <Unseen>{name}</Unseen>
          <Text variant="strong" {...props} {...TIGHT}>
            {text}
          </Text>
        </View>
      ))}
      <View style={[styles.cell, styles.balance]}>
        <Text variant="footnote" tone="muted" {...TIGHT}>
          {signed ? 'Net' : 'P/C'}
        </Text>
        <Text variant="cellStrong" testID={`${measure}-balance`} {...TIGHT}>
          {balance}
        </Text>
      </View>
    </View>
  )
}

function TotalsCard({ view, metric }) {
  const styles = useStyles(cardStyles)
  const { expectedMove, isSum, reply } = view
  const oldSeries = isSum ? reply.series.filter(({ isOld }) => isOld).length : 0
  return (
    <Card testID="totals">
      <View>
        <View style={styles.heads}>
          <Text variant="strong" role="heading" aria-level={2} style={styles.name}>
            Totals
          </Text>
          {['Calls', 'Puts'].map((head) => (
            <View key={head} style={styles.cell} aria-hidden>
              <Text variant="label" tone="muted" {...TIGHT}>
                {head}
              </Text>
            </View>
          ))}
          <View style={[styles.cell, styles.balance]} />
        </View>
        {listedMeasures(metric).map((measure) => (
          <TotalsRow key={measure} view={view} measure={measure} />
        ))}
      </View>
      {expectedMove && (
        <Note testID="expected-move-note">
          {`Expected move ±${formatPrice(expectedMove.size)}: ${formatPrice(Math.max(0, expectedMove.centre - expectedMove.size))} to ${formatPrice(expectedMove.centre + expectedMove.size)}.`}
        </Note>
      )}
      {oldSeries > 0 && <Note>{`Volume leaves out ${oldSeries} series with no newer data.`}</Note>}
    </Card>
  )
}

export const FigureCards = memo(function FigureCards({ view }) {
  const { metric, showStrike } = useChart()
  return (
    <>
      {listedMeasures(metric).includes('gamma') && <GammaCard view={view} />}
      {!view.isSum && <PainMoveCard view={view} />}
      {!view.isSum && view.pain && <NextMaxPainCard view={view} />}
      <StatGrid>
        {['put', 'call'].map((side) => {
          const peak = view.analysis.busiest[side]
          return (
            <StatTile
              key={side}
              testID={`busiest-${side}`}
              label={`Busiest ${side}`}
              value={formatStrike(peak?.strike)}
              detail={peak ? `${formatTotal(peak.count)} traded` : 'No volume'}
              tone={side}
              onPress={peak && (() => showStrike(peak.strike))}
            />
          )
        })}
      </StatGrid>
      <TotalsCard view={view} metric={metric} />
    </>
  )
})

const cardStyles = ({ colors }) => ({
  estimate: { borderStyle: 'dashed', borderColor: colors.control },
  heads: { flexDirection: 'row', alignItems: 'baseline', paddingBottom: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  name: { flex: 1 },
  cell: { flex: 1, alignItems: 'flex-end' },
  balance: { flex: 1.35, flexDirection: 'row', alignItems: 'baseline', justifyContent: 'flex-end', gap: 4 },
})
