import { putResolve } from 'redux-saga/effects'

import { recoverCaptures } from './capture-commands.js'

// Staged captures stay on disk if this fails, so the next launch tries again.
export function * recoverCapturesSaga () {
  try {
    yield putResolve(recoverCaptures())
  } catch (error) {
    console.warn('Recovering staged captures failed', error)
  }
}
