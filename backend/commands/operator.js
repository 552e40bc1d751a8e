export function addOperatorCommands() {}
