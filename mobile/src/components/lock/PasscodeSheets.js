import { useState } from 'react'
import { Button } from '@/src/components/common/Button'
import { Sheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { useLock } from '@/src/context/LockContext'
import { PASSCODE_DIGITS, passcodeProblem } from '@/src/services/lock/createLock'
import { PasscodeField } from './PasscodeField'
import { usePasscodeEntry } from './usePasscodeEntry'

/** Sets the first passcode, or changes the current one. */
export function SetPasscodeSheet({ onClose }) {
  const { enabled, setPasscode } = useLock()
  const [changing] = useState(enabled)
  const { attempt, field, button } = usePasscodeEntry()
  const [passcode, setTyped] = useState('')
  const [repeated, setRepeated] = useState('')
  const [submitted, setSubmitted] = useState(false)
  const problem = passcodeProblem(passcode)
  const mismatch = !problem && repeated !== passcode && 'The two passcodes differ.'

  async function submit() {
    setSubmitted(true)
    if (problem || mismatch) return
    if (await attempt((current) => setPasscode(passcode, current))) onClose()
  }

  return (
    <Sheet title={changing ? 'Change passcode' : 'Set a passcode'} onClose={onClose}>
      {changing && <PasscodeField label="Current passcode" autoFocus {...field} />}
      <PasscodeField
        label="New passcode"
        hint={`${PASSCODE_DIGITS.min} to ${PASSCODE_DIGITS.max} digits. It cannot be recovered if you forget it.`}
        autoFocus={!changing}
        value={passcode}
        onChangeText={setTyped}
        error={submitted && problem}
      />
      <PasscodeField
        label="Repeat passcode"
        value={repeated}
        onChangeText={setRepeated}
        onSubmitEditing={submit}
        error={(submitted && mismatch) || (!changing && field.error)}
      />
      <Button label="Save passcode" onPress={submit} {...button} />
    </Sheet>
  )
}

export function RemovePasscodeSheet({ onClose }) {
  const { removePasscode } = useLock()
  const { attempt, field, button } = usePasscodeEntry()

  async function submit() {
    if (await attempt(removePasscode)) onClose()
  }

  return (
    <Sheet title="Turn off the lock" onClose={onClose}>
      <Text tone="muted">Anyone who holds this device will be able to open the app.</Text>
      <PasscodeField label="Current passcode" autoFocus onSubmitEditing={submit} {...field} />
      <Button kind="danger" label="Turn off" onPress={submit} {...button} />
    </Sheet>
  )
}
