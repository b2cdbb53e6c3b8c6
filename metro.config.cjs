const path = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// Generated directories that Metro must neither watch nor resolve from.
const IGNORED_DIRECTORIES = ['.dev-data', 'build', 'functions/node_modules']

function toPrefixPattern (directory) {
  return new RegExp(`^${path.join(__dirname, directory, path.sep).replace(/[^\w/]/g, '\\$&')}`)
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(toPrefixPattern) }
})
