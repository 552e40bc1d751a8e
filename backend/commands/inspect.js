export function addInspectCommand() {}
