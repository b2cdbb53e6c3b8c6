import Check from 'lucide-react-native/icons/check'
import { useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/sync/selectors.js'
import { setHorseSharing } from '#core/teams/commands.js'
import { formatCount } from '#shared/format-count.js'
import { Button } from '#views/components/button.js'
import { FieldError } from '#views/components/field-error.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { Text } from '#views/components/text.js'
import { useLeaveGuard } from '#views/hooks/use-leave-guard.js'
import { useToast } from '#views/hooks/use-toast.js'

function describeChanges (changes) {
  const sharedCount = changes.filter(({ isShared }) => isShared).length
  const horseCount = formatCount(changes.length, 'horse')
  if (changes.length === 0) return 'Save'
  if (sharedCount === changes.length) return `Share ${horseCount}`
  return sharedCount === 0 ? `Stop sharing ${horseCount}` : `Save ${formatCount(changes.length, 'change')}`
}

// Saves the changes, with progress. Whatever a failure or Cancel leaves undone stays in changes for another try.
export function SharingFooter ({ changes }) {
  const dispatch = useDispatch()
  const showToast = useToast()
  const isOnline = useSelector(selectIsOnline)
  const abortControllerRef = useRef(null)
  const [progress, setProgress] = useState(null)
  const [errorMessage, setErrorMessage] = useState(null)

  const cancel = () => abortControllerRef.current?.abort()
  useLeaveGuard(changes.length > 0, { message: 'Your ticks haven’t been saved.', onDiscard: cancel })

  async function save () {
    abortControllerRef.current = new AbortController()
    const { signal } = abortControllerRef.current
    const onProgress = (doneCount) => setProgress({ doneCount, totalCount: changes.length })
    onProgress(0)
    setErrorMessage(null)
    try {
      await dispatch(setHorseSharing({ changes, onProgress, signal }))
      showToast({ message: signal.aborted ? 'Stopped. The horses already done are saved.' : 'Sharing saved' })
    } catch (error) {
      setErrorMessage(error.message)
    }
    setProgress(null)
  }

  if (progress) {
    const { doneCount, totalCount } = progress
    return (
      <>
        <Text variant='mono' color='textSecondary'>Saving · {doneCount} of {formatCount(totalCount, 'horse')}</Text>
        <ProgressBar label='Saving' progress={doneCount === 0 ? undefined : doneCount / totalCount} />
        <Button variant='secondary' label='Cancel' onPress={cancel} />
      </>
    )
  }

  return (
    <>
      {errorMessage !== null && <FieldError message={errorMessage} />}
      <Button
        label={describeChanges(changes)}
        icon={Check}
        isDisabled={!isOnline || changes.length === 0}
        onPress={save}
      />
    </>
  )
}
