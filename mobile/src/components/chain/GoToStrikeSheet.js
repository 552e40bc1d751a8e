import { nearestIndex } from '@ovc/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/src/components/common/Button'
import { Sheet } from '@/src/components/common/Sheet'
import { TextField } from '@/src/components/common/TextField'
import { useSelectedChain } from '@/src/components/expiry/SelectedChain'
import { formatStrike } from '@/src/utils/format'
import { chainModel } from './chainModel'
import { parseStrike } from './parseStrike'

function hintFor(strikes, wanted) {
  if (!strikes?.length) return null
  const nearest = wanted && strikes[nearestIndex(strikes, wanted)]
  return nearest && nearest !== wanted
    ? `The nearest listed strike is ${formatStrike(nearest)}.`
    : `Strikes run from ${formatStrike(strikes[0])} to ${formatStrike(strikes.at(-1))}.`
}

export function GoToStrikeSheet({ onGo, onClose }) {
  const { data: chain } = useSelectedChain()
  const { strikes, maxPain } = chain ? chainModel(chain) : {}
  const [text, setText] = useState('')
  const [refused, setRefused] = useState(false)
  const wanted = parseStrike(text)

  function go(strike) {
    if (!strike) return setRefused(true)
    onGo(strike)
    onClose()
  }

  return (
    <Sheet title="Go to a strike" onClose={onClose}>
      <TextField
        label="Strike"
        autoFocus
        inputMode="decimal"
        enterKeyHint="go"
        maxLength={12}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => go(wanted)}
        hint={hintFor(strikes, wanted)}
        error={refused && !wanted ? 'Enter a price above zero, such as 102.5.' : null}
      />
      <View style={styles.buttons}>
        {maxPain != null && (
          <Button
            kind="secondary"
            label={`Max pain ${formatStrike(maxPain)}`}
            onPress={() => go(maxPain)}
            style={styles.button}
          />
        )}
        <Button label="Go" onPress={() => go(wanted)} style={styles.button} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minWidth: 110 },
})
