import { midPrice, valueSpread } from '@ovc/shared'
import { useState } from 'react'
import { View } from 'react-native'
import { contractAtDelta, modelInputs } from '@/src/components/chain/chainModel'
import { useEarlyExercise } from '@/src/components/chain/chainOptions'
import { formatGamma, formatGreek } from '@/src/components/chain/figures'
import { GoToSheet } from '@/src/components/chain/GoToSheet'
import { Button, IconButton } from '@/src/components/common/Button'
import { Card } from '@/src/components/common/Card'
import { Chips } from '@/src/components/common/Chips'
import { PINNED, Text } from '@/src/components/common/Text'
import { useStyles } from '@/src/hooks/useStyles'
import { formatNumber, formatPrice, formatStrike, MISSING } from '@/src/utils/format'
import { formatExactPrice } from '@/src/utils/formatContract'
import { otherContracts } from './contractFacts'
import { modelName } from './FactCards'
import { Facts } from './Facts'
import { Figure } from './QuoteCard'

const ACTIONS = [
  { value: 1, label: 'Buy' },
  { value: -1, label: 'Sell' },
]
const TYPES = [
  { value: 'call', label: 'Call' },
  { value: 'put', label: 'Put' },
]

const legName = ({ strike, type }) => `${formatStrike(strike)} ${type}`
const formatCost = (cost) =>
  cost === null ? MISSING : `${formatExactPrice(Math.abs(cost))}\n${cost < 0 ? 'credit' : 'debit'}`
const formatDollars = (dollars) =>
  dollars === null
    ? MISSING
    : dollars === Infinity
      ? 'No limit'
      : `$${formatNumber(dollars, dollars % 1 && dollars < 1000 ? 2 : 0)}`
const formatBreakEvens = (prices) => (prices ? prices.map(formatPrice).join('\n') || 'None' : MISSING)

/** The next strike out of the money, bought against this one sold; else any other contract. */
function firstChoice(chain, contract) {
  const sameType = otherContracts(chain, contract, contract.type)
  const further =
    contract.type === 'call'
      ? sameType.find(({ strike }) => strike > contract.strike)
      : sameType.filter(({ strike }) => strike < contract.strike).at(-1)
  const second =
    further ??
    nearest(
      chain.contracts.filter((other) => other !== contract),
      contract.strike,
    )
  return { signs: [-1, 1], type: second.type, strike: second.strike }
}

function nearest(contracts, wanted) {
  return contracts.reduce((best, other) =>
    Math.abs(other.strike - wanted) < Math.abs(best.strike - wanted) ? other : best,
  )
}

function Outcome({ legs, inputs }) {
  const styles = useStyles(legStyles)
  const { atMid, atQuote, greeks } = valueSpread(legs, inputs)
  const fact = (label, key, format) => ({
    label,
    values: [atMid, atQuote].map((opened) => format(opened[key])),
  })
  return (
    <>
      <Facts
        headings={['At the mid', 'At bid and ask']}
        facts={[
          fact('Net price', 'cost', formatCost),
          fact('Most made', 'mostMade', formatDollars),
          fact('Most lost', 'mostLost', formatDollars),
          fact('Breakevens', 'breakEvens', formatBreakEvens),
        ]}
      />
      <View style={styles.greeks}>
        {Object.entries(greeks).map(([name, net]) => (
          <Figure
            key={name}
            label={name}
            testID={`net-${name}`}
            value={(name === 'gamma' ? formatGamma : formatGreek)(net)}
            variant="cellStrong"
          />
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {`Dollars are for one contract a leg, held to expiry, before fees. Net Greeks are per share, by the ${modelName(inputs)} model.`}
      </Text>
    </>
  )
}

/** This contract with another of its series, each bought or sold. Nothing is saved. */
export function TwoLegsCard({ chain, contract }) {
  const styles = useStyles(legStyles)
  const [earlyExercise] = useEarlyExercise()
  const [choice, setChoice] = useState(null)
  const [finding, setFinding] = useState(false)
  if (!choice) {
    const add = () => setChoice(firstChoice(chain, contract))
    return (
      chain.contracts.length > 1 && (
        <Button kind="secondary" icon="add" label="Add a second leg" onPress={add} />
      )
    )
  }

  const { signs, type, strike } = choice
  const others = otherContracts(chain, contract, type)
  const second = others.find((other) => other.strike === strike)
  const lower = others.filter((other) => other.strike < strike).at(-1)
  const higher = others.find((other) => other.strike > strike)
  const types = TYPES.map((option) => ({
    ...option,
    disabled: otherContracts(chain, contract, option.value).length === 0,
  }))

  function choose(wanted) {
    const place = wanted.delta
      ? contractAtDelta(chain, wanted, earlyExercise)?.contract
      : { type, strike, ...wanted }
    const candidates = place ? otherContracts(chain, contract, place.type) : []
    if (candidates.length > 0)
      setChoice({ signs, type: place.type, strike: nearest(candidates, place.strike).strike })
  }
  const action = (index, label) => (
    <Chips
      label={label}
      options={ACTIONS}
      value={signs[index]}
      onChange={(sign) =>
        setChoice({ ...choice, signs: signs.map((other, leg) => (leg === index ? sign : other)) })
      }
    />
  )
  const mid = (leg) => (
    <Text tone="muted" style={styles.end} {...PINNED}>
      {`Mid ${formatExactPrice(midPrice(leg))}`}
    </Text>
  )
  const remove = (
    <IconButton
      icon="close"
      label="Remove the second leg"
      tone="muted"
      onPress={() => setChoice(null)}
      style={styles.remove}
    />
  )

  return (
    <Card title="Two legs" aside={remove} testID="two-legs">
      <View style={styles.legs}>
        <View style={styles.leg}>
          {action(0, 'First leg')}
          <Text variant="strong" {...PINNED}>
            {legName(contract)}
          </Text>
          {mid(contract)}
        </View>
        <View style={styles.leg}>
          {action(1, 'Second leg')}
          <Text variant="strong" {...PINNED}>
            {legName(choice)}
          </Text>
          {mid(second)}
        </View>
        <View style={styles.leg}>
          <Chips
            label="Second leg’s type"
            options={types}
            value={type}
            onChange={(next) => choose({ type: next })}
          />
          <View style={[styles.stepper, styles.end]}>
            <IconButton
              rapid
              icon="remove"
              label="Lower strike"
              disabled={!lower}
              onPress={() => choose({ strike: lower.strike })}
            />
            <IconButton icon="search" label="Find a strike or delta" onPress={() => setFinding(true)} />
            <IconButton
              rapid
              icon="add"
              label="Higher strike"
              disabled={!higher}
              onPress={() => choose({ strike: higher.strike })}
            />
          </View>
        </View>
      </View>
      {second ? (
        <Outcome
          legs={[contract, second].map((leg, index) => ({ contract: leg, sign: signs[index] }))}
          inputs={modelInputs(chain, earlyExercise)}
        />
      ) : (
        <Text tone="muted">{`The ${legName(choice)} is not listed. Choose another strike.`}</Text>
      )}
      {finding && (
        <GoToSheet
          title="Second leg"
          action="Choose"
          chain={chain}
          onGo={choose}
          onClose={() => setFinding(false)}
        />
      )}
    </Card>
  )
}

const legStyles = ({ colors }) => ({
  legs: { paddingBottom: 4, borderBottomWidth: 1, borderColor: colors.divider },
  leg: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  end: { marginLeft: 'auto' },
  stepper: { flexDirection: 'row', marginRight: -10 },
  remove: { margin: -10 },
  greeks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 6,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
})
