import { hasMongod, startMongo } from './mongo.js'

export default async function setup(project) {
  if (!hasMongod()) {
    if (process.env.REQUIRE_MONGO) throw new Error('REQUIRE_MONGO is set, and mongod is not on PATH.')
    console.warn('mongod is not on PATH, so the MongoDB tests are skipped.')
    return project.provide('mongoUrl', null)
  }
  const mongo = await startMongo()
  project.provide('mongoUrl', mongo.url)
  return mongo.stop
}
