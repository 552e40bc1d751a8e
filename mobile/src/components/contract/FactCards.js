import { chanceInTheMoney, followsForward, PRICING_MODELS } from '@ovc/shared'
import { StyleSheet } from 'react-native'
import { formatCents, formatGamma, formatShare } from '@/src/components/chain/figures'
import { Card } from '@/src/components/common/Card'
import { Text } from '@/src/components/common/Text'
import { formatIv, formatNumber, formatPrice, formatSigned, formatSignedPercent } from '@/src/utils/format'
import { formatMarketDate, formatMarketTime } from '@/src/utils/formatDates'
import { formatTimeLeft } from './contractFacts'
import { Facts } from './Facts'

const FORWARD_RHO =
  'Black-76 holds the forward still, so its rho is only the discounting. A broker’s lets the forward rise with the rate, and is much larger.'

export const modelName = ({ model }) => PRICING_MODELS.get(model).name

function FactCard({ title, warning, footnote, ...facts }) {
  return (
    <Card title={title} style={styles.card}>
      {warning && (
        <Text variant="cell" tone="warning" style={styles.note}>
          {warning}
        </Text>
      )}
      <Facts {...facts} />
      {footnote && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {footnote}
        </Text>
      )}
    </Card>
  )
}

function unvaluedWarning({ valuations, unvalued }) {
  const without = valuations.filter(({ values }) => !values)
  if (without.length === 0) return null
  const which = without.length === valuations.length ? '' : `${modelName(without[0].inputs)} `
  return `No ${which}IV or Greeks. ${unvalued}`
}

export function GreeksCard({ facts }) {
  const { contract, valuations, inputs } = facts
  const isOnForward = inputs.model === 'black-76'
  const move = isOnForward ? '1 point of the forward' : '$1 of the stock'
  const fact = (label, detail, write) => ({ label, detail, values: valuations.map(write) })
  const greek = (label, detail, format = (value) => formatNumber(value, 4)) =>
    fact(label, detail, ({ values }) => format(values?.[label.toLowerCase()]))
  return (
    <FactCard
      title="IV and Greeks"
      warning={unvaluedWarning(facts)}
      headings={valuations.map((valuation) => modelName(valuation.inputs))}
      facts={[
        greek('IV', 'From the mid', (iv) => formatIv(iv, 2)),
        greek('Delta', `Price per ${move}`),
        greek('Gamma', `Delta per ${move}`, formatGamma),
        greek('Theta', 'Price per calendar day'),
        greek('Vega', 'Price per point of IV'),
        greek('Rho', 'Price per point of the rate'),
        fact('Chance', 'Of expiring in the money, by the model', (valuation) =>
          formatShare(valuation.values && chanceInTheMoney(contract, valuation.values.iv, valuation.inputs)),
        ),
      ]}
      footnote={
        isOnForward ? FORWARD_RHO : 'The American model allows for early exercise, as brokers’ figures do.'
      }
    />
  )
}

export function ValueCard({
  facts: { contract, mid, intrinsic, timeValue, breakEven, sellerYield, inputs },
}) {
  const known = breakEven !== null && inputs.underlyingPrice > 0
  const distance = known
    ? `, ${formatSignedPercent((breakEven / inputs.underlyingPrice - 1) * 100)} from spot`
    : ''
  const isUnderIntrinsic = timeValue === null && mid !== null && intrinsic !== null
  return (
    <FactCard
      title="Value"
      facts={[
        {
          label: 'Intrinsic value',
          detail: inputs.model === 'black-76' ? 'Against the forward, discounted' : 'Against the spot price',
          value: formatCents(intrinsic),
        },
        {
          label: 'Time value',
          detail: isUnderIntrinsic ? 'The mid is under intrinsic value' : 'The mid less intrinsic value',
          value: formatCents(timeValue),
        },
        { label: 'Breakeven', detail: `At expiry${distance}`, value: formatPrice(breakEven) },
        {
          label: 'Seller’s yield',
          detail: `Time value at the bid over the ${contract.type === 'put' ? 'strike' : 'spot'}, annualised`,
          value: formatShare(sellerYield),
        },
      ]}
    />
  )
}

export function ParityCard({ facts: { parity, inputs } }) {
  const cause = inputs.model === 'black-76' ? '' : ' Early exercise can cause this on fair prices.'
  return (
    <FactCard
      title="Put-call parity"
      warning={
        parity?.beyondSpread && `The gap against the forward is wider than the spreads explain.${cause}`
      }
      facts={[
        {
          label: 'Gap against spot',
          detail: followsForward(inputs)
            ? 'How far the forward is from the index'
            : 'Dividends pull it below zero',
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

export function InputsCard({ chain, facts: { inputs, valuations } }) {
  const { underlyingPrice, spot, forward, rate, years } = inputs
  const americanForward = valuations[1]?.inputs.forward
  const pricedAt = (chain.hasClockTime === false ? formatMarketDate : formatMarketTime)(chain.pricedAt)
  const underlying = [
    chain.priceIsImplied ? 'Implied by the options' : chain.symbol,
    formatPrice(spot) !== formatPrice(underlyingPrice) && `Greeks use ${formatPrice(spot)}, from the forward`,
  ]
  return (
    <FactCard
      title="Inputs"
      facts={[
        {
          label: 'Underlying',
          detail: underlying.filter(Boolean).join('. '),
          value: formatPrice(underlyingPrice),
        },
        {
          label: 'Forward',
          detail: americanForward && `${formatPrice(americanForward)} in the American model`,
          value: formatPrice(forward),
        },
        { label: 'Rate', value: formatIv(rate, 2) },
        {
          label: 'Time left',
          detail: `From ${pricedAt}\nto ${chain.settlement.toUpperCase()} settlement`,
          value: formatTimeLeft(years),
        },
      ]}
    />
  )
}

const styles = StyleSheet.create({ card: { gap: 0 }, note: { paddingVertical: 4 } })
