export const PlanProvider = ({ children }) => children
