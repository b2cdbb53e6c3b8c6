import Camera from 'lucide-react-native/icons/camera'
import ChessKnight from 'lucide-react-native/icons/chess-knight'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import FileText from 'lucide-react-native/icons/file-text'
import Mic from 'lucide-react-native/icons/mic'
import Pencil from 'lucide-react-native/icons/pencil'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import User from 'lucide-react-native/icons/user'
import Video from 'lucide-react-native/icons/video'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectStoredClientById, selectStoredConditions, selectStoredHorseById } from '#core/records/selectors.js'
import { REFUSAL_MESSAGES } from '#core/sync/refusals.js'
import { selectAreVideosWaitingForWifi, selectUploadProgress } from '#core/sync/selectors.js'
import { formatLocalTime } from '#shared/local-time.js'
import { joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { ListRow } from '#views/components/list-row.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { Text } from '#views/components/text.js'
import { useServices } from '#views/hooks/use-services.js'
import { buildPath, PATHS } from '#views/paths.js'

// Keyed by media kind or collection.
const KINDS = {
  clients: { label: 'Client', icon: User },
  horses: { label: 'Horse', icon: ChessKnight },
  visits: { label: 'Visit', icon: ClipboardList },
  conditions: { label: 'Condition', icon: Stethoscope },
  transcripts: { label: 'Transcript', icon: FileText },
  photo: { label: 'Photo', icon: Camera },
  annotation: { label: 'Marked-up photo', icon: Pencil },
  video: { label: 'Video', icon: Video },
  audio: { label: 'Voice note', icon: Mic }
}

function selectSubjectName (state, { collection, recordId, horseId }) {
  if (collection === 'clients') return selectStoredClientById(state, recordId)?.name
  if (collection === 'conditions') return selectStoredConditions(state).find(({ id }) => id === recordId)?.label
  return selectStoredHorseById(state, horseId)?.name
}

function getRecordPath ({ collection, recordId, horseId, visitId }) {
  if (visitId) return buildPath(PATHS.visit, { horseId, visitId })
  if (horseId) return buildPath(PATHS.horse, { horseId })
  return collection === 'clients' ? buildPath(PATHS.client, { clientId: recordId }) : PATHS.conditions
}

function describeStatus ({ entry, progress, isWaitingForWifi }) {
  if (progress !== null) return `${Math.round(progress * 100)}%`
  if (entry.refusal) return null
  return entry.mediaKind === 'video' && isWaitingForWifi ? 'Needs Wi-Fi' : 'Waiting'
}

// entry is an item of selectQueueItems.
export function QueueRow ({ entry, hasDivider }) {
  const navigate = useNavigate()
  const { clock } = useServices()
  const subjectName = useSelector((state) => selectSubjectName(state, entry))
  const progress = useSelector((state) => entry.mediaKind && selectUploadProgress(state, entry.recordId))
  const isWaitingForWifi = useSelector(selectAreVideosWaitingForWifi)

  const { label, icon } = KINDS[entry.mediaKind ?? entry.collection]
  const queuedTime = formatLocalTime(entry.queuedAt, clock.getUtcOffsetMinutes(), 'd MMM HH:mm')

  return (
    <ListRow
      icon={icon}
      title={subjectName ?? label}
      subtitle={joinParts([entry.isDeleted ? `${label} deleted` : label, queuedTime])}
      hasDivider={hasDivider}
      onPress={entry.isDeleted ? undefined : () => navigate(getRecordPath(entry))}
      detail={describeStatus({ entry, progress, isWaitingForWifi })}
    >
      {entry.refusal && <Text variant='detail' color='error'>{REFUSAL_MESSAGES[entry.refusal]}</Text>}
      {progress !== null && <ProgressBar label='Sending' progress={progress} height={4} style={styles.progress} />}
    </ListRow>
  )
}

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.xs }
})
