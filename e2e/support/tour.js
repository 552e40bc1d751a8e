import { createList, press, writeNote } from './lists.js'

const byId = (testID) => `[data-testid="${testID}"]`
const named = (label) => `[aria-label="${label}"]`
const tab = (name) => (page) => page.getByRole('tab', { name }).last()
const button = (name) => (page) => page.getByRole('button', { name }).first()
const back = (page) => press(page, 'Back')
const close = (page) => press(page, 'Close')

/**
 * Every screen and main sheet, in an order that a user could take on the simulated feed. Pressing `control`
 * opens it, `shown` selects something that only it draws, and `after` leads away.
 */
const TOUR = [
  { name: 'Search', control: tab(/Search/), shown: '[role="button"][aria-label^="AAPL,"]' },
  { name: 'Options Volume', control: button(/^AAPL,/), shown: byId('strike-chart') },
  {
    name: 'Expiry list',
    control: (page) => page.getByTestId('expiry-label'),
    shown: '[data-testid^="expiry-row-"]',
    after: close,
  },
  { name: 'How to read', control: button('How to read this'), shown: byId('chart-guide'), after: close },
  { name: 'Share', control: button(/^Share$/), shown: byId('share-picture'), after: close },
  { name: 'Tooltip', control: (page) => page.getByTestId('call-wall'), shown: byId('chart-tooltip') },
  { name: 'Days', control: (page) => page.getByTestId('day-label'), shown: byId('day-strip') },
  {
    name: 'A past day',
    control: (page) => page.getByTestId('day-prev'),
    shown: byId('day-now'),
    after: (page) => press(page, 'Back to now'),
  },
  {
    name: 'Add to a list',
    control: button('Add to a watchlist'),
    shown: '[aria-modal] [role="checkbox"]',
    after: close,
  },
  { name: 'Chart', control: tab('Chart'), shown: byId('candle-chart') },
  { name: 'Indicators', control: button(/^Indicators/), shown: '[aria-modal]', after: close },
  {
    name: 'Full-screen chart',
    control: button('Full screen'),
    shown: byId('full-chart'),
    after: (page) => press(page, 'Exit full screen'),
  },
  {
    name: 'Notes',
    control: tab('Notes'),
    shown: named('New note'),
    after: (page) => writeNote(page, { title: 'Earnings', body: 'Calls are heavy above the spot.' }),
  },
  { name: 'Note editor', control: button(/Earnings/), shown: 'textarea', after: back },
  { name: 'IV', control: tab(/^IV$/), shown: byId('iv-smile') },
  { name: 'Chain', control: tab('Chain'), shown: '[data-testid^="chain-row-"]' },
  { name: 'Chain options', control: button('Chain options'), shown: '[aria-modal]', after: close },
  { name: 'Go to', control: button(/^Go to/), shown: '[aria-modal] input', after: close },
  { name: 'Contract', control: button(/^210 call/), shown: byId('contract-mid') },
  { name: 'Two legs', control: button('Add a second leg'), shown: byId('net-delta') },
  { name: 'Paywall', control: button('Set alert'), shown: byId('paywall') },
  { name: 'Option price chart', control: button(/^Subscribe$/), shown: byId('option-price-chart') },
  {
    name: 'Alert editor',
    control: button('Set alert'),
    shown: '[aria-modal] input',
    async after(page) {
      await page.getByRole('textbox', { name: 'Price' }).fill('900')
      await press(page, 'Save alert')
    },
  },
  {
    name: 'Alerts',
    control: button(/^1 alert on/),
    shown: byId('alert-row'),
    async after(page) {
      for (const path of [/\/contract\//, /\/symbol\//, /\/search/]) {
        await back(page)
        await page.waitForURL(path)
      }
    },
  },
  { name: 'Scanners', control: tab(/Scanners/), shown: byId('scan-row') },
  { name: 'Settings', control: tab(/Settings/), shown: named('Passcode lock') },
  { name: 'Market data', control: button(/^Market data/), shown: named('Feed on this device'), after: back },
  { name: 'Sign in', control: button(/^Sign in$/), shown: 'input[type="password"]', after: back },
  { name: 'Watchlists', control: tab(/Watchlists/), shown: byId('quote-SPX') },
  { name: 'Sector chart', control: button('Sector chart'), shown: byId('sector-tile-AAPL'), after: back },
  { name: 'Multi-chart', control: button('Multi-chart'), shown: byId('mini-chart-4'), after: back },
  { name: 'Edit a list', control: button(/^Edit$/), shown: '[aria-label^="Delete AAPL"]', after: back },
  { name: 'Manage lists', control: button('Manage watchlists'), shown: named('Delete Core'), after: back },
]

/** Walks the tour. `visit(stop, open)` must call `open`, which resolves once that screen is shown. */
export async function takeTour(page, url, visit) {
  await page.goto(url)
  await createList(page, 'Core', ['AAPL', 'NVDA', 'JPM', 'XOM', 'SPX'])
  for (const stop of TOUR) {
    await visit(stop, async () => {
      await stop.control(page).click()
      await page.locator(stop.shown).locator('visible=true').first().waitFor()
    })
    await stop.after?.(page)
  }
}
