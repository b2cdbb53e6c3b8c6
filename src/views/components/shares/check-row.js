import { View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Checkbox } from '#views/components/checkbox.js'
import { Text } from '#views/components/text.js'

// A visit or a media item to check. trailing sits outside the checkbox; children go under the row.
export function CheckRow ({
  title, subtitle, warning, leading, trailing, isChecked, onChange, isNested = false, hasDivider = false, children
}) {
  const styles = useStyles()
  const label = [title, subtitle, warning].filter(Boolean).join(', ')

  return (
    <View style={[hasDivider && styles.divided, isNested && styles.nested]}>
      <View style={styles.row}>
        <Checkbox label={label} isChecked={isChecked} onChange={onChange} style={styles.checkbox}>
          {leading}
          <View style={styles.text}>
            <Text variant={isNested ? 'body' : 'name'} numberOfLines={2}>{title}</Text>
            {Boolean(subtitle) && <Text variant='detail' color='textSecondary' numberOfLines={3}>{subtitle}</Text>}
            {Boolean(warning) && <Text variant='detailStrong' color='warning'>{warning}</Text>}
          </View>
        </Checkbox>
        {trailing}
      </View>
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  nested: { marginTop: -SPACING.sm, paddingLeft: SPACING.xxl + SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1, paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 }
}))
