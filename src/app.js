import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'

import { createAppStore } from '#core/store.js'
import { ServicesContext } from '#views/contexts/services-context.js'
import { Root } from '#views/root.js'

// services comes from the entry point. An entry point that also uses the store creates it and passes it in.
export function App ({ services, store: providedStore, initialPath }) {
  const [store] = useState(() => providedStore ?? createAppStore(services))

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <Root initialPath={initialPath} />
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  root: { flex: 1 }
})
