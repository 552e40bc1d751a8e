export async function createMarketCollections(connection) {
  await connection.createCollection('market_versions')
  await connection.collection('market_records').createIndex({ scope: 1, key: 1 }, { unique: true })
}
