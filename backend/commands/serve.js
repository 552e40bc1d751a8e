export function addServeCommand() {}
