// The browser build loads each screen on its own. All follow the first, so that they open at once, and offline too.
const screens = require.context('../../../app', true, /\.js$/, 'lazy')
const CHART_HEAD_START_MS = 1500

export function preloadScreens() {
  const tab = new URLSearchParams(location.search).get('tab') ?? 'volume'
  const opensOnChart = location.pathname.startsWith('/symbol/') && tab === 'volume'
  setTimeout(() => Promise.allSettled(screens.keys().map(screens)), opensOnChart ? CHART_HEAD_START_MS : 0)
}
