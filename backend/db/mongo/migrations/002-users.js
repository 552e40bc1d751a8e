export async function createUserCollections() {}
