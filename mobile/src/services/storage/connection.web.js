import { openDatabaseAsync } from 'expo-sqlite'
import { claimStorage } from './browserTabs'

export async function connect({ settled }) {
  if (!window.isSecureContext) {
    throw new Error(
      'This browser stores nothing for a plain-HTTP address. Open the app on localhost or over HTTPS.',
    )
  }
  await claimStorage({ beforeLeaving: settled })
  return openDatabaseAsync('options-volume-chart.db')
}
