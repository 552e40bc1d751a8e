export const createAdvancedServices = () => ({})
