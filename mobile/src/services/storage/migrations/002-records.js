export async function createRecordTables() {}
