import { useDispatch, useSelector } from 'react-redux'

import { discardCapture, retryFailedCaptures } from '#core/media/capture-commands.js'
import { selectFailedCaptures } from '#core/media/selectors.js'
import { describeMediaCounts } from '#shared/media-text.js'
import { Banner } from '#views/components/banner.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'

export function FailedCapturesBanner ({ visit, isInset }) {
  const dispatch = useDispatch()
  const runCommand = useCommand()
  const confirm = useConfirm()
  const captures = useSelector((state) => selectFailedCaptures(state, visit.id))
  if (captures.length === 0) return null

  const countsText = describeMediaCounts(captures)

  async function discardAll () {
    const isConfirmed = await confirm({
      title: `Discard ${countsText}?`,
      message: 'What hasn’t been saved can’t be brought back.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true
    })
    if (!isConfirmed) return
    for (const capture of captures) await runCommand(discardCapture(capture))
  }

  return (
    <Banner
      tone='error'
      isInset={isInset}
      actionLabel='Try again'
      onAction={() => dispatch(retryFailedCaptures(visit.id))}
      onDismiss={discardAll}
    >
      Not saved yet: {countsText}. Nothing is lost. Check this phone has free space.
    </Banner>
  )
}
