import { StyleSheet } from 'react-native'

import { formatCount } from '#shared/format-count.js'
import { SPACING } from '#styles/spacing.js'
import { ListRow } from '#views/components/list-row.js'
import { PageList } from '#views/components/page-list.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'

const ROW_TITLES = { row: 'Row', contact: 'Contact' }

export function RowErrorsSheet ({ errors, rowName, onClose }) {
  return (
    <Sheet isOpen isScrollable={false} title={`${formatCount(errors.length, rowName)} can’t be used`} onClose={onClose}>
      <PageList
        tabIndex={0}
        data={errors}
        keyExtractor={(error) => String(error.rowNumber)}
        ListHeaderComponent={
          <Text color='textSecondary' style={styles.introduction}>
            Fix these in the file and import it again. Nobody is added twice.
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow title={`${ROW_TITLES[rowName]} ${item.rowNumber}`}>
            <Text variant='detail' color='textSecondary'>{item.message}</Text>
          </ListRow>
        )}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.md }
})
