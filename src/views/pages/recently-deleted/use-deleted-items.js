import { useCallback, useEffect, useMemo, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectUserId } from '#core/auth/selectors.js'
import { listDeletedItems } from '#core/deletion/deleted-items.js'
import { readDeletedMedia } from '#core/records/commands.js'
import {
  selectIsHistoryLoaded, selectStoredClients, selectStoredHorses, selectVisitsByHorseId
} from '#core/records/selectors.js'
import { selectIsSyncing } from '#core/sync/selectors.js'

// items is null while loading. Deleted media is read from storage, so call reload after restoring one.
export function useDeletedItems () {
  const dispatch = useDispatch()
  const userId = useSelector(selectUserId)
  const clients = useSelector(selectStoredClients)
  const horses = useSelector(selectStoredHorses)
  const visitsByHorseId = useSelector(selectVisitsByHorseId)
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded)
  const isSyncing = useSelector(selectIsSyncing)
  const [{ media, hasFailed }, setMediaResult] = useState({ media: null, hasFailed: false })

  const reload = useCallback(() => dispatch(readDeletedMedia()).then(
    (deletedMedia) => setMediaResult({ media: deletedMedia, hasFailed: false }),
    () => setMediaResult({ media: [], hasFailed: true })
  ), [dispatch])

  // A sync can bring another phone's deletions, or a purge.
  useEffect(() => {
    reload()
  }, [reload, isSyncing])

  const items = useMemo(() => (
    isHistoryLoaded && media ? listDeletedItems({ clients, horses, visitsByHorseId, media, userId }) : null
  ), [isHistoryLoaded, clients, horses, visitsByHorseId, media, userId])

  return { items, hasFailed, reload }
}
