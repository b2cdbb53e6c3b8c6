import { useMemo, useState } from 'react'
import { View } from 'react-native'

import { createHorseSearch } from '#core/visits/horse-entries.js'
import { joinParts } from '#shared/visit-text.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Checkbox } from '#views/components/checkbox.js'
import { PageList } from '#views/components/page-list.js'
import { SearchField } from '#views/components/search-field.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'

function HorseRow ({ entry: { horse, clientName, yardName }, selection }) {
  const styles = useStyles()

  return (
    <Checkbox
      label={`${horse.name}, ${clientName}`}
      isChecked={selection.isSelected(horse)}
      onChange={(isChecked) => selection.setSelected([horse], isChecked)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant='name' numberOfLines={2}>{horse.name}</Text>
        <Text variant='detail' color='textSecondary' numberOfLines={2}>{joinParts([clientName, yardName])}</Text>
      </View>
      {horse.sharedWithTeam && <Text variant='mono' color='textSecondary'>Shared</Text>}
    </Checkbox>
  )
}

function SelectAllRow ({ label, horses, selection }) {
  const styles = useStyles()
  const selectedCount = horses.filter(selection.isSelected).length

  return (
    <Checkbox
      label={label}
      isChecked={selectedCount === horses.length || (selectedCount > 0 && 'mixed')}
      onChange={(isChecked) => selection.setSelected(horses, isChecked)}
      style={styles.row}
    >
      <Text variant='monoStrong'>{label}</Text>
    </Checkbox>
  )
}

export function HorseChecklist ({ entries, selection }) {
  const styles = useStyles()
  const [query, setQuery] = useState('')
  const searchHorses = useMemo(() => createHorseSearch(entries), [entries])
  const hasQuery = query.trim() !== ''
  const visibleEntries = hasQuery ? searchHorses(query) : entries
  const selectedCount = entries.filter(({ horse }) => selection.isSelected(horse)).length

  const header = (
    <>
      <Text color='textSecondary' style={styles.introduction}>
        Teammates see a shared horse’s whole history and notes. Of the client, they see only the name and yard.
      </Text>
      <SearchField value={query} onChangeText={setQuery} placeholder='Horse, client or yard' />
      <SectionLabel label='Your horses' detail={`${selectedCount} ticked`} isAboveRows />
      {visibleEntries.length > 1 && (
        <SelectAllRow
          label={hasQuery ? `All ${visibleEntries.length} found` : 'All horses'}
          horses={visibleEntries.map(({ horse }) => horse)}
          selection={selection}
        />
      )}
    </>
  )

  return (
    <PageList
      data={visibleEntries}
      extraData={selection}
      keyExtractor={({ horse }) => horse.id}
      renderItem={({ item }) => <HorseRow entry={item} selection={selection} />}
      ListHeaderComponent={header}
      ListEmptyComponent={(
        <Text color='textSecondary' style={styles.introduction}>No horse matches “{query.trim()}”.</Text>
      )}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  introduction: { marginVertical: PAGE_PADDING },
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  text: { flex: 1, gap: 2 }
}))
