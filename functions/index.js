// The deployed entry point: the functions over their real adapters.

import { initializeApp } from 'firebase-admin/app'
import { setGlobalOptions } from 'firebase-functions/options'

import { createS3ObjectStore } from './adapters/s3-object-store.js'
import { createSmtpMailer } from './adapters/smtp-mailer.js'
import { createWhisperTranscriber } from './adapters/whisper-transcriber.js'
import { createFunctions } from './create-functions.js'
import { config, SECRET_PARAMETERS } from './parameters.js'

// maxInstances bounds the cost of a flood of requests.
setGlobalOptions({ secrets: SECRET_PARAMETERS, maxInstances: 10 })

const mailer = createSmtpMailer(config)
const objectStore = createS3ObjectStore(config)
const transcriber = createWhisperTranscriber({ config, objectStore })

export const {
  requestCode, verifyCode,
  createUpload, completeUpload, getDownloadUrl, removeMedia, retryTranscription, transcribeAudio,
  createShare, revokeShare, getShare,
  createTeam, inviteMember, acceptInvite, declineInvite, cancelInvite, removeMember, leaveTeam,
  setHorseSharing, resumeSharingJobs, copyMemberName,
  requestDeletion, getDeletionStatus, deleteAccountData, purgeDeletedRecords
} = createFunctions({ firebaseApp: initializeApp(), config, mailer, objectStore, transcriber })
