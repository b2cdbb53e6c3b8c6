import Plus from 'lucide-react-native/icons/plus'
import SearchX from 'lucide-react-native/icons/search-x'
import { useDeferredValue, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectClients } from '#core/records/selectors.js'
import { createHorseSearch, partitionByYard } from '#core/visits/horse-entries.js'
import {
  selectHorseEntriesByName, selectHorseEntry, selectOwnOpenVisits, selectOwnRecentVisits
} from '#core/visits/selectors.js'
import { MAX_OPEN_DURATION_MS } from '#shared/limits.js'
import { joinParts } from '#shared/visit-text.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { Initials } from '#views/components/initials.js'
import { ListRow } from '#views/components/list-row.js'
import { PageList } from '#views/components/page-list.js'
import { SearchField } from '#views/components/search-field.js'
import { SectionLabel } from '#views/components/section-label.js'
import { useStartVisit } from '#views/components/visits/use-start-visit.js'
import { useNow } from '#views/hooks/use-now.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { buildPath, PATHS } from '#views/paths.js'

// The horse just visited, if that was within a working day.
function selectLastEntry (state, now) {
  const [lastVisit] = selectOwnRecentVisits(state)
  const isRecent = lastVisit !== undefined && now - lastVisit.startedAt < MAX_OPEN_DURATION_MS
  return isRecent ? selectHorseEntry(state, lastVisit.horseId) : undefined
}

function buildSection (label, entries) {
  return entries.length === 0 ? [] : [{ label, count: entries.length }, ...entries]
}

function buildItems (entries, lastEntry) {
  const { nearbyEntries, otherEntries } = partitionByYard(entries, lastEntry)
  if (nearbyEntries.length === 0) return buildSection('Horses', otherEntries)
  return [
    ...buildSection(lastEntry.yardName ? `At ${lastEntry.yardName}` : 'Same client', nearbyEntries),
    ...buildSection('Other horses', otherEntries)
  ]
}

export function PickHorsePage () {
  const now = useNow()
  const openVisit = useStartVisit()
  const [query, setQuery] = useState('')
  const deferredQuery = useDeferredValue(query)
  const entries = useSelector(selectHorseEntriesByName)
  const lastEntry = useSelector((state) => selectLastEntry(state, now))
  const openVisits = useSelector((state) => selectOwnOpenVisits(state, now), shallowEqual)

  const searchHorses = useMemo(() => createHorseSearch(entries), [entries])
  const items = useMemo(() => (
    buildItems(searchHorses(deferredQuery), lastEntry)
  ), [deferredQuery, lastEntry, searchHorses])

  function renderItem ({ item, index }) {
    if (!item.horse) return <SectionLabel isAboveRows label={item.label} detail={item.count} />
    const { horse, clientName, yardName } = item
    const isOpen = openVisits.some(({ horseId }) => horseId === horse.id)
    return (
      <ListRow
        title={horse.name}
        subtitle={joinParts([clientName, yardName])}
        leading={<Initials name={horse.name} />}
        detail={isOpen ? 'Continue visit' : horse.archivedAt !== null && 'Archived'}
        detailColor={isOpen ? 'accent' : 'textSecondary'}
        hasDivider={Boolean(items[index + 1]?.horse)}
        onPress={() => openVisit(horse, { replace: true })}
      />
    )
  }

  return (
    <PageLayout title='New visit' subtitle='Pick a horse' backIcon='close' isScrollable={false} footer={<AddButtons />}>
      {entries.length > 0 && (
        <SearchField
          label='Search horses'
          placeholder='Horse, client or yard'
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {items.length === 0 && <NoHorses query={deferredQuery.trim()} />}
      {items.length > 0 && (
        <PageList
          key={deferredQuery}
          data={items}
          keyExtractor={(item) => item.horse?.id ?? item.label}
          getItemType={(item) => item.horse ? 'horse' : 'label'}
          renderItem={renderItem}
        />
      )}
    </PageLayout>
  )
}

function NoHorses ({ query }) {
  if (query === '') {
    return <EmptyState hasPagePadding title='No horses yet' message='Add a client and their horse to start a visit.' />
  }
  const message = `Nothing matches “${query}”. Add the horse below.`
  return <EmptyState hasPagePadding icon={SearchX} title='No match' message={message} />
}

function AddButtons () {
  const navigate = useNavigate()
  const hasClients = useSelector((state) => selectClients(state).length > 0)

  const getButtonProps = (pattern) => ({
    variant: hasClients ? 'secondary' : 'primary',
    icon: Plus,
    style: styles.button,
    onPress: () => navigate(buildPath(pattern, {}, { then: 'visit' }))
  })

  return (
    <View style={styles.buttons}>
      {hasClients && <Button label='Add horse' {...getButtonProps(PATHS.newHorse)} />}
      <Button label='Add client' {...getButtonProps(PATHS.newClient)} />
    </View>
  )
}

const styles = StyleSheet.create({
  search: { marginHorizontal: PAGE_PADDING, marginTop: PAGE_PADDING, marginBottom: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm }
})
