// What a dispute would ask of one item: when and how it was made, its hash, and whether the server holds it.

import Info from 'lucide-react-native/icons/info'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { formatByteSize } from '#core/media/format.js'
import { selectAreVideosWaitingForWifi, selectUploadProgress, selectUploadState } from '#core/sync/selectors.js'
import { formatDuration } from '#shared/format-duration.js'
import { MEDIA_KIND_LABELS } from '#shared/media-text.js'
import { formatVisitTime, joinParts } from '#shared/visit-text.js'
import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { Field } from '#views/components/field.js'
import { Icon } from '#views/components/icon.js'
import { UPLOAD_STATE_LABELS } from '#views/components/media/upload-state.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'

const SOURCE_LABELS = {
  camera: 'Camera', microphone: 'Microphone', library: 'Added from library', annotation: 'Marked-up copy'
}
const UPLOAD_STATE_COLORS = { pending: 'warning', uploading: 'warning', failed: 'error', done: 'success' }

function useUploadStatus (media) {
  const uploadState = useSelector((state) => selectUploadState(state, media))
  const progress = useSelector((state) => selectUploadProgress(state, media.id))
  const isWaitingForWifi = useSelector(selectAreVideosWaitingForWifi) && media.kind === 'video'
  const isOwn = useIsOwnRecord(media)

  function getText () {
    if (progress !== null) return `${UPLOAD_STATE_LABELS.uploading} ${Math.round(progress * 100)}%`
    if (uploadState === 'pending' && !isOwn) return 'Still uploading'
    return uploadState === 'pending' && isWaitingForWifi ? 'Waiting for Wi-Fi' : UPLOAD_STATE_LABELS[uploadState]
  }

  return { text: getText(), color: UPLOAD_STATE_COLORS[uploadState], progress }
}

function describeFile (media) {
  return joinParts([
    formatByteSize(media.byteSize),
    media.width && `${media.width} × ${media.height}`,
    media.durationMs && formatDuration(media.durationMs),
    media.frameRate && `${Math.round(media.frameRate)} frames a second`,
    media.kind === 'video' && (media.hasAudio ? 'With sound' : 'No sound')
  ])
}

export function MediaDetails ({ visit, media }) {
  const [isOpen, setIsOpen] = useState(false)
  const upload = useUploadStatus(media)
  const sourceText = joinParts([SOURCE_LABELS[media.captureSource], media.addedLater && 'Added later'])
  const formatTime = (time) => formatVisitTime(visit, time, 'd MMM yyyy, HH:mm:ss')

  const rows = [
    [media.captureSource === 'library' ? 'Added' : 'Captured', formatTime(media.capturedAt)],
    ['Source', joinParts([sourceText, visit.authorName])],
    ['File', describeFile(media)],
    ['Backup', joinParts([upload.text, media.verifiedAt && formatTime(media.verifiedAt)])]
  ]

  return (
    <>
      {upload.progress !== null && (
        <ProgressBar label='Upload' height={3} progress={upload.progress} style={styles.progress} />
      )}
      <Touchable accessibilityHint='Shows the file’s details' onPress={() => setIsOpen(true)} style={styles.summary}>
        <View style={styles.lines}>
          <Text variant='mono' numberOfLines={1}>{formatVisitTime(visit, media.capturedAt, 'd MMM yyyy, HH:mm')}</Text>
          <Text variant='caption' color='textSecondary' numberOfLines={2}>
            <Text variant='captionStrong' color={upload.color}>{upload.text}</Text> · {sourceText}
          </Text>
        </View>
        <Icon icon={Info} color='textSecondary' />
      </Touchable>
      <Sheet isOpen={isOpen} title={MEDIA_KIND_LABELS[media.kind]} onClose={() => setIsOpen(false)}>
        <View style={styles.rows}>
          {rows.map(([label, value]) => <Field key={label} label={label}><Text>{value}</Text></Field>)}
          <Field label='SHA-256 hash' hint='Fixed when the file was saved. Any change to the file changes its hash.'>
            <Text variant='mono' selectable>{media.sha256}</Text>
          </Field>
        </View>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: -SPACING.xs
  },
  // Along the footer's top edge, so that the picture does not move when an upload starts.
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  lines: { flex: 1, gap: 2 },
  rows: { gap: SPACING.lg }
})
