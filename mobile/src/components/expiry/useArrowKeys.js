// React Native passes no hardware keys to JavaScript.
export function useArrowKeys() {}
