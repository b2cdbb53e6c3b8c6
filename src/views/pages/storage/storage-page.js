import { useSelector } from 'react-redux'

import { formatByteSize } from '#core/media/format.js'
import { setPreference } from '#core/preferences/commands.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Switch } from '#views/components/switch.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { UsageSummary } from './usage-summary.js'
import { useStorageUse } from './use-storage-use.js'

export function StoragePage () {
  const runCommand = useCommand()
  const confirm = useConfirm()
  const { uploadVideosOnWifiOnly } = useSelector(selectPreferences)
  const { usage, hasFailed, progress, measureAgain, removeOriginals, cancel } = useStorageUse()
  const removableByteSize = usage?.removableByteSize ?? 0
  const removableText = removableByteSize > 0 ? formatByteSize(removableByteSize) : 'Nothing'

  async function confirmRemoval () {
    const isConfirmed = await confirm({
      title: `Free up ${removableText}?`,
      message: 'These originals stay in your backup. You’ll need signal to open one again.',
      confirmLabel: 'Remove from this phone'
    })
    if (isConfirmed) removeOriginals()
  }

  const banner = hasFailed && (
    <Banner tone='error' actionLabel='Try again' onAction={measureAgain}>
      The space couldn’t be measured. Nothing has been removed.
    </Banner>
  )

  const footer = progress === null
    ? <Button key='start' label='Free up space' isDisabled={removableByteSize === 0} onPress={confirmRemoval} />
    : (
      <>
        <ProgressBar label='Freeing up space' progress={progress} />
        <Button variant='secondary' label='Cancel' onPress={cancel} />
      </>
      )

  return (
    <PageLayout title='Storage' banner={banner} footer={footer}>
      {!hasFailed && <UsageSummary usage={usage} />}
      <Switch
        label='Upload videos on Wi-Fi only'
        description='Photos, voice notes and records still go on any signal.'
        value={uploadVideosOnWifiOnly}
        onChange={(value) => runCommand(setPreference({ name: 'uploadVideosOnWifiOnly', value }))}
      />
      <SectionLabel label='Can be freed' detail={usage && removableText} />
      <Text variant='detail' color='textSecondary'>
        Only originals that are backed up and checked are removed. Thumbnails stay, and an original downloads again
        when you open it.
      </Text>
    </PageLayout>
  )
}
