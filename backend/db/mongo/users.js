export const createUserStores = () => ({})
