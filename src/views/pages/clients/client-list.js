import SearchX from 'lucide-react-native/icons/search-x'
import { memo, useEffect, useRef } from 'react'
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
import { SectionedList } from '#views/components/sectioned-list.js'
import { useRefreshControl } from '#views/hooks/use-refresh-control.js'
import { useToday } from '#views/hooks/use-today.js'
import { buildPath, PATHS } from '#views/paths.js'

function describeHorses ({ horses, matchedHorses = [] }) {
  if (matchedHorses.length > 0) return matchedHorses.map((horse) => horse.name).join(', ')
  const horseCount = horses.filter((horse) => horse.archivedAt === null).length
  return horseCount === 0 ? 'No horses' : formatCount(horseCount, 'horse')
}

function buildClientRow (entry) {
  const { id, name, location } = entry.client
  const subtitle = joinParts([location, describeHorses(entry)])
  return { id, name, subtitle, horses: entry.horses, path: PATHS.client, params: { clientId: id } }
}

function buildHorseRow ({ horse, clientName, yardName }) {
  const { id, name } = horse
  const subtitle = joinParts([clientName, yardName])
  return { id, name, subtitle, horses: [horse], path: PATHS.horse, params: { horseId: id } }
}

// Memoised, so that a keystroke renders the search field first and the list when query catches up.
export const ClientList = memo(function ClientList ({ query }) {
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

  const sections = [
    { rows: searchClients(query).map(buildClientRow) },
    { label: 'Shared with you', rows: searchSharedHorses(query).map(buildHorseRow) }
  ]

  if (sections.every(({ rows }) => rows.length === 0)) {
    return <EmptyState icon={SearchX} title='No matches' message='Try the start of a name, a horse or a yard.' />
  }

  const renderRow = ({ row, hasDivider }) => (
    <LastVisitRow
      title={row.name}
      subtitle={row.subtitle}
      horses={row.horses}
      today={today}
      leading={<Initials name={row.name} />}
      hasDivider={hasDivider}
      onPress={() => navigate(buildPath(row.path, row.params))}
    />
  )

  return <SectionedList ref={listRef} sections={sections} renderRow={renderRow} refreshControl={refreshControl} />
})
