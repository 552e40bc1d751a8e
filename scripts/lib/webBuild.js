import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { MOBILE, ROOT, run } from './run.js'

const SOURCE_FOLDERS = ['mobile/app', 'mobile/assets', 'mobile/src', 'shared']
const SOURCE_FILES = [
  'mobile/app.json',
  'mobile/babel.config.cjs',
  'mobile/index.js',
  'mobile/metro.config.cjs',
  'mobile/package.json',
  'package-lock.json',
]
const STAMP = join(MOBILE, 'dist', '.sources')

function sourcesDigest() {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, withFileTypes: true }),
  )
    .filter((entry) => entry.isFile() && !entry.name.endsWith('.test.js'))
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)))
  const hash = createHash('sha256')
  for (const file of [...SOURCE_FILES, ...inFolders].sort())
    hash.update(file).update(readFileSync(join(ROOT, file)))
  return hash.digest('hex')
}

export function ensureWebBuild() {
  const digest = sourcesDigest()
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return
  console.log('Building the web app.')
  // This build talks to the server that serves it, whatever address the phone builds are given.
  run('expo export --platform web', { cwd: MOBILE, env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '' } })
  writeFileSync(STAMP, digest)
}
