import { formatCount } from '#shared/format-count.js'

import { ImportError } from './import-error.js'

const MAX_MEGABYTES = 10
const MAX_ROW_COUNT = 20000

export function checkByteSize (byteSize) {
  if (byteSize > MAX_MEGABYTES * 1024 * 1024) {
    throw new ImportError(`This file is over the ${MAX_MEGABYTES} MB limit. Split it into smaller files.`)
  }
}

export function checkRowCount (rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError(
      `This file is over the limit of ${formatCount(MAX_ROW_COUNT, 'row')}. Split it into smaller files.`
    )
  }
}
