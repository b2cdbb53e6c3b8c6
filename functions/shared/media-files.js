// Names of a media record's files, in the bucket and on the phone. Both derive from the record, so neither is stored
// on the phone. A variant is 'original' or 'thumbnail'; audio has no thumbnail.

export const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'audio/mp4': 'm4a'
}

export function listMediaVariants (media) {
  return media.kind === 'audio' ? ['original'] : ['thumbnail', 'original']
}

export function getMediaKey (media, variant) {
  return `${media.ownerId}/${media.id}/${variant}`
}

export function getMediaDirectoryPath (userId) {
  return `media/${userId}`
}

// Relative to the documents directory. userId is the signed-in user, who may not be the media's owner.
export function getMediaPath (userId, media, variant) {
  const suffix = variant === 'thumbnail' ? 'thumbnail.jpg' : FILE_EXTENSIONS[media.contentType]
  return `${getMediaDirectoryPath(userId)}/${media.id}.${suffix}`
}
