// Serves the preview until it is stopped: node serve-preview.js [outputDirectory]
// With outputDirectory it serves an optimised build; without, the sources, reloading the page when one changes.

import { build, createServer, preview } from 'vite'

import { createPreviewConfig } from './preview-config.js'

const [outputDirectory] = process.argv.slice(2)

if (outputDirectory === undefined) {
  const server = await createServer(createPreviewConfig({ mode: 'development' }))
  await server.listen()
} else {
  const config = createPreviewConfig({ mode: 'production', outputDirectory })
  await build(config)
  await preview(config)
}
console.log('Preview ready')
