import { useAttempt } from '@/src/hooks/useAttempt'
import { ConfirmSheet } from './ConfirmSheet'

/** Asks, then runs `onDelete`. A failure takes the message's place, and the sheet stays. */
export function DeleteSheet({ title, message, onDelete, onClose, children }) {
  const { attempt, busy, error } = useAttempt()
  return (
    <ConfirmSheet
      title={title}
      message={error?.message ?? message}
      action="Delete"
      busy={busy}
      onConfirm={() => attempt(() => onDelete().then(onClose))}
      onClose={onClose}
    >
      {children}
    </ConfirmSheet>
  )
}
