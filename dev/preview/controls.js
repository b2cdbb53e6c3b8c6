// The developer controls' state. It is kept in localStorage, so that a reload stays offline.

const STORAGE_KEY = 'clinch-preview-controls'

const DEFAULT_VALUES = {
  isOffline: false,
  isWifi: true,
  uploads: 'normal',
  isCameraDenied: false,
  isMicrophoneDenied: false,
  isStorageFull: false,
  isStorageFailing: false,
  clockOffsetMs: 0
}

function addListener (listeners, listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function createControls () {
  let values = { ...DEFAULT_VALUES, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) }
  const changeListeners = new Set()
  const interruptionListeners = new Set()

  return {
    get: () => values,
    set (changes) {
      values = { ...values, ...changes }
      localStorage.setItem(STORAGE_KEY, JSON.stringify(values))
      changeListeners.forEach((listener) => listener(values))
    },
    subscribe: (listener) => addListener(changeListeners, listener),
    interrupt: () => interruptionListeners.forEach((listener) => listener()),
    onInterruption: (listener) => addListener(interruptionListeners, listener)
  }
}
