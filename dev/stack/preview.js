import path from 'node:path'

import { build, createServer, preview } from 'vite'

import { createPreviewConfig } from './preview-config.js'

// Serves the sources and reloads the page when one changes.
export async function startLivePreview () {
  const server = await createServer(createPreviewConfig({ mode: 'development' }))
  return server.listen()
}

// Serves an optimised build, which is what tests and benchmarks run against.
export async function startBuiltPreview ({ dataDirectory }) {
  const config = createPreviewConfig({ mode: 'production', outputDirectory: path.join(dataDirectory, 'preview') })
  await build(config)
  return preview(config)
}
