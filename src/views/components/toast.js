import CircleAlert from 'lucide-react-native/icons/circle-alert'
import X from 'lucide-react-native/icons/x'
import { useContext } from 'react'
import { View } from 'react-native'

import { MAIN_ACTION_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles, TOAST_SHADOW } from '#styles/theme.js'
import { CurrentToastContext } from '#views/contexts/toast-context.js'
import { useIsTopPage } from '#views/hooks/use-is-top-page.js'
import { useToast } from '#views/hooks/use-toast.js'

import { Icon } from './icon.js'
import { IconButton } from './icon-button.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

// The current toast. Each layout renders one above its footer, and only the top page's is visible.
export function Toast () {
  const styles = useStyles()
  const toast = useContext(CurrentToastContext)
  const showToast = useToast()
  const isTopPage = useIsTopPage()
  if (!toast || !isTopPage) return null

  const isError = toast.tone === 'error'

  function runAction () {
    showToast(null)
    toast.onAction()
  }

  return (
    <View style={[styles.toast, isError && styles.error]}>
      <View accessible role={isError ? 'alert' : 'status'} style={styles.message}>
        {isError && <Icon icon={CircleAlert} size={20} color='background' />}
        <Text variant='detail' color='background' style={styles.text}>{toast.message}</Text>
      </View>
      {Boolean(toast.actionLabel) && (
        <Touchable isFilled onPress={runAction} style={styles.action}>
          <Text variant='button' color='background' style={styles.actionLabel}>{toast.actionLabel}</Text>
        </Touchable>
      )}
      {isError && (
        <IconButton isFilled icon={X} size={20} color='background' label='Dismiss' onPress={() => showToast(null)} />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.text,
    boxShadow: TOAST_SHADOW
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1, flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, paddingLeft: SPACING.lg },
  text: { flex: 1 },
  action: { maxWidth: '45%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' }
}))
