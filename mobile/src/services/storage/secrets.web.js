// A browser has no keychain: secrets are as private as the browser profile.
const keyOf = (name) => `secret:${name}`

export const readSecret = async (name) => JSON.parse(localStorage.getItem(keyOf(name)))
export const writeSecret = async (name, value) => localStorage.setItem(keyOf(name), JSON.stringify(value))
