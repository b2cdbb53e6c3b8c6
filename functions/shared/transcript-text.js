// The farrier's edit takes precedence over the server's text. transcript is undefined until the upload is verified.
export function getTranscriptText (transcript) {
  return (transcript?.edited ? transcript.editedText : transcript?.text) ?? ''
}
