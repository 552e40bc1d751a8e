// These follow the first chart in one chunk, and from then on open at once, offline too. Expo Router's own async
// routes would hold each screen's first opening for the 300 ms that React shows a Suspense fallback.
import { useEffect } from 'react'
import { Screen } from '@/src/components/common/Screen'
import { LoadingState } from '@/src/components/common/StateViews'
import { useStore } from '@/src/hooks/useStore'
import { createStore } from '@/src/utils/createStore'
import { NotOpened } from './deadEnds'

const loaded = createStore(null)

// The extension names the phone's twin of this file.
export const loadLaterParts = () =>
  import('./laterParts.js').then(
    (parts) => loaded.set({ parts }),
    (error) => loaded.set({ error }),
  )

function Waiting({ hasFailed }) {
  useEffect(() => void loadLaterParts(), [])
  return hasFailed ? <NotOpened /> : <LoadingState />
}

function later(name, framed = (waiting) => waiting) {
  return function Later(props) {
    const { parts, error } = useStore(loaded) ?? {}
    const Part = parts?.[name]
    return Part ? <Part {...props} /> : framed(<Waiting hasFailed={Boolean(error)} />)
  }
}

const laterScreen = (name, { back = true } = {}) =>
  later(name, (waiting) => (
    <Screen title="Options Volume Chart" back={back}>
      {waiting}
    </Screen>
  ))

export const ChainTab = later('ChainTab')
export const IvTab = later('IvTab')
export const NotesTab = later('NotesTab')
export const ChartTab = later('ChartTab')
export const ChainBeside = later('ChainBeside')
export const ShareSheet = later('ShareSheet')

export const SignInScreen = laterScreen('SignInScreen')
export const SignUpScreen = laterScreen('SignUpScreen')
export const AlertsScreen = laterScreen('AlertsScreen')
export const ContractScreen = laterScreen('ContractScreen')
export const DataScreen = laterScreen('DataScreen')
export const MultiChartScreen = laterScreen('MultiChartScreen')
export const NoteScreen = laterScreen('NoteScreen')
export const PaywallScreen = laterScreen('PaywallScreen')
export const ScannersScreen = laterScreen('ScannersScreen', { back: false })
export const SectorsScreen = laterScreen('SectorsScreen')
export const SettingsScreen = laterScreen('SettingsScreen', { back: false })
export const FullScreenChart = laterScreen('FullScreenChart')
export const EditListScreen = laterScreen('EditListScreen')
export const ManageListsScreen = laterScreen('ManageListsScreen')
