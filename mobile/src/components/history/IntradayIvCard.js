export const IntradayIvCard = () => null
