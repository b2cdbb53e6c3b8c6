export const UPLOAD_STATE_LABELS = {
  pending: 'Waiting to send',
  uploading: 'Sending',
  failed: 'Couldn’t send',
  done: 'Backed up'
}
