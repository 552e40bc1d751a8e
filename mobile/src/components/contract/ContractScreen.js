export const ContractScreen = () => null
