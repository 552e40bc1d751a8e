export const createMarketStore = () => ({})
