import { useState } from 'react'
import { IconButton } from '@/src/components/common/Button'
import { Row } from '@/src/components/common/Row'
import { Sheet } from '@/src/components/common/Sheet'
import { useOpenTab, VIEWS } from './views'

/** The way to the other tabs where there is no room for their bar. */
export function ViewsButton() {
  const [choosing, setChoosing] = useState(false)
  const openTab = useOpenTab()
  function choose(tab) {
    setChoosing(false)
    openTab(tab)
  }
  return (
    <>
      <IconButton icon="menu" label="Views" onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title="Views" onClose={() => setChoosing(false)}>
          {VIEWS.map(({ value, label }) => (
            <Row key={value} label={label} onPress={() => choose(value)} />
          ))}
        </Sheet>
      )}
    </>
  )
}
