import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { sortByName } from '#core/clients/client-entries.js'
import { selectClientHorses } from '#core/clients/selectors.js'
import { describeHorse } from '#core/horses/horse-text.js'
import { selectClientById } from '#core/records/selectors.js'
import { Button } from '#views/components/button.js'
import { HeaderButton } from '#views/components/header-button.js'
import { Initials } from '#views/components/initials.js'
import { LastVisitRow } from '#views/components/last-visit-row.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SectionedList } from '#views/components/sectioned-list.js'
import { Text } from '#views/components/text.js'
import { useNow } from '#views/hooks/use-now.js'
import { useToday } from '#views/hooks/use-today.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'
import { buildPath, PATHS } from '#views/paths.js'

import { ClientContact } from './client-contact.js'

export function ClientDetailPage () {
  const { clientId } = useParams()
  const navigate = useNavigate()
  const now = useNow()
  const today = useToday()
  const client = useSelector((state) => selectClientById(state, clientId))
  const horses = sortByName(useSelector((state) => selectClientHorses(state, clientId)))

  if (!client) return <MissingRecordPage recordName='client' />

  const sections = [
    { label: 'Horses', rows: horses.filter((horse) => horse.archivedAt === null) },
    { label: 'Archived', rows: horses.filter((horse) => horse.archivedAt !== null) }
  ]

  const renderRow = ({ row: horse, hasDivider }) => (
    <LastVisitRow
      title={horse.name}
      subtitle={describeHorse({ ...horse, shoeingType: null }, now)}
      horses={[horse]}
      today={today}
      leading={<Initials name={horse.name} />}
      hasDivider={hasDivider}
      onPress={() => navigate(buildPath(PATHS.horse, { horseId: horse.id }))}
    />
  )

  const editPath = buildPath(PATHS.editClient, { clientId })
  const newHorsePath = buildPath(PATHS.newHorse, {}, { clientId })

  return (
    <PageLayout
      title={client.name}
      isScrollable={false}
      headerRight={<HeaderButton icon={Pencil} label='Edit' onPress={() => navigate(editPath)} />}
      footer={<Button label='Add horse' icon={Plus} onPress={() => navigate(newHorsePath)} />}
    >
      <SectionedList
        sections={sections}
        renderRow={renderRow}
        ListHeaderComponent={<ClientContact client={client} />}
        ListEmptyComponent={NoHorses}
      />
    </PageLayout>
  )
}

function NoHorses () {
  return (
    <>
      <SectionLabel label='Horses' />
      <Text variant='name'>No horses yet</Text>
      <Text color='textSecondary'>Add one to start recording visits.</Text>
    </>
  )
}
