// The browser build loads each screen when it is opened. Once the first is drawn the rest follow, so that they
// open at once, and offline too.
const screens = require.context('../../../app', true, /\.js$/, 'lazy')
const AFTER_FIRST_SCREEN_MS = 1500

export function preloadScreens() {
  setTimeout(() => Promise.allSettled(screens.keys().map(screens)), AFTER_FIRST_SCREEN_MS)
}
