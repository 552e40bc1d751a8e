// A phone runs one copy of the app, so nothing can displace it.
export const wasDisplaced = () => false
export const takeStorageBack = () => {}
