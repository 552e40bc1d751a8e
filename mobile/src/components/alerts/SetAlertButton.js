export const SetAlertButton = () => null
