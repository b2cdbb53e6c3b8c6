// The Functions emulator's entry point: the product's functions over the stand-ins of the development stack.

import './disable-metadata-detection.js'

import { initializeApp } from 'firebase-admin/app'

import { createSmtpMailer } from '../../functions/adapters/smtp-mailer.js'
import { createWhisperTranscriber } from '../../functions/adapters/whisper-transcriber.js'
import { createFunctions } from '../../functions/create-functions.js'
import { createDirectoryObjectStore } from '../media-store/directory-object-store.js'
import { HOST, PORTS, SHARE_BASE_URL } from '../ports.js'
import { createFakeTranscriber } from './fake-transcriber.js'

const config = {
  signInSecret: 'clinch-dev-sign-in-secret',
  // Every local device and browser test calls from one address.
  maxCodesPerCallerPerHour: 10000,
  shareBaseUrl: SHARE_BASE_URL,
  smtpUrl: `smtp://${HOST}:${PORTS.smtp}`,
  mailFrom: 'Clinch <hello@clinch.test>',
  transcriptionUrl: process.env.TRANSCRIPTION_URL,
  transcriptionToken: process.env.TRANSCRIPTION_TOKEN
}

const mailer = createSmtpMailer(config)

const objectStore = createDirectoryObjectStore({
  directory: process.env.CLINCH_MEDIA_DIRECTORY,
  origin: `http://${HOST}:${PORTS.mediaStore}`
})

const transcriber = config.transcriptionUrl
  ? createWhisperTranscriber({ config, objectStore })
  : createFakeTranscriber({ delayMs: 2000 })

export const {
  requestCode, verifyCode,
  createUpload, completeUpload, getDownloadUrl, removeMedia, retryTranscription, transcribeAudio,
  createShare, revokeShare, getShare,
  createTeam, inviteMember, acceptInvite, declineInvite, cancelInvite, removeMember, leaveTeam,
  setHorseSharing, resumeSharingJobs, copyMemberName,
  requestDeletion, getDeletionStatus, deleteAccountData, purgeDeletedRecords
} = createFunctions({ firebaseApp: initializeApp(), config, mailer, objectStore, transcriber })
