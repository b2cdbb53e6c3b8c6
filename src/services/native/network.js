import NetInfo from '@react-native-community/netinfo'

export function createNetwork () {
  // The default reachability probe calls a third party. A request that fails is retried by the sync queue instead.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  function subscribe (listener) {
    let status = null
    return NetInfo.addEventListener(({ isConnected, type }) => {
      // isConnected is null while it is unknown, and an attempt then costs less than a missed sync.
      const isOnline = isConnected !== false
      const isWifi = isOnline && type === 'wifi'
      // Android also reports every change of signal strength.
      if (status?.isOnline === isOnline && status.isWifi === isWifi) return
      status = { isOnline, isWifi }
      listener(status)
    })
  }

  return { subscribe }
}
