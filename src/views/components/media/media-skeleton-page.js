import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { Skeleton } from '#views/components/skeleton.js'
import { MediaLayout } from '#views/layouts/media-layout.js'

// The loading state of a page that shows one picture over a row of controls.
export function MediaSkeletonPage ({ title }) {
  const footer = (
    <>
      <Skeleton width={160} style={styles.caption} />
      <Skeleton height={MIN_TOUCH_SIZE + SPACING.lg} />
    </>
  )

  return (
    <MediaLayout title={title} footer={footer}>
      <View aria-busy style={styles.body}><Skeleton height='auto' style={styles.picture} /></View>
    </MediaLayout>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, justifyContent: 'center' },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  caption: { marginVertical: SPACING.md }
})
