import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

// The shell is the same engine without a browser's own windows, and takes a quarter less work.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']

/** Undefined when there is none on PATH, which makes Playwright use its own. */
export const chromiumOnPath = () =>
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(
    existsSync,
  )

export const launchOptions = {
  executablePath: chromiumOnPath(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--no-first-run'],
}

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true }
