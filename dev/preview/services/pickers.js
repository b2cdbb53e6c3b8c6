// Stand-ins for the photo library and the document picker, on the browser's file chooser.

import { getVideoMetadata, loadVideo } from './media-elements.js'

const NO_METADATA = { durationMs: null, width: null, height: null }

export function createPickers ({ fileCache }) {
  async function storeFile (file) {
    const uri = await fileCache.writeTemporaryBlob(file, encodeURIComponent(file.name.split('.').at(-1)))
    return { uri, fileName: file.name, byteSize: file.size }
  }

  async function storeAsset (file) {
    const storedFile = await storeFile(file)
    // As on a phone, a file that cannot be decoded is returned without its duration and size.
    const metadata = await readMetadata(file, storedFile.uri).catch(() => NO_METADATA)
    return { ...storedFile, contentType: file.type, ...metadata }
  }

  async function pickAssets () {
    const files = await chooseFiles({ accept: 'image/*,video/*', multiple: true })
    return Promise.all(files.map(storeAsset))
  }

  async function pickDocument () {
    const [file] = await chooseFiles({ multiple: false })
    return file ? storeFile(file) : null
  }

  return { libraryPicker: { pick: pickAssets }, documentPicker: { pick: pickDocument } }
}

function chooseFiles (attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...attributes })
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove()
      resolve([...input.files])
    }
    input.click()
  })
}

async function readMetadata (file, uri) {
  if (file.type.startsWith('video/')) return getVideoMetadata(await loadVideo(uri))
  const { width, height } = await createImageBitmap(file)
  return { durationMs: null, width, height }
}
