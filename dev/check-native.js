// npm run check:native: checks the native wiring without Xcode or the Android SDK. Every dependency with native code
// must be autolinked on both platforms, and codegen must accept every library's specification.

import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { PROJECT_DIRECTORY } from './paths.js'
import { PLATFORMS, runReactNativeScript } from './react-native-cli.js'

function readManifest (directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'))
}

function listNativeLibraries () {
  return Object.keys(readManifest(PROJECT_DIRECTORY).dependencies)
    .map((name) => ({ name, directory: path.join(PROJECT_DIRECTORY, 'node_modules', name) }))
    .filter(({ name, directory }) => name !== 'react-native' && existsSync(path.join(directory, 'android')))
}

function findAutolinkingProblems (libraries) {
  const { project, dependencies } = JSON.parse(runReactNativeScript('cli.js', ['config']))
  return PLATFORMS.flatMap((platform) => {
    if (!project[platform]) return [`${platform}: the native project was not found`]
    return libraries
      .filter(({ name }) => !dependencies[name]?.platforms[platform])
      .map(({ name }) => `${platform}: ${name} is not autolinked`)
  })
}

function findCodegenProblems (libraries) {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'clinch-codegen-'))
  try {
    const args = ['--path', PROJECT_DIRECTORY, '--targetPlatform', 'all', '--outputPath', outputDirectory]
    runReactNativeScript('scripts/generate-codegen-artifacts.js', args)
    const generatedPaths = readdirSync(outputDirectory, { recursive: true })
    return libraries
      .map(({ directory }) => readManifest(directory).codegenConfig)
      .filter((config) => config?.name && !config.includesGeneratedCode)
      .filter((config) => !generatedPaths.some((generatedPath) => generatedPath.includes(config.name)))
      .map((config) => `codegen wrote nothing for ${config.name}`)
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true })
  }
}

const libraries = listNativeLibraries()
const problems = [...findAutolinkingProblems(libraries), ...findCodegenProblems(libraries)]

if (problems.length > 0) {
  console.error(problems.join('\n'))
  process.exitCode = 1
} else {
  console.log(`${libraries.length} native libraries are autolinked for ${PLATFORMS.join(' and ')}, and codegen passes`)
}
