export const LockGate = ({ children }) => children
