import { StyleSheet, View } from 'react-native'

import { Tag } from './tag.js'

// children come before the tags. Tags beyond maxCount collapse into '+N'.
export function TagList ({ tags = [], maxCount = Infinity, style, children }) {
  const hiddenCount = tags.length - maxCount

  return (
    <View style={[styles.list, style]}>
      {children}
      {tags.slice(0, maxCount).map((tag) => <Tag key={tag} label={tag} />)}
      {hiddenCount > 0 && <Tag label={`+${hiddenCount}`} />}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 }
})
