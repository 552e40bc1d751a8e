export const createMarketService = () => ({})
