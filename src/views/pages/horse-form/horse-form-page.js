import { useSelector } from 'react-redux'
import { useNavigate, useParams, useSearchParams } from 'react-router-native'

import { selectUser } from '#core/auth/selectors.js'
import { getHorseAge } from '#core/horses/age.js'
import { createHorse, editHorse } from '#core/horses/commands.js'
import { selectHorseById } from '#core/records/selectors.js'
import { DEFAULT_CYCLE_WEEKS } from '#shared/limits.js'
import { horseSchema } from '#shared/record-schemas.js'
import { Button } from '#views/components/button.js'
import { FormFields } from '#views/components/form-fields.js'
import { useStartVisit } from '#views/components/visits/use-start-visit.js'
import { useCommand } from '#views/hooks/use-command.js'
import { getTextValues, useRecordForm } from '#views/hooks/use-record-form.js'
import { useServices } from '#views/hooks/use-services.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'
import { buildPath, PATHS } from '#views/paths.js'

import { HorseActions } from './horse-actions.js'
import { HorseFields } from './horse-fields.js'

const formSchema = horseSchema.omit({
  ageRecordedAt: true, clientName: true, yardName: true, archivedAt: true, deletedAt: true
})

function getDefaultValues ({ horse, clientId, now }) {
  return {
    ...getTextValues(horse, ['name', 'breed', 'colour', 'shoeingType', 'handlingNotes']),
    clientId: horse?.clientId ?? clientId,
    age: String((horse && getHorseAge(horse, now)) ?? ''),
    cycleWeeks: String(horse?.cycleWeeks ?? DEFAULT_CYCLE_WEEKS),
    lastShodOn: horse?.lastShodOn ?? null,
    tags: horse?.tags ?? []
  }
}

export function HorseFormPage () {
  const { horseId } = useParams()
  const horse = useSelector((state) => horseId && selectHorseById(state, horseId))
  const user = useSelector(selectUser)

  if (horseId && horse?.ownerId !== user.id) return <MissingRecordPage recordName='horse' />
  return <HorseForm horse={horse} />
}

// horse is undefined for a new horse. With ?then=visit, saving starts its first visit.
function HorseForm ({ horse }) {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const startVisit = useStartVisit()
  const { clock } = useServices()
  const [searchParams] = useSearchParams()
  const shouldStartVisit = searchParams.get('then') === 'visit'

  async function saveHorse ({ values, changes }) {
    const { isDone, result } = await runCommand(horse ? editHorse({ horse, changes }) : createHorse(values))
    if (!isDone) return
    if (horse) return navigate(-1)
    if (!shouldStartVisit) return navigate(buildPath(PATHS.horse, { horseId: result.id }), { replace: true })

    // Closes Pick horse as well as this form, so that Back from the visit leads to Today.
    navigate(-2)
    await startVisit(result)
  }

  const { submit, ...fieldProps } = useRecordForm({
    schema: formSchema,
    defaultValues: getDefaultValues({ horse, clientId: searchParams.get('clientId'), now: clock.now() }),
    onSubmit: saveHorse
  })

  return (
    <PageLayout
      title={horse ? 'Edit horse' : 'New horse'}
      subtitle={horse?.name}
      backIcon='close'
      footer={<Button label={shouldStartVisit ? 'Save and start visit' : 'Save horse'} onPress={submit} />}
    >
      <FormFields>
        <HorseFields horse={horse} {...fieldProps} />
        {horse && <HorseActions horse={horse} />}
      </FormFields>
    </PageLayout>
  )
}
