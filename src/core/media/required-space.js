// The most space that a capture of each type can need, including its temporary copies.

const MEGABYTE = 1000 ** 2

export const REQUIRED_BYTE_SIZES = {
  photo: 50 * MEGABYTE,
  audio: 50 * MEGABYTE,
  video: 400 * MEGABYTE,
  slowMotion: 700 * MEGABYTE
}
