import CircleAlert from 'lucide-react-native/icons/circle-alert'

import { EmptyState } from './empty-state.js'

export function ErrorState ({ onRetry }) {
  return (
    <EmptyState
      hasPagePadding
      icon={CircleAlert}
      title='This screen didn’t open'
      message='Everything you saved is safe on this phone. Try again, and if it keeps happening, restart Clinch.'
      actionLabel='Try again'
      onAction={onRetry}
    />
  )
}
