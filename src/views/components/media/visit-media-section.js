// The Media section of a visit: the strip of photos and videos, then the voice notes.

import { useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectSavingCaptures } from '#core/media/selectors.js'
import { selectUploadState } from '#core/sync/selectors.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { PATHS } from '#views/paths.js'

import { MediaStrip } from './media-strip.js'
import { useIsOwnRecord } from './use-is-own-record.js'
import { useTranscriptPolling } from './use-transcript-polling.js'
import { useVisitMedia } from './use-visit-media.js'
import { VoiceNote } from './voice-note.js'

export function VisitMediaSection ({ visit }) {
  const navigate = useNavigate()
  const isOwnVisit = useIsOwnRecord(visit)
  const mediaList = useVisitMedia(visit.id)
  const savingCaptures = useSelector((state) => selectSavingCaptures(state, visit.id))
  const unsentCount = useSelector((state) => (
    mediaList.filter((media) => selectUploadState(state, media) !== 'done').length
  ))
  const [playingId, setPlayingId] = useState(null)
  useTranscriptPolling(mediaList)

  const pictures = mediaList.filter((media) => media.kind !== 'audio')
  const voiceNotes = mediaList.filter((media) => media.kind === 'audio').reverse()
  const isEmpty = mediaList.length + savingCaptures.length === 0
  if (isEmpty && !isOwnVisit) return null

  const detail = isOwnVisit && unsentCount > 0 ? `${unsentCount} of ${mediaList.length} to send` : mediaList.length

  function openMedia (media) {
    navigate(buildVisitPath(visit, PATHS.media, { mediaId: media.id }))
  }

  return (
    <View>
      <SectionLabel label='Media' detail={detail || null} />
      {isEmpty && <Text variant='detail' color='textSecondary'>Add a photo, video or voice note below.</Text>}
      {pictures.length + savingCaptures.length > 0 && (
        <MediaStrip mediaList={pictures} savingCaptures={savingCaptures} onOpen={openMedia} />
      )}
      {voiceNotes.map((media) => (
        <VoiceNote
          key={media.id}
          visit={visit}
          media={media}
          isPlaying={playingId === media.id}
          onPlayingChange={(isPlaying) => setPlayingId(isPlaying ? media.id : null)}
          onOpen={() => openMedia(media)}
        />
      ))}
    </View>
  )
}
