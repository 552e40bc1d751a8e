export const createUserServices = () => ({})
