import { useState } from 'react'
import { useLock } from '@/src/context/LockContext'
import { useAttempt } from '@/src/hooks/useAttempt'

/** The field that asks for the current passcode. `attempt(action)` gives it to a lock action, and tells if that worked. */
export function usePasscodeEntry() {
  const { waitSeconds } = useLock()
  const { attempt, busy, error, clearError } = useAttempt()
  const [value, setValue] = useState('')
  const waiting = waitSeconds > 0
  if (waiting && error) clearError()

  return {
    async attempt(action) {
      if (busy) return false
      setValue('')
      return attempt(() => action(value))
    },
    button: { busy, disabled: waiting, ...(busy && { label: 'Checking…' }) },
    field: {
      value,
      onChangeText: setValue,
      readOnly: waiting,
      error: waiting ? `Too many wrong passcodes. Try again in ${waitSeconds} s.` : error?.message,
    },
  }
}
