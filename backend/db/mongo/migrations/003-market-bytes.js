// The documents of market_records stay until the real feed has rewritten them, which it does in steps that can resume.
export async function createMarketBytesCollection({ db }) {
  await db.collection('market_bytes').createIndex({ scope: 1, key: 1 }, { unique: true })
}
