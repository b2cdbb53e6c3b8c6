import { useSelector } from 'react-redux'
import { useNavigate, useParams, useSearchParams } from 'react-router-native'

import { createClient, editClient } from '#core/clients/commands.js'
import { selectClientById } from '#core/records/selectors.js'
import { clientSchema } from '#shared/record-schemas.js'
import { Button } from '#views/components/button.js'
import { FormFields } from '#views/components/form-fields.js'
import { EMAIL_INPUT_PROPS, FormTextField, NAME_INPUT_PROPS } from '#views/components/form-text-field.js'
import { useCommand } from '#views/hooks/use-command.js'
import { getTextValues, useRecordForm } from '#views/hooks/use-record-form.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'
import { buildPath, PATHS } from '#views/paths.js'

import { DeleteClientButton } from './delete-client-button.js'

const formSchema = clientSchema.omit({ deletedAt: true })

export function ClientFormPage () {
  const { clientId } = useParams()
  const client = useSelector((state) => clientId && selectClientById(state, clientId))

  if (clientId && !client) return <MissingRecordPage recordName='client' />
  return <ClientForm client={client} />
}

// client is undefined for a new client. With ?then=visit, saving continues to the client's first horse.
function ClientForm ({ client }) {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const [searchParams] = useSearchParams()

  function getNextPath (clientId) {
    if (searchParams.get('then') === 'visit') return buildPath(PATHS.newHorse, {}, { clientId, then: 'visit' })
    return buildPath(PATHS.client, { clientId })
  }

  async function saveClient ({ values, changes }) {
    const { isDone, result } = await runCommand(client ? editClient({ client, changes }) : createClient(values))
    if (!isDone) return
    if (client) navigate(-1)
    else navigate(getNextPath(result.id), { replace: true })
  }

  const { control, submit, getNextFieldProps } = useRecordForm({
    schema: formSchema,
    defaultValues: getTextValues(client, Object.keys(formSchema.shape)),
    onSubmit: saveClient
  })

  return (
    <PageLayout
      title={client ? 'Edit client' : 'New client'}
      subtitle={client?.name}
      backIcon='close'
      footer={<Button label='Save client' onPress={submit} />}
    >
      <FormFields>
        <FormTextField
          control={control}
          name='name'
          label='Name'
          {...NAME_INPUT_PROPS}
          {...getNextFieldProps('location')}
        />
        <FormTextField
          control={control}
          name='location'
          label='Yard'
          placeholder='Where the horses are kept'
          {...NAME_INPUT_PROPS}
          {...getNextFieldProps('phone')}
        />
        <FormTextField control={control} name='phone' label='Phone' inputMode='tel' autoComplete='off' />
        <FormTextField
          control={control}
          name='email'
          label='Email'
          {...EMAIL_INPUT_PROPS}
          {...getNextFieldProps('notes')}
        />
        <FormTextField
          control={control}
          name='notes'
          label='Notes'
          placeholder='Gate code, parking, best time to call'
          hint='Only you see these notes.'
          multiline
        />
        {client && <DeleteClientButton client={client} />}
      </FormFields>
    </PageLayout>
  )
}
