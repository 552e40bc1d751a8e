// The other views follow the first chart in a chunk of their own, so that they open at once, and offline too.
import { reloadAppAsync } from 'expo'
import { useEffect } from 'react'
import { Sheet } from '@/src/components/common/Sheet'
import { EmptyState, LoadingState } from '@/src/components/common/StateViews'
import { useStore } from '@/src/hooks/useStore'
import { createStore } from '@/src/utils/createStore'

const CHART_HEAD_START_MS = 500
const loaded = createStore(null)

// The extension names the phone's twin of this file.
const load = () =>
  import('./laterParts.js').then(
    (views) => loaded.set({ views }),
    (error) => loaded.set({ error }),
  )
setTimeout(load, CHART_HEAD_START_MS)

function Waiting({ hasFailed }) {
  useEffect(() => void load(), [])
  if (!hasFailed) return <LoadingState />
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="This could not be loaded"
      message="Check the connection, then reload."
      action={{ label: 'Reload', kind: 'secondary', onPress: () => reloadAppAsync() }}
    />
  )
}

function later(name, sheetTitle) {
  return function Later(props) {
    const { views, error } = useStore(loaded) ?? {}
    const View = views?.[name]
    if (View) return <View {...props} />
    const waiting = <Waiting hasFailed={Boolean(error)} />
    return sheetTitle ? (
      <Sheet title={sheetTitle} onClose={props.onClose}>
        {waiting}
      </Sheet>
    ) : (
      waiting
    )
  }
}

export const ChainTab = later('ChainTab')
export const IvTab = later('IvTab')
export const NotesTab = later('NotesTab')
export const ChartTab = later('ChartTab')
export const ChainBeside = later('ChainBeside')
export const ShareSheet = later('ShareSheet', 'Share')
