import { View } from 'react-native'

import { joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Checkbox } from '#views/components/checkbox.js'
import { TagList } from '#views/components/tag-list.js'
import { Text } from '#views/components/text.js'

const MAX_HORSE_NAME_COUNT = 6

export function AdditionRow ({ addition: { client, storedClient, horses }, isChecked, onChange }) {
  const styles = useStyles()
  const details = storedClient
    ? 'Already a client. These horses are new:'
    : joinParts([client.phone ?? client.email, client.location])

  return (
    <Checkbox isChecked={isChecked} onChange={onChange} style={styles.row}>
      <View style={styles.text}>
        <Text variant='name' numberOfLines={2}>{client.name}</Text>
        {Boolean(details) && <Text variant='detail' color='textSecondary' numberOfLines={2}>{details}</Text>}
        <TagList tags={[...new Set(horses.map(({ name }) => name))]} maxCount={MAX_HORSE_NAME_COUNT} />
      </View>
    </Checkbox>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
  text: { flex: 1, gap: SPACING.xs }
}))
