export function isStillImage (media) {
  return media.kind === 'photo' || media.kind === 'annotation'
}
