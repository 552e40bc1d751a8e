export const biometrics = { available: async () => false, confirm: async () => false }
