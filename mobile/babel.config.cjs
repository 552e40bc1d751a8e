module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web')
  const worklets = 'react-native-worklets/plugin'
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    // A phone runs a worklet from a copy of its source text, which a browser does not need. The plugin alters
    // any options that it is given, so with them Jest would never find a file in its cache.
    plugins: [web ? [worklets, { omitNativeOnlyData: true }] : worklets],
  }
}
