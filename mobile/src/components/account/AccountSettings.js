export const AccountSettings = () => null
