// The other views follow the first chart in a chunk of their own, so that they open at once, and offline too.
import { reloadAppAsync } from 'expo'
import { useEffect } from 'react'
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

function later(name) {
  return function Later(props) {
    const { views, error } = useStore(loaded) ?? {}
    const View = views?.[name]
    if (View) return <View {...props} />
    return <Waiting hasFailed={Boolean(error)} />
  }
}

export const ChainTab = later('ChainTab')
export const IvTab = later('IvTab')
export const NotesTab = later('NotesTab')
export const ChartTab = later('ChartTab')
export const ChainBeside = later('ChainBeside')
export const ShareSheet = later('ShareSheet')
