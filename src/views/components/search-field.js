import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'

import { Icon } from './icon.js'
import { IconButton } from './icon-button.js'
import { InputBox } from './input-box.js'

export function SearchField ({ value, onChangeText, placeholder, label = placeholder, ...inputProps }) {
  return (
    <InputBox
      role='searchbox'
      aria-label={label}
      value={value}
      placeholder={placeholder}
      autoCapitalize='none'
      autoCorrect={false}
      returnKeyType='search'
      onChangeText={onChangeText}
      leading={<Icon icon={Search} color='textSecondary' style={styles.icon} />}
      trailing={value ? <IconButton icon={X} size={20} label='Clear search' onPress={() => onChangeText('')} /> : null}
      inputStyle={styles.input}
      {...inputProps}
    />
  )
}

const styles = StyleSheet.create({
  icon: { marginLeft: SPACING.md },
  input: { paddingLeft: SPACING.sm }
})
