import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline } from '#core/sync/selectors.js'
import { createTeam } from '#core/teams/commands.js'
import { teamSchema } from '#shared/team-schemas.js'
import { Button } from '#views/components/button.js'

import { SingleFieldSheet } from './single-field-sheet.js'

export function CreateTeamButton (buttonProps) {
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const [isOpen, setIsOpen] = useState(false)

  return (
    <>
      <Button
        label='Create a team'
        icon={Plus}
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <SingleFieldSheet
          title='Create a team'
          message='The farriers you invite will see this name. No horse is shared until you choose it.'
          schema={teamSchema}
          name='name'
          label='Team name'
          autoCapitalize='words'
          submitLabel='Create team'
          onSubmit={(values) => dispatch(createTeam(values))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
