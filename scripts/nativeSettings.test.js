// What `expo prebuild` writes for Xcode and Gradle. It needs neither.
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { resolveApiUrl } from '../mobile/src/config/apiUrl.js'
import { MOBILE, ROOT, toolEnv } from './lib/run.js'

const project = mkdtempSync(join(tmpdir(), 'ovc-prebuild-'))
const read = (path) => readFileSync(join(project, path), 'utf8')

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(MOBILE, name), join(project, name), { recursive: true })
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction')
  const expo = join(ROOT, 'node_modules', 'expo')
  execFileSync(
    process.execPath,
    [join(expo, 'bin', 'cli'), 'prebuild', '--no-install', '--template', join(expo, 'template.tgz')],
    { cwd: project, env: toolEnv({ EXPO_OFFLINE: '1', CI: '1' }), stdio: 'pipe' },
  )
}, 300_000)
afterAll(() => rmSync(project, { recursive: true }))

describe('iOS', () => {
  const readApp = (name) => read(`ios/OptionsVolumeChart/${name}`)

  test('the app has a scene, without which a build from Xcode 27 crashes at launch', () => {
    expect(readApp('Info.plist')).toMatch(/UIApplicationSceneManifest[^]*UISceneDelegateClassName/)
  })

  test('no entitlement stands in the way of a free account', () => {
    expect(readApp('OptionsVolumeChart.entitlements')).not.toContain('<key>')
  })

  test('it turns sideways, explains Face ID and may check alerts in the background', () => {
    const info = readApp('Info.plist')
    expect(info).toContain('UIInterfaceOrientationLandscapeLeft')
    expect(info).toContain('Face ID unlocks your watchlists and notes.')
    expect(info).toMatch(/UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing/)
  })
})

describe('Android', () => {
  const SOURCES = 'android/app/src'
  const manifest = () => read(`${SOURCES}/main/AndroidManifest.xml`)
  function resourceOf(attribute, variant = 'main') {
    const [, name] = new RegExp(`android:${attribute}="@xml/(\\w+)"`).exec(manifest())
    return read(`${SOURCES}/${variant}/res/xml/${name}.xml`)
  }

  test.each(['fullBackupContent', 'dataExtractionRules'])('%s backs up all but the secrets', (attribute) => {
    expect(manifest()).toContain('android:allowBackup="true"')
    expect(new Set(resourceOf(attribute).match(/<(in|ex)clude[^>]*>/g))).toEqual(
      new Set(['<exclude domain="sharedpref" path="SecureStore.xml"/>']),
    )
  })

  test('notifications have an icon', () => {
    const [, icon] = /expo[\w.]+default_notification_icon" android:resource="@drawable\/(\w+)"/.exec(
      manifest(),
    )
    expect(existsSync(join(project, SOURCES, `main/res/drawable-xxhdpi/${icon}.png`))).toBe(true)
  })

  test.each(['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES'])(
    '%s is taken out, whichever library asks for it',
    (permission) => expect(manifest()).toMatch(new RegExp(`${permission}"[^>]*tools:node="remove"`)),
  )

  test('a release build opens plain HTTP to the hosts that the app accepts, and to no others', () => {
    const rules = resourceOf('networkSecurityConfig')
    const opened = [...rules.matchAll(/<domain [^>]*>([^<]+)/g)].map(([, host]) => host)
    function accepts(host) {
      const configured = `http://${host.includes(':') ? `[${host}]` : host}:4747`
      try {
        return Boolean(resolveApiUrl({ configured, platform: 'android', development: false }))
      } catch {
        return false
      }
    }
    expect(opened).toEqual(['localhost', '127.0.0.1', '127.0.0.2', '::1', 'options.example'].filter(accepts))
    expect(rules).not.toContain('base-config')
  })

  test('every development build still reaches Metro', () => {
    const variants = readdirSync(join(project, SOURCES)).filter((name) => name !== 'main')
    expect(variants).toContain('debug')
    for (const variant of variants)
      expect(resourceOf('networkSecurityConfig', variant)).toContain(
        'base-config cleartextTrafficPermitted="true"',
      )
  })
})
