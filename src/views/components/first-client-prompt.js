import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsRestored } from '#core/sync/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { PATHS } from '#views/paths.js'

import { Button } from './button.js'
import { EmptyState } from './empty-state.js'
import { RestoreProgress } from './restore-progress.js'

// The first-run state of Today and Clients, for a layout that does not scroll.
export function FirstClientPrompt () {
  const navigate = useNavigate()
  const isRestored = useSelector(selectIsRestored)

  if (!isRestored) {
    return (
      <EmptyState title='Fetching your records' message='They appear here as they arrive.' style={styles.prompt}>
        <RestoreProgress />
        <Button variant='secondary' label='Add client' icon={Plus} onPress={() => navigate(PATHS.newClient)} />
      </EmptyState>
    )
  }

  return (
    <EmptyState
      title='Add your first client'
      message='Then add their horses. Each visit is timed for you, with its photos and notes in one place.'
      actionLabel='Add client'
      actionIcon={Plus}
      onAction={() => navigate(PATHS.newClient)}
      style={styles.prompt}
    >
      <Button variant='secondary' label='Import a list' onPress={() => navigate(PATHS.importClients)} />
    </EmptyState>
  )
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACING.xxl }
})
