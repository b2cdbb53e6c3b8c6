import Plus from 'lucide-react-native/icons/plus'
import { useDeferredValue, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectClients, selectHorses } from '#core/records/selectors.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { FirstClientPrompt } from '#views/components/first-client-prompt.js'
import { SearchField } from '#views/components/search-field.js'
import { TabLayout } from '#views/layouts/tab-layout.js'
import { PATHS } from '#views/paths.js'

import { ClientList } from './client-list.js'

export function ClientsPage () {
  const navigate = useNavigate()
  const isEmpty = useSelector((state) => selectClients(state).length + selectHorses(state).length === 0)
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)

  if (isEmpty) return <TabLayout title='Clients' isScrollable={false}><FirstClientPrompt /></TabLayout>

  return (
    <TabLayout
      title='Clients'
      isScrollable={false}
      footer={<Button label='Add client' icon={Plus} onPress={() => navigate(PATHS.newClient)} />}
    >
      <SearchField value={query} onChangeText={setQuery} placeholder='Name, horse or yard' style={styles.search} />
      <ClientList query={deferredQuery} />
    </TabLayout>
  )
}

const styles = StyleSheet.create({
  search: { margin: PAGE_PADDING, marginBottom: SPACING.sm }
})
