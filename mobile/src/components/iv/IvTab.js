export const IvTab = () => null
