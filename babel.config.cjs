module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first plugin and mp4box the second; the worklets plugin must come last.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    'react-native-worklets/plugin'
  ]
}
