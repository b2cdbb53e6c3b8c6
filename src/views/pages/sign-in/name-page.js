import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { setDisplayName, signOut } from '#core/auth/commands.js'
import { userSchema } from '#shared/record-schemas.js'
import { Button } from '#views/components/button.js'
import { FormTextField, NAME_INPUT_PROPS } from '#views/components/form-text-field.js'
import { useCommand } from '#views/hooks/use-command.js'
import { WelcomeLayout } from '#views/layouts/welcome-layout.js'

export function NamePage () {
  const runCommand = useCommand()
  const { control, handleSubmit } = useForm({ resolver: zodResolver(userSchema), defaultValues: { displayName: '' } })
  const submit = handleSubmit((values) => runCommand(setDisplayName(values)))

  return (
    <WelcomeLayout title='What’s your name?' message='Clients and vets see it on the links and PDFs that you send.'>
      <FormTextField
        control={control}
        name='displayName'
        label='Your name'
        {...NAME_INPUT_PROPS}
        autoComplete='name'
        autoFocus
        returnKeyType='done'
        onSubmitEditing={submit}
      />
      <Button label='Continue' onPress={submit} />
      <Button variant='link' label='Use a different email' onPress={() => runCommand(signOut())} />
    </WelcomeLayout>
  )
}
