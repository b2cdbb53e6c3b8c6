// Random record ids, in the format of Firestore's own. nanoid needs crypto.getRandomValues from polyfills.js.

import { customAlphabet } from 'nanoid'

const ID_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz'
const ID_LENGTH = 20

const generateRandomString = customAlphabet(ID_ALPHABET, ID_LENGTH)

export function generateId () {
  return generateRandomString()
}
