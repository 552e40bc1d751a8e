export function createMarketTables() {}
