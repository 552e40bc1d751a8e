// Phones have no wheel or hover.
export function useMouse() {}
