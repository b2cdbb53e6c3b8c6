import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { launchImageLibrary } from 'react-native-image-picker'

import { documentPicker } from '#services/native/document-picker.js'
import * as files from '#services/native/files.js'
import { libraryPicker } from '#services/native/library-picker.js'

import { removeAllFiles } from './support/fake-fs.js'

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fake-fs.js'))
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }))
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error
}))

afterEach(removeAllFiles)

describe('libraryPicker', () => {
  test('returns no items on cancel', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true })

    expect(await libraryPicker.pick()).toEqual([])
  })

  test('rejects an error that the library resolves', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' })

    await expect(libraryPicker.pick()).rejects.toThrow('errorCode=others, errorMessage=Unsupported file type')
  })

  test.each([
    ['the JPEG type of iOS', { type: 'image/jpg' }, { contentType: 'image/jpeg', durationMs: null }],
    ['a duration in seconds', { type: 'video/mp4', duration: 4.25 }, { durationMs: 4250 }],
    ['the zeros of a damaged video', { duration: 0, width: 0, height: 0 }, { durationMs: null, width: null }]
  ])('normalises %s', async (description, asset, expected) => {
    launchImageLibrary.mockResolvedValue({ assets: [asset] })

    expect(await libraryPicker.pick()).toMatchObject([expected])
  })
})

describe('documentPicker', () => {
  test('returns a local copy under the original name', async () => {
    const localUri = files.getTemporaryUri('document')
    await files.writeText(localUri, 'a,b')
    pick.mockResolvedValue([{ uri: 'content://files/1', name: 'clients.csv', size: null }])
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri }])

    expect(await documentPicker.pick()).toEqual({ uri: localUri, fileName: 'clients.csv', byteSize: 3 })
  })

  test('returns null on cancel', async () => {
    pick.mockRejectedValue(Object.assign(new Error('user canceled'), { code: 'OPERATION_CANCELED' }))

    expect(await documentPicker.pick()).toBeNull()
  })

  test('rejects any other picker error', async () => {
    pick.mockRejectedValue(Object.assign(new Error('in progress'), { code: 'ASYNC_OP_IN_PROGRESS' }))

    await expect(documentPicker.pick()).rejects.toThrow('in progress')
  })

  test('names the file that could not be copied', async () => {
    pick.mockResolvedValue([{ uri: 'content://files/1', name: 'clients.csv' }])
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }])

    await expect(documentPicker.pick()).rejects.toThrow('fileName=clients.csv, cause=No space left')
  })
})
