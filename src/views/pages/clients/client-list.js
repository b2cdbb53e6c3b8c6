import SearchX from 'lucide-react-native/icons/search-x'
import { useEffect, useMemo, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectClientSearch } from '#core/clients/selectors.js'
import { selectSharedHorseSearch } from '#core/horses/selectors.js'
import { syncNow } from '#core/sync/commands.js'
import { formatCount } from '#shared/format-count.js'
import { joinParts } from '#shared/visit-text.js'
import { EmptyState } from '#views/components/empty-state.js'
import { Initials } from '#views/components/initials.js'
import { LastVisitRow } from '#views/components/last-visit-row.js'
import { PageList } from '#views/components/page-list.js'
import { SectionLabel } from '#views/components/section-label.js'
import { useRefreshControl } from '#views/hooks/use-refresh-control.js'
import { useToday } from '#views/hooks/use-today.js'
import { buildPath, PATHS } from '#views/paths.js'

function describeHorses ({ horses, matchedHorses = [] }) {
  if (matchedHorses.length > 0) return matchedHorses.map((horse) => horse.name).join(', ')
  const horseCount = horses.filter((horse) => horse.archivedAt === null).length
  return horseCount === 0 ? 'No horses' : formatCount(horseCount, 'horse')
}

function buildClientItem (entry) {
  const { id, name, location } = entry.client
  const subtitle = joinParts([location, describeHorses(entry)])
  return { type: 'client', id, name, subtitle, horses: entry.horses }
}

function buildHorseItem ({ horse, clientName, yardName }) {
  return { type: 'horse', id: horse.id, name: horse.name, subtitle: joinParts([clientName, yardName]), horses: [horse] }
}

function getItemPath ({ type, id }) {
  return type === 'client' ? buildPath(PATHS.client, { clientId: id }) : buildPath(PATHS.horse, { horseId: id })
}

export function ClientList ({ query }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const today = useToday()
  const searchClients = useSelector(selectClientSearch)
  const searchSharedHorses = useSelector(selectSharedHorseSearch)
  const refreshControl = useRefreshControl(() => dispatch(syncNow()))
  const listRef = useRef(null)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query])

  const items = useMemo(() => {
    const clientItems = searchClients(query).map(buildClientItem)
    const horseItems = searchSharedHorses(query).map(buildHorseItem)
    if (horseItems.length === 0) return clientItems
    return [...clientItems, { type: 'label', id: 'shared', horseCount: horseItems.length }, ...horseItems]
  }, [query, searchClients, searchSharedHorses])

  if (items.length === 0) {
    return <EmptyState icon={SearchX} title='No matches' message='Try the start of a name, a horse or a yard.' />
  }

  function renderItem ({ item, index }) {
    if (item.type === 'label') return <SectionLabel label='Shared with you' detail={item.horseCount} isAboveRows />
    return (
      <LastVisitRow
        title={item.name}
        subtitle={item.subtitle}
        horses={item.horses}
        today={today}
        leading={<Initials name={item.name} />}
        hasDivider={items[index + 1]?.type === item.type}
        onPress={() => navigate(getItemPath(item))}
      />
    )
  }

  return (
    <PageList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      refreshControl={refreshControl}
    />
  )
}
