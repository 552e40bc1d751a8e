import { nearestIndex } from '@ovc/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Chips } from '@/src/components/common/Chips'
import { Sheet } from '@/src/components/common/Sheet'
import { TextField } from '@/src/components/common/TextField'
import { formatNumber, formatStrike } from '@/src/utils/format'
import { chainModel, contractAtDelta } from './chainModel'
import { useEarlyExercise } from './chainOptions'
import { formatDeltaName, parseDelta, parseStrike } from './figures'

const KINDS = [
  { value: 'strike', label: 'Strike' },
  { value: 'call', label: 'Call delta' },
  { value: 'put', label: 'Put delta' },
]
const COMMON_DELTAS = [10, 16, 20, 30, 40]

function strikeHint(chain, wanted) {
  const { strikes } = chainModel(chain)
  const nearest = wanted && strikes[nearestIndex(strikes, wanted.strike)]
  return nearest && nearest !== wanted.strike
    ? `The nearest listed strike is ${formatStrike(nearest)}.`
    : `Strikes run from ${formatStrike(strikes[0])} to ${formatStrike(strikes.at(-1))}.`
}

function deltaHint(chain, wanted, earlyExercise) {
  if (!wanted) return 'As 30 or 0.30.'
  const found = contractAtDelta(chain, wanted, earlyExercise)
  if (!found) return `No ${wanted.type} of this expiry has a delta.`
  const { contract, values } = found
  return `The nearest is the ${formatStrike(contract.strike)} ${contract.type}, at ${formatNumber(values.delta, 2)}.`
}

/** Asks for a place in a chain, and gives `onGo` a `{ strike }` or `{ delta, type }`. It opens as the `last` was asked. */
export function GoToSheet({ title, action, chain, last, onGo, onClose }) {
  const [earlyExercise] = useEarlyExercise()
  const [kind, setKind] = useState(last?.delta ? last.type : 'strike')
  const [text, setText] = useState('')
  const [refused, setRefused] = useState(false)
  const byStrike = kind === 'strike'
  const typed = byStrike ? parseStrike(text) : parseDelta(text)
  const wanted = typed && (byStrike ? { strike: typed } : { delta: typed, type: kind })
  const maxPain = chain && chainModel(chain).maxPain
  const mistake = byStrike
    ? 'Enter a price above zero, such as 102.5.'
    : 'Enter a delta from 1 to 99, such as 30.'

  function go(place) {
    if (!place) return setRefused(true)
    onGo(place)
    onClose()
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Chips label="Find by" options={KINDS} value={kind} onChange={setKind} />
      <TextField
        label={byStrike ? 'Strike' : 'Delta'}
        autoFocus
        inputMode="decimal"
        enterKeyHint="go"
        maxLength={12}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => go(wanted)}
        hint={chain && (byStrike ? strikeHint : deltaHint)(chain, wanted, earlyExercise)}
        error={refused && !wanted ? mistake : null}
      />
      <View style={styles.buttons}>
        {byStrike && maxPain > 0 && (
          <Button
            kind="secondary"
            label={`Max pain ${formatStrike(maxPain)}`}
            onPress={() => go({ strike: maxPain })}
            style={styles.shortcut}
          />
        )}
        {!byStrike &&
          COMMON_DELTAS.map((size) => ({ delta: size / 100, type: kind })).map((place, index) => (
            <Button
              key={place.delta}
              kind="secondary"
              label={String(COMMON_DELTAS[index])}
              aria-label={formatDeltaName(place)}
              onPress={() => go(place)}
              style={styles.shortcut}
            />
          ))}
      </View>
      <Button label={action} onPress={() => go(wanted)} />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8 },
  shortcut: { flex: 1, paddingHorizontal: 0 },
})
