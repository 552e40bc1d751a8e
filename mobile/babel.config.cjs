const WORKLETS = 'react-native-worklets/plugin'

module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web')
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    overrides: [
      {
        // Jest replaces the libraries' worklets with stand-ins, so it need not compile them.
        ...(api.env('test') && { exclude: (file) => file?.includes('node_modules') }),
        // A phone runs a worklet from a copy of its source text, which a browser does not need. The plugin alters
        // any options that it is given, so with them Jest would never find a file in its cache.
        plugins: [web ? [WORKLETS, { omitNativeOnlyData: true }] : WORKLETS],
      },
    ],
  }
}
