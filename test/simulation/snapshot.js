// Reads everything that a device holds, through the selectors and commands that the screens use.

import { readDeletedMedia, readVisitDetails } from '#core/records/commands.js'
import {
  selectHorseSummaries, selectStoredClients, selectStoredHorses, selectTranscriptsByHorseId, selectVisitsByHorseId
} from '#core/records/selectors.js'
import { getAuditEntriesKey } from '#core/storage/group-keys.js'
import { selectQueueEntries } from '#core/sync/selectors.js'

export const flattenGroups = (groups) => Object.values(groups).flatMap(Object.values)

// No screen shows the history of a client or a horse.
const readAuditEntries = (subjects) => (dispatch, getState, { getSession }) => (
  getSession().database.transact((transaction) => transaction.list(subjects.map(({ id }) => getAuditEntriesKey(id))))
)

export async function takeSnapshot (device) {
  const read = async (thunk) => (await device.run(thunk)).value
  const clients = device.select(selectStoredClients)
  const horses = device.select(selectStoredHorses)
  const visits = flattenGroups(device.select(selectVisitsByHorseId))
  const details = Object.values(await read(readVisitDetails(visits.map(({ id }) => id))))
  return {
    device,
    queue: device.select(selectQueueEntries),
    summaries: device.select(selectHorseSummaries),
    records: {
      clients,
      horses,
      visits,
      media: [...details.flatMap(({ media }) => media), ...await read(readDeletedMedia())],
      transcripts: flattenGroups(device.select(selectTranscriptsByHorseId)),
      auditEntries: await read(readAuditEntries([...clients, ...horses, ...visits]))
    }
  }
}
