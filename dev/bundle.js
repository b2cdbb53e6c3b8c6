// npm run bundle: writes each platform's release bundle and its Hermes bytecode to build/<platform>/, and fails if a
// bundle holds development code.

import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'

import { findBundleProblems } from './bundle-problems.js'
import { PROJECT_DIRECTORY } from './paths.js'
import { PLATFORMS, runReactNativeScript } from './react-native-cli.js'

const HERMES_COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
}

function compileBytecode (bundlePath, bytecodePath) {
  const compilerDirectory = path.join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc')
  const compilerPath = path.join(compilerDirectory, HERMES_COMPILER_PATHS[process.platform])
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], { stdio: 'inherit' })
}

function readSources (sourceMapPath) {
  const { sources, sourcesContent } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  return sources.map((sourcePath, index) => ({
    filePath: path.relative(PROJECT_DIRECTORY, sourcePath).replaceAll(path.sep, '/'),
    content: sourcesContent[index]
  }))
}

function bundlePlatform (platform) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform)
  const bundlePath = path.join(outputDirectory, 'index.bundle')
  const sourceMapPath = `${bundlePath}.map`
  const bytecodePath = path.join(outputDirectory, 'index.hbc')
  rmSync(outputDirectory, { recursive: true, force: true })
  mkdirSync(outputDirectory, { recursive: true })

  // Unminified, as Xcode and Gradle hand it to Hermes.
  runReactNativeScript('cli.js', [
    'bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false',
    '--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath, '--assets-dest', outputDirectory
  ])

  const sources = readSources(sourceMapPath)
  const problems = findBundleProblems(sources)
  for (const problem of problems) console.error(`${platform}: ${problem}`)
  if (problems.length > 0) process.exitCode = 1

  compileBytecode(bundlePath, bytecodePath)
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(2)
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes} MB from ${sources.length} modules`)
}

PLATFORMS.forEach(bundlePlatform)
