import { Sheet } from '@/src/components/common/Sheet'
import { SymbolSearch } from './SymbolSearch'

/** Calls `onPick(symbol)`, then `onClose()`. */
export function SymbolPickerSheet({ title, onPick, onClose }) {
  function pick(symbol) {
    onPick(symbol)
    onClose()
  }
  return (
    <Sheet tall title={title} onClose={onClose}>
      <SymbolSearch autoFocus onPick={pick} />
    </Sheet>
  )
}
