// Child process: serves functions/index.js over HTTP as the platform does, and reports its origin.

import express from 'express'
import { getFirestore } from 'firebase-admin/firestore'

import { HOST } from '../../../dev/ports.js'
import * as functions from '../../../functions/index.js'

const app = express().use(express.json())

// Stands in for Firestore's delivery of the event for a new transcript.
app.post('/transcript-created/:mediaId', async ({ params }, response) => {
  const transcripts = getFirestore().collection('transcripts')
  const data = { before: await transcripts.doc().get(), after: await transcripts.doc(params.mediaId).get() }
  await functions.transcribeAudio.run({ params, data })
  response.json({ result: {} })
})

for (const [name, handler] of Object.entries(functions)) app.use(`/${name}`, handler)

const server = app.listen(0, HOST, () => process.send({ origin: `http://${HOST}:${server.address().port}` }))
