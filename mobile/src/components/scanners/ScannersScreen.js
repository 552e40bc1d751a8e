export const ScannersScreen = () => null
