export function createUserTables() {}
