import Archive from 'lucide-react-native/icons/archive'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import FileInput from 'lucide-react-native/icons/file-input'
import FileText from 'lucide-react-native/icons/file-text'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Link from 'lucide-react-native/icons/link'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectUser } from '#core/auth/selectors.js'
import { selectTeam } from '#core/sync/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { Initials } from '#views/components/initials.js'
import { ListRow } from '#views/components/list-row.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { TabLayout } from '#views/layouts/tab-layout.js'
import { PATHS } from '#views/paths.js'

import { DisplayPreferences } from './display-preferences.js'
import { SignOutButton } from './sign-out-button.js'

function LinkRow ({ path, ...rowProps }) {
  const navigate = useNavigate()
  return <ListRow hasChevron onPress={() => navigate(path)} {...rowProps} />
}

export function SettingsPage () {
  const user = useSelector(selectUser)
  const team = useSelector(selectTeam)

  return (
    <TabLayout title='Settings' contentStyle={styles.content}>
      <LinkRow
        path={PATHS.account}
        aria-label={`Account: ${user.displayName}`}
        title={user.displayName}
        leading={<Initials name={user.displayName} />}
        hasDivider={false}
      >
        <Text variant='detail' color='textSecondary' numberOfLines={1} ellipsizeMode='middle'>{user.email}</Text>
      </LinkRow>

      <SectionLabel label='Sharing' isAboveRows />
      <LinkRow path={PATHS.team} icon={Users} title='Team' subtitle={team?.name ?? 'Work with other farriers'} />
      <LinkRow path={PATHS.shares} icon={Link} title='Shared links' />
      <LinkRow path={PATHS.exportVisits} icon={FileText} title='Export a PDF or media' hasDivider={false} />

      <SectionLabel label='Records' isAboveRows />
      <LinkRow path={PATHS.conditions} icon={Stethoscope} title='Custom conditions' />
      <LinkRow path={PATHS.importClients} icon={FileInput} title='Import clients' />
      <LinkRow path={PATHS.recentlyDeleted} icon={RotateCcw} title='Recently deleted' hasDivider={false} />

      <SectionLabel label='This phone' isAboveRows />
      <LinkRow path={PATHS.sync} icon={CloudUpload} title='Backup' />
      <LinkRow path={PATHS.storage} icon={HardDrive} title='Storage' hasDivider={false} />
      <DisplayPreferences />

      <SectionLabel label='Your data' isAboveRows style={styles.spaced} />
      <LinkRow path={PATHS.exportAll} icon={Archive} title='Export all my records' />
      <LinkRow path={PATHS.deleteData} icon={Trash} title='Delete my data' color='error' hasDivider={false} />
      <SignOutButton style={styles.spaced} />
    </TabLayout>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.xs },
  spaced: { marginTop: SPACING.xl }
})
