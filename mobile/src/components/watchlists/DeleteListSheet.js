import { DeleteSheet } from '@/src/components/common/DeleteSheet'
import { deleteList } from '@/src/services/watchlists'

export function DeleteListSheet({ list, onDeleted, onClose }) {
  return (
    <DeleteSheet
      title={`Delete ${list.name}?`}
      message="It goes from all your synced devices. Your notes stay."
      onDelete={() => deleteList(list.id).then(onDeleted)}
      onClose={onClose}
    />
  )
}
