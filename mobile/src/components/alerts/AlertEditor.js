import { meetsAlert, parseContractSymbol, parsePrice } from '@ovc/shared'
import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { ChoiceField } from '@/src/components/common/ChoiceField'
import { Row } from '@/src/components/common/Row'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import { useAttempt } from '@/src/hooks/useAttempt'
import { AlertNotifier } from '@/src/services/alerts/AlertNotifier'
import { setAlert } from '@/src/services/alerts/alerts'
import { formatCondition } from '@/src/services/alerts/alertWords'
import { showToast } from '@/src/services/toast'
import { formatContract, formatExactPrice } from '@/src/utils/formatContract'
import { formatDate } from '@/src/utils/formatDates'

const CONDITIONS = [
  { value: 'above', label: 'Above' },
  { value: 'below', label: 'Below' },
]

function hintFor(draft, priceNow) {
  if (draft.price === null) return 'Per share, against the mid of the bid and ask.'
  return meetsAlert(draft, priceNow)
    ? 'The price is already there, so this can fire on the next update.'
    : `Fires once, when the price is at or ${draft.condition} ${formatExactPrice(draft.price)}.`
}

async function confirm(alert) {
  showToast({ tone: 'success', title: `Alert set: ${formatCondition(alert).toLowerCase()}`, seconds: 3 })
  if (await AlertNotifier.requestPermission()) return
  showToast({ title: 'Notifications are off', message: 'Alerts will show only inside the app.', seconds: 8 })
}

export function AlertEditor({ contractSymbol, priceNow = null, chain, onClose }) {
  const [condition, setCondition] = useState('above')
  const [text, setText] = useState('')
  const { attempt, busy, error, clearError } = useAttempt()
  const contract = parseContractSymbol(contractSymbol)
  const draft = { contractSymbol, condition, price: parsePrice(text) }

  function type(next) {
    setText(next)
    clearError()
  }

  async function save() {
    if (draft.price === null) throw new Error('Enter a price above 0, such as 2.05.')
    confirm(await setAlert(draft, chain))
    onClose()
  }
  const submit = () => busy || attempt(save)

  return (
    <Sheet title="New alert" onClose={onClose}>
      <Row
        label={formatContract(contract)}
        detail={formatDate(contract.expiry)}
        value={`Now ${formatExactPrice(priceNow)}`}
      />
      <ChoiceField label="Condition" options={CONDITIONS} value={condition} onChange={setCondition} />
      <TextField
        label="Price"
        value={text}
        onChangeText={type}
        onSubmitEditing={submit}
        error={error?.message}
        hint={hintFor(draft, priceNow)}
        placeholder="0.00"
        inputMode="decimal"
        maxLength={12}
        autoFocus
      />
      <Button label="Save alert" busy={busy} onPress={submit} />
      <Text variant="caption" tone="muted">
        Alerts are prompt only while the app is open. A price reached while it is closed is reported later, at
        the latest when you open it.
      </Text>
    </Sheet>
  )
}
