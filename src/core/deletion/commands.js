import { eraseAccount } from '../auth/commands.js'
import { selectUser } from '../auth/selectors.js'
import { restoreClient } from '../clients/commands.js'
import { restoreHorse } from '../horses/commands.js'
import { restoreMedia } from '../media/commands.js'
import { syncNow } from '../sync/commands.js'
import { restoreVisit } from '../visits/commands.js'

const RESTORE_COMMANDS = {
  clients: (client) => restoreClient(client.id),
  horses: (horse) => restoreHorse(horse.id),
  visits: restoreVisit,
  media: restoreMedia
}

export const restoreDeletedItem = ({ collection, record }) => RESTORE_COMMANDS[collection](record)

// The phone is cleared only once the server holds the request. If the response was lost, the sync finds the request
// and clears the phone itself.
export const deleteMyData = ({ confirmation }) => async (dispatch, getState, { callFunction }) => {
  try {
    await callFunction('requestDeletion', { confirmation })
  } catch (error) {
    await dispatch(syncNow())
    if (selectUser(getState()) !== null) throw error
  }
  await dispatch(eraseAccount())
}
