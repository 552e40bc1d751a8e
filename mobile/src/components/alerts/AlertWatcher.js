export const AlertWatcher = () => null
