import { AppState } from 'react-native'

// iOS is 'inactive' under a permission prompt or Control Centre, where the app is still on screen.
function toStatus (state) {
  return { isForeground: state !== 'background' }
}

export const appState = {
  subscribe (listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(toStatus(state)))
    listener(toStatus(AppState.currentState))
    return () => subscription.remove()
  }
}
