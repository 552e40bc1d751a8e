export async function openRealFeed() {
  throw new Error('The real feed is not built yet.')
}
