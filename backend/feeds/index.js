/** Opens the one feed that a server runs. Both kinds meet the same interface. */
export async function openFeed({ source, seed, startAt, ...options }) {
  if (source === 'real') {
    const { openRealFeed } = await import('./real/index.js')
    return openRealFeed(options)
  }
  const { createSimulatedFeed } = await import('./simulated/index.js')
  const shift = startAt === undefined ? 0 : startAt - Date.now()
  return createSimulatedFeed({ seed, rate: options.fileOptions.rate, clock: () => Date.now() + shift })
}
