export const PlanSettings = () => null
