import { Chips } from '@/src/components/common/Chips'
import { useColumnKeys } from './chainOptions'
import { presetKeys, presetOf, PRESETS } from './columns'

export function PresetChips({ style }) {
  const [keys, setKeys] = useColumnKeys()
  return (
    <Chips
      label="Column preset"
      options={PRESETS}
      value={presetOf(keys)}
      onChange={(preset) => setKeys(presetKeys(preset))}
      style={style}
    />
  )
}
