module.exports = (api) => {
  // A phone runs a worklet from a copy of its source text. The browser calls the function, so its bundle drops the copies.
  const web = api.caller((caller) => caller?.platform === 'web')
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: web }]],
  }
}
