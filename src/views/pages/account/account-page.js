import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { setDisplayName } from '#core/auth/commands.js'
import { selectUser } from '#core/auth/selectors.js'
import { userSchema } from '#shared/record-schemas.js'
import { Button } from '#views/components/button.js'
import { Field } from '#views/components/field.js'
import { FormFields } from '#views/components/form-fields.js'
import { FormTextField, NAME_INPUT_PROPS } from '#views/components/form-text-field.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useRecordForm } from '#views/hooks/use-record-form.js'
import { PageLayout } from '#views/layouts/page-layout.js'

export function AccountPage () {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const { displayName, email } = useSelector(selectUser)

  async function saveName ({ values }) {
    const { isDone } = await runCommand(setDisplayName(values))
    if (isDone) navigate(-1)
  }

  const { control, submit } = useRecordForm({ schema: userSchema, defaultValues: { displayName }, onSubmit: saveName })

  return (
    <PageLayout title='Account' footer={<Button label='Save name' onPress={submit} />}>
      <FormFields>
        <FormTextField
          control={control}
          name='displayName'
          label='Your name'
          hint='Shown on links, PDFs and the visits that you record from now on.'
          {...NAME_INPUT_PROPS}
          returnKeyType='done'
          onSubmitEditing={submit}
        />
        <Field label='Email' hint='Sign in with this address on another phone to find your records there.'>
          <Text variant='name' selectable>{email}</Text>
        </Field>
      </FormFields>
    </PageLayout>
  )
}
