export const ChartTab = () => null
