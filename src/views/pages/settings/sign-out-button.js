import LogOut from 'lucide-react-native/icons/log-out'
import { useSelector } from 'react-redux'

import { signOut } from '#core/auth/commands.js'
import { selectUser } from '#core/auth/selectors.js'
import { selectPendingCount } from '#core/sync/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { Button } from '#views/components/button.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'

function describeSignOut ({ pendingCount, email }) {
  if (pendingCount === 0) {
    return 'Everything is backed up, so this phone’s copy is removed. You’ll need signal to sign in again.'
  }
  return `${formatCount(pendingCount, 'item hasn’t', 'items haven’t')} been sent yet. Unsent work stays on this ` +
    `phone, and is sent when you next sign in as ${email}. You’ll need signal for that.`
}

export function SignOutButton ({ style }) {
  const confirm = useConfirm()
  const runCommand = useCommand()
  const pendingCount = useSelector(selectPendingCount)
  const { email } = useSelector(selectUser)

  async function confirmSignOut () {
    const isConfirmed = await confirm({
      title: pendingCount > 0 ? 'Sign out with unsent work?' : 'Sign out?',
      message: describeSignOut({ pendingCount, email }),
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in'
    })
    if (isConfirmed) await runCommand(signOut(), { failureMessage: 'Signing out didn’t work. Try again.' })
  }

  return <Button variant='secondary' label='Sign out' icon={LogOut} onPress={confirmSignOut} style={style} />
}
