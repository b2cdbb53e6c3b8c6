import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'

// typedFields are results of useTypedField. Renders only while the last save of one has failed.
export function SaveFailureBanner ({ typedFields }) {
  const failedFields = typedFields.filter(({ status }) => status === 'failed')
  if (failedFields.length === 0) return null

  const retryFields = () => failedFields.forEach((typedField) => typedField.retry())

  return (
    <Banner isInset tone='error' actionLabel='Try again' onAction={retryFields} style={styles.banner}>
      What you typed is still here, but it isn’t saved. Check that the phone has free space.
    </Banner>
  )
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm }
})
