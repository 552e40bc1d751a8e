import { StyleSheet } from 'react-native'
import { Card } from '@/src/components/common/Card'
import { Row } from '@/src/components/common/Row'
import { Text } from '@/src/components/common/Text'
import { formatIv, formatNumber, formatPrice, formatSigned, formatSignedPercent } from '@/src/utils/format'
import { formatExactPrice } from '@/src/utils/formatContract'
import { formatMarketTime } from '@/src/utils/formatDates'
import { formatTimeLeft } from './contractFacts'

const MODEL_NAMES = { 'black-scholes': 'Black-Scholes', 'black-76': 'Black-76' }

/** `facts` is a list of Row props. */
function FactCard({ title, note, facts }) {
  return (
    <Card title={title} style={styles.card}>
      {note && (
        <Text variant="cell" tone="warning" style={styles.note}>
          {note}
        </Text>
      )}
      {facts.map((fact) => (
        <Row key={fact.label} accessible testID={`fact-${fact.label}`} {...fact} />
      ))}
    </Card>
  )
}

export function GreeksCard({ facts: { values, unvalued, inputs } }) {
  const move = inputs.model === 'black-76' ? '1 point of the forward' : '$1 of the stock'
  // An index's gamma is a few ten-thousandths.
  const gammaDigits = values?.gamma < 0.01 ? 6 : 4
  // Cboe's rho for an index also moves the forward, so it is much larger.
  const held = inputs.model === 'black-76' ? ', forward held still' : ''
  const greek = (label, value, detail, digits = 4) => ({ label, detail, value: formatNumber(value, digits) })
  return (
    <FactCard
      title="Greeks"
      note={unvalued && `No IV or Greeks. ${unvalued}`}
      facts={[
        greek('Delta', values?.delta, `Price per ${move}`),
        greek('Gamma', values?.gamma, `Delta per ${move}`, gammaDigits),
        greek('Theta', values?.theta, 'Price per calendar day'),
        greek('Vega', values?.vega, 'Price per point of IV'),
        greek('Rho', values?.rho, `Price per point of the rate${held}`),
      ]}
    />
  )
}

export function ValueCard({ facts: { intrinsic, timeValue, breakEven, inputs } }) {
  const known = breakEven !== null && inputs.underlyingPrice > 0
  const distance = known
    ? `, ${formatSignedPercent((breakEven / inputs.underlyingPrice - 1) * 100)} from spot`
    : ''
  return (
    <FactCard
      title="Value"
      facts={[
        { label: 'Intrinsic value', detail: 'Against the spot price', value: formatExactPrice(intrinsic) },
        { label: 'Time value', detail: 'The mid less intrinsic value', value: formatExactPrice(timeValue) },
        { label: 'Break-even', detail: `At expiry${distance}`, value: formatExactPrice(breakEven) },
      ]}
    />
  )
}

export function ParityCard({ facts: { parity } }) {
  return (
    <FactCard
      title="Put-call parity"
      note={parity?.beyondSpread && 'The gap against the forward is wider than the spreads explain.'}
      facts={[
        {
          label: 'Gap against spot',
          detail: 'Dividends pull it below zero',
          value: formatSigned(parity?.gap),
        },
        {
          label: 'Gap against forward',
          detail: 'Near zero on fair prices',
          value: formatSigned(parity?.forwardGap),
          tone: parity?.beyondSpread ? 'warning' : 'text',
        },
      ]}
    />
  )
}

export function InputsCard({ chain, facts: { inputs } }) {
  const { model, underlyingPrice, spot, forward, rate, years } = inputs
  return (
    <FactCard
      title="Inputs"
      facts={[
        { label: 'Model', detail: 'No early exercise', value: MODEL_NAMES[model] },
        {
          label: 'Underlying',
          detail:
            spot === underlyingPrice ? chain.symbol : `Greeks use ${formatPrice(spot)}, from the forward`,
          value: formatPrice(underlyingPrice),
        },
        { label: 'Forward', value: formatPrice(forward) },
        { label: 'Rate', value: formatIv(rate, 2) },
        {
          label: 'Time left',
          detail: `From ${formatMarketTime(chain.pricedAt)}\nto ${chain.settlement.toUpperCase()} settlement`,
          value: formatTimeLeft(years),
        },
      ]}
    />
  )
}

const styles = StyleSheet.create({ card: { gap: 0 }, note: { paddingVertical: 4 } })
