// Renders the navigation stack. Covered pages and inactive tabs stay mounted, so they keep their state and scroll.

import { useCallback, useLayoutEffect, useReducer } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { matchRoutes, parsePath } from 'react-router-native'

import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'
import { PATHS } from '#views/paths.js'

import { PageScene } from './page-scene.js'
import { EMPTY_STACK, getTopEntryId, reduceStack } from './stack.js'

const UNKNOWN_ROUTE = { path: '*', Page: MissingRecordPage }

// target is a path string or a { pathname, search } object.
function createOpenAction (routes, target, state = null) {
  const location = { search: '', ...(typeof target === 'string' ? parsePath(target) : target), state }
  return { type: 'open', route: matchRoutes(routes, location)?.[0].route ?? UNKNOWN_ROUTE, location }
}

function createStack ({ routes, initialPath }) {
  return [PATHS.today, initialPath].map((path) => createOpenAction(routes, path)).reduce(reduceStack, EMPTY_STACK)
}

export function Navigator ({ routes, initialPath = PATHS.today }) {
  const [stack, dispatch] = useReducer(reduceStack, { routes, initialPath }, createStack)
  const topEntryId = getTopEntryId(stack)

  const openPath = useCallback(({ target, state, ...options }) => {
    dispatch({ ...createOpenAction(routes, target, state), ...options })
  }, [routes])

  // A layout effect's cleanup runs before the next page's autoFocus.
  useLayoutEffect(() => () => Keyboard.dismiss(), [topEntryId])

  return (
    <View style={styles.stack}>
      {[...stack.tabs, ...stack.pages].map((entry) => (
        <PageScene
          key={entry.id}
          entry={entry}
          isTopPage={entry.id === topEntryId}
          isInactiveTab={Boolean(entry.route.isTab) && entry.id !== stack.activeTabId}
          openPath={openPath}
          dispatch={dispatch}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { flex: 1, overflow: 'hidden' }
})
