/** The migrations that a database at `version` lacks, each with the version that it leads to. */
export function pendingMigrations(migrations, version) {
  if (version > migrations.length) {
    throw new Error(
      `The database is at version ${version}, and this release knows ${migrations.length}. Upgrade the server to open it.`,
    )
  }
  return migrations.map((migrate, index) => ({ migrate, version: index + 1 })).slice(version)
}
