export const LockProvider = ({ children }) => children
