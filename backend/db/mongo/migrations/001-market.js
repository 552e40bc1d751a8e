export async function createMarketCollections() {}
