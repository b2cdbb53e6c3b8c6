import { createAsyncStorage } from '@react-native-async-storage/async-storage'

import { openDatabase } from '#services/native/database.js'

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }))

const keys = Array.from({ length: 1200 }, (_, index) => `key-${index}`)
const toEntries = (entryKeys) => Object.fromEntries(entryKeys.map((key) => [key, 'value']))

let storage

beforeEach(() => {
  storage = { getMany: jest.fn(async (batch) => toEntries(batch)), setMany: jest.fn() }
  createAsyncStorage.mockReturnValue(storage)
})

test('reads at most 500 keys in a call', async () => {
  await openDatabase('user').getMany(keys)

  expect(storage.getMany.mock.calls.map(([batch]) => batch.length)).toEqual([500, 500, 200])
})

test('returns the values of every batch', async () => {
  expect(await openDatabase('user').getMany(keys)).toEqual(toEntries(keys))
})

test('writes any number of entries in one transaction', async () => {
  await openDatabase('user').setMany(toEntries(keys))

  expect(storage.setMany.mock.calls).toEqual([[toEntries(keys)]])
})

test('rejects a failed write', async () => {
  storage.setMany.mockRejectedValue(new Error('database or disk is full'))

  await expect(openDatabase('user').setMany({ key: 'value' })).rejects.toThrow('disk is full')
})
