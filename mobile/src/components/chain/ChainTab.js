export const ChainTab = () => null
