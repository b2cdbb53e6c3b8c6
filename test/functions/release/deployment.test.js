import { readFileSync } from 'node:fs'

import { declaredParams } from 'firebase-functions/params'

import * as releaseFunctions from '../../../functions/index.js'
import { setUpBackend } from '../support/backend.js'

const backend = setUpBackend()
const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'))

test('the release entry exports every function', () => {
  expect(Object.keys(releaseFunctions).sort()).toEqual(Object.keys(backend.functions).sort())
})

test('the emulator’s entry exports every function', () => {
  const [, exportList] = readFileSync('dev/functions/index.js', 'utf8').match(/export const \{([^}]*)\}/)

  expect(exportList.match(/\w+/g).sort()).toEqual(Object.keys(backend.functions).sort())
})

test('functions/package.json pins the versions that the tests run', () => {
  const { dependencies, devDependencies } = readJson('package.json')

  expect({ ...dependencies, ...devDependencies }).toMatchObject(readJson('functions/package.json').dependencies)
})

test('functions/package-lock.json matches functions/package.json', () => {
  expect(readJson('functions/package-lock.json').packages[''].dependencies)
    .toEqual(readJson('functions/package.json').dependencies)
})

test.each(declaredParams.map((parameter) => parameter.name))('docs/deployment.md describes %s', (name) => {
  expect(readFileSync('docs/deployment.md', 'utf8')).toContain(`| \`${name}\` |`)
})
