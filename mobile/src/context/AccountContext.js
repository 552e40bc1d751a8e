export const AccountProvider = ({ children }) => children
