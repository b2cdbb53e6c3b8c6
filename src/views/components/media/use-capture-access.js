import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { getMissingByteSize } from '#core/media/capture-commands.js'
import { useServices } from '#views/hooks/use-services.js'

// checkAccess({ permission, captureType }) resolves to whether a capture may start; each check is optional. If it may
// not, blocker is { deniedPermission } or { missingByteSize }, for CaptureBlockerBanner.
export function useCaptureAccess () {
  const dispatch = useDispatch()
  const { permissions } = useServices()
  const [blocker, setBlocker] = useState(null)

  async function findBlocker ({ permission, captureType }) {
    if (permission && await permissions.request(permission) !== 'granted') return { deniedPermission: permission }
    const missingByteSize = captureType ? await dispatch(getMissingByteSize(captureType)) : 0
    return missingByteSize > 0 ? { missingByteSize } : null
  }

  async function checkAccess (requirements) {
    const foundBlocker = await findBlocker(requirements)
    setBlocker(foundBlocker)
    return foundBlocker === null
  }

  return { blocker, checkAccess, dismissBlocker: () => setBlocker(null) }
}
