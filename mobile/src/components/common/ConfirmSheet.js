import { Button } from './Button'
import { Sheet } from './Sheet'
import { Text } from './Text'

/** Asks before something that cannot be undone. `action` labels the button that does it. */
export function ConfirmSheet({ title, message, action, busy, onConfirm, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      {children}
      <Button kind="danger" label={action} busy={busy} onPress={onConfirm} />
      <Button kind="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  )
}
