import { useEffect } from 'react'
import { shallowEqual, useSelector } from 'react-redux'

import { loadHorseVisits, loadVisitDetails } from '#core/records/commands.js'
import { selectHorseVisits, selectIsHorseLoaded } from '#core/records/selectors.js'
import { selectHorseMedia } from '#core/visits/selectors.js'
import { useCommand } from '#views/hooks/use-command.js'

const LOAD_OPTIONS = { failureMessage: 'This horse’s history didn’t load. Nothing is lost: go back and open it again.' }

// Loads the horse's visits ahead of the rest of the history. Returns whether they are all in the store.
export function useIsHorseLoaded (horseId) {
  const runCommand = useCommand()

  useEffect(() => {
    runCommand(loadHorseVisits(horseId), LOAD_OPTIONS)
  }, [horseId, runCommand])

  return useSelector((state) => selectIsHorseLoaded(state, horseId))
}

function selectMediaVisitIds (state, horseId) {
  return selectHorseVisits(state, horseId).filter((visit) => visit.hasMedia).map((visit) => visit.id)
}

// The media of every loaded visit to the horse. It fills from the newest visit back.
export function useHorseMedia (horseId) {
  const runCommand = useCommand()
  const visitIds = useSelector((state) => selectMediaVisitIds(state, horseId), shallowEqual)

  useEffect(() => {
    runCommand(loadVisitDetails(visitIds), LOAD_OPTIONS)
  }, [runCommand, visitIds])

  return useSelector((state) => selectHorseMedia(state, horseId), shallowEqual)
}
