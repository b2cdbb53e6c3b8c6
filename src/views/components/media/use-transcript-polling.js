import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { getTranscriptStatus } from '#core/media/transcript-status.js'
import { selectTranscript } from '#core/records/selectors.js'
import { pullTranscripts } from '#core/sync/commands.js'
import { selectIsOnline } from '#core/sync/selectors.js'
import { SECOND_MS } from '#shared/limits.js'

import { useIsPageVisible } from './use-is-page-visible.js'

const POLL_INTERVAL_MS = 3 * SECOND_MS

// Pulls transcripts while one of the uploaded voice notes in mediaList is pending and on screen.
export function useTranscriptPolling (mediaList) {
  const dispatch = useDispatch()
  const isVisible = useIsPageVisible()
  const isOnline = useSelector(selectIsOnline)
  const hasPendingTranscript = useSelector((state) => mediaList.some((media) => (
    media.kind === 'audio' && media.uploadState === 'done' &&
    getTranscriptStatus(selectTranscript(state, media.horseId, media.id)) === 'pending'
  )))
  const shouldPoll = hasPendingTranscript && isVisible && isOnline

  useEffect(() => {
    if (!shouldPoll) return
    const intervalId = setInterval(() => dispatch(pullTranscripts()), POLL_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [dispatch, shouldPoll])
}
