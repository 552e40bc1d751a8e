export const SymbolScreen = () => null
