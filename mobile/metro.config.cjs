const { availableParallelism } = require('node:os')
const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Metro would leave one of two cores idle.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()))

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm')
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.startsWith('@/') ? join(__dirname, name.slice(2)) : name, platform)

// The browser parses and runs the whole bundle at each start, so there a module runs only once it is used.
const { getTransformOptions } = config.transformer
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  const { transform, ...others } = await getTransformOptions(entries, options, ...rest)
  return { ...others, transform: { ...transform, inlineRequires: options.platform === 'web' } }
}

module.exports = config
