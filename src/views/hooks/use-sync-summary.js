import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CloudDownload from 'lucide-react-native/icons/cloud-download'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useSelector } from 'react-redux'

import { selectFailedCount, selectIsRestored, selectPendingCount } from '#core/sync/selectors.js'

// Returns { label, icon, color, background } for the most pressing state of sync. The colours are palette roles.
export function useSyncSummary () {
  const failedCount = useSelector(selectFailedCount)
  const pendingCount = useSelector(selectPendingCount)
  const isRestored = useSelector(selectIsRestored)

  if (failedCount > 0) {
    return { label: `${failedCount} failed`, icon: CircleAlert, color: 'error', background: 'accentMuted' }
  }
  if (pendingCount > 0) {
    return { label: `${pendingCount} to send`, icon: CloudUpload, color: 'warning', background: 'warningMuted' }
  }
  if (!isRestored) return { label: 'Fetching', icon: CloudDownload, color: 'textSecondary', background: 'surfaceMuted' }
  return { label: 'Backed up', icon: Check, color: 'success', background: null }
}
