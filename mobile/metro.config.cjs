const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm')
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.startsWith('@/') ? join(__dirname, name.slice(2)) : name, platform)

module.exports = config
