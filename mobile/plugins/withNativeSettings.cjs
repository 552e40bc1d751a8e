// What app.json cannot say about the native projects.
const { mkdirSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins')

// Secrets are encrypted with a key that never leaves the phone, so a restored copy could not be read.
const ALL_BUT_SECRETS = '<exclude domain="sharedpref" path="SecureStore.xml"/>'
const LOOPBACK = ['localhost', '127.0.0.1', '::1'].map(
  (host) => `<domain includeSubdomains="false">${host}</domain>`,
)

const tag = (name, content, attributes = '') => `<${name}${attributes}>${content}</${name}>`
const plainHttp = (scope, content) =>
  tag('network-security-config', tag(scope, content, ' cleartextTrafficPermitted="true"'))

const ANDROID_RESOURCES = {
  main: {
    backup_rules: tag('full-backup-content', ALL_BUT_SECRETS),
    extraction_rules: tag(
      'data-extraction-rules',
      tag('cloud-backup', ALL_BUT_SECRETS) + tag('device-transfer', ALL_BUT_SECRETS),
    ),
    network_security: plainHttp('domain-config', LOOPBACK.join('')),
  },
  // Such a file overrides the debug manifests' usesCleartextTraffic, and Metro is reached over plain HTTP.
  debug: { network_security: plainHttp('base-config', '') },
  debugOptimized: { network_security: plainHttp('base-config', '') },
}

const withAndroidResources = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [variant, files] of Object.entries(ANDROID_RESOURCES)) {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'res/xml')
        mkdirSync(folder, { recursive: true })
        for (const [name, xml] of Object.entries(files)) writeFileSync(join(folder, `${name}.xml`), xml)
      }
      return mod
    },
  ])

const withResourcesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/extraction_rules',
      'android:networkSecurityConfig': '@xml/network_security',
    })
    return mod
  })

// Local notifications do not need it, and a free Apple account cannot sign it. Mods run last to first, so this
// plugin stands before expo-notifications in app.json.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })

module.exports = (config) =>
  withPlugins(config, [withAndroidResources, withResourcesInManifest, withoutPushEntitlement])
