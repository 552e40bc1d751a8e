import { loadLaterParts } from './laterParts'

const CHART_HEAD_START_MS = 1000

export function preloadScreens() {
  setTimeout(loadLaterParts, location.pathname.startsWith('/symbol/') ? CHART_HEAD_START_MS : 0)
}
