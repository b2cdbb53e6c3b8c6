// A few visits to check on the page itself, and the whole list in a sheet, so that the options below stay in reach.

import { Fragment, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { formatCount } from '#shared/format-count.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { ListRow } from '#views/components/list-row.js'
import { PageList } from '#views/components/page-list.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'

const PREVIEW_COUNT = 3

// renderVisit(visit, hasDivider) returns a row. The visit with firstVisitId is always among those on the page.
// getWarning(otherVisits) returns text about the visits that are only in the sheet, if there is any.
export function VisitChecklist ({
  visits, firstVisitId, isChecked, renderVisit, getWarning, onCheckAll, onUncheckAll
}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const firstIndex = visits.findIndex(({ id }) => id === firstVisitId)
  const startIndex = firstIndex < PREVIEW_COUNT ? 0 : firstIndex
  const previewVisits = visits.slice(startIndex, startIndex + PREVIEW_COUNT)
  const otherVisits = visits.filter((visit) => !previewVisits.includes(visit))
  const warning = getWarning?.(otherVisits)
  const closeSheet = () => setIsSheetOpen(false)

  const footer = (
    <>
      <View style={styles.actions}>
        <Button variant='secondary' label='Tick all' onPress={onCheckAll} style={styles.action} />
        <Button variant='secondary' label='Untick all' onPress={onUncheckAll} style={styles.action} />
      </View>
      <Button label='Done' onPress={closeSheet} />
    </>
  )

  return (
    <View>
      {previewVisits.map((visit) => (
        <Fragment key={visit.id}>
          {renderVisit(visit, otherVisits.length > 0 || visit !== previewVisits.at(-1))}
        </Fragment>
      ))}
      {otherVisits.length > 0 && (
        <ListRow
          title={formatCount(otherVisits.length, 'more visit')}
          detail={`${otherVisits.filter(isChecked).length} ticked`}
          hasChevron
          hasDivider={false}
          onPress={() => setIsSheetOpen(true)}
        >
          {Boolean(warning) && <Text variant='detailStrong' color='warning'>{warning}</Text>}
        </ListRow>
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={`${formatCount(visits.filter(isChecked).length, 'visit')} ticked`}
        footer={footer}
        isScrollable={false}
      >
        <PageList data={visits} keyExtractor={({ id }) => id} renderItem={({ item }) => renderVisit(item, true)} />
      </Sheet>
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flex: 1 }
})
