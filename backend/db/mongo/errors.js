export const isDuplicateKey = (error) => error.code === 11000
