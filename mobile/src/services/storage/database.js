import { connect } from './connection'
import { createDatabase } from './createDatabase'

export const database = createDatabase(connect)
