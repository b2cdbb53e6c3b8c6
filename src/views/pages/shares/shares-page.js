import Link from 'lucide-react-native/icons/link'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsHistoryLoaded, selectShares } from '#core/records/selectors.js'
import { revokeShare } from '#core/shares/commands.js'
import { syncNow } from '#core/sync/commands.js'
import { getShareStatus } from '#shared/share-status.js'
import { EmptyState } from '#views/components/empty-state.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { SectionedList } from '#views/components/sectioned-list.js'
import { useSendLink } from '#views/components/shares/use-send-link.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'
import { useNow } from '#views/hooks/use-now.js'
import { useRefreshControl } from '#views/hooks/use-refresh-control.js'
import { useToast } from '#views/hooks/use-toast.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { PATHS } from '#views/paths.js'

import { ShareRow } from './share-row.js'

const TITLE = 'Shared links'

function buildSections (shares, now) {
  const isActive = (share) => getShareStatus(share, now) === 'active'
  return [
    { label: 'Active', rows: shares.filter(isActive) },
    { label: 'Ended', rows: shares.filter((share) => !isActive(share)) }
  ]
}

function useRevokeShare () {
  const confirm = useConfirm()
  const runCommand = useCommand()
  const showToast = useToast()

  return async function confirmAndRevoke (share) {
    const isConfirmed = await confirm({
      title: 'Revoke this link?',
      message: `The link to ${share.horseName}’s records stops working for everyone who has it. Your records stay.`,
      confirmLabel: 'Revoke link',
      isDestructive: true
    })
    if (!isConfirmed) return
    const failureMessage = 'The link wasn’t revoked, so it still works. Try again when you have signal.'
    const { isDone } = await runCommand(revokeShare(share.id), { failureMessage })
    if (isDone) showToast({ message: 'Link revoked' })
  }
}

export function SharesPage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const shares = useSelector(selectShares)
  const isLoaded = useSelector(selectIsHistoryLoaded)
  const now = useNow()
  const sendLink = useSendLink()
  const confirmAndRevoke = useRevokeShare()
  const refreshControl = useRefreshControl(() => dispatch(syncNow()))

  // View counts change on the server.
  useEffect(() => {
    dispatch(syncNow())
  }, [dispatch])

  if (shares.length === 0) {
    return (
      <PageLayout title={TITLE}>
        {!isLoaded && <SkeletonRows rowCount={3} />}
        {isLoaded && (
          <EmptyState
            icon={Link}
            title='No links yet'
            message='Open a horse and tap Share to send its visits to an owner or a vet.'
            actionLabel='Find a horse'
            onAction={() => navigate(PATHS.clients)}
          />
        )}
      </PageLayout>
    )
  }

  const renderRow = ({ row }) => <ShareRow share={row} now={now} onSend={sendLink} onRevoke={confirmAndRevoke} />

  return (
    <PageLayout
      title={TITLE}
      isScrollable={false}
      banner={<OfflineBanner>No signal. Links can’t be revoked until it’s back.</OfflineBanner>}
    >
      <SectionedList sections={buildSections(shares, now)} renderRow={renderRow} refreshControl={refreshControl} />
    </PageLayout>
  )
}
