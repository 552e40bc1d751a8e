export const OptionPriceCard = () => null
