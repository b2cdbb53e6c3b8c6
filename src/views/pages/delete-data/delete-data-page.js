import { zodResolver } from '@hookform/resolvers/zod'
import Download from 'lucide-react-native/icons/download'
import Trash from 'lucide-react-native/icons/trash'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { deleteMyData } from '#core/deletion/commands.js'
import { selectIsOnline } from '#core/sync/selectors.js'
import { DELETION_CONFIRMATION, deletionSchema } from '#shared/deletion-schemas.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { FormTextField } from '#views/components/form-text-field.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { PATHS } from '#views/paths.js'

import { DeletionSummary } from './deletion-summary.js'

export function DeleteDataPage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const isOnline = useSelector(selectIsOnline)
  const { control, formState: { errors }, handleSubmit, setError } = useForm({
    resolver: zodResolver(deletionSchema), defaultValues: { confirmation: '' }
  })

  const submit = handleSubmit(async (values) => {
    try {
      await dispatch(deleteMyData(values))
    } catch (error) {
      setError('root', { message: error.message })
    }
  })

  const banner = (
    <>
      <OfflineBanner>No signal. Deleting your data needs a connection.</OfflineBanner>
      {errors.root && <Banner tone='error'>{errors.root.message} Nothing has been removed from this phone.</Banner>}
    </>
  )

  return (
    <PageLayout
      title='Delete my data'
      subtitle='This can’t be undone'
      banner={banner}
      footer={(
        <Button variant='danger' label='Delete everything' icon={Trash} isDisabled={!isOnline} onPress={submit} />
      )}
    >
      <SectionLabel label='Keep a copy first' style={styles.firstLabel} />
      <Text color='textSecondary'>Your records may be needed as evidence later. An export is yours to keep.</Text>
      <Button
        variant='secondary'
        label='Export all'
        icon={Download}
        onPress={() => navigate(PATHS.exportAll)}
        style={styles.export}
      />
      <SectionLabel label='What goes' />
      <DeletionSummary />
      <FormTextField
        control={control}
        name='confirmation'
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        autoCapitalize='characters'
        autoCorrect={false}
        style={styles.confirmation}
      />
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  firstLabel: { marginTop: 0 },
  export: { marginTop: SPACING.md, marginBottom: SPACING.sm },
  confirmation: { marginTop: SPACING.lg }
})
