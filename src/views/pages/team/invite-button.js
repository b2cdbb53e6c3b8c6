import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/sync/selectors.js'
import { inviteMember } from '#core/teams/commands.js'
import { INVITATION_LIFETIME_DAYS, invitationSchema } from '#shared/team-schemas.js'
import { Button } from '#views/components/button.js'
import { EMAIL_INPUT_PROPS } from '#views/components/form-text-field.js'
import { useToast } from '#views/hooks/use-toast.js'

import { SingleFieldSheet } from './single-field-sheet.js'

export function InviteButton () {
  const dispatch = useDispatch()
  const showToast = useToast()
  const isOnline = useSelector(selectIsOnline)
  const [isOpen, setIsOpen] = useState(false)

  async function sendInvitation ({ email }) {
    await dispatch(inviteMember({ email }))
    showToast({ message: `Invitation sent to ${email}` })
  }

  return (
    <>
      <Button label='Invite a farrier' icon={UserPlus} isDisabled={!isOnline} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SingleFieldSheet
          title='Invite a farrier'
          message={`They sign in to Clinch with this address and have ${INVITATION_LIFETIME_DAYS} days to accept.`}
          schema={invitationSchema}
          name='email'
          label='Email'
          {...EMAIL_INPUT_PROPS}
          returnKeyType='send'
          submitLabel='Send invitation'
          onSubmit={sendInvitation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
