import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'

/** An empty folder that lasts for this test. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ovc-test-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return folder
}
