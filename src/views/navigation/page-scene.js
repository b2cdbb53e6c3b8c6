// One entry of the stack. Each has its own Router, so a covered page keeps reading its own location.

import { memo, useCallback, useEffect, useMemo, useRef } from 'react'
import { BackHandler, Platform, StyleSheet, View } from 'react-native'
import { createPath, Route, Router, Routes } from 'react-router-native'

import { ErrorBoundary } from '#views/components/error-boundary.js'
import { PageContext } from '#views/contexts/page-context.js'
import { PageErrorPage } from '#views/pages/page-error/page-error-page.js'
import { PATHS } from '#views/paths.js'

import { SlidingPage } from './sliding-page.js'

export const PageScene = memo(function PageScene ({ entry, isTopPage, isInactiveTab, openPath, dispatch }) {
  const { id: sourceId, route, location, exit } = entry
  const leaveGuardRef = useRef(null)

  const history = useMemo(() => ({
    createHref: createPath,
    push: (target, state) => openPath({ sourceId, target, state }),
    replace: (target, state) => openPath({ sourceId, target, state, isReplacing: true }),
    go: (delta) => dispatch({ type: 'close', sourceId, pageCount: -delta })
  }), [dispatch, openPath, sourceId])

  const confirmLeave = useCallback(async () => !leaveGuardRef.current || leaveGuardRef.current(), [])

  const goBack = useCallback(async () => {
    if (await confirmLeave()) history.go(-1)
  }, [confirmLeave, history])

  const removePage = useCallback(() => dispatch({ type: 'remove', sourceId }), [dispatch, sourceId])
  const page = useMemo(() => ({ isTopPage, goBack, confirmLeave, leaveGuardRef }), [isTopPage, goBack, confirmLeave])

  // Android Back closes a page, returns from another tab to Today, and from Today leaves the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isTopPage || route.path === PATHS.today) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (route.isTab) history.push(PATHS.today)
      else goBack()
      return true
    })
    return () => subscription.remove()
  }, [goBack, history, isTopPage, route])

  const content = useMemo(() => (
    <Router location={location} navigator={history}>
      <ErrorBoundary renderFallback={(retry) => <PageErrorPage isTab={route.isTab} onRetry={retry} />}>
        <Routes><Route path={route.path} Component={route.Page} /></Routes>
      </ErrorBoundary>
    </Router>
  ), [history, location, route])

  return (
    <View
      testID={isTopPage ? 'top-page' : undefined}
      aria-hidden={!isTopPage}
      inert={!isTopPage}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isTopPage && styles.covered, isInactiveTab && styles.inactive]}
    >
      <PageContext value={page}>
        {route.isTab ? content : <SlidingPage exit={exit} onBack={goBack} onExited={removePage}>{content}</SlidingPage>}
      </PageContext>
    </View>
  )
})

const styles = StyleSheet.create({
  covered: { pointerEvents: 'none' },
  inactive: { opacity: 0 }
})
